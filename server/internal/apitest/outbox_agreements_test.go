package apitest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestPushAgreement_ComputesTheSchedule(t *testing.T) {
	t.Parallel()

	actual := newSaleFixture(t).getSale()

	assert.EqualValues(t, 140_000, actual.TotalPayablePesewas)
	assert.EqualValues(t, 120_000, actual.BalancePesewas)
	require.Len(t, actual.Instalments, 6)
	assert.EqualValues(t, 20_000, actual.Instalments[5].AmountDuePesewas)
	assert.Equal(t, "2027-08-15", actual.Instalments[5].DueDate.String())
}

func TestPushAgreement_IgnoresAuthorAndTotalsInThePayload(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	sale := fixture.newSale().With(apitest.Object{"agentId": fixture.admin.UserID, "balancePesewas": 1, "totalPayablePesewas": 1})

	actual := (*fixture.worker.PushAccepted(sale).Agreements)[0]

	assert.Equal(t, fixture.worker.UserID, actual.AgentID)
	assert.EqualValues(t, 120_000, actual.BalancePesewas)
}

func TestPushAgreement_AppliesWithItsCustomerAndPaymentInOneRequest(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	customer := fixture.NewCustomer()
	sale := fixture.NewSale(customer.RecordID, fixture.product.RecordID)

	actual := fixture.worker.PushAccepted(customer, sale, fixture.NewPayment(sale.RecordID, 30_000))

	assert.EqualValues(t, 90_000, (*actual.Agreements)[0].BalancePesewas)
	assert.Equal(t, (*actual.Agreements)[0], fixture.getAgreement(sale.RecordID).Agreement)
}

func TestPushAgreement_FullDepositCompletesIt(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	sale := fixture.newSale().With(apitest.Object{"depositPesewas": 120_000})

	fixture.worker.PushAccepted(sale)

	actual := fixture.getAgreement(sale.RecordID)
	assert.Equal(t, api.AgreementStatusCompleted, actual.Status)
	assert.Empty(t, actual.Instalments)
}

func TestPushAgreement_RejectsInstalmentUnderOnePesewa(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := fixture.worker.PushRejected(fixture.newSale().With(apitest.Object{"depositPesewas": 119_999}), "instalment_too_small")

	assert.Equal(t, "instalmentCount", actual)
}

func TestPushAgreement_AcceptsProductArchivedWhileOffline(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	sale := fixture.newSale().With(apitest.Object{"productName": "Fridge"})
	fixture.admin.PushAccepted(fixture.NewUpdate(fixture.product, apitest.Object{"name": "Old fridge", "archived": true}))

	actual := (*fixture.worker.PushAccepted(sale).Agreements)[0]

	assert.Equal(t, "Fridge", actual.ProductName)
}

func TestPushAgreement_FutureSaleCountsOnTheServersDate(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	sale := fixture.newSale().With(apitest.Object{"createdAt": "2028-02-15T10:00:00Z"})

	fixture.worker.PushAccepted(sale, fixture.NewPayment(sale.RecordID, 1000))

	assert.Equal(t, "2027-02-15", fixture.getAgreement(sale.RecordID).SaleDate.String())
	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushAgreement_RepeatUnderNewItemIDKeepsItsPayments(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(30_000)

	actual := fixture.worker.PushAccepted(fixture.sale.WithNewID())

	assert.EqualValues(t, 90_000, (*actual.Agreements)[0].BalancePesewas)
	assert.EqualValues(t, 50_000, *actual.CashHeldPesewas)
}

func TestPushAgreement_ChangedTermsAreRejected(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.worker.PushRejected(fixture.sale.WithNewID().With(apitest.Object{"markupBasisPoints": 0}), "id_conflict")
	fixture.worker.PushRejected(fixture.NewUpdate(fixture.sale, apitest.Object{"markupBasisPoints": 0}), "validation_failed")

	assert.Equal(t, 2000, fixture.getSale().MarkupBasisPoints)
}

func (f *saleFixture) newExistingAgreement() apitest.Item {
	return f.newSale().With(apitest.Object{"saleDate": "2026-11-15", "firstDueDate": "2026-12-15", "openingPaidPesewas": 40_000})
}

func TestPushAgreement_OpeningAmountReducesBalanceAndIsNotCashHeld(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := fixture.admin.PushAccepted(fixture.newExistingAgreement())

	assert.EqualValues(t, 80_000, (*actual.Agreements)[0].BalancePesewas)
	assert.Zero(t, *actual.CashHeldPesewas)
}

func TestPushAgreement_WorkerCannotEnterAnExistingOne(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.worker.PushRejected(fixture.newExistingAgreement(), "forbidden")

	assert.Len(t, *fixture.admin.Pull("").Changes.Agreements, 1)
}

func TestGetAgreement_BecomesDelinquentAfterTheGraceDays(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for day, expected := range map[int]api.AgreementStatus{22: api.AgreementStatusActive, 23: api.AgreementStatusDelinquent} {
		fixture.setDate(time.March, day)
		assert.Equal(t, expected, fixture.getSale().Status, "on %d March", day)
	}
}
