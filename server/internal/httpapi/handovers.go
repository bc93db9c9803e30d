package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ConfirmHandover implements POST /handovers/{id}/confirm.
func (h *Handler) ConfirmHandover(ctx context.Context, request api.ConfirmHandoverRequestObject) (api.ConfirmHandoverResponseObject, error) {
	return api.ConfirmHandover204Response{}, h.service.ConfirmHandover(ctx, getActor(ctx), request.ID, *request.Body.CountedPesewas)
}

func toHandover(handover domain.Handover) api.Handover {
	return api.Handover{
		ID: handover.ID, AgentID: handover.AgentID, DeclaredPesewas: handover.DeclaredPesewas, Note: omitZero(handover.Note),
		CreatedAt: handover.CreatedAt, CountedPesewas: handover.CountedPesewas,
		ConfirmedAt: handover.ConfirmedAt, ConfirmedBy: handover.ConfirmedBy,
	}
}
