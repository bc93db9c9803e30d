package domain

import (
	"time"

	"github.com/google/uuid"
)

// ReviewKind says why a record needs an Admin's attention.
type ReviewKind string

// The review kinds.
const (
	ReviewOverpayment               ReviewKind = "overpayment"
	ReviewCancelledAgreement        ReviewKind = "cancelled_agreement"
	ReviewClockSkew                 ReviewKind = "clock_skew"
	ReviewReceivedAfterDeactivation ReviewKind = "received_after_deactivation"
	ReviewDuplicateReference        ReviewKind = "duplicate_reference"
	ReviewVoidRequested             ReviewKind = "void_requested"
	ReviewRejectedPayment           ReviewKind = "rejected_payment"
	ReviewRecordedAfterDeactivation ReviewKind = "recorded_after_deactivation"
)

// ReviewResolution is an Admin's decision on a review item.
type ReviewResolution string

// The resolutions.
const (
	ResolutionVoid     ReviewResolution = "void"
	ResolutionRefunded ReviewResolution = "refunded"
	ResolutionAccept   ReviewResolution = "accept"
)

// ReviewDetails can hold personal data, and is stored as one encrypted value.
type ReviewDetails struct {
	// Reason and RequestedAt belong to a void request.
	Reason      string    `json:"reason,omitempty"`
	RequestedAt time.Time `json:"requestedAt,omitzero"`
	// RejectedItem and Rejection belong to a record that was not accepted.
	RejectedItem   *OutboxItem `json:"rejectedItem,omitempty"`
	Rejection      *Error      `json:"rejection,omitempty"`
	ResolutionNote string      `json:"resolutionNote,omitempty"`
}

// Review is a flagged payment, a void request (whose ID the phone chose) or a record that was not accepted.
type Review struct {
	ID       uuid.UUID
	Kind     ReviewKind
	Entity   Entity
	RecordID uuid.UUID
	AgentID  uuid.UUID
	ReviewDetails
	CreatedAt  time.Time
	Resolution ReviewResolution
	ResolvedAt *time.Time
	// ResolvedBy is nil when the item closed without an Admin's decision.
	ResolvedBy *uuid.UUID
}

// IsOpen reports whether the item still needs a decision.
func (r *Review) IsOpen() bool {
	return r.ResolvedAt == nil
}

// IsDiscarded reports whether an Admin decided that a rejected record must stay out of the ledger.
func (r *Review) IsDiscarded() bool {
	return r.RejectedItem != nil && !r.IsOpen() && r.Resolution != ResolutionAccept
}

// Resolve closes the item.
func (r *Review) Resolve(resolution ReviewResolution, note string, resolvedBy *uuid.UUID, now time.Time) {
	r.Resolution, r.ResolutionNote, r.ResolvedBy, r.ResolvedAt = resolution, note, resolvedBy, &now
}

// ReviewSubject describes the record under review. A field is zero when it is unknown.
type ReviewSubject struct {
	RecordedAt    time.Time
	CustomerID    uuid.UUID
	CustomerName  string
	AgreementID   uuid.UUID
	ProductName   string
	AmountPesewas int64
	Method        PaymentMethod
	ReceiptNo     string
	Reference     string
	CreditPesewas int64
}

// ReviewSummary is a review item with the names and amounts that an Admin needs to decide.
type ReviewSummary struct {
	Review
	Subject        ReviewSubject
	AgentName      string
	ResolvedByName string
}

// Page is one page of a list, newest first. NextNumber continues the list, and is 0 on the last page.
type Page[T any] struct {
	Items      []T
	NextNumber int64
}
