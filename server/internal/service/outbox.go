package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// PushOutbox applies the items in order, in one transaction. A rejected item does not stop the others.
func (s *Service) PushOutbox(ctx context.Context, actor domain.Actor, request domain.OutboxRequest) (domain.OutboxResponse, error) {
	now := s.now()
	items := make([]domain.DecodedItem, len(request.Items))
	for index, item := range request.Items {
		items[index] = domain.DecodeItem(item, actor.UserID, now)
	}
	response := domain.OutboxResponse{Results: make([]domain.OutboxResult, len(items)), IsClockSkewed: request.IsClockSkewed(now)}
	batch := newOutboxBatch(actor, items, now)
	batch.isClockSkewed = response.IsClockSkewed

	err := s.write(ctx, actor, func(tx *postgres.Tx) error {
		if err := batch.load(tx); err != nil {
			return err
		}
		for index := range items {
			rejection, err := toRejection(batch.receive(&items[index]))
			if err != nil {
				return err
			}
			if rejection != nil {
				batch.keepRejectedItem(&items[index], rejection)
			}
			response.Results[index] = domain.OutboxResult{ID: items[index].ID, Error: rejection}
		}
		if err := batch.save(); err != nil {
			return err
		}
		response.Changes = batch.listChanges()
		return completeChanges(tx, actor, &response.Changes)
	})
	return response, err
}

// receive accepts a repeat without applying it again, and refuses a record that an Admin discarded.
func (b *outboxBatch) receive(item *domain.DecodedItem) error {
	if receipt, isRepeat := b.receipts.get(item.ID); isRepeat {
		if receipt.Digest != item.Digest {
			return newConflictError("id", item.ID)
		}
		b.addToResponse(item)
		return nil
	}
	reviews := b.listRejections(item)
	for _, review := range reviews {
		if review.IsDiscarded() {
			return domain.NewError(domain.CodeAlreadyResolved, "an Admin resolved the rejected record as %s", review.Resolution)
		}
	}
	if err := b.apply(item); err != nil {
		return err
	}
	b.receipts.put(item.ID, domain.OutboxReceipt{ItemID: item.ID, Digest: item.Digest})
	b.addToResponse(item)
	for _, review := range reviews {
		if review.IsOpen() {
			review.Resolve(domain.ResolutionAccept, "", nil, b.now)
			b.reviews.put(review.ID, review)
		}
	}
	return nil
}

// apply changes nothing when it returns an error.
func (b *outboxBatch) apply(item *domain.DecodedItem) error {
	if item.Err != nil {
		return item.Err
	}
	if deactivatedAt := b.actor.DeactivatedAt; deactivatedAt != nil && item.RecordedAt.After(*deactivatedAt) {
		return domain.NewError(domain.CodeRecordedAfterDeactivation, "the record is dated after its sender's deactivation")
	}
	switch payload := item.Value.(type) {
	case *domain.PaymentPayload:
		return b.createPayment(item, payload)
	case *domain.AgreementPayload:
		return b.createAgreement(item, payload)
	case *domain.CustomerPayload:
		return b.putCustomer(item, payload)
	case *domain.CustomerUpdatePayload:
		return b.updateCustomer(item.RecordID, payload)
	case *domain.InteractionPayload:
		return b.createInteraction(item, payload)
	case *domain.ProductPayload:
		return b.putProduct(item.RecordID, payload)
	case *domain.ProductUpdatePayload:
		return b.updateProduct(item.RecordID, payload)
	case *domain.TaskPayload:
		return b.putTask(item, payload)
	case *domain.TaskUpdatePayload:
		return b.updateTask(item, payload)
	case *domain.HandoverPayload:
		return b.createHandover(item, payload)
	case *domain.VoidRequestPayload:
		return b.createVoidRequest(item, payload)
	default:
		return errors.New("the decoded payload has an unknown type")
	}
}

// applyRouteItem applies one write that came through a route of its own, by the rules of the outbox.
func (s *Service) applyRouteItem(
	ctx context.Context, actor domain.Actor, entity domain.Entity, id uuid.UUID, payload []byte,
) (*outboxBatch, error) {
	item := domain.OutboxItem{Entity: entity, RecordID: id, Op: domain.OperationCreate, Payload: payload}
	items := []domain.DecodedItem{domain.DecodeItem(item, actor.UserID, s.now())}
	batch := newOutboxBatch(actor, items, s.now())
	return batch, s.write(ctx, actor, func(tx *postgres.Tx) error {
		if err := batch.load(tx); err != nil {
			return err
		}
		if err := batch.apply(&items[0]); err != nil {
			return err
		}
		return batch.save()
	})
}
