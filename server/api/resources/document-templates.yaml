paths:
  /document-templates:
    get:
      operationId: listDocumentTemplates
      summary: Templates by title
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of templates
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentTemplateList'}
    post:
      operationId: createDocumentTemplate
      summary: Adds a template
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewDocumentTemplate'}
      responses:
        '201':
          description: The template
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentTemplate'}
  /document-templates/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getDocumentTemplate
      summary: One template
      x-roles: [admin, office]
      responses:
        '200':
          description: The template
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentTemplate'}
    patch:
      operationId: updateDocumentTemplate
      summary: Changes a template
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DocumentTextPatch'}
      responses:
        '200':
          description: The template
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentTemplate'}
    delete:
      operationId: deleteDocumentTemplate
      summary: Deletes a template
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
  /document-templates/{id}/filled:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: fillDocumentTemplate
      summary: A template's text for one project
      description: >-
        Replaces {client}, {address}, {project} and {company}, in any letter case.
        A placeholder with no value stays in the text.
      x-roles: [admin, office]
      parameters:
        - {
            name: projectId,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Id'},
          }
      responses:
        '200':
          description: The text
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentText'}
components:
  schemas:
    DocumentTemplate:
      type: object
      required: [id, title, body, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {type: string}
        body: {type: string}
        version: {$ref: '#/components/schemas/Version'}
    DocumentTemplateList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          {type: array, items: {$ref: '#/components/schemas/DocumentTemplate'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewDocumentTemplate:
      type: object
      required: [id, title, body]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/Name'}
        body: {$ref: '#/components/schemas/RequiredLongText'}
    DocumentText:
      type: object
      required: [title, body]
      properties:
        title: {type: string}
        body: {type: string}
