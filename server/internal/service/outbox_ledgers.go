package service

import (
	"slices"

	"kakra/server/internal/domain"
)

// saveLedgers stores the new agreements and payments, with the ledger states and daily figures that follow from them.
// Only an agreement that received a payment out of date order needs its earlier payments.
func (b *outboxBatch) saveLedgers() error {
	graceDays := b.tx.Firm.GraceDays
	figures := domain.DailyFigures{}
	var created, appended, reordered []domain.Agreement
	for _, agreement := range b.agreements.listChanged() {
		newPayments := b.newPayments[agreement.ID]
		switch {
		case b.newAgreementIDs[agreement.ID]:
			recomputeAgreement(&agreement, newPayments, graceDays, figures)
			created = append(created, agreement)
		case agreement.CanAppend(newPayments):
			agreement.AppendPayments(newPayments, graceDays, figures)
			appended = append(appended, agreement)
		default:
			reordered = append(reordered, agreement)
		}
	}
	err := editLedgers(b.tx, reordered, graceDays, figures, func(agreement *domain.Agreement, payments []domain.Payment) []domain.Payment {
		return append(payments, b.newPayments[agreement.ID]...)
	})
	if err != nil {
		return err
	}
	for _, agreement := range slices.Concat(created, appended, reordered) {
		b.agreements.put(agreement.ID, agreement)
	}
	return runSteps(
		func() error { return b.tx.InsertAgreements(created) },
		func() error { return b.tx.UpdateAgreements(appended) },
		func() error { return b.tx.InsertPayments(b.payments.listChanged()) },
		func() error { return b.tx.AddDailyFigures(figures) },
	)
}
