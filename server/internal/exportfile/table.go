// Package exportfile defines the columns and rows of each export.
package exportfile

import (
	"iter"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// Column widths in characters.
const (
	narrowWidth = 13
	mediumWidth = 18
	wideWidth   = 28
)

// Lookup resolves the ids in exported records.
type Lookup struct {
	UserNames map[uuid.UUID]string
	Customers map[uuid.UUID]domain.CustomerDetails
}

type column[Record any] struct {
	title   string
	width   float64
	getCell func(record *Record) any
}

func buildTable[Record any](name string, records iter.Seq2[Record, error], columns []column[Record]) spreadsheet.Table {
	table := spreadsheet.Table{Name: name}
	for _, column := range columns {
		table.Columns = append(table.Columns, spreadsheet.Column{Title: column.title, Width: column.width})
	}
	table.Rows = func(yield func([]any, error) bool) {
		for record, err := range records {
			if err != nil {
				yield(nil, err)
				return
			}
			cells := make([]any, len(columns))
			for index, column := range columns {
				cells[index] = column.getCell(&record)
			}
			if !yield(cells, nil) {
				return
			}
		}
	}
	return table
}

func toAmountCell(pesewas int64) any {
	return spreadsheet.Hundredths(pesewas)
}

func toDateCell(instant *time.Time) any {
	if instant == nil {
		return nil
	}
	return domain.DateOf(*instant)
}
