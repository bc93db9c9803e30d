package service

import (
	"kakra/server/internal/domain"
)

// createVoidRequest stores the request as a review item, which is closed at once if the payment is already voided.
func (b *outboxBatch) createVoidRequest(item *domain.DecodedItem, payload *domain.VoidRequestPayload) error {
	review := domain.Review{
		ID: item.RecordID, Kind: domain.ReviewVoidRequested, Entity: domain.EntityPayment, RecordID: payload.PaymentID,
		AgentID: b.actor.UserID, CreatedAt: b.now,
		ReviewDetails: domain.ReviewDetails{Reason: payload.Reason, RequestedAt: item.RecordedAt},
	}
	if stored, exists := b.reviews.get(review.ID); exists {
		if stored.Kind != review.Kind || stored.RecordID != review.RecordID || stored.AgentID != review.AgentID {
			return newConflictError("recordId", review.ID)
		}
		return nil
	}
	payment, exists := b.payments.get(payload.PaymentID)
	if !exists {
		return domain.NewNotFoundError("paymentId")
	}
	if payment.VoidedAt != nil {
		review.Resolve(domain.ResolutionVoid, "", nil, b.now)
	}
	b.reviews.put(review.ID, review)
	return nil
}
