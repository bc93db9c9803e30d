package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/service"
)

// RequestReset implements POST /auth/reset.
func (h *Handler) RequestReset(ctx context.Context, request api.RequestResetRequestObject) (api.RequestResetResponseObject, error) {
	return api.RequestReset202Response{}, h.service.RequestReset(ctx, request.Body.Email, getClientAddress(ctx))
}

// ConfirmReset implements POST /auth/confirm-reset.
func (h *Handler) ConfirmReset(ctx context.Context, request api.ConfirmResetRequestObject) (api.ConfirmResetResponseObject, error) {
	session, err := h.service.ConfirmReset(ctx, service.ResetConfirmation{
		Login:         toLogin(request.Body.Email, request.Body.Phone),
		Code:          request.Body.Code,
		Password:      request.Body.Password,
		ClientAddress: getClientAddress(ctx),
	})
	return api.ConfirmReset200JSONResponse(toSession(session)), err
}

// ChangePassword implements POST /auth/change-password.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	session, err := h.service.ChangePassword(ctx, getActor(ctx), service.PasswordChange{
		CurrentPassword: request.Body.CurrentPassword,
		NewPassword:     request.Body.NewPassword,
		ClientAddress:   getClientAddress(ctx),
	})
	return api.ChangePassword200JSONResponse(toSession(session)), err
}
