paths:
  /jobs:
    get:
      operationId: listJobs
      summary: The caller's active assignments, each with all that Job Detail shows
      description: >-
        Lists the jobs from seven days ago on, earliest first. It takes no date,
        so that the app's stored response still applies on the next day.
      x-roles: [admin, office, field]
      parameters:
        - name: earlier
          in: query
          description: Lists the jobs before today instead, latest first
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of jobs
          content:
            application/json:
              schema: {$ref: '#/components/schemas/JobList'}
  /jobs/{id}:
    get:
      operationId: getJob
      summary: One of the caller's assignments; 404 job_cancelled once it is cancelled
      x-roles: [admin, office, field]
      parameters:
        - {$ref: '#/components/parameters/PathId'}
      responses:
        '200':
          description: The job
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Job'}
components:
  schemas:
    Job:
      description: An assignment as its employee sees it. `id` and `version` are the assignment's.
      type: object
      required:
        [
          id,
          version,
          start,
          end,
          status,
          workOrder,
          project,
          client,
          crew,
          attachments,
          checklist,
          documents,
          updates,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
        start: {$ref: '#/components/schemas/Instant'}
        end: {$ref: '#/components/schemas/Instant'}
        status: {type: string, enum: [assigned, acknowledged]}
        workOrder: {$ref: '#/components/schemas/JobWorkOrder'}
        project: {$ref: '#/components/schemas/JobProject'}
        client: {$ref: '#/components/schemas/JobClient'}
        crew:
          description: Everyone assigned to the work order on that day, the caller included
          type: array
          items: {$ref: '#/components/schemas/JobCrewMember'}
        attachments:
          type: array
          items: {$ref: '#/components/schemas/Attachment'}
        checklist:
          type: array
          items: {$ref: '#/components/schemas/ChecklistItem'}
        documents:
          description: The project's documents that await or have a signature
          type: array
          items: {$ref: '#/components/schemas/Document'}
        updates:
          description: The latest updates, newest first
          type: array
          items: {$ref: '#/components/schemas/Update'}
    JobWorkOrder:
      type: object
      required: [id, title, instructions, address, status]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {type: string}
        instructions: {type: string}
        address: {type: string}
        lat: {type: number, format: double}
        lng: {type: number, format: double}
        status: {type: string, enum: [open, scheduled, in_progress, done]}
    JobProject:
      type: object
      required: [id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
    JobClient:
      type: object
      required: [id, name, companyName, phone]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        companyName: {type: string}
        phone: {type: string}
    JobCrewMember:
      type: object
      required: [id, name, phone]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        phone: {type: string}
    JobList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Job'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
