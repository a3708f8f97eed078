paths:
  /time-entries/approve:
    post:
      operationId: approveTimeEntries
      summary: Approves the listed entries, all or none
      description: Refuses stale_version, entry_running and period_closed (409).
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [entries]
              properties:
                entries:
                  type: array
                  minItems: 1
                  maxItems: 5000
                  items: {$ref: '#/components/schemas/TimeEntryReference'}
      responses:
        '200':
          description: How many were not approved before
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeApprovalResult'}
  /time-entries/approve-unflagged:
    post:
      operationId: approveUnflaggedTimeEntries
      summary: Approves every submitted entry with no flag that touches a range
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimeApprovalRange'}
      responses:
        '200':
          description: How many were approved
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeApprovalResult'}
  /time-entries/{id}/approve:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: approveTimeEntry
      summary: Approves one entry
      x-roles: [admin]
      parameters:
        - name: version
          in: query
          description: The version that the admin reviewed; any other is refused
          schema: {$ref: '#/components/schemas/Version'}
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
  /time-entries/{id}/breaks:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: insertTimeEntryBreak
      summary: Splits an entry around an unpaid break
      description: The break lies strictly inside the entry, or start or end is outside_entry (422).
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewTimeEntryBreak'}
      responses:
        '201':
          description: The new entry, which follows the break
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
  /time-entries/{id}/stop:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: stopForgottenTimer
      summary: Ends the entry's running timer at an earlier time
      description: >-
        end can be on the day before the running entry, which is then removed.
        409 timer_not_running if the timer has ended at another time.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ForgottenTimerStop'}
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timer'}
components:
  schemas:
    TimeEntryReference:
      type: object
      required: [id, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
    TimeApprovalRange:
      type: object
      description: Covers the whole company unless it has employeeId.
      required: [from, to]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        employeeId: {$ref: '#/components/schemas/Id'}
    TimeApprovalResult:
      type: object
      required: [approvedCount]
      properties:
        approvedCount: {type: integer, format: int64}
    NewTimeEntryBreak:
      type: object
      description: id is that of the new entry, and version that of the entry to split.
      required: [id, version, start, end, editReason]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        editReason: {$ref: '#/components/schemas/RequiredLongText'}
    ForgottenTimerStop:
      type: object
      required: [end, editReason]
      properties:
        end: {$ref: '#/components/schemas/Instant'}
        editReason: {$ref: '#/components/schemas/RequiredLongText'}
