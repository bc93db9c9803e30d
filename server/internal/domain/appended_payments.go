package domain

import "slices"

// IsOverpaidBy reports whether newPayments, which are not in the ledger yet, exceed the balance.
func (l *Ledger) IsOverpaidBy(newPayments []Payment) bool {
	remainingPesewas := l.BalancePesewas
	for index := range newPayments {
		remainingPesewas -= newPayments[index].AmountPesewas
	}
	return remainingPesewas < 0
}

// CanAppend reports whether none of newPayments is dated before a payment that is already in the ledger.
func (l *Ledger) CanAppend(newPayments []Payment) bool {
	return l.LastPaymentDate == nil ||
		!slices.ContainsFunc(newPayments, func(payment Payment) bool { return payment.CountedDate < *l.LastPaymentDate })
}

// AppendPayments advances the ledger by newPayments and adds their effect to figures. It requires CanAppend, and then
// equals a recomputation without reading the earlier payments: they affect the figures equally before and after.
func (a *Agreement) AppendPayments(newPayments []Payment, graceDays int, figures DailyFigures) {
	schedule := BuildSchedule(a.Terms)
	states := listStatesFrom(a.Ledger, schedule, newPayments, graceDays)
	a.Ledger = states[len(states)-1]

	for index := range newPayments {
		figures.accumulatePayment(&newPayments[index], 1)
	}
	paidInstalments := indexRange{start: schedule.CountPaid(states[0].TotalPaidPesewas), end: schedule.CountPaid(a.TotalPaidPesewas) + 1}
	figures.accumulateStates(a, states[:1], paidInstalments, graceDays, -1)
	figures.accumulateStates(a, states, paidInstalments, graceDays, 1)
}
