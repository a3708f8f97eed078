paths:
  /time-entries/start:
    post:
      operationId: startTimer
      summary: Starts or resumes time on a work order or an activity
      description: Ends the caller's previous timer. The timer's first entry has the timer's id.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimerStart'}
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timer'}
  /time-entries/pause:
    post:
      operationId: pauseTimer
      summary: Ends a timer, which then shows as paused
      description: A stop that arrives before its start is kept until the start arrives.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimerPause'}
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timer'}
  /time-entries/finish:
    post:
      operationId: finishTimer
      summary: Ends a running or paused timer, and can mark its work order done
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimerFinish'}
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timer'}
  /timesheet:
    get:
      operationId: getTimesheet
      summary: The caller's timers, entries and assigned time
      x-roles: [admin, office, field]
      parameters:
        - name: week
          in: query
          description: >-
            Any date of the one workweek to return. If absent, the range runs from
            two workweeks before the current one to the end of the next.
          schema: {$ref: '#/components/schemas/Date'}
      responses:
        '200':
          description: The timesheet
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timesheet'}
components:
  schemas:
    TimerStart:
      type: object
      description: Has exactly one of workOrderId and activity. sentAt is the device's time at this attempt.
      required: [id, occurredAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        activity: {$ref: '#/components/schemas/Activity'}
        occurredAt: {$ref: '#/components/schemas/Instant'}
        sentAt: {$ref: '#/components/schemas/Instant'}
    TimerPause:
      type: object
      required: [id, occurredAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        occurredAt: {$ref: '#/components/schemas/Instant'}
        sentAt: {$ref: '#/components/schemas/Instant'}
    TimerFinish:
      type: object
      required: [id, occurredAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        occurredAt: {$ref: '#/components/schemas/Instant'}
        sentAt: {$ref: '#/components/schemas/Instant'}
        markDone: {type: boolean}
    Timer:
      type: object
      description: >-
        One Start or Resume. startedAt is absent until its start has arrived, and endedAt
        while it runs. splitAt is the local midnight after startedAt, stoppedAt its earliest
        Pause or Finish, and haltedAt when an edit or a deactivation stopped it.
      required: [id, isFinished, flags]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        workOrderTitle: {type: string, description: Only in a timesheet}
        activity: {$ref: '#/components/schemas/Activity'}
        startedAt: {$ref: '#/components/schemas/Instant'}
        splitAt: {$ref: '#/components/schemas/Instant'}
        stoppedAt: {$ref: '#/components/schemas/Instant'}
        haltedAt: {$ref: '#/components/schemas/Instant'}
        endedAt: {$ref: '#/components/schemas/Instant'}
        isFinished: {type: boolean, description: Whether a Finish has arrived}
        flags:
          {type: array, items: {$ref: '#/components/schemas/TimeEntryFlag'}}
    Timesheet:
      type: object
      required: [from, to, timers, entries, assignedDays]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        timers:
          description: Those of the range and the latest one, oldest first. Empty for a single week.
          type: array
          items: {$ref: '#/components/schemas/Timer'}
        entries: {type: array, items: {$ref: '#/components/schemas/TimeEntry'}}
        assignedDays:
          description: The days that have an active assignment
          type: array
          items: {$ref: '#/components/schemas/TimesheetDay'}
    TimesheetDay:
      type: object
      required: [date, assignedSeconds]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
