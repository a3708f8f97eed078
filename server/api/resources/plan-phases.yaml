paths:
  /plan-phases:
    post:
      operationId: createPlanPhase
      summary: Adds a phase at the end of a project's plan, which holds up to 200
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewPlanPhase'}
      responses:
        '201':
          description: The phase
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanPhase'}
  /plan-phases/{id}:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    patch:
      operationId: updatePlanPhase
      summary: Changes a phase
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlanPhasePatch'}
      responses:
        '200':
          description: The phase
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanPhase'}
    delete:
      operationId: deletePlanPhase
      summary: Deletes a phase
      x-roles: [admin, office]
      responses:
        '204': {description: Deleted}
  /projects/{id}/phase-order:
    parameters:
      - {$ref: '#/components/parameters/PathId'}
    put:
      operationId: setPhaseOrder
      summary: Reorders a project's plan
      description: Phases that phaseIds leaves out follow the others; ids that are not in the plan are ignored.
      x-roles: [admin, office]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phaseIds]
              properties:
                phaseIds:
                  type: array
                  maxItems: 200
                  items: {$ref: '#/components/schemas/Id'}
      responses:
        '204': {description: Reordered}
components:
  schemas:
    PlanPhase:
      type: object
      required: [id, projectId, name, start, end, sortOrder, done, version]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        start: {$ref: '#/components/schemas/Date'}
        end: {$ref: '#/components/schemas/Date'}
        sortOrder: {type: integer}
        done: {type: boolean}
        version: {$ref: '#/components/schemas/Version'}
    NewPlanPhase:
      type: object
      required: [id, projectId, name, start, end]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        start: {$ref: '#/components/schemas/Date'}
        end: {$ref: '#/components/schemas/Date'}
        done: {type: boolean}
    PlanPhasePatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/Name'}
        start: {$ref: '#/components/schemas/Date'}
        end: {$ref: '#/components/schemas/Date'}
        done: {type: boolean}
