package datafile

import (
	"slices"
	"strconv"
)

// maxTitleRowCount is the number of non-empty rows searched for the header.
const maxTitleRowCount = 30

// rowCollector gathers the non-empty rows of a CSV file or a sheet.
type rowCollector struct {
	rows []Row
}

func (c *rowCollector) addRow(number int, rawCells []string) error {
	cells := make([]string, min(len(rawCells), maxColumnCount))
	for index := range cells {
		cells[index] = cleanCell(rawCells[index])
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	if len(cells) > 0 {
		c.rows = append(c.rows, Row{Number: number, Cells: cells})
	}
	if len(c.rows) > MaxRowCount+maxTitleRowCount {
		return ErrTooManyRows
	}
	return nil
}

// headerCandidate ranks a row as the header: by known names, then by width.
type headerCandidate struct {
	rowIndex  int
	score     int
	cellCount int
}

func (c headerCandidate) outranks(other headerCandidate) bool {
	if c.score != other.score {
		return c.score > other.score
	}
	return c.cellCount > other.cellCount
}

// findHeader returns the best header among the first rows. A row with a decimal
// number holds data, so the search ends there; without a candidate rowIndex is -1.
func findHeader(rows []Row, scoreHeader HeaderScorer) headerCandidate {
	best := headerCandidate{rowIndex: -1}
	for rowIndex, row := range rows[:min(len(rows), maxTitleRowCount)] {
		if slices.ContainsFunc(row.Cells, isDecimalNumber) {
			break
		}
		candidate := headerCandidate{rowIndex, scoreHeader(row.Cells), len(row.Cells)}
		// A title such as "Name of the city" is one cell wide, whatever its score.
		if candidate.cellCount == 1 {
			candidate.score = 0
		}
		if candidate.outranks(best) && (best.score < 2 || candidate.score > best.score) {
			best = candidate
		}
	}
	return best
}

func isDecimalNumber(cell string) bool {
	_, floatErr := strconv.ParseFloat(cell, 64)
	_, integerErr := strconv.Atoi(cell)
	return floatErr == nil && integerErr != nil && cell[0] <= '9'
}

// buildTable drops the title rows above the header and repetitions of it below.
// Columns without a header keep an empty name.
func buildTable(rows []Row, header headerCandidate) *Table {
	if len(rows) == 0 {
		return &Table{}
	}
	if header.rowIndex < 0 {
		return &Table{Columns: make([]string, len(rows[0].Cells)), Rows: rows}
	}
	columns := rows[header.rowIndex].Cells
	dataRows := slices.DeleteFunc(rows[header.rowIndex+1:], func(row Row) bool {
		return slices.Equal(row.Cells, columns)
	})
	return &Table{Columns: columns, Rows: dataRows}
}
