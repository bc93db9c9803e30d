package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// rejectedFields are the fields of any payload that describe it to an Admin.
type rejectedFields struct {
	CustomerID         uuid.UUID     `json:"customerId"`
	FullName           string        `json:"fullName"`
	AgreementID        uuid.UUID     `json:"agreementId"`
	ProductName        string        `json:"productName"`
	AmountPesewas      int64         `json:"amountPesewas"`
	DepositPesewas     int64         `json:"depositPesewas"`
	DeclaredPesewas    int64         `json:"declaredPesewas"`
	OpeningPaidPesewas *int64        `json:"openingPaidPesewas"`
	Method             PaymentMethod `json:"method"`
	DepositMethod      PaymentMethod `json:"depositMethod"`
	ReceiptNo          string        `json:"receiptNo"`
	DepositReceiptNo   string        `json:"depositReceiptNo"`
	Reference          string        `json:"reference"`
	RecordedAt         time.Time     `json:"recordedAt"`
}

func (i *OutboxItem) decodeRejectedFields() (fields rejectedFields) {
	decodeValidFields(i.Payload, &fields)
	return fields
}

// CarriesMoney reports whether the item stands for money in someone's hand: a payment, or a new sale with a deposit.
func (i *OutboxItem) CarriesMoney() bool {
	if i.Op != OperationCreate || i.Entity != EntityAgreement {
		return i.Op == OperationCreate && i.Entity == EntityPayment
	}
	fields := i.decodeRejectedFields()
	return fields.DepositPesewas > 0 && fields.OpeningPaidPesewas == nil
}

// Describe returns whatever is readable in the payload of a rejected item.
func (i *OutboxItem) Describe() ReviewSubject {
	fields := i.decodeRejectedFields()
	subject := ReviewSubject{
		RecordedAt:    i.CreatedAt,
		CustomerID:    fields.CustomerID,
		CustomerName:  fields.FullName,
		AgreementID:   fields.AgreementID,
		ProductName:   fields.ProductName,
		AmountPesewas: cmp.Or(fields.AmountPesewas, fields.DepositPesewas, fields.DeclaredPesewas),
		ReceiptNo:     cmp.Or(fields.ReceiptNo, fields.DepositReceiptNo),
		Reference:     fields.Reference,
	}
	if i.Entity == EntityCustomer {
		subject.CustomerID = i.RecordID
	}
	if isCalendarTime(fields.RecordedAt) {
		subject.RecordedAt = fields.RecordedAt.UTC()
	}
	if method := cmp.Or(fields.Method, fields.DepositMethod); method == MethodCash || method == MethodMomo {
		subject.Method = method
	}
	return subject
}

// GetReviewID returns the id of the review item that keeps the item if it is rejected. Every attempt of one sender
// to create a record has the same id, so the attempts share one review item and an accepted attempt closes it.
func (i *OutboxItem) GetReviewID(senderID uuid.UUID) uuid.UUID {
	key := i.ID
	if i.Op == OperationCreate && i.RecordID != uuid.Nil {
		key = i.RecordID
	}
	return uuid.NewSHA1(senderID, append(key[:], i.Entity...))
}

// GetConflictReviewID returns the id of the review item that keeps the item if its id is taken by other content.
// It differs from GetReviewID, so that a repeat of the stored record does not close it.
func (i *DecodedItem) GetConflictReviewID() uuid.UUID {
	return uuid.NewSHA1(i.RecordID, []byte(i.Digest))
}
