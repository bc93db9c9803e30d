package exportfile

import (
	"slices"

	"kakra/server/internal/domain"
	"kakra/server/internal/spreadsheet"
)

// BuildMonthSummary lists a month's figures by agent, then their total.
func BuildMonthSummary(summary domain.MonthSummary) spreadsheet.Table {
	type row = domain.UserFigures
	rows := append(slices.Clone(summary.Users), row{User: domain.User{Name: "Total"}, Figures: summary.Total})
	iterateRows := func(yield func(row, error) bool) {
		for _, row := range rows {
			if !yield(row, nil) {
				return
			}
		}
	}
	month := summary.Month.From.Time().Format(domain.MonthLayout)

	return buildTable("Month summary", iterateRows, []column[row]{
		{"Month", narrowWidth, func(*row) any { return month }},
		{"Agent", wideWidth, func(r *row) any { return r.User.Name }},
		{"Sales", narrowWidth, func(r *row) any { return int(r.Figures.SaleCount) }},
		{"Sales value", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.SalesPesewas) }},
		{"Deposits", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.DepositsPesewas()) }},
		{"Cash", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.CashPesewas) }},
		{"Mobile money", mediumWidth, func(r *row) any { return toAmountCell(r.Figures.MomoPesewas) }},
		{"Collected", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.CollectedPesewas()) }},
		{"Voids", narrowWidth, func(r *row) any { return int(r.Figures.VoidCount) }},
		{"Voided", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.VoidedPesewas) }},
		{"Handed over", narrowWidth, func(r *row) any { return toAmountCell(r.Figures.HandedOverPesewas) }},
	})
}
