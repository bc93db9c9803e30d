package service

import (
	"context"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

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
