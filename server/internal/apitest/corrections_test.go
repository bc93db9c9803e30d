package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestVoidPayment_ReopensTheAgreementAndKeepsThePayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(20_000)

	fixture.voidPayment(fixture.pushPayment(100_000)).RequireStatus(http.StatusNoContent)

	actual := fixture.getSale()
	assert.Equal(t, api.AgreementStatusActive, actual.Status)
	assert.EqualValues(t, 100_000, actual.BalancePesewas)
	assert.Equal(t, new("Entered twice"), actual.Payments[1].VoidReason)
	assert.EqualValues(t, 40_000, fixture.getWorkerCashHeld())
}

func TestVoidPayment_RefusesASecondVoid(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(1000)
	fixture.voidPayment(payment).RequireStatus(http.StatusNoContent)

	fixture.voidPayment(payment).RequireError(http.StatusConflict, "already_voided")
}

func TestVoidPayment_ClosesItsReviewItems(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(130_000)
	fixture.worker.PushAccepted(fixture.NewVoidRequest(payment.RecordID))

	fixture.voidPayment(payment).RequireStatus(http.StatusNoContent)

	assert.Empty(t, fixture.listOpenReviews())
}

func TestCorrections_RequireAReason(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	voidPath := "/payments/" + fixture.pushPayment(1000).RecordID.String() + "/void"

	for _, body := range []apitest.Object{{}, {"reason": " \n"}} {
		fixture.admin.Post(voidPath, body).RequireError(http.StatusBadRequest, "validation_failed")
		fixture.cancelSale(body).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestCancelAgreement_OnlyAMistakeRemovesTheDeposit(t *testing.T) {
	t.Parallel()
	for outcome, expected := range map[string]int64{"mistake": 1000, "returned": 21_000, "repossessed": 21_000, "written_off": 21_000} {
		t.Run(outcome, func(t *testing.T) {
			t.Parallel()
			fixture := newSaleFixture(t)
			fixture.pushPayment(1000)

			fixture.cancelSale(apitest.Object{"reason": "Agreed", "outcome": outcome}).RequireStatus(http.StatusNoContent)

			assert.Equal(t, api.AgreementStatusCancelled, fixture.getSale().Status)
			assert.Equal(t, expected, fixture.getWorkerCashHeld())
		})
	}
}

func TestCancelAgreement_RefusesASecondCancellation(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.cancelSale(apitest.Object{"reason": "Returned"}).RequireStatus(http.StatusNoContent)

	fixture.cancelSale(apitest.Object{"reason": "Typo", "outcome": "mistake"}).RequireError(http.StatusConflict, "already_cancelled")
}

func TestCancelAgreement_RepossessionNeedsACourtOrderFromHalfPaid(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		paymentPesewas int64
		reference      string
		expected       int
	}{
		"under half":             {49_999, "", http.StatusNoContent},
		"half":                   {50_000, " ", http.StatusBadRequest},
		"half, with a reference": {50_000, "A2/114/27", http.StatusNoContent},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newSaleFixture(t)
			fixture.pushPayment(testCase.paymentPesewas)

			actual := fixture.cancelSale(apitest.Object{"reason": "Arrears", "outcome": "repossessed", "courtOrderReference": testCase.reference})

			actual.RequireStatus(testCase.expected)
		})
	}
}

func (f *saleFixture) assignCollector(collectorID uuid.UUID, agreementIDs ...uuid.UUID) *apitest.Response {
	return f.admin.Post("/collector-assignments", apitest.Object{"collectorId": collectorID, "agreementIds": agreementIDs})
}

func TestAssignCollector_LeavesPastPaymentsWithTheirReceiver(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(1000)

	fixture.assignCollector(fixture.admin.UserID, fixture.sale.RecordID, fixture.sale.RecordID).RequireStatus(http.StatusNoContent)

	actual := fixture.getSale()
	assert.Equal(t, fixture.admin.UserID, actual.CollectorID)
	assert.Equal(t, fixture.worker.UserID, actual.Payments[0].AgentID)
	assert.EqualValues(t, 21_000, fixture.getWorkerCashHeld())
}

func TestAssignCollector_MovesNothingWhenAnAgreementIsUnknown(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.assignCollector(fixture.admin.UserID, fixture.sale.RecordID, uuid.New()).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, fixture.worker.UserID, fixture.getSale().CollectorID)
}

func TestAssignCollector_RefusesADeactivatedCollector(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.deactivateWorker()

	fixture.assignCollector(fixture.worker.UserID, fixture.sale.RecordID).RequireError(http.StatusBadRequest, "validation_failed")
}
