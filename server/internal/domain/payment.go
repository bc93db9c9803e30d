package domain

import (
	"time"

	"github.com/google/uuid"
)

// PaymentMethod is how a payment or a deposit was paid.
type PaymentMethod string

// The payment methods.
const (
	MethodCash PaymentMethod = "cash"
	MethodMomo PaymentMethod = "momo"
)

// Payment is money received on an agreement. Only a void changes it.
type Payment struct {
	ID            uuid.UUID
	AgreementID   uuid.UUID
	CustomerID    uuid.UUID
	AgentID       uuid.UUID
	AmountPesewas int64
	Method        PaymentMethod
	ReceiptNo     string
	Reference     string
	Location      *Location
	RecordedAt    time.Time
	ReceivedAt    time.Time
	// CountedDate is the date of RecordedAt, or of ReceivedAt when the phone's clock was wrong.
	CountedDate Date
	VoidedAt    *time.Time
	VoidReason  string
	// CreatedNumber orders the activity feed. When it is 0, the insert assigns it.
	CreatedNumber int64
}
