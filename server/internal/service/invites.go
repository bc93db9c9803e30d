package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/auth"
	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const inviteLifetime = 7 * 24 * time.Hour

// InviteAcceptance is what a new user enters to join a firm.
type InviteAcceptance struct {
	Code          string
	Name          string
	Password      string
	ClientAddress string
}

// CreateInvite replaces any earlier invite for the same login.
func (s *Service) CreateInvite(ctx context.Context, actor domain.Actor, login domain.Login, role domain.Role) (domain.Invite, error) {
	login, err := login.Normalize()
	if err != nil {
		return domain.Invite{}, err
	}
	if err := s.requireUnusedLogin(ctx, login); err != nil {
		return domain.Invite{}, err
	}
	invite := domain.Invite{
		ID:        uuid.New(),
		Code:      auth.GenerateCode(),
		Login:     login,
		Role:      role,
		CreatedBy: actor.UserID,
		ExpiresAt: s.now().Add(inviteLifetime),
	}
	return invite, s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		return tx.ReplaceInvite(invite, s.signer.HashCode(invite.Code))
	})
}

// requireUnusedLogin tells the Admin now, and not the worker later, that the invite cannot be accepted.
func (s *Service) requireUnusedLogin(ctx context.Context, login domain.Login) error {
	for _, candidate := range []domain.Login{{Email: login.Email}, {Phone: login.Phone}} {
		_, err := s.store.FindUserByLogin(ctx, candidate)
		if err == nil {
			return domain.NewAccountExistsError(candidate)
		}
		if !domain.HasCode(err, domain.CodeNotFound) {
			return err
		}
	}
	return nil
}

// ListInvites returns the invites that can still be accepted.
func (s *Service) ListInvites(ctx context.Context, actor domain.Actor) (invites []domain.Invite, err error) {
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		invites, err = tx.ListInvites(s.now())
		return err
	})
	return invites, err
}

// RevokeInvite makes the invite's code unusable.
func (s *Service) RevokeInvite(ctx context.Context, actor domain.Actor, id uuid.UUID) error {
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error { return tx.DeleteInvite(id) })
}

// AcceptInvite answers unknown, used, revoked and expired codes alike.
func (s *Service) AcceptInvite(ctx context.Context, acceptance InviteAcceptance) (domain.Session, error) {
	name, err := domain.RequireText("name", acceptance.Name)
	if err != nil {
		return domain.Session{}, err
	}
	limits := []postgres.RateLimit{s.buildAddressLimit("invite", acceptance.ClientAddress)}
	return s.limitFailures(ctx, limits, func() (domain.Session, error) {
		passwordHash, err := s.passwords.Hash("password", acceptance.Password)
		if err != nil {
			return domain.Session{}, err
		}
		user := domain.User{ID: uuid.New(), Name: name, PasswordHash: passwordHash, CreatedAt: s.now()}
		err = s.insertInvitedUser(ctx, s.signer.HashCode(acceptance.Code), &user)
		if domain.HasCode(err, domain.CodeNotFound) {
			err = s.refuseInviteCode(ctx, acceptance.ClientAddress)
		}
		if err != nil {
			return domain.Session{}, err
		}
		return s.createSession(ctx, user)
	})
}

// refuseInviteCode tells an address to wait after maxTargetAttempts wrong codes. A code names no account, so only
// wrong codes meet this limit: a colleague's valid code works until the address reaches maxAddressAttempts.
func (s *Service) refuseInviteCode(ctx context.Context, clientAddress string) error {
	limits := []postgres.RateLimit{s.buildTargetLimit("invite", clientAddress)}
	if err := s.store.TakeAttempt(ctx, limits, s.now(), rateLimitWindow); err != nil {
		return err
	}
	return &domain.Error{Code: domain.CodeInviteUnavailable, Message: "code is unknown, used or expired", Field: "code"}
}

func (s *Service) insertInvitedUser(ctx context.Context, codeHash []byte, user *domain.User) error {
	firmID, err := s.store.FindInviteFirmID(ctx, codeHash)
	if err != nil {
		return err
	}
	return s.write(ctx, domain.Actor{FirmID: firmID}, func(tx *postgres.Tx) error {
		invite, err := tx.GetInviteByCode(codeHash, s.now())
		if err != nil {
			return err
		}
		user.Email, user.Phone, user.Role = invite.Login.Email, invite.Login.Phone, invite.Role
		if err := tx.InsertUser(user); err != nil {
			return err
		}
		return tx.DeleteInvite(invite.ID)
	})
}
