// Package importfile turns an office's spreadsheet of running agreements into validated rows.
// A Problem's message is shown to the Admin, so it names the value and the fix in everyday words.
package importfile

import (
	"fmt"
	"strings"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// The limits of one import.
const (
	MaxFileBytes = maxFileMegabytes << 20
	MaxRowCount  = 10_000

	maxFileMegabytes = 10
)

// The codes of a Problem.
const (
	CodeMissingColumn   = "missing_column"
	CodeAmbiguousColumn = "ambiguous_column"
	CodeMissingValue    = "missing_value"
	CodeInvalidValue    = "invalid_value"
	CodeNoRows          = "no_rows"
)

var (
	errFileTooLarge = &domain.Error{Code: domain.CodeTooLarge, Field: "file", Message: fmt.Sprintf(
		"The file is over %d MB. Split it into smaller files.", maxFileMegabytes)}
	errTooManyRows = &domain.Error{Code: domain.CodeTooLarge, Field: "file",
		Message: "The file has over 10,000 rows. Split it into smaller files."}
)

// Problem is a reason why a file cannot be imported.
type Problem struct {
	Row int
	// Column is the header as the file spells it, or empty when the whole row is concerned.
	Column  string
	Code    string
	Message string
}

// File is a parsed file. Rows holds only the rows without a problem.
type File struct {
	Rows     []Row
	Problems []Problem
}

// Options are the facts that rows are validated against.
type Options struct {
	Today domain.Date
	// Collectors are the users that the collector column may name.
	Collectors []domain.User
}

// Parse reads a CSV or XLSX file. It returns an error only when the file as a whole is refused.
func Parse(content []byte, options Options) (File, error) {
	if len(content) > MaxFileBytes {
		return File{}, errFileTooLarge
	}
	sheets, err := spreadsheet.Read(content)
	if err != nil {
		return File{}, err
	}
	header, err := findHeader(sheets)
	if err != nil {
		return File{}, err
	}
	if problems := header.listProblems(); len(problems) > 0 {
		return File{Problems: problems}, nil
	}
	return parseRows(header, options)
}

func parseRows(header header, options Options) (File, error) {
	var file File
	rowCount := 0
	for source, err := range header.sheet.Rows {
		if err != nil {
			return File{}, err
		}
		parser := rowParser{header: header, source: source}
		if source.Number <= header.row.Number || parser.isIgnored() {
			continue
		}
		if rowCount++; rowCount > MaxRowCount {
			return File{}, errTooManyRows
		}
		if row := parser.parse(options); len(parser.problems) == 0 {
			file.Rows = append(file.Rows, row)
		}
		file.Problems = append(file.Problems, parser.problems...)
	}
	if rowCount == 0 {
		file.Problems = []Problem{{
			Row: header.row.Number, Code: CodeNoRows, Message: "There are no agreements below the column names.",
		}}
	}
	return file, nil
}

// quote shortens a cell's text for a message.
func quote(text string) string {
	const maxQuotedLength = 40
	if characters := []rune(text); len(characters) > maxQuotedLength {
		text = strings.TrimSpace(string(characters[:maxQuotedLength])) + "…"
	}
	return "“" + text + "”"
}
