paths:
  /requirements:
    get:
      operationId: listRequirements
      summary: A contact's requirements, oldest first
      x-roles: [admin, office]
      parameters:
        - {
            name: contactId,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of requirements
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RequirementList'}
    post:
      operationId: createRequirement
      summary: Adds a requirement to a contact, archived or not
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewRequirement'}
      responses:
        '201':
          description: The requirement
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Requirement'}
  /requirements/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getRequirement
      summary: One requirement
      x-roles: [admin, office]
      responses:
        '200':
          description: The requirement
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Requirement'}
    patch:
      operationId: updateRequirement
      summary: Changes a requirement
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RequirementPatch'}
      responses:
        '200':
          description: The requirement
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Requirement'}
    delete:
      operationId: deleteRequirement
      summary: Deletes a requirement
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
components:
  schemas:
    Quantity:
      description: Above 0 and below 10^9, with up to 3 decimals
      type: string
      pattern: '^\d{1,9}(\.\d{1,3})?$'
    Requirement:
      type: object
      required: [id, contactId, description, quantity, notes, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        description: {type: string}
        quantity: {$ref: '#/components/schemas/Quantity'}
        notes: {type: string}
        version: {$ref: '#/components/schemas/Version'}
    RequirementList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Requirement'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewRequirement:
      type: object
      required: [id, contactId, description, quantity]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        description: {$ref: '#/components/schemas/RequiredLongText'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        notes: {$ref: '#/components/schemas/OptionalLongText'}
    RequirementPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        description: {$ref: '#/components/schemas/RequiredLongText'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        notes: {$ref: '#/components/schemas/OptionalLongText'}
