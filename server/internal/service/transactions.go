package service

import (
	"context"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// write runs fn under the firm's lock and notifies the firm's /live connections after the commit.
func (s *Service) write(ctx context.Context, actor domain.Actor, fn func(tx *postgres.Tx) error) error {
	if err := s.store.Write(ctx, actor.FirmID, fn); err != nil {
		return err
	}
	s.hub.Notify(actor.FirmID.String())
	return nil
}

func (s *Service) read(ctx context.Context, actor domain.Actor, fn func(tx *postgres.Tx) error) error {
	return s.store.Read(ctx, actor.FirmID, fn)
}

func (s *Service) writeAsAdmin(ctx context.Context, actor domain.Actor, fn func(tx *postgres.Tx) error) error {
	if err := actor.RequireAdmin(); err != nil {
		return err
	}
	return s.write(ctx, actor, fn)
}

func (s *Service) readAsAdmin(ctx context.Context, actor domain.Actor, fn func(tx *postgres.Tx) error) error {
	if err := actor.RequireAdmin(); err != nil {
		return err
	}
	return s.read(ctx, actor, fn)
}

// runSteps runs steps in order until one fails.
func runSteps(steps ...func() error) error {
	for _, step := range steps {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}
