openapi: 3.0.3
info:
  title: Crewsquare API
  version: 1.1.0
  description: >-
    Each operation's `x-roles` lists who may call it: a role, `account` (signed
    in, with or without an employee) or `public`. Everyone else is refused.
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database does
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The server is ready
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string}
components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor
      schema: {type: string, maxLength: 2000}
    Limit:
      name: limit
      in: query
      description: The page size; 50 if absent
      schema: {type: integer, minimum: 1, maximum: 200}
    Search:
      name: search
      in: query
      description: Words to find, ignoring case and accents
      schema: {$ref: '#/components/schemas/ShortText'}
    Archived:
      name: archived
      in: query
      description: Lists the archived records instead of the others
      schema: {type: boolean}
    From:
      name: from
      in: query
      required: true
      description: The first date, in the company's time zone
      schema: {$ref: '#/components/schemas/Date'}
    To:
      name: to
      in: query
      required: true
      description: The last date, inclusive; a range has at most 366 days
      schema: {$ref: '#/components/schemas/Date'}
  responses:
    Problem:
      description: The request was refused or failed
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Id: {type: string, format: uuid}
    Version:
      description: Increases with each edit. A write names the version that it was made to.
      type: integer
      minimum: 1
      maximum: 2147483647
    Instant: {type: string, format: date-time}
    Date:
      type: string
      format: date
      x-go-type: localdate.Date
      x-go-type-import: {path: crewsquare/internal/localdate}
    Name:
      description: A name or title that is not blank
      type: string
      minLength: 1
      maxLength: 200
      pattern: '^\s*[^\s\x00][^\x00]*$'
    ShortText: {type: string, maxLength: 200, pattern: '^[^\x00]*$'}
    LongText: {type: string, maxLength: 20000, pattern: '^[^\x00]*$'}
    OptionalShortText:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 200
      pattern: '^[^\x00]*$'
    OptionalLongText:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 20000
      pattern: '^[^\x00]*$'
    RequiredLongText:
      type: string
      minLength: 1
      maxLength: 20000
      pattern: '^\s*[^\s\x00][^\x00]*$'
    EmailAddress:
      type: string
      minLength: 1
      maxLength: 200
      pattern: '^[^\s\x00@<>(),;:"]+@[^\s\x00@<>(),;:"]+\.[^\s\x00@<>(),;:"]+$'
    OptionalEmailAddress:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 200
      pattern: '^([^\s\x00@<>(),;:"]+@[^\s\x00@<>(),;:"]+\.[^\s\x00@<>(),;:"]+)?$'
    Money:
      description: An amount from 0 to below 10^12, with up to 2 decimals
      type: string
      pattern: '^\d{1,12}(\.\d{1,2})?$'
    TaxRate:
      description: A fraction from 0 to 1, with up to 5 decimals
      type: string
      pattern: '^(0(\.\d{1,5})?|1(\.0{1,5})?)$'
    Seconds: {type: integer, format: int64}
    NextCursor:
      description: The cursor of the next page; null on the last page
      type: string
      nullable: true
    DeleteResult:
      type: object
      required: [outcome]
      properties:
        outcome:
          description: A record that other records depend on is archived instead
          type: string
          enum: [deleted, archived]
    Problem:
      description: RFC 9457 problem details. Some codes add further members.
      type: object
      required: [status, title, code, detail]
      properties:
        status: {type: integer}
        title: {type: string}
        code: {type: string, description: Stable identifier of the cause}
        detail: {type: string}
        errors:
          type: array
          items:
            type: object
            required: [field, code]
            properties:
              field: {type: string}
              code: {type: string}
              limit: {type: integer, format: int64}
        current:
          description: With code stale_version, the record as it is now
          type: object
