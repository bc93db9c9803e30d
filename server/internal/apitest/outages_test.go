package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

func TestOutage_SalesAndPaymentsNeedOnlyPostgreSQL(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	for _, dependency := range []*apitest.Proxy{deployment.Redis, deployment.SMTP, deployment.S3} {
		dependency.SetDown(true)
	}

	fixture := createFirmWithSale(deployment.StartInstance().Server)
	fixture.pushPayment(30_000)

	assert.Equal(t, int64(90_000), fixture.getSale().BalancePesewas)
	fixture.NewClient().Get("/readyz").RequireStatus(http.StatusOK)
}

func TestOutage_WriteTransactionHasIdleTimeout(t *testing.T) {
	t.Parallel()
	instance := apitest.NewDeployment(t).StartInstance()
	_, err := instance.SQL.Exec(`ALTER TABLE invites ADD idle_timeout text DEFAULT current_setting('idle_in_transaction_session_timeout')`)
	require.NoError(t, err)

	createInvite(instance.CreateFirm().Admin)

	var actual string
	require.NoError(t, instance.SQL.QueryRow(`SELECT idle_timeout FROM invites`).Scan(&actual))
	assert.Equal(t, "1min", actual)
}
