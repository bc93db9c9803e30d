package service

import (
	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const agreementPageSize = 1000

// ledgerEdit changes an agreement or its payments, and returns the payments as they now are.
type ledgerEdit func(agreement *domain.Agreement, payments []domain.Payment) []domain.Payment

// editLedgers applies edit to each of agreements in place and recomputes it from all of its payments. It stores the
// new ledger states and collectors, and adds the difference to figures, which the caller stores.
// previousGraceDays is the setting with which the stored figures were computed.
func editLedgers(
	tx *postgres.Tx, agreements []domain.Agreement, previousGraceDays int, figures domain.DailyFigures, edit ledgerEdit,
) error {
	payments, err := tx.ListLedgerPayments(agreements)
	if err != nil {
		return err
	}
	for index := range agreements {
		agreement := &agreements[index]
		figures.SubtractAgreement(agreement, payments[index], previousGraceDays)
		recomputeAgreement(agreement, edit(agreement, payments[index]), tx.Firm.GraceDays, figures)
	}
	return tx.UpdateAgreements(agreements)
}

// saveLedgerEdit applies edit to agreements and stores the daily figures too.
func saveLedgerEdit(tx *postgres.Tx, agreements []domain.Agreement, edit ledgerEdit) error {
	figures := domain.DailyFigures{}
	if err := editLedgers(tx, agreements, tx.Firm.GraceDays, figures, edit); err != nil {
		return err
	}
	return tx.AddDailyFigures(figures)
}

// recomputeAgreement sets the agreement's ledger state from all of its payments, and adds it to figures.
func recomputeAgreement(agreement *domain.Agreement, payments []domain.Payment, graceDays int, figures domain.DailyFigures) {
	agreement.Ledger = domain.ComputeLedger(agreement, payments, graceDays)
	figures.AddAgreement(agreement, payments, graceDays)
}

// forEachAgreementPage visits all of the firm's agreements without holding them in memory together.
func forEachAgreementPage(tx *postgres.Tx, visit func(agreements []domain.Agreement) error) error {
	for afterID := uuid.Nil; ; {
		agreements, err := tx.ListAgreementsAfter(afterID, agreementPageSize)
		if err != nil || len(agreements) == 0 {
			return err
		}
		afterID = agreements[len(agreements)-1].ID
		if err := visit(agreements); err != nil {
			return err
		}
	}
}
