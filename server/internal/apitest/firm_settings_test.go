package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestUpdateFirm_KeepsAbsentFields(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	actual := apitest.Decode[api.Firm](admin.Put("/firm", apitest.Object{"phone": "0322021234"}))

	assert.Equal(t, "Adom Electricals", actual.Name)
	assert.Equal(t, 7, actual.GraceDays)
}

func TestUpdateFirm_ReachesWorkersInTheNextPull(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cursor := getLatestCursor(fixture.worker)

	fixture.admin.Put("/firm", apitest.Object{"phone": "+233 32 202 1234"}).RequireStatus(http.StatusOK)

	assert.Equal(t, new("0322021234"), fixture.worker.Pull(cursor).Changes.Firm.Phone)
}

func TestUpdateFirm_GraceDaysRecomputesAgreements(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.setDate(time.March, 18)
	fixture.pushPayment(20_000)
	cursor := getLatestCursor(fixture.worker)

	fixture.admin.Put("/firm", apitest.Object{"graceDays": 0}).RequireStatus(http.StatusOK)

	actual := *fixture.worker.Pull(cursor).Changes.Agreements
	assert.Equal(t, "2027-04-16", actual[0].DelinquentFromDate.String())
	assert.Equal(t, new(0.0), apitest.Decode[api.Analytics](fixture.admin.Get("/analytics")).OnTimeRate)
}

func TestUpdateFirm_RejectsInvalidSettings(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	for field, value := range (apitest.Object{"name": " ", "phone": "12", "graceDays": 91}) {
		actual := admin.Put("/firm", apitest.Object{field: value}).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, &field, actual.Field)
	}
}
