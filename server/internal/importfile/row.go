package importfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// These equal the limits of the same fields in the outbox payloads.
const (
	maxNameLength         = 100
	maxAddressLength      = 300
	maxNationalIDLength   = 40
	maxSerialNumberLength = 60
)

var summaryLabelPattern = regexp.MustCompile(`(?i)^(?:grand |sub[- ]?)?totals?:?$`)

// Row is one running agreement with its customer.
type Row struct {
	domain.Terms

	CustomerName string
	Phone        string
	NationalID   string
	Address      string
	ProductName  string
	SerialNumber string
	SaleDate     domain.Date
	// PaidPesewas excludes the deposit.
	PaidPesewas int64
	// CollectorID is uuid.Nil when the row names no collector.
	CollectorID uuid.UUID
}

// rowParser reads one row's cells and collects their problems.
type rowParser struct {
	header   header
	source   spreadsheet.Row
	problems []Problem
}

// isIgnored recognises a row of totals, the header repeated for a new page, and a row with values in other columns only.
func (p *rowParser) isIgnored() bool {
	hasSummaryLabel := func(cell string) bool { return summaryLabelPattern.MatchString(cleanText(cell)) }
	if p.getText(columnFrequency) == "" && slices.ContainsFunc(p.source.Cells, hasSummaryLabel) {
		return true
	}
	return slices.Equal(p.source.Cells, p.header.row.Cells) || p.joinKnownCells() == ""
}

func (p *rowParser) joinKnownCells() string {
	texts := make([]string, len(columnDefinitions))
	for index, definition := range columnDefinitions {
		texts[index] = p.getText(definition.column)
	}
	return cleanText(strings.Join(texts, " "))
}

// describeShapeProblem returns why the row as a whole cannot be an agreement, or empty text.
func (p *rowParser) describeShapeProblem() string {
	// An unquoted separator, as in 4,320.00, moves every later value into the wrong column.
	cellsPastHeader := p.source.Cells[min(len(p.header.row.Cells), len(p.source.Cells)):]
	if p.header.sheet.IsCSV && cleanText(strings.Join(cellsPastHeader, "")) != "" {
		return "This row has more values than there are columns. Put quotation marks around a value that has a comma in it."
	}
	if text := p.joinKnownCells(); !strings.ContainsAny(text, "0123456789") {
		return quote(text) + " has no phone number, amounts or dates. Complete this row, or remove it if it is a heading or a note."
	}
	return ""
}

func (p *rowParser) parse(options Options) Row {
	if message := p.describeShapeProblem(); message != "" {
		p.problems = []Problem{{Row: p.source.Number, Code: CodeInvalidValue, Message: message}}
		return Row{}
	}
	parseSheetDate := func(text string) (domain.Date, error) { return parseDate(text, p.header.sheet.Uses1904Dates) }

	var row Row
	row.CustomerName = p.readName(columnCustomerName)
	row.Phone = readRequired(p, columnPhone, parsePhone)
	row.NationalID = domain.NormalizeNationalID(p.readText(columnNationalID, maxNationalIDLength))
	row.Address = p.readText(columnAddress, maxAddressLength)
	row.ProductName = p.readName(columnProduct)
	row.CashPricePesewas = readRequired(p, columnCashPrice, parsePrice)
	row.DepositPesewas = readOptional(p, columnDeposit, parseAmount)
	row.MarkupBasisPoints = readOptional(p, columnMarkup, parseMarkup)
	row.InstalmentCount = readRequired(p, columnInstalments, parseInstalmentCount)
	row.Frequency = readRequired(p, columnFrequency, parseFrequency)
	row.SaleDate = readRequired(p, columnSaleDate, parseSheetDate)
	row.FirstDueDate = readRequired(p, columnFirstDueDate, parseSheetDate)
	row.PaidPesewas = readOptional(p, columnPaid, parseAmount)
	row.CollectorID = readOptional(p, columnCollector, func(text string) (uuid.UUID, error) {
		return findCollector(text, options.Collectors)
	})
	row.SerialNumber = p.readText(columnSerialNumber, maxSerialNumberLength)

	if len(p.problems) == 0 {
		p.checkDates(row, options.Today)
		p.checkAmounts(row)
	}
	return row
}

func (p *rowParser) checkDates(row Row, today domain.Date) {
	switch {
	case row.SaleDate > today:
		p.reject(columnSaleDate, fmt.Sprintf("The sale date, %s, is in the future. Dates are read day first.", row.SaleDate.Format()))
	case row.FirstDueDate < row.SaleDate:
		p.reject(columnFirstDueDate, fmt.Sprintf("The first due date, %s, is before the sale on %s. Dates are read day first.",
			row.FirstDueDate.Format(), row.SaleDate.Format()))
	}
}

func (p *rowParser) checkAmounts(row Row) {
	switch schedule := domain.BuildSchedule(row.Terms); {
	case row.DepositPesewas > row.CashPricePesewas:
		p.reject(columnDeposit, fmt.Sprintf("The deposit of %s is more than the cash price of %s.",
			domain.FormatMoney(row.DepositPesewas), domain.FormatMoney(row.CashPricePesewas)))
	case schedule.Validate() != nil:
		p.reject(columnInstalments, "An instalment would be under GHS 0.01. Enter fewer instalments.")
	case row.PaidPesewas > schedule.FinancedPesewas:
		p.reject(columnPaid, fmt.Sprintf("%s is more than the instalments add up to, %s. Leave the deposit out of this amount.",
			domain.FormatMoney(row.PaidPesewas), domain.FormatMoney(schedule.FinancedPesewas)))
	}
}
