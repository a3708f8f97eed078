# Generated from base.yaml and resources/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Crewsquare API
  version: 1.1.0
  description: "Each operation's `x-roles` lists who may call it: a role,
    `account` (signed in, with or without an employee) or `public`. Everyone
    else is refused."
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database does
      x-roles:
        - public
      security: []
      responses:
        '200':
          description: The server is ready
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
        default:
          $ref: '#/components/responses/Problem'
  /alerts:
    get:
      operationId: listAlerts
      summary: What needs the office's attention, most urgent first
      description: Alerts are derived from the records, so each disappears once its
        cause is fixed. Only admins get late_time, reopened_period and
        flagged_time.
      x-roles:
        - admin
        - office
      parameters:
        - name: type
          in: query
          schema:
            $ref: '#/components/schemas/AlertType'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of alerts
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - alerts
  /assignments:
    get:
      operationId: listAssignments
      summary: Assignments by start; a field user gets only their own
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: from
          in: query
          description: The first local date
          schema:
            $ref: '#/components/schemas/Date'
        - name: to
          in: query
          description: The last local date
          schema:
            $ref: '#/components/schemas/Date'
        - name: employeeId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: workOrderId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: includeCancelled
          in: query
          schema:
            type: boolean
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of assignments
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
    post:
      operationId: createAssignment
      summary: Assigns an employee to a work order and notifies them
      description: 409 assignment_overlap, with `conflicts` (a list of
        ScheduleConflict), until confirmOverlap is true. The same applies to a
        batch, a move and a reassignment. 409 employee_inactive and
        work_order_closed are final.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAssignment'
      responses:
        '201':
          description: The assignment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
  /assignment-batches:
    post:
      operationId: createAssignments
      summary: Creates all of the assignments or none, with one notice an employee
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAssignmentBatch'
      responses:
        '201':
          description: The assignments
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentBatch'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
    patch:
      operationId: moveAssignments
      summary: Moves all of the assignments or none, with one notice an employee and
        work order
      description: This shifts a work order's remaining assignments. It takes the new
        windows rather than an offset, so that a replay changes nothing.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentBatchPatch'
      responses:
        '200':
          description: The assignments
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentBatch'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
  /assignments/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getAssignment
      summary: One assignment; a field user may get only their own
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The assignment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
    patch:
      operationId: moveAssignment
      summary: Moves an assignment, resets its acknowledgement and notifies the employee
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentPatch'
      responses:
        '200':
          description: The assignment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
    delete:
      operationId: cancelAssignment
      summary: Cancels an assignment and notifies the employee
      x-roles:
        - admin
        - office
      parameters:
        - name: version
          in: query
          description: When given, an assignment that has been moved since is not cancelled
          schema:
            $ref: '#/components/schemas/Version'
        - name: previousStart
          in: query
          schema:
            $ref: '#/components/schemas/PreviousInstant'
        - name: previousEnd
          in: query
          schema:
            $ref: '#/components/schemas/PreviousInstant'
      responses:
        '204':
          description: Cancelled
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
  /assignments/{id}/reassign:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: reassignAssignment
      summary: Cancels an assignment and creates one for another employee, with both
        notices
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reassignment'
      responses:
        '201':
          description: The new assignment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
  /assignments/{id}/acknowledge:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: acknowledgeAssignment
      summary: Records that the caller has seen their assignment
      description: Changes nothing if the assignment has been moved or cancelled since
        that version. An acknowledgement does not increase the version.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - version
              properties:
                version:
                  $ref: '#/components/schemas/Version'
      responses:
        '204':
          description: Received
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - assignments
  /attachments:
    get:
      operationId: listAttachments
      summary: Attachments, oldest first
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: workOrderId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of attachments
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttachmentList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - attachments
    post:
      operationId: createAttachment
      summary: Attaches a file of up to 25 MiB to a work order
      x-roles:
        - admin
        - office
      x-max-body-bytes: 26279936
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - id
                - workOrderId
                - file
              properties:
                id:
                  $ref: '#/components/schemas/Id'
                workOrderId:
                  $ref: '#/components/schemas/Id'
                fileName:
                  description: Replaces the file part's name, which React Native percent-encodes
                  type: string
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The attachment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - attachments
  /attachments/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getAttachment
      summary: One attachment
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The attachment
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - attachments
    delete:
      operationId: deleteAttachment
      summary: Deletes an attachment and its content
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - attachments
  /files/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: downloadFile
      summary: The content of an attachment or a photo
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The content, with the type detected at upload
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - attachments
  /auth/login:
    get:
      operationId: startLogin
      summary: Sends the browser to the company login
      x-roles:
        - public
      security: []
      parameters:
        - name: redirectUri
          in: query
          required: true
          description: One of APP_REDIRECT_URIS. It receives `state` and either `code` or
            `error`.
          schema:
            type: string
            maxLength: 2000
        - name: state
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Name'
        - name: codeChallenge
          in: query
          required: true
          description: The PKCE S256 challenge
          schema:
            type: string
            pattern: ^[A-Za-z0-9_-]{43}$
        - name: prompt
          in: query
          description: Makes the provider ask who is signing in
          schema:
            type: string
            enum:
              - login
      responses:
        '302':
          description: To the identity provider
          headers:
            Location:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
  /auth/callback:
    get:
      operationId: finishLogin
      summary: Receives the identity provider's answer
      x-roles:
        - public
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Id'
        - name: code
          in: query
          schema:
            type: string
            maxLength: 8000
      responses:
        '302':
          description: To the app's redirectUri
          headers:
            Location:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
  /auth/token:
    post:
      operationId: exchangeCode
      summary: Exchanges the single-use code for a bearer token
      description: The token lasts 30 days. Any later response may carry its
        replacement in the header X-Renewed-Token.
      x-roles:
        - public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - codeVerifier
              properties:
                code:
                  type: string
                  maxLength: 200
                codeVerifier:
                  type: string
                  maxLength: 128
      responses:
        '200':
          description: The token
          content:
            application/json:
              schema:
                type: object
                required:
                  - token
                properties:
                  token:
                    type: string
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the session and clears the push token
      x-roles:
        - account
      responses:
        '204':
          description: The session has ended
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
  /calendar:
    get:
      operationId: getCalendar
      summary: The employees, active assignments and time off of a date range
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The calendar
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Calendar'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calendar
  /availability:
    post:
      operationId: getAvailability
      summary: Says of each active employee what assigning them the windows would cause
      description: Changes nothing. The free come first, then field employees, then
        the least loaded.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityQuery'
      responses:
        '200':
          description: Every active employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calendar
  /checklist-ticks:
    post:
      operationId: createChecklistTick
      summary: Marks a checklist item as done or not done
      description: For anyone ever assigned. The tick with the latest occurredAt
        decides, whatever the order of arrival. A tick of a removed item is
        dropped.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChecklistTick'
      responses:
        '201':
          description: Recorded
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - checklists
  /company:
    get:
      operationId: getCompany
      summary: The caller's company and its settings
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The company
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - company
    patch:
      operationId: updateCompany
      summary: Changes the settings
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyPatch'
      responses:
        '200':
          description: The company
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - company
  /contacts/import:
    post:
      operationId: importContacts
      summary: Adds the new contacts of a CSV file, of up to 10 MiB and 20,000 rows
      description: A file that cannot be read is 422 on the field `file`, with the
        code csv_not_text, csv_no_header, csv_unclosed_quote (and lineNumber),
        file_empty, too_large or too_many.
      x-roles:
        - admin
        - office
      x-max-body-bytes: 10502144
      parameters:
        - name: dryRun
          in: query
          description: Reports what would happen and stores nothing
          schema:
            type: boolean
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: The outcome of each row
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contact-files
  /contacts/export:
    get:
      operationId: exportContacts
      summary: The contacts that are not archived, as CSV in UTF-8 with a byte order
        mark
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contact-files
  /contacts:
    get:
      operationId: listContacts
      summary: Contacts by name. A field user gets only those of their own jobs.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: type
          in: query
          schema:
            $ref: '#/components/schemas/ContactType'
        - $ref: '#/components/parameters/Archived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of contacts
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
    post:
      operationId: createContact
      summary: Adds a contact
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewContact'
      responses:
        '201':
          description: The contact
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
  /contacts/duplicates:
    get:
      operationId: listDuplicateContacts
      summary: Up to 5 contacts, archived or not, with the same name, phone number or
        email
      x-roles:
        - admin
        - office
      parameters:
        - name: name
          in: query
          schema:
            $ref: '#/components/schemas/ShortText'
        - name: phone
          in: query
          schema:
            $ref: '#/components/schemas/ShortText'
        - name: email
          in: query
          schema:
            $ref: '#/components/schemas/ShortText'
        - name: excludeId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The likely duplicates, on one page
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
  /contacts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getContact
      summary: One contact
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
    patch:
      operationId: updateContact
      summary: Changes a contact
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactPatch'
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
    delete:
      operationId: deleteContact
      summary: Deletes a contact with its requirements, drafts and projects, or
        archives it
      description: It is archived, with its projects, if a quote was sent or other
        records depend on it. Their future assignments are cancelled.
      x-roles:
        - admin
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeleteResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
  /contacts/{id}/dependents:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getContactDependents
      summary: What deleting the contact would affect
      x-roles:
        - admin
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactDependents'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
  /contacts/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: restoreContact
      summary: Restores an archived contact, with the projects that were archived with
        it
      x-roles:
        - admin
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
  /document-templates:
    get:
      operationId: listDocumentTemplates
      summary: Templates by title
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of templates
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentTemplateList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
    post:
      operationId: createDocumentTemplate
      summary: Adds a template
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDocumentTemplate'
      responses:
        '201':
          description: The template
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentTemplate'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
  /document-templates/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDocumentTemplate
      summary: One template
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The template
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentTemplate'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
    patch:
      operationId: updateDocumentTemplate
      summary: Changes a template
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentTextPatch'
      responses:
        '200':
          description: The template
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentTemplate'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
    delete:
      operationId: deleteDocumentTemplate
      summary: Deletes a template
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
  /document-templates/{id}/filled:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: fillDocumentTemplate
      summary: A template's text for one project
      description: Replaces {client}, {address}, {project} and {company}, in any
        letter case. A placeholder with no value stays in the text.
      x-roles:
        - admin
        - office
      parameters:
        - name: projectId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The text
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentText'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - document-templates
  /documents:
    get:
      operationId: listDocuments
      summary: Documents, newest first. Field users get no drafts and no archived ones
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: projectId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Archived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of documents
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
    post:
      operationId: createDocument
      summary: Adds a draft to a project; 409 project_archived
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDocument'
      responses:
        '201':
          description: The document
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDocument
      summary: One document
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
    patch:
      operationId: updateDocument
      summary: Changes the text; 409 document_signed or document_archived
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentTextPatch'
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
    delete:
      operationId: deleteDocument
      summary: Deletes a draft, or archives a document sent for signature; 409
        document_signed
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: What happened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeleteResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /documents/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: restoreDocument
      summary: Takes a document out of the archive
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /documents/{id}/request-signature:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: requestSignature
      summary: Makes a draft available for signing
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /documents/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDocumentPdf
      summary: A signed document with its signature; 409 document_not_signed
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The PDF
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /documents/{id}/emails:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: emailDocument
      summary: Queues an email with a signed document's PDF; 409 email_not_configured
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEmail'
      responses:
        '201':
          description: The queued email
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Email'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
  /emails:
    get:
      operationId: listEmails
      summary: The emails sent about a quote, document or employee, newest first
      x-roles:
        - admin
        - office
      parameters:
        - name: referenceId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of emails
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - emails
  /me:
    get:
      operationId: getMe
      summary: The caller's employee record
      description: 404 account_not_linked, with authSubject and email, when the
        account has none.
      x-roles:
        - account
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Stores the push token of the caller's device
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pushToken
              properties:
                pushToken:
                  $ref: '#/components/schemas/Name'
      responses:
        '204':
          description: Stored
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
  /employees:
    get:
      operationId: listEmployees
      summary: Employees by name
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: active
          in: query
          schema:
            type: boolean
        - $ref: '#/components/parameters/Archived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of employees
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
    post:
      operationId: createEmployee
      summary: Adds an employee and emails an invitation
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEmployee'
      responses:
        '201':
          description: The employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
  /employees/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getEmployee
      summary: One employee
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
    patch:
      operationId: updateEmployee
      summary: Changes an employee
      description: Deactivating ends their sessions, stops their timer and cancels
        their future assignments. 409 last_admin protects the last active admin.
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeePatch'
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
    delete:
      operationId: deleteEmployee
      summary: Deletes an employee, or archives one that records depend on
      x-roles:
        - admin
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeleteResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
  /employees/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: restoreEmployee
      summary: Makes an archived employee active again
      x-roles:
        - admin
      responses:
        '200':
          description: The employee
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - employees
  /jobs:
    get:
      operationId: listJobs
      summary: The caller's active assignments, each with all that Job Detail shows
      description: Lists the jobs from seven days ago on, earliest first. It takes no
        date, so that the app's stored response still applies on the next day.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: earlier
          in: query
          description: Lists the jobs before today instead, latest first
          schema:
            type: boolean
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of jobs
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - jobs
  /jobs/{id}:
    get:
      operationId: getJob
      summary: One of the caller's assignments; 404 job_cancelled once it is cancelled
      x-roles:
        - admin
        - office
        - field
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The job
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - jobs
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's notices, newest first
      x-roles:
        - admin
        - office
        - field
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notices
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks the caller's notices in a range of sequences as read
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - throughSequence
              properties:
                fromSequence:
                  type: integer
                  format: int64
                  description: By default the first notice's
                throughSequence:
                  type: integer
                  format: int64
      responses:
        '204':
          description: Marked
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
  /live:
    get:
      operationId: openLiveConnection
      summary: The WebSocket that carries notices and change events
      description: >
        Frames are JSON objects with a `type`.


        From the app: `authenticate {token, afterSequence?}` as the first frame,

        `confirm {ids}` for each notice received, and `ping` every 25 s.


        From the server: `ready {unchangedMs}`, `notification {notification}`
        for

        each notice that is after `afterSequence` or unconfirmed, `change
        {topics}`,

        and `pong`. Close code 4401 means that the session has ended.


        `unchangedMs` gives, by topic, the milliseconds before `ready` in which

        nothing changed, up to 15,000. Data requested within that time is
        current.
      x-roles:
        - public
      security: []
      responses:
        '101':
          description: The connection is now a WebSocket
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
  /pay-periods/containing:
    get:
      operationId: getPayPeriod
      summary: The pay period that contains a date
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/PeriodDate'
      responses:
        '200':
          description: The pay period
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayPeriod'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - pay-periods
  /pay-periods/close-check:
    get:
      operationId: getCloseCheck
      summary: What closing the pay period that contains a date would pay, and what to
        look at first
      x-roles:
        - admin
      parameters:
        - $ref: '#/components/parameters/PeriodDate'
      responses:
        '200':
          description: The check
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CloseCheck'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - pay-periods
  /pay-period-closings:
    post:
      operationId: closePayPeriod
      summary: Closes an open or reopened pay period
      description: 'Conflicts: `not_a_pay_period`, `period_not_started`,
        `period_already_closed`, `timers_running`, `entries_unapproved`,
        `pay_changed`.'
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClosing'
      responses:
        '201':
          description: The pay period
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayPeriod'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - pay-periods
  /pay-period-closings/{id}/reopen:
    post:
      operationId: reopenPayPeriod
      summary: Reopens the pay period that this closing closed, and keeps the closing
      x-roles:
        - admin
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: '#/components/schemas/RequiredLongText'
      responses:
        '200':
          description: The pay period
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayPeriod'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - pay-periods
  /pay-period-closings/{id}/export:
    get:
      operationId: exportClosing
      summary: What a closing pays as CSV; after the first, only the difference from
        the closing before
      x-roles:
        - admin
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          $ref: '#/components/responses/PayrollFile'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - pay-periods
  /plan-phases:
    post:
      operationId: createPlanPhase
      summary: Adds a phase at the end of a project's plan, which holds up to 200
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanPhase'
      responses:
        '201':
          description: The phase
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPhase'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - plan-phases
  /plan-phases/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updatePlanPhase
      summary: Changes a phase
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanPhasePatch'
      responses:
        '200':
          description: The phase
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPhase'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - plan-phases
    delete:
      operationId: deletePlanPhase
      summary: Deletes a phase
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - plan-phases
  /projects/{id}/phase-order:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: setPhaseOrder
      summary: Reorders a project's plan
      description: Phases that phaseIds leaves out follow the others; ids that are not
        in the plan are ignored.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - phaseIds
              properties:
                phaseIds:
                  type: array
                  maxItems: 200
                  items:
                    $ref: '#/components/schemas/Id'
      responses:
        '204':
          description: Reordered
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - plan-phases
  /projects:
    get:
      operationId: listProjects
      summary: Projects, newest first
      description: search covers the project's and the contact's names.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ProjectStatus'
        - name: contactId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Archived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of projects
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
    post:
      operationId: createProject
      summary: Adds a planned project, empty or as a copy of another
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProject'
      responses:
        '201':
          description: The project
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getProject
      summary: One project with its plan and summary
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
    patch:
      operationId: updateProject
      summary: Changes a project
      description: Cancelling a project cancels its future assignments.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectPatch'
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
    delete:
      operationId: deleteProject
      summary: Deletes a project, or archives one that records depend on
      description: Archiving cancels its future assignments.
      x-roles:
        - admin
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeleteResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
  /projects/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: restoreProject
      summary: Takes a project out of the archive
      x-roles:
        - admin
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - projects
  /quotes/{id}/mark-sent:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: markQuoteSent
      summary: Makes a draft sent, and read-only
      description: 409 quote_empty without lines.
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: acceptQuote
      summary: Records that the client accepted a sent quote
      description: 409 quote_not_sent.
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: declineQuote
      summary: Records that the client declined a sent quote
      description: 409 quote_not_sent.
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/revise:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: reviseQuote
      summary: Declines a sent quote and copies it into a new draft
      description: 409 quote_not_sent.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteCopy'
      responses:
        '201':
          description: The new draft
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/duplicate:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: duplicateQuote
      summary: Copies any quote into a new draft
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteCopy'
      responses:
        '201':
          description: The new draft
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getQuotePdf
      summary: The quote as a PDF
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/emails:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: emailQuote
      summary: Queues an email with the PDF, and marks a draft as sent
      description: 409 email_not_configured or quote_empty.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEmail'
      responses:
        '201':
          description: The pending email
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Email'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes/{id}/convert:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: convertQuote
      summary: Creates the planned project of an accepted quote, or returns the one
        that it has
      description: 409 quote_not_accepted.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteConversion'
      responses:
        '201':
          description: The project
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quote-actions
  /quotes:
    get:
      operationId: listQuotes
      summary: Quotes, newest first
      description: An archived contact's quotes are listed only with its contactId.
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/QuoteStatus'
        - name: contactId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of quotes
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuoteList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
    post:
      operationId: createQuote
      summary: Adds a draft with the next number
      description: terms defaults to the company's quoteTerms. 409 contact_archived.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewQuote'
      responses:
        '201':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
  /quotes/suggestions:
    get:
      operationId: listQuoteSuggestions
      summary: Items of earlier quotes, each with its last price, most recent first
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: Up to 5 items
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuoteSuggestionList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
  /quotes/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getQuote
      summary: One quote
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
    patch:
      operationId: updateQuote
      summary: Changes a draft
      description: lines replaces all the lines. 409 quote_not_draft.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuotePatch'
      responses:
        '200':
          description: The quote
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
    delete:
      operationId: deleteQuote
      summary: Deletes a draft
      description: 409 quote_not_draft.
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - quotes
  /reports:
    get:
      operationId: getReport
      summary: Each employee's hours in a range, with pay for admins
      description: The dates of a closed pay period show what was paid for them.
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /reports/overtime:
    get:
      operationId: getOvertimeReport
      summary: Who worked overtime in a range, on which day and under which rule
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The employees with overtime
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeReport'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /reports/projects:
    get:
      operationId: getProjectReport
      summary: Estimated, assigned and worked time of each project with time in a range
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The projects and activities
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectReport'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /reports/employees/{id}:
    get:
      operationId: getEmployeeReport
      summary: One employee's range, day by day
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The employee's totals and days
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeReport'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /reports/export:
    get:
      operationId: exportReport
      summary: The report as CSV, with pay for admins
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          $ref: '#/components/responses/PayrollFile'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /reports/entries/export:
    get:
      operationId: exportReportEntries
      summary: The time entries of a range as CSV, with rates for admins
      x-roles:
        - admin
        - office
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          $ref: '#/components/responses/PayrollFile'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - reports
  /requirements:
    get:
      operationId: listRequirements
      summary: A contact's requirements, oldest first
      x-roles:
        - admin
        - office
      parameters:
        - name: contactId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requirements
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequirementList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - requirements
    post:
      operationId: createRequirement
      summary: Adds a requirement to a contact, archived or not
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRequirement'
      responses:
        '201':
          description: The requirement
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - requirements
  /requirements/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getRequirement
      summary: One requirement
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The requirement
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - requirements
    patch:
      operationId: updateRequirement
      summary: Changes a requirement
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequirementPatch'
      responses:
        '200':
          description: The requirement
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - requirements
    delete:
      operationId: deleteRequirement
      summary: Deletes a requirement
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - requirements
  /documents/{id}/signatures:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: createSignature
      summary: Signs a version of a document; 409 document_not_sent for a draft
      description: If the document has been edited, deleted or signed since, the
        signature is filed on a signed copy of that version, whose id is the
        signature's, and the office is notified.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSignature'
      responses:
        '201':
          description: The signature
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Signature'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - signatures
  /signatures:
    get:
      operationId: listSignatures
      summary: Signatures, latest first
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: documentId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: projectId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of signatures
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignatureList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - signatures
  /signatures/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getSignature
      summary: One signature
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The signature
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Signature'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - signatures
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Entries by start
      description: With from or to, those that touch the range. A field user gets only
        their own.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: employeeId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: workOrderId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: from
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: to
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: deleted
          in: query
          description: Lists the entries that a person deleted instead
          schema:
            type: boolean
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
    post:
      operationId: createTimeEntry
      summary: Adds a manual entry
      description: Refuses an end that is before_start, in_future or entry_too_long
        (422), entry_overlap and period_closed (409). With isOffline, a future
        time, an overlap and a closed period are stored and flagged instead.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeEntry'
      responses:
        '201':
          description: The entry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
  /time-entries/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getTimeEntry
      summary: One entry
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
    patch:
      operationId: updateTimeEntry
      summary: Corrects an own entry or, for an admin, anyone's
      description: Stops the entry's timer. Has the refusals of a new entry, and
        entry_approved and entry_deleted (409). With isOffline, the device wins
        over any version and an approval.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryPatch'
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
    delete:
      operationId: deleteTimeEntry
      summary: Deletes an own entry or, for an admin, anyone's
      description: Stops the entry's timer. The entry stays in the history and is
        never paid.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: editReason
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/RequiredLongText'
        - name: isOffline
          in: query
          schema:
            type: boolean
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
  /time-entries/{id}/history:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getTimeEntryHistory
      summary: An entry, even a deleted one, with its changes
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The history
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryHistory'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-entries
  /time-off:
    get:
      operationId: listTimeOff
      summary: Time off by last date
      x-roles:
        - admin
        - office
      parameters:
        - name: from
          in: query
          description: Leaves out time off that ends earlier
          schema:
            $ref: '#/components/schemas/Date'
        - name: employeeId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of time off
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOffList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-off
    post:
      operationId: createTimeOff
      summary: Records days off, and leaves the assignments on them as they are
      description: 409 time_off_overlap when the employee already has one of the days off.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeOff'
      responses:
        '201':
          description: The time off
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-off
  /time-off/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getTimeOff
      summary: One time off record
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The time off
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-off
    patch:
      operationId: updateTimeOff
      summary: Changes time off
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeOffPatch'
      responses:
        '200':
          description: The time off
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-off
    delete:
      operationId: deleteTimeOff
      summary: Deletes time off
      x-roles:
        - admin
        - office
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-off
  /time-entries/approve:
    post:
      operationId: approveTimeEntries
      summary: Approves the listed entries, all or none
      description: Refuses stale_version, entry_running and period_closed (409).
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - entries
              properties:
                entries:
                  type: array
                  minItems: 1
                  maxItems: 5000
                  items:
                    $ref: '#/components/schemas/TimeEntryReference'
      responses:
        '200':
          description: How many were not approved before
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeApprovalResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-review
  /time-entries/approve-unflagged:
    post:
      operationId: approveUnflaggedTimeEntries
      summary: Approves every submitted entry with no flag that touches a range
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeApprovalRange'
      responses:
        '200':
          description: How many were approved
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeApprovalResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-review
  /time-entries/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: approveTimeEntry
      summary: Approves one entry
      x-roles:
        - admin
      parameters:
        - name: version
          in: query
          description: The version that the admin reviewed; any other is refused
          schema:
            $ref: '#/components/schemas/Version'
      responses:
        '200':
          description: The entry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-review
  /time-entries/{id}/breaks:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: insertTimeEntryBreak
      summary: Splits an entry around an unpaid break
      description: The break lies strictly inside the entry, or start or end is
        outside_entry (422).
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeEntryBreak'
      responses:
        '201':
          description: The new entry, which follows the break
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-review
  /time-entries/{id}/stop:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: stopForgottenTimer
      summary: Ends the entry's running timer at an earlier time
      description: end can be on the day before the running entry, which is then
        removed. 409 timer_not_running if the timer has ended at another time.
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgottenTimerStop'
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timer'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - time-review
  /time-entries/start:
    post:
      operationId: startTimer
      summary: Starts or resumes time on a work order or an activity
      description: Ends the caller's previous timer. The timer's first entry has the
        timer's id.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimerStart'
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timer'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - timers
  /time-entries/pause:
    post:
      operationId: pauseTimer
      summary: Ends a timer, which then shows as paused
      description: A stop that arrives before its start is kept until the start arrives.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimerPause'
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timer'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - timers
  /time-entries/finish:
    post:
      operationId: finishTimer
      summary: Ends a running or paused timer, and can mark its work order done
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimerFinish'
      responses:
        '200':
          description: The timer
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timer'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - timers
  /timesheet:
    get:
      operationId: getTimesheet
      summary: The caller's timers, entries and assigned time
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: week
          in: query
          description: Any date of the one workweek to return. If absent, the range runs
            from two workweeks before the current one to the end of the next.
          schema:
            $ref: '#/components/schemas/Date'
      responses:
        '200':
          description: The timesheet
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timesheet'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - timers
  /updates:
    get:
      operationId: listUpdates
      summary: Updates, newest first
      x-roles:
        - admin
        - office
        - field
      parameters:
        - name: projectId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: workOrderId
          in: query
          description: Keeps the work order's updates and those about its whole project
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of updates
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpdateList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
    post:
      operationId: createUpdate
      summary: Posts an update. Its photos are uploaded afterwards
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUpdate'
      responses:
        '201':
          description: The update
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Update'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
  /updates/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getUpdate
      summary: One update
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The update
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Update'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
    patch:
      operationId: editUpdate
      summary: Changes the text of one of the caller's updates
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdatePatch'
      responses:
        '200':
          description: The update
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Update'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
    delete:
      operationId: deleteUpdate
      summary: Deletes an update and its photos. Field users delete only their own
      x-roles:
        - admin
        - office
        - field
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
  /updates/{id}/photos:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: createUpdatePhoto
      summary: Adds a photo of up to 25 MiB to one of the caller's updates, which
        holds up to 10
      x-roles:
        - admin
        - office
        - field
      x-max-body-bytes: 26279936
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - id
                - file
              properties:
                id:
                  $ref: '#/components/schemas/Id'
                file:
                  type: string
                  format: binary
                  description: JPEG, PNG, WebP, GIF or HEIC
      responses:
        '201':
          description: The photo
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpdatePhoto'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - updates
  /work-orders:
    get:
      operationId: listWorkOrders
      summary: Work orders by planned start
      description: search covers the title, the address and the project's name. The
        work orders of an archived project are listed only by its projectId.
      x-roles:
        - admin
        - office
        - field
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: projectId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
        - name: status
          in: query
          explode: false
          schema:
            type: array
            maxItems: 4
            items:
              $ref: '#/components/schemas/WorkOrderStatus'
        - name: projectStatus
          in: query
          explode: false
          schema:
            type: array
            maxItems: 5
            items:
              $ref: '#/components/schemas/ProjectStatus'
        - name: latestFirst
          in: query
          schema:
            type: boolean
        - $ref: '#/components/parameters/Archived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of work orders
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderList'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
    post:
      operationId: createWorkOrder
      summary: Adds a work order to a project
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWorkOrder'
      responses:
        '201':
          description: The work order
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
        '204':
          description: A replay whose record has been deleted since
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
  /work-orders/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getWorkOrder
      summary: One work order with its checklist and attachments
      x-roles:
        - admin
        - office
        - field
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
    patch:
      operationId: updateWorkOrder
      summary: Changes, finishes or reopens a work order
      description: A new title, address or instructions notify its upcoming crew.
      x-roles:
        - admin
        - office
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderPatch'
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
    delete:
      operationId: deleteWorkOrder
      summary: Deletes a work order, or archives one that records depend on
      description: Archiving cancels its future assignments.
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeleteResult'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
  /work-orders/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: restoreWorkOrder
      summary: Takes a work order out of the archive
      x-roles:
        - admin
        - office
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
  /work-orders/{id}/site-location:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: saveSiteLocation
      summary: Saves coordinates taken on site
      description: For anyone ever assigned. They go to each work order of the project
        at this address that has none, unless its coordinates were removed after
        occurredAt.
      x-roles:
        - admin
        - office
        - field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteLocation'
      responses:
        '204':
          description: Accepted
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - work-orders
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor
      schema:
        type: string
        maxLength: 2000
    Limit:
      name: limit
      in: query
      description: The page size; 50 if absent
      schema:
        type: integer
        minimum: 1
        maximum: 200
    Search:
      name: search
      in: query
      description: Words to find, ignoring case and accents
      schema:
        $ref: '#/components/schemas/ShortText'
    Archived:
      name: archived
      in: query
      description: Lists the archived records instead of the others
      schema:
        type: boolean
    From:
      name: from
      in: query
      required: true
      description: The first date, in the company's time zone
      schema:
        $ref: '#/components/schemas/Date'
    To:
      name: to
      in: query
      required: true
      description: The last date, inclusive; a range has at most 366 days
      schema:
        $ref: '#/components/schemas/Date'
    PeriodDate:
      name: date
      in: query
      required: true
      description: Any date of the pay period
      schema:
        $ref: '#/components/schemas/Date'
  responses:
    Problem:
      description: The request was refused or failed
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    PayrollFile:
      description: UTF-8 CSV with a byte order mark. Content-Length is always set.
      headers:
        Content-Disposition:
          required: true
          schema:
            type: string
      content:
        text/csv:
          schema:
            type: string
            format: binary
  schemas:
    Id:
      type: string
      format: uuid
    Version:
      description: Increases with each edit. A write names the version that it was made to.
      type: integer
      minimum: 1
      maximum: 2147483647
    Instant:
      type: string
      format: date-time
    Date:
      type: string
      format: date
      x-go-type: localdate.Date
      x-go-type-import:
        path: crewsquare/internal/localdate
    Name:
      description: A name or title that is not blank
      type: string
      minLength: 1
      maxLength: 200
      pattern: ^\s*[^\s\x00][^\x00]*$
    ShortText:
      type: string
      maxLength: 200
      pattern: ^[^\x00]*$
    LongText:
      type: string
      maxLength: 20000
      pattern: ^[^\x00]*$
    OptionalShortText:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 200
      pattern: ^[^\x00]*$
    OptionalLongText:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 20000
      pattern: ^[^\x00]*$
    RequiredLongText:
      type: string
      minLength: 1
      maxLength: 20000
      pattern: ^\s*[^\s\x00][^\x00]*$
    EmailAddress:
      type: string
      minLength: 1
      maxLength: 200
      pattern: ^[^\s\x00@<>(),;:"]+@[^\s\x00@<>(),;:"]+\.[^\s\x00@<>(),;:"]+$
    OptionalEmailAddress:
      description: null is the same as empty text
      type: string
      nullable: true
      maxLength: 200
      pattern: ^([^\s\x00@<>(),;:"]+@[^\s\x00@<>(),;:"]+\.[^\s\x00@<>(),;:"]+)?$
    Money:
      description: An amount from 0 to below 10^12, with up to 2 decimals
      type: string
      pattern: ^\d{1,12}(\.\d{1,2})?$
    TaxRate:
      description: A fraction from 0 to 1, with up to 5 decimals
      type: string
      pattern: ^(0(\.\d{1,5})?|1(\.0{1,5})?)$
    Seconds:
      type: integer
      format: int64
    NextCursor:
      description: The cursor of the next page; null on the last page
      type: string
      nullable: true
    DeleteResult:
      type: object
      required:
        - outcome
      properties:
        outcome:
          description: A record that other records depend on is archived instead
          type: string
          enum:
            - deleted
            - archived
    Problem:
      description: RFC 9457 problem details. Some codes add further members.
      type: object
      required:
        - status
        - title
        - code
        - detail
      properties:
        status:
          type: integer
        title:
          type: string
        code:
          type: string
          description: Stable identifier of the cause
        detail:
          type: string
        errors:
          type: array
          items:
            type: object
            required:
              - field
              - code
            properties:
              field:
                type: string
              code:
                type: string
              limit:
                type: integer
                format: int64
        current:
          description: With code stale_version, the record as it is now
          type: object
    AlertType:
      type: string
      description: |
        | Type | recordId | subject | context |
        |---|---|---|---|
        | not_started | Assignment | Employee | Work order |
        | unacknowledged | Assignment | Employee | Work order |
        | late_time | Employee | Employee | |
        | reopened_period | Pay period | | |
        | flagged_time | Employee | Employee | |
        | unscheduled | Work order | Work order | Project |
        | over_estimate | Work order | Work order | Project |
        | quote_accepted | Quote | Contact | Quote number |
        | quote_unanswered | Quote | Contact | Quote number |
      enum:
        - not_started
        - unacknowledged
        - late_time
        - reopened_period
        - flagged_time
        - unscheduled
        - over_estimate
        - quote_accepted
        - quote_unanswered
    Alert:
      type: object
      required:
        - id
        - type
        - recordId
        - subject
        - context
        - at
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/AlertType'
        recordId:
          $ref: '#/components/schemas/Id'
        subject:
          type: string
        context:
          type: string
        at:
          description: The start of the window, plan, period or earliest entry, or when
            the quote was sent
          type: string
          format: date-time
        employeeId:
          $ref: '#/components/schemas/Id'
        phone:
          type: string
          description: Of the employee or contact to call
        entryCount:
          type: integer
        excessSeconds:
          $ref: '#/components/schemas/Seconds'
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
    AlertList:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - countsByType
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          type: integer
        countsByType:
          type: object
          additionalProperties:
            type: integer
    Assignment:
      type: object
      required:
        - id
        - workOrderId
        - employeeId
        - start
        - end
        - status
        - version
        - employeeName
        - employeePhone
        - workOrderTitle
        - workOrderStatus
        - address
        - projectId
        - projectName
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        status:
          type: string
          enum:
            - assigned
            - acknowledged
            - cancelled
        delivery:
          description: 'The state of the latest notice: pending for 45 s, then undelivered
            or emailed until a device confirms it. Absent if none was sent.'
          type: string
          enum:
            - pending
            - delivered
            - undelivered
            - emailed
        version:
          $ref: '#/components/schemas/Version'
        employeeName:
          type: string
        employeePhone:
          type: string
        workOrderTitle:
          type: string
        workOrderStatus:
          type: string
          enum:
            - open
            - scheduled
            - in_progress
            - done
        address:
          type: string
        projectId:
          $ref: '#/components/schemas/Id'
        projectName:
          type: string
    AssignmentList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    AssignmentBatch:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
    NewAssignment:
      type: object
      description: The window ends no later than the local midnight after its start.
      required:
        - id
        - workOrderId
        - employeeId
        - start
        - end
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        confirmOverlap:
          type: boolean
    NewAssignmentBatch:
      type: object
      required:
        - workOrderId
        - assignments
      properties:
        workOrderId:
          $ref: '#/components/schemas/Id'
        assignments:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            $ref: '#/components/schemas/NewBatchAssignment'
        confirmOverlap:
          type: boolean
    NewBatchAssignment:
      type: object
      required:
        - id
        - employeeId
        - start
        - end
      properties:
        id:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
    PreviousInstant:
      description: A bound of the window that the caller saw; the write is stale if
        the assignment has another. A write queued behind an earlier one only
        predicts its version, which someone else's edit may have taken.
      type: string
      format: date-time
    AssignmentPatch:
      type: object
      description: Another employee takes a reassignment, not a patch.
      additionalProperties: false
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        previousStart:
          $ref: '#/components/schemas/PreviousInstant'
        previousEnd:
          $ref: '#/components/schemas/PreviousInstant'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        confirmOverlap:
          type: boolean
    AssignmentBatchPatch:
      type: object
      required:
        - assignments
      properties:
        assignments:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            $ref: '#/components/schemas/AssignmentMove'
        confirmOverlap:
          type: boolean
    AssignmentMove:
      type: object
      required:
        - id
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        previousStart:
          $ref: '#/components/schemas/PreviousInstant'
        previousEnd:
          $ref: '#/components/schemas/PreviousInstant'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
    Reassignment:
      type: object
      description: id is the new assignment's. The window defaults to the old one's.
      required:
        - id
        - version
        - employeeId
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        previousStart:
          $ref: '#/components/schemas/PreviousInstant'
        previousEnd:
          $ref: '#/components/schemas/PreviousInstant'
        employeeId:
          $ref: '#/components/schemas/Id'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        confirmOverlap:
          type: boolean
    Attachment:
      type: object
      required:
        - id
        - workOrderId
        - fileUrl
        - fileName
        - mimeType
        - sizeBytes
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        fileUrl:
          type: string
          description: A path of this API
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
          format: int64
        createdAt:
          $ref: '#/components/schemas/Instant'
    AttachmentList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Calendar:
      type: object
      required:
        - employees
        - assignments
        - timeOff
      properties:
        employees:
          description: The active, and the inactive who have an assignment in the range;
            field employees first
          type: array
          items:
            $ref: '#/components/schemas/CalendarEmployee'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        timeOff:
          type: array
          items:
            $ref: '#/components/schemas/TimeOff'
    CalendarEmployee:
      type: object
      required:
        - id
        - name
        - phone
        - role
        - active
        - days
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
        runningTimer:
          $ref: '#/components/schemas/CalendarTimer'
        days:
          description: The days of the range that have a load
          type: array
          items:
            $ref: '#/components/schemas/DayLoad'
    CalendarTimer:
      type: object
      description: workOrderId is absent for a timer on an activity.
      properties:
        workOrderId:
          $ref: '#/components/schemas/Id'
    DayLoad:
      type: object
      description: A day's load is its worked time plus the assigned time still to
        come, and at least its assigned time. overtimeSeconds is the part of the
        load that would be paid as overtime.
      required:
        - date
        - loadSeconds
        - overtimeSeconds
      properties:
        date:
          $ref: '#/components/schemas/Date'
        loadSeconds:
          $ref: '#/components/schemas/Seconds'
        overtimeSeconds:
          $ref: '#/components/schemas/Seconds'
    ScheduleWindow:
      type: object
      required:
        - start
        - end
      properties:
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
    AvailabilityQuery:
      type: object
      required:
        - windows
      properties:
        windows:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: '#/components/schemas/ScheduleWindow'
        replacedAssignmentId:
          description: The assignment being moved or reassigned, which is left out
          type: string
          format: uuid
    AvailabilityList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Availability'
    Availability:
      type: object
      required:
        - employeeId
        - name
        - role
        - status
        - weekSeconds
        - addedOvertimeSeconds
        - conflicts
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          type: string
          enum:
            - free
            - busy
            - off
        weekSeconds:
          description: The load of the earliest window's workweek, without the windows
          type: integer
          format: int64
        addedOvertimeSeconds:
          description: The overtime that the windows would add
          type: integer
          format: int64
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleConflict'
    ScheduleConflict:
      type: object
      description: An assignment in the way, with its workOrderTitle and window, or a
        day off, with its timeOffType and the bounds of that day.
      required:
        - employeeId
        - employeeName
        - start
        - end
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        employeeName:
          type: string
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        workOrderTitle:
          type: string
        timeOffType:
          $ref: '#/components/schemas/TimeOffType'
    ChecklistItem:
      type: object
      required:
        - id
        - text
        - done
      properties:
        id:
          $ref: '#/components/schemas/Id'
        text:
          type: string
        done:
          type: boolean
        doneAt:
          $ref: '#/components/schemas/Instant'
        doneBy:
          $ref: '#/components/schemas/ChecklistAuthor'
    ChecklistAuthor:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
    ChecklistSteps:
      description: The whole checklist, in order. An item that keeps its id keeps its tick.
      type: array
      maxItems: 200
      items:
        $ref: '#/components/schemas/ChecklistStep'
    ChecklistStep:
      type: object
      required:
        - id
        - text
      properties:
        id:
          $ref: '#/components/schemas/Id'
        text:
          $ref: '#/components/schemas/Name'
    NewChecklistTick:
      type: object
      required:
        - id
        - workOrderId
        - itemId
        - done
        - occurredAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        itemId:
          $ref: '#/components/schemas/Id'
        done:
          type: boolean
        occurredAt:
          $ref: '#/components/schemas/Instant'
    DailyThreshold:
      description: Hours a day above which time is overtime; null switches the rule off
      type: number
      format: double
      nullable: true
      minimum: 1
      maximum: 24
    WeeklyThreshold:
      description: Regular hours a workweek above which time is overtime
      type: number
      format: double
      minimum: 1
      maximum: 168
    PayPeriodDays:
      type: integer
      enum:
        - 7
        - 14
    Company:
      type: object
      required:
        - id
        - name
        - address
        - phone
        - email
        - timeZone
        - currency
        - defaultTaxRate
        - quoteTerms
        - periodAnchor
        - payPeriodDays
        - overtimeDailyHours
        - overtimeWeeklyHours
        - isEmailConfigured
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        address:
          type: string
        phone:
          type: string
        email:
          type: string
        timeZone:
          type: string
          description: IANA name
        currency:
          type: string
          description: ISO 4217 code
        defaultTaxRate:
          $ref: '#/components/schemas/TaxRate'
        quoteTerms:
          type: string
        periodAnchor:
          $ref: '#/components/schemas/Date'
        payPeriodDays:
          $ref: '#/components/schemas/PayPeriodDays'
        overtimeDailyHours:
          $ref: '#/components/schemas/DailyThreshold'
        overtimeWeeklyHours:
          $ref: '#/components/schemas/WeeklyThreshold'
        isEmailConfigured:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    CompanyPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        name:
          $ref: '#/components/schemas/Name'
        address:
          $ref: '#/components/schemas/OptionalLongText'
        phone:
          $ref: '#/components/schemas/OptionalShortText'
        email:
          $ref: '#/components/schemas/OptionalEmailAddress'
        timeZone:
          $ref: '#/components/schemas/Name'
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        defaultTaxRate:
          $ref: '#/components/schemas/TaxRate'
        quoteTerms:
          $ref: '#/components/schemas/OptionalLongText'
        periodAnchor:
          $ref: '#/components/schemas/Date'
        payPeriodDays:
          $ref: '#/components/schemas/PayPeriodDays'
        overtimeDailyHours:
          $ref: '#/components/schemas/DailyThreshold'
        overtimeWeeklyHours:
          $ref: '#/components/schemas/WeeklyThreshold'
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
        addedCount:
          type: integer
        duplicateCount:
          type: integer
        refusedCount:
          type: integer
        ignoredColumns:
          description: The headers of the columns whose values are not imported
          type: array
          items:
            type: string
        isEncodingAssumed:
          description: The file is not Unicode, and was read as Windows-1252
          type: boolean
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ContactImportRow'
    ContactImportRow:
      type: object
      required:
        - rowNumber
        - outcome
        - name
        - companyName
        - phone
        - email
        - address
        - type
      properties:
        rowNumber:
          type: integer
          description: The row's number in a spreadsheet
        outcome:
          type: string
          enum:
            - added
            - duplicate
            - refused
        refusal:
          $ref: '#/components/schemas/ImportRefusal'
        name:
          type: string
        companyName:
          type: string
        phone:
          type: string
        email:
          type: string
        address:
          type: string
        type:
          $ref: '#/components/schemas/ContactType'
    ImportRefusal:
      type: string
      enum:
        - name_missing
        - email_invalid
        - phone_rounded
        - too_long
        - extra_cells
    ContactType:
      type: string
      enum:
        - client
        - supplier
        - other
    Contact:
      type: object
      required:
        - id
        - companyId
        - name
        - companyName
        - phone
        - email
        - address
        - type
        - createdAt
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        companyId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        companyName:
          type: string
        phone:
          type: string
        email:
          type: string
        address:
          type: string
        type:
          $ref: '#/components/schemas/ContactType'
        archivedAt:
          $ref: '#/components/schemas/Instant'
        createdAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    ContactList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The number of contacts on all pages. On the first page only.
          type: integer
    NewContact:
      type: object
      required:
        - id
        - name
        - type
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        companyName:
          $ref: '#/components/schemas/OptionalShortText'
        phone:
          $ref: '#/components/schemas/OptionalShortText'
        email:
          $ref: '#/components/schemas/OptionalEmailAddress'
        address:
          $ref: '#/components/schemas/OptionalLongText'
        type:
          $ref: '#/components/schemas/ContactType'
    ContactPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        name:
          $ref: '#/components/schemas/Name'
        companyName:
          $ref: '#/components/schemas/OptionalShortText'
        phone:
          $ref: '#/components/schemas/OptionalShortText'
        email:
          $ref: '#/components/schemas/OptionalEmailAddress'
        address:
          $ref: '#/components/schemas/OptionalLongText'
        type:
          $ref: '#/components/schemas/ContactType'
    ContactDependents:
      type: object
      required:
        - requirementCount
        - draftQuoteCount
        - sentQuoteCount
        - projectCount
        - futureAssignmentCount
      properties:
        requirementCount:
          type: integer
        draftQuoteCount:
          type: integer
        sentQuoteCount:
          type: integer
          description: Sent, accepted and declined quotes
        projectCount:
          type: integer
        futureAssignmentCount:
          type: integer
    DocumentTemplate:
      type: object
      required:
        - id
        - title
        - body
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title:
          type: string
        body:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    DocumentTemplateList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/DocumentTemplate'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewDocumentTemplate:
      type: object
      required:
        - id
        - title
        - body
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title:
          $ref: '#/components/schemas/Name'
        body:
          $ref: '#/components/schemas/RequiredLongText'
    DocumentText:
      type: object
      required:
        - title
        - body
      properties:
        title:
          type: string
        body:
          type: string
    Document:
      description: Only an edit of `title` or `body` increases `version`.
      type: object
      required:
        - id
        - projectId
        - projectName
        - clientName
        - clientEmail
        - title
        - body
        - status
        - version
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        projectName:
          type: string
        clientName:
          type: string
        clientEmail:
          type: string
        title:
          type: string
        body:
          type: string
        status:
          type: string
          enum:
            - draft
            - awaiting_signature
            - signed
        signature:
          $ref: '#/components/schemas/Signature'
        originalId:
          $ref: '#/components/schemas/Id'
        copyReason:
          description: On a signed copy, what had happened to document `originalId` when
            the signature arrived
          type: string
          enum:
            - edited
            - deleted
            - already_signed
        requestedAt:
          $ref: '#/components/schemas/Instant'
        archivedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
        createdAt:
          $ref: '#/components/schemas/Instant'
    DocumentList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewDocument:
      type: object
      required:
        - id
        - projectId
        - title
        - body
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        title:
          $ref: '#/components/schemas/Name'
        body:
          $ref: '#/components/schemas/RequiredLongText'
    DocumentTextPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        title:
          $ref: '#/components/schemas/Name'
        body:
          $ref: '#/components/schemas/RequiredLongText'
    Email:
      type: object
      required:
        - id
        - recipient
        - status
        - attemptCount
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        recipient:
          type: string
        status:
          type: string
          enum:
            - pending
            - sent
            - failed
        attemptCount:
          type: integer
        createdAt:
          $ref: '#/components/schemas/Instant'
        sentAt:
          $ref: '#/components/schemas/Instant'
    EmailList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Email'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewEmail:
      type: object
      required:
        - id
        - recipient
      properties:
        id:
          $ref: '#/components/schemas/Id'
        recipient:
          $ref: '#/components/schemas/EmailAddress'
        message:
          $ref: '#/components/schemas/OptionalLongText'
    Role:
      type: string
      enum:
        - admin
        - office
        - field
    Employee:
      type: object
      required:
        - id
        - companyId
        - name
        - email
        - phone
        - role
        - active
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        companyId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        email:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
        authSubject:
          description: The sign-in id, once linked. For admins and the employee.
          type: string
        pushToken:
          type: string
          description: For the employee only
        hourlyRate:
          description: Today's rate. For admins and the employee.
          type: string
        rates:
          description: Every rate, oldest first. For admins and the employee.
          type: array
          items:
            $ref: '#/components/schemas/EmployeeRate'
        futureAssignmentCount:
          description: What deactivating would cancel. Absent in lists.
          type: integer
        archivedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    EmployeeRate:
      type: object
      description: The first rate has no effectiveDate, as it covers all earlier days.
      required:
        - hourlyRate
      properties:
        hourlyRate:
          $ref: '#/components/schemas/Money'
        effectiveDate:
          $ref: '#/components/schemas/Date'
    EmployeeList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    HourlyRate:
      type: string
      pattern: ^\d{1,7}(\.\d{1,2})?$
    NewEmployee:
      type: object
      required:
        - id
        - name
        - email
        - role
        - hourlyRate
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/EmailAddress'
        phone:
          $ref: '#/components/schemas/OptionalShortText'
        role:
          $ref: '#/components/schemas/Role'
        hourlyRate:
          $ref: '#/components/schemas/HourlyRate'
        authSubject:
          $ref: '#/components/schemas/OptionalShortText'
    EmployeePatch:
      type: object
      description: Without rateEffectiveDate, an hourlyRate that differs from today's
        applies from the start of the current pay period. A rate with a later
        date than rateEffectiveDate stays. An empty authSubject unlinks the
        sign-in id.
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        name:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/EmailAddress'
        phone:
          $ref: '#/components/schemas/OptionalShortText'
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
        hourlyRate:
          $ref: '#/components/schemas/HourlyRate'
        rateEffectiveDate:
          $ref: '#/components/schemas/Date'
        authSubject:
          $ref: '#/components/schemas/OptionalShortText'
    Job:
      description: An assignment as its employee sees it. `id` and `version` are the
        assignment's.
      type: object
      required:
        - id
        - version
        - start
        - end
        - status
        - workOrder
        - project
        - client
        - crew
        - attachments
        - checklist
        - documents
        - updates
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        status:
          type: string
          enum:
            - assigned
            - acknowledged
        workOrder:
          $ref: '#/components/schemas/JobWorkOrder'
        project:
          $ref: '#/components/schemas/JobProject'
        client:
          $ref: '#/components/schemas/JobClient'
        crew:
          description: Everyone assigned to the work order on that day, the caller included
          type: array
          items:
            $ref: '#/components/schemas/JobCrewMember'
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
        documents:
          description: The project's documents that await or have a signature
          type: array
          items:
            $ref: '#/components/schemas/Document'
        updates:
          description: The latest updates, newest first
          type: array
          items:
            $ref: '#/components/schemas/Update'
    JobWorkOrder:
      type: object
      required:
        - id
        - title
        - instructions
        - address
        - status
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title:
          type: string
        instructions:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        status:
          type: string
          enum:
            - open
            - scheduled
            - in_progress
            - done
    JobProject:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
    JobClient:
      type: object
      required:
        - id
        - name
        - companyName
        - phone
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        companyName:
          type: string
        phone:
          type: string
    JobCrewMember:
      type: object
      required:
        - id
        - name
        - phone
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        phone:
          type: string
    JobList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Job'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Notification:
      type: object
      required:
        - id
        - sequence
        - type
        - text
        - link
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        sequence:
          type: integer
          format: int64
        type:
          type: string
        text:
          type: string
        link:
          type: string
          description: The deep-link path that a tap opens
        createdAt:
          $ref: '#/components/schemas/Instant'
        readAt:
          $ref: '#/components/schemas/Instant'
    NotificationList:
      type: object
      required:
        - items
        - nextCursor
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        unreadCount:
          type: integer
          format: int64
    PeriodDates:
      type: object
      required:
        - from
        - to
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
    PayPeriod:
      type: object
      required:
        - from
        - to
        - status
        - currency
        - previous
        - next
        - closings
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        status:
          type: string
          enum:
            - open
            - closed
            - reopened
        currency:
          type: string
        previous:
          $ref: '#/components/schemas/PeriodDates'
        next:
          $ref: '#/components/schemas/PeriodDates'
        closings:
          description: Oldest first; empty for office users
          type: array
          items:
            $ref: '#/components/schemas/Closing'
    Closing:
      type: object
      required:
        - id
        - number
        - closedAt
        - closedByName
        - payable
      properties:
        id:
          $ref: '#/components/schemas/Id'
        number:
          type: integer
          description: 1 for the period's first closing
        closedAt:
          $ref: '#/components/schemas/Instant'
        closedByName:
          type: string
        payable:
          $ref: '#/components/schemas/Payable'
        reopenedAt:
          $ref: '#/components/schemas/Instant'
        reopenedByName:
          type: string
        reopenReason:
          type: string
    Payable:
      description: The period's total pay less that of the closing before
      allOf:
        - $ref: '#/components/schemas/PayAmount'
    NewClosing:
      type: object
      required:
        - id
        - from
        - to
      properties:
        id:
          $ref: '#/components/schemas/Id'
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        expectedPayable:
          description: The check's payable; the request is refused if it has changed since
          type: string
          pattern: ^-?\d+\.\d{2}$
          maxLength: 30
    CloseCheck:
      type: object
      required:
        - from
        - to
        - currency
        - totals
        - payable
        - payments
        - unready
        - withoutRate
        - missingDays
        - timeOff
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        currency:
          type: string
        totals:
          $ref: '#/components/schemas/ReportTotals'
        payable:
          $ref: '#/components/schemas/Payable'
        payments:
          description: What each employee would be paid beyond the closing before
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        unready:
          description: Employees whose unapproved or running entries prevent closing
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        withoutRate:
          description: Employees with time at a rate of zero
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        missingDays:
          type: array
          items:
            $ref: '#/components/schemas/MissingDay'
        timeOff:
          type: array
          items:
            $ref: '#/components/schemas/ReportTimeOff'
        affectedPeriod:
          description: The next pay period, if it is closed, shares a workweek with this
            one and no longer gives what was paid
          allOf:
            - $ref: '#/components/schemas/PeriodDates'
    Payment:
      type: object
      required:
        - employeeId
        - name
        - regularSeconds
        - overtimeSeconds
        - totalPay
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        regularSeconds:
          $ref: '#/components/schemas/Seconds'
        overtimeSeconds:
          $ref: '#/components/schemas/Seconds'
        totalPay:
          $ref: '#/components/schemas/PayAmount'
    MissingDay:
      description: A day with an assignment and no time
      type: object
      required:
        - employeeId
        - name
        - date
        - assignedSeconds
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        date:
          $ref: '#/components/schemas/Date'
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
    PlanPhase:
      type: object
      required:
        - id
        - projectId
        - name
        - start
        - end
        - sortOrder
        - done
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        start:
          $ref: '#/components/schemas/Date'
        end:
          $ref: '#/components/schemas/Date'
        sortOrder:
          type: integer
        done:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    NewPlanPhase:
      type: object
      required:
        - id
        - projectId
        - name
        - start
        - end
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        start:
          $ref: '#/components/schemas/Date'
        end:
          $ref: '#/components/schemas/Date'
        done:
          type: boolean
    PlanPhasePatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        name:
          $ref: '#/components/schemas/Name'
        start:
          $ref: '#/components/schemas/Date'
        end:
          $ref: '#/components/schemas/Date'
        done:
          type: boolean
    ProjectStatus:
      type: string
      enum:
        - planned
        - active
        - on_hold
        - completed
        - cancelled
    Project:
      type: object
      required:
        - id
        - contactId
        - contactName
        - name
        - status
        - workOrderCount
        - doneWorkOrderCount
        - createdAt
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        contactName:
          type: string
        quoteId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        status:
          $ref: '#/components/schemas/ProjectStatus'
        workOrderCount:
          type: integer
          description: Without the archived ones
        doneWorkOrderCount:
          type: integer
        phases:
          description: The plan, in order. Absent in lists.
          type: array
          items:
            $ref: '#/components/schemas/PlanPhase'
        summary:
          $ref: '#/components/schemas/ProjectSummary'
        defaultSite:
          $ref: '#/components/schemas/Site'
        futureAssignmentCount:
          description: What cancelling or archiving would cancel. Absent in lists and for
            field users.
          type: integer
        archivedAt:
          $ref: '#/components/schemas/Instant'
        createdAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    ProjectSummary:
      type: object
      description: Absent in lists and for field users. Time on archived work orders
        counts; their estimates do not.
      required:
        - estimatedSeconds
        - assignedSeconds
        - workedSeconds
        - archivedWorkOrderCount
      properties:
        estimatedSeconds:
          $ref: '#/components/schemas/Seconds'
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
        workedSeconds:
          $ref: '#/components/schemas/Seconds'
        archivedWorkOrderCount:
          type: integer
        quoteNumber:
          type: string
        quoteSubtotal:
          type: string
        labourCost:
          description: Worked time at each day's rate, without overtime premiums. For
            admins only.
          type: string
    Site:
      type: object
      description: "Where the project's next work order is by default: at its latest
        work order, or else at the contact's address. Absent in lists and for
        field users."
      required:
        - address
      properties:
        address:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
    ProjectList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        countsByStatus:
          description: On the first page, the projects that match every filter but status
          type: object
          additionalProperties:
            type: integer
    NewProject:
      type: object
      required:
        - id
        - contactId
        - name
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        quoteId:
          description: An accepted quote of the contact. If it already has a project, that
            project is the answer.
          allOf:
            - $ref: '#/components/schemas/Id'
        copyFrom:
          $ref: '#/components/schemas/ProjectCopy'
    ProjectCopy:
      type: object
      description: Copies a project's phases, work orders and checklists, with the
        earliest of them moved to startDate.
      required:
        - projectId
        - startDate
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        startDate:
          $ref: '#/components/schemas/Date'
    ProjectPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        name:
          $ref: '#/components/schemas/Name'
        contactId:
          $ref: '#/components/schemas/Id'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        cancelFutureAssignments:
          description: With a change of status, such as to on_hold, also cancels the
            future assignments
          type: boolean
    QuoteCopy:
      type: object
      description: id is the new draft's; contactId defaults to the original's.
      required:
        - id
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
    QuoteConversion:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
    QuoteStatus:
      type: string
      enum:
        - draft
        - sent
        - accepted
        - declined
    QuoteSummary:
      type: object
      required:
        - id
        - contactId
        - contactName
        - number
        - status
        - description
        - subtotal
        - taxTotal
        - total
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        contactName:
          type: string
        number:
          type: string
        status:
          $ref: '#/components/schemas/QuoteStatus'
        description:
          type: string
          description: The start of the first line's description
        subtotal:
          $ref: '#/components/schemas/Money'
        taxTotal:
          $ref: '#/components/schemas/Money'
        total:
          $ref: '#/components/schemas/Money'
        projectId:
          $ref: '#/components/schemas/Id'
        sentAt:
          $ref: '#/components/schemas/Instant'
        createdAt:
          $ref: '#/components/schemas/Instant'
    QuoteList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QuoteSummary'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Quote:
      type: object
      description: revisionId is the quote that replaced this one; answeredAt is when
        it was accepted or declined.
      required:
        - id
        - contactId
        - contact
        - number
        - status
        - lines
        - subtotal
        - taxTotal
        - total
        - notes
        - terms
        - createdAt
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        contact:
          $ref: '#/components/schemas/Contact'
        number:
          type: string
        status:
          $ref: '#/components/schemas/QuoteStatus'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
        subtotal:
          $ref: '#/components/schemas/Money'
        taxTotal:
          $ref: '#/components/schemas/Money'
        total:
          $ref: '#/components/schemas/Money'
        notes:
          type: string
        terms:
          type: string
        projectId:
          $ref: '#/components/schemas/Id'
        revisionId:
          $ref: '#/components/schemas/Id'
        sentAt:
          $ref: '#/components/schemas/Instant'
        answeredAt:
          $ref: '#/components/schemas/Instant'
        createdAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    QuoteLine:
      type: object
      required:
        - id
        - quoteId
        - description
        - quantity
        - unitPrice
        - taxRate
        - lineTotal
        - sortOrder
      properties:
        id:
          $ref: '#/components/schemas/Id'
        quoteId:
          $ref: '#/components/schemas/Id'
        description:
          type: string
        quantity:
          $ref: '#/components/schemas/Quantity'
        unitPrice:
          $ref: '#/components/schemas/Money'
        taxRate:
          $ref: '#/components/schemas/TaxRate'
        lineTotal:
          $ref: '#/components/schemas/Money'
        sortOrder:
          type: integer
    QuoteLineInput:
      type: object
      required:
        - id
        - description
        - quantity
        - unitPrice
        - taxRate
      properties:
        id:
          $ref: '#/components/schemas/Id'
        description:
          $ref: '#/components/schemas/RequiredLongText'
        quantity:
          $ref: '#/components/schemas/Quantity'
        unitPrice:
          $ref: '#/components/schemas/Money'
        taxRate:
          $ref: '#/components/schemas/TaxRate'
    QuoteLinesInput:
      type: array
      maxItems: 500
      items:
        $ref: '#/components/schemas/QuoteLineInput'
    NewQuote:
      type: object
      required:
        - id
        - contactId
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        lines:
          $ref: '#/components/schemas/QuoteLinesInput'
        notes:
          $ref: '#/components/schemas/OptionalLongText'
        terms:
          $ref: '#/components/schemas/OptionalLongText'
    QuotePatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        lines:
          $ref: '#/components/schemas/QuoteLinesInput'
        notes:
          $ref: '#/components/schemas/OptionalLongText'
        terms:
          $ref: '#/components/schemas/OptionalLongText'
    QuoteSuggestion:
      type: object
      required:
        - description
        - unitPrice
        - taxRate
      properties:
        description:
          type: string
        unitPrice:
          $ref: '#/components/schemas/Money'
        taxRate:
          $ref: '#/components/schemas/TaxRate'
    QuoteSuggestionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QuoteSuggestion'
    PayAmount:
      description: An amount with 2 decimals, negative in a difference. Only admins get it.
      type: string
      pattern: ^-?\d+\.\d{2}$
    ReportTotals:
      type: object
      required:
        - assignedSeconds
        - workedSeconds
        - regularSeconds
        - overtimeSeconds
        - unapprovedSeconds
        - runningSeconds
        - lateSeconds
        - unapprovedEntryCount
        - flaggedEntryCount
        - runningEntryCount
        - hasLateChanges
      properties:
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
        workedSeconds:
          $ref: '#/components/schemas/Seconds'
        regularSeconds:
          $ref: '#/components/schemas/Seconds'
        overtimeSeconds:
          $ref: '#/components/schemas/Seconds'
        unapprovedSeconds:
          $ref: '#/components/schemas/Seconds'
        runningSeconds:
          $ref: '#/components/schemas/Seconds'
        lateSeconds:
          $ref: '#/components/schemas/LateSeconds'
        unapprovedEntryCount:
          type: integer
        flaggedEntryCount:
          type: integer
          description: The unapproved entries that have a flag
        runningEntryCount:
          type: integer
        hasLateChanges:
          type: boolean
          description: The entries of a closed day no longer give what was paid
        regularPay:
          $ref: '#/components/schemas/PayAmount'
        overtimePay:
          $ref: '#/components/schemas/PayAmount'
        totalPay:
          $ref: '#/components/schemas/PayAmount'
    LateSeconds:
      description: Time on closed days that has not been paid; negative if paid time
        was removed
      type: integer
      format: int64
    ReportRow:
      allOf:
        - $ref: '#/components/schemas/ReportTotals'
        - type: object
          required:
            - employeeId
            - name
            - active
          properties:
            employeeId:
              $ref: '#/components/schemas/Id'
            name:
              type: string
            active:
              type: boolean
    Report:
      type: object
      required:
        - from
        - to
        - currency
        - totals
        - employees
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        currency:
          type: string
        totals:
          $ref: '#/components/schemas/ReportTotals'
        employees:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
    ReportDay:
      type: object
      required:
        - date
        - assignedSeconds
        - workedSeconds
        - regularSeconds
        - dailyOvertimeSeconds
        - weeklyOvertimeSeconds
        - lateSeconds
        - weeklyThresholdSeconds
        - isClosed
      properties:
        date:
          $ref: '#/components/schemas/Date'
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
        workedSeconds:
          $ref: '#/components/schemas/Seconds'
        regularSeconds:
          $ref: '#/components/schemas/Seconds'
        dailyOvertimeSeconds:
          $ref: '#/components/schemas/Seconds'
        weeklyOvertimeSeconds:
          $ref: '#/components/schemas/Seconds'
        lateSeconds:
          $ref: '#/components/schemas/LateSeconds'
        dailyThresholdSeconds:
          $ref: '#/components/schemas/Seconds'
        weeklyThresholdSeconds:
          $ref: '#/components/schemas/Seconds'
        isClosed:
          type: boolean
    OvertimeReport:
      type: object
      required:
        - employees
      properties:
        employees:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeOvertime'
    EmployeeOvertime:
      type: object
      required:
        - employeeId
        - name
        - overtimeSeconds
        - days
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        overtimeSeconds:
          $ref: '#/components/schemas/Seconds'
        days:
          type: array
          items:
            $ref: '#/components/schemas/ReportDay'
    EmployeeReport:
      type: object
      required:
        - currency
        - summary
        - days
        - timeOff
      properties:
        currency:
          type: string
        summary:
          $ref: '#/components/schemas/ReportRow'
        days:
          type: array
          items:
            $ref: '#/components/schemas/ReportDay'
        timeOff:
          type: array
          items:
            $ref: '#/components/schemas/ReportTimeOff'
        rates:
          description: The time paid at each rate, for admins
          type: array
          items:
            $ref: '#/components/schemas/ReportRate'
    ReportRate:
      type: object
      required:
        - from
        - hourlyRate
        - regularSeconds
        - overtimeSeconds
      properties:
        from:
          $ref: '#/components/schemas/Date'
        hourlyRate:
          $ref: '#/components/schemas/PayAmount'
        regularSeconds:
          $ref: '#/components/schemas/Seconds'
        overtimeSeconds:
          $ref: '#/components/schemas/Seconds'
    ReportTimeOff:
      description: Time off, cut to the range
      type: object
      required:
        - employeeId
        - name
        - from
        - to
        - type
      properties:
        employeeId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        type:
          type: string
    ProjectReport:
      type: object
      required:
        - projects
        - activities
      properties:
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectReportRow'
        activities:
          type: array
          items:
            $ref: '#/components/schemas/ActivityReportRow'
    ProjectReportRow:
      description: The estimate and totalWorkedSeconds cover the work orders with time
        in the range, over all dates
      type: object
      required:
        - projectId
        - name
        - estimatedSeconds
        - assignedSeconds
        - workedSeconds
        - totalWorkedSeconds
      properties:
        projectId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        estimatedSeconds:
          $ref: '#/components/schemas/Seconds'
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
        workedSeconds:
          $ref: '#/components/schemas/Seconds'
        totalWorkedSeconds:
          $ref: '#/components/schemas/Seconds'
    ActivityReportRow:
      type: object
      required:
        - activity
        - workedSeconds
      properties:
        activity:
          type: string
        workedSeconds:
          $ref: '#/components/schemas/Seconds'
    Quantity:
      description: Above 0 and below 10^9, with up to 3 decimals
      type: string
      pattern: ^\d{1,9}(\.\d{1,3})?$
    Requirement:
      type: object
      required:
        - id
        - contactId
        - description
        - quantity
        - notes
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        description:
          type: string
        quantity:
          $ref: '#/components/schemas/Quantity'
        notes:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    RequirementList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Requirement'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewRequirement:
      type: object
      required:
        - id
        - contactId
        - description
        - quantity
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        description:
          $ref: '#/components/schemas/RequiredLongText'
        quantity:
          $ref: '#/components/schemas/Quantity'
        notes:
          $ref: '#/components/schemas/OptionalLongText'
    RequirementPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        description:
          $ref: '#/components/schemas/RequiredLongText'
        quantity:
          $ref: '#/components/schemas/Quantity'
        notes:
          $ref: '#/components/schemas/OptionalLongText'
    Signature:
      type: object
      required:
        - id
        - documentId
        - documentVersion
        - signerName
        - signedAt
        - capturedBy
        - capturedByName
      properties:
        id:
          $ref: '#/components/schemas/Id'
        documentId:
          $ref: '#/components/schemas/Id'
        documentVersion:
          $ref: '#/components/schemas/Version'
        signerName:
          type: string
        strokesSvg:
          type: string
          description: Left out in lists of documents and in jobs
        signedAt:
          $ref: '#/components/schemas/Instant'
        capturedBy:
          $ref: '#/components/schemas/Id'
        capturedByName:
          type: string
    SignatureList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Signature'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewSignature:
      type: object
      required:
        - id
        - documentVersion
        - signerName
        - strokesSvg
        - signedAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        documentVersion:
          $ref: '#/components/schemas/Version'
        signerName:
          $ref: '#/components/schemas/Name'
        strokesSvg:
          description: An `svg` root with only `path` children, which use the commands M,
            L, H, V, C, S, Q, T and Z and draw at least one stroke. Attributes
            are limited to size, color and line style.
          type: string
          minLength: 1
          maxLength: 200000
        signedAt:
          $ref: '#/components/schemas/Instant'
    Activity:
      type: string
      enum:
        - travel
        - supplier_run
        - workshop
        - office
        - other
    TimeEntryStatus:
      type: string
      enum:
        - running
        - submitted
        - approved
    TimeEntryFlag:
      type: string
      description: An entry needs review while it has a flag and is not approved.
      enum:
        - auto_stopped
        - long_duration
        - overlap
        - unassigned
        - clock_skew
        - employee_edited
        - changed_after_review
        - period_closed
    TimeEntry:
      type: object
      description: Is on a work order or an activity, and has no end while it runs.
      required:
        - id
        - employeeId
        - employeeName
        - start
        - source
        - status
        - flags
        - note
        - editReason
        - isLocked
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        employeeName:
          type: string
        timerId:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        workOrderTitle:
          type: string
        projectName:
          type: string
        activity:
          $ref: '#/components/schemas/Activity'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        source:
          type: string
          enum:
            - timer
            - manual
            - admin_edit
        status:
          $ref: '#/components/schemas/TimeEntryStatus'
        flags:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryFlag'
        note:
          type: string
        editedBy:
          $ref: '#/components/schemas/Id'
        editedByName:
          type: string
        editReason:
          type: string
        isLocked:
          type: boolean
          description: Whether it touches a closed pay period
        deletedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    TimeEntryList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewTimeEntry:
      type: object
      description: Has exactly one of workOrderId and activity. An admin adds time for
        someone else with employeeId and editReason.
      required:
        - id
        - start
        - end
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        activity:
          $ref: '#/components/schemas/Activity'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        note:
          $ref: '#/components/schemas/OptionalLongText'
        employeeId:
          $ref: '#/components/schemas/Id'
        editReason:
          $ref: '#/components/schemas/OptionalLongText'
        isOffline:
          type: boolean
    TimeEntryPatch:
      type: object
      description: workOrderId or activity moves the entry. editReason is required,
        except that a note explains an employee's own correction. occurredAt,
        the device's time of the correction, tells it from a replay of an
        earlier one with the same values.
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        workOrderId:
          $ref: '#/components/schemas/Id'
        activity:
          $ref: '#/components/schemas/Activity'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        note:
          $ref: '#/components/schemas/OptionalLongText'
        editReason:
          $ref: '#/components/schemas/OptionalLongText'
        occurredAt:
          $ref: '#/components/schemas/Instant'
        isOffline:
          type: boolean
    TimeEntryHistory:
      type: object
      required:
        - entry
        - changes
      properties:
        entry:
          $ref: '#/components/schemas/TimeEntry'
        changes:
          description: Oldest first. A timer's own start and first stop are not changes.
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryChange'
    TimeEntryChange:
      type: object
      description: A created entry has no before, and a deleted one no after.
      required:
        - id
        - type
        - changedBy
        - changedByName
        - changedAt
        - reason
      properties:
        id:
          $ref: '#/components/schemas/Id'
        type:
          description: synced is a timer action that arrived after the entry had ended
          type: string
          enum:
            - created
            - edited
            - deleted
            - approved
            - break_inserted
            - stopped
            - synced
        changedBy:
          $ref: '#/components/schemas/Id'
        changedByName:
          type: string
        changedAt:
          $ref: '#/components/schemas/Instant'
        reason:
          type: string
        before:
          $ref: '#/components/schemas/TimeEntrySnapshot'
        after:
          $ref: '#/components/schemas/TimeEntrySnapshot'
    TimeEntrySnapshot:
      type: object
      required:
        - start
        - status
        - note
      properties:
        workOrderId:
          $ref: '#/components/schemas/Id'
        workOrderTitle:
          type: string
        activity:
          $ref: '#/components/schemas/Activity'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        status:
          $ref: '#/components/schemas/TimeEntryStatus'
        note:
          type: string
    TimeOffType:
      type: string
      enum:
        - vacation
        - sick
        - other
    TimeOff:
      type: object
      required:
        - id
        - employeeId
        - startDate
        - endDate
        - type
        - note
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
        type:
          $ref: '#/components/schemas/TimeOffType'
        note:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    TimeOffList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TimeOff'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewTimeOff:
      type: object
      description: The dates are inclusive, and cover at most 366 days.
      required:
        - id
        - employeeId
        - startDate
        - endDate
        - type
      properties:
        id:
          $ref: '#/components/schemas/Id'
        employeeId:
          $ref: '#/components/schemas/Id'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
        type:
          $ref: '#/components/schemas/TimeOffType'
        note:
          $ref: '#/components/schemas/OptionalShortText'
    TimeOffPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
        type:
          $ref: '#/components/schemas/TimeOffType'
        note:
          $ref: '#/components/schemas/OptionalShortText'
    TimeEntryReference:
      type: object
      required:
        - id
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
    TimeApprovalRange:
      type: object
      description: Covers the whole company unless it has employeeId.
      required:
        - from
        - to
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        employeeId:
          $ref: '#/components/schemas/Id'
    TimeApprovalResult:
      type: object
      required:
        - approvedCount
      properties:
        approvedCount:
          type: integer
          format: int64
    NewTimeEntryBreak:
      type: object
      description: id is that of the new entry, and version that of the entry to split.
      required:
        - id
        - version
        - start
        - end
        - editReason
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        editReason:
          $ref: '#/components/schemas/RequiredLongText'
    ForgottenTimerStop:
      type: object
      required:
        - end
        - editReason
      properties:
        end:
          $ref: '#/components/schemas/Instant'
        editReason:
          $ref: '#/components/schemas/RequiredLongText'
    TimerStart:
      type: object
      description: Has exactly one of workOrderId and activity. sentAt is the device's
        time at this attempt.
      required:
        - id
        - occurredAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        activity:
          $ref: '#/components/schemas/Activity'
        occurredAt:
          $ref: '#/components/schemas/Instant'
        sentAt:
          $ref: '#/components/schemas/Instant'
    TimerPause:
      type: object
      required:
        - id
        - occurredAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        occurredAt:
          $ref: '#/components/schemas/Instant'
        sentAt:
          $ref: '#/components/schemas/Instant'
    TimerFinish:
      type: object
      required:
        - id
        - occurredAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        occurredAt:
          $ref: '#/components/schemas/Instant'
        sentAt:
          $ref: '#/components/schemas/Instant'
        markDone:
          type: boolean
    Timer:
      type: object
      description: One Start or Resume. startedAt is absent until its start has
        arrived, and endedAt while it runs. splitAt is the local midnight after
        startedAt, stoppedAt its earliest Pause or Finish, and haltedAt when an
        edit or a deactivation stopped it.
      required:
        - id
        - isFinished
        - flags
      properties:
        id:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        workOrderTitle:
          type: string
          description: Only in a timesheet
        activity:
          $ref: '#/components/schemas/Activity'
        startedAt:
          $ref: '#/components/schemas/Instant'
        splitAt:
          $ref: '#/components/schemas/Instant'
        stoppedAt:
          $ref: '#/components/schemas/Instant'
        haltedAt:
          $ref: '#/components/schemas/Instant'
        endedAt:
          $ref: '#/components/schemas/Instant'
        isFinished:
          type: boolean
          description: Whether a Finish has arrived
        flags:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryFlag'
    Timesheet:
      type: object
      required:
        - from
        - to
        - timers
        - entries
        - assignedDays
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        timers:
          description: Those of the range and the latest one, oldest first. Empty for a
            single week.
          type: array
          items:
            $ref: '#/components/schemas/Timer'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
        assignedDays:
          description: The days that have an active assignment
          type: array
          items:
            $ref: '#/components/schemas/TimesheetDay'
    TimesheetDay:
      type: object
      required:
        - date
        - assignedSeconds
      properties:
        date:
          $ref: '#/components/schemas/Date'
        assignedSeconds:
          $ref: '#/components/schemas/Seconds'
    Update:
      type: object
      required:
        - id
        - projectId
        - projectName
        - authorId
        - authorName
        - text
        - photoUrls
        - photoCount
        - version
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        projectName:
          type: string
        workOrderId:
          $ref: '#/components/schemas/Id'
        workOrderTitle:
          type: string
        authorId:
          $ref: '#/components/schemas/Id'
        authorName:
          type: string
        text:
          type: string
        photoUrls:
          type: array
          items:
            type: string
          description: Paths of this API
        photoCount:
          type: integer
          description: Includes the photos that have not been uploaded yet
        version:
          $ref: '#/components/schemas/Version'
        createdAt:
          $ref: '#/components/schemas/Instant'
    UpdateList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Update'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewUpdate:
      description: Needs text or a photo. `createdAt` is the device's time; a future
        one becomes the server's.
      type: object
      required:
        - id
        - projectId
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        workOrderId:
          $ref: '#/components/schemas/Id'
        text:
          $ref: '#/components/schemas/OptionalLongText'
        photoCount:
          type: integer
          minimum: 0
          maximum: 10
          description: The number of photos that will follow
        createdAt:
          $ref: '#/components/schemas/Instant'
    UpdatePatch:
      type: object
      required:
        - version
        - text
      properties:
        version:
          $ref: '#/components/schemas/Version'
        text:
          $ref: '#/components/schemas/LongText'
    UpdatePhoto:
      type: object
      required:
        - id
        - url
      properties:
        id:
          $ref: '#/components/schemas/Id'
        url:
          type: string
          description: A path of this API
    WorkOrderStatus:
      type: string
      enum:
        - open
        - scheduled
        - in_progress
        - done
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    NullableLatitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
      nullable: true
    NullableLongitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
      nullable: true
    EstimatedHours:
      description: Stored with 2 decimals
      type: number
      format: double
      minimum: 0
      maximum: 99999
    WorkOrder:
      type: object
      required:
        - id
        - projectId
        - projectName
        - projectStatus
        - title
        - instructions
        - address
        - plannedStart
        - plannedEnd
        - estimatedHours
        - status
        - crew
        - version
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        projectName:
          type: string
        projectStatus:
          $ref: '#/components/schemas/ProjectStatus'
        projectArchivedAt:
          $ref: '#/components/schemas/Instant'
        title:
          type: string
        instructions:
          type: string
        address:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        plannedStart:
          $ref: '#/components/schemas/Instant'
        plannedEnd:
          $ref: '#/components/schemas/Instant'
        estimatedHours:
          $ref: '#/components/schemas/EstimatedHours'
        status:
          $ref: '#/components/schemas/WorkOrderStatus'
        crew:
          description: Everyone with an active assignment to it or time on it, by name
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderCrewMember'
        assignedSeconds:
          type: integer
          format: int64
          description: Absent for field users
        workedSeconds:
          type: integer
          format: int64
          description: Absent for field users
        checklist:
          description: Absent in lists
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
        attachments:
          description: Absent in lists
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        futureAssignmentCount:
          description: What archiving would cancel. Absent in lists and for field users.
          type: integer
        archivedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
    WorkOrderCrewMember:
      type: object
      required:
        - id
        - name
        - phone
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        phone:
          type: string
        assignedSeconds:
          type: integer
          format: int64
          description: Absent for field users
        workedSeconds:
          type: integer
          format: int64
          description: Absent for field users
        hasRunningTimer:
          type: boolean
          description: Present while their timer runs on this work order. Absent for field
            users
    WorkOrderList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewWorkOrder:
      type: object
      description: An absent address is that of the project's defaultSite. At that
        address, absent coordinates are the defaultSite's too; null means none.
      required:
        - id
        - projectId
        - title
        - plannedStart
        - plannedEnd
        - estimatedHours
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        title:
          $ref: '#/components/schemas/Name'
        instructions:
          $ref: '#/components/schemas/OptionalLongText'
        address:
          $ref: '#/components/schemas/OptionalLongText'
        lat:
          $ref: '#/components/schemas/NullableLatitude'
        lng:
          $ref: '#/components/schemas/NullableLongitude'
        plannedStart:
          $ref: '#/components/schemas/Instant'
        plannedEnd:
          $ref: '#/components/schemas/Instant'
        estimatedHours:
          $ref: '#/components/schemas/EstimatedHours'
        checklist:
          $ref: '#/components/schemas/ChecklistSteps'
    WorkOrderPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: '#/components/schemas/Version'
        title:
          $ref: '#/components/schemas/Name'
        instructions:
          $ref: '#/components/schemas/OptionalLongText'
        address:
          $ref: '#/components/schemas/OptionalLongText'
        lat:
          $ref: '#/components/schemas/NullableLatitude'
        lng:
          $ref: '#/components/schemas/NullableLongitude'
        plannedStart:
          $ref: '#/components/schemas/Instant'
        plannedEnd:
          $ref: '#/components/schemas/Instant'
        estimatedHours:
          $ref: '#/components/schemas/EstimatedHours'
        status:
          description: done finishes it. Any other value reopens it, and the status then
            follows the work.
          allOf:
            - $ref: '#/components/schemas/WorkOrderStatus'
        checklist:
          $ref: '#/components/schemas/ChecklistSteps'
    SiteLocation:
      type: object
      required:
        - lat
        - lng
        - occurredAt
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        occurredAt:
          $ref: '#/components/schemas/Instant'
