paths:
  /exports/reports.csv:
    get:
      operationId: exportReportsCsv
      summary: Stream the matching reports as CSV, oldest first
      description: >-
        Takes the filter of `listReports`, and is audited. docs/metrics.md lists
        the columns. A failure after the first byte aborts the connection.
      tags: [exports]
      x-roles: [supervisor, admin]
      x-timeout-seconds: 1800
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportStatuses'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
        - $ref: '#/components/parameters/ReportSearch'
        - $ref: '#/components/parameters/ReportBoundingBox'
        - $ref: '#/components/parameters/ReportQueueName'
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /exports/pdf:
    post:
      operationId: recordPdfExport
      summary: Record in the audit log a PDF that the dashboard built from the metrics
      tags: [exports]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
      responses:
        '204':
          description: Recorded.
        default: {$ref: '#/components/responses/Problem'}
