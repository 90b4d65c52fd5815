paths:
  /facilities:
    get:
      operationId: listFacilities
      summary: List facilities, nearest first with a position, else by name
      description: >-
        There is no radius limit. Send the same position with each cursor.
      tags: [facilities]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: lat
          in: query
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items: {$ref: '#/components/schemas/FacilityType'}
        - name: wheelchair
          in: query
          description: If true, only wheelchair-accessible facilities.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FacilityPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createFacility
      summary: Create a facility
      description: >-
        The position sets the zone. A point outside every zone gets 422
        `outside_coverage`.
      tags: [facilities]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FacilityInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Facility'}
        default: {$ref: '#/components/responses/Problem'}
  /facilities/map:
    get:
      operationId: getFacilityMap
      summary: Get the facilities in a viewport, clustered
      description: >-
        Returns about 100 markers at most, however many facilities the viewport
        holds. Cluster ids are stable while the map pans. `lat` and `lon` only
        add distances.
      tags: [facilities]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: minLat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: minLon
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: maxLat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: maxLon
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: lat
          in: query
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items: {$ref: '#/components/schemas/FacilityType'}
        - name: wheelchair
          in: query
          description: If true, only wheelchair-accessible facilities.
          schema: {type: boolean}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FacilityMap'}
        default: {$ref: '#/components/responses/Problem'}
  /facilities/table:
    get:
      operationId: listFacilityRecords
      summary: List facilities by name for the dashboard
      description: Supervisors get only their own zones.
      tags: [facilities]
      x-roles: [supervisor, admin]
      parameters:
        - name: search
          in: query
          description: Part of the name, in any case.
          schema: {type: string, maxLength: 100}
        - name: zoneId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - name: type
          in: query
          description: Repeat it to match any of several types.
          schema:
            type: array
            maxItems: 5
            items: {$ref: '#/components/schemas/FacilityType'}
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/CleanlinessStatus'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FacilityTable'}
        default: {$ref: '#/components/responses/Problem'}
  /facilities/{id}:
    get:
      operationId: getFacility
      summary: Get a facility with its source and latest comments
      tags: [facilities]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: lat
          in: query
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FacilityDetail'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateFacility
      summary: Edit a facility
      tags: [facilities]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FacilityInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Facility'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteFacility
      summary: Delete a facility
      description: >-
        Fails with `in_use` while it has an unresolved cleaning report. A
        facility with ratings is archived.
      tags: [facilities]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /facilities/{id}/status:
    put:
      operationId: setFacilityStatus
      summary: Set or clear the manual cleanliness status
      tags: [facilities]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FacilityStatusInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Facility'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    FacilityType:
      type: string
      enum: [toilet, water_point, urinal, medical_booth, helpdesk]
    AccessibilityFeature:
      type: string
      enum: [wheelchair, ramp, braille, female_attendant]
    CleanlinessStatus:
      type: string
      enum: [clean, needs_attention, dirty, unknown]
    FacilityInput:
      type: object
      required: [type, name, lat, lon]
      properties:
        type: {$ref: '#/components/schemas/FacilityType'}
        name: {type: string, minLength: 1, maxLength: 200}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        hours: {type: string, maxLength: 200}
        accessibility:
          type: array
          maxItems: 4
          uniqueItems: true
          items: {$ref: '#/components/schemas/AccessibilityFeature'}
        sourceId: {$ref: '#/components/schemas/Id'}
    FacilityStatusInput:
      type: object
      description: '`unknown` clears the manual status. So does the next rating.'
      required: [cleanlinessStatus]
      properties:
        cleanlinessStatus: {$ref: '#/components/schemas/CleanlinessStatus'}
    Facility:
      type: object
      required:
        [
          id,
          type,
          name,
          lat,
          lon,
          zoneId,
          hours,
          accessibility,
          cleanlinessStatus,
          avgRating,
          ratingCount,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/FacilityType'}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        zoneId: {$ref: '#/components/schemas/Id'}
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items: {$ref: '#/components/schemas/AccessibilityFeature'}
        cleanlinessStatus: {$ref: '#/components/schemas/CleanlinessStatus'}
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount: {type: integer}
        sourceId: {$ref: '#/components/schemas/Id'}
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
    FacilityPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Facility'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    FacilityDetail:
      type: object
      required:
        [
          id,
          type,
          name,
          lat,
          lon,
          zoneId,
          hours,
          accessibility,
          cleanlinessStatus,
          avgRating,
          ratingCount,
          zoneName,
          comments,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/FacilityType'}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        zoneId: {$ref: '#/components/schemas/Id'}
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items: {$ref: '#/components/schemas/AccessibilityFeature'}
        cleanlinessStatus: {$ref: '#/components/schemas/CleanlinessStatus'}
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount: {type: integer}
        sourceId: {$ref: '#/components/schemas/Id'}
        distanceMeters:
          type: number
          format: double
          description: From `lat` and `lon` in the request; absent without them.
        zoneName: {type: string}
        source: {$ref: '#/components/schemas/Citation'}
        comments:
          type: array
          items: {$ref: '#/components/schemas/FacilityComment'}
          description: The latest 10 that are not hidden.
        nextRatingAt:
          type: string
          format: date-time
          description: >-
            Present while the caller may not rate this facility again.
    FacilityRecord:
      type: object
      required:
        [
          id,
          type,
          name,
          lat,
          lon,
          zoneId,
          hours,
          accessibility,
          cleanlinessStatus,
          avgRating,
          ratingCount,
          zoneName,
          isStatusManual,
          publicUrl,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/FacilityType'}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        zoneId: {$ref: '#/components/schemas/Id'}
        hours:
          type: string
          description: Free text. It is empty if unknown.
        accessibility:
          type: array
          items: {$ref: '#/components/schemas/AccessibilityFeature'}
        cleanlinessStatus: {$ref: '#/components/schemas/CleanlinessStatus'}
        avgRating:
          type: number
          format: double
          description: 0 while `ratingCount` is 0.
        ratingCount: {type: integer}
        sourceId: {$ref: '#/components/schemas/Id'}
        zoneName: {type: string}
        isStatusManual: {type: boolean}
        publicUrl:
          type: string
          description: The URL that the QR code of this facility holds.
        cleaningReportId: {$ref: '#/components/schemas/Id'}
    FacilityTable:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/FacilityRecord'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
    FacilityCluster:
      type: object
      required: [id, lat, lon, count, bounds]
      properties:
        id: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        count: {type: integer}
        bounds:
          type: array
          minItems: 4
          maxItems: 4
          items: {type: number, format: double}
          description: West, south, east and north of its members, in degrees.
    FacilityMap:
      type: object
      required: [facilities, clusters]
      properties:
        facilities:
          type: array
          items: {$ref: '#/components/schemas/Facility'}
        clusters:
          type: array
          items: {$ref: '#/components/schemas/FacilityCluster'}
