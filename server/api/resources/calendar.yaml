paths:
  /calendar:
    get:
      operationId: getCalendar
      summary: The employees, active assignments and time off of a date range
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200':
          description: The calendar
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Calendar'}
  /availability:
    post:
      operationId: getAvailability
      summary: Says of each active employee what assigning them the windows would cause
      description: Changes nothing. The free come first, then field employees, then the least loaded.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AvailabilityQuery'}
      responses:
        '200':
          description: Every active employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AvailabilityList'}
components:
  schemas:
    Calendar:
      type: object
      required: [employees, assignments, timeOff]
      properties:
        employees:
          description: The active, and the inactive who have an assignment in the range; field employees first
          type: array
          items: {$ref: '#/components/schemas/CalendarEmployee'}
        assignments:
          {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        timeOff: {type: array, items: {$ref: '#/components/schemas/TimeOff'}}
    CalendarEmployee:
      type: object
      required: [id, name, phone, role, active, days]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        phone: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        runningTimer: {$ref: '#/components/schemas/CalendarTimer'}
        days:
          description: The days of the range that have a load
          type: array
          items: {$ref: '#/components/schemas/DayLoad'}
    CalendarTimer:
      type: object
      description: workOrderId is absent for a timer on an activity.
      properties:
        workOrderId: {$ref: '#/components/schemas/Id'}
    DayLoad:
      type: object
      description: >-
        A day's load is its worked time plus the assigned time still to come,
        and at least its assigned time.
        overtimeSeconds is the part of the load that would be paid as overtime.
      required: [date, loadSeconds, overtimeSeconds]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        loadSeconds: {$ref: '#/components/schemas/Seconds'}
        overtimeSeconds: {$ref: '#/components/schemas/Seconds'}
    ScheduleWindow:
      type: object
      required: [start, end]
      properties:
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
    AvailabilityQuery:
      type: object
      required: [windows]
      properties:
        windows:
          type: array
          minItems: 1
          maxItems: 100
          items: {$ref: '#/components/schemas/ScheduleWindow'}
        replacedAssignmentId:
          description: The assignment being moved or reassigned, which is left out
          type: string
          format: uuid
    AvailabilityList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Availability'}}
    Availability:
      type: object
      required:
        [
          employeeId,
          name,
          role,
          status,
          weekSeconds,
          addedOvertimeSeconds,
          conflicts,
        ]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {type: string, enum: [free, busy, 'off']}
        weekSeconds:
          description: The load of the earliest window's workweek, without the windows
          type: integer
          format: int64
        addedOvertimeSeconds:
          description: The overtime that the windows would add
          type: integer
          format: int64
        conflicts:
          {type: array, items: {$ref: '#/components/schemas/ScheduleConflict'}}
    ScheduleConflict:
      type: object
      description: >-
        An assignment in the way, with its workOrderTitle and window, or a day
        off, with its timeOffType and the bounds of that day.
      required: [employeeId, employeeName, start, end]
      properties:
        employeeId: {$ref: '#/components/schemas/Id'}
        employeeName: {type: string}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        workOrderTitle: {type: string}
        timeOffType: {$ref: '#/components/schemas/TimeOffType'}
