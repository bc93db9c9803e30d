package importfile

import (
	"regexp"
	"strings"

	"kakra/server/internal/spreadsheet"
)

// column is identified by its title in the template.
type column string

const (
	columnCustomerName column = "Customer name"
	columnPhone        column = "Phone"
	columnNationalID   column = "National ID"
	columnAddress      column = "Address"
	columnProduct      column = "Product"
	columnCashPrice    column = "Cash price"
	columnDeposit      column = "Deposit"
	columnMarkup       column = "Markup %"
	columnInstalments  column = "Instalments"
	columnFrequency    column = "Frequency"
	columnSaleDate     column = "Sale date"
	columnFirstDueDate column = "First due date"
	columnPaid         column = "Paid so far"
	columnCollector    column = "Collector"
	columnSerialNumber column = "Serial number"
)

type columnDefinition struct {
	column     column
	isOptional bool
	isText     bool
	// synonyms are separated by commas.
	synonyms string
}

// The amount columns are required although their cells may be empty: otherwise an unrecognised
// header would import every agreement with no deposit, no markup or nothing paid.
var columnDefinitions = []columnDefinition{
	{column: columnCustomerName, synonyms: "customer, name, full name, customers name, client, client name, hirer"},
	{column: columnPhone, isText: true, synonyms: "phone no, telephone, telephone no, tel, tel no, mobile, " +
		"mobile no, mobile phone, contact, contact no, customer phone"},
	{column: columnNationalID, isOptional: true, isText: true, synonyms: "national id no, ghana card, ghana card no, " +
		"ghana card id, id no, id card"},
	{column: columnAddress, isOptional: true, synonyms: "location, residence, house address, customer address"},
	{column: columnProduct, synonyms: "product name, item, item name, item sold, goods"},
	{column: columnCashPrice, synonyms: "price, cash value"},
	{column: columnDeposit, synonyms: "deposit paid, deposit amount, down payment, initial deposit"},
	{column: columnMarkup, synonyms: "markup percent, markup percentage, markup pct, markup rate, interest, interest rate"},
	{column: columnInstalments, synonyms: "no instalments, instalment count, no payments"},
	{column: columnFrequency, synonyms: "payment frequency, instalment frequency, freq"},
	{column: columnSaleDate, synonyms: "date sold, date sale, sold on, purchase date, date purchase, agreement date"},
	{column: columnFirstDueDate, synonyms: "first due, first payment date, first instalment date"},
	{column: columnPaid, synonyms: "paid, amount paid, amount paid so far, paid to date, total paid"},
	{column: columnCollector, isOptional: true, synonyms: "collector name, agent, agent name, worker"},
	{column: columnSerialNumber, isOptional: true, isText: true, synonyms: "serial, imei, chassis no"},
}

var (
	columnsByTitleKey  = indexColumns()
	bracketedPattern   = regexp.MustCompile(`\(.*?\)|\[.*?\]`)
	titleWordSpellings = map[string]string{
		"number": "no", "num": "no", "installment": "instalment", "installments": "instalments", "1st": "first",
		"of": "", "gh": "", "ghs": "", "ghc": "",
	}
)

func indexColumns() map[string]column {
	columns := map[string]column{}
	for _, definition := range columnDefinitions {
		columns[buildTitleKey(string(definition.column))] = definition.column
		for synonym := range strings.SplitSeq(definition.synonyms, ",") {
			columns[buildTitleKey(synonym)] = definition.column
		}
	}
	return columns
}

// buildTitleKey drops what differs between spellings of a title: case, punctuation and units.
func buildTitleKey(title string) string {
	words := splitWords(bracketedPattern.ReplaceAllString(title, " "))
	for index, word := range words {
		if spelling, isVariant := titleWordSpellings[word]; isVariant {
			words[index] = spelling
		}
	}
	return strings.Join(words, "")
}

// BuildTemplate returns an empty table with every column that Parse reads.
func BuildTemplate() spreadsheet.Table {
	const columnWidth = 18
	table := spreadsheet.Table{Name: "Agreements", Rows: func(func([]any, error) bool) {}}
	for _, definition := range columnDefinitions {
		table.Columns = append(table.Columns,
			spreadsheet.Column{Title: string(definition.column), Width: columnWidth, IsText: definition.isText})
	}
	return table
}
