package apitest_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestPullChanges_WorkerReceivesOnlyOwnContactDetails(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := map[string]*string{}
	for _, user := range *fixture.worker.Pull("").Changes.Users {
		actual[user.Name] = user.Email
	}

	assert.Equal(t, map[string]*string{"Ama Owusu": nil, "Kofi Mensah": &fixture.worker.Email}, actual)
}

func TestPaymentCoordinates_ReachOnlyTheirAuthorAndAdmins(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	colleague := fixture.firm.AddWorker("Esi Appiah")
	fixture.worker.PushAccepted(fixture.newPayment(1000).With(apitest.Object{"lat": 6.6884801, "lng": -1.6244301}))

	for client, expected := range map[*apitest.Client]*float64{fixture.admin: new(6.6884801), fixture.worker: new(6.6884801), colleague: nil} {
		detail := apitest.Decode[api.AgreementDetail](client.Get("/agreements/" + fixture.sale.RecordID.String()))
		assert.Equal(t, expected, detail.Payments[0].Lat, client.Actor.Name)
		assert.Equal(t, expected, (*client.Pull("").Changes.Payments)[0].Lat, client.Actor.Name)
	}
}

func TestPullChanges_WorkerReceivesNoColleaguesTasksHandoversOrVoidRequests(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	colleague := fixture.firm.AddWorker("Esi Appiah")
	laterCursor := getLatestCursor(colleague)
	fixture.admin.PushAccepted(fixture.NewTask(fixture.worker.UserID))
	fixture.worker.PushAccepted(fixture.NewHandover(1000), fixture.NewVoidRequest(fixture.pushPayment(1000).RecordID))

	for _, cursor := range []string{"", laterCursor} {
		actual := colleague.Pull(cursor).Changes

		assert.Len(t, *actual.Payments, 1)
		assert.Nil(t, actual.Tasks)
		assert.Nil(t, actual.RemovedTaskIds)
		assert.Nil(t, actual.Handovers)
		assert.Nil(t, actual.VoidRequests)
		assert.Zero(t, *actual.CashHeldPesewas)
	}
}

func TestPullChanges_ReassignedTaskIsRemovedFromFormerAssignee(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	task := fixture.NewTask(fixture.worker.UserID)
	fixture.admin.PushAccepted(task)
	cursor := getLatestCursor(fixture.worker)
	fixture.admin.PushAccepted(fixture.NewUpdate(task, apitest.Object{"assigneeId": fixture.admin.UserID}))

	actual := fixture.worker.Pull(cursor).Changes

	assert.Nil(t, actual.Tasks)
	assert.Equal(t, &[]uuid.UUID{task.RecordID}, actual.RemovedTaskIds)
}
