package importfile

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const testSheetName = "Sheet1"

// buildWorkbook returns a workbook of testHeader and testRow, after edit has changed it.
func buildWorkbook(t *testing.T, edit func(workbook *excelize.File) error) string {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow(testSheetName, "A1", new(strings.Split(testHeader, ","))))
	require.NoError(t, workbook.SetSheetRow(testSheetName, "A2", new(strings.Split(testRow, ","))))
	require.NoError(t, edit(workbook))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func setFormattedNumber(workbook *excelize.File, cell string, number float64, format string) error {
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
	return errors.Join(err, workbook.SetCellValue(testSheetName, cell, number), workbook.SetCellStyle(testSheetName, cell, cell, style))
}

func copyTestSheet(workbook *excelize.File, name string) error {
	index, err := workbook.NewSheet(name)
	return errors.Join(err, workbook.CopySheet(0, index))
}

func TestParse_WorkbookFormsEqualCleanFile(t *testing.T) {
	expected := parseValidRows(t, testHeader+"\n"+testRow)

	for name, edit := range map[string]func(workbook *excelize.File) error{
		"phone without its zero": func(w *excelize.File) error { return w.SetCellValue(testSheetName, "B2", 240000142) },
		"percentage cell":        func(w *excelize.File) error { return setFormattedNumber(w, "F2", 0.2, "0%") },
		"rounded display":        func(w *excelize.File) error { return setFormattedNumber(w, "D2", 1200, `#,##0,"k"`) },
		"floating point noise":   func(w *excelize.File) error { return w.SetCellValue(testSheetName, "K2", 299.99999999999994) },
		"month-first date cell":  func(w *excelize.File) error { return setFormattedNumber(w, "I2", 46275, "mm-dd-yy") },
		"note beside the table":  func(w *excelize.File) error { return w.SetCellValue(testSheetName, "P2", "Call first") },
		"1904 date system": func(w *excelize.File) error {
			return errors.Join(w.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}),
				setFormattedNumber(w, "I2", 44813, "d mmm yyyy"))
		},
		"notes sheet first": func(w *excelize.File) error {
			_, err := w.NewSheet("Notes")
			return errors.Join(err, w.SetCellValue("Notes", "A1", "Phone"), w.MoveSheet("Notes", testSheetName))
		},
		"hidden copy": func(w *excelize.File) error {
			return errors.Join(copyTestSheet(w, "Old"), w.SetSheetVisible("Old", false))
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, parseValidRows(t, buildWorkbook(t, edit)))
		})
	}
}

func TestParse_RefusesTwoSheetsOfAgreements(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error { return copyTestSheet(workbook, "Tafo") })

	_, err := Parse([]byte(content), testOptions)

	assert.ErrorContains(t, err, "“Sheet1” and “Tafo” both list agreements")
}

func TestParse_RefusesWorkbookThatExpandsPastLimit(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		workbook.Pkg.Store("xl/media/padding.bin", make([]byte, 33<<20))
		return nil
	})

	_, err := Parse([]byte(content), testOptions)

	assert.ErrorContains(t, err, "over 32 MB")
}

func TestParse_RefusesWorkbookWithTooManyColumns(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error { return workbook.SetCellValue(testSheetName, "XFD2", 1) })

	_, err := Parse([]byte(content), testOptions)

	assert.ErrorContains(t, err, "Row 2 has over 500 columns")
}
