package httpapi

import (
	"context"
	"encoding/json"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListProducts implements GET /products.
func (h *Handler) ListProducts(ctx context.Context, _ api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	products, err := h.service.ListProducts(ctx, getActor(ctx))
	return api.ListProducts200JSONResponse{Items: convertList(products, toProduct)}, err
}

// PutProduct implements PUT /products/{id}.
func (h *Handler) PutProduct(ctx context.Context, request api.PutProductRequestObject) (api.PutProductResponseObject, error) {
	payload, err := json.Marshal(request.Body)
	if err != nil {
		return nil, err
	}
	product, err := h.service.PutProduct(ctx, getActor(ctx), request.ID, payload)
	return api.PutProduct200JSONResponse(toProduct(product)), err
}

func toProduct(product domain.Product) api.Product {
	return api.Product{
		ID: product.ID, Name: product.Name, CashPricePesewas: product.CashPricePesewas,
		DefaultMarkupBasisPoints: product.DefaultMarkupBasisPoints, Archived: product.Archived,
	}
}
