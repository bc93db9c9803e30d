package httpapi

import (
	"bytes"
	"context"

	"kakra/server/api"
)

// GetAgreementPdf implements GET /agreements/{id}/pdf.
func (h *Handler) GetAgreementPdf(ctx context.Context, request api.GetAgreementPdfRequestObject) (api.GetAgreementPdfResponseObject, error) {
	content, err := h.service.RenderAgreementPDF(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetAgreementPdf200ApplicationPdfResponse{Body: bytes.NewReader(content)}, nil
}

// GetStatementPdf implements GET /customers/{id}/statement.
func (h *Handler) GetStatementPdf(ctx context.Context, request api.GetStatementPdfRequestObject) (api.GetStatementPdfResponseObject, error) {
	content, err := h.service.RenderStatementPDF(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetStatementPdf200ApplicationPdfResponse{Body: bytes.NewReader(content)}, nil
}
