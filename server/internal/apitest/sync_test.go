package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

func getLatestCursor(client *apitest.Client) string {
	pages := client.PullAll("")
	return pages[len(pages)-1].Cursor
}

func listPulledPaymentIDs(pages []api.SyncResponse) (ids []uuid.UUID) {
	for _, page := range pages {
		if page.Changes.Payments != nil {
			for _, payment := range *page.Changes.Payments {
				ids = append(ids, payment.ID)
			}
		}
	}
	return ids
}

func (f *saleFixture) pushPayments(paymentCount int) (ids []uuid.UUID) {
	var items []apitest.Item
	for range paymentCount {
		item := f.newPayment(1)
		items, ids = append(items, item), append(ids, item.RecordID)
		if len(items) == 200 || len(ids) == paymentCount {
			f.worker.PushAccepted(items...)
			items = nil
		}
	}
	return ids
}

func TestPullChanges_SmallFirmArrivesInOnePage(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(1000)
	pushed := fixture.admin.PushAccepted(
		payment, fixture.NewInteraction(fixture.customer.RecordID), fixture.NewTask(fixture.worker.UserID),
		fixture.NewHandover(1000), fixture.NewVoidRequest(payment.RecordID),
	)

	actual := fixture.admin.Pull("")

	assert.False(t, actual.HasMore)
	assert.Equal(t, &api.FirstSyncProgress{Stage: "history", SentCount: 8, TotalCount: 8}, actual.FirstSync)
	assert.Equal(t, fixture.firm.ID, actual.Changes.Firm.ID)
	assert.Len(t, *actual.Changes.Users, 2)
	actual.Changes.Firm, actual.Changes.Users, actual.Changes.Products, actual.Changes.Customers = nil, nil, nil, nil
	assert.Equal(t, pushed, actual.Changes)
}

func TestPullChanges_IdlePullCarriesNothing(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cursor := getLatestCursor(fixture.worker)

	actual := fixture.worker.Pull(cursor)

	assert.Equal(t, api.SyncResponse{Cursor: cursor}, actual)
}

func TestPullChanges_CarriesOnlyWhatChanged(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cursor := getLatestCursor(fixture.worker)
	expected := fixture.worker.PushAccepted(fixture.newPayment(1000))

	actual := fixture.worker.Pull(cursor)

	assert.Equal(t, expected, actual.Changes)
}

func TestPullChanges_FirstSyncSendsAgreementsBeforeHistory(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	expected := fixture.pushPayments(2100)

	pages := fixture.worker.PullAll("")

	require.Len(t, pages, 4)
	assert.EqualValues(t, 117_900, (*pages[0].Changes.Agreements)[0].BalancePesewas)
	assert.Nil(t, pages[0].Changes.Payments)
	assert.Equal(t, &api.FirstSyncProgress{Stage: "history", SentCount: 3, TotalCount: 2103}, pages[0].FirstSync)
	assert.Equal(t, expected, listPulledPaymentIDs(pages))
}

func TestPullChanges_ChangeDuringFirstSyncArrivesAfterIt(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayments(1000)
	cursor := fixture.worker.Pull("").Cursor
	fixture.admin.PushAccepted(fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Akosua Darko"}))

	pages := fixture.worker.PullAll(cursor)

	actual := *pages[len(pages)-1].Changes.Customers
	assert.Equal(t, "Akosua Darko", actual[0].FullName)
}

func TestPullChanges_PagesThroughOneLargeTransaction(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cursor := getLatestCursor(fixture.worker)
	customers := make([]domain.Customer, 2500)
	for index := range customers {
		customers[index] = domain.Customer{ID: uuid.New(), CreatedAt: fixture.Clock.Now()}
	}
	require.NoError(t, fixture.Store.Write(t.Context(), fixture.firm.ID, func(tx *postgres.Tx) error {
		return tx.SaveCustomers(customers)
	}))

	var actual []int
	for _, page := range fixture.worker.PullAll(cursor) {
		actual = append(actual, len(*page.Changes.Customers))
	}

	assert.Equal(t, []int{1000, 1000, 500}, actual)
}

func TestPullChanges_DeliversTransactionThatCommitsAfterAPull(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	cursor := getLatestCursor(fixture.worker)
	expected := domain.Product{ID: uuid.New(), Name: "Television", CashPricePesewas: 1}
	require.NoError(t, fixture.Store.Write(t.Context(), fixture.firm.ID, func(tx *postgres.Tx) error {
		err := tx.SaveProducts([]domain.Product{expected})
		cursor = fixture.worker.Pull(cursor).Cursor
		return err
	}))

	actual := fixture.worker.Pull(cursor).Changes.Products

	require.NotNil(t, actual)
	assert.Equal(t, expected.ID, (*actual)[0].ID)
}

func TestPullChanges_StaleCursorStartsFirstSync(t *testing.T) {
	t.Parallel()
	edits := map[string]func(*domain.Cursor){
		"earlier epoch":        func(cursor *domain.Cursor) { cursor.Epoch-- },
		"previous role":        func(cursor *domain.Cursor) { cursor.Role = domain.RoleAdmin },
		"ahead of the counter": func(cursor *domain.Cursor) { cursor.ChangeNumber++ },
	}
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newSaleFixture(t)
			cursor, err := domain.ParseCursor(getLatestCursor(fixture.worker))
			require.NoError(t, err)
			edit(&cursor)

			actual := fixture.worker.Pull(cursor.String())

			assert.Equal(t, new(true), actual.IsReset)
			assert.Len(t, *actual.Changes.Agreements, 1)
		})
	}
}

func TestPullChanges_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin
	afterID := uuid.NewString()

	for _, cursor := range []string{"abc", "1.admin", "1.admin.-1", "1.admin.1.8." + afterID + ".0.0", "1.admin.1.0.x.0.0", "%00"} {
		admin.Get("/sync?since="+cursor).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestPullChanges_CarriesNothingOfAnotherFirm(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := fixture.CreateFirm().Admin.Pull("")

	assert.Zero(t, actual.FirstSync.TotalCount)
	assert.Len(t, *actual.Changes.Users, 1)
	assert.Nil(t, actual.Changes.Customers)
}
