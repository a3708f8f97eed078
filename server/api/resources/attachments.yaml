paths:
  /attachments:
    get:
      operationId: listAttachments
      summary: Attachments, oldest first
      x-roles: [admin, office, field]
      parameters:
        - {
            name: workOrderId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of attachments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AttachmentList'}
    post:
      operationId: createAttachment
      summary: Attaches a file of up to 25 MiB to a work order
      x-roles: [admin, office]
      # 25 MiB, and 64 KiB for the rest of the form.
      x-max-body-bytes: 26279936
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, workOrderId, file]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                workOrderId: {$ref: '#/components/schemas/Id'}
                fileName:
                  description: Replaces the file part's name, which React Native percent-encodes
                  type: string
                file: {type: string, format: binary}
      responses:
        '201':
          description: The attachment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Attachment'}
  /attachments/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getAttachment
      summary: One attachment
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The attachment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Attachment'}
    delete:
      operationId: deleteAttachment
      summary: Deletes an attachment and its content
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
  /files/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: downloadFile
      summary: The content of an attachment or a photo
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The content, with the type detected at upload
          headers:
            Content-Disposition: {required: true, schema: {type: string}}
          content:
            '*/*':
              schema: {type: string, format: binary}
components:
  schemas:
    Attachment:
      type: object
      required:
        [id, workOrderId, fileUrl, fileName, mimeType, sizeBytes, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        fileUrl: {type: string, description: A path of this API}
        fileName: {type: string}
        mimeType: {type: string}
        sizeBytes: {type: integer, format: int64}
        createdAt: {$ref: '#/components/schemas/Instant'}
    AttachmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Attachment'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
