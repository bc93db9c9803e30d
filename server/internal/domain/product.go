package domain

import "github.com/google/uuid"

// Product is an item that a firm sells.
type Product struct {
	ID                       uuid.UUID
	Name                     string
	CashPricePesewas         int64
	DefaultMarkupBasisPoints int
	Archived                 bool
}
