package postgres

import (
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

// ListAgreementPayments returns the payments of each agreement by its id, in the order received, voided ones included.
func (tx *Tx) ListAgreementPayments(agreements ...domain.Agreement) (map[uuid.UUID][]domain.Payment, error) {
	payments, err := findRecords(tx.selectAgreementPayments("payment.*", agreements), tx.decodePayment)
	paymentsByAgreement := make(map[uuid.UUID][]domain.Payment, len(agreements))
	for _, payment := range payments {
		paymentsByAgreement[payment.AgreementID] = append(paymentsByAgreement[payment.AgreementID], payment)
	}
	return paymentsByAgreement, err
}

// ListLedgerPayments returns the payments of agreements[index] at the same index. They have only the fields that
// the ledger and the daily figures use, since a push reads them while it holds the firm's lock.
func (tx *Tx) ListLedgerPayments(agreements []domain.Agreement) (payments [][]domain.Payment, err error) {
	payments = make([][]domain.Payment, len(agreements))
	if len(agreements) == 0 {
		return payments, nil
	}
	const columns = "ordinality - 1, created_number, agent_id, amount_pesewas, method, counted_date, voided_at"
	rows, err := tx.selectAgreementPayments(columns, agreements).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	var index int
	var payment domain.Payment
	var voidedAt sql.NullTime
	for rows.Next() {
		err := rows.Scan(
			&index, &payment.CreatedNumber, &payment.AgentID, &payment.AmountPesewas,
			(*string)(&payment.Method), &payment.CountedDate, &voidedAt,
		)
		if err != nil {
			return nil, err
		}
		payment.VoidedAt = nil
		if voidedAt.Valid {
			payment.VoidedAt = new(voidedAt.Time)
		}
		payments[index] = append(payments[index], payment)
	}
	return payments, rows.Err()
}

func (tx *Tx) selectAgreementPayments(columns string, agreements []domain.Agreement) *gorm.DB {
	return tx.db.Raw(`
		SELECT `+columns+`
		FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS agreement (customer_id, id), LATERAL (
			SELECT * FROM payments
			WHERE firm_id = ? AND customer_id = agreement.customer_id AND agreement_id = agreement.id
			ORDER BY created_number
		) AS payment`,
		toColumnArray(agreements, func(a *domain.Agreement) [16]byte { return a.CustomerID }),
		toColumnArray(agreements, func(a *domain.Agreement) [16]byte { return a.ID }),
		tx.Firm.ID,
	)
}
