paths:
  /users:
    get:
      operationId: listUsers
      summary: List accounts, newest first
      tags: [users]
      x-roles: [admin]
      parameters:
        - name: search
          in: query
          description: Part of a name, phone number or e-mail address.
          schema: {type: string, maxLength: 254}
        - name: role
          in: query
          schema: {$ref: '#/components/schemas/Role'}
        - name: zoneId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of accounts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UserPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: registerUser
      summary: Register staff before their first sign-in
      description: A `destination` that has an account gets the field error `duplicate`.
      tags: [users]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserRegistration'}
      responses:
        '201':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
  /users/{id}:
    get:
      operationId: getUser
      summary: Get one account
      tags: [users]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateUser
      summary: Change an account's name, role, zones or suspension
      description: Demoting or suspending the last administrator gets 409 `last_admin`.
      tags: [users]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserUpdate'}
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteUser
      summary: Request the deletion of an account on its holder's behalf
      tags: [users]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The deletion is scheduled.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum: [last_admin]
    UserZoneIds:
      type: array
      description: The zones of a worker or supervisor. Other roles keep none.
      maxItems: 1000
      items: {$ref: '#/components/schemas/Id'}
    UserRegistration:
      type: object
      required: [destination, displayName, role, zoneIds]
      properties:
        destination: {$ref: '#/components/schemas/Destination'}
        displayName: {$ref: '#/components/schemas/DisplayName'}
        role: {$ref: '#/components/schemas/Role'}
        zoneIds: {$ref: '#/components/schemas/UserZoneIds'}
    UserUpdate:
      type: object
      required: [displayName, role, zoneIds, isSuspended]
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        role: {$ref: '#/components/schemas/Role'}
        zoneIds: {$ref: '#/components/schemas/UserZoneIds'}
        isSuspended: {type: boolean}
    UserPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/User'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
