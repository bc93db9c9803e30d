package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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
