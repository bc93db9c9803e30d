package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"iter"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"kakra/server/internal/domain"
)

const (
	maxExpandedMegabytes = 32
	maxExpandedBytes     = maxExpandedMegabytes << 20
	// Digits past these are the rounding noise of a formula, as in 299.99999999999994.
	maxDecimalCount = 6
)

var (
	// A float with rounding noise, or in exponent form. Shorter decimals may be text and stay as typed.
	storedFloatPattern = regexp.MustCompile(`^-?\d+\.\d{8,}$|^-?\d\.\d+[eE][+-]?\d{1,3}$`)

	errUnreadableWorkbook = newUnreadableError(
		"The file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.")
	errWorkbookTooLarge = &domain.Error{Code: domain.CodeTooLarge, Field: "file", Message: fmt.Sprintf(
		"The workbook holds over %d MB when opened. Copy only the agreements into a new file.", maxExpandedMegabytes)}
)

func readWorkbook(content []byte) ([]Sheet, error) {
	if err := checkExpandedSize(content); err != nil {
		return nil, err
	}
	// With equal limits excelize creates no temporary file, so the workbook needs no Close.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return nil, errUnreadableWorkbook
	}
	uses1904Dates := properties.Date1904 != nil && *properties.Date1904

	var sheets []Sheet
	for _, name := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(name); err == nil && isVisible {
			sheets = append(sheets, Sheet{Name: name, Uses1904Dates: uses1904Dates, Rows: iterateWorksheet(workbook, name)})
		}
	}
	return sheets, nil
}

// excelize enforces the same limit, but its error cannot be told apart from a damaged file's.
func checkExpandedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnreadableWorkbook
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// Values are read raw, because display text is rounded and its date order depends on the cell's
// format. A second pass reads the display text, the only sign that 0.2 is shown as 20%.
func iterateWorksheet(workbook *excelize.File, name string) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		rawRows, rawErr := workbook.Rows(name)
		displayRows, displayErr := workbook.Rows(name)
		if rawErr != nil || displayErr != nil {
			yield(Row{}, errUnreadableWorkbook)
			return
		}
		for number := 1; rawRows.Next() && displayRows.Next(); number++ {
			rawCells, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
			displayCells, displayErr := displayRows.Columns()
			if rawErr != nil || displayErr != nil {
				yield(Row{}, errUnreadableWorkbook)
				return
			}
			if len(rawCells) > maxColumnCount {
				yield(Row{}, newTooWideError(number))
				return
			}
			cells := make([]string, len(rawCells))
			for index := range cells {
				isPercentage := index < len(displayCells) && strings.HasSuffix(displayCells[index], "%")
				cells[index] = formatRawValue(rawCells[index], isPercentage)
			}
			if hasValue(cells) && !yield(Row{Number: number, Cells: cells}, nil) {
				return
			}
		}
		if rawRows.Error() != nil {
			yield(Row{}, errUnreadableWorkbook)
		}
	}
}

func formatRawValue(rawValue string, isPercentage bool) string {
	number, err := strconv.ParseFloat(rawValue, 64)
	switch {
	case err != nil:
		return rawValue
	case isPercentage:
		return formatNumber(number*100) + "%"
	case storedFloatPattern.MatchString(rawValue):
		return formatNumber(number)
	default:
		return rawValue
	}
}

func formatNumber(number float64) string {
	return strings.TrimSuffix(strings.TrimRight(strconv.FormatFloat(number, 'f', maxDecimalCount, 64), "0"), ".")
}
