paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      tags: [notifications]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications/feed:
    get:
      operationId: getNotificationFeed
      summary: Get the unread notifications after a feed position, oldest first
      description: >-
        A notification gets its position after its transaction commits, so a
        client that persists `position` sees each one exactly once.
      tags: [notifications]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: after
          in: query
          description: The `position` of the previous response. The default is 0.
          schema: {type: integer, format: int64, minimum: 0}
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The notifications.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationFeed'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read
      tags: [notifications]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationSelection'}
      responses:
        '204':
          description: The notifications are read.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    NotificationKind:
      type: string
      description: >-
        Clients translate the kind with `params`. Kinds about a report or task
        have `reportId`, `reference` and `category`; kinds about a task have
        `taskId` too; kinds about an alert have `alertId`; kinds about a
        facility have `facilityId` and `facilityName`.
      enum:
        - report_assigned
        - report_in_progress
        - report_resolved
        - report_rejected
        - report_reopened
        - report_withdrawn
        - task_assigned
        - task_cancelled
        - alert_acknowledged
        - alert_escalated
        - facility_dirty
    Notification:
      type: object
      required: [id, kind, params, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        params: {type: object, additionalProperties: true}
        createdAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        unreadCount: {type: integer}
    NotificationFeed:
      type: object
      required: [items, position, hasMore]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        position: {type: integer, format: int64}
        hasMore: {type: boolean}
    NotificationSelection:
      type: object
      properties:
        ids:
          type: array
          description: Absent means all of the caller's notifications.
          maxItems: 200
          items: {$ref: '#/components/schemas/Id'}
