package exportfile

import (
	"iter"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// BuildPayments lists payments. A voided payment keeps its Amount and has 0 under Collected.
func BuildPayments(payments iter.Seq2[domain.Payment, error], productNames map[uuid.UUID]string, lookup Lookup) spreadsheet.Table {
	type payment = domain.Payment
	return buildTable("Payments", payments, []column[payment]{
		{"Date", narrowWidth, func(p *payment) any { return p.CountedDate }},
		{"Receipt", mediumWidth, func(p *payment) any { return p.ReceiptNo }},
		{"Customer", wideWidth, func(p *payment) any { return lookup.Customers[p.CustomerID].FullName }},
		{"Phone", narrowWidth, func(p *payment) any { return lookup.Customers[p.CustomerID].Phone }},
		{"Agreement", narrowWidth, func(p *payment) any { return domain.FormatAgreementNumber(p.AgreementID) }},
		{"Product", wideWidth, func(p *payment) any { return productNames[p.AgreementID] }},
		{"Agent", mediumWidth, func(p *payment) any { return lookup.UserNames[p.AgentID] }},
		{"Amount", narrowWidth, func(p *payment) any { return toAmountCell(p.AmountPesewas) }},
		{"Method", narrowWidth, func(p *payment) any { return string(p.Method) }},
		{"Reference", mediumWidth, func(p *payment) any { return p.Reference }},
		{"Voided on", narrowWidth, func(p *payment) any { return toDateCell(p.VoidedAt) }},
		{"Void reason", wideWidth, func(p *payment) any { return p.VoidReason }},
		{"Collected", narrowWidth, func(p *payment) any {
			if p.VoidedAt != nil {
				return toAmountCell(0)
			}
			return toAmountCell(p.AmountPesewas)
		}},
	})
}
