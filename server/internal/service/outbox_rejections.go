package service

import (
	"errors"
	"reflect"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

// toRejection separates the rejection of one item from a failure of the whole request.
func toRejection(err error) (*domain.Error, error) {
	if rejection, ok := errors.AsType[*domain.Error](err); ok {
		return rejection, nil
	}
	return nil, err
}

// keepRejectedItem stores money, and anything dated after deactivation, as one review item.
func (b *outboxBatch) keepRejectedItem(item *domain.DecodedItem, rejection *domain.Error) {
	kind := domain.ReviewRejectedPayment
	if rejection.Code == domain.CodeRecordedAfterDeactivation {
		kind = domain.ReviewRecordedAfterDeactivation
	} else if rejection.Code == domain.CodeAlreadyResolved || !item.CarriesMoney() {
		return
	}
	id := item.GetReviewID(b.actor.UserID)
	if rejection.Code == domain.CodeIDConflict {
		id = item.GetConflictReviewID()
	}
	review, exists := b.reviews.get(id)
	if !exists {
		review = domain.Review{ID: id, Entity: item.Entity, RecordID: item.RecordID, AgentID: b.actor.UserID, CreatedAt: b.now}
	}
	if review.IsOpen() {
		review.Kind, review.RejectedItem, review.Rejection = kind, &item.OutboxItem, rejection
		b.reviews.put(id, review)
	}
}

// listRejections returns the review items that keep earlier attempts at item.
func (b *outboxBatch) listRejections(item *domain.DecodedItem) (reviews []domain.Review) {
	for _, id := range []uuid.UUID{item.GetReviewID(b.actor.UserID), item.GetConflictReviewID()} {
		if review, exists := b.reviews.get(id); exists {
			reviews = append(reviews, review)
		}
	}
	return reviews
}

// requireSameContent accepts a repeat of an insert-only record under a new item id, unless the record differs.
func requireSameContent[Record any](id uuid.UUID, stored, received Record) error {
	if !reflect.DeepEqual(stored, received) {
		return newConflictError("recordId", id)
	}
	return nil
}

func newConflictError(field string, id uuid.UUID) error {
	err := domain.NewError(domain.CodeIDConflict, "%s %s was already accepted with different content", field, id)
	err.Field = field
	return err
}
