package service

import (
	"context"
	"time"

	"kakra/server/internal/domain"
)

// lastSyncResolution spares most idle pulls a database write.
const lastSyncResolution = time.Minute

// Authentication is the result of checking a token. Its user may be deactivated.
type Authentication struct {
	User domain.User
	// RenewedToken is empty unless the token is due for renewal.
	RenewedToken string
}

// Authenticate reads the user on every request, so that a change of role or status applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Authentication, error) {
	errUnauthenticated := domain.NewError(domain.CodeUnauthenticated, "the bearer token is missing, invalid or expired")
	claims, err := s.signer.ParseToken(token)
	if err != nil {
		return Authentication{}, errUnauthenticated
	}
	user, err := s.store.FindUserByID(ctx, claims.UserID)
	switch {
	case domain.HasCode(err, domain.CodeNotFound):
		return Authentication{}, errUnauthenticated
	case err != nil:
		return Authentication{}, err
	case claims.TokenVersion < user.TokenVersion:
		return Authentication{}, domain.NewError(domain.CodeSessionRevoked, "the bearer token was revoked")
	case claims.TokenVersion > user.TokenVersion:
		// The database was restored. session_revoked would make the phone delete records that only it still holds.
		return Authentication{}, errUnauthenticated
	}

	authentication := Authentication{User: user}
	if claims.IsRenewalDue && user.Status() == domain.UserActive {
		authentication.RenewedToken, err = s.signer.SignToken(user.ID, user.TokenVersion)
	}
	return authentication, err
}

// RecordSync stores the time at which the user's phone last synced.
func (s *Service) RecordSync(ctx context.Context, user domain.User) error {
	now := s.now()
	if user.LastSyncAt != nil && now.Sub(*user.LastSyncAt).Abs() < lastSyncResolution {
		return nil
	}
	return s.store.SetLastSyncTime(ctx, user, now)
}

// SubscribeToFirm signals each commit in the actor's firm until ctx ends.
func (s *Service) SubscribeToFirm(ctx context.Context, actor domain.Actor) <-chan struct{} {
	return s.hub.Subscribe(ctx, actor.FirmID.String())
}

// SubscribeToUser signals each change to the actor's account, after which their token may be revoked.
func (s *Service) SubscribeToUser(ctx context.Context, actor domain.Actor) <-chan struct{} {
	return s.hub.Subscribe(ctx, actor.UserID.String())
}
