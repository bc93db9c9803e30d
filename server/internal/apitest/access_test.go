package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func newAccessFixture(t *testing.T) (*saleFixture, map[string]routeRow) {
	t.Helper()
	fixture := newDeployedFixture(t).saleFixture
	return fixture, buildRouteTable(t, fixture)
}

// assertRefusedRoutes checks that exactly the rows for which isRefused is true answer with errorCode.
func assertRefusedRoutes(t *testing.T, client *apitest.Client, table map[string]routeRow, errorCode string, isRefused func(route string, row routeRow) bool) {
	t.Helper()
	for route, row := range table {
		response := row.send(client, route)
		actual := response.Status >= http.StatusBadRequest && strings.Contains(string(response.Body), `"code":"`+errorCode+`"`)
		assert.Equal(t, isRefused(route, row), actual, "%s answered %d %.200s", route, response.Status, response.Body)
	}
}

func isPrivateRoute(_ string, row routeRow) bool {
	return row.access != api.AccessPublic
}

func TestAccess_TableHasARowForEveryRoute(t *testing.T) {
	t.Parallel()
	_, table := newAccessFixture(t)
	expected, err := api.LoadRouteAccess()
	require.NoError(t, err)

	actual := map[string]api.Access{}
	for route, row := range table {
		actual[route] = row.access
	}

	assert.Equal(t, expected, actual)
}

func TestAccess_PrivateRoutesRefuseMissingToken(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	assertRefusedRoutes(t, fixture.NewClient(), table, "unauthenticated", isPrivateRoute)
}

func TestAccess_PrivateRoutesRefuseRevokedToken(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	signOutUser(fixture.admin, fixture.admin)

	assertRefusedRoutes(t, fixture.admin, table, "session_revoked", isPrivateRoute)
}

func TestAccess_AdminRoutesRefuseWorker(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	assertRefusedRoutes(t, fixture.worker, table, "forbidden", func(_ string, row routeRow) bool {
		return row.access == api.AccessAdmin
	})
}

func TestAccess_DeactivatedUserReachesOnlyTheOutbox(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	fixture.deactivateWorker()

	assertRefusedRoutes(t, fixture.worker, table, "user_deactivated", func(route string, row routeRow) bool {
		return isPrivateRoute(route, row) && route != "POST /outbox"
	})
}

func TestAccess_AnotherFirmsIDsAreNotFound(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	assertRefusedRoutes(t, fixture.CreateFirm().Admin, table, "not_found", func(_ string, row routeRow) bool { return row.hasIDs })
}

// This shows that the 404s above come from the firm, and not from a mistake in the table.
func TestAccess_OwnFirmsIDsAreFound(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)

	assertRefusedRoutes(t, fixture.admin, table, "not_found", func(string, routeRow) bool { return false })
}

func TestAccess_ListsHoldNothingOfAnotherFirm(t *testing.T) {
	t.Parallel()
	fixture, table := newAccessFixture(t)
	outsider := fixture.CreateFirm().Admin

	for route, row := range table {
		if row.hasIDs || !strings.HasPrefix(route, http.MethodGet) {
			continue
		}
		actual := string(row.send(outsider, route).Body)
		for _, text := range []string{fixture.admin.UserID.String(), fixture.worker.UserID.String(), "Akosua", "Fridge"} {
			assert.NotContains(t, actual, text, route)
		}
	}
}

func TestAccess_OutboxRejectsReferencesToAnotherFirm(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.pushPayment(10_000)
	outsider := fixture.CreateFirm().Admin

	for _, item := range []apitest.Item{
		fixture.newSale(),
		fixture.newPayment(10_000),
		fixture.NewInteraction(fixture.customer.RecordID),
		fixture.NewTask(fixture.worker.UserID),
		fixture.NewVoidRequest(payment.RecordID),
		fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Changed"}),
		fixture.NewUpdate(fixture.product, apitest.Object{"name": "Changed"}),
	} {
		outsider.PushRejected(item, "not_found")
	}
}

func TestAccess_EqualIDsInTwoFirmsAreSeparateRecords(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	outsider := fixture.CreateFirm().Admin
	expected := fixture.admin.PullAll("")

	outsider.Put("/products/"+fixture.product.RecordID.String(), apitest.Object{"name": "Changed", "cashPricePesewas": 1}).
		RequireStatus(http.StatusOK)
	outsider.PushAccepted(fixture.customer.With(apitest.Object{"fullName": "Changed"}), fixture.sale)

	assert.Equal(t, expected, fixture.admin.PullAll(""))
}
