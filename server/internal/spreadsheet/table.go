package spreadsheet

import (
	"io"
	"iter"
)

// Format is a file format, named by its extension.
type Format string

// The formats that a Table is written in.
const (
	FormatCSV  Format = "csv"
	FormatXLSX Format = "xlsx"
)

var mediaTypes = map[Format]string{
	FormatCSV:  "text/csv; charset=utf-8",
	FormatXLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

// IsValid reports whether Write knows the format.
func (f Format) IsValid() bool {
	return f.MediaType() != ""
}

// MediaType returns the Content-Type of a file in the format.
func (f Format) MediaType() string {
	return mediaTypes[f]
}

// Hundredths is a number with two decimal places: pesewas as cedis, or basis points as a percentage.
type Hundredths int64

// The nearest float64 prints back as the same two decimals for any value under 2^53 / 100.
func (h Hundredths) toFloat() float64 {
	return float64(h) / 100
}

// Column describes a column of a Table.
type Column struct {
	Title string
	// Width is in characters, and applies to XLSX only.
	Width float64
	// IsText formats the whole XLSX column as text, so that digits typed into it keep their zeros.
	IsText bool
}

// Table is a header and its rows. A cell is a string, an int, Hundredths, a domain.Date or nil.
type Table struct {
	Name    string
	Columns []Column
	Rows    iter.Seq2[[]any, error]
}

// Write writes table to output in format, holding few rows in memory at a time.
func Write(output io.Writer, format Format, table Table) error {
	if format == FormatXLSX {
		return writeWorkbook(output, table)
	}
	return writeCSV(output, table)
}
