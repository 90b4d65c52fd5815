package datafile

import "github.com/paulmach/orb"

// property is a named value of a GeoJSON feature or a KML placemark.
type property struct {
	name  string
	value string
}

// featureCollector turns features into rows, with a column per property name.
type featureCollector struct {
	table         Table
	columnIndexes map[string]int
}

func newFeatureCollector() *featureCollector {
	return &featureCollector{table: Table{HasGeometry: true}, columnIndexes: map[string]int{}}
}

func (c *featureCollector) addFeature(properties []property, geometry orb.Geometry) error {
	row := Row{Number: len(c.table.Rows) + 1, Geometry: geometry}
	if row.Number > MaxRowCount {
		return ErrTooManyRows
	}
	for _, property := range properties {
		value := cleanCell(property.value)
		if value == "" {
			continue
		}
		if columnIndex, ok := c.findOrAddColumn(property.name); ok {
			row.Cells = append(row.Cells, make([]string, max(0, columnIndex+1-len(row.Cells)))...)
			row.Cells[columnIndex] = value
		}
	}
	c.table.Rows = append(c.table.Rows, row)
	return nil
}

func (c *featureCollector) findOrAddColumn(name string) (columnIndex int, ok bool) {
	if columnIndex, ok := c.columnIndexes[name]; ok {
		return columnIndex, true
	}
	if len(c.table.Columns) == maxColumnCount {
		return 0, false
	}
	c.columnIndexes[name] = len(c.table.Columns)
	c.table.Columns = append(c.table.Columns, cleanCell(name))
	return c.columnIndexes[name], true
}
