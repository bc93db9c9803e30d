package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const reviewsTable = "reviews"

type reviewRow struct {
	SyncedRow
	Kind          domain.ReviewKind
	Entity        domain.Entity
	RecordID      uuid.UUID
	AgentID       uuid.UUID
	Details       []byte
	CreatedAt     time.Time
	Resolution    domain.ReviewResolution
	ResolvedAt    *time.Time
	ResolvedBy    *uuid.UUID
	CreatedNumber int64
}

func (r reviewRow) getCreatedNumber() int64 {
	return r.CreatedNumber
}

func (tx *Tx) encodeReview(review *domain.Review) (reviewRow, error) {
	details, err := tx.encryptJSON(review.ReviewDetails)
	synced := tx.newSyncedRow(review.ID, 0)
	return reviewRow{
		SyncedRow: synced, Kind: review.Kind, Entity: review.Entity, RecordID: review.RecordID, AgentID: review.AgentID,
		Details: details, CreatedAt: review.CreatedAt, CreatedNumber: synced.ChangeNumber,
		Resolution: review.Resolution, ResolvedAt: review.ResolvedAt, ResolvedBy: review.ResolvedBy,
	}, err
}

func (tx *Tx) decodeReview(row *reviewRow) (domain.Review, error) {
	review := domain.Review{
		ID: row.ID, Kind: row.Kind, Entity: row.Entity, RecordID: row.RecordID, AgentID: row.AgentID,
		CreatedAt: row.CreatedAt.UTC(), Resolution: row.Resolution, ResolvedAt: toUTC(row.ResolvedAt), ResolvedBy: row.ResolvedBy,
	}
	err := tx.decryptJSON(row.Details, &review.ReviewDetails)
	return review, err
}

// SaveReviews inserts review items, or overwrites their kind, details and resolution.
func (tx *Tx) SaveReviews(reviews []domain.Review) error {
	query := tx.upsertInto(reviewsTable, "kind", "details", "resolution", "resolved_at", "resolved_by")
	return insertRecords(query, reviews, tx.encodeReview)
}

// GetReview returns a not_found Error for an unknown id.
func (tx *Tx) GetReview(id uuid.UUID) (domain.Review, error) {
	return getRecord(tx, reviewsTable, id, tx.decodeReview)
}

// FindReviews returns those of ids that exist.
func (tx *Tx) FindReviews(ids []uuid.UUID) (map[uuid.UUID]domain.Review, error) {
	return findRecordsByID(tx, reviewsTable, ids, tx.decodeReview)
}

// ListOpenRecordReviews returns the open items of one record.
func (tx *Tx) ListOpenRecordReviews(recordID uuid.UUID) ([]domain.Review, error) {
	return findRecords(tx.from(reviewsTable).Where("record_id = ? AND resolved_at IS NULL", recordID), tx.decodeReview)
}

// ListReviews returns one page of open or of resolved items.
func (tx *Tx) ListReviews(isOpen bool, beforeNumber int64, limit int) (domain.Page[domain.Review], error) {
	condition := "resolved_at IS NOT NULL"
	if isOpen {
		condition = "resolved_at IS NULL"
	}
	return findPage(tx.from(reviewsTable).Where(condition), beforeNumber, limit, tx.decodeReview)
}
