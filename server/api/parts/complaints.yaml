paths:
  /reports:
    get:
      operationId: listReports
      summary: List the reports of the caller's zones, newest first
      description: >-
        A report that was merged into another is not listed.
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportStatuses'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
        - $ref: '#/components/parameters/ReportSearch'
        - $ref: '#/components/parameters/ReportBoundingBox'
        - $ref: '#/components/parameters/ReportQueueName'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportPage'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/queue-counts:
    get:
      operationId: getQueueCounts
      summary: Count the matching reports in each queue
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportStatuses'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
        - $ref: '#/components/parameters/ReportSearch'
        - $ref: '#/components/parameters/ReportBoundingBox'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QueueCounts'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/assign:
    post:
      operationId: assignReport
      summary: Assign or reassign a report
      description: >-
        Refused with 422 `worker_not_assignable` unless `workerId` is an active
        worker of the report's zone.
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignInput'}
      responses:
        '200':
          description: The assigned report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/reject:
    post:
      operationId: rejectReport
      summary: Reject a report with a reason
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RejectInput'}
      responses:
        '200':
          description: The rejected report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/bulk-assign:
    post:
      operationId: assignReports
      summary: Assign several reports, each independently of the others
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BulkAssignInput'}
      responses:
        '200':
          description: One result per report, in request order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkResultList'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/bulk-reject:
    post:
      operationId: rejectReports
      summary: Reject several reports, each independently of the others
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BulkRejectInput'}
      responses:
        '200':
          description: One result per report, in request order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkResultList'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/move-pin:
    post:
      operationId: moveReportPin
      summary: Correct the location of an unresolved report
      description: >-
        A move into another zone makes the active task an open task of that
        zone.
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MovePinInput'}
      responses:
        '200':
          description: The report with its new address and zone.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/clear-review:
    post:
      operationId: clearReportReview
      summary: Remove a report from the Review queue
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The reviewed report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/workers:
    get:
      operationId: listAssignableWorkers
      summary: List the workers of a report's zone, best candidate first
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The workers.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignableWorkerList'}
        default: {$ref: '#/components/responses/Problem'}
  /facilities/{id}/cleaning-report:
    post:
      operationId: createCleaningReport
      summary: Create a system report and its cleaning task for a facility
      description: >-
        Returns the facility's unresolved system report if it has one.
      tags: [complaints]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The assigned report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
components:
  parameters:
    ReportZoneIds:
      name: zoneId
      in: query
      description: Repeatable. The default is every zone in the caller's scope.
      schema:
        type: array
        maxItems: 500
        items: {$ref: '#/components/schemas/Id'}
    ReportStatuses:
      name: status
      in: query
      description: Repeatable.
      schema:
        type: array
        maxItems: 6
        items: {$ref: '#/components/schemas/ReportStatus'}
    ReportCategories:
      name: category
      in: query
      description: Repeatable.
      schema:
        type: array
        maxItems: 6
        items: {$ref: '#/components/schemas/ReportCategory'}
    ReportFromDate:
      name: from
      in: query
      description: The first day of `createdAt`, in the deployment's time zone.
      schema: {type: string, format: date}
    ReportToDate:
      name: to
      in: query
      description: The last day of `createdAt`, inclusive, in the deployment's time zone.
      schema: {type: string, format: date}
    ReportSearch:
      name: search
      in: query
      description: A reference, or words of the address. The last word can be incomplete.
      schema: {type: string, maxLength: 100}
    ReportQueueName:
      name: queue
      in: query
      schema: {$ref: '#/components/schemas/ReportQueue'}
    ReportBoundingBox:
      name: bbox
      in: query
      description: >-
        `west,south,east,north` in degrees. The east and north edges are
        exclusive.
      schema: {type: string, maxLength: 100}
  schemas:
    ErrorCode:
      enum:
        - worker_not_assignable
    ReportQueue:
      type: string
      description: >-
        `needs_action` is submitted or blocked. `overdue` and `reopened` hold
        unresolved reports only. `review` holds flagged resolutions.
      enum: [needs_action, overdue, blocked, reopened, review]
    ReportPage:
      type: object
      required: [items, nextCursor, totalCount, isTotalCountCapped]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Report'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
        isTotalCountCapped:
          type: boolean
          description: True when more than `totalCount` reports match.
    QueueCounts:
      type: object
      required: [needsAction, overdue, blocked, reopened, review, all, cap]
      properties:
        needsAction: {type: integer}
        overdue: {type: integer}
        blocked: {type: integer}
        reopened: {type: integer}
        review: {type: integer}
        all: {type: integer}
        cap:
          type: integer
          description: A count equal to `cap` means at least that many.
    AssignInput:
      type: object
      description: Without `workerId`, any worker of the zone can accept the task.
      properties:
        workerId: {$ref: '#/components/schemas/Id'}
    RejectInput:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 500}
    BulkAssignInput:
      type: object
      required: [reportIds]
      properties:
        reportIds:
          type: array
          minItems: 1
          maxItems: 200
          items: {$ref: '#/components/schemas/Id'}
        workerId: {$ref: '#/components/schemas/Id'}
    BulkRejectInput:
      type: object
      required: [reportIds, reason]
      properties:
        reportIds:
          type: array
          minItems: 1
          maxItems: 200
          items: {$ref: '#/components/schemas/Id'}
        reason: {type: string, minLength: 1, maxLength: 500}
    BulkResult:
      type: object
      required: [reportId, isSuccess]
      properties:
        reportId: {$ref: '#/components/schemas/Id'}
        isSuccess: {type: boolean}
        code: {$ref: '#/components/schemas/ErrorCode'}
        params: {type: object, additionalProperties: true}
    BulkResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/BulkResult'}
    MovePinInput:
      type: object
      required: [lat, lon]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        note: {type: string, maxLength: 500}
    AssignableWorker:
      type: object
      required: [id, displayName, isOnShift, activeTaskCount, isSuggested]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        isOnShift: {type: boolean}
        activeTaskCount: {type: integer}
        distanceMeters:
          type: integer
          description: From the worker's last shift or task event, while on shift.
        isSuggested: {type: boolean}
    AssignableWorkerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/AssignableWorker'}
