paths:
  /documents/{id}/signatures:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: createSignature
      summary: Signs a version of a document; 409 document_not_sent for a draft
      description: >-
        If the document has been edited, deleted or signed since, the signature is filed
        on a signed copy of that version, whose id is the signature's, and the office is notified.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewSignature'}
      responses:
        '201':
          description: The signature
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Signature'}
  /signatures:
    get:
      operationId: listSignatures
      summary: Signatures, latest first
      x-roles: [admin, office, field]
      parameters:
        - {
            name: documentId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {
            name: projectId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of signatures
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignatureList'}
  /signatures/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getSignature
      summary: One signature
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The signature
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Signature'}
components:
  schemas:
    Signature:
      type: object
      required:
        [
          id,
          documentId,
          documentVersion,
          signerName,
          signedAt,
          capturedBy,
          capturedByName,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        documentId: {$ref: '#/components/schemas/Id'}
        documentVersion: {$ref: '#/components/schemas/Version'}
        signerName: {type: string}
        strokesSvg:
          {
            type: string,
            description: Left out in lists of documents and in jobs,
          }
        signedAt: {$ref: '#/components/schemas/Instant'}
        capturedBy: {$ref: '#/components/schemas/Id'}
        capturedByName: {type: string}
    SignatureList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Signature'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewSignature:
      type: object
      required: [id, documentVersion, signerName, strokesSvg, signedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        documentVersion: {$ref: '#/components/schemas/Version'}
        signerName: {$ref: '#/components/schemas/Name'}
        strokesSvg:
          description: >-
            An `svg` root with only `path` children, which use the commands M, L, H, V, C, S, Q, T and Z
            and draw at least one stroke. Attributes are limited to size, color and line style.
          type: string
          minLength: 1
          maxLength: 200000
        signedAt: {$ref: '#/components/schemas/Instant'}
