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
    ReportZoneIds:
      name: zoneId
      in: query
      description: Repeatable. The default is every zone in the caller's scope.
      schema:
        type: array
        maxItems: 500
        items:
          $ref: "#/components/schemas/Id"
    ReportStatuses:
      name: status
      in: query
      description: Repeatable.
      schema:
        type: array
        maxItems: 6
        items:
          $ref: "#/components/schemas/ReportStatus"
    ReportCategories:
      name: category
      in: query
      description: Repeatable.
      schema:
        type: array
        maxItems: 6
        items:
          $ref: "#/components/schemas/ReportCategory"
    ReportFromDate:
      name: from
      in: query
      description: The first day of `createdAt`, in the deployment's time zone.
      schema:
        type: string
        format: date
    ReportToDate:
      name: to
      in: query
      description: The last day of `createdAt`, inclusive, in the deployment's time zone.
      schema:
        type: string
        format: date
    ReportSearch:
      name: search
      in: query
      description: A reference, or words of the address. The last word can be incomplete.
      schema:
        type: string
        maxLength: 100
    ReportQueueName:
      name: queue
      in: query
      schema:
        $ref: "#/components/schemas/ReportQueue"
    ReportBoundingBox:
      name: bbox
      in: query
      description: "`west,south,east,north` in degrees. The east and north edges are
        exclusive."
      schema:
        type: string
        maxLength: 100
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
        - alert_limit_reached
        - help_center_required
        - otp_incorrect
        - otp_expired
        - otp_attempts_exceeded
        - otp_send_failed
        - otp_channel_unavailable
        - account_suspended
        - worker_not_assignable
        - merge_across_zones
        - test_sms_failed
        - file_format_unsupported
        - file_not_utf8
        - file_malformed
        - file_empty
        - file_too_many_rows
        - file_not_degrees
        - media_invalid
        - media_expired
        - voice_note_too_long
        - rating_limit_reached
        - facility_removed
        - report_empty
        - pin_too_far
        - invalid_transition
        - reopen_period_expired
        - reopen_limit_reached
        - shift_already_open
        - shift_not_open
        - task_taken
        - task_cancelled
        - too_far_from_task
        - duplicate_photo
        - last_admin
        - outside_coverage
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
        - unsupported_country
        - before_start
        - same_date
        - invalid_polygon
        - not_degrees
        - unknown_reference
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
    AlertChannel:
      type: string
      enum:
        - online
        - sms
    AlertStatus:
      type: string
      enum:
        - pending
        - sent
        - failed
        - acknowledged
      description: "`acknowledged` once a supervisor has, else the delivery status."
    AlertDeliveryStatus:
      type: string
      enum:
        - pending
        - sent
        - failed
    AlertInput:
      type: object
      description: Omit `lat` and `lon` if there has never been a fix. `helpCenterId`
        is used only then.
      properties:
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        accuracyM:
          type: number
          format: double
          minimum: 0
        isApproximate:
          type: boolean
          description: Whether the position is the last known fix.
        helpCenterId:
          $ref: "#/components/schemas/Id"
    Alert:
      type: object
      description: "`helpCenter` is absent, and delivery has failed, if the deployment
        has no help center."
      required:
        - id
        - isApproximate
        - channel
        - status
        - deliveryStatus
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        accuracyM:
          type: number
          format: double
        isApproximate:
          type: boolean
        helpCenterId:
          $ref: "#/components/schemas/Id"
        helpCenter:
          $ref: "#/components/schemas/HelpCenter"
        distanceMeters:
          type: number
          format: double
          description: From the caller to the help center.
        channel:
          $ref: "#/components/schemas/AlertChannel"
        status:
          $ref: "#/components/schemas/AlertStatus"
        deliveryStatus:
          $ref: "#/components/schemas/AlertDeliveryStatus"
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: When the gateway accepted the SMS.
        acknowledgedAt:
          type: string
          format: date-time
    AlertRecord:
      type: object
      required:
        - id
        - isApproximate
        - channel
        - status
        - deliveryStatus
        - createdAt
        - callerName
      properties:
        id:
          $ref: "#/components/schemas/Id"
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        accuracyM:
          type: number
          format: double
        isApproximate:
          type: boolean
        helpCenterId:
          $ref: "#/components/schemas/Id"
        helpCenter:
          $ref: "#/components/schemas/HelpCenter"
        distanceMeters:
          type: number
          format: double
          description: From the caller to the help center.
        channel:
          $ref: "#/components/schemas/AlertChannel"
        status:
          $ref: "#/components/schemas/AlertStatus"
        deliveryStatus:
          $ref: "#/components/schemas/AlertDeliveryStatus"
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: When the gateway accepted the SMS.
        acknowledgedAt:
          type: string
          format: date-time
        callerName:
          type: string
        callerPhone:
          type: string
        callerEmail:
          type: string
        zoneId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        address:
          type: string
        acknowledgedByName:
          type: string
    AlertTable:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - unacknowledgedCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AlertRecord"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
        unacknowledgedCount:
          type: integer
    ApiKeyInput:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
    ApiKey:
      type: object
      required:
        - id
        - name
        - keyPrefix
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        keyPrefix:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
        revokedAt:
          type: string
          format: date-time
    IssuedApiKey:
      type: object
      required:
        - id
        - name
        - key
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        key:
          type: string
    ApiKeyList:
      type: object
      required:
        - items
        - discoveryUrl
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ApiKey"
        discoveryUrl:
          type: string
          description: The Open311 discovery document.
    AreaInput:
      type: object
      required:
        - name
        - lat
        - lon
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
    Area:
      type: object
      required:
        - id
        - name
        - zoneId
        - zoneName
        - lat
        - lon
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        zoneId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
    AreaPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Area"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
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
      required:
        - id
        - action
        - details
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        action:
          $ref: "#/components/schemas/AuditAction"
        actorId:
          $ref: "#/components/schemas/Id"
        actorName:
          type: string
          description: Absent for the system and for a deleted account.
        targetId:
          $ref: "#/components/schemas/Id"
        targetName:
          type: string
          description: The name of the target, if it is an existing account.
        details:
          type: object
          description: Values of the action, such as `from` and `to`, or `type` and `name`.
          additionalProperties: true
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    Destination:
      type: string
      description: A phone number, as people type it, or an e-mail address.
      minLength: 1
      maxLength: 254
    OtpChannel:
      type: string
      enum:
        - sms
        - email
    ClientKind:
      type: string
      description: A token lasts 30 days for `phone`, the default, and 12 hours for
        `dashboard`.
      enum:
        - phone
        - dashboard
    OtpRequest:
      type: object
      required:
        - destination
      properties:
        destination:
          $ref: "#/components/schemas/Destination"
        language:
          $ref: "#/components/schemas/Language"
    OtpChallenge:
      type: object
      required:
        - destination
        - channel
        - expiresInSeconds
        - resendAfterSeconds
      properties:
        destination:
          type: string
          description: The E.164 number or the lower-case address.
        channel:
          $ref: "#/components/schemas/OtpChannel"
        expiresInSeconds:
          type: integer
        resendAfterSeconds:
          type: integer
    OtpVerification:
      type: object
      required:
        - destination
        - code
      properties:
        destination:
          $ref: "#/components/schemas/Destination"
        code:
          type: string
          minLength: 6
          maxLength: 6
        client:
          $ref: "#/components/schemas/ClientKind"
    Session:
      type: object
      required:
        - token
        - expiresAt
        - user
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        user:
          $ref: "#/components/schemas/User"
    CitationInput:
      type: object
      required:
        - title
        - issuer
        - publishedOn
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        issuer:
          type: string
          minLength: 1
          maxLength: 200
        publishedOn:
          type: string
          format: date
        reference:
          type: string
          maxLength: 500
          description: A URL or a document number.
    Citation:
      type: object
      required:
        - id
        - title
        - issuer
        - publishedOn
        - reference
      properties:
        id:
          $ref: "#/components/schemas/Id"
        title:
          type: string
        issuer:
          type: string
        publishedOn:
          type: string
          format: date
        reference:
          type: string
          description: A URL or a document number. It may be empty.
    CitationList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Citation"
    ReportQueue:
      type: string
      description: "`needs_action` is submitted or blocked. `overdue` and `reopened`
        hold unresolved reports only. `review` holds flagged resolutions."
      enum:
        - needs_action
        - overdue
        - blocked
        - reopened
        - review
    ReportPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - isTotalCountCapped
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Report"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
        isTotalCountCapped:
          type: boolean
          description: True when more than `totalCount` reports match.
    QueueCounts:
      type: object
      required:
        - needsAction
        - overdue
        - blocked
        - reopened
        - review
        - all
        - cap
      properties:
        needsAction:
          type: integer
        overdue:
          type: integer
        blocked:
          type: integer
        reopened:
          type: integer
        review:
          type: integer
        all:
          type: integer
        cap:
          type: integer
          description: A count equal to `cap` means at least that many.
    AssignInput:
      type: object
      description: Without `workerId`, any worker of the zone can accept the task.
      properties:
        workerId:
          $ref: "#/components/schemas/Id"
    RejectInput:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
    BulkAssignInput:
      type: object
      required:
        - reportIds
      properties:
        reportIds:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: "#/components/schemas/Id"
        workerId:
          $ref: "#/components/schemas/Id"
    BulkRejectInput:
      type: object
      required:
        - reportIds
        - reason
      properties:
        reportIds:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: "#/components/schemas/Id"
        reason:
          type: string
          minLength: 1
          maxLength: 500
    BulkResult:
      type: object
      required:
        - reportId
        - isSuccess
      properties:
        reportId:
          $ref: "#/components/schemas/Id"
        isSuccess:
          type: boolean
        code:
          $ref: "#/components/schemas/ErrorCode"
        params:
          type: object
          additionalProperties: true
    BulkResultList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BulkResult"
    MovePinInput:
      type: object
      required:
        - lat
        - lon
      properties:
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        note:
          type: string
          maxLength: 500
    AssignableWorker:
      type: object
      required:
        - id
        - displayName
        - isOnShift
        - activeTaskCount
        - isSuggested
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        isOnShift:
          type: boolean
        activeTaskCount:
          type: integer
        distanceMeters:
          type: integer
          description: From the worker's last shift or task event, while on shift.
        isSuggested:
          type: boolean
    AssignableWorkerList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AssignableWorker"
    PublicConfig:
      type: object
      required:
        - timeZone
        - utcOffsetMinutes
        - emergencyNumber
        - publicUrl
        - otpChannels
      properties:
        timeZone:
          type: string
          description: The IANA time zone.
        utcOffsetMinutes:
          type: integer
          description: The current offset of `timeZone`.
        emergencyNumber:
          type: string
        publicUrl:
          type: string
          description: The origin of the public pages, such as `/privacy` and
            `/delete-account`.
        otpChannels:
          type: array
          items:
            $ref: "#/components/schemas/OtpChannel"
        mapStyleUrl:
          type: string
          description: A MapLibre style for the dashboard.
        supportEmail:
          type: string
    NearbyReport:
      type: object
      required:
        - id
        - category
        - distanceMeters
        - createdAt
        - isAuthor
        - isFollowing
      properties:
        id:
          $ref: "#/components/schemas/Id"
        category:
          $ref: "#/components/schemas/ReportCategory"
        distanceMeters:
          type: integer
        createdAt:
          type: string
          format: date-time
        isAuthor:
          type: boolean
        isFollowing:
          type: boolean
    NearbyReportList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/NearbyReport"
    FollowInput:
      type: object
      description: The caller's pin, which must be within 50 m of the report.
      required:
        - lat
        - lon
      properties:
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
    MergeInput:
      type: object
      required:
        - duplicateIds
      properties:
        duplicateIds:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: "#/components/schemas/Id"
    FacilityType:
      type: string
      enum:
        - toilet
        - water_point
        - urinal
        - medical_booth
        - helpdesk
    AccessibilityFeature:
      type: string
      enum:
        - wheelchair
        - ramp
        - braille
        - female_attendant
    CleanlinessStatus:
      type: string
      enum:
        - clean
        - needs_attention
        - dirty
        - unknown
    FacilityInput:
      type: object
      required:
        - type
        - name
        - lat
        - lon
      properties:
        type:
          $ref: "#/components/schemas/FacilityType"
        name:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        hours:
          type: string
          maxLength: 200
        accessibility:
          type: array
          maxItems: 4
          uniqueItems: true
          items:
            $ref: "#/components/schemas/AccessibilityFeature"
        sourceId:
          $ref: "#/components/schemas/Id"
    FacilityStatusInput:
      type: object
      description: "`unknown` clears the manual status. So does the next rating."
      required:
        - cleanlinessStatus
      properties:
        cleanlinessStatus:
          $ref: "#/components/schemas/CleanlinessStatus"
    Facility:
      type: object
      required:
        - id
        - type
        - name
        - lat
        - lon
        - zoneId
        - hours
        - accessibility
        - cleanlinessStatus
        - avgRating
        - ratingCount
      properties:
        id:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/FacilityType"
        name:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        zoneId:
          $ref: "#/components/schemas/Id"
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items:
            $ref: "#/components/schemas/AccessibilityFeature"
        cleanlinessStatus:
          $ref: "#/components/schemas/CleanlinessStatus"
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount:
          type: integer
        sourceId:
          $ref: "#/components/schemas/Id"
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
    FacilityPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Facility"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    FacilityDetail:
      type: object
      required:
        - id
        - type
        - name
        - lat
        - lon
        - zoneId
        - hours
        - accessibility
        - cleanlinessStatus
        - avgRating
        - ratingCount
        - zoneName
        - comments
      properties:
        id:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/FacilityType"
        name:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        zoneId:
          $ref: "#/components/schemas/Id"
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items:
            $ref: "#/components/schemas/AccessibilityFeature"
        cleanlinessStatus:
          $ref: "#/components/schemas/CleanlinessStatus"
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount:
          type: integer
        sourceId:
          $ref: "#/components/schemas/Id"
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
        zoneName:
          type: string
        source:
          $ref: "#/components/schemas/Citation"
        comments:
          type: array
          items:
            $ref: "#/components/schemas/FacilityComment"
          description: The latest 10 that are not hidden.
        nextRatingAt:
          type: string
          format: date-time
          description: Present while the caller may not rate this facility again.
    FacilityRecord:
      type: object
      required:
        - id
        - type
        - name
        - lat
        - lon
        - zoneId
        - hours
        - accessibility
        - cleanlinessStatus
        - avgRating
        - ratingCount
        - zoneName
        - isStatusManual
        - publicUrl
      properties:
        id:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/FacilityType"
        name:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        zoneId:
          $ref: "#/components/schemas/Id"
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items:
            $ref: "#/components/schemas/AccessibilityFeature"
        cleanlinessStatus:
          $ref: "#/components/schemas/CleanlinessStatus"
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount:
          type: integer
        sourceId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        isStatusManual:
          type: boolean
        publicUrl:
          type: string
          description: The URL that the QR code of this facility holds.
        cleaningReportId:
          $ref: "#/components/schemas/Id"
    FacilityTable:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FacilityRecord"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    FacilityCluster:
      type: object
      required:
        - id
        - lat
        - lon
        - count
        - bounds
      properties:
        id:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        count:
          type: integer
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items:
            type: number
            format: double
          description: West, south, east and north of its members, in degrees.
    FacilityMap:
      type: object
      required:
        - facilities
        - clusters
      properties:
        facilities:
          type: array
          items:
            $ref: "#/components/schemas/Facility"
        clusters:
          type: array
          items:
            $ref: "#/components/schemas/FacilityCluster"
    HelpCenterInput:
      type: object
      required:
        - name
        - lat
        - lon
        - phone
        - smsNumber
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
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
        sourceId:
          $ref: "#/components/schemas/Id"
    HelpCenter:
      type: object
      required:
        - id
        - name
        - lat
        - lon
        - phone
        - smsNumber
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        phone:
          type: string
        smsNumber:
          type: string
        sourceId:
          $ref: "#/components/schemas/Id"
    HelpCenterList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HelpCenter"
    ImportKind:
      type: string
      enum:
        - zones
        - areas
        - facilities
        - help_centers
        - schedules
        - staff
    ImportField:
      type: string
      enum:
        - name
        - number
        - lat
        - lon
        - location
        - sla_hours
        - type
        - hours
        - wheelchair
        - ramp
        - braille
        - female_attendant
        - phone
        - sms_number
        - email
        - role
        - zone
        - area
        - weekday
        - start_time
        - waste_type
        - valid_from
        - valid_to
    ImportColumn:
      type: object
      required:
        - name
        - samples
      properties:
        name:
          type: string
        samples:
          type: array
          items:
            type: string
    ImportMapping:
      type: object
      description: The index in `columns` of each mapped ImportField.
      additionalProperties:
        type: integer
        minimum: 0
    ImportFile:
      type: object
      required:
        - id
        - rowCount
        - columns
        - fields
        - suggestedMapping
      properties:
        id:
          $ref: "#/components/schemas/Id"
        rowCount:
          type: integer
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        fields:
          type: array
          description: The fields that this kind of import reads from columns.
          items:
            $ref: "#/components/schemas/ImportField"
        suggestedMapping:
          $ref: "#/components/schemas/ImportMapping"
        sheetName:
          type: string
          description: The sheet that was read, if other sheets also hold data.
        unreadFromLine:
          type: integer
          description: The line from which the file is not JSON and was not read.
    ImportSettings:
      type: object
      required:
        - mapping
      properties:
        mapping:
          $ref: "#/components/schemas/ImportMapping"
        facilityType:
          $ref: "#/components/schemas/FacilityType"
        sourceId:
          $ref: "#/components/schemas/Id"
    ImportCounts:
      type: object
      required:
        - createdCount
        - updatedCount
        - skippedCount
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        skippedCount:
          type: integer
    ImportIssueCode:
      type: string
      enum:
        - missing_value
        - invalid_value
        - too_long
        - extra_cells
        - missing_location
        - not_degrees
        - swapped_coordinates
        - outside_coverage
        - not_a_point
        - not_a_polygon
        - unknown_reference
        - ambiguous_reference
        - ambiguous_date
        - duplicate_row
        - conflicting_accounts
        - protected_account
        - polygon_repaired
        - name_generated
        - name_repeated
        - location_repeated
        - value_ignored
        - default_type_used
    ImportIssue:
      type: object
      required:
        - row
        - name
        - code
        - isSkipped
      properties:
        row:
          type: integer
          description: The line or sheet row, or the position of the feature.
        name:
          type: string
        code:
          $ref: "#/components/schemas/ImportIssueCode"
        field:
          $ref: "#/components/schemas/ImportField"
        value:
          type: string
        isSkipped:
          type: boolean
          description: False for a warning about a row that is imported.
    ImportIssueCount:
      type: object
      required:
        - code
        - count
        - isSkipped
      properties:
        code:
          $ref: "#/components/schemas/ImportIssueCode"
        count:
          type: integer
        isSkipped:
          type: boolean
    ImportOutcome:
      type: string
      enum:
        - created
        - updated
        - skipped
    ImportRow:
      type: object
      required:
        - row
        - outcome
        - values
      properties:
        row:
          type: integer
        outcome:
          $ref: "#/components/schemas/ImportOutcome"
        values:
          type: object
          description: Each ImportField as it was understood.
          additionalProperties:
            type: string
        geometry:
          description: A GeoJSON geometry, simplified for display.
    ImportPreview:
      type: object
      required:
        - counts
        - issueCounts
        - issues
        - rows
      properties:
        counts:
          $ref: "#/components/schemas/ImportCounts"
        issueCounts:
          type: array
          items:
            $ref: "#/components/schemas/ImportIssueCount"
        issues:
          type: array
          description: The first 10,000 issues of each code.
          items:
            $ref: "#/components/schemas/ImportIssue"
        rows:
          type: array
          description: Every row, or an even sample of 12,000.
          items:
            $ref: "#/components/schemas/ImportRow"
    ImportProgress:
      type: object
      required:
        - percent
      properties:
        percent:
          type: integer
          minimum: 0
          maximum: 100
    LiveAuthentication:
      type: object
      description: The first message on the WebSocket at `/live`, within 10 seconds of
        connecting. The server answers with a `ready` event, or closes with code
        4401 if the token is invalid, expires or is revoked. After any other
        close, reconnect.
      required:
        - type
        - token
      properties:
        type:
          type: string
          description: Always `authenticate`.
        token:
          type: string
    LiveEventType:
      type: string
      description: "`ready` follows authentication; refetch then, because events are
        not replayed. `notification` goes to its recipient, who then reads
        `/notifications/feed`. The others go to administrators, to the
        supervisors of `zoneId` (all of them if it is absent), and to the users
        that the change concerns."
      enum:
        - ready
        - notification
        - report_changed
        - alert_changed
    LiveEvent:
      type: object
      description: A message from the server on `/live`, sent after the change commits.
      required:
        - type
      properties:
        type:
          $ref: "#/components/schemas/LiveEventType"
        id:
          $ref: "#/components/schemas/Id"
        zoneId:
          $ref: "#/components/schemas/Id"
    Language:
      type: string
      enum:
        - en
        - hi
        - kn
        - mr
        - ta
        - bn
    TextSize:
      type: string
      enum:
        - standard
        - large
        - largest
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
        id:
          $ref: "#/components/schemas/Id"
        authSubject:
          type: string
          description: The phone number or e-mail address that signs in.
        role:
          $ref: "#/components/schemas/Role"
        displayName:
          $ref: "#/components/schemas/DisplayName"
        phone:
          type: string
        email:
          type: string
        language:
          $ref: "#/components/schemas/Language"
        highContrast:
          type: boolean
        textSize:
          $ref: "#/components/schemas/TextSize"
        homeAreaId:
          $ref: "#/components/schemas/Id"
        zoneIds:
          type: array
          items:
            $ref: "#/components/schemas/Id"
        pushToken:
          type: string
        reminderHour:
          type: integer
          minimum: 0
          maximum: 23
        remindersEnabled:
          type: boolean
        isSuspended:
          type: boolean
        createdAt:
          type: string
          format: date-time
        lastSignInAt:
          type: string
          format: date-time
    ProfileUpdate:
      type: object
      properties:
        displayName:
          $ref: "#/components/schemas/DisplayName"
        language:
          $ref: "#/components/schemas/Language"
        highContrast:
          type: boolean
        textSize:
          $ref: "#/components/schemas/TextSize"
        homeAreaId:
          $ref: "#/components/schemas/Id"
        pushToken:
          type: string
          maxLength: 512
        reminderHour:
          type: integer
          minimum: 0
          maximum: 23
        remindersEnabled:
          type: boolean
    MediaUrl:
      type: string
      maxLength: 512
      description: "An absolute signed URL. It is constant for a day and valid for 2
        to 3 days. Its path identifies the file: cache by the path. An expired
        URL can still be attached. Append `&size=thumbnail` for a photo's
        thumbnail."
    MediaSize:
      type: string
      enum:
        - full
        - thumbnail
    MediaKind:
      type: string
      enum:
        - photo
        - voice
    MediaUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
    Media:
      type: object
      required:
        - id
        - kind
        - url
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/MediaKind"
        url:
          $ref: "#/components/schemas/MediaUrl"
    Rate:
      type: number
      format: double
      minimum: 0
      maximum: 1
      description: A fraction, omitted when its denominator is 0.
    Heatmap:
      type: object
      required:
        - cellSizeDegrees
        - reportCount
        - cells
      properties:
        cellSizeDegrees:
          type: number
          format: double
          description: A power of two, from 1/1024 up. It grows to keep the cells at most
            20,000.
        reportCount:
          type: integer
        cells:
          type: array
          items:
            $ref: "#/components/schemas/HeatmapCell"
    HeatmapCell:
      type: object
      description: The west and south edges are `x` and `y` times `cellSizeDegrees`.
      required:
        - x
        - y
        - count
      properties:
        x:
          type: integer
        y:
          type: integer
        count:
          type: integer
    StatusCounts:
      type: object
      required:
        - submitted
        - assigned
        - in_progress
        - resolved
        - rejected
        - withdrawn
      properties:
        submitted:
          type: integer
        assigned:
          type: integer
        in_progress:
          type: integer
        resolved:
          type: integer
        rejected:
          type: integer
        withdrawn:
          type: integer
    ReportSummary:
      type: object
      description: docs/metrics.md defines each figure.
      required:
        - reportCount
        - statusCounts
        - dueCount
        - metCount
        - overdueCount
        - everResolvedCount
        - reopenedCount
        - confirmedCount
      properties:
        reportCount:
          type: integer
        statusCounts:
          $ref: "#/components/schemas/StatusCounts"
        dueCount:
          type: integer
        metCount:
          type: integer
        overdueCount:
          type: integer
        everResolvedCount:
          type: integer
        reopenedCount:
          type: integer
        confirmedCount:
          type: integer
        complianceRate:
          $ref: "#/components/schemas/Rate"
        reopenRate:
          $ref: "#/components/schemas/Rate"
        confirmationRate:
          $ref: "#/components/schemas/Rate"
        rejectionRate:
          $ref: "#/components/schemas/Rate"
        medianResolutionSeconds:
          type: integer
          description: Omitted when nothing is resolved, and for a category.
    TrendInterval:
      type: string
      enum:
        - day
        - month
    TrendPoint:
      type: object
      required:
        - date
        - reportCount
        - resolvedCount
      properties:
        date:
          type: string
          format: date
          description: The first day of the interval.
        reportCount:
          type: integer
        resolvedCount:
          type: integer
          description: How many of this interval's reports are resolved.
        complianceRate:
          $ref: "#/components/schemas/Rate"
    ZoneMetrics:
      type: object
      required:
        - id
        - name
        - summary
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        summary:
          $ref: "#/components/schemas/ReportSummary"
    CategoryMetrics:
      type: object
      required:
        - category
        - summary
      properties:
        category:
          $ref: "#/components/schemas/ReportCategory"
        summary:
          $ref: "#/components/schemas/ReportSummary"
    Completions:
      type: object
      description: A worker's done tasks, and the authors' answers to them.
      required:
        - completedCount
        - confirmedCount
        - reopenedCount
      properties:
        completedCount:
          type: integer
        confirmedCount:
          type: integer
        reopenedCount:
          type: integer
        confirmationRate:
          $ref: "#/components/schemas/Rate"
        reopenRate:
          $ref: "#/components/schemas/Rate"
    WorkerMetrics:
      type: object
      required:
        - id
        - displayName
        - completions
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        completions:
          $ref: "#/components/schemas/Completions"
    ReportMetrics:
      type: object
      required:
        - generatedAt
        - summary
        - trendInterval
        - trend
        - zones
        - categories
      properties:
        generatedAt:
          type: string
          format: date-time
        summary:
          $ref: "#/components/schemas/ReportSummary"
        previousSummary:
          $ref: "#/components/schemas/ReportSummary"
        previousDayCount:
          type: integer
          description: "`previousSummary` covers this many days before `from`: the length
            of the period. Both are omitted without `from`."
        trendInterval:
          $ref: "#/components/schemas/TrendInterval"
        trend:
          type: array
          items:
            $ref: "#/components/schemas/TrendPoint"
        zones:
          type: array
          description: The zones that have a report, lowest compliance first.
          items:
            $ref: "#/components/schemas/ZoneMetrics"
        categories:
          type: array
          description: The categories that have a report, most reports first.
          items:
            $ref: "#/components/schemas/CategoryMetrics"
    WorkerRanking:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WorkerMetrics"
    CleanlinessCounts:
      type: object
      required:
        - clean
        - needs_attention
        - dirty
        - unknown
      properties:
        clean:
          type: integer
        needs_attention:
          type: integer
        dirty:
          type: integer
        unknown:
          type: integer
    FacilityTypeMetrics:
      type: object
      required:
        - type
        - facilityCount
        - ratingCount
      properties:
        type:
          $ref: "#/components/schemas/FacilityType"
        facilityCount:
          type: integer
        ratingCount:
          type: integer
        avgRating:
          type: number
          format: double
    RatedFacility:
      type: object
      required:
        - id
        - name
        - zoneName
        - ratingCount
        - avgRating
        - cleanlinessStatus
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        zoneName:
          type: string
        ratingCount:
          type: integer
        avgRating:
          type: number
          format: double
        cleanlinessStatus:
          $ref: "#/components/schemas/CleanlinessStatus"
    FacilityMetrics:
      type: object
      required:
        - facilityCount
        - ratingCount
        - statusCounts
        - types
        - lowestRated
      properties:
        facilityCount:
          type: integer
        ratingCount:
          type: integer
        avgRating:
          type: number
          format: double
        statusCounts:
          $ref: "#/components/schemas/CleanlinessCounts"
        types:
          type: array
          items:
            $ref: "#/components/schemas/FacilityTypeMetrics"
        lowestRated:
          type: array
          description: The 10 lowest averages among facilities with at least 3 ratings.
          items:
            $ref: "#/components/schemas/RatedFacility"
    AttendanceDay:
      type: object
      required:
        - date
        - presentCount
      properties:
        date:
          type: string
          format: date
        presentCount:
          type: integer
    AttendanceMetrics:
      type: object
      required:
        - workerCount
        - onShiftCount
        - days
      properties:
        workerCount:
          type: integer
        onShiftCount:
          type: integer
        attendanceRate:
          $ref: "#/components/schemas/Rate"
        days:
          type: array
          items:
            $ref: "#/components/schemas/AttendanceDay"
    NotificationKind:
      type: string
      description: Clients translate the kind with `params`. Kinds about a report or
        task have `reportId`, `reference` and `category`; kinds about a task
        have `taskId` too; kinds about an alert have `alertId`; kinds about a
        facility have `facilityId` and `facilityName`.
      enum:
        - report_assigned
        - report_in_progress
        - report_resolved
        - report_rejected
        - report_reopened
        - report_withdrawn
        - task_assigned
        - task_cancelled
        - alert_acknowledged
        - alert_escalated
        - facility_dirty
        - report_merged
        - report_escalated
        - task_released
    Notification:
      type: object
      required:
        - id
        - kind
        - params
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/NotificationKind"
        params:
          type: object
          additionalProperties: true
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - items
        - nextCursor
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        unreadCount:
          type: integer
    NotificationFeed:
      type: object
      required:
        - items
        - position
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        position:
          type: integer
          format: int64
        hasMore:
          type: boolean
    NotificationSelection:
      type: object
      properties:
        ids:
          type: array
          description: Absent means all of the caller's notifications.
          maxItems: 200
          items:
            $ref: "#/components/schemas/Id"
    RatingInput:
      type: object
      required:
        - stars
      properties:
        stars:
          type: integer
          minimum: 1
          maximum: 5
        comment:
          type: string
          maxLength: 500
        photoUrls:
          type: array
          maxItems: 2
          items:
            $ref: "#/components/schemas/MediaUrl"
          description: URLs returned by `POST /media`.
    Rating:
      type: object
      required:
        - id
        - facilityId
        - stars
        - photoUrls
        - createdAt
        - nextRatingAt
        - facility
      properties:
        id:
          $ref: "#/components/schemas/Id"
        facilityId:
          $ref: "#/components/schemas/Id"
        stars:
          type: integer
          minimum: 1
          maximum: 5
        comment:
          type: string
        photoUrls:
          type: array
          items:
            $ref: "#/components/schemas/MediaUrl"
        createdAt:
          type: string
          format: date-time
        nextRatingAt:
          type: string
          format: date-time
        facility:
          $ref: "#/components/schemas/Facility"
    FacilityComment:
      type: object
      required:
        - id
        - stars
        - comment
        - photoUrls
        - createdAt
        - isOwn
        - isFlagged
      properties:
        id:
          $ref: "#/components/schemas/Id"
        stars:
          type: integer
          minimum: 1
          maximum: 5
        comment:
          type: string
        photoUrls:
          type: array
          items:
            $ref: "#/components/schemas/MediaUrl"
        createdAt:
          type: string
          format: date-time
        isOwn:
          type: boolean
          description: Whether the caller wrote it.
        isFlagged:
          type: boolean
          description: Whether the caller flagged it.
    CommentFilter:
      type: string
      enum:
        - all
        - flagged
        - hidden
    CommentRecord:
      type: object
      required:
        - id
        - facilityId
        - facilityName
        - stars
        - comment
        - photoUrls
        - flagCount
        - isHidden
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        facilityId:
          $ref: "#/components/schemas/Id"
        facilityName:
          type: string
        authorId:
          $ref: "#/components/schemas/Id"
        stars:
          type: integer
          minimum: 1
          maximum: 5
        comment:
          type: string
        photoUrls:
          type: array
          items:
            $ref: "#/components/schemas/MediaUrl"
        flagCount:
          type: integer
          description: Flags since the last review.
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
    CommentTable:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CommentRecord"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    CommentVisibilityInput:
      type: object
      required:
        - isHidden
      properties:
        isHidden:
          type: boolean
    ReportCategory:
      type: string
      enum:
        - garbage_pile
        - overflowing_bin
        - dirty_toilet
        - water_leak
        - blocked_drain
        - other
    ReportStatus:
      type: string
      enum:
        - submitted
        - assigned
        - in_progress
        - resolved
        - rejected
        - withdrawn
    ReportSource:
      type: string
      enum:
        - citizen
        - system
        - open311
    ReportAction:
      type: string
      description: A step in a report's history, or one that the caller may take.
      enum:
        - submit
        - assign
        - reassign
        - start
        - complete
        - block
        - release
        - reject
        - withdraw
        - reopen
        - confirm
        - move_pin
        - merge
        - clear_review
    ReviewReason:
      type: string
      enum:
        - copied_photo
        - far_from_task
        - mocked_location
        - missing_location
    EscalationLevel:
      type: string
      enum:
        - supervisor
        - admin
    ReportInput:
      type: object
      description: Needs a photo, a voice note or a description of 10 characters.
      required:
        - category
        - lat
        - lon
      properties:
        category:
          $ref: "#/components/schemas/ReportCategory"
        description:
          type: string
          maxLength: 1000
        photoUrls:
          type: array
          maxItems: 4
          items:
            $ref: "#/components/schemas/MediaUrl"
        voiceUrl:
          $ref: "#/components/schemas/MediaUrl"
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        fixLat:
          $ref: "#/components/schemas/Latitude"
        fixLon:
          $ref: "#/components/schemas/Longitude"
    ReopenInput:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
    StatusEvent:
      type: object
      required:
        - id
        - action
        - to
        - at
      properties:
        id:
          $ref: "#/components/schemas/Id"
        action:
          $ref: "#/components/schemas/ReportAction"
        from:
          $ref: "#/components/schemas/ReportStatus"
        to:
          $ref: "#/components/schemas/ReportStatus"
        at:
          type: string
          format: date-time
        note:
          type: string
        blockReason:
          $ref: "#/components/schemas/BlockReason"
        byName:
          type: string
          description: The staff member who acted. For supervisors and admins only.
        workerName:
          type: string
          description: The task's worker. For supervisors and admins only.
    ReportTask:
      type: object
      description: The report's latest task. For supervisors and admins only.
      required:
        - id
        - status
        - isAutomatic
      properties:
        id:
          $ref: "#/components/schemas/Id"
        status:
          $ref: "#/components/schemas/TaskStatus"
        isAutomatic:
          type: boolean
        workerId:
          $ref: "#/components/schemas/Id"
        workerName:
          type: string
        blockReason:
          $ref: "#/components/schemas/BlockReason"
        note:
          type: string
        endDistanceMeters:
          type: integer
          description: The distance between the after-photo and the report.
    Report:
      type: object
      description: A follower receives no description, photos or voice note.
      required:
        - id
        - reference
        - source
        - category
        - description
        - photoUrls
        - lat
        - lon
        - address
        - zoneId
        - zoneName
        - status
        - createdAt
        - updatedAt
        - dueAt
        - slaHours
        - reopenCount
        - affectedCount
        - isAuthor
        - isFollowing
        - availableActions
      properties:
        id:
          $ref: "#/components/schemas/Id"
        reference:
          type: string
          example: 7K3M9Q
        clientId:
          type: string
          description: The Idempotency-Key that created the report. For the author only.
        source:
          $ref: "#/components/schemas/ReportSource"
        facilityId:
          $ref: "#/components/schemas/Id"
        category:
          $ref: "#/components/schemas/ReportCategory"
        description:
          type: string
        photoUrls:
          type: array
          items:
            $ref: "#/components/schemas/MediaUrl"
        thumbnailUrl:
          $ref: "#/components/schemas/MediaUrl"
        voiceUrl:
          $ref: "#/components/schemas/MediaUrl"
        voiceDurationSeconds:
          type: integer
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        address:
          type: string
        zoneId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        status:
          $ref: "#/components/schemas/ReportStatus"
        rejectReason:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        assignedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        confirmedAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        slaHours:
          type: integer
        resolutionSeconds:
          type: integer
        reopenCount:
          type: integer
        reopenDeadline:
          type: string
          format: date-time
          description: Present while the caller may reopen the report.
        beforePhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        afterPhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        affectedCount:
          type: integer
          description: The number of followers and merged reports, without the author.
        mergedIntoId:
          $ref: "#/components/schemas/Id"
        isAuthor:
          type: boolean
        isFollowing:
          type: boolean
        availableActions:
          type: array
          items:
            $ref: "#/components/schemas/ReportAction"
        task:
          $ref: "#/components/schemas/ReportTask"
        reviewReasons:
          type: array
          description: Present while the report is in the Review queue. For supervisors
            and admins only.
          items:
            $ref: "#/components/schemas/ReviewReason"
        escalationLevel:
          $ref: "#/components/schemas/EscalationLevel"
        timeline:
          type: array
          description: Oldest first. The complaint lists omit it.
          items:
            $ref: "#/components/schemas/StatusEvent"
        latePhotoUrls:
          type: array
          description: Photos of refused late task updates. For supervisors and admins only.
          items:
            $ref: "#/components/schemas/MediaUrl"
    ReportList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Report"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    WasteType:
      type: string
      enum:
        - wet
        - dry
        - mixed
        - hazardous
    Recurrence:
      type: string
      enum:
        - weekly
        - every_other_week
        - nth_weekday
      description: "`every_other_week` counts from the first matching weekday on or
        after `validFrom`."
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      description: HH:mm in the deployment's time zone.
    Collection:
      type: object
      description: "`movedFrom` and `reason` are present if a holiday change moved it
        to this day."
      required:
        - slotId
        - wasteType
        - startTime
        - startsAt
      properties:
        slotId:
          $ref: "#/components/schemas/Id"
        wasteType:
          $ref: "#/components/schemas/WasteType"
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        startsAt:
          type: string
          format: date-time
        movedFrom:
          type: string
          format: date
        reason:
          type: string
    CancelledCollection:
      type: object
      description: A collection that does not take place on its regular day.
      required:
        - slotId
        - wasteType
        - startTime
        - reason
      properties:
        slotId:
          $ref: "#/components/schemas/Id"
        wasteType:
          $ref: "#/components/schemas/WasteType"
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        movedTo:
          type: string
          format: date
        reason:
          type: string
    ScheduleDay:
      type: object
      required:
        - date
        - weekday
        - reminderBaseAt
        - collections
        - cancellations
      properties:
        date:
          type: string
          format: date
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        reminderBaseAt:
          type: string
          format: date-time
          description: 00:00 of the previous day. This day's reminder fires `reminderHour`
            hours later.
        collections:
          type: array
          items:
            $ref: "#/components/schemas/Collection"
        cancellations:
          type: array
          items:
            $ref: "#/components/schemas/CancelledCollection"
    Schedule:
      type: object
      required:
        - area
        - timeZone
        - days
        - sources
        - calendarUrl
      properties:
        area:
          $ref: "#/components/schemas/Area"
        timeZone:
          type: string
        days:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleDay"
          description: All 14 days, those without a collection included.
        sources:
          type: array
          items:
            $ref: "#/components/schemas/Citation"
        calendarUrl:
          type: string
          description: The public iCalendar feed of this area.
    CollectionSlotInput:
      type: object
      required:
        - areaId
        - weekday
        - startTime
        - wasteType
        - validFrom
      properties:
        areaId:
          $ref: "#/components/schemas/Id"
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        wasteType:
          $ref: "#/components/schemas/WasteType"
        recurrence:
          $ref: "#/components/schemas/Recurrence"
        weeksOfMonth:
          type: array
          maxItems: 5
          uniqueItems: true
          items:
            type: integer
            minimum: 1
            maximum: 5
          description: "For `nth_weekday`: 1 to 4, and 5 for the last one of the month."
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
        sourceId:
          $ref: "#/components/schemas/Id"
    CollectionSlot:
      type: object
      required:
        - id
        - areaId
        - areaName
        - zoneName
        - weekday
        - startTime
        - wasteType
        - recurrence
        - weeksOfMonth
        - validFrom
      properties:
        id:
          $ref: "#/components/schemas/Id"
        areaId:
          $ref: "#/components/schemas/Id"
        areaName:
          type: string
        zoneName:
          type: string
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        wasteType:
          $ref: "#/components/schemas/WasteType"
        recurrence:
          $ref: "#/components/schemas/Recurrence"
        weeksOfMonth:
          type: array
          maxItems: 5
          uniqueItems: true
          items:
            type: integer
            minimum: 1
            maximum: 5
          description: "For `nth_weekday`: 1 to 4, and 5 for the last one of the month."
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
        sourceId:
          $ref: "#/components/schemas/Id"
    CollectionSlotTable:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CollectionSlot"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    ScheduleChangeInput:
      type: object
      description: Cancels the collections of `date`, or moves them to `movedTo`. It
        applies to `areaId`, to `zoneId`, or with neither to the whole city. The
        narrowest change for a date wins.
      required:
        - date
        - reason
      properties:
        date:
          type: string
          format: date
        movedTo:
          type: string
          format: date
        reason:
          type: string
          minLength: 1
          maxLength: 120
        zoneId:
          $ref: "#/components/schemas/Id"
        areaId:
          $ref: "#/components/schemas/Id"
    ScheduleChange:
      type: object
      required:
        - id
        - date
        - reason
      properties:
        id:
          $ref: "#/components/schemas/Id"
        date:
          type: string
          format: date
        movedTo:
          type: string
          format: date
        reason:
          type: string
        zoneId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        areaId:
          $ref: "#/components/schemas/Id"
        areaName:
          type: string
    ScheduleChangeTable:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleChange"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    SetupChecklist:
      type: object
      required:
        - citationCount
        - zoneCount
        - areaCount
        - facilityCount
        - slotCount
        - helpCenterCount
        - supervisorCount
        - workerCount
      properties:
        citationCount:
          type: integer
        zoneCount:
          type: integer
        areaCount:
          type: integer
        facilityCount:
          type: integer
        slotCount:
          type: integer
        helpCenterCount:
          type: integer
        supervisorCount:
          type: integer
        workerCount:
          type: integer
    ShiftEventInput:
      type: object
      required:
        - lat
        - lon
      properties:
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        capturedAt:
          $ref: "#/components/schemas/CapturedAt"
    Shift:
      type: object
      required:
        - id
        - workerId
        - startAt
        - startLat
        - startLon
        - isAutoClosed
        - completedTaskCount
      properties:
        id:
          $ref: "#/components/schemas/Id"
        workerId:
          $ref: "#/components/schemas/Id"
        startAt:
          type: string
          format: date-time
        startLat:
          $ref: "#/components/schemas/Latitude"
        startLon:
          $ref: "#/components/schemas/Longitude"
        endAt:
          type: string
          format: date-time
        endLat:
          $ref: "#/components/schemas/Latitude"
        endLon:
          $ref: "#/components/schemas/Longitude"
        isAutoClosed:
          type: boolean
          description: True when the shift closed itself after 16 hours.
        completedTaskCount:
          type: integer
    ShiftList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Shift"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    TaskStatus:
      type: string
      enum:
        - open
        - accepted
        - started
        - done
        - blocked
        - cancelled
    TaskAction:
      type: string
      enum:
        - accept
        - start
        - complete
        - block
    BlockReason:
      type: string
      enum:
        - no_access
        - needs_equipment
        - needs_more_workers
        - unsafe
        - not_found
        - other
    CapturedAt:
      type: string
      format: date-time
      description: When the user acted, corrected by the client for its clock offset.
        The server limits it to the 7 days before receipt. The default is the
        time of receipt.
    TaskReport:
      type: object
      required:
        - reference
        - category
        - description
        - photoUrls
        - lat
        - lon
        - address
        - createdAt
        - dueAt
        - reopenCount
        - affectedCount
      properties:
        reference:
          type: string
        category:
          $ref: "#/components/schemas/ReportCategory"
        description:
          type: string
        photoUrls:
          type: array
          items:
            $ref: "#/components/schemas/MediaUrl"
        thumbnailUrl:
          $ref: "#/components/schemas/MediaUrl"
        voiceUrl:
          $ref: "#/components/schemas/MediaUrl"
        voiceDurationSeconds:
          type: integer
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        address:
          type: string
        facilityId:
          $ref: "#/components/schemas/Id"
        createdAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        reopenCount:
          type: integer
        affectedCount:
          type: integer
    Task:
      type: object
      required:
        - id
        - reportId
        - zoneId
        - status
        - createdAt
        - availableActions
        - report
      properties:
        id:
          $ref: "#/components/schemas/Id"
        reportId:
          $ref: "#/components/schemas/Id"
        zoneId:
          $ref: "#/components/schemas/Id"
        workerId:
          $ref: "#/components/schemas/Id"
        status:
          $ref: "#/components/schemas/TaskStatus"
        beforePhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        afterPhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        note:
          type: string
        blockReason:
          $ref: "#/components/schemas/BlockReason"
        createdAt:
          type: string
          format: date-time
        startDeadline:
          type: string
          format: date-time
          description: The task becomes open again unless it is started by then.
        startedAt:
          type: string
          format: date-time
        doneAt:
          type: string
          format: date-time
        distanceMeters:
          type: integer
        availableActions:
          type: array
          items:
            $ref: "#/components/schemas/TaskAction"
        report:
          $ref: "#/components/schemas/TaskReport"
    TaskList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Task"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    AcceptTaskInput:
      type: object
      description: An acceptance takes effect on receipt, whenever it was captured.
      properties:
        capturedAt:
          $ref: "#/components/schemas/CapturedAt"
    StartTaskInput:
      type: object
      description: "`lat` and `lon` are the fix taken with the photo."
      required:
        - beforePhotoUrl
        - lat
        - lon
      properties:
        beforePhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        isMocked:
          type: boolean
        capturedAt:
          $ref: "#/components/schemas/CapturedAt"
    CompleteTaskInput:
      type: object
      description: "`lat` and `lon` are the fix taken with the photo."
      required:
        - afterPhotoUrl
      properties:
        afterPhotoUrl:
          $ref: "#/components/schemas/MediaUrl"
        note:
          type: string
          maxLength: 500
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        isMocked:
          type: boolean
        capturedAt:
          $ref: "#/components/schemas/CapturedAt"
    BlockTaskInput:
      type: object
      description: The reason `other` needs a note.
      required:
        - reason
      properties:
        reason:
          $ref: "#/components/schemas/BlockReason"
        note:
          type: string
          maxLength: 500
        lat:
          $ref: "#/components/schemas/Latitude"
        lon:
          $ref: "#/components/schemas/Longitude"
        capturedAt:
          $ref: "#/components/schemas/CapturedAt"
    UserZoneIds:
      type: array
      description: The zones of a worker or supervisor. Other roles keep none.
      maxItems: 1000
      items:
        $ref: "#/components/schemas/Id"
    UserRegistration:
      type: object
      required:
        - destination
        - displayName
        - role
        - zoneIds
      properties:
        destination:
          $ref: "#/components/schemas/Destination"
        displayName:
          $ref: "#/components/schemas/DisplayName"
        role:
          $ref: "#/components/schemas/Role"
        zoneIds:
          $ref: "#/components/schemas/UserZoneIds"
    UserUpdate:
      type: object
      required:
        - displayName
        - role
        - zoneIds
        - isSuspended
      properties:
        displayName:
          $ref: "#/components/schemas/DisplayName"
        role:
          $ref: "#/components/schemas/Role"
        zoneIds:
          $ref: "#/components/schemas/UserZoneIds"
        isSuspended:
          type: boolean
    UserPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/User"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    Worker:
      type: object
      required:
        - id
        - displayName
        - zoneNames
        - presentDayCount
        - shiftSeconds
        - completions
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        zoneNames:
          type: array
          items:
            type: string
        onShiftSince:
          type: string
          format: date-time
        presentDayCount:
          type: integer
        shiftSeconds:
          type: integer
          description: The length of the shifts that the worker ended.
        completions:
          $ref: "#/components/schemas/Completions"
    WorkerPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Worker"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    WorkerShift:
      type: object
      required:
        - id
        - startAt
        - isAutoClosed
      properties:
        id:
          $ref: "#/components/schemas/Id"
        startAt:
          type: string
          format: date-time
        startAddress:
          type: string
          description: Omitted outside every zone.
        endAt:
          type: string
          format: date-time
        isAutoClosed:
          type: boolean
    WorkerShiftPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WorkerShift"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
        totalCount:
          type: integer
    PolygonType:
      type: string
      enum:
        - Polygon
        - MultiPolygon
    Polygon:
      type: object
      description: A GeoJSON Polygon or MultiPolygon in WGS 84 degrees.
      required:
        - type
        - coordinates
      properties:
        type:
          $ref: "#/components/schemas/PolygonType"
        coordinates:
          type: array
          minItems: 1
          items: {}
          x-go-type: json.RawMessage
    ZoneInput:
      type: object
      description: An omitted setting takes its default on create, and keeps its value
        on edit. `polygon` is required on create.
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        polygon:
          $ref: "#/components/schemas/Polygon"
        slaHours:
          type: integer
          minimum: 1
          maximum: 8760
          description: The default is 48.
        autoAssign:
          type: boolean
          description: Whether new reports are assigned automatically. The default is false.
        maxTasksPerWorker:
          type: integer
          minimum: 1
          maximum: 100
          description: The active tasks that automatic assignment gives one worker. The
            default is 5.
        startTimeoutMinutes:
          type: integer
          minimum: 5
          maximum: 10080
          description: When an automatically assigned task that was not started becomes
            open. The default is 120.
    ZoneSummary:
      type: object
      required:
        - id
        - name
        - slaHours
        - autoAssign
        - maxTasksPerWorker
        - startTimeoutMinutes
        - areaSquareMeters
        - bounds
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        slaHours:
          type: integer
        autoAssign:
          type: boolean
        maxTasksPerWorker:
          type: integer
        startTimeoutMinutes:
          type: integer
        areaSquareMeters:
          type: number
          format: double
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items:
            type: number
            format: double
          description: West, south, east and north, in degrees.
    ZoneList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ZoneSummary"
    Zone:
      type: object
      required:
        - id
        - name
        - slaHours
        - autoAssign
        - maxTasksPerWorker
        - startTimeoutMinutes
        - areaSquareMeters
        - bounds
        - polygon
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        slaHours:
          type: integer
        autoAssign:
          type: boolean
        maxTasksPerWorker:
          type: integer
        startTimeoutMinutes:
          type: integer
        areaSquareMeters:
          type: number
          format: double
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items:
            type: number
            format: double
          description: West, south, east and north, in degrees.
        polygon:
          $ref: "#/components/schemas/Polygon"
        wasRepaired:
          type: boolean
          description: "On create and edit: whether the submitted polygon was invalid."
    ZoneOutlineProperties:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
    ZoneOutline:
      type: object
      required:
        - type
        - geometry
        - properties
      properties:
        type:
          type: string
          description: Always `Feature`.
        geometry:
          $ref: "#/components/schemas/Polygon"
        properties:
          $ref: "#/components/schemas/ZoneOutlineProperties"
    ZoneOutlineCollection:
      type: object
      required:
        - type
        - features
      properties:
        type:
          type: string
          description: Always `FeatureCollection`.
        features:
          type: array
          items:
            $ref: "#/components/schemas/ZoneOutline"
    GeocodedPoint:
      type: object
      required:
        - zoneId
        - zoneName
        - address
      properties:
        zoneId:
          $ref: "#/components/schemas/Id"
        zoneName:
          type: string
        address:
          type: string
paths:
  /alerts:
    post:
      operationId: createAlert
      summary: Raise an emergency alert
      description: The alert starts as `pending`; poll it until `deliveryStatus` is
        `sent` or `failed`. A fourth alert in 10 minutes gets 429
        `alert_limit_reached` with `params.alertId` (the latest one) and
        `params.retryAt`. Without a position, a home area or `helpCenterId`, the
        answer is 422 `help_center_required`.
      tags:
        - alerts
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AlertInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: listAlerts
      summary: List alerts for the dashboard, newest first
      description: Supervisors get the alerts of their zones and those outside every zone.
      tags:
        - alerts
      x-roles:
        - supervisor
        - admin
      parameters:
        - name: isAcknowledged
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertTable"
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Get one of the caller's own alerts
      tags:
        - alerts
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{id}/acknowledge:
    post:
      operationId: acknowledgeAlert
      summary: Acknowledge an alert
      description: Acknowledging it again changes nothing.
      tags:
        - alerts
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertRecord"
        default:
          $ref: "#/components/responses/Problem"
  /api-keys:
    get:
      operationId: listApiKeys
      summary: List the Open311 API keys, newest first
      tags:
        - apiKeys
      x-roles:
        - admin
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiKeyList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createApiKey
      summary: Issue an Open311 API key
      description: Only this response holds the key. It takes no Idempotency-Key,
        since a stored response would hold the key too.
      tags:
        - apiKeys
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApiKeyInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedApiKey"
        default:
          $ref: "#/components/responses/Problem"
  /api-keys/{id}:
    delete:
      operationId: revokeApiKey
      summary: Revoke an Open311 API key
      tags:
        - apiKeys
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /areas:
    get:
      operationId: listAreas
      summary: List areas, nearest first with a position, else by name
      tags:
        - areas
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: search
          in: query
          description: Part of the area or zone name, in any case.
          schema:
            type: string
            maxLength: 100
        - name: zoneId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - name: lat
          in: query
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          schema:
            $ref: "#/components/schemas/Longitude"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AreaPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createArea
      summary: Create an area
      description: The center point sets the zone. A point outside every zone gets 422
        `outside_coverage`.
      tags:
        - areas
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AreaInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Area"
        default:
          $ref: "#/components/responses/Problem"
  /areas/{id}:
    get:
      operationId: getArea
      summary: Get an area
      tags:
        - areas
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Area"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateArea
      summary: Edit an area
      tags:
        - areas
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AreaInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Area"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteArea
      summary: Delete an area
      description: Fails with `in_use` while collection slots or residents refer to it.
      tags:
        - areas
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List the audit log, newest first
      tags:
        - audit
      x-roles:
        - admin
      parameters:
        - name: action
          in: query
          schema:
            $ref: "#/components/schemas/AuditAction"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Problem"
  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Send a sign-in code by SMS or e-mail
      description: "Known and unknown accounts get the same response. Errors:
        `validation_failed` (`destination` is `invalid` or
        `unsupported_country`), `rate_limited` (`retryAfterSeconds`),
        `otp_channel_unavailable` (`channel`) and `otp_send_failed`."
      tags:
        - auth
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OtpRequest"
      responses:
        "200":
          description: The gateway accepted the message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OtpChallenge"
        default:
          $ref: "#/components/responses/Problem"
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchange a sign-in code for a session token
      description: "The first sign-in creates a citizen account. Errors:
        `otp_incorrect` (422, `attemptsLeft`), `otp_expired` (422),
        `otp_attempts_exceeded` (429) and `account_suspended` (403)."
      tags:
        - auth
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OtpVerification"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /citations:
    get:
      operationId: listCitations
      summary: List the source citations, newest first
      tags:
        - citations
      security: []
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CitationList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createCitation
      summary: Create a citation
      tags:
        - citations
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CitationInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Citation"
        default:
          $ref: "#/components/responses/Problem"
  /citations/{id}:
    put:
      operationId: updateCitation
      summary: Edit a citation
      tags:
        - citations
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CitationInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Citation"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteCitation
      summary: Delete a citation
      description: Fails with `in_use` while facilities, collection slots or help
        centers cite it.
      tags:
        - citations
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /reports:
    get:
      operationId: listReports
      summary: List the reports of the caller's zones, newest first
      description: A report that was merged into another is not listed.
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportStatuses"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
        - $ref: "#/components/parameters/ReportSearch"
        - $ref: "#/components/parameters/ReportBoundingBox"
        - $ref: "#/components/parameters/ReportQueueName"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createReport
      summary: Submit a report
      description: Refused with 422 `outside_coverage`, `report_empty`, `pin_too_far`
        or `media_expired`.
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportInput"
      responses:
        "201":
          description: The new report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/queue-counts:
    get:
      operationId: getQueueCounts
      summary: Count the matching reports in each queue
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportStatuses"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
        - $ref: "#/components/parameters/ReportSearch"
        - $ref: "#/components/parameters/ReportBoundingBox"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QueueCounts"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/assign:
    post:
      operationId: assignReport
      summary: Assign or reassign a report
      description: Refused with 422 `worker_not_assignable` unless `workerId` is an
        active worker of the report's zone.
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignInput"
      responses:
        "200":
          description: The assigned report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/reject:
    post:
      operationId: rejectReport
      summary: Reject a report with a reason
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RejectInput"
      responses:
        "200":
          description: The rejected report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/bulk-assign:
    post:
      operationId: assignReports
      summary: Assign several reports, each independently of the others
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkAssignInput"
      responses:
        "200":
          description: One result per report, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkResultList"
        default:
          $ref: "#/components/responses/Problem"
  /reports/bulk-reject:
    post:
      operationId: rejectReports
      summary: Reject several reports, each independently of the others
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkRejectInput"
      responses:
        "200":
          description: One result per report, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkResultList"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/move-pin:
    post:
      operationId: moveReportPin
      summary: Correct the location of an unresolved report
      description: A move into another zone makes the active task an open task of that zone.
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MovePinInput"
      responses:
        "200":
          description: The report with its new address and zone.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/clear-review:
    post:
      operationId: clearReportReview
      summary: Remove a report from the Review queue
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The reviewed report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/workers:
    get:
      operationId: listAssignableWorkers
      summary: List the workers of a report's zone, best candidate first
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The workers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignableWorkerList"
        default:
          $ref: "#/components/responses/Problem"
  /facilities/{id}/cleaning-report:
    post:
      operationId: createCleaningReport
      summary: Create a system report and its cleaning task for a facility
      description: Returns the facility's unresolved system report if it has one.
      tags:
        - complaints
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "201":
          description: The assigned report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /config:
    get:
      operationId: getConfig
      summary: Get the deployment's public settings
      tags:
        - config
      security: []
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublicConfig"
        default:
          $ref: "#/components/responses/Problem"
  /health:
    get:
      operationId: getHealth
      summary: Check that the server process responds
      description: HEAD works too. The check touches no database.
      tags:
        - config
      security: []
      responses:
        "204":
          description: The server responds.
        default:
          $ref: "#/components/responses/Problem"
  /ready:
    get:
      operationId: getReadiness
      summary: Check that the server can reach its database
      tags:
        - config
      security: []
      responses:
        "204":
          description: The server can take requests.
        default:
          $ref: "#/components/responses/Problem"
  /reports/nearby:
    get:
      operationId: listNearbyReports
      summary: List unresolved reports of a category within 50 m, nearest first
      tags:
        - duplicates
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: category
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ReportCategory"
        - name: lat
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Longitude"
      responses:
        "200":
          description: At most 5 reports.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NearbyReportList"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/follow:
    post:
      operationId: followReport
      summary: Follow a nearby report ("Me too")
      tags:
        - duplicates
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FollowInput"
      responses:
        "200":
          description: The followed report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unfollowReport
      summary: Stop following a report
      tags:
        - duplicates
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The caller does not follow the report.
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/duplicates:
    get:
      operationId: listDuplicateReports
      summary: List the unresolved reports of the same category and zone within 50 m
      tags:
        - duplicates
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: At most 50 reports, nearest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportList"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/merge:
    post:
      operationId: mergeReports
      summary: Merge duplicates into this report
      description: Each duplicate must be unresolved, and in the same zone (422
        `merge_across_zones`). Its task is cancelled, and its status follows
        this report from then on.
      tags:
        - duplicates
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MergeInput"
      responses:
        "200":
          description: The report that remains.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /exports/reports.csv:
    get:
      operationId: exportReportsCsv
      summary: Stream the matching reports as CSV, oldest first
      description: Takes the filter of `listReports`, and is audited. docs/metrics.md
        lists the columns. A failure after the first byte aborts the connection.
      tags:
        - exports
      x-roles:
        - supervisor
        - admin
      x-timeout-seconds: 1800
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportStatuses"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
        - $ref: "#/components/parameters/ReportSearch"
        - $ref: "#/components/parameters/ReportBoundingBox"
        - $ref: "#/components/parameters/ReportQueueName"
      responses:
        "200":
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /exports/pdf:
    post:
      operationId: recordPdfExport
      summary: Record in the audit log a PDF that the dashboard built from the metrics
      tags:
        - exports
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
      responses:
        "204":
          description: Recorded.
        default:
          $ref: "#/components/responses/Problem"
  /facilities:
    get:
      operationId: listFacilities
      summary: List facilities, nearest first with a position, else by name
      description: There is no radius limit. Send the same position with each cursor.
      tags:
        - facilities
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: lat
          in: query
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          schema:
            $ref: "#/components/schemas/Longitude"
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items:
              $ref: "#/components/schemas/FacilityType"
        - name: wheelchair
          in: query
          description: If true, only wheelchair-accessible facilities.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FacilityPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createFacility
      summary: Create a facility
      description: The position sets the zone. A point outside every zone gets 422
        `outside_coverage`.
      tags:
        - facilities
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FacilityInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Facility"
        default:
          $ref: "#/components/responses/Problem"
  /facilities/map:
    get:
      operationId: getFacilityMap
      summary: Get the facilities in a viewport, clustered
      description: Returns about 100 markers at most, however many facilities the
        viewport holds. Cluster ids are stable while the map pans. `lat` and
        `lon` only add distances.
      tags:
        - facilities
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: minLat
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: minLon
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Longitude"
        - name: maxLat
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: maxLon
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Longitude"
        - name: lat
          in: query
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          schema:
            $ref: "#/components/schemas/Longitude"
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items:
              $ref: "#/components/schemas/FacilityType"
        - name: wheelchair
          in: query
          description: If true, only wheelchair-accessible facilities.
          schema:
            type: boolean
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FacilityMap"
        default:
          $ref: "#/components/responses/Problem"
  /facilities/table:
    get:
      operationId: listFacilityRecords
      summary: List facilities by name for the dashboard
      description: Supervisors get only their own zones.
      tags:
        - facilities
      x-roles:
        - supervisor
        - admin
      parameters:
        - name: search
          in: query
          description: Part of the name, in any case.
          schema:
            type: string
            maxLength: 100
        - name: zoneId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items:
              $ref: "#/components/schemas/FacilityType"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/CleanlinessStatus"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FacilityTable"
        default:
          $ref: "#/components/responses/Problem"
  /facilities/{id}:
    get:
      operationId: getFacility
      summary: Get a facility with its source and latest comments
      tags:
        - facilities
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: lat
          in: query
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          schema:
            $ref: "#/components/schemas/Longitude"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FacilityDetail"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateFacility
      summary: Edit a facility
      tags:
        - facilities
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FacilityInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Facility"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteFacility
      summary: Delete a facility
      description: Fails with `in_use` while it has an unresolved cleaning report. A
        facility with ratings is archived.
      tags:
        - facilities
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /facilities/{id}/status:
    put:
      operationId: setFacilityStatus
      summary: Set or clear the manual cleanliness status
      tags:
        - facilities
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FacilityStatusInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Facility"
        default:
          $ref: "#/components/responses/Problem"
  /help-centers:
    get:
      operationId: listHelpCenters
      summary: List every help center by name
      tags:
        - helpCenters
      security: []
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HelpCenterList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createHelpCenter
      summary: Create a help center
      tags:
        - helpCenters
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HelpCenterInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HelpCenter"
        default:
          $ref: "#/components/responses/Problem"
  /help-centers/{id}:
    put:
      operationId: updateHelpCenter
      summary: Edit a help center
      tags:
        - helpCenters
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HelpCenterInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HelpCenter"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteHelpCenter
      summary: Delete a help center
      description: Fails with `in_use` while an alert to it is being delivered. A
        center that past alerts refer to is archived.
      tags:
        - helpCenters
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /help-centers/{id}/test-sms:
    post:
      operationId: sendHelpCenterTestSms
      summary: Send a test SMS to a help center
      description: Fails with `test_sms_failed` if the gateway does not accept it.
      tags:
        - helpCenters
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /imports:
    post:
      operationId: uploadImport
      summary: Upload a data file and get its columns with a suggested mapping
      description: Accepts GeoJSON, KML, KMZ, CSV and XLSX, by the extension of
        `fileName`, up to 50 MB and 200,000 rows. The upload is kept for 24
        hours.
      tags:
        - imports
      x-roles:
        - admin
      x-max-body-bytes: 52428800
      x-timeout-seconds: 300
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ImportKind"
        - name: fileName
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 255
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "201":
          description: The file was read.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportFile"
        default:
          $ref: "#/components/responses/Problem"
  /imports/{id}/preview:
    post:
      operationId: previewImport
      summary: Check every row and change nothing
      tags:
        - imports
      x-roles:
        - admin
      x-timeout-seconds: 300
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportSettings"
      responses:
        "200":
          description: What a commit with these settings would do.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
        default:
          $ref: "#/components/responses/Problem"
  /imports/{id}/commit:
    post:
      operationId: commitImport
      summary: Write the valid rows in one transaction
      description: A row that matches a stored record updates it, so a repeated commit
        adds nothing.
      tags:
        - imports
      x-roles:
        - admin
      x-timeout-seconds: 300
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportSettings"
      responses:
        "200":
          description: The rows were written.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportCounts"
        default:
          $ref: "#/components/responses/Problem"
  /imports/{id}/progress:
    get:
      operationId: getImportProgress
      summary: Get the progress of a running commit
      tags:
        - imports
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportProgress"
        default:
          $ref: "#/components/responses/Problem"
  /me:
    get:
      operationId: getMe
      summary: Get the caller's profile
      tags:
        - account
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateMe
      summary: Change the caller's profile
      description: Absent fields keep their values.
      tags:
        - account
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileUpdate"
      responses:
        "200":
          description: The changed profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Request the deletion of the caller's data
      description: The caller's tokens stop working at once, and a job erases the data
        within 24 hours. The last administrator gets 409 `last_admin`.
      tags:
        - account
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The deletion is scheduled.
        default:
          $ref: "#/components/responses/Problem"
  /media:
    post:
      operationId: uploadMedia
      summary: Upload one photo or voice note
      description: "Takes one part named `file`: a JPEG or PNG photo, or AAC audio of
        at most 120 s in an MP4 container. The limit is 2 MiB. The type is
        detected from the content. Only the uploader can attach the file, and an
        unattached file expires after 7 days."
      tags:
        - media
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/MediaUpload"
      responses:
        "201":
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/Problem"
  /media/{id}:
    get:
      operationId: downloadMedia
      summary: Download a file by its signed URL
      tags:
        - media
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: expires
          in: query
          required: true
          schema:
            type: integer
            format: int64
        - name: signature
          in: query
          required: true
          schema:
            type: string
            maxLength: 64
        - name: size
          in: query
          schema:
            $ref: "#/components/schemas/MediaSize"
        - name: Range
          in: header
          schema:
            type: string
            maxLength: 64
      responses:
        "200":
          description: The file.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            audio/mp4:
              schema:
                type: string
                format: binary
        "206":
          description: The byte range that the `Range` header names.
        default:
          $ref: "#/components/responses/Problem"
  /heatmap:
    get:
      operationId: getHeatmap
      summary: Count the matching reports in each cell of a square grid
      tags:
        - metrics
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
      responses:
        "200":
          description: The cells that have a report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Heatmap"
        default:
          $ref: "#/components/responses/Problem"
  /metrics/reports:
    get:
      operationId: getReportMetrics
      summary: Summarize the matching reports
      tags:
        - metrics
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
      responses:
        "200":
          description: The metrics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportMetrics"
        default:
          $ref: "#/components/responses/Problem"
  /metrics/workers:
    get:
      operationId: getWorkerMetrics
      summary: List the 10 workers who completed the most tasks of the matching reports
      tags:
        - metrics
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportCategories"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
      responses:
        "200":
          description: The workers, most completions first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkerRanking"
        default:
          $ref: "#/components/responses/Problem"
  /metrics/facilities:
    get:
      operationId: getFacilityMetrics
      summary: Summarize the current ratings and cleanliness of facilities
      tags:
        - metrics
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
      responses:
        "200":
          description: The metrics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FacilityMetrics"
        default:
          $ref: "#/components/responses/Problem"
  /metrics/attendance:
    get:
      operationId: getAttendanceMetrics
      summary: Count the workers who started a shift on each day
      description: Covers at most the last 31 days of the period, from the first shift
        ever to today.
      tags:
        - metrics
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
      responses:
        "200":
          description: The metrics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttendanceMetrics"
        default:
          $ref: "#/components/responses/Problem"
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      tags:
        - notifications
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of notifications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/feed:
    get:
      operationId: getNotificationFeed
      summary: Get the unread notifications after a feed position, oldest first
      description: A notification gets its position after its transaction commits, so
        a client that persists `position` sees each one exactly once.
      tags:
        - notifications
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: after
          in: query
          description: The `position` of the previous response. The default is 0.
          schema:
            type: integer
            format: int64
            minimum: 0
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The notifications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationFeed"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read
      tags:
        - notifications
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationSelection"
      responses:
        "204":
          description: The notifications are read.
        default:
          $ref: "#/components/responses/Problem"
  /facilities/{id}/ratings:
    post:
      operationId: rateFacility
      summary: Rate the cleanliness of a facility
      description: A second rating within 24 hours gets 429 `rating_limit_reached`
        with `params.nextRatingAt`. A deleted facility gets 404
        `facility_removed`.
      tags:
        - ratings
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RatingInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Rating"
        default:
          $ref: "#/components/responses/Problem"
  /comments/{id}/flag:
    post:
      operationId: flagComment
      summary: Flag a rating comment for review
      description: The id is that of the rating. Flagging it again changes nothing.
      tags:
        - ratings
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /comments:
    get:
      operationId: listComments
      summary: List rating comments for moderation, newest first
      tags:
        - ratings
      x-roles:
        - admin
      parameters:
        - name: filter
          in: query
          description: The default is `all`.
          schema:
            $ref: "#/components/schemas/CommentFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommentTable"
        default:
          $ref: "#/components/responses/Problem"
  /comments/{id}/visibility:
    put:
      operationId: setCommentVisibility
      summary: Hide or keep a comment, and clear its flags
      tags:
        - ratings
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CommentVisibilityInput"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /reports/mine:
    get:
      operationId: listMyReports
      summary: List the reports that the caller wrote or follows, newest first
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportStatuses"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportList"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}:
    get:
      operationId: getReport
      summary: Get a report with its timeline
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/withdraw:
    post:
      operationId: withdrawReport
      summary: Withdraw a submitted report as its author
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The withdrawn report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/reopen:
    post:
      operationId: reopenReport
      summary: Reopen a resolved report as its author
      description: Refused with 409 `reopen_period_expired` after 7 days, and
        `reopen_limit_reached` after 3 reopens.
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: false
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReopenInput"
      responses:
        "200":
          description: The reopened report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}/confirm:
    post:
      operationId: confirmReport
      summary: Confirm as the author that a resolved report is fixed
      tags:
        - reports
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The confirmed report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Problem"
  /schedule:
    get:
      operationId: getSchedule
      summary: Get an area's collections for 14 days, starting today
      tags:
        - schedules
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: areaId
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Problem"
  /slots:
    get:
      operationId: listCollectionSlots
      summary: List collection slots by area, weekday and time
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - name: search
          in: query
          description: Part of the area name, in any case.
          schema:
            type: string
            maxLength: 100
        - name: areaId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - name: zoneId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CollectionSlotTable"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createCollectionSlot
      summary: Create a collection slot
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CollectionSlotInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CollectionSlot"
        default:
          $ref: "#/components/responses/Problem"
  /slots/{id}:
    put:
      operationId: updateCollectionSlot
      summary: Edit a collection slot
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CollectionSlotInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CollectionSlot"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteCollectionSlot
      summary: Delete a collection slot
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /schedule-changes:
    get:
      operationId: listScheduleChanges
      summary: List holiday changes, latest date first
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleChangeTable"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createScheduleChange
      summary: Create a holiday change
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleChangeInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleChange"
        default:
          $ref: "#/components/responses/Problem"
  /schedule-changes/{id}:
    put:
      operationId: updateScheduleChange
      summary: Edit a holiday change
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleChangeInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleChange"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteScheduleChange
      summary: Delete a holiday change
      tags:
        - schedules
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
  /setup:
    get:
      operationId: getSetupChecklist
      summary: Count what a new deployment needs
      tags:
        - setup
      x-roles:
        - admin
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupChecklist"
        default:
          $ref: "#/components/responses/Problem"
  /shifts:
    get:
      operationId: listMyShifts
      summary: List the caller's shifts of the last 30 days, newest first
      tags:
        - shifts
      x-roles:
        - worker
      responses:
        "200":
          description: One page; `nextCursor` is null. The open shift has no `endAt`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftList"
        default:
          $ref: "#/components/responses/Problem"
  /shifts/start:
    post:
      operationId: startShift
      summary: Start a shift
      description: Refused with 409 `shift_already_open`.
      tags:
        - shifts
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftEventInput"
      responses:
        "201":
          description: The open shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Problem"
  /shifts/end:
    post:
      operationId: endShift
      summary: End the open shift
      description: Refused with 409 `shift_not_open`. An end that was captured before
        the shift closed itself replaces the automatic end.
      tags:
        - shifts
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftEventInput"
      responses:
        "200":
          description: The ended shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Problem"
  /tasks:
    get:
      operationId: listTasks
      summary: List the caller's tasks, then the open tasks of their zones
      description: Returns every accepted and started task of the caller, then at most
        200 open tasks. Each group is nearest first, or earliest due first
        without `lat` and `lon`. The items are complete, so that they can be
        worked offline.
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - name: lat
          in: query
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          schema:
            $ref: "#/components/schemas/Longitude"
      responses:
        "200":
          description: One page; `nextCursor` is null.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskList"
        default:
          $ref: "#/components/responses/Problem"
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Get a task
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Problem"
  /tasks/{id}/accept:
    post:
      operationId: acceptTask
      summary: Accept an open task
      description: Refused with 409 `task_taken` or `task_cancelled`.
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: false
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcceptTaskInput"
      responses:
        "200":
          description: The accepted task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Problem"
  /tasks/{id}/start:
    post:
      operationId: startTask
      summary: Start a task with a before-photo
      description: Refused with 422 `too_far_from_task` (`distanceMeters`,
        `maxDistanceMeters`) beyond 100 m, 422 `duplicate_photo`, and 409
        `task_taken` or `task_cancelled`.
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StartTaskInput"
      responses:
        "200":
          description: The started task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Problem"
  /tasks/{id}/complete:
    post:
      operationId: completeTask
      summary: Complete a task with an after-photo
      description: A missing fix, a fix beyond 100 m or a mocked one puts the report
        in the Review queue. The report still resolves.
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompleteTaskInput"
      responses:
        "200":
          description: The completed task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Problem"
  /tasks/{id}/block:
    post:
      operationId: blockTask
      summary: Mark a task as blocked
      tags:
        - tasks
      x-roles:
        - worker
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BlockTaskInput"
      responses:
        "200":
          description: The blocked task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Problem"
  /users:
    get:
      operationId: listUsers
      summary: List accounts, newest first
      tags:
        - users
      x-roles:
        - admin
      parameters:
        - name: search
          in: query
          description: Part of a name, phone number or e-mail address.
          schema:
            type: string
            maxLength: 254
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/Role"
        - name: zoneId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of accounts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: registerUser
      summary: Register staff before their first sign-in
      description: A `destination` that has an account gets the field error `duplicate`.
      tags:
        - users
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserRegistration"
      responses:
        "201":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
  /users/{id}:
    get:
      operationId: getUser
      summary: Get one account
      tags:
        - users
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateUser
      summary: Change an account's name, role, zones or suspension
      description: Demoting or suspending the last administrator gets 409 `last_admin`.
      tags:
        - users
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The changed account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteUser
      summary: Request the deletion of an account on its holder's behalf
      tags:
        - users
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The deletion is scheduled.
        default:
          $ref: "#/components/responses/Problem"
  /workers:
    get:
      operationId: listWorkers
      summary: List the active workers of the caller's zones by name, with their work
        in a period
      tags:
        - workers
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/ReportZoneIds"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
        - name: search
          in: query
          description: A part of the name.
          schema:
            type: string
            maxLength: 100
        - name: isOnShift
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkerPage"
        default:
          $ref: "#/components/responses/Problem"
  /workers/{id}/shifts:
    get:
      operationId: listWorkerShifts
      summary: List the shifts that a worker started in a period, newest first
      tags:
        - workers
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ReportFromDate"
        - $ref: "#/components/parameters/ReportToDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkerShiftPage"
        default:
          $ref: "#/components/responses/Problem"
  /zones:
    get:
      operationId: listZones
      summary: List the zones by name, without polygons
      description: Supervisors and workers get only their own zones.
      tags:
        - zones
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ZoneList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createZone
      x-max-body-bytes: 4194304
      summary: Create a zone
      description: Z coordinates are dropped and an invalid polygon is repaired. Areas
        and facilities move to the smallest zone that covers them.
      tags:
        - zones
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ZoneInput"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Zone"
        default:
          $ref: "#/components/responses/Problem"
  /zones/{id}:
    put:
      operationId: updateZone
      x-max-body-bytes: 4194304
      summary: Edit a zone
      tags:
        - zones
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ZoneInput"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Zone"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteZone
      summary: Delete a zone
      description: Fails with `in_use` while staff, unresolved reports, or areas or
        facilities that no other zone covers refer to it. A zone that only
        history refers to is archived.
      tags:
        - zones
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: getZone
      summary: Get a zone with its full polygon
      tags:
        - zones
      x-roles:
        - supervisor
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Zone"
        default:
          $ref: "#/components/responses/Problem"
  /zones/outlines:
    get:
      operationId: listZoneOutlines
      summary: Get simplified zone outlines as GeoJSON
      description: Supervisors and workers get only their own zones.
      tags:
        - zones
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ZoneOutlineCollection"
        default:
          $ref: "#/components/responses/Problem"
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      summary: Get the zone and address label of a point
      description: A point outside every zone gets 422 `outside_coverage`.
      tags:
        - zones
      x-roles:
        - citizen
        - worker
        - supervisor
        - admin
      parameters:
        - name: lat
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Latitude"
        - name: lon
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Longitude"
      responses:
        "200":
          description: OK.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GeocodedPoint"
        default:
          $ref: "#/components/responses/Problem"
