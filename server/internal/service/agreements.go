package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// AgreementDetail is an agreement with its payments, and the date on which its statuses are derived.
type AgreementDetail struct {
	Agreement domain.Agreement
	Payments  []domain.Payment
	Today     domain.Date
}

// GetAgreement returns an agreement with its payments in the order received.
func (s *Service) GetAgreement(ctx context.Context, actor domain.Actor, id uuid.UUID) (detail AgreementDetail, err error) {
	err = s.read(ctx, actor, func(tx *postgres.Tx) error {
		agreement, err := tx.GetAgreement(id)
		if err != nil {
			return err
		}
		payments, err := tx.ListAgreementPayments(agreement)
		detail = AgreementDetail{Agreement: agreement, Payments: payments[id], Today: domain.DateOf(s.now())}
		return err
	})
	domain.RedactPayments(detail.Payments, actor)
	return detail, err
}

// CancelAgreement ends an agreement. Its payments stay collected; the outcome mistake removes its deposit.
func (s *Service) CancelAgreement(ctx context.Context, actor domain.Actor, id uuid.UUID, cancellation domain.Cancellation) error {
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		stored, err := tx.GetAgreement(id)
		if err != nil {
			return err
		}
		cancelled := stored
		if err := cancelled.Cancel(cancellation, s.now()); err != nil {
			return err
		}
		customer, err := tx.GetCustomer(stored.CustomerID)
		if err != nil {
			return err
		}
		entry := domain.NewAuditEntry(actor, domain.AuditAgreementCancelled, id, customer.FullName, domain.AuditChanges{}.
			Add("productName", stored.ProductName).
			Add("balancePesewas", stored.BalancePesewas).
			Add("outcome", cancelled.CancelOutcome).
			Add("reason", cancelled.CancelReason).
			Add("courtOrderReference", cancelled.CourtOrderReference), s.now())
		cancel := func(agreement *domain.Agreement, payments []domain.Payment) []domain.Payment {
			*agreement = cancelled
			return payments
		}
		return runSteps(
			func() error { return saveLedgerEdit(tx, []domain.Agreement{stored}, cancel) },
			func() error { return tx.CancelAgreement(&cancelled) },
			func() error { return tx.InsertAuditEntries(entry) },
		)
	})
}

// AssignCollector moves agreements to an active user, all or none. Past payments stay with whoever received them.
func (s *Service) AssignCollector(ctx context.Context, actor domain.Actor, collectorID uuid.UUID, agreementIDs []uuid.UUID) error {
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		users, err := tx.FindUsers([]uuid.UUID{collectorID})
		if err != nil {
			return err
		}
		collector, exists := users[collectorID]
		if !exists {
			return domain.NewNotFoundError("collectorId")
		}
		if collector.DeactivatedAt != nil {
			return domain.NewValidationError("collectorId", "collectorId must be an active user")
		}
		agreements, err := getAgreements(tx, agreementIDs)
		if err != nil {
			return err
		}
		agreements = slices.DeleteFunc(agreements, func(agreement domain.Agreement) bool { return agreement.CollectorID == collectorID })
		if err := s.auditCollectorChanges(tx, actor, agreements, collector); err != nil {
			return err
		}
		return saveLedgerEdit(tx, agreements, func(agreement *domain.Agreement, payments []domain.Payment) []domain.Payment {
			agreement.CollectorID = collectorID
			return payments
		})
	})
}

// getAgreements returns each of ids once, or a not_found Error if any is unknown.
func getAgreements(tx *postgres.Tx, ids []uuid.UUID) ([]domain.Agreement, error) {
	var agreements recordSet[domain.Agreement]
	agreements.request(ids...)
	if err := agreements.load(tx.FindAgreements); err != nil {
		return nil, err
	}
	var uniqueIDs orderedIDs
	for _, id := range ids {
		if !agreements.has(id) {
			return nil, domain.NewNotFoundError("agreementIds")
		}
		uniqueIDs.add(id)
	}
	return agreements.list(uniqueIDs), nil
}

func (s *Service) auditCollectorChanges(tx *postgres.Tx, actor domain.Actor, agreements []domain.Agreement, collector domain.User) error {
	userNames, err := getUserNames(tx)
	if err != nil {
		return err
	}
	customers, err := tx.FindCustomers(collectIDs(agreements, func(agreement *domain.Agreement) uuid.UUID { return agreement.CustomerID }))
	if err != nil {
		return err
	}
	entries := make([]domain.AuditEntry, len(agreements))
	for index, agreement := range agreements {
		changes := domain.AuditChanges{{Field: "collector", OldValue: userNames[agreement.CollectorID], NewValue: collector.Name}}
		customerName := customers[agreement.CustomerID].FullName
		entries[index] = domain.NewAuditEntry(actor, domain.AuditCollectorChanged, agreement.ID, customerName, changes, s.now())
	}
	return tx.InsertAuditEntries(entries...)
}
