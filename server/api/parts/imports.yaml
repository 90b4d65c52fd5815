paths:
  /imports:
    post:
      operationId: uploadImport
      summary: Upload a data file and get its columns with a suggested mapping
      description: >-
        Accepts GeoJSON, KML, KMZ, CSV and XLSX, by the extension of `fileName`,
        up to 50 MB and 200,000 rows. The upload is kept for 24 hours.
      tags: [imports]
      x-roles: [admin]
      x-max-body-bytes: 52428800
      x-timeout-seconds: 300
      parameters:
        - name: kind
          in: query
          required: true
          schema: {$ref: '#/components/schemas/ImportKind'}
        - name: fileName
          in: query
          required: true
          schema: {type: string, minLength: 1, maxLength: 255}
      requestBody:
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '201':
          description: The file was read.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportFile'}
        default: {$ref: '#/components/responses/Problem'}
  /imports/{id}/preview:
    post:
      operationId: previewImport
      summary: Check every row and change nothing
      tags: [imports]
      x-roles: [admin]
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ImportSettings'}
      responses:
        '200':
          description: What a commit with these settings would do.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportPreview'}
        default: {$ref: '#/components/responses/Problem'}
  /imports/{id}/commit:
    post:
      operationId: commitImport
      summary: Write the valid rows in one transaction
      description: >-
        A row that matches a stored record updates it, so a repeated commit
        adds nothing.
      tags: [imports]
      x-roles: [admin]
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ImportSettings'}
      responses:
        '200':
          description: The rows were written.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportCounts'}
        default: {$ref: '#/components/responses/Problem'}
  /imports/{id}/progress:
    get:
      operationId: getImportProgress
      summary: Get the progress of a running commit
      tags: [imports]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportProgress'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - file_format_unsupported
        - file_not_utf8
        - file_malformed
        - file_empty
        - file_too_many_rows
        - file_not_degrees
    ImportKind:
      type: string
      enum: [zones, areas, facilities, help_centers, schedules, staff]
    ImportField:
      type: string
      enum:
        - name
        - number
        - lat
        - lon
        - location
        - sla_hours
        - type
        - hours
        - wheelchair
        - ramp
        - braille
        - female_attendant
        - phone
        - sms_number
        - email
        - role
        - zone
        - area
        - weekday
        - start_time
        - waste_type
        - valid_from
        - valid_to
    ImportColumn:
      type: object
      required: [name, samples]
      properties:
        name: {type: string}
        samples:
          type: array
          items: {type: string}
    ImportMapping:
      type: object
      description: The index in `columns` of each mapped ImportField.
      additionalProperties: {type: integer, minimum: 0}
    ImportFile:
      type: object
      required: [id, rowCount, columns, fields, suggestedMapping]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        rowCount: {type: integer}
        columns:
          type: array
          items: {$ref: '#/components/schemas/ImportColumn'}
        fields:
          type: array
          description: The fields that this kind of import reads from columns.
          items: {$ref: '#/components/schemas/ImportField'}
        suggestedMapping: {$ref: '#/components/schemas/ImportMapping'}
        sheetName:
          type: string
          description: The sheet that was read, if other sheets also hold data.
        unreadFromLine:
          type: integer
          description: The line from which the file is not JSON and was not read.
    ImportSettings:
      type: object
      required: [mapping]
      properties:
        mapping: {$ref: '#/components/schemas/ImportMapping'}
        facilityType: {$ref: '#/components/schemas/FacilityType'}
        sourceId: {$ref: '#/components/schemas/Id'}
    ImportCounts:
      type: object
      required: [createdCount, updatedCount, skippedCount]
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        skippedCount: {type: integer}
    ImportIssueCode:
      type: string
      enum:
        - missing_value
        - invalid_value
        - too_long
        - extra_cells
        - missing_location
        - not_degrees
        - swapped_coordinates
        - outside_coverage
        - not_a_point
        - not_a_polygon
        - unknown_reference
        - ambiguous_reference
        - ambiguous_date
        - duplicate_row
        - conflicting_accounts
        - protected_account
        - polygon_repaired
        - name_generated
        - name_repeated
        - location_repeated
        - value_ignored
        - default_type_used
    ImportIssue:
      type: object
      required: [row, name, code, isSkipped]
      properties:
        row:
          type: integer
          description: The line or sheet row, or the position of the feature.
        name: {type: string}
        code: {$ref: '#/components/schemas/ImportIssueCode'}
        field: {$ref: '#/components/schemas/ImportField'}
        value: {type: string}
        isSkipped:
          type: boolean
          description: False for a warning about a row that is imported.
    ImportIssueCount:
      type: object
      required: [code, count, isSkipped]
      properties:
        code: {$ref: '#/components/schemas/ImportIssueCode'}
        count: {type: integer}
        isSkipped: {type: boolean}
    ImportOutcome:
      type: string
      enum: [created, updated, skipped]
    ImportRow:
      type: object
      required: [row, outcome, values]
      properties:
        row: {type: integer}
        outcome: {$ref: '#/components/schemas/ImportOutcome'}
        values:
          type: object
          description: Each ImportField as it was understood.
          additionalProperties: {type: string}
        geometry:
          description: A GeoJSON geometry, simplified for display.
    ImportPreview:
      type: object
      required: [counts, issueCounts, issues, rows]
      properties:
        counts: {$ref: '#/components/schemas/ImportCounts'}
        issueCounts:
          type: array
          items: {$ref: '#/components/schemas/ImportIssueCount'}
        issues:
          type: array
          description: The first 10,000 issues of each code.
          items: {$ref: '#/components/schemas/ImportIssue'}
        rows:
          type: array
          description: Every row, or an even sample of 12,000.
          items: {$ref: '#/components/schemas/ImportRow'}
    ImportProgress:
      type: object
      required: [percent]
      properties:
        percent: {type: integer, minimum: 0, maximum: 100}
