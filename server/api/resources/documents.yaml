paths:
  /documents:
    get:
      operationId: listDocuments
      summary: Documents, newest first. Field users get no drafts and no archived ones
      x-roles: [admin, office, field]
      parameters:
        - {
            name: projectId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of documents
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentList'}
    post:
      operationId: createDocument
      summary: Adds a draft to a project; 409 project_archived
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewDocument'}
      responses:
        '201':
          description: The document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
  /documents/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getDocument
      summary: One document
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
    patch:
      operationId: updateDocument
      summary: Changes the text; 409 document_signed or document_archived
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DocumentTextPatch'}
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
    delete:
      operationId: deleteDocument
      summary: Deletes a draft, or archives a document sent for signature; 409 document_signed
      x-roles: [admin, office]
      responses:
        '200':
          description: What happened
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeleteResult'}
  /documents/{id}/restore:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: restoreDocument
      summary: Takes a document out of the archive
      x-roles: [admin, office]
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
  /documents/{id}/request-signature:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: requestSignature
      summary: Makes a draft available for signing
      x-roles: [admin, office]
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
  /documents/{id}/pdf:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getDocumentPdf
      summary: A signed document with its signature; 409 document_not_signed
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The PDF
          headers:
            Content-Disposition: {required: true, schema: {type: string}}
          content:
            application/pdf:
              schema: {type: string, format: binary}
  /documents/{id}/emails:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: emailDocument
      summary: Queues an email with a signed document's PDF; 409 email_not_configured
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewEmail'}
      responses:
        '201':
          description: The queued email
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Email'}
components:
  schemas:
    Document:
      description: Only an edit of `title` or `body` increases `version`.
      type: object
      required:
        [
          id,
          projectId,
          projectName,
          clientName,
          clientEmail,
          title,
          body,
          status,
          version,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        projectName: {type: string}
        clientName: {type: string}
        clientEmail: {type: string}
        title: {type: string}
        body: {type: string}
        status: {type: string, enum: [draft, awaiting_signature, signed]}
        signature: {$ref: '#/components/schemas/Signature'}
        originalId: {$ref: '#/components/schemas/Id'}
        copyReason:
          description: On a signed copy, what had happened to document `originalId` when the signature arrived
          type: string
          enum: [edited, deleted, already_signed]
        requestedAt: {$ref: '#/components/schemas/Instant'}
        archivedAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
        createdAt: {$ref: '#/components/schemas/Instant'}
    DocumentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Document'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewDocument:
      type: object
      required: [id, projectId, title, body]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/Name'}
        body: {$ref: '#/components/schemas/RequiredLongText'}
    DocumentTextPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        title: {$ref: '#/components/schemas/Name'}
        body: {$ref: '#/components/schemas/RequiredLongText'}
