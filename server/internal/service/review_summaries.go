package service

import (
	"cmp"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// summarizeReviews adds to each review item the payment, agreement and names that it refers to.
func summarizeReviews(tx *postgres.Tx, reviews []domain.Review) ([]domain.ReviewSummary, error) {
	summaries := make([]domain.ReviewSummary, len(reviews))
	for index, review := range reviews {
		summaries[index].Review = review
	}
	for _, addDetails := range []func(*postgres.Tx, []domain.ReviewSummary) error{
		addReviewSubjects, addReviewAgreements, addReviewCustomers, addReviewUsers,
	} {
		if err := addDetails(tx, summaries); err != nil {
			return nil, err
		}
	}
	return summaries, nil
}

func addReviewSubjects(tx *postgres.Tx, summaries []domain.ReviewSummary) error {
	payments, err := tx.FindPayments(collectIDs(summaries, func(summary *domain.ReviewSummary) uuid.UUID { return summary.RecordID }))
	for index := range summaries {
		summary := &summaries[index]
		if summary.RejectedItem != nil {
			summary.Subject = summary.RejectedItem.Describe()
			continue
		}
		payment := payments[summary.RecordID]
		summary.Subject = domain.ReviewSubject{
			RecordedAt: payment.RecordedAt, AgreementID: payment.AgreementID, AmountPesewas: payment.AmountPesewas,
			Method: payment.Method, ReceiptNo: payment.ReceiptNo, Reference: payment.Reference,
		}
	}
	return err
}

// addReviewAgreements clears the id of an agreement that does not exist, since the app opens it by that id.
func addReviewAgreements(tx *postgres.Tx, summaries []domain.ReviewSummary) error {
	ids := collectIDs(summaries, func(summary *domain.ReviewSummary) uuid.UUID { return summary.Subject.AgreementID })
	agreements, err := tx.FindAgreements(ids)
	for index := range summaries {
		subject := &summaries[index].Subject
		agreement, exists := agreements[subject.AgreementID]
		subject.AgreementID = agreement.ID
		if exists {
			subject.CustomerID, subject.ProductName = agreement.CustomerID, agreement.ProductName
			subject.CreditPesewas = agreement.CreditPesewas()
		}
	}
	return err
}

// addReviewCustomers likewise clears the id of a customer who does not exist.
func addReviewCustomers(tx *postgres.Tx, summaries []domain.ReviewSummary) error {
	ids := collectIDs(summaries, func(summary *domain.ReviewSummary) uuid.UUID { return summary.Subject.CustomerID })
	customers, err := tx.FindCustomers(ids)
	for index := range summaries {
		subject := &summaries[index].Subject
		customer := customers[subject.CustomerID]
		subject.CustomerID, subject.CustomerName = customer.ID, cmp.Or(customer.FullName, subject.CustomerName)
	}
	return err
}

func addReviewUsers(tx *postgres.Tx, summaries []domain.ReviewSummary) error {
	names, err := getUserNames(tx)
	for index := range summaries {
		summary := &summaries[index]
		summary.AgentName = names[summary.AgentID]
		if summary.ResolvedBy != nil {
			summary.ResolvedByName = names[*summary.ResolvedBy]
		}
	}
	return err
}
