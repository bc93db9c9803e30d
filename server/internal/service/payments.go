package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// VoidPayment takes a payment out of its agreement's ledger and closes its review items. The payment stays in the trail.
func (s *Service) VoidPayment(ctx context.Context, actor domain.Actor, id uuid.UUID, reason string) error {
	reason, err := domain.RequireText("reason", reason)
	if err != nil {
		return err
	}
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		return s.voidPayment(tx, actor, id, reason)
	})
}

func (s *Service) voidPayment(tx *postgres.Tx, actor domain.Actor, id uuid.UUID, reason string) error {
	voided, err := tx.GetPayment(id)
	if err != nil {
		return err
	}
	if voided.VoidedAt != nil {
		return domain.NewError(domain.CodeAlreadyVoided, "payment %s is already voided", id)
	}
	agreement, err := tx.GetAgreement(voided.AgreementID)
	if err != nil {
		return err
	}
	customer, err := tx.GetCustomer(voided.CustomerID)
	if err != nil {
		return err
	}
	voided.VoidedAt, voided.VoidReason = new(s.now()), reason
	changes := domain.AuditChanges{}.Add("amountPesewas", voided.AmountPesewas).Add("receiptNo", voided.ReceiptNo).Add("reason", reason)
	entry := domain.NewAuditEntry(actor, domain.AuditPaymentVoided, id, customer.FullName, changes, s.now())
	void := func(_ *domain.Agreement, payments []domain.Payment) []domain.Payment {
		index := slices.IndexFunc(payments, func(payment domain.Payment) bool { return payment.CreatedNumber == voided.CreatedNumber })
		payments[index] = voided
		return payments
	}
	return runSteps(
		func() error { return saveLedgerEdit(tx, []domain.Agreement{agreement}, void) },
		func() error { return tx.VoidPayment(&voided) },
		func() error { return closePaymentReviews(tx, actor, &voided) },
		func() error { return tx.InsertAuditEntries(entry) },
	)
}

func closePaymentReviews(tx *postgres.Tx, actor domain.Actor, voided *domain.Payment) error {
	reviews, err := tx.ListOpenRecordReviews(voided.ID)
	if err != nil {
		return err
	}
	// A rejected item with the same id stands for other money than the stored payment.
	reviews = slices.DeleteFunc(reviews, func(review domain.Review) bool { return review.RejectedItem != nil })
	for index := range reviews {
		reviews[index].Resolve(domain.ResolutionVoid, voided.VoidReason, &actor.UserID, *voided.VoidedAt)
	}
	return tx.SaveReviews(reviews)
}
