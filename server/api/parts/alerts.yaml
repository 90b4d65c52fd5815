paths:
  /alerts:
    post:
      operationId: createAlert
      summary: Raise an emergency alert
      description: >-
        The alert starts as `pending`; poll it until `deliveryStatus` is `sent`
        or `failed`. A fourth alert in 10 minutes gets 429 `alert_limit_reached`
        with `params.alertId` (the latest one) and `params.retryAt`. Without a
        position, a home area or `helpCenterId`, the answer is 422
        `help_center_required`.
      tags: [alerts]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AlertInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Alert'}
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: listAlerts
      summary: List alerts for the dashboard, newest first
      description: >-
        Supervisors get the alerts of their zones and those outside every zone.
      tags: [alerts]
      x-roles: [supervisor, admin]
      parameters:
        - name: isAcknowledged
          in: query
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertTable'}
        default: {$ref: '#/components/responses/Problem'}
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Get one of the caller's own alerts
      tags: [alerts]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Alert'}
        default: {$ref: '#/components/responses/Problem'}
  /alerts/{id}/acknowledge:
    post:
      operationId: acknowledgeAlert
      summary: Acknowledge an alert
      description: Acknowledging it again changes nothing.
      tags: [alerts]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertRecord'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum: [alert_limit_reached, help_center_required]
    AlertChannel: {type: string, enum: [online, sms]}
    AlertStatus:
      type: string
      enum: [pending, sent, failed, acknowledged]
      description: >-
        `acknowledged` once a supervisor has, else the delivery status.
    AlertDeliveryStatus: {type: string, enum: [pending, sent, failed]}
    AlertInput:
      type: object
      description: >-
        Omit `lat` and `lon` if there has never been a fix. `helpCenterId` is
        used only then.
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        accuracyM: {type: number, format: double, minimum: 0}
        isApproximate:
          type: boolean
          description: Whether the position is the last known fix.
        helpCenterId: {$ref: '#/components/schemas/Id'}
    Alert:
      type: object
      description: >-
        `helpCenter` is absent, and delivery has failed, if the deployment has
        no help center.
      required: [id, isApproximate, channel, status, deliveryStatus, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        accuracyM: {type: number, format: double}
        isApproximate: {type: boolean}
        helpCenterId: {$ref: '#/components/schemas/Id'}
        helpCenter: {$ref: '#/components/schemas/HelpCenter'}
        distanceMeters:
          type: number
          format: double
          description: From the caller to the help center.
        channel: {$ref: '#/components/schemas/AlertChannel'}
        status: {$ref: '#/components/schemas/AlertStatus'}
        deliveryStatus: {$ref: '#/components/schemas/AlertDeliveryStatus'}
        createdAt: {type: string, format: date-time}
        sentAt:
          type: string
          format: date-time
          description: When the gateway accepted the SMS.
        acknowledgedAt: {type: string, format: date-time}
    AlertRecord:
      type: object
      required:
        [
          id,
          isApproximate,
          channel,
          status,
          deliveryStatus,
          createdAt,
          callerName,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        accuracyM: {type: number, format: double}
        isApproximate: {type: boolean}
        helpCenterId: {$ref: '#/components/schemas/Id'}
        helpCenter: {$ref: '#/components/schemas/HelpCenter'}
        distanceMeters:
          type: number
          format: double
          description: From the caller to the help center.
        channel: {$ref: '#/components/schemas/AlertChannel'}
        status: {$ref: '#/components/schemas/AlertStatus'}
        deliveryStatus: {$ref: '#/components/schemas/AlertDeliveryStatus'}
        createdAt: {type: string, format: date-time}
        sentAt:
          type: string
          format: date-time
          description: When the gateway accepted the SMS.
        acknowledgedAt: {type: string, format: date-time}
        callerName: {type: string}
        callerPhone: {type: string}
        callerEmail: {type: string}
        zoneId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        address: {type: string}
        acknowledgedByName: {type: string}
    AlertTable:
      type: object
      required: [items, nextCursor, totalCount, unacknowledgedCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AlertRecord'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
        unacknowledgedCount: {type: integer}
