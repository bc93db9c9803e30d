package domain

import (
	"time"

	"github.com/google/uuid"
)

// AgreementStatus is derived from the ledger and the date; it is never stored.
type AgreementStatus string

// The agreement statuses.
const (
	AgreementActive     AgreementStatus = "active"
	AgreementDelinquent AgreementStatus = "delinquent"
	AgreementCompleted  AgreementStatus = "completed"
	AgreementCancelled  AgreementStatus = "cancelled"
)

// InstalmentStatus is derived from the amount paid and the date.
type InstalmentStatus string

// The instalment statuses.
const (
	InstalmentPending InstalmentStatus = "pending"
	InstalmentPartial InstalmentStatus = "partial"
	InstalmentPaid    InstalmentStatus = "paid"
	InstalmentOverdue InstalmentStatus = "overdue"
)

// CancelOutcome says why an agreement was cancelled.
type CancelOutcome string

// The cancel outcomes.
const (
	CancelMistake     CancelOutcome = "mistake"
	CancelReturned    CancelOutcome = "returned"
	CancelRepossessed CancelOutcome = "repossessed"
	CancelWrittenOff  CancelOutcome = "written_off"
)

// Agreement is one hire purchase sale.
type Agreement struct {
	Terms
	Ledger

	ID          uuid.UUID
	CustomerID  uuid.UUID
	ProductID   uuid.UUID
	ProductName string
	// AgentID is the seller.
	AgentID          uuid.UUID
	CollectorID      uuid.UUID
	DepositMethod    PaymentMethod
	DepositReceiptNo string
	SerialNumber     string
	GuarantorName    string
	GuarantorPhone   string
	// OpeningPaidPesewas is set only on an agreement that began outside Kakra.
	OpeningPaidPesewas *int64
	SaleDate           Date
	CreatedAt          time.Time
	ReceivedAt         time.Time
	// CreatedNumber orders the activity feed. When it is 0, the insert assigns it.
	CreatedNumber int64

	CancelledAt         *time.Time
	CancelReason        string
	CancelOutcome       CancelOutcome
	CourtOrderReference string
}

// Instalment is one row of an agreement's schedule.
type Instalment struct {
	Seq               int
	DueDate           Date
	AmountDuePesewas  int64
	AmountPaidPesewas int64
	Status            InstalmentStatus
}

// IsImported reports whether the agreement was imported or entered as an existing one.
func (a *Agreement) IsImported() bool {
	return a.OpeningPaidPesewas != nil
}

// Status returns the agreement's status on a date.
func (a *Agreement) Status(today Date) AgreementStatus {
	switch {
	case a.CancelledAt != nil:
		return AgreementCancelled
	case a.BalancePesewas == 0:
		return AgreementCompleted
	case a.isDelinquentOn(today):
		return AgreementDelinquent
	default:
		return AgreementActive
	}
}

// CreditPesewas returns the amount paid above the financed amount.
func (a *Agreement) CreditPesewas() int64 {
	return max(a.TotalPaidPesewas-BuildSchedule(a.Terms).FinancedPesewas, 0)
}

// ListInstalments allocates the total paid to the schedule, oldest first.
func (a *Agreement) ListInstalments(today Date) []Instalment {
	schedule := BuildSchedule(a.Terms)
	instalments := make([]Instalment, schedule.InstalmentCount)
	for index := range instalments {
		instalment := Instalment{
			Seq:               index + 1,
			DueDate:           schedule.DueDate(index),
			AmountDuePesewas:  schedule.AmountDue(index),
			AmountPaidPesewas: schedule.AmountPaid(index, a.TotalPaidPesewas),
		}
		instalment.Status = getInstalmentStatus(instalment, today)
		instalments[index] = instalment
	}
	return instalments
}

func getInstalmentStatus(instalment Instalment, today Date) InstalmentStatus {
	switch {
	case instalment.AmountPaidPesewas == instalment.AmountDuePesewas:
		return InstalmentPaid
	case instalment.DueDate < today:
		return InstalmentOverdue
	case instalment.AmountPaidPesewas > 0:
		return InstalmentPartial
	default:
		return InstalmentPending
	}
}
