package datafile

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"
)

var (
	delimiters  = []rune{',', ';', '\t', '|'}
	lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, scoreHeader HeaderScorer) (*Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	if bytes.IndexByte(text, 0) >= 0 {
		return nil, ErrNotUTF8
	}
	source := lineEndings.Replace(string(text))
	rows, err := readCSVRows(source, chooseDelimiter(source, scoreHeader), math.MaxInt)
	if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, &MalformedError{Format: "CSV", Line: parseErr.StartLine, Cause: parseErr.Err}
	}
	if err != nil {
		return nil, err
	}
	table := buildTable(rows, findHeader(rows, scoreHeader))
	table.IsDelimited = true
	return table, nil
}

// chooseDelimiter returns the delimiter that yields the best header.
func chooseDelimiter(source string, scoreHeader HeaderScorer) rune {
	bestDelimiter, bestHeader := delimiters[0], headerCandidate{}
	for _, delimiter := range delimiters {
		// A wrong delimiter may end in a parse error; the rows before it still rank.
		rows, _ := readCSVRows(source, delimiter, maxTitleRowCount)
		header := findHeader(rows, scoreHeader)
		if header.rowIndex < 0 && len(rows) > 0 {
			header.cellCount = len(rows[0].Cells)
		}
		if header.outranks(bestHeader) {
			bestDelimiter, bestHeader = delimiter, header
		}
	}
	return bestDelimiter
}

// readCSVRows returns up to maxRowCount rows, and with an error the rows before it.
func readCSVRows(source string, delimiter rune, maxRowCount int) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(source))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// Trimming would also consume a tab delimiter after an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'

	var collector rowCollector
	for len(collector.rows) < maxRowCount {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return collector.rows, err
		}
		line, _ := reader.FieldPos(0)
		if err := collector.addRow(line, cells); err != nil {
			return collector.rows, err
		}
	}
	return collector.rows, nil
}
