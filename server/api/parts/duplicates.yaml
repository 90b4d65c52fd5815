paths:
  /reports/nearby:
    get:
      operationId: listNearbyReports
      summary: List unresolved reports of a category within 50 m, nearest first
      tags: [duplicates]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - name: category
          in: query
          required: true
          schema: {$ref: '#/components/schemas/ReportCategory'}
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
          description: At most 5 reports.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NearbyReportList'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/follow:
    post:
      operationId: followReport
      summary: Follow a nearby report ("Me too")
      tags: [duplicates]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FollowInput'}
      responses:
        '200':
          description: The followed report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: unfollowReport
      summary: Stop following a report
      tags: [duplicates]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The caller does not follow the report.
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/duplicates:
    get:
      operationId: listDuplicateReports
      summary: List the unresolved reports of the same category and zone within 50 m
      tags: [duplicates]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: At most 50 reports, nearest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportList'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/{id}/merge:
    post:
      operationId: mergeReports
      summary: Merge duplicates into this report
      description: >-
        Each duplicate must be unresolved, and in the same zone (422
        `merge_across_zones`). Its task is cancelled, and its status follows
        this report from then on.
      tags: [duplicates]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MergeInput'}
      responses:
        '200':
          description: The report that remains.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - merge_across_zones
    NearbyReport:
      type: object
      required: [id, category, distanceMeters, createdAt, isAuthor, isFollowing]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        category: {$ref: '#/components/schemas/ReportCategory'}
        distanceMeters: {type: integer}
        createdAt: {type: string, format: date-time}
        isAuthor: {type: boolean}
        isFollowing: {type: boolean}
    NearbyReportList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/NearbyReport'}
    FollowInput:
      type: object
      description: The caller's pin, which must be within 50 m of the report.
      required: [lat, lon]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
    MergeInput:
      type: object
      required: [duplicateIds]
      properties:
        duplicateIds:
          type: array
          minItems: 1
          maxItems: 50
          items: {$ref: '#/components/schemas/Id'}
