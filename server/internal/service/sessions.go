package service

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// SignUp describes a new firm and its first Admin.
type SignUp struct {
	Email         string
	Password      string
	FirmName      string
	Name          string
	ClientAddress string
}

// Credentials are what a user signs in with.
type Credentials struct {
	Login         domain.Login
	Password      string
	ClientAddress string
}

// SignUp creates a firm and its Admin, whose name defaults to the local part of the email.
func (s *Service) SignUp(ctx context.Context, request SignUp) (domain.Session, error) {
	login, err := domain.Login{Email: request.Email}.Normalize()
	if err != nil {
		return domain.Session{}, err
	}
	firmName, err := domain.RequireText("firmName", request.FirmName)
	if err != nil {
		return domain.Session{}, err
	}
	localPart, _, _ := strings.Cut(login.Email, "@")
	firm := domain.Firm{ID: uuid.New(), Name: firmName, GraceDays: domain.DefaultGraceDays, CreatedAt: s.now()}
	admin := domain.User{
		ID:        uuid.New(),
		Name:      cmp.Or(domain.CleanText(request.Name), localPart),
		Email:     login.Email,
		Role:      domain.RoleAdmin,
		CreatedAt: s.now(),
	}

	limits := s.buildRateLimits("sign-up", login.Email, request.ClientAddress)
	return s.limitFailures(ctx, limits, func() (domain.Session, error) {
		if admin.PasswordHash, err = s.passwords.Hash("password", request.Password); err != nil {
			return domain.Session{}, err
		}
		if err := s.store.CreateFirm(ctx, firm, func(tx *postgres.Tx) error { return tx.InsertUser(&admin) }); err != nil {
			return domain.Session{}, err
		}
		return s.createSession(ctx, admin)
	})
}

// LogIn answers an unknown account exactly as it answers a wrong password.
func (s *Service) LogIn(ctx context.Context, credentials Credentials) (domain.Session, error) {
	login, err := credentials.Login.Normalize()
	if err != nil {
		return domain.Session{}, err
	}
	limits := s.buildRateLimits("login", login.Identifier(), credentials.ClientAddress)
	session, err := s.limitFailures(ctx, limits, func() (domain.Session, error) {
		user, err := s.store.FindUserByLogin(ctx, login)
		if err != nil && !domain.HasCode(err, domain.CodeNotFound) {
			return domain.Session{}, err
		}
		if !s.passwords.Matches(user.PasswordHash, credentials.Password) {
			return domain.Session{}, domain.NewError(domain.CodeInvalidCredentials, "Email or password is incorrect")
		}
		return s.createSession(ctx, user)
	})
	if err != nil {
		return domain.Session{}, err
	}
	// A correct password is not a guess, so this refusal does not count toward the limits.
	if err := session.User.RequireActive(); err != nil {
		return domain.Session{}, err
	}
	return session, nil
}

func (s *Service) createSession(ctx context.Context, user domain.User) (domain.Session, error) {
	token, err := s.signer.SignToken(user.ID, user.TokenVersion)
	if err != nil {
		return domain.Session{}, err
	}
	session := domain.Session{Token: token, User: user}
	err = s.read(ctx, user.Actor(), func(tx *postgres.Tx) error {
		session.Firm = tx.Firm
		return nil
	})
	return session, err
}
