//go:build unix

package main_test

import (
	"bytes"
	"database/sql"
	"encoding/json"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

// pausedPush is a request of 50 payments of GHS 10.00, whose rows are inserted but not committed.
type pausedPush struct {
	items []apitest.Item
	// lock holds the request back until it is rolled back.
	lock *sql.Tx
	// status receives the response's status, or 0 for a dropped connection.
	status chan int
}

func (i *installation) startPausedPush() pausedPush {
	i.t.Helper()
	push := pausedPush{items: make([]apitest.Item, 50), status: make(chan int, 1)}
	for index := range push.items {
		push.items[index] = i.server.NewPayment(i.saleID, 1_000)
	}
	body, err := json.Marshal(apitest.Object{"items": push.items})
	require.NoError(i.t, err)

	// The receipts are a batch's last insert.
	push.lock, err = i.cluster.db.BeginTx(i.t.Context(), nil)
	require.NoError(i.t, err)
	_, err = push.lock.Exec(`LOCK TABLE outbox_receipts IN SHARE MODE`)
	require.NoError(i.t, err)
	go func(admin *apitest.Client) {
		defer close(push.status)
		if response, err := admin.TrySend(http.MethodPost, "/outbox", "application/json", bytes.NewReader(body)); err == nil {
			push.status <- response.Status
		}
	}(i.admin)

	apitest.WaitUntil(i.t, "the push waits for the lock", func() (isWaiting bool) {
		require.NoError(i.t, i.cluster.db.QueryRow(`SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted)`).Scan(&isWaiting))
		return isWaiting
	})
	return push
}

func (i *installation) waitForReadiness() {
	i.t.Helper()
	apitest.WaitUntil(i.t, "the server is ready", func() bool { return i.admin.Get("/readyz").Status == http.StatusOK })
}

func TestCrash_ServerKilledMidBatchAppliesTheRetryOnce(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	installation.pushPayment(20_000)
	push := installation.startPausedPush()

	installation.restartProcess()
	require.NoError(t, push.lock.Rollback())

	assert.Equal(t, int64(20_000), installation.getTotalPaid())
	installation.admin.PushAccepted(push.items...)
	assert.Equal(t, int64(70_000), installation.getTotalPaid())
	installation.cluster.runScript("kakra-server verify")
}

func TestCrash_PostgreSQLKilledMidBatchNeedsNoServerRestart(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	installation.pushPayment(20_000)
	push := installation.startPausedPush()

	installation.cluster.runScript(`pg_ctl restart --mode=immediate --log="$PGDATA.log"`)
	installation.waitForReadiness()

	assert.Equal(t, http.StatusServiceUnavailable, <-push.status)
	assert.Equal(t, int64(20_000), installation.getTotalPaid())
	installation.admin.PushAccepted(push.items...)
	assert.Equal(t, int64(70_000), installation.getTotalPaid())
	installation.cluster.runScript("kakra-server verify")
}

func TestCrash_StoppedPostgreSQLFailsEverythingButLiveness(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)

	installation.cluster.runScript("pg_ctl stop")

	installation.admin.Get("/healthz").RequireStatus(http.StatusOK)
	installation.admin.Get("/readyz").RequireError(http.StatusServiceUnavailable, "unavailable")
	installation.admin.Get("/sync").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestShutdown_FinishesTheRunningBatch(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	connection := installation.admin.OpenLive()
	push := installation.startPausedPush()

	require.NoError(t, installation.process.command.Process.Signal(syscall.SIGTERM))
	connection.RequireClose()
	require.NoError(t, push.lock.Rollback())

	assert.Equal(t, http.StatusOK, <-push.status)
	assert.NoError(t, installation.process.command.Wait())
}
