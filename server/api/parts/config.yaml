paths:
  /config:
    get:
      operationId: getConfig
      summary: Get the deployment's public settings
      tags: [config]
      security: []
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublicConfig'}
        default: {$ref: '#/components/responses/Problem'}
  /health:
    get:
      operationId: getHealth
      summary: Check that the server process responds
      description: HEAD works too. The check touches no database.
      tags: [config]
      security: []
      responses:
        '204':
          description: The server responds.
        default: {$ref: '#/components/responses/Problem'}
  /ready:
    get:
      operationId: getReadiness
      summary: Check that the server can reach its database
      tags: [config]
      security: []
      responses:
        '204':
          description: The server can take requests.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    PublicConfig:
      type: object
      required:
        [timeZone, utcOffsetMinutes, emergencyNumber, publicUrl, otpChannels]
      properties:
        timeZone: {type: string, description: The IANA time zone.}
        utcOffsetMinutes:
          {type: integer, description: The current offset of `timeZone`.}
        emergencyNumber: {type: string}
        publicUrl:
          type: string
          description: The origin of the public pages, such as `/privacy` and `/delete-account`.
        otpChannels:
          type: array
          items: {$ref: '#/components/schemas/OtpChannel'}
        mapStyleUrl:
          {type: string, description: A MapLibre style for the dashboard.}
        supportEmail: {type: string}
