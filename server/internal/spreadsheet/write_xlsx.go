package spreadsheet

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"

	"kakra/server/internal/domain"
)

const (
	headerColor          = "0062CC"
	amountNumberFormat   = 4  // #,##0.00
	textNumberFormat     = 49 // @
	dateNumberFormat     = "d mmm yyyy"
	firstDataRowNumber   = 2
	defaultWorksheetName = "Sheet1"
)

var errTooManyRows = &domain.Error{Code: domain.CodeTooLarge, Message: fmt.Sprintf(
	"a worksheet holds at most %d rows; export CSV or a shorter period", excelize.TotalRows)}

type cellStyles struct {
	header, text, amount, date int
}

func writeWorkbook(output io.Writer, table Table) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := workbook.SetSheetName(defaultWorksheetName, table.Name); err != nil {
		return fmt.Errorf("name worksheet %q: %w", table.Name, err)
	}
	styles, err := createStyles(workbook)
	if err != nil {
		return fmt.Errorf("create cell styles: %w", err)
	}
	worksheet, err := workbook.NewStreamWriter(table.Name)
	if err != nil {
		return fmt.Errorf("open worksheet: %w", err)
	}
	if err := writeHeader(worksheet, table.Columns, styles); err != nil {
		return fmt.Errorf("write worksheet header: %w", err)
	}
	if err := writeRows(worksheet, table, styles); err != nil {
		return err
	}
	// By default excelize builds the whole archive in memory before it writes any of it.
	workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	return workbook.Write(io.Discard)
}

func createStyles(workbook *excelize.File) (cellStyles, error) {
	header, headerErr := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{headerColor}},
	})
	text, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	amount, amountErr := workbook.NewStyle(&excelize.Style{NumFmt: amountNumberFormat})
	date, dateErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new(dateNumberFormat)})
	styles := cellStyles{header: header, text: text, amount: amount, date: date}
	return styles, errors.Join(headerErr, textErr, amountErr, dateErr)
}

func writeHeader(worksheet *excelize.StreamWriter, columns []Column, styles cellStyles) error {
	titles := make([]any, len(columns))
	for index, column := range columns {
		titles[index] = excelize.Cell{StyleID: styles.header, Value: column.Title}
		if err := worksheet.SetColWidth(index+1, index+1, column.Width); err != nil {
			return err
		}
		if column.IsText {
			if err := worksheet.SetColStyle(index+1, index+1, styles.text); err != nil {
				return err
			}
		}
	}
	frozenHeader := &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}
	if err := worksheet.SetPanes(frozenHeader); err != nil {
		return err
	}
	return worksheet.SetRow("A1", titles)
}

func writeRows(worksheet *excelize.StreamWriter, table Table, styles cellStyles) error {
	rowNumber := firstDataRowNumber
	values := make([]any, len(table.Columns))
	for cells, err := range table.Rows {
		if err != nil {
			return err
		}
		if rowNumber > excelize.TotalRows {
			return errTooManyRows
		}
		for index, cell := range cells {
			values[index] = styles.convertCell(cell)
		}
		if err := worksheet.SetRow(fmt.Sprintf("A%d", rowNumber), values); err != nil {
			return fmt.Errorf("write worksheet row %d: %w", rowNumber, err)
		}
		rowNumber++
	}
	return worksheet.Flush()
}

// A string is stored as a text cell, which keeps its zeros and is never evaluated as a formula.
func (s cellStyles) convertCell(cell any) any {
	switch value := cell.(type) {
	case string:
		if value == "" {
			return nil
		}
		return excelize.Cell{StyleID: s.text, Value: value}
	case Hundredths:
		return excelize.Cell{StyleID: s.amount, Value: value.toFloat()}
	case domain.Date:
		return excelize.Cell{StyleID: s.date, Value: value.Time()}
	default:
		return cell
	}
}
