package httpapi

import (
	"cmp"
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// CreateInvite implements POST /invites.
func (h *Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	role := cmp.Or(domain.Role(getValue(request.Body.Role)), domain.RoleWorker)
	invite, err := h.service.CreateInvite(ctx, getActor(ctx), toLogin(request.Body.Email, request.Body.Phone), role)
	return api.CreateInvite200JSONResponse(toInvite(invite)), err
}

// ListInvites implements GET /invites.
func (h *Handler) ListInvites(ctx context.Context, _ api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	invites, err := h.service.ListInvites(ctx, getActor(ctx))
	return api.ListInvites200JSONResponse{Items: convertList(invites, toInvite)}, err
}

// RevokeInvite implements DELETE /invites/{id}.
func (h *Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	return api.RevokeInvite204Response{}, h.service.RevokeInvite(ctx, getActor(ctx), request.ID)
}

// AcceptInvite implements POST /auth/accept-invite.
func (h *Handler) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	session, err := h.service.AcceptInvite(ctx, service.InviteAcceptance{
		Code:          request.Body.Code,
		Name:          request.Body.Name,
		Password:      request.Body.Password,
		ClientAddress: getClientAddress(ctx),
	})
	return api.AcceptInvite200JSONResponse(toSession(session)), err
}

func toInvite(invite domain.Invite) api.Invite {
	return api.Invite{
		ID:        invite.ID,
		Code:      invite.Code,
		Role:      api.Role(invite.Role),
		Email:     omitZero(invite.Login.Email),
		Phone:     omitZero(invite.Login.Phone),
		ExpiresAt: invite.ExpiresAt,
	}
}
