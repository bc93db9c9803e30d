package postgres

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

const isOpenAgreement = "cancelled_at IS NULL AND balance_pesewas > 0"

// GetPortfolio counts the agreements of one collector or, with a nil collectorID, of the firm.
func (tx *Tx) GetPortfolio(collectorID *uuid.UUID, today domain.Date) (portfolio domain.Portfolio, err error) {
	err = whereIfSet(tx.from(agreementsTable), "collector_id = ?", collectorID).Select(`
		count(*) AS agreement_count,
		count(*) FILTER (WHERE `+isOpenAgreement+`) AS open_count,
		count(*) FILTER (WHERE `+isOpenAgreement+` AND delinquent_from_date <= ?) AS delinquent_count,
		coalesce(sum(balance_pesewas) FILTER (WHERE `+isOpenAgreement+`), 0)::bigint AS outstanding_pesewas`, today).
		Scan(&portfolio).Error
	return portfolio, err
}

// ListOverdueAgreements returns the open agreements with an unpaid instalment due before today.
func (tx *Tx) ListOverdueAgreements(today domain.Date) (agreements []domain.OverdueAgreement, err error) {
	err = tx.from(agreementsTable).
		Select("cash_price_pesewas, deposit_pesewas, markup_basis_points, instalment_count, frequency, first_due_date, total_paid_pesewas").
		Where(isOpenAgreement).Where("oldest_unpaid_due_date < ?", today).Scan(&agreements).Error
	return agreements, err
}

// CountOpenAgreementsByCollector omits collectors who have none.
func (tx *Tx) CountOpenAgreementsByCollector() (map[uuid.UUID]int, error) {
	return countByUser(tx.from(agreementsTable).Where(isOpenAgreement), "collector_id")
}

// CountOpenTasksByAssignee omits assignees who have none.
func (tx *Tx) CountOpenTasksByAssignee() (map[uuid.UUID]int, error) {
	return countByUser(tx.from(tasksTable).Where("status = 'open'"), "assignee_id")
}

// CountOpenReviews returns the number of review items that need a decision.
func (tx *Tx) CountOpenReviews() (count int64, err error) {
	err = tx.from(reviewsTable).Where("resolved_at IS NULL").Count(&count).Error
	return count, err
}

// CountUnconfirmedHandovers returns the number of handovers that an Admin has yet to count.
func (tx *Tx) CountUnconfirmedHandovers() (count int64, err error) {
	err = tx.from(handoversTable).Where("confirmed_at IS NULL").Count(&count).Error
	return count, err
}

func countByUser(query *gorm.DB, userColumn string) (map[uuid.UUID]int, error) {
	var rows []struct {
		UserID   uuid.UUID
		RowCount int
	}
	err := query.Select(userColumn + " AS user_id, count(*) AS row_count").Group(userColumn).Scan(&rows).Error
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.UserID] = row.RowCount
	}
	return counts, err
}
