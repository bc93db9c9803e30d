package postgres

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

const (
	dailyFiguresTable = "daily_figures"
	sumFormat         = "coalesce(sum(%[1]s), 0)::bigint AS %[1]s"
)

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
	figureSums = joinFigureColumns(sumFormat)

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
		toColumnArray(rows, func(row *dailyFiguresRow) time.Time { return row.Date.Time() }),
	}
	for _, column := range figureColumns {
		arguments = append(arguments, toColumnArray(rows, column.getValue))
	}
	return tx.db.Exec(addFiguresStatement, arguments...).Error
}

// GetCashHeld returns the cash that a user has received and not handed over.
func (tx *Tx) GetCashHeld(userID uuid.UUID) (int64, error) {
	figures, err := tx.sumColumns(domain.FiguresFilter{UserID: &userID}, "cash_pesewas", "cash_deposit_pesewas", "handed_over_pesewas")
	return figures.CashHeldPesewas(), err
}

// SumUnpaid returns the unpaid part of the instalments that match filter.
func (tx *Tx) SumUnpaid(filter domain.FiguresFilter) (int64, error) {
	figures, err := tx.sumColumns(filter, "unpaid_pesewas")
	return figures.UnpaidPesewas, err
}

// SumStatusDeltas returns the total of the rows that match filter, with only OpenDelta and DelinquentDelta set.
func (tx *Tx) SumStatusDeltas(filter domain.FiguresFilter) (domain.Figures, error) {
	return tx.sumColumns(filter, "open_delta", "delinquent_delta")
}

// ListDailyFigures returns every stored row. A row of zeros means the same as a missing row.
func (tx *Tx) ListDailyFigures() (domain.DailyFigures, error) {
	var rows []dailyFiguresRow
	err := tx.from(dailyFiguresTable).Find(&rows).Error
	figures := make(domain.DailyFigures, len(rows))
	for index := range rows {
		figures[rows[index].FiguresKey] = &rows[index].Figures
	}
	return figures, err
}

// ListUnpaidAmounts returns the amounts above 0 that match filter.
func (tx *Tx) ListUnpaidAmounts(filter domain.FiguresFilter) (amounts []domain.UnpaidAmount, err error) {
	err = tx.filterFigures(filter).Select("user_id, date, unpaid_pesewas").Where("unpaid_pesewas > 0").Scan(&amounts).Error
	return amounts, err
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

// sumColumns sets only the named figures. Over a firm's whole history that takes under half the time of SumFigures.
func (tx *Tx) sumColumns(filter domain.FiguresFilter, columnNames ...string) (figures domain.Figures, err error) {
	sums := make([]string, len(columnNames))
	for index, name := range columnNames {
		sums[index] = fmt.Sprintf(sumFormat, name)
	}
	err = tx.filterFigures(filter).Select(strings.Join(sums, ", ")).Scan(&figures).Error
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
