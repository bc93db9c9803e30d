package domain

import (
	"time"

	"github.com/google/uuid"
)

// FeedItemType is the kind of record behind a feed item.
type FeedItemType string

// The feed item types.
const (
	FeedSale        FeedItemType = "sale"
	FeedPayment     FeedItemType = "payment"
	FeedInteraction FeedItemType = "interaction"
)

// FeedQuery selects one page of the feed. A zero field does not filter.
type FeedQuery struct {
	Type         FeedItemType
	AgentID      *uuid.UUID
	From         *Date
	To           *Date
	BeforeNumber int64
}

// FeedItem is a sale, a payment or an interaction. Fields that its type lacks are zero.
type FeedItem struct {
	Type          FeedItemType
	ID            uuid.UUID
	CustomerID    uuid.UUID
	CustomerName  string
	AgentID       uuid.UUID
	AgentName     string
	AgreementID   *uuid.UUID
	ProductName   string
	OccurredAt    time.Time
	ReceivedAt    time.Time
	AmountPesewas int64
	Method        PaymentMethod
	IsVoided      bool
	ReviewKind    ReviewKind
	Kind          string
	Outcome       string
	PromiseDate   *Date
	CreatedNumber int64
}

// FeedPage is a page of the feed, with the total collected on each date on which its items were received.
type FeedPage struct {
	Page[FeedItem]

	DailyCollections []DatedAmount
}
