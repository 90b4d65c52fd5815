paths:
  /me:
    get:
      operationId: getMe
      summary: Get the caller's profile
      tags: [account]
      x-roles: [citizen, worker, supervisor, admin]
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateMe
      summary: Change the caller's profile
      description: Absent fields keep their values.
      tags: [account]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200':
          description: The changed profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Request the deletion of the caller's data
      description: >-
        The caller's tokens stop working at once, and a job erases the data
        within 24 hours. The last administrator gets 409 `last_admin`.
      tags: [account]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The deletion is scheduled.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    Language:
      type: string
      enum: [en, hi, kn, mr, ta, bn]
    TextSize:
      type: string
      enum: [standard, large, largest]
    DisplayName:
      type: string
      maxLength: 80
    User:
      type: object
      required:
        - id
        - authSubject
        - role
        - displayName
        - language
        - highContrast
        - textSize
        - zoneIds
        - reminderHour
        - remindersEnabled
        - isSuspended
        - createdAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        authSubject:
          type: string
          description: The phone number or e-mail address that signs in.
        role: {$ref: '#/components/schemas/Role'}
        displayName: {$ref: '#/components/schemas/DisplayName'}
        phone: {type: string}
        email: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        highContrast: {type: boolean}
        textSize: {$ref: '#/components/schemas/TextSize'}
        homeAreaId: {$ref: '#/components/schemas/Id'}
        zoneIds:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        pushToken: {type: string}
        reminderHour: {type: integer, minimum: 0, maximum: 23}
        remindersEnabled: {type: boolean}
        isSuspended: {type: boolean}
        createdAt: {type: string, format: date-time}
        lastSignInAt: {type: string, format: date-time}
    ProfileUpdate:
      type: object
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        language: {$ref: '#/components/schemas/Language'}
        highContrast: {type: boolean}
        textSize: {$ref: '#/components/schemas/TextSize'}
        homeAreaId: {$ref: '#/components/schemas/Id'}
        pushToken: {type: string, maxLength: 512}
        reminderHour: {type: integer, minimum: 0, maximum: 23}
        remindersEnabled: {type: boolean}
