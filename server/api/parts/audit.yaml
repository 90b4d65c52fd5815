paths:
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List the audit log, newest first
      tags: [audit]
      x-roles: [admin]
      parameters:
        - name: action
          in: query
          schema: {$ref: '#/components/schemas/AuditAction'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuditEntryPage'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    AuditAction:
      type: string
      enum:
        - user_registered
        - role_changed
        - zones_changed
        - user_suspended
        - user_reinstated
        - deletion_requested
        - user_deleted
        - data_exported
        - data_imported
        - record_deleted
        - comment_hidden
        - comment_restored
        - api_key_created
        - api_key_revoked
    AuditEntry:
      type: object
      required: [id, action, details, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        action: {$ref: '#/components/schemas/AuditAction'}
        actorId: {$ref: '#/components/schemas/Id'}
        actorName:
          type: string
          description: Absent for the system and for a deleted account.
        targetId: {$ref: '#/components/schemas/Id'}
        targetName:
          type: string
          description: The name of the target, if it is an existing account.
        details:
          type: object
          description: Values of the action, such as `from` and `to`, or `type` and `name`.
          additionalProperties: true
        createdAt: {type: string, format: date-time}
    AuditEntryPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/AuditEntry'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
