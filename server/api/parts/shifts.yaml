paths:
  /shifts:
    get:
      operationId: listMyShifts
      summary: List the caller's shifts of the last 30 days, newest first
      tags: [shifts]
      x-roles: [worker]
      responses:
        '200':
          description: One page; `nextCursor` is null. The open shift has no `endAt`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShiftList'}
        default: {$ref: '#/components/responses/Problem'}
  /shifts/start:
    post:
      operationId: startShift
      summary: Start a shift
      description: >-
        Refused with 409 `shift_already_open`.
      tags: [shifts]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShiftEventInput'}
      responses:
        '201':
          description: The open shift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Shift'}
        default: {$ref: '#/components/responses/Problem'}
  /shifts/end:
    post:
      operationId: endShift
      summary: End the open shift
      description: >-
        Refused with 409 `shift_not_open`. An end that was captured before the
        shift closed itself replaces the automatic end.
      tags: [shifts]
      x-roles: [worker]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShiftEventInput'}
      responses:
        '200':
          description: The ended shift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Shift'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - shift_already_open
        - shift_not_open
    ShiftEventInput:
      type: object
      required: [lat, lon]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        capturedAt: {$ref: '#/components/schemas/CapturedAt'}
    Shift:
      type: object
      required:
        [
          id,
          workerId,
          startAt,
          startLat,
          startLon,
          isAutoClosed,
          completedTaskCount,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        workerId: {$ref: '#/components/schemas/Id'}
        startAt: {type: string, format: date-time}
        startLat: {$ref: '#/components/schemas/Latitude'}
        startLon: {$ref: '#/components/schemas/Longitude'}
        endAt: {type: string, format: date-time}
        endLat: {$ref: '#/components/schemas/Latitude'}
        endLon: {$ref: '#/components/schemas/Longitude'}
        isAutoClosed:
          type: boolean
          description: True when the shift closed itself after 16 hours.
        completedTaskCount: {type: integer}
    ShiftList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Shift'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
