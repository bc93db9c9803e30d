package service

import (
	"kakra/server/internal/domain"
)

func (b *outboxBatch) createInteraction(item *domain.DecodedItem, payload *domain.InteractionPayload) error {
	interaction := domain.Interaction{
		ID: item.RecordID, CustomerID: payload.CustomerID, AgreementID: payload.AgreementID, AgentID: b.actor.UserID,
		Kind: payload.Kind, Outcome: payload.Outcome, Text: *payload.Text,
		PromiseDate: payload.PromiseDate, PromisePesewas: payload.PromisePesewas, CreatedAt: item.RecordedAt,
	}
	if stored, exists := b.interactions.get(interaction.ID); exists {
		interaction.ReceivedAt, interaction.CreatedNumber = stored.ReceivedAt, stored.CreatedNumber
		return requireSameContent(interaction.ID, stored, interaction)
	}
	if !b.customers.has(interaction.CustomerID) {
		return domain.NewNotFoundError("customerId")
	}
	if interaction.AgreementID != nil {
		if agreement, _ := b.agreements.get(*interaction.AgreementID); agreement.CustomerID != interaction.CustomerID {
			return domain.NewNotFoundError("agreementId")
		}
	}
	interaction.ReceivedAt, interaction.CreatedNumber = b.now, b.tx.NextChangeNumber()
	b.interactions.put(interaction.ID, interaction)
	return nil
}
