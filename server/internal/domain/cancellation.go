package domain

import (
	"cmp"
	"time"
)

// Cancellation is an Admin's decision to end an agreement. Outcome defaults to CancelReturned.
type Cancellation struct {
	Reason              string
	Outcome             CancelOutcome
	CourtOrderReference string
}

// Cancel ends the agreement. Repossessing goods that are at least half paid for needs a court order's reference.
func (a *Agreement) Cancel(cancellation Cancellation, now time.Time) error {
	reason, err := RequireText("reason", cancellation.Reason)
	if err != nil {
		return err
	}
	if a.CancelledAt != nil {
		return NewError(CodeAlreadyCancelled, "agreement %s is already cancelled", a.ID)
	}
	outcome := cmp.Or(cancellation.Outcome, CancelReturned)
	reference := CleanText(cancellation.CourtOrderReference)
	if outcome == CancelRepossessed && reference == "" && a.isHalfPaid() {
		return NewValidationError("courtOrderReference",
			"courtOrderReference is required for outcome repossessed when half or more of the total is paid")
	}
	a.CancelledAt, a.CancelReason, a.CancelOutcome, a.CourtOrderReference = &now, reason, outcome, reference
	return nil
}

func (a *Agreement) isHalfPaid() bool {
	return 2*(a.DepositPesewas+a.TotalPaidPesewas) >= BuildSchedule(a.Terms).TotalPayablePesewas
}
