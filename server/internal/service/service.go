// Package service implements the use cases: role checks, transactions and the calls to the domain's rules.
package service

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"kakra/server/internal/auth"
	"kakra/server/internal/notifications"
	"kakra/server/internal/postgres"
)

// PhotoStore keeps customers' photos.
type PhotoStore interface {
	Put(ctx context.Context, key string, content []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
}

// Mailer sends mail to users.
type Mailer interface {
	SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// Options are the dependencies of a Service.
type Options struct {
	Store     *postgres.Store
	Hub       *notifications.Hub
	Signer    *auth.Signer
	Passwords auth.PasswordHasher
	Photos    PhotoStore
	Mailer    Mailer
	Clock     func() time.Time
}

// Service has one method for each use case.
type Service struct {
	store     *postgres.Store
	hub       *notifications.Hub
	signer    *auth.Signer
	passwords auth.PasswordHasher
	photos    PhotoStore
	mailer    Mailer
	clock     func() time.Time

	importSlots *semaphore.Weighted
	exportSlots *semaphore.Weighted
}

// New returns a Service.
func New(options Options) *Service {
	return &Service{
		store:     options.Store,
		hub:       options.Hub,
		signer:    options.Signer,
		passwords: options.Passwords,
		photos:    options.Photos,
		mailer:    options.Mailer,
		clock:     options.Clock,

		importSlots: semaphore.NewWeighted(maxConcurrentImports),
		exportSlots: semaphore.NewWeighted(maxConcurrentExports),
	}
}

// WithClock returns a copy of the service that takes the time from clock.
func (s *Service) WithClock(clock func() time.Time) *Service {
	clone := *s
	clone.clock = clock
	return &clone
}

// CheckReadiness fails while PostgreSQL is unreachable. Sales and payments need nothing else.
func (s *Service) CheckReadiness(ctx context.Context) error {
	return s.store.Ping(ctx)
}

// DeleteExpiredRecords removes expired invites, reset codes, reset requests and rate limit counters.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	return s.store.DeleteExpiredRows(ctx, s.now())
}

// now has PostgreSQL's precision, so that a time is equal before and after it is stored.
func (s *Service) now() time.Time {
	return s.clock().UTC().Truncate(time.Microsecond)
}
