paths:
  /heatmap:
    get:
      operationId: getHeatmap
      summary: Count the matching reports in each cell of a square grid
      tags: [metrics]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
      responses:
        '200':
          description: The cells that have a report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Heatmap'}
        default: {$ref: '#/components/responses/Problem'}
  /metrics/reports:
    get:
      operationId: getReportMetrics
      summary: Summarize the matching reports
      tags: [metrics]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
      responses:
        '200':
          description: The metrics.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportMetrics'}
        default: {$ref: '#/components/responses/Problem'}
  /metrics/workers:
    get:
      operationId: getWorkerMetrics
      summary: List the 10 workers who completed the most tasks of the matching reports
      tags: [metrics]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportCategories'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
      responses:
        '200':
          description: The workers, most completions first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkerRanking'}
        default: {$ref: '#/components/responses/Problem'}
  /metrics/facilities:
    get:
      operationId: getFacilityMetrics
      summary: Summarize the current ratings and cleanliness of facilities
      tags: [metrics]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
      responses:
        '200':
          description: The metrics.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FacilityMetrics'}
        default: {$ref: '#/components/responses/Problem'}
  /metrics/attendance:
    get:
      operationId: getAttendanceMetrics
      summary: Count the workers who started a shift on each day
      description: >-
        Covers at most the last 31 days of the period, from the first shift
        ever to today.
      tags: [metrics]
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/ReportZoneIds'
        - $ref: '#/components/parameters/ReportFromDate'
        - $ref: '#/components/parameters/ReportToDate'
      responses:
        '200':
          description: The metrics.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AttendanceMetrics'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    Rate:
      type: number
      format: double
      minimum: 0
      maximum: 1
      description: A fraction, omitted when its denominator is 0.
    Heatmap:
      type: object
      required: [cellSizeDegrees, reportCount, cells]
      properties:
        cellSizeDegrees:
          type: number
          format: double
          description: A power of two, from 1/1024 up. It grows to keep the cells at most 20,000.
        reportCount: {type: integer}
        cells:
          type: array
          items: {$ref: '#/components/schemas/HeatmapCell'}
    HeatmapCell:
      type: object
      description: The west and south edges are `x` and `y` times `cellSizeDegrees`.
      required: [x, 'y', count]
      properties:
        x: {type: integer}
        'y': {type: integer}
        count: {type: integer}
    StatusCounts:
      type: object
      required:
        [submitted, assigned, in_progress, resolved, rejected, withdrawn]
      properties:
        submitted: {type: integer}
        assigned: {type: integer}
        in_progress: {type: integer}
        resolved: {type: integer}
        rejected: {type: integer}
        withdrawn: {type: integer}
    ReportSummary:
      type: object
      description: docs/metrics.md defines each figure.
      required:
        - reportCount
        - statusCounts
        - dueCount
        - metCount
        - overdueCount
        - everResolvedCount
        - reopenedCount
        - confirmedCount
      properties:
        reportCount: {type: integer}
        statusCounts: {$ref: '#/components/schemas/StatusCounts'}
        dueCount: {type: integer}
        metCount: {type: integer}
        overdueCount: {type: integer}
        everResolvedCount: {type: integer}
        reopenedCount: {type: integer}
        confirmedCount: {type: integer}
        complianceRate: {$ref: '#/components/schemas/Rate'}
        reopenRate: {$ref: '#/components/schemas/Rate'}
        confirmationRate: {$ref: '#/components/schemas/Rate'}
        rejectionRate: {$ref: '#/components/schemas/Rate'}
        medianResolutionSeconds:
          type: integer
          description: Omitted when nothing is resolved, and for a category.
    TrendInterval:
      type: string
      enum: [day, month]
    TrendPoint:
      type: object
      required: [date, reportCount, resolvedCount]
      properties:
        date:
          type: string
          format: date
          description: The first day of the interval.
        reportCount: {type: integer}
        resolvedCount:
          type: integer
          description: How many of this interval's reports are resolved.
        complianceRate: {$ref: '#/components/schemas/Rate'}
    ZoneMetrics:
      type: object
      required: [id, name, summary]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        summary: {$ref: '#/components/schemas/ReportSummary'}
    CategoryMetrics:
      type: object
      required: [category, summary]
      properties:
        category: {$ref: '#/components/schemas/ReportCategory'}
        summary: {$ref: '#/components/schemas/ReportSummary'}
    Completions:
      type: object
      description: A worker's done tasks, and the authors' answers to them.
      required: [completedCount, confirmedCount, reopenedCount]
      properties:
        completedCount: {type: integer}
        confirmedCount: {type: integer}
        reopenedCount: {type: integer}
        confirmationRate: {$ref: '#/components/schemas/Rate'}
        reopenRate: {$ref: '#/components/schemas/Rate'}
    WorkerMetrics:
      type: object
      required: [id, displayName, completions]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        completions: {$ref: '#/components/schemas/Completions'}
    ReportMetrics:
      type: object
      required: [generatedAt, summary, trendInterval, trend, zones, categories]
      properties:
        generatedAt: {type: string, format: date-time}
        summary: {$ref: '#/components/schemas/ReportSummary'}
        previousSummary: {$ref: '#/components/schemas/ReportSummary'}
        previousDayCount:
          type: integer
          description: >-
            `previousSummary` covers this many days before `from`: the length
            of the period. Both are omitted without `from`.
        trendInterval: {$ref: '#/components/schemas/TrendInterval'}
        trend:
          type: array
          items: {$ref: '#/components/schemas/TrendPoint'}
        zones:
          type: array
          description: The zones that have a report, lowest compliance first.
          items: {$ref: '#/components/schemas/ZoneMetrics'}
        categories:
          type: array
          description: The categories that have a report, most reports first.
          items: {$ref: '#/components/schemas/CategoryMetrics'}
    WorkerRanking:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/WorkerMetrics'}
    CleanlinessCounts:
      type: object
      required: [clean, needs_attention, dirty, unknown]
      properties:
        clean: {type: integer}
        needs_attention: {type: integer}
        dirty: {type: integer}
        unknown: {type: integer}
    FacilityTypeMetrics:
      type: object
      required: [type, facilityCount, ratingCount]
      properties:
        type: {$ref: '#/components/schemas/FacilityType'}
        facilityCount: {type: integer}
        ratingCount: {type: integer}
        avgRating: {type: number, format: double}
    RatedFacility:
      type: object
      required: [id, name, zoneName, ratingCount, avgRating, cleanlinessStatus]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        zoneName: {type: string}
        ratingCount: {type: integer}
        avgRating: {type: number, format: double}
        cleanlinessStatus: {$ref: '#/components/schemas/CleanlinessStatus'}
    FacilityMetrics:
      type: object
      required: [facilityCount, ratingCount, statusCounts, types, lowestRated]
      properties:
        facilityCount: {type: integer}
        ratingCount: {type: integer}
        avgRating: {type: number, format: double}
        statusCounts: {$ref: '#/components/schemas/CleanlinessCounts'}
        types:
          type: array
          items: {$ref: '#/components/schemas/FacilityTypeMetrics'}
        lowestRated:
          type: array
          description: The 10 lowest averages among facilities with at least 3 ratings.
          items: {$ref: '#/components/schemas/RatedFacility'}
    AttendanceDay:
      type: object
      required: [date, presentCount]
      properties:
        date: {type: string, format: date}
        presentCount: {type: integer}
    AttendanceMetrics:
      type: object
      required: [workerCount, onShiftCount, days]
      properties:
        workerCount: {type: integer}
        onShiftCount: {type: integer}
        attendanceRate: {$ref: '#/components/schemas/Rate'}
        days:
          type: array
          items: {$ref: '#/components/schemas/AttendanceDay'}
