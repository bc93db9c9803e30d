package httpapi

import (
	"bytes"
	"context"
	"io"
	"net/http"

	"kakra/server/api"
)

// PutCustomerPhoto implements PUT /customers/{id}/photos/{photoId}.
func (h *Handler) PutCustomerPhoto(ctx context.Context, request api.PutCustomerPhotoRequestObject) (api.PutCustomerPhotoResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	return api.PutCustomerPhoto204Response{}, h.service.PutCustomerPhoto(ctx, getActor(ctx), request.ID, request.PhotoID, content)
}

// GetCustomerPhoto implements GET /customers/{id}/photos/{photoId}.
func (h *Handler) GetCustomerPhoto(ctx context.Context, request api.GetCustomerPhotoRequestObject) (api.GetCustomerPhotoResponseObject, error) {
	content, err := h.service.GetCustomerPhoto(ctx, getActor(ctx), request.ID, request.PhotoID)
	return api.GetCustomerPhoto200ImageResponse{
		Body:          bytes.NewReader(content),
		ContentType:   http.DetectContentType(content),
		ContentLength: int64(len(content)),
	}, err
}
