package apitest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kakra/server/internal/apitest"
)

func TestGetDocuments_ReturnPDFForNameWithEmoji(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(30_000)
	fixture.worker.PushAccepted(fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Ɛsi Ɔpɔku 😀"}))

	for _, path := range []string{
		"/agreements/" + fixture.sale.RecordID.String() + "/pdf",
		"/customers/" + fixture.customer.RecordID.String() + "/statement",
	} {
		actual := fixture.worker.Get(path)

		actual.RequireStatus(http.StatusOK)
		assert.Equal(t, "application/pdf", http.DetectContentType(actual.Body), path)
	}
}
