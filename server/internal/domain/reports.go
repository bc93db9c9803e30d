package domain

// arrearsBandStarts holds the first day late of each ageing band.
var arrearsBandStarts = []int{1, 8, 31, 61, 91}

// ArrearsBand totals the agreements whose oldest unpaid instalment is within a range of days late.
type ArrearsBand struct {
	MinDaysLate int
	// MaxDaysLate is 0 for the last band, which has no end.
	MaxDaysLate    int
	AgreementCount int
	ArrearsPesewas int64
	BalancePesewas int64
}

// ArrearsReport is the arrears ageing on a date.
type ArrearsReport struct {
	Date  Date
	Bands []ArrearsBand
}

// OverdueAgreement is the part of an agreement that ageing needs.
type OverdueAgreement struct {
	Terms

	TotalPaidPesewas int64
}

// BuildArrearsReport puts each agreement's whole arrears in the band of its oldest unpaid instalment.
func BuildArrearsReport(agreements []OverdueAgreement, today Date) ArrearsReport {
	bands := make([]ArrearsBand, len(arrearsBandStarts))
	for index, start := range arrearsBandStarts {
		bands[index].MinDaysLate = start
		if index > 0 {
			bands[index-1].MaxDaysLate = start - 1
		}
	}

	for _, agreement := range agreements {
		schedule := BuildSchedule(agreement.Terms)
		daysLate := int(today - schedule.DueDate(schedule.CountPaid(agreement.TotalPaidPesewas)))
		band := &bands[0]
		for index := range bands {
			if daysLate >= bands[index].MinDaysLate {
				band = &bands[index]
			}
		}
		band.AgreementCount++
		band.ArrearsPesewas += schedule.ComputeArrears(agreement.TotalPaidPesewas, today)
		band.BalancePesewas += schedule.FinancedPesewas - agreement.TotalPaidPesewas
	}
	return ArrearsReport{Date: today, Bands: bands}
}

// UserFigures pairs a user with the sum of their figures.
type UserFigures struct {
	User    User
	Figures Figures
}

// MonthSummary lists the users who sold, collected or handed over money in a month.
type MonthSummary struct {
	Month DateRange
	Users []UserFigures
	Total Figures
}

// WorkerSummary is a user with their performance.
type WorkerSummary struct {
	User               User
	Month              Figures
	OnTimeRate         *float64
	OpenTaskCount      int
	OpenAgreementCount int
}

// CashBalance is the money that a user has taken.
type CashBalance struct {
	User                 User
	CashHeldPesewas      int64
	MomoTodayPesewas     int64
	MomoThisMonthPesewas int64
}

// HasActivity reports whether the figures include a sale, a payment, a void or a handover.
func (f Figures) HasActivity() bool {
	return f.SaleCount > 0 || f.PaymentCount > 0 || f.VoidCount > 0 || f.HandedOverPesewas > 0
}

// MomoReceivedPesewas returns the payments and deposits made by mobile money.
func (f Figures) MomoReceivedPesewas() int64 {
	return f.MomoPesewas + f.MomoDepositPesewas
}
