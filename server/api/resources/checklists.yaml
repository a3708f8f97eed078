paths:
  /checklist-ticks:
    post:
      operationId: createChecklistTick
      summary: Marks a checklist item as done or not done
      description: >-
        For anyone ever assigned. The tick with the latest occurredAt decides,
        whatever the order of arrival. A tick of a removed item is dropped.
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewChecklistTick'}
      responses:
        '201': {description: Recorded}
components:
  schemas:
    ChecklistItem:
      type: object
      required: [id, text, done]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        text: {type: string}
        done: {type: boolean}
        doneAt: {$ref: '#/components/schemas/Instant'}
        doneBy: {$ref: '#/components/schemas/ChecklistAuthor'}
    ChecklistAuthor:
      type: object
      required: [id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
    ChecklistSteps:
      description: The whole checklist, in order. An item that keeps its id keeps its tick.
      type: array
      maxItems: 200
      items: {$ref: '#/components/schemas/ChecklistStep'}
    ChecklistStep:
      type: object
      required: [id, text]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        text: {$ref: '#/components/schemas/Name'}
    NewChecklistTick:
      type: object
      required: [id, workOrderId, itemId, done, occurredAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workOrderId: {$ref: '#/components/schemas/Id'}
        itemId: {$ref: '#/components/schemas/Id'}
        done: {type: boolean}
        occurredAt: {$ref: '#/components/schemas/Instant'}
