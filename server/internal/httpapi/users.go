package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// UpdateProfile implements PUT /profile.
func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	user, err := h.service.UpdateProfile(ctx, getActor(ctx), request.Body.Name)
	return api.UpdateProfile200JSONResponse(toUser(user)), err
}

// SetWorkerStatus implements PUT /workers/{id}/status.
func (h *Handler) SetWorkerStatus(ctx context.Context, request api.SetWorkerStatusRequestObject) (api.SetWorkerStatusResponseObject, error) {
	err := h.service.SetUserStatus(ctx, getActor(ctx), request.ID, domain.UserStatus(request.Body.Status))
	return api.SetWorkerStatus204Response{}, err
}

// SetWorkerRole implements PUT /workers/{id}/role.
func (h *Handler) SetWorkerRole(ctx context.Context, request api.SetWorkerRoleRequestObject) (api.SetWorkerRoleResponseObject, error) {
	err := h.service.SetUserRole(ctx, getActor(ctx), request.ID, domain.Role(request.Body.Role))
	return api.SetWorkerRole204Response{}, err
}

// IssueResetCode implements POST /workers/{id}/reset-code.
func (h *Handler) IssueResetCode(ctx context.Context, request api.IssueResetCodeRequestObject) (api.IssueResetCodeResponseObject, error) {
	resetCode, err := h.service.IssueResetCode(ctx, getActor(ctx), request.ID)
	return api.IssueResetCode200JSONResponse{Code: resetCode.Code, ExpiresAt: resetCode.ExpiresAt}, err
}

// SignOutWorker implements POST /workers/{id}/sign-out.
func (h *Handler) SignOutWorker(ctx context.Context, request api.SignOutWorkerRequestObject) (api.SignOutWorkerResponseObject, error) {
	return api.SignOutWorker204Response{}, h.service.SignOutUser(ctx, getActor(ctx), request.ID)
}
