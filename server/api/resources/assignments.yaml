paths:
  /assignments:
    get:
      operationId: listAssignments
      summary: Assignments by start; a field user gets only their own
      x-roles: [admin, office, field]
      parameters:
        - {
            name: from,
            in: query,
            description: The first local date,
            schema: {$ref: '#/components/schemas/Date'},
          }
        - {
            name: to,
            in: query,
            description: The last local date,
            schema: {$ref: '#/components/schemas/Date'},
          }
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
        - {name: includeCancelled, in: query, schema: {type: boolean}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of assignments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentList'}
    post:
      operationId: createAssignment
      summary: Assigns an employee to a work order and notifies them
      description: >-
        409 assignment_overlap, with `conflicts` (a list of ScheduleConflict),
        until confirmOverlap is true. The same applies to a batch, a move and a
        reassignment. 409 employee_inactive and work_order_closed are final.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewAssignment'}
      responses:
        '201':
          description: The assignment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
  /assignment-batches:
    post:
      operationId: createAssignments
      summary: Creates all of the assignments or none, with one notice an employee
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewAssignmentBatch'}
      responses:
        '201':
          description: The assignments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentBatch'}
    patch:
      operationId: moveAssignments
      summary: Moves all of the assignments or none, with one notice an employee and work order
      description: >-
        This shifts a work order's remaining assignments. It takes the new
        windows rather than an offset, so that a replay changes nothing.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignmentBatchPatch'}
      responses:
        '200':
          description: The assignments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentBatch'}
  /assignments/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getAssignment
      summary: One assignment; a field user may get only their own
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The assignment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
    patch:
      operationId: moveAssignment
      summary: Moves an assignment, resets its acknowledgement and notifies the employee
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignmentPatch'}
      responses:
        '200':
          description: The assignment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
    delete:
      operationId: cancelAssignment
      summary: Cancels an assignment and notifies the employee
      x-roles: [admin, office]
      parameters:
        - name: version
          in: query
          description: When given, an assignment that has been moved since is not cancelled
          schema: {$ref: '#/components/schemas/Version'}
        - {
            name: previousStart,
            in: query,
            schema: {$ref: '#/components/schemas/PreviousInstant'},
          }
        - {
            name: previousEnd,
            in: query,
            schema: {$ref: '#/components/schemas/PreviousInstant'},
          }
      responses:
        '204': {description: Cancelled}
  /assignments/{id}/reassign:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: reassignAssignment
      summary: Cancels an assignment and creates one for another employee, with both notices
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Reassignment'}
      responses:
        '201':
          description: The new assignment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
  /assignments/{id}/acknowledge:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: acknowledgeAssignment
      summary: Records that the caller has seen their assignment
      description: >-
        Changes nothing if the assignment has been moved or cancelled since
        that version. An acknowledgement does not increase the version.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties:
                version: {$ref: '#/components/schemas/Version'}
      responses:
        '204': {description: Received}
components:
  schemas:
    Assignment:
      type: object
      required:
        - id
        - workOrderId
        - employeeId
        - start
        - end
        - status
        - version
        - employeeName
        - employeePhone
        - workOrderTitle
        - workOrderStatus
        - address
        - projectId
        - projectName
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        status: {type: string, enum: [assigned, acknowledged, cancelled]}
        delivery:
          description: >-
            The state of the latest notice: pending for 45 s, then undelivered
            or emailed until a device confirms it. Absent if none was sent.
          type: string
          enum: [pending, delivered, undelivered, emailed]
        version: {$ref: '#/components/schemas/Version'}
        employeeName: {type: string}
        employeePhone: {type: string}
        workOrderTitle: {type: string}
        workOrderStatus:
          {type: string, enum: [open, scheduled, in_progress, done]}
        address: {type: string}
        projectId: {$ref: '#/components/schemas/Id'}
        projectName: {type: string}
    AssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    AssignmentBatch:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
    NewAssignment:
      type: object
      description: The window ends no later than the local midnight after its start.
      required: [id, workOrderId, employeeId, start, end]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        confirmOverlap: {type: boolean}
    NewAssignmentBatch:
      type: object
      required: [workOrderId, assignments]
      properties:
        workOrderId: {$ref: '#/components/schemas/Id'}
        assignments:
          type: array
          minItems: 1
          maxItems: 1000
          items: {$ref: '#/components/schemas/NewBatchAssignment'}
        confirmOverlap: {type: boolean}
    NewBatchAssignment:
      type: object
      required: [id, employeeId, start, end]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
    PreviousInstant:
      description: >-
        A bound of the window that the caller saw; the write is stale if the
        assignment has another. A write queued behind an earlier one only
        predicts its version, which someone else's edit may have taken.
      type: string
      format: date-time
    AssignmentPatch:
      type: object
      description: Another employee takes a reassignment, not a patch.
      additionalProperties: false
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        previousStart: {$ref: '#/components/schemas/PreviousInstant'}
        previousEnd: {$ref: '#/components/schemas/PreviousInstant'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        confirmOverlap: {type: boolean}
    AssignmentBatchPatch:
      type: object
      required: [assignments]
      properties:
        assignments:
          type: array
          minItems: 1
          maxItems: 1000
          items: {$ref: '#/components/schemas/AssignmentMove'}
        confirmOverlap: {type: boolean}
    AssignmentMove:
      type: object
      required: [id, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
        previousStart: {$ref: '#/components/schemas/PreviousInstant'}
        previousEnd: {$ref: '#/components/schemas/PreviousInstant'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
    Reassignment:
      type: object
      description: id is the new assignment's. The window defaults to the old one's.
      required: [id, version, employeeId]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
        previousStart: {$ref: '#/components/schemas/PreviousInstant'}
        previousEnd: {$ref: '#/components/schemas/PreviousInstant'}
        employeeId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        confirmOverlap: {type: boolean}
