paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Entries by start
      description: With from or to, those that touch the range. A field user gets only their own.
      x-roles: [admin, office, field]
      parameters:
        - {
            name: employeeId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {
            name: workOrderId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {name: from, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - {name: to, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - name: deleted
          in: query
          description: Lists the entries that a person deleted instead
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of entries
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntryList'}
    post:
      operationId: createTimeEntry
      summary: Adds a manual entry
      description: >-
        Refuses an end that is before_start, in_future or entry_too_long (422), entry_overlap
        and period_closed (409). With isOffline, a future time, an overlap and a closed
        period are stored and flagged instead.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewTimeEntry'}
      responses:
        '201':
          description: The entry
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
  /time-entries/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getTimeEntry
      summary: One entry
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
    patch:
      operationId: updateTimeEntry
      summary: Corrects an own entry or, for an admin, anyone's
      description: >-
        Stops the entry's timer. Has the refusals of a new entry, and entry_approved and
        entry_deleted (409). With isOffline, the device wins over any version and an approval.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimeEntryPatch'}
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
    delete:
      operationId: deleteTimeEntry
      summary: Deletes an own entry or, for an admin, anyone's
      description: Stops the entry's timer. The entry stays in the history and is never paid.
      x-roles: [admin, office, field]
      parameters:
        - {
            name: editReason,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/RequiredLongText'},
          }
        - {name: isOffline, in: query, schema: {type: boolean}}
      responses:
        '204': {description: Deleted}
  /time-entries/{id}/history:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getTimeEntryHistory
      summary: An entry, even a deleted one, with its changes
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The history
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntryHistory'}
components:
  schemas:
    Activity:
      {type: string, enum: [travel, supplier_run, workshop, office, other]}
    TimeEntryStatus: {type: string, enum: [running, submitted, approved]}
    TimeEntryFlag:
      type: string
      description: An entry needs review while it has a flag and is not approved.
      enum:
        [
          auto_stopped,
          long_duration,
          overlap,
          unassigned,
          clock_skew,
          employee_edited,
          changed_after_review,
          period_closed,
        ]
    TimeEntry:
      type: object
      description: Is on a work order or an activity, and has no end while it runs.
      required:
        [
          id,
          employeeId,
          employeeName,
          start,
          source,
          status,
          flags,
          note,
          editReason,
          isLocked,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        employeeName: {type: string}
        timerId: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        workOrderTitle: {type: string}
        projectName: {type: string}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        source: {type: string, enum: [timer, manual, admin_edit]}
        status: {$ref: '#/components/schemas/TimeEntryStatus'}
        flags:
          {type: array, items: {$ref: '#/components/schemas/TimeEntryFlag'}}
        note: {type: string}
        editedBy: {$ref: '#/components/schemas/Id'}
        editedByName: {type: string}
        editReason: {type: string}
        isLocked:
          {type: boolean, description: Whether it touches a closed pay period}
        deletedAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    TimeEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeEntry'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewTimeEntry:
      type: object
      description: >-
        Has exactly one of workOrderId and activity. An admin adds time for
        someone else with employeeId and editReason.
      required: [id, start, end]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        note: {$ref: '#/components/schemas/OptionalLongText'}
        employeeId: {$ref: '#/components/schemas/Id'}
        editReason: {$ref: '#/components/schemas/OptionalLongText'}
        isOffline: {type: boolean}
    TimeEntryPatch:
      type: object
      description: >-
        workOrderId or activity moves the entry. editReason is required, except that a note
        explains an employee's own correction. occurredAt, the device's time of the
        correction, tells it from a replay of an earlier one with the same values.
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        note: {$ref: '#/components/schemas/OptionalLongText'}
        editReason: {$ref: '#/components/schemas/OptionalLongText'}
        occurredAt: {$ref: '#/components/schemas/Instant'}
        isOffline: {type: boolean}
    TimeEntryHistory:
      type: object
      required: [entry, changes]
      properties:
        entry: {$ref: '#/components/schemas/TimeEntry'}
        changes:
          description: Oldest first. A timer's own start and first stop are not changes.
          type: array
          items: {$ref: '#/components/schemas/TimeEntryChange'}
    TimeEntryChange:
      type: object
      description: A created entry has no before, and a deleted one no after.
      required: [id, type, changedBy, changedByName, changedAt, reason]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        type:
          description: synced is a timer action that arrived after the entry had ended
          type: string
          enum:
            [
              created,
              edited,
              deleted,
              approved,
              break_inserted,
              stopped,
              synced,
            ]
        changedBy: {$ref: '#/components/schemas/Id'}
        changedByName: {type: string}
        changedAt: {$ref: '#/components/schemas/Instant'}
        reason: {type: string}
        before: {$ref: '#/components/schemas/TimeEntrySnapshot'}
        after: {$ref: '#/components/schemas/TimeEntrySnapshot'}
    TimeEntrySnapshot:
      type: object
      required: [start, status, note]
      properties:
        workOrderId: {$ref: '#/components/schemas/Id'}
        workOrderTitle: {type: string}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        status: {$ref: '#/components/schemas/TimeEntryStatus'}
        note: {type: string}
