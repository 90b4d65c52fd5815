paths:
  /workers:
    get:
      operationId: listWorkers
      summary: List the active workers of the caller's zones by name, with their work in a period
      tags: [workers]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
        - name: search
          in: query
          description: A part of the name.
          schema: {type: string, maxLength: 100}
        - name: isOnShift
          in: query
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkerPage'}
        default: {$ref: '#/components/responses/Problem'}
  /workers/{id}/shifts:
    get:
      operationId: listWorkerShifts
      summary: List the shifts that a worker started in a period, newest first
      tags: [workers]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkerShiftPage'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    Worker:
      type: object
      required:
        [id, displayName, zoneNames, presentDayCount, shiftSeconds, completions]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        zoneNames:
          type: array
          items: {type: string}
        onShiftSince: {type: string, format: date-time}
        presentDayCount: {type: integer}
        shiftSeconds:
          type: integer
          description: The length of the shifts that the worker ended.
        completions: {$ref: '#/components/schemas/Completions'}
    WorkerPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Worker'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
    WorkerShift:
      type: object
      required: [id, startAt, isAutoClosed]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        startAt: {type: string, format: date-time}
        startAddress:
          type: string
          description: Omitted outside every zone.
        endAt: {type: string, format: date-time}
        isAutoClosed: {type: boolean}
    WorkerShiftPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/WorkerShift'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
