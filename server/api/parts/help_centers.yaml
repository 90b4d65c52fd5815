paths:
  /help-centers:
    get:
      operationId: listHelpCenters
      summary: List every help center by name
      tags: [helpCenters]
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HelpCenterList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createHelpCenter
      summary: Create a help center
      tags: [helpCenters]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HelpCenterInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HelpCenter'}
        default: {$ref: '#/components/responses/Problem'}
  /help-centers/{id}:
    put:
      operationId: updateHelpCenter
      summary: Edit a help center
      tags: [helpCenters]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HelpCenterInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HelpCenter'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteHelpCenter
      summary: Delete a help center
      description: >-
        Fails with `in_use` while an alert to it is being delivered. A center
        that past alerts refer to is archived.
      tags: [helpCenters]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /help-centers/{id}/test-sms:
    post:
      operationId: sendHelpCenterTestSms
      summary: Send a test SMS to a help center
      description: >-
        Fails with `test_sms_failed` if the gateway does not accept it.
      tags: [helpCenters]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum: [test_sms_failed]
    HelpCenterInput:
      type: object
      required: [name, lat, lon, phone, smsNumber]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        phone:
          type: string
          minLength: 1
          maxLength: 32
          description: A phone number or a short code.
        smsNumber:
          type: string
          minLength: 1
          maxLength: 32
          description: Stored as E.164.
        sourceId: {$ref: '#/components/schemas/Id'}
    HelpCenter:
      type: object
      required: [id, name, lat, lon, phone, smsNumber]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        phone: {type: string}
        smsNumber: {type: string}
        sourceId: {$ref: '#/components/schemas/Id'}
    HelpCenterList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HelpCenter'}}
