// Package spreadsheet reads and writes CSV and XLSX tables. The messages of its errors are shown
// to the Admin who chose the file, so they name the cause and the fix in everyday words.
package spreadsheet

import (
	"bytes"
	"fmt"
	"iter"
	"slices"
	"strings"

	"kakra/server/internal/domain"
)

// maxColumnCount bounds the work and the memory for one row.
const maxColumnCount = 500

var (
	zipSignature = []byte("PK\x03\x04")
	// Both .xls workbooks and password-protected .xlsx workbooks are OLE compound files.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Row is a row that has at least one value.
type Row struct {
	// Number is the row number that a spreadsheet program shows, starting at 1.
	Number int
	Cells  []string
}

// Sheet is a CSV file or one visible worksheet of a workbook.
type Sheet struct {
	Name  string
	IsCSV bool
	// Uses1904Dates is true when date serial numbers count from 1904 instead of 1900.
	Uses1904Dates bool
	// Rows reads lazily, from the first row on each iteration, and ends after an error.
	Rows iter.Seq2[Row, error]
}

// Read returns the sheets of a CSV or XLSX file.
func Read(content []byte) ([]Sheet, error) {
	switch {
	case len(content) == 0:
		return nil, newUnreadableError("The file is empty. Save it again and choose the new copy.")
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, newUnreadableError(
			"This is an old Excel file (.xls) or has a password. Save it as .xlsx without a password.")
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	default:
		return readCSV(content)
	}
}

func newTooWideError(rowNumber int) error {
	return &domain.Error{Code: domain.CodeTooLarge, Field: "file", Message: fmt.Sprintf(
		"Row %d has over %d columns. Copy only the agreements into a new file.", rowNumber, maxColumnCount)}
}

func hasValue(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}

func newUnreadableError(message string) error {
	return &domain.Error{Code: domain.CodeUnreadableFile, Message: message, Field: "file"}
}
