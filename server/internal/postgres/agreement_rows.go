package postgres

import (
	"errors"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const agreementsTable = "agreements"

type agreementRow struct {
	SyncedRow
	domain.Terms
	domain.Ledger
	CustomerID          uuid.UUID
	ProductID           uuid.UUID
	ProductName         string
	AgentID             uuid.UUID
	CollectorID         uuid.UUID
	DepositMethod       domain.PaymentMethod
	DepositReceiptNo    string
	SaleDate            domain.Date
	TotalPayablePesewas int64
	OpeningPaidPesewas  *int64
	SerialNumber        string
	Guarantor           []byte
	CreatedAt           time.Time
	ReceivedAt          time.Time
	CancelledAt         *time.Time
	CancelOutcome       domain.CancelOutcome
	CancelDetails       []byte
	CreatedNumber       int64
}

type guarantorValue struct {
	Name  string `json:"name,omitempty"`
	Phone string `json:"phone,omitempty"`
}

type cancelDetailsValue struct {
	Reason              string `json:"reason"`
	CourtOrderReference string `json:"courtOrderReference,omitempty"`
}

func (tx *Tx) encryptCancelDetails(agreement *domain.Agreement) ([]byte, error) {
	return encryptUnlessZero(tx, cancelDetailsValue{
		Reason: agreement.CancelReason, CourtOrderReference: agreement.CourtOrderReference,
	})
}

func (tx *Tx) encodeAgreement(agreement *domain.Agreement) (agreementRow, error) {
	guarantor, guarantorErr := encryptUnlessZero(tx, guarantorValue{Name: agreement.GuarantorName, Phone: agreement.GuarantorPhone})
	cancelDetails, cancelErr := tx.encryptCancelDetails(agreement)
	synced := tx.newSyncedRow(agreement.ID, agreement.CreatedNumber)
	return agreementRow{
		SyncedRow:           synced,
		Terms:               agreement.Terms,
		Ledger:              agreement.Ledger,
		CustomerID:          agreement.CustomerID,
		ProductID:           agreement.ProductID,
		ProductName:         agreement.ProductName,
		AgentID:             agreement.AgentID,
		CollectorID:         agreement.CollectorID,
		DepositMethod:       agreement.DepositMethod,
		DepositReceiptNo:    agreement.DepositReceiptNo,
		SaleDate:            agreement.SaleDate,
		TotalPayablePesewas: domain.BuildSchedule(agreement.Terms).TotalPayablePesewas,
		OpeningPaidPesewas:  agreement.OpeningPaidPesewas,
		SerialNumber:        agreement.SerialNumber,
		Guarantor:           guarantor,
		CreatedAt:           agreement.CreatedAt,
		ReceivedAt:          agreement.ReceivedAt,
		CancelledAt:         agreement.CancelledAt,
		CancelOutcome:       agreement.CancelOutcome,
		CancelDetails:       cancelDetails,
		CreatedNumber:       synced.ChangeNumber,
	}, errors.Join(guarantorErr, cancelErr)
}

func (tx *Tx) decodeAgreement(row *agreementRow) (domain.Agreement, error) {
	var guarantor guarantorValue
	var cancelDetails cancelDetailsValue
	err := errors.Join(tx.decryptJSON(row.Guarantor, &guarantor), tx.decryptJSON(row.CancelDetails, &cancelDetails))
	return domain.Agreement{
		ID:                  row.ID,
		Terms:               row.Terms,
		Ledger:              row.Ledger,
		CustomerID:          row.CustomerID,
		ProductID:           row.ProductID,
		ProductName:         row.ProductName,
		AgentID:             row.AgentID,
		CollectorID:         row.CollectorID,
		DepositMethod:       row.DepositMethod,
		DepositReceiptNo:    row.DepositReceiptNo,
		SerialNumber:        row.SerialNumber,
		GuarantorName:       guarantor.Name,
		GuarantorPhone:      guarantor.Phone,
		OpeningPaidPesewas:  row.OpeningPaidPesewas,
		SaleDate:            row.SaleDate,
		CreatedAt:           row.CreatedAt.UTC(),
		ReceivedAt:          row.ReceivedAt.UTC(),
		CreatedNumber:       row.CreatedNumber,
		CancelledAt:         toUTC(row.CancelledAt),
		CancelReason:        cancelDetails.Reason,
		CancelOutcome:       row.CancelOutcome,
		CourtOrderReference: cancelDetails.CourtOrderReference,
	}, err
}

// toUTC undoes the driver's conversion to the process's time zone.
func toUTC(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC())
}
