package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// SignUp implements POST /auth/signup.
func (h *Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.service.SignUp(ctx, service.SignUp{
		Email:         request.Body.Email,
		Password:      request.Body.Password,
		FirmName:      request.Body.FirmName,
		Name:          getValue(request.Body.Name),
		ClientAddress: getClientAddress(ctx),
	})
	return api.SignUp200JSONResponse(toSession(session)), err
}

// LogIn implements POST /auth/login.
func (h *Handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.service.LogIn(ctx, service.Credentials{
		Login:         toLogin(request.Body.Email, request.Body.Phone),
		Password:      request.Body.Password,
		ClientAddress: getClientAddress(ctx),
	})
	return api.LogIn200JSONResponse(toSession(session)), err
}

func toLogin(email, phone *string) domain.Login {
	return domain.Login{Email: getValue(email), Phone: getValue(phone)}
}

func toSession(session domain.Session) api.Session {
	return api.Session{Token: session.Token, User: toUser(session.User), Firm: toFirm(session.Firm)}
}

func toUser(user domain.User) api.User {
	return api.User{
		ID:     user.ID,
		Name:   user.Name,
		Role:   api.Role(user.Role),
		Status: api.UserStatus(user.Status()),
		Email:  omitZero(user.Email),
		Phone:  omitZero(user.Phone),
	}
}

func toFirm(firm domain.Firm) api.Firm {
	return api.Firm{
		ID:         firm.ID,
		Name:       firm.Name,
		Currency:   domain.Currency,
		GraceDays:  firm.GraceDays,
		Phone:      omitZero(firm.Phone),
		Address:    omitZero(firm.Address),
		NoticeText: omitZero(firm.NoticeText),
		CreatedAt:  firm.CreatedAt,
	}
}
