package service

import (
	"context"
	"time"

	"kakra/server/internal/auth"
	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const resetCodeLifetime = time.Hour

// ResetConfirmation is what a user enters to replace a forgotten password.
type ResetConfirmation struct {
	Login         domain.Login
	Code          string
	Password      string
	ClientAddress string
}

// PasswordChange is what a signed-in user enters to replace their password.
type PasswordChange struct {
	CurrentPassword string
	NewPassword     string
	ClientAddress   string
}

// ConfirmReset answers an unknown account exactly as it answers a wrong code.
func (s *Service) ConfirmReset(ctx context.Context, confirmation ResetConfirmation) (domain.Session, error) {
	login, err := confirmation.Login.Normalize()
	if err != nil {
		return domain.Session{}, err
	}
	limits := s.buildRateLimits("reset", login.Identifier(), confirmation.ClientAddress)
	return s.limitFailures(ctx, limits, func() (domain.Session, error) {
		session, err := s.redeemResetCode(ctx, login, s.signer.HashCode(confirmation.Code), confirmation.Password)
		if domain.HasCode(err, domain.CodeNotFound) {
			err = &domain.Error{Code: domain.CodeInvalidResetCode, Message: "code is unknown, used or expired", Field: "code"}
		}
		return session, err
	})
}

func (s *Service) redeemResetCode(ctx context.Context, login domain.Login, codeHash []byte, password string) (domain.Session, error) {
	passwordHash, err := s.passwords.Hash("password", password)
	if err != nil {
		return domain.Session{}, err
	}
	owner, err := s.store.FindUserByResetCode(ctx, login, codeHash, s.now())
	if err != nil {
		return domain.Session{}, err
	}
	return s.replacePassword(ctx, owner.Actor(), passwordHash, func(tx *postgres.Tx, user *domain.User) error {
		return tx.TakeResetCode(user.ID, codeHash)
	})
}

// ChangePassword returns a new session, since it revokes the caller's token with all the others.
func (s *Service) ChangePassword(ctx context.Context, actor domain.Actor, change PasswordChange) (domain.Session, error) {
	errWrongPassword := &domain.Error{Code: domain.CodeWrongPassword, Message: "currentPassword is incorrect", Field: "currentPassword"}
	limits := s.buildRateLimits("password-change", actor.UserID.String(), change.ClientAddress)
	return s.limitFailures(ctx, limits, func() (domain.Session, error) {
		// bcrypt is slow, so both of its calls precede the firm's lock.
		verifiedUser, err := s.store.FindUserByID(ctx, actor.UserID)
		if err != nil {
			return domain.Session{}, err
		}
		if !s.passwords.Matches(verifiedUser.PasswordHash, change.CurrentPassword) {
			return domain.Session{}, errWrongPassword
		}
		passwordHash, err := s.passwords.Hash("newPassword", change.NewPassword)
		if err != nil {
			return domain.Session{}, err
		}
		return s.replacePassword(ctx, actor, passwordHash, func(_ *postgres.Tx, user *domain.User) error {
			if user.PasswordHash != verifiedUser.PasswordHash {
				return errWrongPassword
			}
			return nil
		})
	})
}

// replacePassword revokes the actor's tokens and reset codes. verify repeats the caller's check under the lock.
func (s *Service) replacePassword(ctx context.Context, actor domain.Actor, passwordHash string, verify userEdit) (domain.Session, error) {
	user, err := s.editUser(ctx, actor, actor.UserID, func(tx *postgres.Tx, user *domain.User) error {
		if err := verify(tx, user); err != nil {
			return err
		}
		user.PasswordHash = passwordHash
		user.RevokeTokens(s.now())
		return tx.DeleteResetCodes(user.ID)
	})
	if err != nil {
		return domain.Session{}, err
	}
	return s.createSession(ctx, user)
}

func (s *Service) createResetCode(tx *postgres.Tx, user domain.User, source domain.ResetSource) (domain.ResetCode, error) {
	if err := user.RequireActive(); err != nil {
		return domain.ResetCode{}, err
	}
	resetCode := domain.ResetCode{Code: auth.GenerateCode(), ExpiresAt: s.now().Add(resetCodeLifetime)}
	return resetCode, tx.SaveResetCode(user.ID, source, s.signer.HashCode(resetCode.Code), resetCode.ExpiresAt)
}
