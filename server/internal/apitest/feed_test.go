package apitest_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func (f *saleFixture) getFeed(query string) api.FeedPage {
	return apitest.Decode[api.FeedPage](f.admin.Get("/feed?" + query))
}

func listFeedIDs(page api.FeedPage) (ids []uuid.UUID) {
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestListFeed_OrdersAllTypesNewestReceivedFirst(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	note := f.NewInteraction(f.customer.RecordID)
	payment := f.newPayment(20_000).With(apitest.Object{"recordedAt": f.Clock.Now().Add(-time.Hour)})
	f.worker.PushAccepted(note, payment)

	assert.Equal(t, []uuid.UUID{payment.RecordID, note.RecordID, f.sale.RecordID}, listFeedIDs(f.getFeed("")))
}

func TestListFeed_NamesCustomerAndAgent(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.pushPayment(20_000)

	actual := f.getFeed("").Items[0]

	assert.Equal(t, []string{"Akosua Boateng", "Kofi Mensah"}, []string{actual.CustomerName, actual.AgentName})
}

func TestListFeed_FiltersByType(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.pushPayment(20_000)

	assert.Equal(t, []uuid.UUID{f.sale.RecordID}, listFeedIDs(f.getFeed("type=sale")))
}

func TestListFeed_FiltersByAgent(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	payment := f.newPayment(20_000)
	f.admin.PushAccepted(payment)

	assert.Equal(t, []uuid.UUID{payment.RecordID}, listFeedIDs(f.getFeed("agent="+f.admin.UserID.String())))
}

func TestListFeed_FiltersByBusinessDate(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.setDate(time.February, 16)
	payment := f.pushPayment(20_000)
	f.setDate(time.February, 17)
	f.pushPayment(20_000)

	assert.Equal(t, []uuid.UUID{payment.RecordID}, listFeedIDs(f.getFeed("from=2027-02-16&to=2027-02-16")))
}

func TestListFeed_PagesDeliverEveryItemOnce(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	expected := []uuid.UUID{f.sale.RecordID}
	var items []apitest.Item
	for range 60 {
		payment, note := f.newPayment(100), f.NewInteraction(f.customer.RecordID)
		items = append(items, payment, note)
		expected = append(expected, payment.RecordID, note.RecordID)
	}
	f.worker.PushAccepted(items...)
	slices.Reverse(expected)

	page := f.getFeed("")
	actual := listFeedIDs(page)
	for page.NextCursor != nil {
		page = f.getFeed("cursor=" + *page.NextCursor)
		actual = append(actual, listFeedIDs(page)...)
	}

	assert.Equal(t, expected, actual)
}

func TestListFeed_MarksVoidedPayment(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.voidPayment(f.pushPayment(20_000)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(true), f.getFeed("").Items[0].IsVoided)
}

func TestListFeed_MarksPaymentUnderReview(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.pushPayment(130_000)

	assert.Equal(t, new(api.ReviewKindOverpayment), f.getFeed("").Items[0].ReviewKind)
}

func TestListFeed_TotalsCollectionsOfEachDate(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.pushPayment(20_000)
	f.pushPayment(5_000)

	assert.Equal(t, int64(25_000), f.getFeed("").DailyCollections[0].AmountPesewas)
}

func TestListFeed_RejectsUnknownType(t *testing.T) {
	t.Parallel()

	newSaleFixture(t).admin.Get("/feed?type=task").RequireError(http.StatusBadRequest, "validation_failed")
}
