package service

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/document"
	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// RenderAgreementPDF returns an agreement to print and sign.
func (s *Service) RenderAgreementPDF(ctx context.Context, actor domain.Actor, id uuid.UUID) ([]byte, error) {
	var firm domain.Firm
	var agreement domain.Agreement
	var customer domain.Customer
	err := s.read(ctx, actor, func(tx *postgres.Tx) (err error) {
		firm = tx.Firm
		if agreement, err = tx.GetAgreement(id); err != nil {
			return err
		}
		customer, err = tx.GetCustomer(agreement.CustomerID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return document.RenderAgreement(firm, customer, &agreement)
}

// RenderStatementPDF returns a customer's agreements and payments as of today.
func (s *Service) RenderStatementPDF(ctx context.Context, actor domain.Actor, customerID uuid.UUID) ([]byte, error) {
	var firm domain.Firm
	var customer domain.Customer
	var histories []document.AgreementHistory
	err := s.read(ctx, actor, func(tx *postgres.Tx) (err error) {
		firm = tx.Firm
		if customer, err = tx.GetCustomer(customerID); err != nil {
			return err
		}
		histories, err = listAgreementHistories(tx, customerID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return document.RenderStatement(firm, customer, histories, domain.DateOf(s.now()))
}

// listAgreementHistories leaves out a sale entered by mistake, unless money was received on it.
func listAgreementHistories(tx *postgres.Tx, customerID uuid.UUID) ([]document.AgreementHistory, error) {
	agreements, err := tx.ListCustomerAgreements(customerID)
	if err != nil {
		return nil, err
	}
	paymentsByAgreement, err := tx.ListAgreementPayments(agreements...)
	if err != nil {
		return nil, err
	}
	var histories []document.AgreementHistory
	for _, agreement := range agreements {
		payments := paymentsByAgreement[agreement.ID]
		if agreement.CancelOutcome == domain.CancelMistake && len(payments) == 0 {
			continue
		}
		slices.SortStableFunc(payments, func(left, right domain.Payment) int { return cmp.Compare(left.CountedDate, right.CountedDate) })
		histories = append(histories, document.AgreementHistory{Agreement: &agreement, Payments: payments})
	}
	return histories, nil
}
