package apitest_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestPushPayment_PaysOldestInstalmentsFirst(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.pushPayment(30_000)

	actual := fixture.getSale()
	assert.EqualValues(t, 90_000, actual.BalancePesewas)
	assert.Equal(t, api.InstalmentStatusPaid, actual.Instalments[0].Status)
	assert.Equal(t, api.InstalmentStatusPartial, actual.Instalments[1].Status)
	assert.EqualValues(t, 10_000, actual.Instalments[1].AmountPaidPesewas)
}

func TestPushPayment_ReturnsPaymentAgreementAndCashHeld(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(30_000)

	actual := fixture.worker.PushAccepted(payment)

	assert.Equal(t, payment.RecordID, (*actual.Payments)[0].ID)
	assert.Equal(t, fixture.worker.UserID, (*actual.Payments)[0].AgentID)
	assert.EqualValues(t, 90_000, (*actual.Agreements)[0].BalancePesewas)
	assert.EqualValues(t, 50_000, *actual.CashHeldPesewas)
}

func TestPushPayment_MobileMoneyIsNotCashHeld(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := fixture.worker.PushAccepted(fixture.newPayment(30_000).With(apitest.Object{"method": "momo"}))

	assert.EqualValues(t, 20_000, *actual.CashHeldPesewas)
}

func TestPushPayment_RepeatAfterLostResponseStoresOnePayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(120_000)
	expected := fixture.worker.PushAccepted(payment)

	actual := fixture.worker.PushAccepted(payment)

	assert.Equal(t, expected, actual)
	assert.Len(t, fixture.getSale().Payments, 1)
	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushPayment_RepeatWithinOneRequestStoresOnePayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(20_000)

	fixture.worker.PushAccepted(payment, payment, payment.WithNewID())

	assert.EqualValues(t, 100_000, fixture.getSale().BalancePesewas)
}

func TestPushPayment_ConcurrentRepeatsStoreOnePayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(20_000)

	var pushes sync.WaitGroup
	for range 4 {
		pushes.Go(func() { fixture.worker.PushAccepted(payment) })
	}
	pushes.Wait()

	assert.Len(t, fixture.getSale().Payments, 1)
}

func TestPushPayment_ConcurrentCollectorsGiveCreditAndOneReviewItem(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	var pushes sync.WaitGroup
	for _, worker := range []*apitest.Client{fixture.worker, fixture.firm.AddWorker("Esi Appiah")} {
		pushes.Go(func() { worker.PushAccepted(fixture.newPayment(70_000)) })
	}
	pushes.Wait()

	actual := fixture.getSale()
	assert.Len(t, actual.Payments, 2)
	assert.Zero(t, actual.BalancePesewas)
	assert.EqualValues(t, 20_000, actual.CreditPesewas)
	assert.Equal(t, []api.ReviewKind{api.ReviewKindOverpayment}, fixture.listOpenReviewKinds())
}

func TestPushPayment_RepeatAfterVoidStaysVoided(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(20_000)
	fixture.voidPayment(payment).RequireStatus(http.StatusNoContent)

	actual := fixture.worker.PushAccepted(payment, payment.WithNewID())

	assert.NotNil(t, (*actual.Payments)[0].VoidedAt)
	assert.EqualValues(t, 120_000, (*actual.Agreements)[0].BalancePesewas)
}

func TestPushPayment_ChangedRepeatIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	changed := fixture.pushPayment(20_000).With(apitest.Object{"amountPesewas": 2000})

	fixture.worker.PushRejected(changed, "id_conflict")
	fixture.worker.PushRejected(changed.WithNewID(), "id_conflict")

	actual := fixture.getSale().Payments
	require.Len(t, actual, 1)
	assert.EqualValues(t, 20_000, actual[0].AmountPesewas)
}

func TestPushPayment_LateArrivalWithinGraceEndsDelinquency(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.setDate(time.March, 20)
	payment := fixture.newPayment(20_000)
	fixture.setDate(time.March, 25)
	require.Equal(t, api.AgreementStatusDelinquent, fixture.getSale().Status)

	fixture.worker.PushAccepted(payment)

	assert.Equal(t, api.AgreementStatusActive, fixture.getSale().Status)
	assert.Equal(t, new(1.0), apitest.Decode[api.Analytics](fixture.admin.Get("/analytics")).OnTimeRate)
}

func TestPushPayment_EqualReceiptNumbersAreBothStored(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	receipt := apitest.Object{"receiptNo": "KM202702150007"}

	fixture.worker.PushAccepted(fixture.newPayment(1000).With(receipt), fixture.newPayment(1000).With(receipt))

	assert.Len(t, fixture.getSale().Payments, 2)
}

func TestPushPayment_AnotherFirmsAgreementIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := fixture.CreateFirm().Admin.PushRejected(fixture.newPayment(1000), "not_found")

	assert.Equal(t, "agreementId", actual)
	assert.Empty(t, fixture.getSale().Payments)
}

func TestPushPayment_OutOfDateOrderGivesTheStateOfDateOrder(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.setDate(time.March, 20)
	earlier := fixture.newPayment(20_000)
	fixture.setDate(time.April, 18)
	fixture.pushPayment(5000)

	actual := (*fixture.worker.PushAccepted(earlier).Agreements)[0]

	assert.Equal(t, "2027-04-23", actual.DelinquentFromDate.String())
	assert.Equal(t, "2027-04-18", actual.LastPaymentDate.String())
}
