components:
  schemas:
    LiveAuthentication:
      type: object
      description: >-
        The first message on the WebSocket at `/live`, within 10 seconds of
        connecting. The server answers with a `ready` event, or closes with
        code 4401 if the token is invalid, expires or is revoked. After any
        other close, reconnect.
      required: [type, token]
      properties:
        type: {type: string, description: Always `authenticate`.}
        token: {type: string}
    LiveEventType:
      type: string
      description: >-
        `ready` follows authentication; refetch then, because events are not
        replayed. `notification` goes to its recipient, who
        then reads `/notifications/feed`. The others go to administrators, to
        the supervisors of `zoneId` (all of them if it is absent), and to the
        users that the change concerns.
      enum: [ready, notification, report_changed, alert_changed]
    LiveEvent:
      type: object
      description: A message from the server on `/live`, sent after the change commits.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/LiveEventType'}
        id: {$ref: '#/components/schemas/Id'}
        zoneId: {$ref: '#/components/schemas/Id'}
