package exportfile

import (
	"iter"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// CustomerTotals sums one customer's agreements.
type CustomerTotals struct {
	agreementCount     int
	outstandingPesewas int64
	overduePesewas     int64
}

// SumCustomerTotals returns the totals by customer id.
func SumCustomerTotals(agreements iter.Seq2[domain.Agreement, error], today domain.Date) (map[uuid.UUID]CustomerTotals, error) {
	totalsByCustomer := map[uuid.UUID]CustomerTotals{}
	for agreement, err := range agreements {
		if err != nil {
			return nil, err
		}
		totals := totalsByCustomer[agreement.CustomerID]
		totals.agreementCount++
		totals.outstandingPesewas += getOutstanding(&agreement)
		totals.overduePesewas += getOverdue(&agreement, today)
		totalsByCustomer[agreement.CustomerID] = totals
	}
	return totalsByCustomer, nil
}

// BuildCustomers lists customers with what they owe.
func BuildCustomers(
	customers iter.Seq2[domain.Customer, error], totals map[uuid.UUID]CustomerTotals, userNames map[uuid.UUID]string,
) spreadsheet.Table {
	type customer = domain.Customer
	return buildTable("Customers", customers, []column[customer]{
		{"Customer name", wideWidth, func(c *customer) any { return c.FullName }},
		{"Phone", narrowWidth, func(c *customer) any { return c.Phone }},
		{"National ID", mediumWidth, func(c *customer) any { return c.NationalID }},
		{"Address", 2 * wideWidth, func(c *customer) any { return c.AddressText }},
		{"Registered on", mediumWidth, func(c *customer) any { return domain.DateOf(c.CreatedAt) }},
		{"Registered by", mediumWidth, func(c *customer) any { return userNames[c.CreatedBy] }},
		{"Agreements", narrowWidth, func(c *customer) any { return totals[c.ID].agreementCount }},
		{"Outstanding", narrowWidth, func(c *customer) any { return toAmountCell(totals[c.ID].outstandingPesewas) }},
		{"Overdue", narrowWidth, func(c *customer) any { return toAmountCell(totals[c.ID].overduePesewas) }},
	})
}
