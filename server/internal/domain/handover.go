package domain

import (
	"time"

	"github.com/google/uuid"
)

// Handover is cash that an agent declares and an Admin counts. Only the counted amount reduces cash held.
type Handover struct {
	ID              uuid.UUID
	AgentID         uuid.UUID
	DeclaredPesewas int64
	Note            string
	CreatedAt       time.Time
	CountedPesewas  *int64
	ConfirmedAt     *time.Time
	ConfirmedBy     *uuid.UUID
}
