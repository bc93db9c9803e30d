package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// PullChanges implements GET /sync.
func (h *Handler) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	var cursor *domain.Cursor
	if since := getValue(request.Params.Since); since != "" {
		parsed, err := domain.ParseCursor(since)
		if err != nil {
			return nil, err
		}
		cursor = &parsed
	}
	page, err := h.service.PullChanges(ctx, getActor(ctx), cursor)
	if err != nil {
		return nil, err
	}
	return api.PullChanges200JSONResponse{
		Cursor: page.Cursor.String(), HasMore: page.HasMore, IsReset: omitZero(page.IsReset),
		Changes: toChanges(page.Changes), FirstSync: toFirstSyncProgress(page.Progress),
	}, nil
}

func toFirstSyncProgress(position *domain.FirstSync) *api.FirstSyncProgress {
	if position == nil {
		return nil
	}
	stage := api.FirstSyncProgressStageRecords
	if position.IsInHistory() {
		stage = api.FirstSyncProgressStageHistory
	}
	return &api.FirstSyncProgress{Stage: stage, SentCount: position.SentCount, TotalCount: position.TotalCount}
}
