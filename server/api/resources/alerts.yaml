paths:
  /alerts:
    get:
      operationId: listAlerts
      summary: What needs the office's attention, most urgent first
      description: >-
        Alerts are derived from the records, so each disappears once its cause
        is fixed. Only admins get late_time, reopened_period and flagged_time.
      x-roles: [admin, office]
      parameters:
        - name: type
          in: query
          schema: {$ref: '#/components/schemas/AlertType'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of alerts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertList'}
components:
  schemas:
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
      required: [id, type, recordId, subject, context, at]
      properties:
        id: {type: string}
        type: {$ref: '#/components/schemas/AlertType'}
        recordId: {$ref: '#/components/schemas/Id'}
        subject: {type: string}
        context: {type: string}
        at:
          description: The start of the window, plan, period or earliest entry, or when the quote was sent
          type: string
          format: date-time
        employeeId: {$ref: '#/components/schemas/Id'}
        phone: {type: string, description: Of the employee or contact to call}
        entryCount: {type: integer}
        excessSeconds: {$ref: '#/components/schemas/Seconds'}
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
    AlertList:
      type: object
      required: [items, nextCursor, totalCount, countsByType]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Alert'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
        countsByType: {type: object, additionalProperties: {type: integer}}
