package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestPushPayment_ExactBalanceIsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.pushPayment(120_000)

	assert.Equal(t, api.AgreementStatusCompleted, fixture.getSale().Status)
	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushPayment_OverpaymentReviewDescribesThePayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	excess := fixture.newPayment(30_000)

	fixture.worker.PushAccepted(fixture.newPayment(100_000), excess)

	actual := fixture.listOpenReviews()
	require.Len(t, actual, 1)
	expected := api.Review{
		ID: actual[0].ID, Kind: api.ReviewKindOverpayment, Entity: "payment", RecordID: excess.RecordID,
		AgentID: fixture.worker.UserID, AgentName: "Kofi Mensah", CreatedAt: fixture.Clock.Now(), RecordedAt: new(fixture.Clock.Now()),
		CustomerID: &fixture.customer.RecordID, CustomerName: new("Akosua Boateng"),
		AgreementID: &fixture.sale.RecordID, ProductName: new("Fridge"),
		AmountPesewas: new(int64(30_000)), CreditPesewas: new(int64(10_000)),
		Method: new(api.PaymentMethodCash), ReceiptNo: new("KM202702150001"),
	}
	assert.Equal(t, expected, actual[0])
}

func TestPushPayment_CancelledAgreementIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.cancelSale(apitest.Object{"reason": "Returned"}).RequireStatus(http.StatusNoContent)

	fixture.pushPayment(1000)

	assert.Equal(t, api.AgreementStatusCancelled, fixture.getSale().Status)
	assert.Equal(t, []api.ReviewKind{api.ReviewKindCancelledAgreement}, fixture.listOpenReviewKinds())
}

func TestPushPayment_ImplausibleTimeIsFlaggedAndCountedToday(t *testing.T) {
	t.Parallel()
	offsets := map[string]time.Duration{
		"11 minutes ahead":         11 * time.Minute,
		"next year":                365 * 24 * time.Hour,
		"25 hours before the sale": -25 * time.Hour,
		"reset to 1970":            -57 * 365 * 24 * time.Hour,
	}
	for name, offset := range offsets {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newSaleFixture(t)
			recordedAt := fixture.Clock.Now().Add(offset)

			fixture.worker.PushAccepted(fixture.newPayment(1000).With(apitest.Object{"recordedAt": recordedAt}))

			actual := fixture.getSale()
			assert.Equal(t, recordedAt, actual.Payments[0].RecordedAt)
			assert.Equal(t, "2027-02-15", actual.LastPaymentDate.String())
			assert.Equal(t, []api.ReviewKind{api.ReviewKindClockSkew}, fixture.listOpenReviewKinds())
		})
	}
}

func TestPushPayment_TimeAtTheLimitsIsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for _, offset := range []time.Duration{10 * time.Minute, -24 * time.Hour} {
		fixture.worker.PushAccepted(fixture.newPayment(1000).With(apitest.Object{"recordedAt": fixture.Clock.Now().Add(offset)}))
	}

	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushPayment_SkewedSentAtFlagsThePushAndItsPayments(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	phoneTime, payment := fixture.Clock.Now(), fixture.newPayment(1000)
	fixture.setDate(time.February, 18)

	actual := apitest.Decode[api.OutboxResponse](fixture.worker.Post("/outbox", apitest.Object{
		"items": []apitest.Item{payment}, "sentAt": phoneTime,
	}))

	assert.Equal(t, new(true), actual.IsClockSkewed)
	assert.Equal(t, "2027-02-18", (*actual.Changes.Payments)[0].CountedDate.String())
	assert.Equal(t, []api.ReviewKind{api.ReviewKindClockSkew}, fixture.listOpenReviewKinds())
}

func (f *saleFixture) newMomoPayment(reference string) apitest.Item {
	return f.newPayment(1000).With(apitest.Object{"method": "momo", "reference": reference})
}

func TestPushPayment_FlagsEachRepeatOfAReference(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	inSameRequest, inLaterRequest := fixture.newMomoPayment("00AB12"), fixture.newMomoPayment(" 00ab12 ")

	fixture.worker.PushAccepted(fixture.newMomoPayment("00AB12"), inSameRequest)
	fixture.worker.PushAccepted(inLaterRequest)

	actual := map[uuid.UUID]api.ReviewKind{}
	for _, review := range fixture.listOpenReviews() {
		actual[review.RecordID] = review.Kind
	}
	assert.Equal(t, map[uuid.UUID]api.ReviewKind{
		inSameRequest.RecordID: api.ReviewKindDuplicateReference, inLaterRequest.RecordID: api.ReviewKindDuplicateReference,
	}, actual)
}

func TestPushPayment_ReferenceOfVoidedPaymentMayBeUsedAgain(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	mistake := fixture.newMomoPayment("0012")
	fixture.worker.PushAccepted(mistake)
	fixture.voidPayment(mistake).RequireStatus(http.StatusNoContent)

	fixture.worker.PushAccepted(fixture.newMomoPayment("0012"))

	assert.Empty(t, fixture.listOpenReviews())
}

func TestPushPayment_EmptyAndCashReferencesAreNotDuplicates(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cash := apitest.Object{"reference": "0012"}

	fixture.worker.PushAccepted(
		fixture.newMomoPayment(""), fixture.newMomoPayment(""),
		fixture.newPayment(1000).With(cash), fixture.newPayment(1000).With(cash), fixture.newMomoPayment("0012"),
	)

	assert.Empty(t, fixture.listOpenReviews())
}
