package service

import (
	"context"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const auditPageSize = 50

// ListAuditEntries returns one page of the audit log. beforeNumber is 0 for the first page.
func (s *Service) ListAuditEntries(
	ctx context.Context, actor domain.Actor, beforeNumber int64,
) (page domain.Page[domain.AuditEntry], err error) {
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		page, err = tx.ListAuditEntries(beforeNumber, auditPageSize)
		return err
	})
	return page, err
}
