package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

// pushInvalidCustomerAndSale returns the two items, both rejected.
func (f *saleFixture) pushInvalidCustomerAndSale() (customer, sale apitest.Item) {
	customer = f.NewCustomer().With(apitest.Object{"phone": "12"})
	sale = f.NewSale(customer.RecordID, f.product.RecordID)
	f.worker.PushRejected(customer, "validation_failed")
	f.worker.PushRejected(sale, "not_found")
	return customer, sale
}

func TestPushOutbox_InvalidItemBlocksOnlyItsDependents(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	customer := fixture.NewCustomer().With(apitest.Object{"phone": "12"})

	actual := fixture.worker.Push(customer, fixture.NewSale(customer.RecordID, fixture.product.RecordID), fixture.newPayment(1000)).Results

	assert.Equal(t, new("phone"), actual[0].Error.Field)
	assert.Equal(t, new("customerId"), actual[1].Error.Field)
	assert.Equal(t, api.OutboxResultStatusAccepted, actual[2].Status)
}

func TestPushOutbox_RejectedDepositIsKeptForReview(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	_, sale := fixture.pushInvalidCustomerAndSale()

	actual := fixture.listOpenReviews()
	require.Len(t, actual, 1)
	assert.Equal(t, api.ReviewKindRejectedPayment, actual[0].Kind)
	assert.Equal(t, sale.RecordID, actual[0].RecordID)
	assert.Equal(t, new(int64(20_000)), actual[0].AmountPesewas)
	assert.Equal(t, "not_found", actual[0].Rejection.Code)
	assert.Nil(t, actual[0].CustomerID)
}

func TestPushOutbox_RejectedSaleWithoutDepositIsNotKept(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.worker.PushRejected(fixture.newSale().With(apitest.Object{"depositPesewas": 0, "instalmentCount": 0}), "validation_failed")

	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushOutbox_CorrectedItemsAreAcceptedAndCloseTheReviewItem(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	customer, sale := fixture.pushInvalidCustomerAndSale()

	fixture.worker.PushAccepted(customer.With(apitest.Object{"phone": "0201234567"}), sale.WithNewID())

	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushOutbox_AttemptsAtOnePaymentShareOneReviewItem(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(1000).With(apitest.Object{"method": "cheque", "recordedAt": "yesterday"})

	fixture.worker.Push(payment, payment)
	fixture.worker.Push(payment.WithNewID().With(apitest.Object{"amountPesewas": 1500}))

	actual := fixture.listOpenReviews()
	require.Len(t, actual, 1)
	assert.Equal(t, new(int64(1500)), actual[0].AmountPesewas)
	assert.Equal(t, new("Akosua Boateng"), actual[0].CustomerName)
}

func TestPushOutbox_RepeatOfStoredPaymentKeepsConflictInReview(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(1000)
	fixture.worker.PushRejected(payment.WithNewID().With(apitest.Object{"amountPesewas": 9000}), "id_conflict")

	fixture.worker.PushAccepted(payment.WithNewID())

	assert.Equal(t, []api.ReviewKind{api.ReviewKindRejectedPayment}, fixture.listOpenReviewKinds())
}

func TestResolveReview_DiscardingAConflictKeepsTheStoredPayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.worker.PushRejected(fixture.pushPayment(1000).With(apitest.Object{"amountPesewas": 9000}), "id_conflict")

	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "void").RequireStatus(http.StatusNoContent)

	assert.Nil(t, fixture.getSale().Payments[0].VoidedAt)
}

func TestResolveReview_AcceptRefusesARecordThatIsStillInvalid(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushInvalidCustomerAndSale()

	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "accept").RequireError(http.StatusConflict, "record_still_invalid")

	assert.Len(t, fixture.listOpenReviews(), 1)
}

func TestPushOutbox_RefundedPaymentStaysOutOnceItsAgreementArrives(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	sale := fixture.newSale()
	payment := fixture.NewPayment(sale.RecordID, 1000)
	fixture.worker.PushRejected(payment, "not_found")
	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "refunded").RequireStatus(http.StatusNoContent)
	fixture.worker.PushAccepted(sale)

	fixture.worker.PushRejected(payment.WithNewID(), "already_resolved")

	assert.Empty(t, fixture.getAgreement(sale.RecordID).Payments)
	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushOutbox_DeactivatedWorkersEarlierPaymentIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(1000)
	fixture.Clock.Advance(time.Hour)
	fixture.deactivateWorker()

	fixture.worker.PushAccepted(payment)

	assert.Equal(t, []api.ReviewKind{api.ReviewKindReceivedAfterDeactivation}, fixture.listOpenReviewKinds())
	fixture.worker.Get("/sync").RequireError(http.StatusForbidden, "user_deactivated")
}

func TestPushOutbox_RecordsDatedAfterDeactivationAreRejectedAndKeptOnce(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.deactivateWorker()
	fixture.Clock.Advance(time.Hour)
	payment, edit := fixture.newPayment(1000), fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Yaw"})

	for _, item := range []apitest.Item{payment, edit, payment, edit} {
		fixture.worker.PushRejected(item, "recorded_after_deactivation")
	}

	assert.Empty(t, fixture.getSale().Payments)
	expected := []api.ReviewKind{api.ReviewKindRecordedAfterDeactivation, api.ReviewKindRecordedAfterDeactivation}
	assert.Equal(t, expected, fixture.listOpenReviewKinds())
}

func TestResolveReview_AcceptAppliesAPaymentDatedAfterDeactivationOnce(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.deactivateWorker()
	fixture.Clock.Advance(time.Hour)
	payment := fixture.newPayment(1000)
	fixture.worker.PushRejected(payment, "recorded_after_deactivation")

	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "accept").RequireStatus(http.StatusNoContent)
	fixture.worker.PushAccepted(payment)

	actual := fixture.getSale().Payments
	require.Len(t, actual, 1)
	assert.Equal(t, fixture.worker.UserID, actual[0].AgentID)
	assert.Empty(t, fixture.listOpenReviews())
}
