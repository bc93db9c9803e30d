package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListFeed implements GET /feed.
func (h *Handler) ListFeed(ctx context.Context, request api.ListFeedRequestObject) (api.ListFeedResponseObject, error) {
	params := request.Params
	itemType := getValue(params.Type)
	if itemType != "" && !itemType.Valid() {
		return nil, domain.NewValidationError("type", "type must be sale, payment or interaction, received %q", itemType)
	}
	beforeNumber, err := parsePageCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListFeed(ctx, getActor(ctx), domain.FeedQuery{
		Type: domain.FeedItemType(itemType), AgentID: params.Agent,
		From: fromOptionalDate(params.From), To: fromOptionalDate(params.To), BeforeNumber: beforeNumber,
	})
	return api.ListFeed200JSONResponse{
		Items:            convertList(page.Items, toFeedItem),
		DailyCollections: convertList(page.DailyCollections, toDatedAmount),
		NextCursor:       formatPageCursor(page.NextNumber),
	}, err
}

func toFeedItem(item domain.FeedItem) api.FeedItem {
	return api.FeedItem{
		Type:          api.FeedItemType(item.Type),
		ID:            item.ID,
		CustomerID:    item.CustomerID,
		CustomerName:  item.CustomerName,
		AgentID:       item.AgentID,
		AgentName:     item.AgentName,
		AgreementID:   item.AgreementID,
		ProductName:   omitZero(item.ProductName),
		OccurredAt:    item.OccurredAt.UTC(),
		ReceivedAt:    item.ReceivedAt.UTC(),
		AmountPesewas: omitZero(item.AmountPesewas),
		Method:        omitZero(api.PaymentMethod(item.Method)),
		IsVoided:      omitZero(item.IsVoided),
		ReviewKind:    omitZero(api.ReviewKind(item.ReviewKind)),
		Kind:          omitZero(api.InteractionKind(item.Kind)),
		Outcome:       omitZero(api.VisitOutcome(item.Outcome)),
		PromiseDate:   toOptionalDate(item.PromiseDate),
	}
}
