package service

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const reviewPageSize = 50

// ListReviews returns one page of open or of resolved items. beforeNumber is 0 for the first page.
func (s *Service) ListReviews(
	ctx context.Context, actor domain.Actor, isOpen bool, beforeNumber int64,
) (page domain.Page[domain.ReviewSummary], err error) {
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		reviews, err := tx.ListReviews(isOpen, beforeNumber, reviewPageSize)
		if err != nil {
			return err
		}
		page.NextNumber = reviews.NextNumber
		page.Items, err = summarizeReviews(tx, reviews.Items)
		return err
	})
	return page, err
}

// ResolveReview closes a review item. The resolution void voids a stored payment, and accept applies a rejected record.
func (s *Service) ResolveReview(
	ctx context.Context, actor domain.Actor, id uuid.UUID, resolution domain.ReviewResolution, note string,
) error {
	note, err := domain.RequireText("note", note)
	if err != nil {
		return err
	}
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		review, err := tx.GetReview(id)
		if err != nil {
			return err
		}
		if !review.IsOpen() {
			return domain.NewError(domain.CodeAlreadyResolved, "review item %s is already resolved", id)
		}
		review.Resolve(resolution, note, &actor.UserID, s.now())
		return runSteps(
			func() error { return s.applyResolution(tx, actor, &review) },
			func() error { return tx.SaveReviews([]domain.Review{review}) },
			func() error { return s.auditResolution(tx, actor, review) },
		)
	})
}

func (s *Service) applyResolution(tx *postgres.Tx, actor domain.Actor, review *domain.Review) error {
	switch {
	case review.RejectedItem == nil && review.Resolution == domain.ResolutionVoid:
		return s.voidPayment(tx, actor, review.RecordID, review.ResolutionNote)
	case review.RejectedItem != nil && review.Resolution == domain.ResolutionAccept:
		return s.applyRejectedItem(tx, review)
	default:
		return nil
	}
}

// applyRejectedItem applies the item as its sender. The Admin's decision overrides the sender's deactivation.
func (s *Service) applyRejectedItem(tx *postgres.Tx, review *domain.Review) error {
	sender, err := tx.GetUser(review.AgentID)
	if err != nil {
		return err
	}
	sender.DeactivatedAt = nil
	item := *review.RejectedItem
	if review.Rejection.Code == domain.CodeIDConflict {
		// If only the item's id was taken, a new one lets the record in. A taken record id is still refused.
		item.ID = review.ID
	}
	items := []domain.DecodedItem{domain.DecodeItem(item, sender.ID, s.now())}
	batch := newOutboxBatch(sender.Actor(), items, s.now())
	if err := batch.load(tx); err != nil {
		return err
	}
	rejection, err := toRejection(batch.receive(&items[0]))
	if err != nil {
		return err
	}
	if rejection != nil {
		return &domain.Error{Code: domain.CodeRecordStillInvalid, Message: rejection.Message, Field: rejection.Field}
	}
	return batch.save()
}

func (s *Service) auditResolution(tx *postgres.Tx, actor domain.Actor, review domain.Review) error {
	summaries, err := summarizeReviews(tx, []domain.Review{review})
	if err != nil {
		return err
	}
	subject := summaries[0].Subject
	changes := domain.AuditChanges{}.Add("kind", review.Kind).Add("resolution", review.Resolution).Add("note", review.ResolutionNote)
	if subject.AmountPesewas != 0 {
		changes = changes.Add("amountPesewas", subject.AmountPesewas)
	}
	subjectName := cmp.Or(subject.CustomerName, summaries[0].AgentName)
	return tx.InsertAuditEntries(domain.NewAuditEntry(actor, domain.AuditReviewResolved, review.ID, subjectName, changes, s.now()))
}
