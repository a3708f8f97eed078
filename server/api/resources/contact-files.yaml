paths:
  /contacts/import:
    post:
      operationId: importContacts
      summary: Adds the new contacts of a CSV file, of up to 10 MiB and 20,000 rows
      description: >-
        A file that cannot be read is 422 on the field `file`, with the code
        csv_not_text, csv_no_header, csv_unclosed_quote (and lineNumber),
        file_empty, too_large or too_many.
      x-roles: [admin, office]
      # The file and the form's framing.
      x-max-body-bytes: 10502144
      parameters:
        - name: dryRun
          in: query
          description: Reports what would happen and stores nothing
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: The outcome of each row
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactImport'}
  /contacts/export:
    get:
      operationId: exportContacts
      summary: The contacts that are not archived, as CSV in UTF-8 with a byte order mark
      x-roles: [admin, office]
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: {required: true, schema: {type: string}}
          content:
            text/csv:
              schema: {type: string, format: binary}
components:
  schemas:
    ContactImport:
      type: object
      required:
        - addedCount
        - duplicateCount
        - refusedCount
        - ignoredColumns
        - isEncodingAssumed
        - rows
      properties:
        addedCount: {type: integer}
        duplicateCount: {type: integer}
        refusedCount: {type: integer}
        ignoredColumns:
          description: The headers of the columns whose values are not imported
          type: array
          items: {type: string}
        isEncodingAssumed:
          description: The file is not Unicode, and was read as Windows-1252
          type: boolean
        rows:
          {type: array, items: {$ref: '#/components/schemas/ContactImportRow'}}
    ContactImportRow:
      type: object
      required:
        [rowNumber, outcome, name, companyName, phone, email, address, type]
      properties:
        rowNumber:
          {type: integer, description: The row's number in a spreadsheet}
        outcome: {type: string, enum: [added, duplicate, refused]}
        refusal: {$ref: '#/components/schemas/ImportRefusal'}
        name: {type: string}
        companyName: {type: string}
        phone: {type: string}
        email: {type: string}
        address: {type: string}
        type: {$ref: '#/components/schemas/ContactType'}
    ImportRefusal:
      type: string
      enum: [name_missing, email_invalid, phone_rounded, too_long, extra_cells]
