package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func (f *saleFixture) assignTask(assignee *apitest.Client) apitest.Item {
	task := f.NewTask(assignee.UserID).With(apitest.Object{"customerId": f.customer.RecordID})
	f.admin.Put("/tasks/"+task.RecordID.String(), task.Payload).RequireStatus(http.StatusOK)
	return task
}

func (f *saleFixture) newCompletion(task apitest.Item) apitest.Item {
	return f.NewUpdate(task, apitest.Object{"status": "done", "doneNote": "Paid in full"})
}

func listTasks(client *apitest.Client, query string) []api.Task {
	return apitest.Decode[api.TaskList](client.Get("/tasks" + query)).Items
}

func TestPushTask_WorkerCompletesOwnTaskOffline(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.assignTask(fixture.admin)
	completion := fixture.newCompletion(fixture.assignTask(fixture.worker))
	fixture.Clock.Advance(time.Hour)

	fixture.worker.PushAccepted(completion)

	actual := listTasks(fixture.admin, "?status=done")
	require.Len(t, actual, 1)
	assert.Equal(t, new("Paid in full"), actual[0].DoneNote)
	assert.Equal(t, &completion.CreatedAt, actual[0].DoneAt)
}

func TestPushTask_WorkerMayDoNothingElse(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.assignTask(fixture.worker)

	for _, item := range []apitest.Item{
		fixture.NewTask(fixture.worker.UserID),
		fixture.NewUpdate(task, apitest.Object{"status": "cancelled"}),
		fixture.newCompletion(task).With(apitest.Object{"title": "Rest"}),
		fixture.newCompletion(fixture.assignTask(fixture.admin)),
	} {
		fixture.worker.PushRejected(item, "forbidden")
	}
}

func TestPushTask_CompletionAfterReassignmentChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.assignTask(fixture.worker)
	fixture.admin.PushAccepted(fixture.NewUpdate(task, apitest.Object{"assigneeId": fixture.admin.UserID}))

	actual := fixture.worker.PushAccepted(fixture.newCompletion(task))

	assert.Equal(t, &[]uuid.UUID{task.RecordID}, actual.RemovedTaskIds)
	assert.Len(t, listTasks(fixture.admin, "?status=open"), 1)
}

func TestPushTask_ReopeningClearsTheCompletion(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.assignTask(fixture.worker)
	expected := listTasks(fixture.admin, "")
	fixture.worker.PushAccepted(fixture.newCompletion(task))

	actual := fixture.admin.PushAccepted(fixture.NewUpdate(task, apitest.Object{"status": "open"}))

	assert.Equal(t, expected, *actual.Tasks)
}

func TestPushTask_EmptyCustomerIDClearsTheCustomer(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.assignTask(fixture.worker)

	fixture.admin.PushAccepted(fixture.NewUpdate(task, apitest.Object{"customerId": ""}))

	assert.Nil(t, listTasks(fixture.admin, "")[0].CustomerID)
}

func TestPutTask_AnotherFirmsAssigneeIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.NewTask(fixture.CreateFirm().Admin.UserID)

	actual := fixture.admin.Put("/tasks/"+task.RecordID.String(), task.Payload).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, new("assigneeId"), actual.Field)
}

func TestListTasks_WorkerSeesOnlyOwn(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.assignTask(fixture.admin)
	expected := fixture.assignTask(fixture.worker)

	actual := listTasks(fixture.worker, "")

	require.Len(t, actual, 1)
	assert.Equal(t, expected.RecordID, actual[0].ID)
}
