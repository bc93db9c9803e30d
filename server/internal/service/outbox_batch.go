package service

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// outboxBatch reads every record that its items name, applies the items in memory, and writes each table once.
// The number of statements under the firm's lock therefore does not depend on the number of items.
type outboxBatch struct {
	tx            *postgres.Tx
	actor         domain.Actor
	now           time.Time
	isClockSkewed bool

	receipts     recordSet[domain.OutboxReceipt]
	users        recordSet[domain.User]
	products     recordSet[domain.Product]
	customers    recordSet[domain.Customer]
	agreements   recordSet[domain.Agreement]
	payments     recordSet[domain.Payment]
	interactions recordSet[domain.Interaction]
	tasks        recordSet[domain.Task]
	handovers    recordSet[domain.Handover]
	reviews      recordSet[domain.Review]

	// The ledger states in agreements do not include newPayments until saveLedgers.
	newAgreementIDs map[uuid.UUID]bool
	newPayments     map[uuid.UUID][]domain.Payment
	// references are the items' mobile money references; usedReferences has those already taken, in upper case.
	references     []string
	usedReferences map[string]bool
	auditEntries   []domain.AuditEntry
}

func newOutboxBatch(actor domain.Actor, items []domain.DecodedItem, now time.Time) *outboxBatch {
	batch := &outboxBatch{
		actor: actor, now: now,
		newAgreementIDs: map[uuid.UUID]bool{}, newPayments: map[uuid.UUID][]domain.Payment{}, usedReferences: map[string]bool{},
	}
	for index := range items {
		batch.requestRecords(&items[index])
	}
	return batch
}

func (b *outboxBatch) requestRecords(item *domain.DecodedItem) {
	b.receipts.request(item.ID)
	b.reviews.request(item.GetReviewID(b.actor.UserID), item.GetConflictReviewID())
	switch payload := item.Value.(type) {
	case *domain.PaymentPayload:
		b.payments.request(item.RecordID)
		b.agreements.request(payload.AgreementID)
		if payload.Method == domain.MethodMomo && payload.Reference != "" {
			b.references = append(b.references, payload.Reference)
		}
	case *domain.AgreementPayload:
		b.agreements.request(item.RecordID)
		b.customers.request(payload.CustomerID)
		b.products.request(payload.ProductID)
	case *domain.CustomerPayload, *domain.CustomerUpdatePayload:
		b.customers.request(item.RecordID)
	case *domain.InteractionPayload:
		b.interactions.request(item.RecordID)
		b.customers.request(payload.CustomerID)
		b.agreements.request(listIfSet(payload.AgreementID)...)
	case *domain.ProductPayload, *domain.ProductUpdatePayload:
		b.products.request(item.RecordID)
	case *domain.TaskPayload:
		b.tasks.request(item.RecordID)
		b.users.request(payload.AssigneeID)
		b.customers.request(listIfSet(payload.GetCustomerID())...)
	case *domain.TaskUpdatePayload:
		b.tasks.request(item.RecordID)
		b.users.request(listIfSet(payload.AssigneeID)...)
		b.customers.request(listIfSet(payload.GetCustomerID())...)
	case *domain.HandoverPayload:
		b.handovers.request(item.RecordID)
	case *domain.VoidRequestPayload:
		b.reviews.request(item.RecordID)
		b.payments.request(payload.PaymentID)
	}
}

func (b *outboxBatch) load(tx *postgres.Tx) error {
	b.tx = tx
	return runSteps(
		func() error { return b.receipts.load(tx.FindOutboxReceipts) },
		func() error { return b.users.load(tx.FindUsers) },
		func() error { return b.products.load(tx.FindProducts) },
		func() error { return b.customers.load(tx.FindCustomers) },
		func() error { return b.agreements.load(tx.FindAgreements) },
		func() error { return b.payments.load(tx.FindPayments) },
		func() error { return b.interactions.load(tx.FindInteractions) },
		func() error { return b.tasks.load(tx.FindTasks) },
		func() error { return b.handovers.load(tx.FindHandovers) },
		func() error { return b.reviews.load(tx.FindReviews) },
		b.loadUsedReferences,
	)
}

// save writes the tables in the order of their foreign keys.
func (b *outboxBatch) save() error {
	return runSteps(
		func() error { return b.tx.SaveProducts(b.products.listChanged()) },
		func() error { return b.tx.SaveCustomers(b.customers.listChanged()) },
		b.saveLedgers,
		func() error { return b.tx.InsertInteractions(b.interactions.listChanged()) },
		func() error { return b.tx.SaveTasks(b.tasks.listChanged()) },
		func() error { return b.tx.SaveHandovers(b.handovers.listChanged()) },
		func() error { return b.tx.SaveReviews(b.reviews.listChanged()) },
		func() error { return b.tx.InsertAuditEntries(b.auditEntries...) },
		func() error { return b.tx.InsertOutboxReceipts(b.receipts.listChanged()) },
	)
}

func (b *outboxBatch) addToResponse(item *domain.DecodedItem) {
	switch item.Entity {
	case domain.EntityPayment:
		payment, _ := b.payments.get(item.RecordID)
		b.payments.addToResponse(payment.ID)
		b.agreements.addToResponse(payment.AgreementID)
	case domain.EntityAgreement:
		b.agreements.addToResponse(item.RecordID)
	case domain.EntityCustomer:
		b.customers.addToResponse(item.RecordID)
	case domain.EntityInteraction:
		b.interactions.addToResponse(item.RecordID)
	case domain.EntityProduct:
		b.products.addToResponse(item.RecordID)
	case domain.EntityTask:
		b.tasks.addToResponse(item.RecordID)
	case domain.EntityHandover:
		b.handovers.addToResponse(item.RecordID)
	case domain.EntityVoidRequest:
		b.reviews.addToResponse(item.RecordID)
	}
}

func (b *outboxBatch) listChanges() domain.Changes {
	return domain.Changes{
		Products:     b.products.listReturned(),
		Customers:    b.customers.listReturned(),
		Agreements:   b.agreements.listReturned(),
		Payments:     b.payments.listReturned(),
		Interactions: b.interactions.listReturned(),
		Tasks:        b.tasks.listReturned(),
		Handovers:    b.handovers.listReturned(),
		VoidRequests: b.reviews.listReturned(),
	}
}

// auditEdit records nothing for an edit that changed no value.
func (b *outboxBatch) auditEdit(action domain.AuditAction, id uuid.UUID, name string, changes domain.AuditChanges) {
	if len(changes) > 0 {
		b.auditEntries = append(b.auditEntries, domain.NewAuditEntry(b.actor, action, id, name, changes, b.now))
	}
}
