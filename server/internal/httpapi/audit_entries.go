package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListAuditEntries implements GET /audit-entries.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	beforeNumber, err := parsePageCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListAuditEntries(ctx, getActor(ctx), beforeNumber)
	return api.ListAuditEntries200JSONResponse{
		Items: convertList(page.Items, toAuditEntry), NextCursor: formatPageCursor(page.NextNumber),
	}, err
}

func toAuditEntry(entry domain.AuditEntry) api.AuditEntry {
	return api.AuditEntry{
		ID: entry.ID, Action: api.AuditEntryAction(entry.Action), ActorID: entry.ActorID, ActorName: entry.ActorName,
		SubjectID: entry.SubjectID, SubjectName: entry.SubjectName, CreatedAt: entry.CreatedAt,
		Changes: convertList(entry.Changes, toAuditChange),
	}
}

func toAuditChange(change domain.AuditChange) api.AuditChange {
	return api.AuditChange{Field: change.Field, OldValue: omitZero(change.OldValue), NewValue: omitZero(change.NewValue)}
}
