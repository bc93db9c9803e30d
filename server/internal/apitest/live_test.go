package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

const changedMessage = `{"type":"changed"}`

func TestLive_Reaches1000ConnectionsOnTwoInstances(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instances := []*apitest.Instance{deployment.StartInstance(), deployment.StartInstance()}
	admin := instances[0].CreateFirm().Admin
	connections := make([]*apitest.LiveConnection, 1000)
	for index := range connections {
		connections[index] = admin.Via(instances[index%2].Server).OpenLive()
	}

	createInvite(admin)

	for _, connection := range connections {
		require.JSONEq(t, changedMessage, connection.ReadMessage())
	}
}

func TestLive_NotifiesAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	instance := apitest.NewDeployment(t).StartInstance()
	connection := instance.CreateFirm().Admin.OpenLive()

	apitest.WaitUntil(t, "the listener is terminated", func() bool {
		var terminatedCount int
		require.NoError(t, instance.SQL.QueryRow(`SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND state = 'idle' AND query = 'LISTEN kakra'`).Scan(&terminatedCount))
		return terminatedCount > 0
	})

	assert.JSONEq(t, changedMessage, connection.ReadMessage())
}

func TestLive_ClosesWhenUserIsSignedOutOnAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	firm := deployment.StartInstance().CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")
	connection := worker.Via(deployment.StartInstance().Server).OpenLive()

	signOutUser(firm.Admin, worker)

	connection.RequireClose()
}

func TestLive_ClosesWhenUserIsDeactivated(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")
	connection := worker.OpenLive()

	setUserStatus(firm.Admin, worker, "deactivated").RequireStatus(http.StatusNoContent)

	connection.RequireClose()
}

func TestLive_ClosesAtShutdown(t *testing.T) {
	t.Parallel()
	instance := apitest.NewDeployment(t).StartInstance()
	connection := instance.CreateFirm().Admin.OpenLive()

	instance.Stop()

	connection.RequireClose()
}
