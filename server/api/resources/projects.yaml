paths:
  /projects:
    get:
      operationId: listProjects
      summary: Projects, newest first
      description: search covers the project's and the contact's names.
      x-roles: [admin, office, field]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {
            name: status,
            in: query,
            schema: {$ref: '#/components/schemas/ProjectStatus'},
          }
        - {
            name: contactId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of projects
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectList'}
    post:
      operationId: createProject
      summary: Adds a planned project, empty or as a copy of another
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewProject'}
      responses:
        '201':
          description: The project
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
  /projects/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getProject
      summary: One project with its plan and summary
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
    patch:
      operationId: updateProject
      summary: Changes a project
      description: Cancelling a project cancels its future assignments.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProjectPatch'}
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
    delete:
      operationId: deleteProject
      summary: Deletes a project, or archives one that records depend on
      description: Archiving cancels its future assignments.
      x-roles: [admin]
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeleteResult'}
  /projects/{id}/restore:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: restoreProject
      summary: Takes a project out of the archive
      x-roles: [admin]
      responses:
        '200':
          description: The project
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
components:
  schemas:
    ProjectStatus:
      {type: string, enum: [planned, active, on_hold, completed, cancelled]}
    Project:
      type: object
      required:
        [
          id,
          contactId,
          contactName,
          name,
          status,
          workOrderCount,
          doneWorkOrderCount,
          createdAt,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        contactName: {type: string}
        quoteId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        workOrderCount: {type: integer, description: Without the archived ones}
        doneWorkOrderCount: {type: integer}
        phases:
          description: The plan, in order. Absent in lists.
          type: array
          items: {$ref: '#/components/schemas/PlanPhase'}
        summary: {$ref: '#/components/schemas/ProjectSummary'}
        defaultSite: {$ref: '#/components/schemas/Site'}
        futureAssignmentCount:
          description: What cancelling or archiving would cancel. Absent in lists and for field users.
          type: integer
        archivedAt: {$ref: '#/components/schemas/Instant'}
        createdAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    ProjectSummary:
      type: object
      description: Absent in lists and for field users. Time on archived work orders counts; their estimates do not.
      required:
        [
          estimatedSeconds,
          assignedSeconds,
          workedSeconds,
          archivedWorkOrderCount,
        ]
      properties:
        estimatedSeconds: {$ref: '#/components/schemas/Seconds'}
        assignedSeconds: {$ref: '#/components/schemas/Seconds'}
        workedSeconds: {$ref: '#/components/schemas/Seconds'}
        archivedWorkOrderCount: {type: integer}
        quoteNumber: {type: string}
        quoteSubtotal: {type: string}
        labourCost:
          description: Worked time at each day's rate, without overtime premiums. For admins only.
          type: string
    Site:
      type: object
      description: >-
        Where the project's next work order is by default: at its latest work
        order, or else at the contact's address. Absent in lists and for field users.
      required: [address]
      properties:
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    ProjectList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Project'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        countsByStatus:
          description: On the first page, the projects that match every filter but status
          type: object
          additionalProperties: {type: integer}
    NewProject:
      type: object
      required: [id, contactId, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        contactId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        quoteId:
          description: An accepted quote of the contact. If it already has a project, that project is the answer.
          allOf: [{$ref: '#/components/schemas/Id'}]
        copyFrom: {$ref: '#/components/schemas/ProjectCopy'}
    ProjectCopy:
      type: object
      description: Copies a project's phases, work orders and checklists, with the earliest of them moved to startDate.
      required: [projectId, startDate]
      properties:
        projectId: {$ref: '#/components/schemas/Id'}
        startDate: {$ref: '#/components/schemas/Date'}
    ProjectPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/Name'}
        contactId: {$ref: '#/components/schemas/Id'}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        cancelFutureAssignments:
          description: With a change of status, such as to on_hold, also cancels the future assignments
          type: boolean
