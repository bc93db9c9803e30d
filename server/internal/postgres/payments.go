package postgres

import (
	"errors"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const paymentsTable = "payments"

type paymentRow struct {
	SyncedRow
	CustomerID    uuid.UUID
	AgreementID   uuid.UUID
	AgentID       uuid.UUID
	AmountPesewas int64
	Method        domain.PaymentMethod
	Reference     string
	ReceiptNo     string
	Location      []byte
	RecordedAt    time.Time
	CountedDate   domain.Date
	ReceivedAt    time.Time
	VoidedAt      *time.Time
	VoidReason    []byte
	CreatedNumber int64
}

func (tx *Tx) encodePayment(payment *domain.Payment) (paymentRow, error) {
	location, err := encryptUnlessZero(tx, payment.Location)
	synced := tx.newSyncedRow(payment.ID, payment.CreatedNumber)
	return paymentRow{
		SyncedRow: synced, CustomerID: payment.CustomerID, AgreementID: payment.AgreementID, AgentID: payment.AgentID,
		AmountPesewas: payment.AmountPesewas, Method: payment.Method, Reference: payment.Reference,
		ReceiptNo: payment.ReceiptNo, Location: location,
		RecordedAt: payment.RecordedAt, CountedDate: payment.CountedDate, ReceivedAt: payment.ReceivedAt,
		CreatedNumber: synced.ChangeNumber,
	}, err
}

func (tx *Tx) decodePayment(row *paymentRow) (domain.Payment, error) {
	voidReason, err := tx.decrypt(row.VoidReason)
	payment := domain.Payment{
		ID: row.ID, CustomerID: row.CustomerID, AgreementID: row.AgreementID, AgentID: row.AgentID,
		AmountPesewas: row.AmountPesewas, Method: row.Method, Reference: row.Reference, ReceiptNo: row.ReceiptNo,
		RecordedAt: row.RecordedAt.UTC(), CountedDate: row.CountedDate, ReceivedAt: row.ReceivedAt.UTC(),
		VoidedAt: toUTC(row.VoidedAt), VoidReason: voidReason, CreatedNumber: row.CreatedNumber,
	}
	err = errors.Join(err, tx.decryptJSON(row.Location, &payment.Location))
	return payment, err
}

// InsertPayments stores new payments. The caller updates their agreements and the daily figures.
func (tx *Tx) InsertPayments(payments []domain.Payment) error {
	rows, err := convertAll(payments, tx.encodePayment)
	if err != nil || len(rows) == 0 {
		return err
	}
	// Arrays keep this one prepared statement for any number of rows, and encode faster than GORM's list of values.
	return tx.db.Exec(`
		INSERT INTO payments (
			firm_id, id, customer_id, agreement_id, agent_id, amount_pesewas, method, reference, receipt_no,
			location, recorded_at, counted_date, received_at, created_number, change_number
		)
		SELECT ?, * FROM unnest(
			?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[], ?::bigint[], ?::text[], ?::text[], ?::text[],
			?::bytea[], ?::timestamptz[], ?::date[], ?::timestamptz[], ?::bigint[], ?::bigint[]
		)`,
		tx.Firm.ID,
		toColumnArray(rows, func(row *paymentRow) [16]byte { return row.ID }),
		toColumnArray(rows, func(row *paymentRow) [16]byte { return row.CustomerID }),
		toColumnArray(rows, func(row *paymentRow) [16]byte { return row.AgreementID }),
		toColumnArray(rows, func(row *paymentRow) [16]byte { return row.AgentID }),
		toColumnArray(rows, func(row *paymentRow) int64 { return row.AmountPesewas }),
		toColumnArray(rows, func(row *paymentRow) string { return string(row.Method) }),
		toColumnArray(rows, func(row *paymentRow) string { return row.Reference }),
		toColumnArray(rows, func(row *paymentRow) string { return row.ReceiptNo }),
		toColumnArray(rows, func(row *paymentRow) []byte { return row.Location }),
		toColumnArray(rows, func(row *paymentRow) time.Time { return row.RecordedAt }),
		toColumnArray(rows, func(row *paymentRow) time.Time { return row.CountedDate.Time() }),
		toColumnArray(rows, func(row *paymentRow) time.Time { return row.ReceivedAt }),
		toColumnArray(rows, func(row *paymentRow) int64 { return row.CreatedNumber }),
		toColumnArray(rows, func(row *paymentRow) int64 { return row.ChangeNumber }),
	).Error
}

// VoidPayment stores the void of payment, the only update that the table's trigger allows.
func (tx *Tx) VoidPayment(payment *domain.Payment) error {
	return tx.from(paymentsTable).Where("id = ?", payment.ID).Updates(map[string]any{
		"voided_at": payment.VoidedAt, "void_reason": tx.encrypt(payment.VoidReason), "change_number": tx.NextChangeNumber(),
	}).Error
}

// GetPayment returns a not_found Error for an unknown id.
func (tx *Tx) GetPayment(id uuid.UUID) (domain.Payment, error) {
	return getRecord(tx, paymentsTable, id, tx.decodePayment)
}

// FindPayments returns those of ids that exist.
func (tx *Tx) FindPayments(ids []uuid.UUID) (map[uuid.UUID]domain.Payment, error) {
	return findRecordsByID(tx, paymentsTable, ids, tx.decodePayment)
}

// FindUsedReferences returns those of references that a mobile money payment has, ignoring case and voided payments.
func (tx *Tx) FindUsedReferences(references []string) (usedReferences []string, err error) {
	if len(references) == 0 {
		return nil, nil
	}
	err = tx.db.Raw(`
		SELECT candidate FROM unnest(?::text[]) AS candidate, LATERAL (
			SELECT FROM payments
			WHERE firm_id = ? AND upper(reference) = upper(candidate) AND method = 'momo' AND reference <> '' AND voided_at IS NULL
			LIMIT 1
		) AS payment`,
		toColumnArray(references, func(reference *string) string { return *reference }), tx.Firm.ID,
	).Scan(&usedReferences).Error
	return usedReferences, err
}
