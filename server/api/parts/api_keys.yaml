paths:
  /api-keys:
    get:
      operationId: listApiKeys
      summary: List the Open311 API keys, newest first
      tags: [apiKeys]
      x-roles: [admin]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApiKeyList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createApiKey
      summary: Issue an Open311 API key
      description: >-
        Only this response holds the key. It takes no Idempotency-Key, since a
        stored response would hold the key too.
      tags: [apiKeys]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ApiKeyInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/IssuedApiKey'}
        default: {$ref: '#/components/responses/Problem'}
  /api-keys/{id}:
    delete:
      operationId: revokeApiKey
      summary: Revoke an Open311 API key
      tags: [apiKeys]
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
    ApiKeyInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
    ApiKey:
      type: object
      required: [id, name, keyPrefix, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        keyPrefix: {type: string}
        createdAt: {type: string, format: date-time}
        lastUsedAt: {type: string, format: date-time}
        revokedAt: {type: string, format: date-time}
    IssuedApiKey:
      type: object
      required: [id, name, key]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        key: {type: string}
    ApiKeyList:
      type: object
      required: [items, discoveryUrl]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ApiKey'}}
        discoveryUrl:
          type: string
          description: The Open311 discovery document.
