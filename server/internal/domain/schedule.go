package domain

import (
	"errors"
	"sort"
)

const basisPointsPerUnit = 10_000

// ErrInstalmentTooSmall reports terms that give an instalment under one pesewa.
var ErrInstalmentTooSmall = errors.New("every instalment must be at least 1 pesewa")

// Frequency is the interval between due dates.
type Frequency string

// The frequencies.
const (
	FrequencyWeekly  Frequency = "weekly"
	FrequencyMonthly Frequency = "monthly"
)

// Terms are the part of an agreement that fixes its schedule.
type Terms struct {
	CashPricePesewas  int64
	DepositPesewas    int64
	MarkupBasisPoints int
	InstalmentCount   int
	Frequency         Frequency
	FirstDueDate      Date
}

// Schedule derives instalments from terms. Indexes start at 0.
type Schedule struct {
	FinancedPesewas     int64
	TotalPayablePesewas int64
	// InstalmentPesewas is the amount of every instalment but the last.
	InstalmentPesewas int64
	// InstalmentCount is 0 when the deposit covers the cash price.
	InstalmentCount int

	frequency    Frequency
	firstDueDate Date
}

// BuildSchedule rounds half up: first the financed amount, then the instalment.
// The fields of terms must be within their limits.
func BuildSchedule(terms Terms) Schedule {
	principal := terms.CashPricePesewas - terms.DepositPesewas
	financed := divideHalfUp(principal*int64(basisPointsPerUnit+terms.MarkupBasisPoints), basisPointsPerUnit)
	schedule := Schedule{
		FinancedPesewas:     financed,
		TotalPayablePesewas: financed + terms.DepositPesewas,
		frequency:           terms.Frequency,
		firstDueDate:        terms.FirstDueDate,
	}
	if financed > 0 {
		schedule.InstalmentCount = terms.InstalmentCount
		schedule.InstalmentPesewas = divideHalfUp(financed, int64(terms.InstalmentCount))
	}
	return schedule
}

// Validate returns ErrInstalmentTooSmall when rounding leaves an instalment with nothing to pay.
func (s Schedule) Validate() error {
	if s.InstalmentCount > 0 && (s.InstalmentPesewas < 1 || s.AmountDue(s.InstalmentCount-1) < 1) {
		return ErrInstalmentTooSmall
	}
	return nil
}

// DueDate is always computed from the first due date, so a short month does not shift later ones.
func (s Schedule) DueDate(index int) Date {
	if s.frequency == FrequencyWeekly {
		return s.firstDueDate.AddDays(index * daysPerWeek)
	}
	return s.firstDueDate.AddMonths(index)
}

// AmountDue returns an instalment's amount. The last absorbs the remainder.
func (s Schedule) AmountDue(index int) int64 {
	return s.sumFirstInstalments(index+1) - s.sumFirstInstalments(index)
}

// AmountPaid returns an instalment's share of totalPaidPesewas, oldest first.
func (s Schedule) AmountPaid(index int, totalPaidPesewas int64) int64 {
	return min(max(totalPaidPesewas-s.sumFirstInstalments(index), 0), s.AmountDue(index))
}

// CountPaid returns how many instalments totalPaidPesewas pays in full.
func (s Schedule) CountPaid(totalPaidPesewas int64) int {
	if totalPaidPesewas >= s.FinancedPesewas {
		return s.InstalmentCount
	}
	return min(int(totalPaidPesewas/s.InstalmentPesewas), s.InstalmentCount-1)
}

// ComputeArrears returns the unpaid amount of the instalments due before today.
func (s Schedule) ComputeArrears(totalPaidPesewas int64, today Date) int64 {
	pastDueCount := sort.Search(s.InstalmentCount, func(index int) bool { return s.DueDate(index) >= today })
	return max(s.sumFirstInstalments(pastDueCount)-totalPaidPesewas, 0)
}

func (s Schedule) sumFirstInstalments(count int) int64 {
	if count >= s.InstalmentCount {
		return s.FinancedPesewas
	}
	return int64(count) * s.InstalmentPesewas
}

func divideHalfUp(dividend, divisor int64) int64 {
	return (2*dividend + divisor) / (2 * divisor)
}
