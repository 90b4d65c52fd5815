paths:
  /schedule:
    get:
      operationId: getSchedule
      summary: Get an area's collections for 14 days, starting today
      tags: [schedules]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: areaId
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Id'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Schedule'}
        default: {$ref: '#/components/responses/Problem'}
  /slots:
    get:
      operationId: listCollectionSlots
      summary: List collection slots by area, weekday and time
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - name: search
          in: query
          description: Part of the area name, in any case.
          schema: {type: string, maxLength: 100}
        - name: areaId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: zoneId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CollectionSlotTable'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createCollectionSlot
      summary: Create a collection slot
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CollectionSlotInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CollectionSlot'}
        default: {$ref: '#/components/responses/Problem'}
  /slots/{id}:
    put:
      operationId: updateCollectionSlot
      summary: Edit a collection slot
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CollectionSlotInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CollectionSlot'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteCollectionSlot
      summary: Delete a collection slot
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /schedule-changes:
    get:
      operationId: listScheduleChanges
      summary: List holiday changes, latest date first
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScheduleChangeTable'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createScheduleChange
      summary: Create a holiday change
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScheduleChangeInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScheduleChange'}
        default: {$ref: '#/components/responses/Problem'}
  /schedule-changes/{id}:
    put:
      operationId: updateScheduleChange
      summary: Edit a holiday change
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScheduleChangeInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScheduleChange'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteScheduleChange
      summary: Delete a holiday change
      tags: [schedules]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    FieldErrorCode:
      enum: [before_start, same_date]
    WasteType: {type: string, enum: [wet, dry, mixed, hazardous]}
    Recurrence:
      type: string
      enum: [weekly, every_other_week, nth_weekday]
      description: >-
        `every_other_week` counts from the first matching weekday on or after
        `validFrom`.
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      description: HH:mm in the deployment's time zone.
    Collection:
      type: object
      description: >-
        `movedFrom` and `reason` are present if a holiday change moved it to
        this day.
      required: [slotId, wasteType, startTime, startsAt]
      properties:
        slotId: {$ref: '#/components/schemas/Id'}
        wasteType: {$ref: '#/components/schemas/WasteType'}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        startsAt: {type: string, format: date-time}
        movedFrom: {type: string, format: date}
        reason: {type: string}
    CancelledCollection:
      type: object
      description: A collection that does not take place on its regular day.
      required: [slotId, wasteType, startTime, reason]
      properties:
        slotId: {$ref: '#/components/schemas/Id'}
        wasteType: {$ref: '#/components/schemas/WasteType'}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        movedTo: {type: string, format: date}
        reason: {type: string}
    ScheduleDay:
      type: object
      required: [date, weekday, reminderBaseAt, collections, cancellations]
      properties:
        date: {type: string, format: date}
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        reminderBaseAt:
          type: string
          format: date-time
          description: >-
            00:00 of the previous day. This day's reminder fires `reminderHour`
            hours later.
        collections:
          type: array
          items: {$ref: '#/components/schemas/Collection'}
        cancellations:
          type: array
          items: {$ref: '#/components/schemas/CancelledCollection'}
    Schedule:
      type: object
      required: [area, timeZone, days, sources, calendarUrl]
      properties:
        area: {$ref: '#/components/schemas/Area'}
        timeZone: {type: string}
        days:
          type: array
          items: {$ref: '#/components/schemas/ScheduleDay'}
          description: All 14 days, those without a collection included.
        sources: {type: array, items: {$ref: '#/components/schemas/Citation'}}
        calendarUrl:
          type: string
          description: The public iCalendar feed of this area.
    CollectionSlotInput:
      type: object
      required: [areaId, weekday, startTime, wasteType, validFrom]
      properties:
        areaId: {$ref: '#/components/schemas/Id'}
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        wasteType: {$ref: '#/components/schemas/WasteType'}
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        weeksOfMonth:
          type: array
          maxItems: 5
          uniqueItems: true
          items: {type: integer, minimum: 1, maximum: 5}
          description: >-
            For `nth_weekday`: 1 to 4, and 5 for the last one of the month.
        validFrom: {type: string, format: date}
        validTo: {type: string, format: date}
        sourceId: {$ref: '#/components/schemas/Id'}
    CollectionSlot:
      type: object
      required:
        [
          id,
          areaId,
          areaName,
          zoneName,
          weekday,
          startTime,
          wasteType,
          recurrence,
          weeksOfMonth,
          validFrom,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        areaId: {$ref: '#/components/schemas/Id'}
        areaName: {type: string}
        zoneName: {type: string}
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        wasteType: {$ref: '#/components/schemas/WasteType'}
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        weeksOfMonth:
          type: array
          maxItems: 5
          uniqueItems: true
          items: {type: integer, minimum: 1, maximum: 5}
          description: >-
            For `nth_weekday`: 1 to 4, and 5 for the last one of the month.
        validFrom: {type: string, format: date}
        validTo: {type: string, format: date}
        sourceId: {$ref: '#/components/schemas/Id'}
    CollectionSlotTable:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CollectionSlot'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
    ScheduleChangeInput:
      type: object
      description: >-
        Cancels the collections of `date`, or moves them to `movedTo`. It
        applies to `areaId`, to `zoneId`, or with neither to the whole city. The
        narrowest change for a date wins.
      required: [date, reason]
      properties:
        date: {type: string, format: date}
        movedTo: {type: string, format: date}
        reason: {type: string, minLength: 1, maxLength: 120}
        zoneId: {$ref: '#/components/schemas/Id'}
        areaId: {$ref: '#/components/schemas/Id'}
    ScheduleChange:
      type: object
      required: [id, date, reason]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        date: {type: string, format: date}
        movedTo: {type: string, format: date}
        reason: {type: string}
        zoneId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        areaId: {$ref: '#/components/schemas/Id'}
        areaName: {type: string}
    ScheduleChangeTable:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ScheduleChange'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
