paths:
  /setup:
    get:
      operationId: getSetupChecklist
      summary: Count what a new deployment needs
      tags: [setup]
      x-roles: [admin]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SetupChecklist'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    SetupChecklist:
      type: object
      required:
        [
          citationCount,
          zoneCount,
          areaCount,
          facilityCount,
          slotCount,
          helpCenterCount,
          supervisorCount,
          workerCount,
        ]
      properties:
        citationCount: {type: integer}
        zoneCount: {type: integer}
        areaCount: {type: integer}
        facilityCount: {type: integer}
        slotCount: {type: integer}
        helpCenterCount: {type: integer}
        supervisorCount: {type: integer}
        workerCount: {type: integer}
