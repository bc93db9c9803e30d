package spreadsheet

import (
	"bytes"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kakra/server/internal/domain"
)

func writeCell(t *testing.T, format Format, cell any) *bytes.Buffer {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, Write(&output, format, Table{
		Name: "Test", Columns: []Column{{Title: "Value", Width: 10}},
		Rows: func(yield func([]any, error) bool) { yield([]any{cell}, nil) },
	}))
	return &output
}

func TestWrite_FormatsCSVCell(t *testing.T) {
	for expected, cell := range map[string]any{
		"0240000142": "0240000142",
		"Ɔpɔku":      "Ɔpɔku",
		"1234567.80": Hundredths(123_456_780),
		"2027-02-03": domain.NewDate(2027, time.February, 3),
		"104":        104,
		"'=1+1":      "=1+1",
		"'+233":      "+233",
		"'-2+3":      "-2+3",
		"'@SUM(A1)":  "@SUM(A1)",
		"' =1+1":     " =1+1",
		`"a, ""b"""`: `a, "b"`,
	} {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, "\ufeffValue\n"+expected+"\n", writeCell(t, FormatCSV, cell).String())
		})
	}
}

func TestWrite_FormatsXLSXCell(t *testing.T) {
	type storedCell struct {
		displayText string
		isText      bool
	}
	for expected, cell := range map[storedCell]any{
		{"0240000142", true}:    "0240000142",
		{"=1+1", true}:          "=1+1",
		{"1,234,567.80", false}: Hundredths(123_456_780),
		{"3 Feb 2027", false}:   domain.NewDate(2027, time.February, 3),
	} {
		t.Run(expected.displayText, func(t *testing.T) {
			workbook, err := excelize.OpenReader(writeCell(t, FormatXLSX, cell))
			require.NoError(t, err)

			displayText, valueErr := workbook.GetCellValue("Test", "A2")
			cellType, typeErr := workbook.GetCellType("Test", "A2")

			require.NoError(t, errors.Join(valueErr, typeErr))
			assert.Equal(t, expected, storedCell{displayText, cellType == excelize.CellTypeInlineString})
		})
	}
}

func TestWrite_ReturnsErrorOfRows(t *testing.T) {
	expected := errors.New("connection lost")
	table := Table{Name: "Test", Columns: []Column{{Title: "Value"}}, Rows: func(yield func([]any, error) bool) { yield(nil, expected) }}

	for _, format := range []Format{FormatCSV, FormatXLSX} {
		assert.ErrorIs(t, Write(&bytes.Buffer{}, format, table), expected)
	}
}
