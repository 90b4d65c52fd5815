paths:
  /tasks:
    get:
      operationId: listTasks
      summary: List the caller's tasks, then the open tasks of their zones
      description: >-
        Returns every accepted and started task of the caller, then at most 200
        open tasks. Each group is nearest first, or earliest due first without
        `lat` and `lon`. The items are complete, so that they can be worked
        offline.
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - name: lat
          in: query
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: One page; `nextCursor` is null.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskList'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Get a task
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The task.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/accept:
    post:
      operationId: acceptTask
      summary: Accept an open task
      description: >-
        Refused with 409 `task_taken` or `task_cancelled`.
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AcceptTaskInput'}
      responses:
        '200':
          description: The accepted task.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/start:
    post:
      operationId: startTask
      summary: Start a task with a before-photo
      description: >-
        Refused with 422 `too_far_from_task` (`distanceMeters`,
        `maxDistanceMeters`) beyond 100 m, 422 `duplicate_photo`, and 409
        `task_taken` or `task_cancelled`.
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StartTaskInput'}
      responses:
        '200':
          description: The started task.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/complete:
    post:
      operationId: completeTask
      summary: Complete a task with an after-photo
      description: >-
        A missing fix, a fix beyond 100 m or a mocked one puts the report in the
        Review queue. The report still resolves.
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CompleteTaskInput'}
      responses:
        '200':
          description: The completed task.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/block:
    post:
      operationId: blockTask
      summary: Mark a task as blocked
      tags: [tasks]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BlockTaskInput'}
      responses:
        '200':
          description: The blocked task.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - task_taken
        - task_cancelled
        - too_far_from_task
        - duplicate_photo
    TaskStatus:
      type: string
      enum: [open, accepted, started, done, blocked, cancelled]
    TaskAction:
      type: string
      enum: [accept, start, complete, block]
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
      description: >-
        When the user acted, corrected by the client for its clock offset. The
        server limits it to the 7 days before receipt. The default is the time
        of receipt.
    TaskReport:
      type: object
      required:
        [
          reference,
          category,
          description,
          photoUrls,
          lat,
          lon,
          address,
          createdAt,
          dueAt,
          reopenCount,
          affectedCount,
        ]
      properties:
        reference: {type: string}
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
        facilityId: {$ref: '#/components/schemas/Id'}
        createdAt: {type: string, format: date-time}
        dueAt: {type: string, format: date-time}
        reopenCount: {type: integer}
        affectedCount: {type: integer}
    Task:
      type: object
      required:
        [id, reportId, zoneId, status, createdAt, availableActions, report]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        reportId: {$ref: '#/components/schemas/Id'}
        zoneId: {$ref: '#/components/schemas/Id'}
        workerId: {$ref: '#/components/schemas/Id'}
        status: {$ref: '#/components/schemas/TaskStatus'}
        beforePhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        afterPhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        note: {type: string}
        blockReason: {$ref: '#/components/schemas/BlockReason'}
        createdAt: {type: string, format: date-time}
        startDeadline:
          type: string
          format: date-time
          description: The task becomes open again unless it is started by then.
        startedAt: {type: string, format: date-time}
        doneAt: {type: string, format: date-time}
        distanceMeters: {type: integer}
        availableActions:
          type: array
          items: {$ref: '#/components/schemas/TaskAction'}
        report: {$ref: '#/components/schemas/TaskReport'}
    TaskList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Task'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    AcceptTaskInput:
      type: object
      description: An acceptance takes effect on receipt, whenever it was captured.
      properties:
        capturedAt: {$ref: '#/components/schemas/CapturedAt'}
    StartTaskInput:
      type: object
      description: '`lat` and `lon` are the fix taken with the photo.'
      required: [beforePhotoUrl, lat, lon]
      properties:
        beforePhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        isMocked: {type: boolean}
        capturedAt: {$ref: '#/components/schemas/CapturedAt'}
    CompleteTaskInput:
      type: object
      description: '`lat` and `lon` are the fix taken with the photo.'
      required: [afterPhotoUrl]
      properties:
        afterPhotoUrl: {$ref: '#/components/schemas/MediaUrl'}
        note: {type: string, maxLength: 500}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        isMocked: {type: boolean}
        capturedAt: {$ref: '#/components/schemas/CapturedAt'}
    BlockTaskInput:
      type: object
      description: The reason `other` needs a note.
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/BlockReason'}
        note: {type: string, maxLength: 500}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        capturedAt: {$ref: '#/components/schemas/CapturedAt'}
