package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListReviews implements GET /reviews.
func (h *Handler) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	status := request.Params.Status
	if status != nil && !status.Valid() {
		return nil, domain.NewValidationError("status", "status must be one of: open resolved")
	}
	beforeNumber, err := parsePageCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListReviews(ctx, getActor(ctx), getValue(status) != api.ListReviewsParamsStatusResolved, beforeNumber)
	return api.ListReviews200JSONResponse{Items: convertList(page.Items, toReview), NextCursor: formatPageCursor(page.NextNumber)}, err
}

// ResolveReview implements POST /reviews/{id}/resolve.
func (h *Handler) ResolveReview(ctx context.Context, request api.ResolveReviewRequestObject) (api.ResolveReviewResponseObject, error) {
	resolution := domain.ReviewResolution(request.Body.Resolution)
	return api.ResolveReview204Response{}, h.service.ResolveReview(ctx, getActor(ctx), request.ID, resolution, request.Body.Note)
}

func toReview(summary domain.ReviewSummary) api.Review {
	subject := summary.Subject
	review := api.Review{
		ID:             summary.ID,
		Kind:           api.ReviewKind(summary.Kind),
		Entity:         api.OutboxEntity(summary.Entity),
		RecordID:       summary.RecordID,
		AgentID:        summary.AgentID,
		AgentName:      summary.AgentName,
		CreatedAt:      summary.CreatedAt,
		RecordedAt:     omitZero(subject.RecordedAt),
		CustomerID:     omitZero(subject.CustomerID),
		CustomerName:   omitZero(subject.CustomerName),
		AgreementID:    omitZero(subject.AgreementID),
		ProductName:    omitZero(subject.ProductName),
		AmountPesewas:  omitZero(subject.AmountPesewas),
		Method:         omitZero(api.PaymentMethod(subject.Method)),
		ReceiptNo:      omitZero(subject.ReceiptNo),
		Reference:      omitZero(subject.Reference),
		CreditPesewas:  omitZero(subject.CreditPesewas),
		Reason:         omitZero(summary.Reason),
		Resolution:     omitZero(api.ReviewResolution(summary.Resolution)),
		ResolutionNote: omitZero(summary.ResolutionNote),
		ResolvedAt:     summary.ResolvedAt,
		ResolvedByName: omitZero(summary.ResolvedByName),
	}
	if summary.Rejection != nil {
		review.Rejection = new(toError(summary.Rejection))
	}
	return review
}
