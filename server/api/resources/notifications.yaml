paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's notices, newest first
      x-roles: [admin, office, field]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: A page of notices
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks the caller's notices in a range of sequences as read
      x-roles: [admin, office, field]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [throughSequence]
              properties:
                fromSequence:
                  {
                    type: integer,
                    format: int64,
                    description: By default the first notice's,
                  }
                throughSequence: {type: integer, format: int64}
      responses:
        '204': {description: Marked}
  /live:
    get:
      operationId: openLiveConnection
      summary: The WebSocket that carries notices and change events
      description: |
        Frames are JSON objects with a `type`.

        From the app: `authenticate {token, afterSequence?}` as the first frame,
        `confirm {ids}` for each notice received, and `ping` every 25 s.

        From the server: `ready {unchangedMs}`, `notification {notification}` for
        each notice that is after `afterSequence` or unconfirmed, `change {topics}`,
        and `pong`. Close code 4401 means that the session has ended.

        `unchangedMs` gives, by topic, the milliseconds before `ready` in which
        nothing changed, up to 15,000. Data requested within that time is current.
      x-roles: [public]
      security: []
      responses:
        '101': {description: The connection is now a WebSocket}
components:
  schemas:
    Notification:
      type: object
      required: [id, sequence, type, text, link, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        sequence: {type: integer, format: int64}
        type: {type: string}
        text: {type: string}
        link: {type: string, description: The deep-link path that a tap opens}
        createdAt: {$ref: '#/components/schemas/Instant'}
        readAt: {$ref: '#/components/schemas/Instant'}
    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        unreadCount: {type: integer, format: int64}
