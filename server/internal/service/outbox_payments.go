package service

import (
	"strings"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

// createPayment never refuses money for a known agreement. It flags what an Admin should look at.
func (b *outboxBatch) createPayment(item *domain.DecodedItem, payload *domain.PaymentPayload) error {
	payment := domain.Payment{
		ID: item.RecordID, AgreementID: payload.AgreementID, AgentID: b.actor.UserID, AmountPesewas: payload.AmountPesewas,
		Method: payload.Method, ReceiptNo: payload.ReceiptNo, Reference: payload.Reference,
		Location: payload.GetLocation(), RecordedAt: item.RecordedAt,
	}
	if stored, exists := b.payments.get(payment.ID); exists {
		// A repeat does not carry the fields that the server sets.
		payment.CustomerID, payment.ReceivedAt, payment.CountedDate = stored.CustomerID, stored.ReceivedAt, stored.CountedDate
		payment.CreatedNumber, payment.VoidedAt, payment.VoidReason = stored.CreatedNumber, stored.VoidedAt, stored.VoidReason
		return requireSameContent(payment.ID, stored, payment)
	}
	agreement, exists := b.agreements.get(payment.AgreementID)
	if !exists {
		return domain.NewNotFoundError("agreementId")
	}

	isClockSkewed := b.isClockSkewed || agreement.IsImplausiblePaymentTime(payment.RecordedAt, b.now)
	payment.CountedDate = domain.DateOf(domain.EarlierTime(payment.RecordedAt, b.now))
	if isClockSkewed {
		payment.CountedDate = domain.DateOf(b.now)
	}
	payment.CustomerID, payment.ReceivedAt, payment.CreatedNumber = agreement.CustomerID, b.now, b.tx.NextChangeNumber()
	b.payments.put(payment.ID, payment)
	b.newPayments[agreement.ID] = append(b.newPayments[agreement.ID], payment)
	b.agreements.put(agreement.ID, agreement)

	b.flagPaymentIf(agreement.IsOverpaidBy(b.newPayments[agreement.ID]), payment.ID, domain.ReviewOverpayment)
	b.flagPaymentIf(agreement.CancelledAt != nil, payment.ID, domain.ReviewCancelledAgreement)
	b.flagPaymentIf(isClockSkewed, payment.ID, domain.ReviewClockSkew)
	b.flagPaymentIf(b.actor.DeactivatedAt != nil, payment.ID, domain.ReviewReceivedAfterDeactivation)
	b.flagPaymentIf(b.useReference(&payment), payment.ID, domain.ReviewDuplicateReference)
	return nil
}

func (b *outboxBatch) flagPaymentIf(isFlagged bool, paymentID uuid.UUID, kind domain.ReviewKind) {
	if !isFlagged {
		return
	}
	id := uuid.New()
	b.reviews.put(id, domain.Review{
		ID: id, Kind: kind, Entity: domain.EntityPayment, RecordID: paymentID, AgentID: b.actor.UserID, CreatedAt: b.now,
	})
}

func (b *outboxBatch) loadUsedReferences() error {
	references, err := b.tx.FindUsedReferences(b.references)
	for _, reference := range references {
		b.usedReferences[strings.ToUpper(reference)] = true
	}
	return err
}

// useReference marks the payment's mobile money reference as used, and reports whether it already was.
func (b *outboxBatch) useReference(payment *domain.Payment) (isDuplicate bool) {
	if payment.Method != domain.MethodMomo || payment.Reference == "" {
		return false
	}
	reference := strings.ToUpper(payment.Reference)
	isDuplicate = b.usedReferences[reference]
	b.usedReferences[reference] = true
	return isDuplicate
}
