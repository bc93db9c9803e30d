package importfile

import (
	"fmt"
	"slices"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

const (
	// A title and export details may precede the header.
	maxHeaderSearchRowCount = 30
	minHeaderColumnCount    = 3
)

// header is the row that names a sheet's columns.
type header struct {
	sheet spreadsheet.Sheet
	row   spreadsheet.Row
	// indexes lists the cells whose title means a column.
	indexes map[column][]int
}

// findHeader returns the header of the sheet that holds the agreements.
func findHeader(sheets []spreadsheet.Sheet) (header, error) {
	var best header
	for _, sheet := range sheets {
		candidate, err := findSheetHeader(sheet)
		if err != nil {
			return header{}, err
		}
		if best.isComplete() && candidate.isComplete() {
			return header{}, domain.NewError(domain.CodeUnreadableFile,
				"The sheets %s and %s both list agreements. Put them in one sheet, or in separate files.",
				quote(best.sheet.Name), quote(sheet.Name))
		}
		best = chooseHeader(best, candidate)
	}
	if len(best.indexes) < minHeaderColumnCount {
		return header{}, domain.NewError(domain.CodeUnreadableFile,
			"No row of column names was found, such as Customer name, Phone and Product. Start from the template.")
	}
	return best, nil
}

func findSheetHeader(sheet spreadsheet.Sheet) (header, error) {
	var best header
	rowCount := 0
	for row, err := range sheet.Rows {
		if err != nil {
			return header{}, err
		}
		best = chooseHeader(best, newHeader(sheet, row))
		if rowCount++; best.isComplete() || rowCount == maxHeaderSearchRowCount {
			break
		}
	}
	return best, nil
}

func chooseHeader(current, candidate header) header {
	if !current.isComplete() && (candidate.isComplete() || len(candidate.indexes) > len(current.indexes)) {
		return candidate
	}
	return current
}

func newHeader(sheet spreadsheet.Sheet, row spreadsheet.Row) header {
	indexes := map[column][]int{}
	for index, title := range row.Cells {
		if column, isKnown := columnsByTitleKey[buildTitleKey(title)]; isKnown {
			indexes[column] = append(indexes[column], index)
		}
	}
	// The template's own title outranks a synonym, such as "Price" beside "Cash price".
	for column, candidates := range indexes {
		exactIndexes := slices.DeleteFunc(slices.Clone(candidates), func(index int) bool {
			return buildTitleKey(row.Cells[index]) != buildTitleKey(string(column))
		})
		if len(exactIndexes) > 0 {
			indexes[column] = exactIndexes
		}
	}
	return header{sheet: sheet, row: row, indexes: indexes}
}

func (h header) isComplete() bool {
	return !slices.ContainsFunc(columnDefinitions, h.isMissing)
}

func (h header) isMissing(definition columnDefinition) bool {
	return !definition.isOptional && len(h.indexes[definition.column]) == 0
}

func (h header) getTitle(index int) string {
	return cleanText(h.row.Cells[index])
}

func (h header) listProblems() []Problem {
	var problems []Problem
	for _, definition := range columnDefinitions {
		title := string(definition.column)
		switch indexes := h.indexes[definition.column]; {
		case h.isMissing(definition):
			problems = append(problems, Problem{Row: h.row.Number, Column: title, Code: CodeMissingColumn,
				Message: fmt.Sprintf("There is no %s column. Add it, or give yours that name.", quote(title))})
		case len(indexes) > 1:
			problems = append(problems, Problem{Row: h.row.Number, Column: title, Code: CodeAmbiguousColumn,
				Message: fmt.Sprintf("The columns %s and %s could both be %s. Rename or remove one.",
					quote(h.getTitle(indexes[0])), quote(h.getTitle(indexes[1])), quote(title))})
		}
	}
	return problems
}
