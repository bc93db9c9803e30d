package domain

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// AuditAction names what an AuditEntry records.
type AuditAction string

// The values of AuditAction.
const (
	AuditPaymentVoided      AuditAction = "payment_voided"
	AuditAgreementCancelled AuditAction = "agreement_cancelled"
	AuditCollectorChanged   AuditAction = "collector_changed"
	AuditCustomerEdited     AuditAction = "customer_edited"
	AuditProductEdited      AuditAction = "product_edited"
	AuditRoleChanged        AuditAction = "role_changed"
	AuditStatusChanged      AuditAction = "status_changed"
	AuditUserSignedOut      AuditAction = "user_signed_out"
	AuditResetCodeIssued    AuditAction = "reset_code_issued"
	AuditFirmEdited         AuditAction = "firm_edited"
	AuditReviewResolved     AuditAction = "review_resolved"
	AuditHandoverConfirmed  AuditAction = "handover_confirmed"
	AuditAgreementsImported AuditAction = "agreements_imported"
	AuditDataExported       AuditAction = "data_exported"
)

// AuditChange is the old and new value of one field. Field is the API's name, so a name ending in Pesewas is an amount.
type AuditChange struct {
	Field    string `json:"field"`
	OldValue string `json:"oldValue,omitempty"`
	NewValue string `json:"newValue,omitempty"`
}

// AuditChanges lists the fields of one AuditEntry.
type AuditChanges []AuditChange

// Compare appends a change when the printed forms of oldValue and newValue differ.
func (c AuditChanges) Compare(field string, oldValue, newValue any) AuditChanges {
	change := AuditChange{Field: field, OldValue: fmt.Sprint(oldValue), NewValue: fmt.Sprint(newValue)}
	if change.OldValue == change.NewValue {
		return c
	}
	return append(c, change)
}

// Add appends a value that has no old value, unless it is empty.
func (c AuditChanges) Add(field string, value any) AuditChanges {
	return c.Compare(field, "", value)
}

// AuditEntry is one row of the append-only audit log.
type AuditEntry struct {
	ID          uuid.UUID
	Action      AuditAction
	ActorID     uuid.UUID
	ActorName   string
	SubjectID   *uuid.UUID
	SubjectName string
	Changes     AuditChanges
	CreatedAt   time.Time
}

// NewAuditEntry builds an entry. subjectID is uuid.Nil for an action without a subject record.
func NewAuditEntry(
	actor Actor, action AuditAction, subjectID uuid.UUID, subjectName string, changes AuditChanges, now time.Time,
) AuditEntry {
	entry := AuditEntry{
		ID: uuid.New(), Action: action, ActorID: actor.UserID, ActorName: actor.Name,
		SubjectName: subjectName, Changes: changes, CreatedAt: now,
	}
	if subjectID != uuid.Nil {
		entry.SubjectID = &subjectID
	}
	return entry
}
