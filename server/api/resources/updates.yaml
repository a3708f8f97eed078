paths:
  /updates:
    get:
      operationId: listUpdates
      summary: Updates, newest first
      x-roles: [admin, office, field]
      parameters:
        - {
            name: projectId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - name: workOrderId
          in: query
          description: Keeps the work order's updates and those about its whole project
          schema: {$ref: '#/components/schemas/Id'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of updates
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UpdateList'}
    post:
      operationId: createUpdate
      summary: Posts an update. Its photos are uploaded afterwards
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewUpdate'}
      responses:
        '201':
          description: The update
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Update'}
  /updates/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getUpdate
      summary: One update
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The update
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Update'}
    patch:
      operationId: editUpdate
      summary: Changes the text of one of the caller's updates
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdatePatch'}
      responses:
        '200':
          description: The update
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Update'}
    delete:
      operationId: deleteUpdate
      summary: Deletes an update and its photos. Field users delete only their own
      x-roles: [admin, office, field]
      responses:
        '204': {description: Deleted}
  /updates/{id}/photos:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: createUpdatePhoto
      summary: Adds a photo of up to 25 MiB to one of the caller's updates, which holds up to 10
      x-roles: [admin, office, field]
      # 25 MiB, and 64 KiB for the rest of the form.
      x-max-body-bytes: 26279936
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, file]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                file:
                  {
                    type: string,
                    format: binary,
                    description: 'JPEG, PNG, WebP, GIF or HEIC',
                  }
      responses:
        '201':
          description: The photo
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UpdatePhoto'}
components:
  schemas:
    Update:
      type: object
      required:
        [
          id,
          projectId,
          projectName,
          authorId,
          authorName,
          text,
          photoUrls,
          photoCount,
          version,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        projectName: {type: string}
        workOrderId: {$ref: '#/components/schemas/Id'}
        workOrderTitle: {type: string}
        authorId: {$ref: '#/components/schemas/Id'}
        authorName: {type: string}
        text: {type: string}
        photoUrls:
          {type: array, items: {type: string}, description: Paths of this API}
        photoCount:
          {
            type: integer,
            description: Includes the photos that have not been uploaded yet,
          }
        version: {$ref: '#/components/schemas/Version'}
        createdAt: {$ref: '#/components/schemas/Instant'}
    UpdateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Update'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewUpdate:
      description: Needs text or a photo. `createdAt` is the device's time; a future one becomes the server's.
      type: object
      required: [id, projectId]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        text: {$ref: '#/components/schemas/OptionalLongText'}
        photoCount:
          {
            type: integer,
            minimum: 0,
            maximum: 10,
            description: The number of photos that will follow,
          }
        createdAt: {$ref: '#/components/schemas/Instant'}
    UpdatePatch:
      type: object
      required: [version, text]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        text: {$ref: '#/components/schemas/LongText'}
    UpdatePhoto:
      type: object
      required: [id, url]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        url: {type: string, description: A path of this API}
