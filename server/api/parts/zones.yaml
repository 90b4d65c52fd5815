paths:
  /zones:
    get:
      operationId: listZones
      summary: List the zones by name, without polygons
      description: Supervisors and workers get only their own zones.
      tags: [zones]
      x-roles: [citizen, worker, supervisor, admin]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ZoneList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createZone
      x-max-body-bytes: 4194304
      summary: Create a zone
      description: >-
        Z coordinates are dropped and an invalid polygon is repaired. Areas and
        facilities move to the smallest zone that covers them.
      tags: [zones]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ZoneInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Zone'}
        default: {$ref: '#/components/responses/Problem'}
  /zones/{id}:
    put:
      operationId: updateZone
      x-max-body-bytes: 4194304
      summary: Edit a zone
      tags: [zones]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ZoneInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Zone'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteZone
      summary: Delete a zone
      description: >-
        Fails with `in_use` while staff, unresolved reports, or areas or
        facilities that no other zone covers refer to it. A zone that only
        history refers to is archived.
      tags: [zones]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: getZone
      summary: Get a zone with its full polygon
      tags: [zones]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Zone'}
        default: {$ref: '#/components/responses/Problem'}
  /zones/outlines:
    get:
      operationId: listZoneOutlines
      summary: Get simplified zone outlines as GeoJSON
      description: Supervisors and workers get only their own zones.
      tags: [zones]
      x-roles: [citizen, worker, supervisor, admin]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ZoneOutlineCollection'}
        default: {$ref: '#/components/responses/Problem'}
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      summary: Get the zone and address label of a point
      description: A point outside every zone gets 422 `outside_coverage`.
      tags: [zones]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: lat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GeocodedPoint'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum: [outside_coverage]
    FieldErrorCode:
      enum: [invalid_polygon, not_degrees, unknown_reference]
    PolygonType: {type: string, enum: [Polygon, MultiPolygon]}
    Polygon:
      type: object
      description: A GeoJSON Polygon or MultiPolygon in WGS 84 degrees.
      required: [type, coordinates]
      properties:
        type: {$ref: '#/components/schemas/PolygonType'}
        coordinates:
          type: array
          minItems: 1
          items: {}
          x-go-type: json.RawMessage
    ZoneInput:
      type: object
      description: >-
        An omitted setting takes its default on create, and keeps its value on
        edit. `polygon` is required on create.
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        polygon: {$ref: '#/components/schemas/Polygon'}
        slaHours:
          type: integer
          minimum: 1
          maximum: 8760
          description: The default is 48.
        autoAssign:
          type: boolean
          description: >-
            Whether new reports are assigned automatically. The default is
            false.
        maxTasksPerWorker:
          type: integer
          minimum: 1
          maximum: 100
          description: >-
            The active tasks that automatic assignment gives one worker. The
            default is 5.
        startTimeoutMinutes:
          type: integer
          minimum: 5
          maximum: 10080
          description: >-
            When an automatically assigned task that was not started becomes
            open. The default is 120.
    ZoneSummary:
      type: object
      required:
        [
          id,
          name,
          slaHours,
          autoAssign,
          maxTasksPerWorker,
          startTimeoutMinutes,
          areaSquareMeters,
          bounds,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        slaHours: {type: integer}
        autoAssign: {type: boolean}
        maxTasksPerWorker: {type: integer}
        startTimeoutMinutes: {type: integer}
        areaSquareMeters: {type: number, format: double}
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items: {type: number, format: double}
          description: West, south, east and north, in degrees.
    ZoneList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ZoneSummary'}}
    Zone:
      type: object
      required:
        [
          id,
          name,
          slaHours,
          autoAssign,
          maxTasksPerWorker,
          startTimeoutMinutes,
          areaSquareMeters,
          bounds,
          polygon,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        slaHours: {type: integer}
        autoAssign: {type: boolean}
        maxTasksPerWorker: {type: integer}
        startTimeoutMinutes: {type: integer}
        areaSquareMeters: {type: number, format: double}
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items: {type: number, format: double}
          description: West, south, east and north, in degrees.
        polygon: {$ref: '#/components/schemas/Polygon'}
        wasRepaired:
          type: boolean
          description: >-
            On create and edit: whether the submitted polygon was invalid.
    ZoneOutlineProperties:
      type: object
      required: [id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
    ZoneOutline:
      type: object
      required: [type, geometry, properties]
      properties:
        type:
          type: string
          description: Always `Feature`.
        geometry: {$ref: '#/components/schemas/Polygon'}
        properties: {$ref: '#/components/schemas/ZoneOutlineProperties'}
    ZoneOutlineCollection:
      type: object
      required: [type, features]
      properties:
        type:
          type: string
          description: Always `FeatureCollection`.
        features:
          type: array
          items: {$ref: '#/components/schemas/ZoneOutline'}
    GeocodedPoint:
      type: object
      required: [zoneId, zoneName, address]
      properties:
        zoneId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        address: {type: string}
