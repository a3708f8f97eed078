paths:
  /quotes/{id}/mark-sent:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: markQuoteSent
      summary: Makes a draft sent, and read-only
      description: 409 quote_empty without lines.
      x-roles: [admin, office]
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/{id}/accept:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: acceptQuote
      summary: Records that the client accepted a sent quote
      description: 409 quote_not_sent.
      x-roles: [admin, office]
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/{id}/decline:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: declineQuote
      summary: Records that the client declined a sent quote
      description: 409 quote_not_sent.
      x-roles: [admin, office]
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/{id}/revise:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: reviseQuote
      summary: Declines a sent quote and copies it into a new draft
      description: 409 quote_not_sent.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuoteCopy'}
      responses:
        '201':
          description: The new draft
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/{id}/duplicate:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: duplicateQuote
      summary: Copies any quote into a new draft
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuoteCopy'}
      responses:
        '201':
          description: The new draft
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/{id}/pdf:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getQuotePdf
      summary: The quote as a PDF
      x-roles: [admin, office]
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: {required: true, schema: {type: string}}
          content:
            application/pdf:
              schema: {type: string, format: binary}
  /quotes/{id}/emails:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: emailQuote
      summary: Queues an email with the PDF, and marks a draft as sent
      description: 409 email_not_configured or quote_empty.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewEmail'}
      responses:
        '201':
          description: The pending email
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Email'}
  /quotes/{id}/convert:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: convertQuote
      summary: Creates the planned project of an accepted quote, or returns the one that it has
      description: 409 quote_not_accepted.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuoteConversion'}
      responses:
        '201':
          description: The project
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
components:
  schemas:
    QuoteCopy:
      type: object
      description: id is the new draft's; contactId defaults to the original's.
      required: [id]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
    QuoteConversion:
      type: object
      required: [id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
