paths:
  /me:
    get:
      operationId: getMe
      summary: The caller's employee record
      description: 404 account_not_linked, with authSubject and email, when the account has none.
      x-roles: [account]
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Stores the push token of the caller's device
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pushToken]
              properties:
                pushToken: {$ref: '#/components/schemas/Name'}
      responses:
        '204': {description: Stored}
  /employees:
    get:
      operationId: listEmployees
      summary: Employees by name
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {name: active, in: query, schema: {type: boolean}}
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of employees
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeList'}
    post:
      operationId: createEmployee
      summary: Adds an employee and emails an invitation
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewEmployee'}
      responses:
        '201':
          description: The employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
  /employees/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getEmployee
      summary: One employee
      x-roles: [admin, office]
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
    patch:
      operationId: updateEmployee
      summary: Changes an employee
      description: >-
        Deactivating ends their sessions, stops their timer and cancels their
        future assignments. 409 last_admin protects the last active admin.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmployeePatch'}
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
    delete:
      operationId: deleteEmployee
      summary: Deletes an employee, or archives one that records depend on
      x-roles: [admin]
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeleteResult'}
  /employees/{id}/restore:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: restoreEmployee
      summary: Makes an archived employee active again
      x-roles: [admin]
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
components:
  schemas:
    Role: {type: string, enum: [admin, office, field]}
    Employee:
      type: object
      required: [id, companyId, name, email, phone, role, active, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        email: {type: string}
        phone: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        authSubject:
          description: The sign-in id, once linked. For admins and the employee.
          type: string
        pushToken: {type: string, description: For the employee only}
        hourlyRate:
          description: Today's rate. For admins and the employee.
          type: string
        rates:
          description: Every rate, oldest first. For admins and the employee.
          type: array
          items: {$ref: '#/components/schemas/EmployeeRate'}
        futureAssignmentCount:
          description: What deactivating would cancel. Absent in lists.
          type: integer
        archivedAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    EmployeeRate:
      type: object
      description: The first rate has no effectiveDate, as it covers all earlier days.
      required: [hourlyRate]
      properties:
        hourlyRate: {$ref: '#/components/schemas/Money'}
        effectiveDate: {$ref: '#/components/schemas/Date'}
    EmployeeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Employee'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    HourlyRate:
      type: string
      pattern: '^\d{1,7}(\.\d{1,2})?$'
    NewEmployee:
      type: object
      required: [id, name, email, role, hourlyRate]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        email: {$ref: '#/components/schemas/EmailAddress'}
        phone: {$ref: '#/components/schemas/OptionalShortText'}
        role: {$ref: '#/components/schemas/Role'}
        hourlyRate: {$ref: '#/components/schemas/HourlyRate'}
        authSubject: {$ref: '#/components/schemas/OptionalShortText'}
    EmployeePatch:
      type: object
      description: >-
        Without rateEffectiveDate, an hourlyRate that differs from today's applies from the
        start of the current pay period. A rate with a later date than rateEffectiveDate stays.
        An empty authSubject unlinks the sign-in id.
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/Name'}
        email: {$ref: '#/components/schemas/EmailAddress'}
        phone: {$ref: '#/components/schemas/OptionalShortText'}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        hourlyRate: {$ref: '#/components/schemas/HourlyRate'}
        rateEffectiveDate: {$ref: '#/components/schemas/Date'}
        authSubject: {$ref: '#/components/schemas/OptionalShortText'}
