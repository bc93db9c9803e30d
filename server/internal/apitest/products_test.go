package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestPutProduct_ChangesOnlyTheFieldsThatItCarries(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.admin.PushAccepted(fixture.NewUpdate(fixture.product, apitest.Object{"archived": true, "defaultMarkupBasisPoints": 2500}))

	fixture.admin.Put("/products/"+fixture.product.RecordID.String(), apitest.Object{
		"name": "Fridge 200 L", "cashPricePesewas": 150_000, "archived": false,
	}).RequireStatus(http.StatusOK)

	expected := []api.Product{{ID: fixture.product.RecordID, Name: "Fridge 200 L", CashPricePesewas: 150_000, DefaultMarkupBasisPoints: 2500}}
	assert.Equal(t, expected, apitest.Decode[api.ProductList](fixture.worker.Get("/products")).Items)
}

func TestPutProduct_RejectsABlankName(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	response := admin.Put("/products/"+uuid.NewString(), apitest.Object{"name": " \x00", "cashPricePesewas": 1})

	assert.Equal(t, new("name"), response.RequireError(http.StatusBadRequest, "validation_failed").Field)
}

func TestPushProduct_IsForbiddenToWorkers(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for _, item := range []apitest.Item{
		fixture.NewProduct(), fixture.product.WithNewID(), fixture.NewUpdate(fixture.product, apitest.Object{"cashPricePesewas": 1}),
	} {
		fixture.worker.PushRejected(item, "forbidden")
	}
}
