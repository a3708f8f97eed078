paths:
  /contacts:
    get:
      operationId: listContacts
      summary: Contacts by name. A field user gets only those of their own jobs.
      x-roles: [admin, office, field]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {
            name: type,
            in: query,
            schema: {$ref: '#/components/schemas/ContactType'},
          }
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of contacts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactList'}
    post:
      operationId: createContact
      summary: Adds a contact
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewContact'}
      responses:
        '201':
          description: The contact
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
  /contacts/duplicates:
    get:
      operationId: listDuplicateContacts
      summary: Up to 5 contacts, archived or not, with the same name, phone number or email
      x-roles: [admin, office]
      parameters:
        - {
            name: name,
            in: query,
            schema: {$ref: '#/components/schemas/ShortText'},
          }
        - {
            name: phone,
            in: query,
            schema: {$ref: '#/components/schemas/ShortText'},
          }
        - {
            name: email,
            in: query,
            schema: {$ref: '#/components/schemas/ShortText'},
          }
        - {
            name: excludeId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
      responses:
        '200':
          description: The likely duplicates, on one page
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactList'}
  /contacts/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getContact
      summary: One contact
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
    patch:
      operationId: updateContact
      summary: Changes a contact
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContactPatch'}
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
    delete:
      operationId: deleteContact
      summary: Deletes a contact with its requirements, drafts and projects, or archives it
      description: >-
        It is archived, with its projects, if a quote was sent or other records
        depend on it. Their future assignments are cancelled.
      x-roles: [admin]
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeleteResult'}
  /contacts/{id}/dependents:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getContactDependents
      summary: What deleting the contact would affect
      x-roles: [admin]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactDependents'}
  /contacts/{id}/restore:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: restoreContact
      summary: Restores an archived contact, with the projects that were archived with it
      x-roles: [admin]
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
components:
  schemas:
    ContactType: {type: string, enum: [client, supplier, other]}
    Contact:
      type: object
      required:
        [
          id,
          companyId,
          name,
          companyName,
          phone,
          email,
          address,
          type,
          createdAt,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        companyName: {type: string}
        phone: {type: string}
        email: {type: string}
        address: {type: string}
        type: {$ref: '#/components/schemas/ContactType'}
        archivedAt: {$ref: '#/components/schemas/Instant'}
        createdAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    ContactList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contact'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount:
          description: The number of contacts on all pages. On the first page only.
          type: integer
    NewContact:
      type: object
      required: [id, name, type]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        companyName: {$ref: '#/components/schemas/OptionalShortText'}
        phone: {$ref: '#/components/schemas/OptionalShortText'}
        email: {$ref: '#/components/schemas/OptionalEmailAddress'}
        address: {$ref: '#/components/schemas/OptionalLongText'}
        type: {$ref: '#/components/schemas/ContactType'}
    ContactPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/Name'}
        companyName: {$ref: '#/components/schemas/OptionalShortText'}
        phone: {$ref: '#/components/schemas/OptionalShortText'}
        email: {$ref: '#/components/schemas/OptionalEmailAddress'}
        address: {$ref: '#/components/schemas/OptionalLongText'}
        type: {$ref: '#/components/schemas/ContactType'}
    ContactDependents:
      type: object
      required:
        [
          requirementCount,
          draftQuoteCount,
          sentQuoteCount,
          projectCount,
          futureAssignmentCount,
        ]
      properties:
        requirementCount: {type: integer}
        draftQuoteCount: {type: integer}
        sentQuoteCount:
          {type: integer, description: 'Sent, accepted and declined quotes'}
        projectCount: {type: integer}
        futureAssignmentCount: {type: integer}
