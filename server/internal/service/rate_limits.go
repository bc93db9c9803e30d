package service

import (
	"context"
	"errors"
	"time"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const (
	rateLimitWindow = 15 * time.Minute
	// maxTargetAttempts limits guesses at one secret.
	maxTargetAttempts = 15
	// maxAddressAttempts is higher because an office or a mobile carrier puts many users behind one address.
	// Refused attempts are not counted, so one user spends at most maxTargetAttempts of it.
	maxAddressAttempts = 100
)

// buildRateLimits limits an action by its target, usually an account, and by the client's address.
// The target need not exist, so a 429 reveals nothing about it.
func (s *Service) buildRateLimits(action, target, clientAddress string) []postgres.RateLimit {
	return []postgres.RateLimit{s.buildTargetLimit(action, target), s.buildAddressLimit(action, clientAddress)}
}

func (s *Service) buildTargetLimit(action, target string) postgres.RateLimit {
	return postgres.RateLimit{KeyHash: s.signer.Hash(action + " target " + target), MaxCount: maxTargetAttempts}
}

func (s *Service) buildAddressLimit(action, clientAddress string) postgres.RateLimit {
	return postgres.RateLimit{KeyHash: s.signer.Hash(action + " address " + clientAddress), MaxCount: maxAddressAttempts}
}

// limitFailures runs attempt unless a limit is reached. The attempt is counted in advance, so that concurrent
// requests cannot exceed a limit, and is refunded unless it fails with a domain.Error.
func (s *Service) limitFailures(
	ctx context.Context, limits []postgres.RateLimit, attempt func() (domain.Session, error),
) (domain.Session, error) {
	if err := s.store.TakeAttempt(ctx, limits, s.now(), rateLimitWindow); err != nil {
		return domain.Session{}, err
	}
	session, err := attempt()
	if _, isRefusal := errors.AsType[*domain.Error](err); !isRefusal {
		// The attempt may have committed, so a failed refund must not fail the request. It costs the user one attempt.
		_ = s.store.RefundAttempt(ctx, limits)
	}
	return session, err
}
