package importer

import (
	"context"
	"fmt"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/datafile"
)

// kind describes how the rows of a file become one type of stored record.
type kind struct {
	fields []api.ImportField
	// requiredFields must be mapped, and non-empty in every row.
	requiredFields []api.ImportField
	hasPolygon     bool
	citesSource    bool
	// parseRow needs no database.
	parseRow func(rowParser)
	// splitRecord is set if a row can describe several records.
	splitRecord func(*record) []*record
	// resolveRecords checks the valid records against stored data and pairs them with it.
	resolveRecords func(context.Context, *importRun, []*record) error
	// writeRecords stores one batch.
	writeRecords func(context.Context, *importRun, []*record) error
}

var kinds = map[api.ImportKind]kind{
	api.ImportKindZones:       zoneKind,
	api.ImportKindAreas:       areaKind,
	api.ImportKindFacilities:  facilityKind,
	api.ImportKindHelpCenters: helpCenterKind,
	api.ImportKindSchedules:   scheduleKind,
	api.ImportKindStaff:       staffKind,
}

func (k kind) hasPoint() bool {
	return slices.Contains(k.fields, api.ImportFieldLocation)
}

// validateSettings returns a field error for each setting that the file cannot be read without.
func (k kind) validateSettings(table *datafile.Table, settings api.ImportSettings) error {
	invalid := apperror.New(apperror.KindInvalid, api.ErrorCodeValidationFailed, "the settings do not fit the file")
	for field, columnIndex := range settings.Mapping {
		if !slices.Contains(k.fields, api.ImportField(field)) || columnIndex >= len(table.Columns) {
			invalid = invalid.WithField("mapping."+field, api.FieldErrorCodeInvalid, nil)
		}
	}
	requiredFields := slices.Clone(k.requiredFields)
	if k.hasPoint() && !table.HasGeometry && !hasPointColumns(settings.Mapping) {
		requiredFields = append(requiredFields, api.ImportFieldLat, api.ImportFieldLon)
	}
	if slices.Contains(k.fields, api.ImportFieldEmail) && !isMapped(settings.Mapping, api.ImportFieldEmail) {
		requiredFields = append(requiredFields, api.ImportFieldPhone)
	}
	for _, field := range requiredFields {
		if !isMapped(settings.Mapping, field) {
			invalid = invalid.WithField("mapping."+string(field), api.FieldErrorCodeRequired, nil)
		}
	}
	if slices.Contains(k.fields, api.ImportFieldType) && !isMapped(settings.Mapping, api.ImportFieldType) && settings.FacilityType == nil {
		invalid = invalid.WithField("facilityType", api.FieldErrorCodeRequired, nil)
	}
	if k.citesSource && settings.SourceID == nil {
		invalid = invalid.WithField("sourceId", api.FieldErrorCodeRequired, nil)
	}
	if len(invalid.Fields) > 0 {
		return invalid
	}
	return nil
}

func (k kind) parseTable(table *datafile.Table, settings api.ImportSettings) []*record {
	records := make([]*record, 0, len(table.Rows))
	for _, row := range table.Rows {
		current := &record{rowNumber: row.Number, values: map[api.ImportField]string{}}
		if len(row.Cells) > len(table.Columns) && table.IsDelimited {
			// An unquoted delimiter has shifted the cells, so none can be trusted.
			current.skipRecord(api.ImportIssueCodeExtraCells, "", row.Cells[len(row.Cells)-1])
		} else {
			parser := rowParser{record: current, row: row, table: table, settings: settings}
			parser.requireCells(k.requiredFields...)
			k.parseRow(parser)
		}
		if k.splitRecord != nil && !current.isSkipped() {
			records = append(records, k.splitRecord(current)...)
		} else {
			records = append(records, current)
		}
	}
	return records
}

var getContractSchemas = sync.OnceValue(func() openapi3.Schemas {
	contract, err := api.LoadContract()
	if err != nil {
		panic(fmt.Sprintf("the embedded contract is invalid: %v", err))
	}
	return contract.Components.Schemas
})

// getProperty returns a property of the contract, so that a file has the same limits as a form.
func getProperty(schemaName, propertyName string) *openapi3.Schema {
	return getContractSchemas()[schemaName].Value.Properties[propertyName].Value
}

func getMaxLength(schemaName, propertyName string) uint64 {
	return *getProperty(schemaName, propertyName).MaxLength
}
