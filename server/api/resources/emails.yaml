paths:
  /emails:
    get:
      operationId: listEmails
      summary: The emails sent about a quote, document or employee, newest first
      x-roles: [admin, office]
      parameters:
        - name: referenceId
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Id'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of emails
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmailList'}
components:
  schemas:
    Email:
      type: object
      required: [id, recipient, status, attemptCount, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        recipient: {type: string}
        status: {type: string, enum: [pending, sent, failed]}
        attemptCount: {type: integer}
        createdAt: {$ref: '#/components/schemas/Instant'}
        sentAt: {$ref: '#/components/schemas/Instant'}
    EmailList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Email'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewEmail:
      type: object
      required: [id, recipient]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        recipient: {$ref: '#/components/schemas/EmailAddress'}
        message: {$ref: '#/components/schemas/OptionalLongText'}
