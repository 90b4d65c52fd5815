paths:
  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Send a sign-in code by SMS or e-mail
      description: >-
        Known and unknown accounts get the same response. Errors:
        `validation_failed` (`destination` is `invalid` or
        `unsupported_country`), `rate_limited` (`retryAfterSeconds`),
        `otp_channel_unavailable` (`channel`) and `otp_send_failed`.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OtpRequest'}
      responses:
        '200':
          description: The gateway accepted the message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OtpChallenge'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchange a sign-in code for a session token
      description: >-
        The first sign-in creates a citizen account. Errors: `otp_incorrect`
        (422, `attemptsLeft`), `otp_expired` (422), `otp_attempts_exceeded`
        (429) and `account_suspended` (403).
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OtpVerification'}
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - otp_incorrect
        - otp_expired
        - otp_attempts_exceeded
        - otp_send_failed
        - otp_channel_unavailable
        - account_suspended
    FieldErrorCode:
      enum: [unsupported_country]
    Destination:
      type: string
      description: A phone number, as people type it, or an e-mail address.
      minLength: 1
      maxLength: 254
    OtpChannel:
      type: string
      enum: [sms, email]
    ClientKind:
      type: string
      description: A token lasts 30 days for `phone`, the default, and 12 hours for `dashboard`.
      enum: [phone, dashboard]
    OtpRequest:
      type: object
      required: [destination]
      properties:
        destination: {$ref: '#/components/schemas/Destination'}
        language: {$ref: '#/components/schemas/Language'}
    OtpChallenge:
      type: object
      required: [destination, channel, expiresInSeconds, resendAfterSeconds]
      properties:
        destination:
          type: string
          description: The E.164 number or the lower-case address.
        channel: {$ref: '#/components/schemas/OtpChannel'}
        expiresInSeconds: {type: integer}
        resendAfterSeconds: {type: integer}
    OtpVerification:
      type: object
      required: [destination, code]
      properties:
        destination: {$ref: '#/components/schemas/Destination'}
        code: {type: string, minLength: 6, maxLength: 6}
        client: {$ref: '#/components/schemas/ClientKind'}
    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: {type: string}
        expiresAt: {type: string, format: date-time}
        user: {$ref: '#/components/schemas/User'}
