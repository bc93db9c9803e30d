package exportfile

import (
	"iter"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// BuildAgreements lists agreements. The columns that an import reads have the template's titles.
func BuildAgreements(agreements iter.Seq2[domain.Agreement, error], lookup Lookup, today domain.Date) spreadsheet.Table {
	type agreement = domain.Agreement
	return buildTable("Agreements", agreements, []column[agreement]{
		{"Agreement", narrowWidth, func(a *agreement) any { return domain.FormatAgreementNumber(a.ID) }},
		{"Customer name", wideWidth, func(a *agreement) any { return lookup.Customers[a.CustomerID].FullName }},
		{"Phone", narrowWidth, func(a *agreement) any { return lookup.Customers[a.CustomerID].Phone }},
		{"Product", wideWidth, func(a *agreement) any { return a.ProductName }},
		{"Serial number", mediumWidth, func(a *agreement) any { return a.SerialNumber }},
		{"Sale date", narrowWidth, func(a *agreement) any { return a.SaleDate }},
		{"Cash price", narrowWidth, func(a *agreement) any { return toAmountCell(a.CashPricePesewas) }},
		{"Deposit", narrowWidth, func(a *agreement) any { return toAmountCell(a.DepositPesewas) }},
		{"Markup %", narrowWidth, func(a *agreement) any { return spreadsheet.Hundredths(a.MarkupBasisPoints) }},
		{"Hire purchase price", mediumWidth, func(a *agreement) any {
			return toAmountCell(domain.BuildSchedule(a.Terms).TotalPayablePesewas)
		}},
		{"Instalments", narrowWidth, func(a *agreement) any { return a.InstalmentCount }},
		{"Frequency", narrowWidth, func(a *agreement) any { return string(a.Frequency) }},
		{"First due date", mediumWidth, func(a *agreement) any { return a.FirstDueDate }},
		{"Paid so far", narrowWidth, func(a *agreement) any { return toAmountCell(a.TotalPaidPesewas) }},
		{"Outstanding", narrowWidth, func(a *agreement) any { return toAmountCell(getOutstanding(a)) }},
		{"Overdue", narrowWidth, func(a *agreement) any { return toAmountCell(getOverdue(a, today)) }},
		{"Status", narrowWidth, func(a *agreement) any { return string(a.Status(today)) }},
		{"Seller", mediumWidth, func(a *agreement) any { return lookup.UserNames[a.AgentID] }},
		{"Collector", mediumWidth, func(a *agreement) any { return lookup.UserNames[a.CollectorID] }},
		{"Guarantor", wideWidth, func(a *agreement) any { return a.GuarantorName }},
		{"Guarantor phone", mediumWidth, func(a *agreement) any { return a.GuarantorPhone }},
		{"Cancelled on", narrowWidth, func(a *agreement) any { return toDateCell(a.CancelledAt) }},
		{"Outcome", narrowWidth, func(a *agreement) any { return string(a.CancelOutcome) }},
	})
}

// A cancelled agreement keeps its balance but, as on the dashboard, nothing is outstanding on it.
func getOutstanding(agreement *domain.Agreement) int64 {
	if agreement.CancelledAt != nil {
		return 0
	}
	return agreement.BalancePesewas
}

func getOverdue(agreement *domain.Agreement, today domain.Date) int64 {
	return min(domain.BuildSchedule(agreement.Terms).ComputeArrears(agreement.TotalPaidPesewas, today), getOutstanding(agreement))
}
