package domain

import (
	"time"

	"github.com/google/uuid"
)

// The payloads mirror the schemas of the same names in api/openapi.yaml. A number for which 0 is valid is a pointer,
// so that a missing value is rejected. In an update, nil means unchanged.

// ProductPayload creates or replaces a product.
type ProductPayload struct {
	Name                     string `json:"name" binding:"required,max=100"`
	CashPricePesewas         int64  `json:"cashPricePesewas" binding:"amount"`
	DefaultMarkupBasisPoints *int   `json:"defaultMarkupBasisPoints" binding:"omitnil,markup"`
	Archived                 *bool  `json:"archived"`
}

// ProductUpdatePayload edits a product.
type ProductUpdatePayload struct {
	Name                     *string `json:"name" binding:"omitnil,min=1,max=100"`
	CashPricePesewas         *int64  `json:"cashPricePesewas" binding:"omitnil,amount"`
	DefaultMarkupBasisPoints *int    `json:"defaultMarkupBasisPoints" binding:"omitnil,markup"`
	Archived                 *bool   `json:"archived"`
}

// Coordinates is an optional position within a payload.
type Coordinates struct {
	Lat *float64 `json:"lat" binding:"required_with=Lng,omitnil,min=-90,max=90"`
	Lng *float64 `json:"lng" binding:"required_with=Lat,omitnil,min=-180,max=180"`
}

// GetLocation returns nil when the payload has no position.
func (c Coordinates) GetLocation() *Location {
	if c.Lat == nil || c.Lng == nil {
		return nil
	}
	return &Location{Lat: *c.Lat, Lng: *c.Lng}
}

// CustomerOptions holds the optional fields of both customer payloads.
type CustomerOptions struct {
	AddressText *string `json:"addressText" binding:"omitnil,max=300"`
	NationalID  *string `json:"nationalId" binding:"omitnil,max=40"`
	Coordinates
}

// CustomerPayload creates or replaces a customer.
type CustomerPayload struct {
	FullName  string    `json:"fullName" binding:"required,max=100"`
	Phone     string    `json:"phone" binding:"required,max=30"`
	CreatedAt time.Time `json:"createdAt" binding:"required,calendar"`
	CustomerOptions
}

// CustomerUpdatePayload edits a customer.
type CustomerUpdatePayload struct {
	FullName *string `json:"fullName" binding:"omitnil,min=1,max=100"`
	Phone    *string `json:"phone" binding:"omitnil,max=30"`
	CustomerOptions
}

// AgreementPayload records a sale, or with SaleDate and OpeningPaidPesewas an existing agreement.
type AgreementPayload struct {
	CustomerID         uuid.UUID     `json:"customerId" binding:"required"`
	ProductID          uuid.UUID     `json:"productId" binding:"required"`
	CashPricePesewas   int64         `json:"cashPricePesewas" binding:"amount"`
	DepositPesewas     *int64        `json:"depositPesewas" binding:"required,min=0"`
	MarkupBasisPoints  *int          `json:"markupBasisPoints" binding:"required,markup"`
	InstalmentCount    int           `json:"instalmentCount" binding:"min=1,max=104"`
	Frequency          Frequency     `json:"frequency" binding:"oneof=weekly monthly"`
	FirstDueDate       *Date         `json:"firstDueDate" binding:"required,calendar"`
	CreatedAt          time.Time     `json:"createdAt" binding:"required,calendar"`
	ProductName        string        `json:"productName" binding:"max=100"`
	DepositMethod      PaymentMethod `json:"depositMethod" binding:"omitempty,oneof=cash momo"`
	DepositReceiptNo   string        `json:"depositReceiptNo" binding:"max=40"`
	SerialNumber       string        `json:"serialNumber" binding:"max=60"`
	GuarantorName      string        `json:"guarantorName" binding:"max=100"`
	GuarantorPhone     string        `json:"guarantorPhone" binding:"max=30"`
	SaleDate           *Date         `json:"saleDate" binding:"required_with=OpeningPaidPesewas,omitnil,calendar"`
	OpeningPaidPesewas *int64        `json:"openingPaidPesewas" binding:"required_with=SaleDate,omitnil,min=0,max=1000000000"`
}

// PaymentPayload records a payment.
type PaymentPayload struct {
	AgreementID   uuid.UUID     `json:"agreementId" binding:"required"`
	AmountPesewas int64         `json:"amountPesewas" binding:"amount"`
	Method        PaymentMethod `json:"method" binding:"oneof=cash momo"`
	ReceiptNo     string        `json:"receiptNo" binding:"required,max=40"`
	RecordedAt    time.Time     `json:"recordedAt" binding:"required,calendar"`
	Reference     string        `json:"reference" binding:"max=60"`
	Coordinates
}

// InteractionPayload records a visit, call, note or promise.
type InteractionPayload struct {
	CustomerID     uuid.UUID  `json:"customerId" binding:"required"`
	Kind           string     `json:"kind" binding:"oneof=visit call note promise"`
	Text           *string    `json:"text" binding:"required,max=1000"`
	CreatedAt      time.Time  `json:"createdAt" binding:"required,calendar"`
	AgreementID    *uuid.UUID `json:"agreementId"`
	Outcome        string     `json:"outcome" binding:"omitempty,oneof=not_at_home refused"`
	PromiseDate    *Date      `json:"promiseDate" binding:"omitnil,calendar"`
	PromisePesewas *int64     `json:"promisePesewas" binding:"omitnil,amount"`
}

// TaskOptions holds the optional fields of both task payloads. An empty CustomerID clears the customer.
type TaskOptions struct {
	CustomerID *string     `json:"customerId" binding:"omitzero,uuid_rfc4122"`
	Note       *string     `json:"note" binding:"omitnil,max=1000"`
	Status     *TaskStatus `json:"status" binding:"omitnil,oneof=open done cancelled"`
}

// GetCustomerID returns nil when CustomerID is absent or empty.
func (o TaskOptions) GetCustomerID() *uuid.UUID {
	if o.CustomerID == nil {
		return nil
	}
	id, err := uuid.Parse(*o.CustomerID)
	if err != nil {
		return nil
	}
	return &id
}

// TaskPayload creates or replaces a task.
type TaskPayload struct {
	AssigneeID uuid.UUID `json:"assigneeId" binding:"required"`
	Title      string    `json:"title" binding:"required,max=100"`
	Type       string    `json:"type" binding:"oneof=collect visit deliver other"`
	DueDate    *Date     `json:"dueDate" binding:"required,calendar"`
	TaskOptions
}

// TaskUpdatePayload edits or completes a task.
type TaskUpdatePayload struct {
	AssigneeID *uuid.UUID `json:"assigneeId"`
	Title      *string    `json:"title" binding:"omitnil,min=1,max=100"`
	Type       *string    `json:"type" binding:"omitnil,oneof=collect visit deliver other"`
	DueDate    *Date      `json:"dueDate" binding:"omitnil,calendar"`
	DoneNote   *string    `json:"doneNote" binding:"omitnil,max=1000"`
	TaskOptions
}

// IsCompletion reports whether the update only marks the task done, which is all that a worker may do.
func (p TaskUpdatePayload) IsCompletion() bool {
	completion := TaskUpdatePayload{DoneNote: p.DoneNote, TaskOptions: TaskOptions{Status: p.Status}}
	return p == completion && p.Status != nil && *p.Status == TaskDone
}

// HandoverPayload declares a cash handover.
type HandoverPayload struct {
	DeclaredPesewas int64     `json:"declaredPesewas" binding:"amount"`
	CreatedAt       time.Time `json:"createdAt" binding:"required,calendar"`
	Note            string    `json:"note" binding:"max=1000"`
}

// VoidRequestPayload asks an Admin to void a payment.
type VoidRequestPayload struct {
	PaymentID uuid.UUID `json:"paymentId" binding:"required"`
	Reason    string    `json:"reason" binding:"required,max=500"`
	CreatedAt time.Time `json:"createdAt" binding:"required,calendar"`
}
