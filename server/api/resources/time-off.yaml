paths:
  /time-off:
    get:
      operationId: listTimeOff
      summary: Time off by last date
      x-roles: [admin, office]
      parameters:
        - {
            name: from,
            in: query,
            description: Leaves out time off that ends earlier,
            schema: {$ref: '#/components/schemas/Date'},
          }
        - {
            name: employeeId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of time off
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeOffList'}
    post:
      operationId: createTimeOff
      summary: Records days off, and leaves the assignments on them as they are
      description: 409 time_off_overlap when the employee already has one of the days off.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewTimeOff'}
      responses:
        '201':
          description: The time off
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeOff'}
  /time-off/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getTimeOff
      summary: One time off record
      x-roles: [admin, office]
      responses:
        '200':
          description: The time off
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeOff'}
    patch:
      operationId: updateTimeOff
      summary: Changes time off
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimeOffPatch'}
      responses:
        '200':
          description: The time off
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeOff'}
    delete:
      operationId: deleteTimeOff
      summary: Deletes time off
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
components:
  schemas:
    TimeOffType: {type: string, enum: [vacation, sick, other]}
    TimeOff:
      type: object
      required: [id, employeeId, startDate, endDate, type, note, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        type: {$ref: '#/components/schemas/TimeOffType'}
        note: {type: string}
        version: {$ref: '#/components/schemas/Version'}
    TimeOffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeOff'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewTimeOff:
      type: object
      description: The dates are inclusive, and cover at most 366 days.
      required: [id, employeeId, startDate, endDate, type]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/Id'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        type: {$ref: '#/components/schemas/TimeOffType'}
        note: {$ref: '#/components/schemas/OptionalShortText'}
    TimeOffPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        type: {$ref: '#/components/schemas/TimeOffType'}
        note: {$ref: '#/components/schemas/OptionalShortText'}
