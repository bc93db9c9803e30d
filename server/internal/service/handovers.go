package service

import (
	"context"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

func (b *outboxBatch) createHandover(item *domain.DecodedItem, payload *domain.HandoverPayload) error {
	handover := domain.Handover{
		ID: item.RecordID, AgentID: b.actor.UserID, DeclaredPesewas: payload.DeclaredPesewas,
		Note: payload.Note, CreatedAt: item.RecordedAt,
	}
	if stored, exists := b.handovers.get(handover.ID); exists {
		stored.CountedPesewas, stored.ConfirmedAt, stored.ConfirmedBy = nil, nil, nil
		return requireSameContent(handover.ID, stored, handover)
	}
	b.handovers.put(handover.ID, handover)
	return nil
}

// ConfirmHandover reduces the agent's cash held by countedPesewas, so any difference carries forward.
func (s *Service) ConfirmHandover(ctx context.Context, actor domain.Actor, id uuid.UUID, countedPesewas int64) error {
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		handover, err := tx.GetHandover(id)
		if err != nil {
			return err
		}
		if handover.ConfirmedAt != nil {
			return domain.NewError(domain.CodeAlreadyConfirmed, "handover %s is already confirmed", id)
		}
		agent, err := tx.GetUser(handover.AgentID)
		if err != nil {
			return err
		}
		now := s.now()
		handover.CountedPesewas, handover.ConfirmedAt, handover.ConfirmedBy = &countedPesewas, &now, &actor.UserID
		figures := domain.DailyFigures{}
		figures.AddHandover(agent.ID, domain.DateOf(now), countedPesewas)
		changes := domain.AuditChanges{}.Add("declaredPesewas", handover.DeclaredPesewas).Add("countedPesewas", countedPesewas)
		return runSteps(
			func() error { return tx.SaveHandovers([]domain.Handover{handover}) },
			func() error { return tx.AddDailyFigures(figures) },
			func() error {
				return tx.InsertAuditEntries(domain.NewAuditEntry(actor, domain.AuditHandoverConfirmed, id, agent.Name, changes, now))
			},
		)
	})
}
