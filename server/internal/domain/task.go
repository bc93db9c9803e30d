package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// TaskStatus is the state of a Task.
type TaskStatus string

// The values of TaskStatus.
const (
	TaskOpen      TaskStatus = "open"
	TaskDone      TaskStatus = "done"
	TaskCancelled TaskStatus = "cancelled"
)

// TaskTexts holds the free text, which can name a customer and is stored as one encrypted value.
type TaskTexts struct {
	Title    string `json:"title"`
	Note     string `json:"note,omitempty"`
	DoneNote string `json:"doneNote,omitempty"`
}

// Task is work that an Admin assigns to a user.
type Task struct {
	ID         uuid.UUID
	AssigneeID uuid.UUID
	// FormerAssigneeIDs are the users whose phones must remove the task.
	FormerAssigneeIDs []uuid.UUID
	CreatedBy         uuid.UUID
	CustomerID        *uuid.UUID
	Type              string
	Status            TaskStatus
	DueDate           Date
	TaskTexts
	DoneAt *time.Time
}

// SetAssignee moves the task to assigneeID and remembers the previous assignee.
func (t *Task) SetAssignee(assigneeID uuid.UUID) {
	if t.AssigneeID != uuid.Nil && t.AssigneeID != assigneeID && !slices.Contains(t.FormerAssigneeIDs, t.AssigneeID) {
		t.FormerAssigneeIDs = append(t.FormerAssigneeIDs, t.AssigneeID)
	}
	t.AssigneeID = assigneeID
}

// SetStatus keeps DoneAt and DoneNote consistent with status.
func (t *Task) SetStatus(status TaskStatus, changedAt time.Time) {
	switch {
	case status != TaskDone:
		t.DoneAt, t.DoneNote = nil, ""
	case t.Status != TaskDone:
		t.DoneAt = &changedAt
	}
	t.Status = status
}
