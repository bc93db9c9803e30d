package domain

import (
	"math"

	"github.com/google/uuid"
)

// endOfTime ends a period that has no end yet.
const endOfTime Date = math.MaxInt32

// Figures are additive, so a sum over any users and dates is itself a Figures.
type Figures struct {
	// Under the user who received the payment, on its counted date.
	PaymentCount  int64
	CashPesewas   int64
	MomoPesewas   int64
	VoidCount     int64
	VoidedPesewas int64

	// Under the seller, on the sale date.
	SaleCount          int64
	SalesPesewas       int64
	CashDepositPesewas int64
	MomoDepositPesewas int64

	// Under the user who handed the cash over, on the date of confirmation.
	HandedOverPesewas int64

	// Under the collector, on the instalment's due date.
	DueCount      int64
	OnTimeCount   int64
	UnpaidPesewas int64

	// Under the collector. The sum up to a date is the count of open, or delinquent, agreements on that date.
	OpenDelta       int64
	DelinquentDelta int64
}

// CollectedPesewas returns the payments that are not voided.
func (f Figures) CollectedPesewas() int64 {
	return f.CashPesewas + f.MomoPesewas
}

// DepositsPesewas returns the deposits of both methods.
func (f Figures) DepositsPesewas() int64 {
	return f.CashDepositPesewas + f.MomoDepositPesewas
}

// CashHeldPesewas returns the cash received and not handed over.
func (f Figures) CashHeldPesewas() int64 {
	return f.CashPesewas + f.CashDepositPesewas - f.HandedOverPesewas
}

// FiguresKey identifies one row of DailyFigures.
type FiguresKey struct {
	UserID uuid.UUID
	Date   Date
}

// FiguresFilter selects daily figures. A nil field does not filter, and both dates are included.
type FiguresFilter struct {
	UserID *uuid.UUID
	From   *Date
	To     *Date
}

// NewFiguresFilter selects the figures of a period, for one user or, with a nil userID, for all.
func NewFiguresFilter(period DateRange, userID *uuid.UUID) FiguresFilter {
	return FiguresFilter{UserID: userID, From: &period.From, To: &period.To}
}

// DailyFigures holds figures, or a change to them, by user and date. A write subtracts an
// agreement as it was and adds it as it is now; what remains is the change to store.
type DailyFigures map[FiguresKey]*Figures

// AddAgreement adds everything that an agreement and all of its payments contribute.
func (d DailyFigures) AddAgreement(agreement *Agreement, payments []Payment, graceDays int) {
	d.accumulateAgreement(agreement, payments, graceDays, 1)
}

// SubtractAgreement reverses AddAgreement.
func (d DailyFigures) SubtractAgreement(agreement *Agreement, payments []Payment, graceDays int) {
	d.accumulateAgreement(agreement, payments, graceDays, -1)
}

// AddHandover adds the counted amount of a confirmed handover.
func (d DailyFigures) AddHandover(agentID uuid.UUID, confirmedDate Date, countedPesewas int64) {
	d.getRow(agentID, confirmedDate).HandedOverPesewas += countedPesewas
}

func (d DailyFigures) accumulateAgreement(agreement *Agreement, payments []Payment, graceDays int, sign int64) {
	for index := range payments {
		d.accumulatePayment(&payments[index], sign)
	}
	if !agreement.IsImported() && agreement.CancelOutcome != CancelMistake {
		d.accumulateSale(agreement, sign)
	}
	allInstalments := indexRange{start: 0, end: agreement.InstalmentCount}
	d.accumulateStates(agreement, listLedgerStates(agreement, payments, graceDays), allInstalments, graceDays, sign)
}

// indexRange excludes end.
type indexRange struct{ start, end int }

func (d DailyFigures) accumulateStates(agreement *Agreement, states []Ledger, instalments indexRange, graceDays int, sign int64) {
	d.accumulateStatusPeriods(agreement, states, sign)
	if agreement.CancelledAt == nil {
		d.accumulateInstalments(agreement, states, instalments, graceDays, sign)
	}
}

func (d DailyFigures) accumulatePayment(payment *Payment, sign int64) {
	row := d.getRow(payment.AgentID, payment.CountedDate)
	amount := sign * payment.AmountPesewas
	switch {
	case payment.VoidedAt != nil:
		row.VoidCount += sign
		row.VoidedPesewas += amount
	case payment.Method == MethodMomo:
		row.PaymentCount += sign
		row.MomoPesewas += amount
	default:
		row.PaymentCount += sign
		row.CashPesewas += amount
	}
}

func (d DailyFigures) accumulateSale(agreement *Agreement, sign int64) {
	row := d.getRow(agreement.AgentID, agreement.SaleDate)
	row.SaleCount += sign
	row.SalesPesewas += sign * BuildSchedule(agreement.Terms).TotalPayablePesewas
	if agreement.DepositMethod == MethodMomo {
		row.MomoDepositPesewas += sign * agreement.DepositPesewas
	} else {
		row.CashDepositPesewas += sign * agreement.DepositPesewas
	}
}

func (d DailyFigures) accumulateInstalments(agreement *Agreement, states []Ledger, instalments indexRange, graceDays int, sign int64) {
	schedule := BuildSchedule(agreement.Terms)
	totalPaidPesewas := states[len(states)-1].TotalPaidPesewas
	receivedDate := DateOf(agreement.ReceivedAt)
	for index := instalments.start; index < min(instalments.end, schedule.InstalmentCount); index++ {
		dueDate := schedule.DueDate(index)
		row := d.getRow(agreement.CollectorID, dueDate)
		row.UnpaidPesewas += sign * (schedule.AmountDue(index) - schedule.AmountPaid(index, totalPaidPesewas))

		// The payment dates of instalments due before an import are unknown.
		if agreement.IsImported() && dueDate < receivedDate {
			continue
		}
		row.DueCount += sign
		// Advance to the state at the end of this instalment's grace period.
		for len(states) > 1 && *states[1].LastPaymentDate <= dueDate.AddDays(graceDays) {
			states = states[1:]
		}
		if schedule.CountPaid(states[0].TotalPaidPesewas) > index {
			row.OnTimeCount += sign
		}
	}
}

// accumulateStatusPeriods records when the agreement was open and when it was delinquent.
// Each ledger state holds from its payment's date until the next payment's date.
func (d DailyFigures) accumulateStatusPeriods(agreement *Agreement, states []Ledger, sign int64) {
	cancelDate := endOfTime
	if agreement.CancelledAt != nil {
		cancelDate = DateOf(*agreement.CancelledAt)
	}
	start := agreement.SaleDate
	for index, state := range states {
		if state.BalancePesewas == 0 {
			return
		}
		end := cancelDate
		if index+1 < len(states) {
			end = min(end, *states[index+1].LastPaymentDate)
		}
		if start >= end {
			continue
		}
		d.getRow(agreement.CollectorID, start).OpenDelta += sign
		d.getRow(agreement.CollectorID, end).OpenDelta -= sign
		if delinquentStart := max(start, *state.DelinquentFromDate); delinquentStart < end {
			d.getRow(agreement.CollectorID, delinquentStart).DelinquentDelta += sign
			d.getRow(agreement.CollectorID, end).DelinquentDelta -= sign
		}
		start = end
	}
}

// getRow returns the row to add to. A row at endOfTime is not kept.
func (d DailyFigures) getRow(userID uuid.UUID, date Date) *Figures {
	key := FiguresKey{UserID: userID, Date: date}
	row, ok := d[key]
	if !ok {
		row = &Figures{}
		if date != endOfTime {
			d[key] = row
		}
	}
	return row
}
