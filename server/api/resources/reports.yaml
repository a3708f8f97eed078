paths:
  /reports:
    get:
      operationId: getReport
      summary: Each employee's hours in a range, with pay for admins
      description: The dates of a closed pay period show what was paid for them.
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
  /reports/overtime:
    get:
      operationId: getOvertimeReport
      summary: Who worked overtime in a range, on which day and under which rule
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200':
          description: The employees with overtime
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OvertimeReport'}
  /reports/projects:
    get:
      operationId: getProjectReport
      summary: Estimated, assigned and worked time of each project with time in a range
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200':
          description: The projects and activities
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectReport'}
  /reports/employees/{id}:
    get:
      operationId: getEmployeeReport
      summary: One employee's range, day by day
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/PathId'}
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200':
          description: The employee's totals and days
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeReport'}
  /reports/export:
    get:
      operationId: exportReport
      summary: The report as CSV, with pay for admins
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200': {$ref: '#/components/responses/PayrollFile'}
  /reports/entries/export:
    get:
      operationId: exportReportEntries
      summary: The time entries of a range as CSV, with rates for admins
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200': {$ref: '#/components/responses/PayrollFile'}
components:
  responses:
    PayrollFile:
      description: UTF-8 CSV with a byte order mark. Content-Length is always set.
      headers:
        Content-Disposition:
          required: true
          schema: {type: string}
      content:
        text/csv:
          schema: {type: string, format: binary}
  schemas:
    PayAmount:
      description: An amount with 2 decimals, negative in a difference. Only admins get it.
      type: string
      pattern: '^-?\d+\.\d{2}$'
    ReportTotals:
      type: object
      required:
        - assignedSeconds
        - workedSeconds
        - regularSeconds
        - overtimeSeconds
        - unapprovedSeconds
        - runningSeconds
        - lateSeconds
        - unapprovedEntryCount
        - flaggedEntryCount
        - runningEntryCount
        - hasLateChanges
      properties:
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
        workedSeconds: {$ref: '#/components/schemas/Seconds'}
        regularSeconds: {$ref: '#/components/schemas/Seconds'}
        overtimeSeconds: {$ref: '#/components/schemas/Seconds'}
        unapprovedSeconds: {$ref: '#/components/schemas/Seconds'}
        runningSeconds: {$ref: '#/components/schemas/Seconds'}
        lateSeconds: {$ref: '#/components/schemas/LateSeconds'}
        unapprovedEntryCount: {type: integer}
        flaggedEntryCount:
          {type: integer, description: The unapproved entries that have a flag}
        runningEntryCount: {type: integer}
        hasLateChanges:
          {
            type: boolean,
            description: The entries of a closed day no longer give what was paid,
          }
        regularPay: {$ref: '#/components/schemas/PayAmount'}
        overtimePay: {$ref: '#/components/schemas/PayAmount'}
        totalPay: {$ref: '#/components/schemas/PayAmount'}
    LateSeconds:
      description: Time on closed days that has not been paid; negative if paid time was removed
      type: integer
      format: int64
    ReportRow:
      allOf:
        - {$ref: '#/components/schemas/ReportTotals'}
        - type: object
          required: [employeeId, name, active]
          properties:
            employeeId: {$ref: '#/components/schemas/Id'}
            name: {type: string}
            active: {type: boolean}
    Report:
      type: object
      required: [from, to, currency, totals, employees]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        currency: {type: string}
        totals: {$ref: '#/components/schemas/ReportTotals'}
        employees:
          type: array
          items: {$ref: '#/components/schemas/ReportRow'}
    ReportDay:
      type: object
      required:
        - date
        - assignedSeconds
        - workedSeconds
        - regularSeconds
        - dailyOvertimeSeconds
        - weeklyOvertimeSeconds
        - lateSeconds
        - weeklyThresholdSeconds
        - isClosed
      properties:
        date: {$ref: '#/components/schemas/Date'}
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
        workedSeconds: {$ref: '#/components/schemas/Seconds'}
        regularSeconds: {$ref: '#/components/schemas/Seconds'}
        dailyOvertimeSeconds: {$ref: '#/components/schemas/Seconds'}
        weeklyOvertimeSeconds: {$ref: '#/components/schemas/Seconds'}
        lateSeconds: {$ref: '#/components/schemas/LateSeconds'}
        dailyThresholdSeconds: {$ref: '#/components/schemas/Seconds'}
        weeklyThresholdSeconds: {$ref: '#/components/schemas/Seconds'}
        isClosed: {type: boolean}
    OvertimeReport:
      type: object
      required: [employees]
      properties:
        employees:
          type: array
          items: {$ref: '#/components/schemas/EmployeeOvertime'}
    EmployeeOvertime:
      type: object
      required: [employeeId, name, overtimeSeconds, days]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        overtimeSeconds: {$ref: '#/components/schemas/Seconds'}
        days:
          type: array
          items: {$ref: '#/components/schemas/ReportDay'}
    EmployeeReport:
      type: object
      required: [currency, summary, days, timeOff]
      properties:
        currency: {type: string}
        summary: {$ref: '#/components/schemas/ReportRow'}
        days:
          type: array
          items: {$ref: '#/components/schemas/ReportDay'}
        timeOff:
          type: array
          items: {$ref: '#/components/schemas/ReportTimeOff'}
        rates:
          description: The time paid at each rate, for admins
          type: array
          items: {$ref: '#/components/schemas/ReportRate'}
    ReportRate:
      type: object
      required: [from, hourlyRate, regularSeconds, overtimeSeconds]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        hourlyRate: {$ref: '#/components/schemas/PayAmount'}
        regularSeconds: {$ref: '#/components/schemas/Seconds'}
        overtimeSeconds: {$ref: '#/components/schemas/Seconds'}
    ReportTimeOff:
      description: Time off, cut to the range
      type: object
      required: [employeeId, name, from, to, type]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        type: {type: string}
    ProjectReport:
      type: object
      required: [projects, activities]
      properties:
        projects:
          type: array
          items: {$ref: '#/components/schemas/ProjectReportRow'}
        activities:
          type: array
          items: {$ref: '#/components/schemas/ActivityReportRow'}
    ProjectReportRow:
      description: The estimate and totalWorkedSeconds cover the work orders with time in the range, over all dates
      type: object
      required:
        [
          projectId,
          name,
          estimatedSeconds,
          assignedSeconds,
          workedSeconds,
          totalWorkedSeconds,
        ]
      properties:
        projectId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        estimatedSeconds: {$ref: '#/components/schemas/Seconds'}
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
        workedSeconds: {$ref: '#/components/schemas/Seconds'}
        totalWorkedSeconds: {$ref: '#/components/schemas/Seconds'}
    ActivityReportRow:
      type: object
      required: [activity, workedSeconds]
      properties:
        activity: {type: string}
        workedSeconds: {$ref: '#/components/schemas/Seconds'}
