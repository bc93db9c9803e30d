package domain

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Entity is the kind of record that an outbox item writes.
type Entity string

// The entities.
const (
	EntityProduct     Entity = "product"
	EntityCustomer    Entity = "customer"
	EntityAgreement   Entity = "agreement"
	EntityPayment     Entity = "payment"
	EntityInteraction Entity = "interaction"
	EntityTask        Entity = "task"
	EntityHandover    Entity = "handover"
	EntityVoidRequest Entity = "voidRequest"
)

// Operation says whether an outbox item creates or updates its record.
type Operation string

// The operations.
const (
	OperationCreate Operation = "create"
	OperationUpdate Operation = "update"
)

// OutboxItem is one write that a phone queued.
type OutboxItem struct {
	ID        uuid.UUID       `json:"id"`
	Entity    Entity          `json:"entity"`
	RecordID  uuid.UUID       `json:"recordId"`
	Op        Operation       `json:"op"`
	Payload   json.RawMessage `json:"payload"`
	CreatedAt time.Time       `json:"createdAt"`
}

// OutboxRequest is one push. SentAt is the phone's clock at the time of sending.
type OutboxRequest struct {
	Items  []OutboxItem
	SentAt *time.Time
}

// OutboxResult is the outcome of one item. Error is nil when the item was accepted.
type OutboxResult struct {
	ID    uuid.UUID
	Error *Error
}

// OutboxResponse holds one result for each item, in order, and the current state of the accepted records.
type OutboxResponse struct {
	Results       []OutboxResult
	Changes       Changes
	IsClockSkewed bool
}

// OutboxReceipt records that an item was accepted, so that a repeat changes nothing.
type OutboxReceipt struct {
	ItemID uuid.UUID
	Digest string
}
