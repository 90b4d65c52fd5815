paths:
  /reports:
    post:
      operationId: createReport
      summary: Submit a report
      description: >-
        Refused with 422 `outside_coverage`, `report_empty`, `pin_too_far` or
        `media_expired`.
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '201':
          description: The new report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/mine:
    get:
      operationId: listMyReports
      summary: List the reports that the caller wrote or follows, newest first
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportStatuses'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportList'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}:
    get:
      operationId: getReport
      summary: Get a report with its timeline
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/withdraw:
    post:
      operationId: withdrawReport
      summary: Withdraw a submitted report as its author
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The withdrawn report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/reopen:
    post:
      operationId: reopenReport
      summary: Reopen a resolved report as its author
      description: >-
        Refused with 409 `reopen_period_expired` after 7 days, and
        `reopen_limit_reached` after 3 reopens.
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReopenInput'}
      responses:
        '200':
          description: The reopened report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/confirm:
    post:
      operationId: confirmReport
      summary: Confirm as the author that a resolved report is fixed
      tags: [reports]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The confirmed report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - report_empty
        - pin_too_far
        - invalid_transition
        - reopen_period_expired
        - reopen_limit_reached
    NotificationKind:
      enum:
        - report_merged
        - report_escalated
        - task_released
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
      enum: [submitted, assigned, in_progress, resolved, rejected, withdrawn]
    ReportSource:
      type: string
      enum: [citizen, system, open311]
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
      enum: [copied_photo, far_from_task, mocked_location, missing_location]
    EscalationLevel:
      type: string
      enum: [supervisor, admin]
    ReportInput:
      type: object
      description: Needs a photo, a voice note or a description of 10 characters.
      required: [category, lat, lon]
      properties:
        category: {$ref: '#/components/schemas/ReportCategory'}
        description: {type: string, maxLength: 1000}
        photoUrls:
          type: array
          maxItems: 4
          items: {$ref: '#/components/schemas/MediaUrl'}
        voiceUrl: {$ref: '#/components/schemas/MediaUrl'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        fixLat: {$ref: '#/components/schemas/Latitude'}
        fixLon: {$ref: '#/components/schemas/Longitude'}
    ReopenInput:
      type: object
      properties:
        note: {type: string, maxLength: 500}
    StatusEvent:
      type: object
      required: [id, action, to, at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        action: {$ref: '#/components/schemas/ReportAction'}
        from: {$ref: '#/components/schemas/ReportStatus'}
        to: {$ref: '#/components/schemas/ReportStatus'}
        at: {type: string, format: date-time}
        note: {type: string}
        blockReason: {$ref: '#/components/schemas/BlockReason'}
        byName:
          type: string
          description: The staff member who acted. For supervisors and admins only.
        workerName:
          type: string
          description: The task's worker. For supervisors and admins only.
    ReportTask:
      type: object
      description: The report's latest task. For supervisors and admins only.
      required: [id, status, isAutomatic]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        status: {$ref: '#/components/schemas/TaskStatus'}
        isAutomatic: {type: boolean}
        workerId: {$ref: '#/components/schemas/Id'}
        workerName: {type: string}
        blockReason: {$ref: '#/components/schemas/BlockReason'}
        note: {type: string}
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
        id: {$ref: '#/components/schemas/Id'}
        reference: {type: string, example: 7K3M9Q}
        clientId:
          type: string
          description: The Idempotency-Key that created the report. For the author only.
        source: {$ref: '#/components/schemas/ReportSource'}
        facilityId: {$ref: '#/components/schemas/Id'}
        category: {$ref: '#/components/schemas/ReportCategory'}
        description: {type: string}
        photoUrls:
          type: array
          items: {$ref: '#/components/schemas/MediaUrl'}
        thumbnailUrl: {$ref: '#/components/schemas/MediaUrl'}
        voiceUrl: {$ref: '#/components/schemas/MediaUrl'}
        voiceDurationSeconds: {type: integer}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        address: {type: string}
        zoneId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        status: {$ref: '#/components/schemas/ReportStatus'}
        rejectReason: {type: string}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        assignedAt: {type: string, format: date-time}
        resolvedAt: {type: string, format: date-time}
        confirmedAt: {type: string, format: date-time}
        dueAt: {type: string, format: date-time}
        slaHours: {type: integer}
        resolutionSeconds: {type: integer}
        reopenCount: {type: integer}
        reopenDeadline:
          type: string
          format: date-time
          description: Present while the caller may reopen the report.
        beforePhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        afterPhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        affectedCount:
          type: integer
          description: The number of followers and merged reports, without the author.
        mergedIntoId: {$ref: '#/components/schemas/Id'}
        isAuthor: {type: boolean}
        isFollowing: {type: boolean}
        availableActions:
          type: array
          items: {$ref: '#/components/schemas/ReportAction'}
        task: {$ref: '#/components/schemas/ReportTask'}
        reviewReasons:
          type: array
          description: Present while the report is in the Review queue. For supervisors and admins only.
          items: {$ref: '#/components/schemas/ReviewReason'}
        escalationLevel: {$ref: '#/components/schemas/EscalationLevel'}
        timeline:
          type: array
          description: Oldest first. The complaint lists omit it.
          items: {$ref: '#/components/schemas/StatusEvent'}
        latePhotoUrls:
          type: array
          description: Photos of refused late task updates. For supervisors and admins only.
          items: {$ref: '#/components/schemas/MediaUrl'}
    ReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Report'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
