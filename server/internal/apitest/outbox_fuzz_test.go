package apitest_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

// The placeholders stand for the fixture's ids, which differ in each fuzzing process.
func (f *saleFixture) listIDPlaceholders(paymentID uuid.UUID, task apitest.Item) map[string]uuid.UUID {
	return map[string]uuid.UUID{
		"$P": f.product.RecordID, "$C": f.customer.RecordID, "$A": f.sale.RecordID,
		"$U": f.worker.UserID, "$M": paymentID, "$T": task.RecordID,
	}
}

// FuzzPushOutbox checks that no item fails a push with a 5xx, or stores anything that then fails a read.
func FuzzPushOutbox(f *testing.F) {
	seedFixture := newSaleFixture(f)
	paymentID, task := uuid.New(), seedFixture.NewTask(uuid.New())
	for _, item := range seedFixture.listValidItems(paymentID, task) {
		encoded, err := json.Marshal(item)
		require.NoError(f, err)
		seed := strings.ReplaceAll(string(encoded), item.ID.String(), "$I")
		for placeholder, id := range seedFixture.listIDPlaceholders(paymentID, task) {
			seed = strings.ReplaceAll(seed, id.String(), placeholder)
		}
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, items string) {
		fixture := newSaleFixture(t)
		placeholders := fixture.listIDPlaceholders(fixture.pushPayment(1000).RecordID, fixture.assignTask(fixture.worker))
		placeholders["$I"] = uuid.New()
		for placeholder, id := range placeholders {
			items = strings.ReplaceAll(items, placeholder, id.String())
		}

		actual := fixture.admin.Send(http.MethodPost, "/outbox", "application/json", []byte(`{"items":[`+items+`]}`))

		require.Less(t, actual.Status, http.StatusInternalServerError, "%s", actual.Body)
		fixture.admin.Pull("")
		fixture.listOpenReviews()
	})
}
