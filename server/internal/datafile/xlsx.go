package datafile

import (
	"bytes"
	"errors"

	"github.com/xuri/excelize/v2"
)

// readXLSX reads the visible sheet with the best header. It reads stored values:
// a cell's number format would round coordinates.
func readXLSX(content []byte, scoreHeader HeaderScorer) (table *Table, err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, &MalformedError{Format: "XLSX", Cause: err}
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	table = &Table{}
	var bestHeader headerCandidate
	var bestSheetName string
	dataSheetCount := 0
	for _, sheetName := range workbook.GetSheetList() {
		rows, err := readSheetRows(workbook, sheetName)
		if errors.Is(err, ErrTooManyRows) {
			return nil, err
		}
		if err != nil {
			return nil, &MalformedError{Format: "XLSX", Cause: err}
		}
		if len(rows) == 0 {
			continue
		}
		dataSheetCount++
		if header := findHeader(rows, scoreHeader); dataSheetCount == 1 || header.score > bestHeader.score {
			table, bestHeader, bestSheetName = buildTable(rows, header), header, sheetName
		}
	}
	table.HasSerialDates = true
	if dataSheetCount > 1 {
		table.SheetName = bestSheetName
	}
	return table, nil
}

// readSheetRows returns no rows for a hidden sheet.
func readSheetRows(workbook *excelize.File, sheetName string) (rows []Row, err error) {
	if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
		return nil, err
	}
	sheetRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, sheetRows.Close()) }()

	var collector rowCollector
	for number := 1; sheetRows.Next(); number++ {
		cells, err := sheetRows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, err
		}
		if err := collector.addRow(number, cells); err != nil {
			return nil, err
		}
	}
	return collector.rows, sheetRows.Error()
}
