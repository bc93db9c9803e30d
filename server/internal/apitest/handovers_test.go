package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kakra/server/internal/apitest"
)

func (f *saleFixture) declareHandover(declaredPesewas int64) apitest.Item {
	handover := f.NewHandover(declaredPesewas)
	f.worker.PushAccepted(handover)
	return handover
}

func (f *saleFixture) confirmHandover(handover apitest.Item, body apitest.Object) *apitest.Response {
	return f.admin.Post("/handovers/"+handover.RecordID.String()+"/confirm", body)
}

func TestPushHandover_LeavesCashHeldUntilConfirmed(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.declareHandover(20_000)

	assert.EqualValues(t, 20_000, fixture.getWorkerCashHeld())
}

func TestConfirmHandover_ShortfallCarriesForward(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	handover := fixture.declareHandover(20_000)
	cursor := getLatestCursor(fixture.worker)

	fixture.confirmHandover(handover, apitest.Object{"countedPesewas": 18_500}).RequireStatus(http.StatusNoContent)

	actual := fixture.worker.Pull(cursor).Changes
	assert.Equal(t, new(int64(18_500)), (*actual.Handovers)[0].CountedPesewas)
	assert.EqualValues(t, 1500, *actual.CashHeldPesewas)
}

func TestConfirmHandover_RefusesASecondCount(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	handover := fixture.declareHandover(20_000)
	fixture.confirmHandover(handover, apitest.Object{"countedPesewas": 0}).RequireStatus(http.StatusNoContent)

	fixture.confirmHandover(handover, apitest.Object{"countedPesewas": 20_000}).RequireError(http.StatusConflict, "already_confirmed")
}

func TestPushHandover_RepeatKeepsTheConfirmation(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	handover := fixture.declareHandover(20_000)
	fixture.confirmHandover(handover, apitest.Object{"countedPesewas": 0}).RequireStatus(http.StatusNoContent)

	actual := *fixture.worker.PushAccepted(handover.WithNewID()).Handovers

	assert.Equal(t, new(int64(0)), actual[0].CountedPesewas)
}

func TestConfirmHandover_RejectsAMissingOrNegativeCount(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	handover := fixture.declareHandover(20_000)

	for _, body := range []apitest.Object{{}, {"countedPesewas": -1}} {
		fixture.confirmHandover(handover, body).RequireError(http.StatusBadRequest, "validation_failed")
	}
}
