package domain

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// SyncTable is a position in the order in which a first sync sends the tables.
type SyncTable int

// The tables up to SyncAgreements make the app usable. The history follows.
const (
	SyncProducts SyncTable = iota
	SyncTasks
	SyncHandovers
	SyncVoidRequests
	SyncCustomers
	SyncAgreements
	SyncPayments
	SyncInteractions
	SyncTableCount
)

// FirstSync is the position within a first sync.
type FirstSync struct {
	Table SyncTable
	// AfterID is the last record sent from Table, or uuid.Nil.
	AfterID    uuid.UUID
	SentCount  int
	TotalCount int
}

// IsInHistory reports whether every record that the app needs to be usable has been sent.
func (f *FirstSync) IsInHistory() bool {
	return f.Table > SyncAgreements
}

// Cursor is a phone's position in its firm's changes.
type Cursor struct {
	Epoch int64
	Role  Role
	// ChangeNumber is the last change delivered. During a first sync it is the change at which that sync began.
	ChangeNumber int64
	FirstSync    *FirstSync
}

// SyncPage is the response to one pull.
type SyncPage struct {
	Cursor  Cursor
	HasMore bool
	IsReset bool
	Changes Changes
	// Progress is set on every page of a first sync, the last included.
	Progress *FirstSync
}

const cursorSeparator = "."

// String encodes the cursor as epoch.role.changeNumber, followed in a first sync by .table.afterId.sent.total.
func (c Cursor) String() string {
	parts := []string{strconv.FormatInt(c.Epoch, 10), string(c.Role), strconv.FormatInt(c.ChangeNumber, 10)}
	if first := c.FirstSync; first != nil {
		parts = append(parts,
			strconv.Itoa(int(first.Table)), first.AfterID.String(), strconv.Itoa(first.SentCount), strconv.Itoa(first.TotalCount))
	}
	return strings.Join(parts, cursorSeparator)
}

// ParseCursor reverses Cursor.String.
func ParseCursor(text string) (Cursor, error) {
	var cursor Cursor
	var first FirstSync
	var afterID string
	// A missing or malformed part fails the comparison with text below.
	_, _ = fmt.Sscan(strings.ReplaceAll(text, cursorSeparator, " "),
		&cursor.Epoch, &cursor.Role, &cursor.ChangeNumber, &first.Table, &afterID, &first.SentCount, &first.TotalCount)
	if id, err := uuid.Parse(afterID); err == nil {
		first.AfterID = id
		cursor.FirstSync = &first
	}
	isInRange := cursor.ChangeNumber >= 0 && first.Table >= 0 && first.Table < SyncTableCount
	if !isInRange || cursor.String() != text {
		return Cursor{}, NewValidationError("since", "since must be a cursor from an earlier response")
	}
	return cursor, nil
}
