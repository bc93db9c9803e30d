package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kakra/server/internal/apitest"
)

// pushPaymentUnderUsedItemID returns a rejected payment of GHS 5.00 whose item id belongs to a stored one of GHS 10.00.
func (f *saleFixture) pushPaymentUnderUsedItemID() apitest.Item {
	payment := f.newPayment(500)
	payment.ID = f.pushPayment(1000).ID
	f.worker.PushRejected(payment, "id_conflict")
	return payment
}

func TestPushOutbox_RepeatWithNullOptionalFieldIsTheSameItem(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(1000)
	payment.Payload["reference"] = nil

	fixture.worker.PushAccepted(payment)

	assert.Len(t, fixture.getSale().Payments, 1)
}

func TestResolveReview_AcceptAppliesAPaymentWhoseItemIDWasUsed(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPaymentUnderUsedItemID()

	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "accept").RequireStatus(http.StatusNoContent)

	assert.Equal(t, int64(1500), fixture.getSale().TotalPaidPesewas)
}

func TestResolveReview_AcceptRefusesAChangedRepeatOfAStoredPayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.worker.PushRejected(fixture.pushPayment(1000).With(apitest.Object{"amountPesewas": 9000}), "id_conflict")

	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "accept").RequireError(http.StatusConflict, "record_still_invalid")

	assert.Equal(t, int64(1000), fixture.getSale().TotalPaidPesewas)
}

func TestPushOutbox_ResendUnderAnUnusedItemIDClosesTheReviewItem(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPaymentUnderUsedItemID()

	fixture.worker.PushAccepted(payment.WithNewID())

	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushOutbox_RefundedPaymentStaysOutUnderAnUnusedItemID(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPaymentUnderUsedItemID()
	fixture.resolveReview(fixture.listOpenReviews()[0].ID, "refunded").RequireStatus(http.StatusNoContent)

	fixture.worker.PushRejected(payment.WithNewID(), "already_resolved")

	assert.Empty(t, fixture.listOpenReviews())
}
