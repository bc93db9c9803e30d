package service

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// ListTasks returns the firm's tasks, or a worker's own, by due date. A nil status matches every task.
func (s *Service) ListTasks(ctx context.Context, actor domain.Actor, status *domain.TaskStatus) (tasks []domain.Task, err error) {
	assigneeID := &actor.UserID
	if actor.IsAdmin() {
		assigneeID = nil
	}
	err = s.read(ctx, actor, func(tx *postgres.Tx) error {
		tasks, err = tx.ListTasks(assigneeID, status)
		return err
	})
	return tasks, err
}

// PutTask creates or edits a task from a domain.TaskPayload.
func (s *Service) PutTask(ctx context.Context, actor domain.Actor, id uuid.UUID, payload json.RawMessage) (domain.Task, error) {
	batch, err := s.applyRouteItem(ctx, actor, domain.EntityTask, id, payload)
	task, _ := batch.tasks.get(id)
	return task, err
}

// putTask creates the task, or edits the fields that payload has.
func (b *outboxBatch) putTask(item *domain.DecodedItem, payload *domain.TaskPayload) error {
	if err := b.actor.RequireAdmin(); err != nil {
		return err
	}
	task, exists := b.tasks.get(item.RecordID)
	if !exists {
		task = domain.Task{ID: item.RecordID, CreatedBy: b.actor.UserID, Status: domain.TaskOpen}
	}
	return b.editTask(task, item, &domain.TaskUpdatePayload{
		AssigneeID: &payload.AssigneeID, Title: &payload.Title, Type: &payload.Type, DueDate: payload.DueDate,
		TaskOptions: payload.TaskOptions,
	})
}

func (b *outboxBatch) updateTask(item *domain.DecodedItem, payload *domain.TaskUpdatePayload) error {
	task, exists := b.tasks.get(item.RecordID)
	switch {
	case !exists:
		return domain.NewNotFoundError("recordId")
	case b.actor.IsAdmin():
		return b.editTask(task, item, payload)
	case !payload.IsCompletion():
		return domain.NewError(domain.CodeForbidden, "a worker may send only status done and doneNote")
	case task.AssigneeID == b.actor.UserID:
		return b.editTask(task, item, payload)
	case slices.Contains(task.FormerAssigneeIDs, b.actor.UserID):
		// The task was reassigned while the phone was offline. The worker has nothing to correct, so the item is accepted.
		return nil
	default:
		return domain.NewError(domain.CodeForbidden, "task %s is assigned to another user", task.ID)
	}
}

func (b *outboxBatch) editTask(task domain.Task, item *domain.DecodedItem, payload *domain.TaskUpdatePayload) error {
	if payload.AssigneeID != nil {
		if !b.users.has(*payload.AssigneeID) {
			return domain.NewNotFoundError("assigneeId")
		}
		task.SetAssignee(*payload.AssigneeID)
	}
	if payload.CustomerID != nil {
		task.CustomerID = payload.GetCustomerID()
		if task.CustomerID != nil && !b.customers.has(*task.CustomerID) {
			return domain.NewNotFoundError("customerId")
		}
	}
	assignIfSet(&task.Title, payload.Title)
	assignIfSet(&task.Type, payload.Type)
	assignIfSet(&task.DueDate, payload.DueDate)
	assignIfSet(&task.Note, payload.Note)
	assignIfSet(&task.DoneNote, payload.DoneNote)
	if payload.Status != nil {
		task.SetStatus(*payload.Status, domain.EarlierTime(item.RecordedAt, b.now))
	}
	b.tasks.put(task.ID, task)
	return nil
}
