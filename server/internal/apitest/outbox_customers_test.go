package apitest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func (f *saleFixture) getCustomer() api.Customer {
	return (*f.admin.Pull("").Changes.Customers)[0]
}

func TestPushCustomer_NormalisesTypedInput(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	customer := fixture.NewCustomer().With(apitest.Object{
		"fullName": " Yaw\x00 Ɔpɔku ", "phone": "+233 (0) 24-123-4567", "nationalId": "gha 123456789 0",
	})

	actual := (*fixture.worker.PushAccepted(customer).Customers)[0]

	assert.Equal(t, "Yaw Ɔpɔku", actual.FullName)
	assert.Equal(t, "0241234567", actual.Phone)
	assert.Equal(t, new("GHA-123456789-0"), actual.NationalID)
}

func TestPushCustomer_EditsOfDifferentFieldsAreBothKept(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.worker.PushAccepted(fixture.NewUpdate(fixture.customer, apitest.Object{"phone": "0209999999"}))
	fixture.admin.PushAccepted(fixture.NewUpdate(fixture.customer, apitest.Object{"addressText": "Adum"}))

	actual := fixture.getCustomer()
	assert.Equal(t, "0209999999", actual.Phone)
	assert.Equal(t, new("Adum"), actual.AddressText)
}

func TestPushCustomer_EmptyTextClearsAnOptionalField(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.worker.PushAccepted(
		fixture.NewUpdate(fixture.customer, apitest.Object{"addressText": "Adum"}),
		fixture.NewUpdate(fixture.customer, apitest.Object{"addressText": ""}),
	)

	assert.Nil(t, fixture.getCustomer().AddressText)
}

func TestPushCustomer_RepeatsDoNotUndoALaterEdit(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	firstEdit := fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Akosua Darko"})
	fixture.worker.PushAccepted(firstEdit, fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Akosua Asante"}))

	actual := *fixture.worker.PushAccepted(fixture.customer, firstEdit).Customers

	assert.Equal(t, "Akosua Asante", actual[0].FullName)
}

func TestPushCustomer_RejectedEditChangesNoField(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	expected := fixture.getCustomer()

	fixture.worker.PushRejected(fixture.NewUpdate(fixture.customer, apitest.Object{"fullName": "Yaw", "phone": "12"}), "validation_failed")

	assert.Equal(t, expected, fixture.getCustomer())
}

func TestPushCustomer_SameIDInAnotherFirmIsAnotherRecord(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	fixture.CreateFirm().Admin.PushAccepted(fixture.customer.With(apitest.Object{"fullName": "Someone Else"}))

	assert.Equal(t, "Akosua Boateng", fixture.getCustomer().FullName)
}

func TestPushInteraction_StoresAPromiseOnce(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	promise := fixture.NewInteraction(fixture.customer.RecordID).With(apitest.Object{
		"kind": "promise", "text": "", "agreementId": fixture.sale.RecordID, "promiseDate": "2027-02-19", "promisePesewas": 5000,
	})
	fixture.worker.PushAccepted(promise)

	fixture.worker.PushAccepted(promise.WithNewID())

	actual := *fixture.admin.Pull("").Changes.Interactions
	require.Len(t, actual, 1)
	assert.Equal(t, "2027-02-19", actual[0].PromiseDate.String())
	assert.Equal(t, new(int64(5000)), actual[0].PromisePesewas)
}

func TestPushInteraction_RejectsAnotherCustomersAgreement(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	other := fixture.NewCustomer()
	fixture.worker.PushAccepted(other)
	note := fixture.NewInteraction(other.RecordID).With(apitest.Object{"agreementId": fixture.sale.RecordID})

	actual := fixture.worker.PushRejected(note, "not_found")

	assert.Equal(t, "agreementId", actual)
}
