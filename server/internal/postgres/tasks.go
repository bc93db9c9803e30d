package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const tasksTable = "tasks"

type taskRow struct {
	SyncedRow
	AssigneeID        uuid.UUID
	FormerAssigneeIDs []uuid.UUID `gorm:"column:former_assignee_ids;serializer:json"`
	CreatedBy         uuid.UUID
	CustomerID        *uuid.UUID
	Type              string
	Status            domain.TaskStatus
	DueDate           domain.Date
	Texts             []byte
	DoneAt            *time.Time
}

func (tx *Tx) encodeTask(task *domain.Task) (taskRow, error) {
	texts, err := tx.encryptJSON(task.TaskTexts)
	return taskRow{
		SyncedRow: tx.newSyncedRow(task.ID, 0), AssigneeID: task.AssigneeID, FormerAssigneeIDs: task.FormerAssigneeIDs,
		CreatedBy: task.CreatedBy, CustomerID: task.CustomerID, Type: task.Type, Status: task.Status,
		DueDate: task.DueDate, Texts: texts, DoneAt: task.DoneAt,
	}, err
}

func (tx *Tx) decodeTask(row *taskRow) (domain.Task, error) {
	task := domain.Task{
		ID: row.ID, AssigneeID: row.AssigneeID, FormerAssigneeIDs: row.FormerAssigneeIDs,
		CreatedBy: row.CreatedBy, CustomerID: row.CustomerID, Type: row.Type, Status: row.Status,
		DueDate: row.DueDate, DoneAt: toUTC(row.DoneAt),
	}
	err := tx.decryptJSON(row.Texts, &task.TaskTexts)
	return task, err
}

// SaveTasks inserts or overwrites tasks.
func (tx *Tx) SaveTasks(tasks []domain.Task) error {
	query := tx.upsertInto(tasksTable,
		"assignee_id", "former_assignee_ids", "customer_id", "type", "status", "due_date", "texts", "done_at")
	return insertRecords(query, tasks, tx.encodeTask)
}

// FindTasks returns those of ids that exist.
func (tx *Tx) FindTasks(ids []uuid.UUID) (map[uuid.UUID]domain.Task, error) {
	return findRecordsByID(tx, tasksTable, ids, tx.decodeTask)
}

// ListTasks returns tasks by due date. A nil assigneeID or status matches every task.
func (tx *Tx) ListTasks(assigneeID *uuid.UUID, status *domain.TaskStatus) ([]domain.Task, error) {
	query := tx.from(tasksTable).Order("due_date, id")
	query = whereIfSet(query, "assignee_id = ?", assigneeID)
	query = whereIfSet(query, "status = ?", status)
	return findRecords(query, tx.decodeTask)
}
