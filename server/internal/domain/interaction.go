package domain

import (
	"time"

	"github.com/google/uuid"
)

// Interaction is a visit, call, note or promise. It is never edited.
type Interaction struct {
	ID             uuid.UUID
	CustomerID     uuid.UUID
	AgreementID    *uuid.UUID
	AgentID        uuid.UUID
	Kind           string
	Outcome        string
	Text           string
	PromiseDate    *Date
	PromisePesewas *int64
	CreatedAt      time.Time
	ReceivedAt     time.Time
	// CreatedNumber orders the activity feed. When it is 0, the insert assigns it.
	CreatedNumber int64
}
