package httpapi

import (
	"context"
	"encoding/json"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListTasks implements GET /tasks.
func (h *Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	status := request.Params.Status
	if status != nil && !status.Valid() {
		return nil, domain.NewValidationError("status", "status must be one of: open done cancelled")
	}
	tasks, err := h.service.ListTasks(ctx, getActor(ctx), (*domain.TaskStatus)(status))
	return api.ListTasks200JSONResponse{Items: convertList(tasks, toTask)}, err
}

// PutTask implements PUT /tasks/{id}.
func (h *Handler) PutTask(ctx context.Context, request api.PutTaskRequestObject) (api.PutTaskResponseObject, error) {
	payload, err := json.Marshal(request.Body)
	if err != nil {
		return nil, err
	}
	task, err := h.service.PutTask(ctx, getActor(ctx), request.ID, payload)
	return api.PutTask200JSONResponse(toTask(task)), err
}

func toTask(task domain.Task) api.Task {
	return api.Task{
		ID: task.ID, AssigneeID: task.AssigneeID, CreatedBy: task.CreatedBy, CustomerID: task.CustomerID,
		Title: task.Title, Type: api.TaskType(task.Type), DueDate: toDate(task.DueDate), Note: omitZero(task.Note),
		Status: api.TaskStatus(task.Status), DoneNote: omitZero(task.DoneNote), DoneAt: task.DoneAt,
	}
}
