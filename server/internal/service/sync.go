package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const syncPageSize = 1000

// PullChanges returns the page that follows cursor, or the first page of a first sync for nil.
func (s *Service) PullChanges(ctx context.Context, actor domain.Actor, cursor *domain.Cursor) (page domain.SyncPage, err error) {
	err = s.read(ctx, actor, func(tx *postgres.Tx) error {
		if err := readSyncPage(tx, actor, cursor, &page); err != nil {
			return err
		}
		page.HasMore = page.Cursor.FirstSync != nil || page.Cursor.ChangeNumber < tx.ChangeNumber()
		return completeChanges(tx, actor, &page.Changes)
	})
	return page, err
}

func readSyncPage(tx *postgres.Tx, actor domain.Actor, cursor *domain.Cursor, page *domain.SyncPage) error {
	// A cursor ahead of the counter also comes from before a restore, and would skip changes.
	page.IsReset = cursor != nil &&
		(cursor.Epoch != tx.SyncEpoch || cursor.Role != actor.Role || cursor.ChangeNumber > tx.ChangeNumber())
	if cursor == nil || page.IsReset {
		return startFirstSync(tx, actor, page)
	}
	page.Cursor = *cursor
	if cursor.FirstSync != nil {
		return continueFirstSync(tx, actor, page)
	}
	return readLaterChanges(tx, actor, page)
}

// startFirstSync fixes the change number from which later pulls continue, so they deliver whatever changes meanwhile.
func startFirstSync(tx *postgres.Tx, actor domain.Actor, page *domain.SyncPage) error {
	totalCount, err := tx.CountFirstSyncRecords(actor)
	if err != nil {
		return err
	}
	page.Cursor = domain.Cursor{
		Epoch: tx.SyncEpoch, Role: actor.Role, ChangeNumber: tx.ChangeNumber(),
		FirstSync: &domain.FirstSync{TotalCount: totalCount},
	}
	page.Changes.Firm = &tx.Firm
	if page.Changes.Users, err = tx.ListUsers(); err != nil {
		return err
	}
	return continueFirstSync(tx, actor, page)
}

func continueFirstSync(tx *postgres.Tx, actor domain.Actor, page *domain.SyncPage) error {
	position := *page.Cursor.FirstSync
	for remainingCount := syncPageSize; remainingCount > 0 && position.Table < domain.SyncTableCount; {
		ids, err := tx.ReadFirstSyncRecords(&page.Changes, actor, position, remainingCount)
		if err != nil {
			return err
		}
		position.SentCount += len(ids)
		remainingCount -= len(ids)
		if remainingCount == 0 {
			position.AfterID = ids[len(ids)-1]
			break
		}
		position.Table, position.AfterID = position.Table+1, uuid.Nil
		// The page that makes the app usable does not wait for history, unless all of that fits too.
		if position.Table == domain.SyncPayments && position.TotalCount-position.SentCount > remainingCount {
			break
		}
	}
	position.TotalCount = max(position.TotalCount, position.SentCount)
	page.Progress, page.Cursor.FirstSync = &position, &position
	if position.Table == domain.SyncTableCount {
		page.Cursor.FirstSync = nil
	}
	return nil
}

// readLaterChanges reads a range of change numbers. Each number belongs to at most one row, which bounds the page.
func readLaterChanges(tx *postgres.Tx, actor domain.Actor, page *domain.SyncPage) error {
	afterNumber := page.Cursor.ChangeNumber
	lastNumber := min(afterNumber+syncPageSize, tx.ChangeNumber())
	if lastNumber == afterNumber {
		return nil
	}
	page.Cursor.ChangeNumber = lastNumber
	isInPage := func(changeNumber int64) bool { return changeNumber > afterNumber && changeNumber <= lastNumber }

	if isInPage(tx.Firm.ChangeNumber) {
		page.Changes.Firm = &tx.Firm
	}
	users, err := tx.ListUsers()
	if err != nil {
		return err
	}
	page.Changes.Users = slices.DeleteFunc(users, func(user domain.User) bool { return !isInPage(user.ChangeNumber) })
	return tx.ReadChangedRecords(&page.Changes, actor, afterNumber, lastNumber)
}

// completeChanges removes what actor may not see, and adds actor's cash held unless changes is empty.
func completeChanges(tx *postgres.Tx, actor domain.Actor, changes *domain.Changes) error {
	if changes.Firm == nil && changes.CountRecords() == 0 {
		return nil
	}
	changes.RedactFor(actor)
	cashHeldPesewas, err := tx.GetCashHeld(actor.UserID)
	changes.CashHeldPesewas = &cashHeldPesewas
	return err
}
