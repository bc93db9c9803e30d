package apitest_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func (f *saleFixture) pushOverpayment() api.Review {
	f.pushPayment(130_000)
	return f.listOpenReviews()[0]
}

func TestResolveReview_OnlyVoidChangesTheLedger(t *testing.T) {
	t.Parallel()
	for resolution, expected := range map[string]int64{"void": 120_000, "refunded": 0, "accept": 0} {
		t.Run(resolution, func(t *testing.T) {
			t.Parallel()
			fixture := newSaleFixture(t)

			fixture.resolveReview(fixture.pushOverpayment().ID, resolution).RequireStatus(http.StatusNoContent)

			assert.Equal(t, expected, fixture.getSale().BalancePesewas)
			assert.Empty(t, fixture.listOpenReviews())
		})
	}
}

func TestResolveReview_RecordsWhoDecidedAndWhy(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.resolveReview(fixture.pushOverpayment().ID, "refunded").RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.ReviewPage](fixture.admin.Get("/reviews?status=resolved")).Items[0]
	assert.Equal(t, new(api.ReviewResolutionRefunded), actual.Resolution)
	assert.Equal(t, new("Called the customer"), actual.ResolutionNote)
	assert.Equal(t, new("Ama Owusu"), actual.ResolvedByName)
}

func TestResolveReview_RefusesASecondDecision(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	review := fixture.pushOverpayment()
	fixture.resolveReview(review.ID, "accept").RequireStatus(http.StatusNoContent)

	fixture.resolveReview(review.ID, "void").RequireError(http.StatusConflict, "already_resolved")
}

func TestListReviews_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(120_000)
	expected := fixture.pushPayments(60)
	slices.Reverse(expected)

	first := apitest.Decode[api.ReviewPage](fixture.admin.Get("/reviews"))
	second := apitest.Decode[api.ReviewPage](fixture.admin.Get("/reviews?cursor=" + *first.NextCursor))

	var actual []uuid.UUID
	for _, review := range slices.Concat(first.Items, second.Items) {
		actual = append(actual, review.RecordID)
	}
	assert.Equal(t, expected, actual)
	assert.Nil(t, second.NextCursor)
}

func TestListRoutes_RejectMalformedQueries(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	for _, path := range []string{"/reviews?status=all", "/reviews?cursor=x", "/audit-entries?cursor=-1", "/tasks?status=%00"} {
		admin.Get(path).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestPushVoidRequest_OpensOneReviewItemWithTheReason(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(1000)
	request := fixture.NewVoidRequest(payment.RecordID)

	fixture.worker.PushAccepted(payment, request, request.WithNewID())

	actual := fixture.listOpenReviews()
	require.Len(t, actual, 1)
	assert.Equal(t, api.ReviewKindVoidRequested, actual[0].Kind)
	assert.Equal(t, payment.RecordID, actual[0].RecordID)
	assert.Equal(t, new("Typed an extra zero"), actual[0].Reason)
}

func TestPushVoidRequest_ResolutionReachesTheWorker(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	request := fixture.NewVoidRequest(fixture.pushPayment(1000).RecordID)
	fixture.worker.PushAccepted(request)
	cursor := getLatestCursor(fixture.worker)

	fixture.resolveReview(request.RecordID, "void").RequireStatus(http.StatusNoContent)

	actual := fixture.worker.Pull(cursor).Changes
	assert.Equal(t, new(api.ReviewResolutionVoid), (*actual.VoidRequests)[0].Resolution)
	assert.NotNil(t, (*actual.Payments)[0].VoidedAt)
}

func TestPushVoidRequest_IsClosedAtOnceForAVoidedPayment(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(1000)
	fixture.voidPayment(payment).RequireStatus(http.StatusNoContent)

	fixture.worker.PushAccepted(fixture.NewVoidRequest(payment.RecordID))

	assert.Empty(t, fixture.listOpenReviews())
}
