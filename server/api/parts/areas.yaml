paths:
  /areas:
    get:
      operationId: listAreas
      summary: List areas, nearest first with a position, else by name
      tags: [areas]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: search
          in: query
          description: Part of the area or zone name, in any case.
          schema: {type: string, maxLength: 100}
        - name: zoneId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: lat
          in: query
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          schema: {$ref: '#/components/schemas/Longitude'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AreaPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createArea
      summary: Create an area
      description: >-
        The center point sets the zone. A point outside every zone gets 422
        `outside_coverage`.
      tags: [areas]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AreaInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Area'}
        default: {$ref: '#/components/responses/Problem'}
  /areas/{id}:
    get:
      operationId: getArea
      summary: Get an area
      tags: [areas]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Area'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateArea
      summary: Edit an area
      tags: [areas]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AreaInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Area'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteArea
      summary: Delete an area
      description: >-
        Fails with `in_use` while collection slots or residents refer to it.
      tags: [areas]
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
    AreaInput:
      type: object
      required: [name, lat, lon]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
    Area:
      type: object
      required: [id, name, zoneId, zoneName, lat, lon]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        zoneId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
    AreaPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Area'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
