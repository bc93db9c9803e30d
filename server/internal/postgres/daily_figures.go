package postgres

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

const dailyFiguresTable = "daily_figures"

type dailyFiguresRow struct {
	domain.FiguresKey
	domain.Figures
}

var figureColumns = []struct {
	name     string
	getValue func(*dailyFiguresRow) int64
}{
	{"payment_count", func(row *dailyFiguresRow) int64 { return row.PaymentCount }},
	{"cash_pesewas", func(row *dailyFiguresRow) int64 { return row.CashPesewas }},
	{"momo_pesewas", func(row *dailyFiguresRow) int64 { return row.MomoPesewas }},
	{"void_count", func(row *dailyFiguresRow) int64 { return row.VoidCount }},
	{"voided_pesewas", func(row *dailyFiguresRow) int64 { return row.VoidedPesewas }},
	{"sale_count", func(row *dailyFiguresRow) int64 { return row.SaleCount }},
	{"sales_pesewas", func(row *dailyFiguresRow) int64 { return row.SalesPesewas }},
	{"cash_deposit_pesewas", func(row *dailyFiguresRow) int64 { return row.CashDepositPesewas }},
	{"momo_deposit_pesewas", func(row *dailyFiguresRow) int64 { return row.MomoDepositPesewas }},
	{"handed_over_pesewas", func(row *dailyFiguresRow) int64 { return row.HandedOverPesewas }},
	{"due_count", func(row *dailyFiguresRow) int64 { return row.DueCount }},
	{"on_time_count", func(row *dailyFiguresRow) int64 { return row.OnTimeCount }},
	{"unpaid_pesewas", func(row *dailyFiguresRow) int64 { return row.UnpaidPesewas }},
	{"open_delta", func(row *dailyFiguresRow) int64 { return row.OpenDelta }},
	{"delinquent_delta", func(row *dailyFiguresRow) int64 { return row.DelinquentDelta }},
}

var (
	figureSums = joinFigureColumns("coalesce(sum(%[1]s), 0)::bigint AS %[1]s")

	addFiguresStatement = `
		INSERT INTO daily_figures (firm_id, user_id, date, ` + joinFigureColumns("%s") + `)
		SELECT ?, * FROM unnest(?::uuid[], ?::date[]` + strings.Repeat(", ?::bigint[]", len(figureColumns)) + `)
		ON CONFLICT (firm_id, user_id, date) DO UPDATE SET ` + joinFigureColumns("%[1]s = daily_figures.%[1]s + excluded.%[1]s")
)

// joinFigureColumns applies format to each column's name and joins the results with commas.
func joinFigureColumns(format string) string {
	expressions := make([]string, len(figureColumns))
	for index, column := range figureColumns {
		expressions[index] = fmt.Sprintf(format, column.name)
	}
	return strings.Join(expressions, ", ")
}

// AddDailyFigures adds changes to the stored figures.
func (tx *Tx) AddDailyFigures(changes domain.DailyFigures) error {
	var rows []dailyFiguresRow
	for key, figures := range changes {
		if *figures != (domain.Figures{}) {
			rows = append(rows, dailyFiguresRow{FiguresKey: key, Figures: *figures})
		}
	}
	if len(rows) == 0 {
		return nil
	}
	arguments := []any{
		tx.Firm.ID,
		toColumnArray(rows, func(row *dailyFiguresRow) [16]byte { return row.UserID }),
		toColumnArray(rows, func(row *dailyFiguresRow) domain.Date { return row.Date }),
	}
	for _, column := range figureColumns {
		arguments = append(arguments, toColumnArray(rows, column.getValue))
	}
	return tx.db.Exec(addFiguresStatement, arguments...).Error
}

// GetCashHeld returns the cash that a user has received and not handed over.
func (tx *Tx) GetCashHeld(userID uuid.UUID) (int64, error) {
	var figures domain.Figures
	err := tx.filterFigures(domain.FiguresFilter{UserID: &userID}).Select(`
		coalesce(sum(cash_pesewas), 0)::bigint AS cash_pesewas,
		coalesce(sum(cash_deposit_pesewas), 0)::bigint AS cash_deposit_pesewas,
		coalesce(sum(handed_over_pesewas), 0)::bigint AS handed_over_pesewas`).Scan(&figures).Error
	return figures.CashHeldPesewas(), err
}

// ListDailyFigures returns every stored row. A row of zeros means the same as a missing row.
func (tx *Tx) ListDailyFigures() (domain.DailyFigures, error) {
	return findDailyFigures(tx.from(dailyFiguresTable))
}

// ListUnpaidFigures returns the rows with an unpaid amount, with only that figure set.
func (tx *Tx) ListUnpaidFigures(filter domain.FiguresFilter) (domain.DailyFigures, error) {
	return findDailyFigures(tx.filterFigures(filter).Select("user_id, date, unpaid_pesewas").Where("unpaid_pesewas > 0"))
}

// SumFigures returns the total of the rows that match filter.
func (tx *Tx) SumFigures(filter domain.FiguresFilter) (figures domain.Figures, err error) {
	err = tx.filterFigures(filter).Select(figureSums).Scan(&figures).Error
	return figures, err
}

// SumFiguresByUser returns each user's total of the rows that match filter.
func (tx *Tx) SumFiguresByUser(filter domain.FiguresFilter) (map[uuid.UUID]domain.Figures, error) {
	return sumFiguresBy(tx.filterFigures(filter), "user_id", func(key domain.FiguresKey) uuid.UUID { return key.UserID })
}

// SumFiguresByDate returns each date's total of the rows that match filter.
func (tx *Tx) SumFiguresByDate(filter domain.FiguresFilter) (map[domain.Date]domain.Figures, error) {
	return sumFiguresBy(tx.filterFigures(filter), "date", func(key domain.FiguresKey) domain.Date { return key.Date })
}

func (tx *Tx) filterFigures(filter domain.FiguresFilter) *gorm.DB {
	query := tx.from(dailyFiguresTable)
	query = whereIfSet(query, "user_id = ?", filter.UserID)
	query = whereIfSet(query, "date >= ?", filter.From)
	return whereIfSet(query, "date <= ?", filter.To)
}

func findDailyFigures(query *gorm.DB) (domain.DailyFigures, error) {
	var rows []dailyFiguresRow
	err := query.Find(&rows).Error
	figures := make(domain.DailyFigures, len(rows))
	for index := range rows {
		figures[rows[index].FiguresKey] = &rows[index].Figures
	}
	return figures, err
}

func sumFiguresBy[Key comparable](query *gorm.DB, column string, getKey func(domain.FiguresKey) Key) (map[Key]domain.Figures, error) {
	var rows []dailyFiguresRow
	err := query.Select(column + ", " + figureSums).Group(column).Scan(&rows).Error
	sums := make(map[Key]domain.Figures, len(rows))
	for _, row := range rows {
		sums[getKey(row.FiguresKey)] = row.Figures
	}
	return sums, err
}
