package postgres

import (
	"fmt"
	"iter"

	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

const fetchSize = 2000

// IterateCustomers reads every customer, oldest first.
func (tx *Tx) IterateCustomers() iter.Seq2[domain.Customer, error] {
	return iterateRecords(tx, "customers_cursor", tx.from(customersTable).Order("created_at, id"), tx.decodeCustomer)
}

// IterateAgreements reads every agreement, oldest sale first.
func (tx *Tx) IterateAgreements() iter.Seq2[domain.Agreement, error] {
	return iterateRecords(tx, "agreements_cursor", tx.from(agreementsTable).Order("sale_date, created_number"), tx.decodeAgreement)
}

// IteratePayments reads the payments counted between from and to, oldest first. A nil date is no limit.
func (tx *Tx) IteratePayments(from, to *domain.Date) iter.Seq2[domain.Payment, error] {
	query := tx.from(paymentsTable).Order("counted_date, recorded_at, created_number")
	query = whereIfSet(query, "counted_date >= ?", from)
	query = whereIfSet(query, "counted_date <= ?", to)
	return iterateRecords(tx, "payments_cursor", query, tx.decodePayment)
}

// iterateRecords reads query through a server-side cursor, so that memory does not grow with the
// result. The cursor lasts until the transaction ends, so cursorName can be used once in it.
func iterateRecords[Row, Record any](
	tx *Tx, cursorName string, query *gorm.DB, decode func(*Row) (Record, error),
) iter.Seq2[Record, error] {
	return func(yield func(Record, error) bool) {
		err := tx.db.Exec("DECLARE "+cursorName+" NO SCROLL CURSOR FOR ?", query).Error
		for hasMore := true; hasMore && err == nil; {
			var records []Record
			records, err = findRecords(tx.db.Raw(fmt.Sprintf("FETCH %d FROM %s", fetchSize, cursorName)), decode)
			for _, record := range records {
				if !yield(record, nil) {
					return
				}
			}
			hasMore = len(records) == fetchSize
		}
		if err != nil {
			var missing Record
			yield(missing, fmt.Errorf("read %s: %w", cursorName, err))
		}
	}
}
