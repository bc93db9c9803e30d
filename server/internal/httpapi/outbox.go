package httpapi

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// PushOutbox implements POST /outbox.
func (h *Handler) PushOutbox(ctx context.Context, request api.PushOutboxRequestObject) (api.PushOutboxResponseObject, error) {
	for index, item := range request.Body.Items {
		if item.ID == uuid.Nil {
			return nil, domain.NewValidationError("id", "id is required in the item at index %d", index)
		}
	}
	response, err := h.service.PushOutbox(ctx, getActor(ctx), domain.OutboxRequest{
		Items: convertList(request.Body.Items, fromOutboxItem), SentAt: request.Body.SentAt,
	})
	if err != nil {
		return nil, err
	}
	return api.PushOutbox200JSONResponse{
		Results:       convertList(response.Results, toOutboxResult),
		Changes:       toChanges(response.Changes),
		IsClockSkewed: omitZero(response.IsClockSkewed),
	}, nil
}

func fromOutboxItem(item api.OutboxItem) domain.OutboxItem {
	return domain.OutboxItem{
		ID: item.ID, Entity: domain.Entity(item.Entity), Op: domain.Operation(item.Op), Payload: item.Payload,
		RecordID: decodeOrZero[uuid.UUID](item.RecordID), CreatedAt: decodeOrZero[time.Time](item.CreatedAt),
	}
}

// decodeOrZero leaves a malformed value to the validation of its own item, so that the other items still apply.
func decodeOrZero[Value any](encoded json.RawMessage) Value {
	var value, zero Value
	if json.Unmarshal(encoded, &value) != nil {
		return zero
	}
	return value
}

func toOutboxResult(result domain.OutboxResult) api.OutboxResult {
	if result.Error == nil {
		return api.OutboxResult{ID: result.ID, Status: api.OutboxResultStatusAccepted}
	}
	return api.OutboxResult{ID: result.ID, Status: api.OutboxResultStatusRejected, Error: new(toError(result.Error))}
}
