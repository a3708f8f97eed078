paths:
  /quotes:
    get:
      operationId: listQuotes
      summary: Quotes, newest first
      description: An archived contact's quotes are listed only with its contactId.
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {
            name: status,
            in: query,
            schema: {$ref: '#/components/schemas/QuoteStatus'},
          }
        - {
            name: contactId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of quotes
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuoteList'}
    post:
      operationId: createQuote
      summary: Adds a draft with the next number
      description: terms defaults to the company's quoteTerms. 409 contact_archived.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewQuote'}
      responses:
        '201':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
  /quotes/suggestions:
    get:
      operationId: listQuoteSuggestions
      summary: Items of earlier quotes, each with its last price, most recent first
      x-roles: [admin, office]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: Up to 5 items
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuoteSuggestionList'}
  /quotes/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getQuote
      summary: One quote
      x-roles: [admin, office]
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
    patch:
      operationId: updateQuote
      summary: Changes a draft
      description: lines replaces all the lines. 409 quote_not_draft.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuotePatch'}
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quote'}
    delete:
      operationId: deleteQuote
      summary: Deletes a draft
      description: 409 quote_not_draft.
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
components:
  schemas:
    QuoteStatus: {type: string, enum: [draft, sent, accepted, declined]}
    QuoteSummary:
      type: object
      required:
        [
          id,
          contactId,
          contactName,
          number,
          status,
          description,
          subtotal,
          taxTotal,
          total,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        contactName: {type: string}
        number: {type: string}
        status: {$ref: '#/components/schemas/QuoteStatus'}
        description:
          {type: string, description: The start of the first line's description}
        subtotal: {$ref: '#/components/schemas/Money'}
        taxTotal: {$ref: '#/components/schemas/Money'}
        total: {$ref: '#/components/schemas/Money'}
        projectId: {$ref: '#/components/schemas/Id'}
        sentAt: {$ref: '#/components/schemas/Instant'}
        createdAt: {$ref: '#/components/schemas/Instant'}
    QuoteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/QuoteSummary'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    Quote:
      type: object
      description: revisionId is the quote that replaced this one; answeredAt is when it was accepted or declined.
      required:
        [
          id,
          contactId,
          contact,
          number,
          status,
          lines,
          subtotal,
          taxTotal,
          total,
          notes,
          terms,
          createdAt,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        contact: {$ref: '#/components/schemas/Contact'}
        number: {type: string}
        status: {$ref: '#/components/schemas/QuoteStatus'}
        lines: {type: array, items: {$ref: '#/components/schemas/QuoteLine'}}
        subtotal: {$ref: '#/components/schemas/Money'}
        taxTotal: {$ref: '#/components/schemas/Money'}
        total: {$ref: '#/components/schemas/Money'}
        notes: {type: string}
        terms: {type: string}
        projectId: {$ref: '#/components/schemas/Id'}
        revisionId: {$ref: '#/components/schemas/Id'}
        sentAt: {$ref: '#/components/schemas/Instant'}
        answeredAt: {$ref: '#/components/schemas/Instant'}
        createdAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    QuoteLine:
      type: object
      required:
        [
          id,
          quoteId,
          description,
          quantity,
          unitPrice,
          taxRate,
          lineTotal,
          sortOrder,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        quoteId: {$ref: '#/components/schemas/Id'}
        description: {type: string}
        quantity: {$ref: '#/components/schemas/Quantity'}
        unitPrice: {$ref: '#/components/schemas/Money'}
        taxRate: {$ref: '#/components/schemas/TaxRate'}
        lineTotal: {$ref: '#/components/schemas/Money'}
        sortOrder: {type: integer}
    QuoteLineInput:
      type: object
      required: [id, description, quantity, unitPrice, taxRate]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        description: {$ref: '#/components/schemas/RequiredLongText'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        unitPrice: {$ref: '#/components/schemas/Money'}
        taxRate: {$ref: '#/components/schemas/TaxRate'}
    QuoteLinesInput:
      type: array
      maxItems: 500
      items: {$ref: '#/components/schemas/QuoteLineInput'}
    NewQuote:
      type: object
      required: [id, contactId]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        lines: {$ref: '#/components/schemas/QuoteLinesInput'}
        notes: {$ref: '#/components/schemas/OptionalLongText'}
        terms: {$ref: '#/components/schemas/OptionalLongText'}
    QuotePatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        lines: {$ref: '#/components/schemas/QuoteLinesInput'}
        notes: {$ref: '#/components/schemas/OptionalLongText'}
        terms: {$ref: '#/components/schemas/OptionalLongText'}
    QuoteSuggestion:
      type: object
      required: [description, unitPrice, taxRate]
      properties:
        description: {type: string}
        unitPrice: {$ref: '#/components/schemas/Money'}
        taxRate: {$ref: '#/components/schemas/TaxRate'}
    QuoteSuggestionList:
      type: object
      required: [items]
      properties:
        items:
          {type: array, items: {$ref: '#/components/schemas/QuoteSuggestion'}}
