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
      description: A reference, or a part of the address.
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
        - worker_not_assignable
        - merge_across_zones
        - media_invalid
        - media_expired
        - voice_note_too_long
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
paths:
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
      summary: Assign several reports, each in its own transaction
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
      summary: Reject several reports, each in its own transaction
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
      description: Each duplicate must be submitted or assigned, and in the same zone
        (422 `merge_across_zones`). Its task is cancelled, and its status
        follows this report from then on.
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
        "304":
          description: The cached copy is current.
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
