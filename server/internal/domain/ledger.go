package domain

import (
	"cmp"
	"slices"
)

// Ledger is an agreement's state after its payments. It does not depend on today's date.
type Ledger struct {
	// TotalPaidPesewas is the opening amount plus the payments that are not voided.
	TotalPaidPesewas int64
	BalancePesewas   int64
	// DelinquentFromDate is the date from which the agreement is delinquent if no further payment arrives.
	DelinquentFromDate  *Date
	OldestUnpaidDueDate *Date
	LastPaymentDate     *Date
}

// ComputeLedger returns the state after all of an agreement's payments, given in any order.
func ComputeLedger(agreement *Agreement, payments []Payment, graceDays int) Ledger {
	states := listLedgerStates(agreement, payments, graceDays)
	return states[len(states)-1]
}

// listLedgerStates returns the opening state, then the state after each payment in date order.
func listLedgerStates(agreement *Agreement, payments []Payment, graceDays int) []Ledger {
	var openingPesewas int64
	if agreement.IsImported() {
		openingPesewas = *agreement.OpeningPaidPesewas
	}
	schedule := BuildSchedule(agreement.Terms)
	return listStatesFrom(newLedger(schedule, openingPesewas, graceDays), schedule, payments, graceDays)
}

// listStatesFrom returns initial, then the state after each payment in date order.
func listStatesFrom(initial Ledger, schedule Schedule, payments []Payment, graceDays int) []Ledger {
	counted := make([]*Payment, 0, len(payments))
	for index := range payments {
		if payments[index].VoidedAt == nil {
			counted = append(counted, &payments[index])
		}
	}
	slices.SortFunc(counted, func(a, b *Payment) int { return cmp.Compare(a.CountedDate, b.CountedDate) })

	states := make([]Ledger, 1, len(counted)+1)
	states[0] = initial
	for index, payment := range counted {
		states = append(states, applyPayment(states[index], payment, schedule, graceDays))
	}
	return states
}

func newLedger(schedule Schedule, totalPaidPesewas int64, graceDays int) Ledger {
	ledger := Ledger{
		TotalPaidPesewas: totalPaidPesewas,
		BalancePesewas:   max(schedule.FinancedPesewas-totalPaidPesewas, 0),
	}
	if ledger.BalancePesewas > 0 {
		dueDate := schedule.DueDate(schedule.CountPaid(totalPaidPesewas))
		ledger.OldestUnpaidDueDate = &dueDate
		ledger.DelinquentFromDate = new(dueDate.AddDays(graceDays + 1))
	}
	return ledger
}

func applyPayment(previous Ledger, payment *Payment, schedule Schedule, graceDays int) Ledger {
	date := payment.CountedDate
	next := newLedger(schedule, previous.TotalPaidPesewas+payment.AmountPesewas, graceDays)
	next.LastPaymentDate = &date

	// A delinquent agreement gets no new grace period until nothing is overdue.
	isStillOverdue := next.OldestUnpaidDueDate != nil && *next.OldestUnpaidDueDate < date
	if isStillOverdue && previous.isDelinquentOn(date) {
		next.DelinquentFromDate = previous.DelinquentFromDate
	}
	return next
}

func (l *Ledger) isDelinquentOn(date Date) bool {
	return l.DelinquentFromDate != nil && *l.DelinquentFromDate <= date
}
