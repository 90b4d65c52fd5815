# Generated from server/api/parts by "npm run generate". Do not edit.
openapi: 3.0.3
info:
  title: Saaf API
  version: 1.0.0
  description: The API behind the Saaf phone app and dashboard. `x-roles` lists
    the roles that may call an operation; an operation with an empty `security`
    list is public. Errors are RFC 9457 problem documents with a stable `code`.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns the caller's stored 2xx response.
      schema:
        type: string
        minLength: 1
        maxLength: 128
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 512
    Limit:
      name: limit
      in: query
      description: The page size. The default is 50.
      schema:
        type: integer
        minimum: 1
        maximum: 200
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Id:
      type: string
      format: uuid
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    NextCursor:
      type: string
      nullable: true
      description: The cursor of the next page, or null on the last page.
    Role:
      type: string
      enum:
        - citizen
        - worker
        - supervisor
        - admin
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthenticated
        - forbidden
        - not_found
        - in_use
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - unavailable
        - internal
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_many
        - out_of_range
        - duplicate
    FieldError:
      type: object
      required:
        - field
        - code
      properties:
        field:
          type: string
          description: The parameter name, or the dotted path in the body.
        code:
          $ref: "#/components/schemas/FieldErrorCode"
        params:
          type: object
          additionalProperties: true
    Problem:
      type: object
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          $ref: "#/components/schemas/ErrorCode"
        detail:
          type: string
        params:
          type: object
          description: Values for the translated message, such as `distanceMeters`.
          additionalProperties: true
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
paths: {}
