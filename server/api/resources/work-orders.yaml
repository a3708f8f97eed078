paths:
  /work-orders:
    get:
      operationId: listWorkOrders
      summary: Work orders by planned start
      description: >-
        search covers the title, the address and the project's name. The work
        orders of an archived project are listed only by its projectId.
      x-roles: [admin, office, field]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {
            name: projectId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - name: status
          in: query
          explode: false
          schema:
            {
              type: array,
              maxItems: 4,
              items: {$ref: '#/components/schemas/WorkOrderStatus'},
            }
        - name: projectStatus
          in: query
          explode: false
          schema:
            {
              type: array,
              maxItems: 5,
              items: {$ref: '#/components/schemas/ProjectStatus'},
            }
        - {name: latestFirst, in: query, schema: {type: boolean}}
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of work orders
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkOrderList'}
    post:
      operationId: createWorkOrder
      summary: Adds a work order to a project
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewWorkOrder'}
      responses:
        '201':
          description: The work order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkOrder'}
  /work-orders/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    get:
      operationId: getWorkOrder
      summary: One work order with its checklist and attachments
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkOrder'}
    patch:
      operationId: updateWorkOrder
      summary: Changes, finishes or reopens a work order
      description: A new title, address or instructions notify its upcoming crew.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkOrderPatch'}
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkOrder'}
    delete:
      operationId: deleteWorkOrder
      summary: Deletes a work order, or archives one that records depend on
      description: Archiving cancels its future assignments.
      x-roles: [admin, office]
      responses:
        '200':
          description: Which of the two happened
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeleteResult'}
  /work-orders/{id}/restore:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    post:
      operationId: restoreWorkOrder
      summary: Takes a work order out of the archive
      x-roles: [admin, office]
      responses:
        '200':
          description: The work order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkOrder'}
  /work-orders/{id}/site-location:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    put:
      operationId: saveSiteLocation
      summary: Saves coordinates taken on site
      description: >-
        For anyone ever assigned. They go to each work order of the project at
        this address that has none, unless its coordinates were removed after occurredAt.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SiteLocation'}
      responses:
        '204': {description: Accepted}
components:
  schemas:
    WorkOrderStatus: {type: string, enum: [open, scheduled, in_progress, done]}
    Latitude: {type: number, format: double, minimum: -90, maximum: 90}
    Longitude: {type: number, format: double, minimum: -180, maximum: 180}
    NullableLatitude:
      {type: number, format: double, minimum: -90, maximum: 90, nullable: true}
    NullableLongitude:
      {
        type: number,
        format: double,
        minimum: -180,
        maximum: 180,
        nullable: true,
      }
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
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        projectName: {type: string}
        projectStatus: {$ref: '#/components/schemas/ProjectStatus'}
        projectArchivedAt: {$ref: '#/components/schemas/Instant'}
        title: {type: string}
        instructions: {type: string}
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        plannedStart: {$ref: '#/components/schemas/Instant'}
        plannedEnd: {$ref: '#/components/schemas/Instant'}
        estimatedHours: {$ref: '#/components/schemas/EstimatedHours'}
        status: {$ref: '#/components/schemas/WorkOrderStatus'}
        crew:
          description: Everyone with an active assignment to it or time on it, by name
          type: array
          items: {$ref: '#/components/schemas/WorkOrderCrewMember'}
        assignedSeconds:
          {type: integer, format: int64, description: Absent for field users}
        workedSeconds:
          {type: integer, format: int64, description: Absent for field users}
        checklist:
          description: Absent in lists
          type: array
          items: {$ref: '#/components/schemas/ChecklistItem'}
        attachments:
          description: Absent in lists
          type: array
          items: {$ref: '#/components/schemas/Attachment'}
        futureAssignmentCount:
          description: What archiving would cancel. Absent in lists and for field users.
          type: integer
        archivedAt: {$ref: '#/components/schemas/Instant'}
        version: {$ref: '#/components/schemas/Version'}
    WorkOrderCrewMember:
      type: object
      required: [id, name, phone]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        phone: {type: string}
        assignedSeconds:
          {type: integer, format: int64, description: Absent for field users}
        workedSeconds:
          {type: integer, format: int64, description: Absent for field users}
        hasRunningTimer:
          type: boolean
          description: Present while their timer runs on this work order. Absent for field users
    WorkOrderList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WorkOrder'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NewWorkOrder:
      type: object
      description: >-
        An absent address is that of the project's defaultSite. At that address,
        absent coordinates are the defaultSite's too; null means none.
      required: [id, projectId, title, plannedStart, plannedEnd, estimatedHours]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/Name'}
        instructions: {$ref: '#/components/schemas/OptionalLongText'}
        address: {$ref: '#/components/schemas/OptionalLongText'}
        lat: {$ref: '#/components/schemas/NullableLatitude'}
        lng: {$ref: '#/components/schemas/NullableLongitude'}
        plannedStart: {$ref: '#/components/schemas/Instant'}
        plannedEnd: {$ref: '#/components/schemas/Instant'}
        estimatedHours: {$ref: '#/components/schemas/EstimatedHours'}
        checklist: {$ref: '#/components/schemas/ChecklistSteps'}
    WorkOrderPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        title: {$ref: '#/components/schemas/Name'}
        instructions: {$ref: '#/components/schemas/OptionalLongText'}
        address: {$ref: '#/components/schemas/OptionalLongText'}
        lat: {$ref: '#/components/schemas/NullableLatitude'}
        lng: {$ref: '#/components/schemas/NullableLongitude'}
        plannedStart: {$ref: '#/components/schemas/Instant'}
        plannedEnd: {$ref: '#/components/schemas/Instant'}
        estimatedHours: {$ref: '#/components/schemas/EstimatedHours'}
        status:
          description: done finishes it. Any other value reopens it, and the status then follows the work.
          allOf: [{$ref: '#/components/schemas/WorkOrderStatus'}]
        checklist: {$ref: '#/components/schemas/ChecklistSteps'}
    SiteLocation:
      type: object
      required: [lat, lng, occurredAt]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        occurredAt: {$ref: '#/components/schemas/Instant'}
