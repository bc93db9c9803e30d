package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const auditEntriesTable = "audit_entries"

type auditEntryRow struct {
	FirmID        uuid.UUID
	ID            uuid.UUID
	Action        domain.AuditAction
	ActorID       uuid.UUID
	ActorName     string
	SubjectID     *uuid.UUID
	Details       []byte
	CreatedAt     time.Time
	CreatedNumber int64
}

func (r auditEntryRow) getCreatedNumber() int64 {
	return r.CreatedNumber
}

type auditDetailsValue struct {
	SubjectName string              `json:"subjectName"`
	Changes     domain.AuditChanges `json:"changes"`
}

func (tx *Tx) encodeAuditEntry(entry *domain.AuditEntry) (auditEntryRow, error) {
	details, err := tx.encryptJSON(auditDetailsValue{SubjectName: entry.SubjectName, Changes: entry.Changes})
	return auditEntryRow{
		FirmID: tx.Firm.ID, ID: entry.ID, Action: entry.Action, ActorID: entry.ActorID, ActorName: entry.ActorName,
		SubjectID: entry.SubjectID, Details: details, CreatedAt: entry.CreatedAt, CreatedNumber: tx.NextChangeNumber(),
	}, err
}

func (tx *Tx) decodeAuditEntry(row *auditEntryRow) (domain.AuditEntry, error) {
	var details auditDetailsValue
	err := tx.decryptJSON(row.Details, &details)
	return domain.AuditEntry{
		ID: row.ID, Action: row.Action, ActorID: row.ActorID, ActorName: row.ActorName, SubjectID: row.SubjectID,
		SubjectName: details.SubjectName, Changes: details.Changes, CreatedAt: row.CreatedAt.UTC(),
	}, err
}

// InsertAuditEntries appends to the audit log. It needs a write transaction.
func (tx *Tx) InsertAuditEntries(entries ...domain.AuditEntry) error {
	return insertRecords(tx.db.Table(auditEntriesTable), entries, tx.encodeAuditEntry)
}

// ListAuditEntries returns one page of the audit log.
func (tx *Tx) ListAuditEntries(beforeNumber int64, limit int) (domain.Page[domain.AuditEntry], error) {
	return findPage(tx.from(auditEntriesTable), beforeNumber, limit, tx.decodeAuditEntry)
}
