paths:
  /pay-periods/containing:
    get:
      operationId: getPayPeriod
      summary: The pay period that contains a date
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/PeriodDate'}
      responses:
        '200':
          description: The pay period
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriod'}
  /pay-periods/close-check:
    get:
      operationId: getCloseCheck
      summary: What closing the pay period that contains a date would pay, and what to look at first
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/PeriodDate'}
      responses:
        '200':
          description: The check
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CloseCheck'}
  /pay-period-closings:
    post:
      operationId: closePayPeriod
      summary: Closes an open or reopened pay period
      description: >-
        Conflicts: `not_a_pay_period`, `period_not_started`, `period_already_closed`,
        `timers_running`, `entries_unapproved`, `pay_changed`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewClosing'}
      responses:
        '201':
          description: The pay period
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriod'}
  /pay-period-closings/{id}/reopen:
    post:
      operationId: reopenPayPeriod
      summary: Reopens the pay period that this closing closed, and keeps the closing
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/PathId'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: {$ref: '#/components/schemas/RequiredLongText'}
      responses:
        '200':
          description: The pay period
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriod'}
  /pay-period-closings/{id}/export:
    get:
      operationId: exportClosing
      summary: What a closing pays as CSV; after the first, only the difference from the closing before
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/PathId'}
      responses:
        '200': {$ref: '#/components/responses/PayrollFile'}
components:
  parameters:
    PeriodDate:
      name: date
      in: query
      required: true
      description: Any date of the pay period
      schema: {$ref: '#/components/schemas/Date'}
  schemas:
    PeriodDates:
      type: object
      required: [from, to]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
    PayPeriod:
      type: object
      required: [from, to, status, currency, previous, next, closings]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        status: {type: string, enum: [open, closed, reopened]}
        currency: {type: string}
        previous: {$ref: '#/components/schemas/PeriodDates'}
        next: {$ref: '#/components/schemas/PeriodDates'}
        closings:
          description: Oldest first; empty for office users
          type: array
          items: {$ref: '#/components/schemas/Closing'}
    Closing:
      type: object
      required: [id, number, closedAt, closedByName, payable]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        number: {type: integer, description: 1 for the period's first closing}
        closedAt: {$ref: '#/components/schemas/Instant'}
        closedByName: {type: string}
        payable: {$ref: '#/components/schemas/Payable'}
        reopenedAt: {$ref: '#/components/schemas/Instant'}
        reopenedByName: {type: string}
        reopenReason: {type: string}
    Payable:
      description: The period's total pay less that of the closing before
      allOf:
        - {$ref: '#/components/schemas/PayAmount'}
    NewClosing:
      type: object
      required: [id, from, to]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        expectedPayable:
          description: The check's payable; the request is refused if it has changed since
          type: string
          pattern: '^-?\d+\.\d{2}$'
          maxLength: 30
    CloseCheck:
      type: object
      required:
        [
          from,
          to,
          currency,
          totals,
          payable,
          payments,
          unready,
          withoutRate,
          missingDays,
          timeOff,
        ]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        currency: {type: string}
        totals: {$ref: '#/components/schemas/ReportTotals'}
        payable: {$ref: '#/components/schemas/Payable'}
        payments:
          description: What each employee would be paid beyond the closing before
          type: array
          items: {$ref: '#/components/schemas/Payment'}
        unready:
          description: Employees whose unapproved or running entries prevent closing
          type: array
          items: {$ref: '#/components/schemas/ReportRow'}
        withoutRate:
          description: Employees with time at a rate of zero
          type: array
          items: {$ref: '#/components/schemas/ReportRow'}
        missingDays:
          type: array
          items: {$ref: '#/components/schemas/MissingDay'}
        timeOff:
          type: array
          items: {$ref: '#/components/schemas/ReportTimeOff'}
        affectedPeriod:
          description: >-
            The next pay period, if it is closed, shares a workweek with this one
            and no longer gives what was paid
          allOf:
            - {$ref: '#/components/schemas/PeriodDates'}
    Payment:
      type: object
      required: [employeeId, name, regularSeconds, overtimeSeconds, totalPay]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        regularSeconds: {$ref: '#/components/schemas/Seconds'}
        overtimeSeconds: {$ref: '#/components/schemas/Seconds'}
        totalPay: {$ref: '#/components/schemas/PayAmount'}
    MissingDay:
      description: A day with an assignment and no time
      type: object
      required: [employeeId, name, date, assignedSeconds]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        date: {$ref: '#/components/schemas/Date'}
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
