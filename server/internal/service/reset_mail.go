package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const (
	resetRequestTopic     = "reset-requests"
	resetRequestLifetime  = 24 * time.Hour
	resetRequestBatchSize = 1000
)

// RequestReset queues a mail without looking the account up, so that neither its result nor its duration
// reveals whether the account exists.
func (s *Service) RequestReset(ctx context.Context, email, clientAddress string) error {
	login, err := domain.Login{Email: email}.Normalize()
	if err != nil {
		return err
	}
	limits := s.buildRateLimits("reset-request", login.Email, clientAddress)
	if err := s.store.TakeAttempt(ctx, limits, s.now(), rateLimitWindow); err != nil {
		return err
	}
	if err := s.store.InsertResetRequest(ctx, login.Email, s.now().Add(resetRequestLifetime)); err != nil {
		return err
	}
	s.hub.Notify(resetRequestTopic)
	return nil
}

// SubscribeToResetRequests signals each new request until ctx ends.
func (s *Service) SubscribeToResetRequests(ctx context.Context) <-chan struct{} {
	return s.hub.Subscribe(ctx, resetRequestTopic)
}

// ListResetRequestIDs returns the oldest requests whose mail is unsent.
func (s *Service) ListResetRequestIDs(ctx context.Context) ([]uuid.UUID, error) {
	return s.store.ListResetRequestIDs(ctx, s.now(), resetRequestBatchSize)
}

// SendResetMail finishes a request. Calling it again for a finished request does nothing.
func (s *Service) SendResetMail(ctx context.Context, requestID uuid.UUID) error {
	err := s.mailResetCode(ctx, requestID)
	switch {
	case err == nil, domain.HasCode(err, domain.CodeNotFound), domain.HasCode(err, domain.CodeUserDeactivated):
		return s.store.DeleteResetRequest(ctx, requestID)
	case domain.HasCode(err, domain.CodeValidationFailed):
		// The mail server refused the recipient permanently.
		return errors.Join(err, s.store.DeleteResetRequest(ctx, requestID))
	default:
		return err
	}
}

func (s *Service) mailResetCode(ctx context.Context, requestID uuid.UUID) error {
	email, err := s.store.GetResetRequestEmail(ctx, requestID, s.now())
	if err != nil {
		return err
	}
	user, err := s.store.FindUserByLogin(ctx, domain.Login{Email: email})
	if err != nil {
		return err
	}
	var resetCode domain.ResetCode
	err = s.store.Write(ctx, user.FirmID, func(tx *postgres.Tx) error {
		resetCode, err = s.createResetCode(tx, user, domain.ResetByMail)
		return err
	})
	if err != nil {
		return err
	}
	return s.mailer.SendResetCode(ctx, user.Email, resetCode.Code, resetCodeLifetime)
}
