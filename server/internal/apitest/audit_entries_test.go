package apitest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestAuditLog_RecordsOldAndNewValuesOfACustomerEdit(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	edit := fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Akosua Boateng", "phone": "0209999999"})

	fixture.worker.PushAccepted(edit, edit, edit.WithNewID())

	actual := fixture.listAuditEntries()
	require.Len(t, actual, 1)
	expected := api.AuditEntry{
		ID: actual[0].ID, Action: "customer_edited", ActorID: fixture.worker.UserID, ActorName: "Kofi Mensah",
		SubjectID: &fixture.customer.RecordID, SubjectName: "Akosua Boateng", CreatedAt: fixture.Clock.Now(),
		Changes: []api.AuditChange{{Field: "phone", OldValue: new("0241234567"), NewValue: new("0209999999")}},
	}
	assert.Equal(t, expected, actual[0])
}

func TestAuditLog_ListsEveryCorrectionNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.admin.PushAccepted(fixture.NewUpdate(fixture.product, apitest.Object{"cashPricePesewas": 1}))
	fixture.resolveReview(fixture.pushOverpayment().ID, "void")
	fixture.confirmHandover(fixture.declareHandover(1), apitest.Object{"countedPesewas": 1})
	fixture.assignCollector(fixture.admin.UserID, fixture.sale.RecordID)
	fixture.admin.Put("/firm", apitest.Object{"graceDays": 3})
	fixture.cancelSale(apitest.Object{"reason": "Returned"})

	var actual []string
	for _, entry := range fixture.listAuditEntries() {
		actual = append(actual, string(entry.Action)+": "+entry.SubjectName)
	}

	assert.Equal(t, []string{
		"agreement_cancelled: Akosua Boateng", "firm_edited: Adom Electricals", "collector_changed: Akosua Boateng",
		"handover_confirmed: Kofi Mensah", "review_resolved: Akosua Boateng", "payment_voided: Akosua Boateng", "product_edited: Fridge",
	}, actual)
}
