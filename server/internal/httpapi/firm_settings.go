package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/service"
)

// UpdateFirm implements PUT /firm.
func (h *Handler) UpdateFirm(ctx context.Context, request api.UpdateFirmRequestObject) (api.UpdateFirmResponseObject, error) {
	body := request.Body
	firm, err := h.service.UpdateFirm(ctx, getActor(ctx), service.FirmEdit{
		Name: body.Name, Phone: body.Phone, Address: body.Address, NoticeText: body.NoticeText, GraceDays: body.GraceDays,
	})
	return api.UpdateFirm200JSONResponse(toFirm(firm)), err
}
