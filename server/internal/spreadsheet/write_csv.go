package spreadsheet

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
)

const (
	// Without a byte order mark Excel reads the file in the system's code page and garbles Ɛ and Ɔ.
	byteOrderMark     = "\ufeff"
	formulaCharacters = "=+-@\t\r\n"
)

func writeCSV(output io.Writer, table Table) error {
	writer := csv.NewWriter(output)
	record := make([]string, len(table.Columns))
	for index, column := range table.Columns {
		record[index] = column.Title
	}
	record[0] = byteOrderMark + record[0]
	if err := writer.Write(record); err != nil {
		return fmt.Errorf("write CSV header: %w", err)
	}

	for cells, err := range table.Rows {
		if err != nil {
			return err
		}
		for index, cell := range cells {
			record[index] = formatCSVCell(cell)
		}
		if err := writer.Write(record); err != nil {
			return fmt.Errorf("write CSV record: %w", err)
		}
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVCell(cell any) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case string:
		return escapeFormula(value)
	case Hundredths:
		return strconv.FormatFloat(value.toFloat(), 'f', 2, 64)
	default:
		return fmt.Sprint(value)
	}
}

// A spreadsheet program runs a CSV field as a formula unless an apostrophe precedes it.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimLeft(text, " "), formulaCharacters) == 0 {
		return "'" + text
	}
	return text
}
