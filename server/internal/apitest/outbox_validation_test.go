package apitest_test

import (
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

// listValidItems returns a valid item for each payload schema of the OpenAPI file.
func (f *saleFixture) listValidItems(paymentID uuid.UUID, task apitest.Item) map[string]apitest.Item {
	position := apitest.Object{"lat": 6.7, "lng": -1.6}
	return map[string]apitest.Item{
		"ProductPayload":        f.NewProduct(),
		"ProductUpdatePayload":  f.NewUpdate(f.product, apitest.Object{}),
		"CustomerPayload":       f.NewCustomer().With(position),
		"CustomerUpdatePayload": f.NewUpdate(f.customer, position),
		"AgreementPayload":      f.newExistingAgreement(),
		"PaymentPayload":        f.newPayment(1000).With(position),
		"InteractionPayload":    f.NewInteraction(f.customer.RecordID),
		"TaskPayload":           f.NewTask(f.worker.UserID),
		"TaskUpdatePayload":     f.NewUpdate(task, apitest.Object{}),
		"HandoverPayload":       f.NewHandover(1000),
		"VoidRequestPayload":    f.NewVoidRequest(paymentID),
	}
}

type propertySchema struct {
	Ref       string `yaml:"$ref"`
	AllOf     []any  `yaml:"allOf"`
	Format    string
	MinLength int `yaml:"minLength"`
	MaxLength int `yaml:"maxLength"`
	Minimum   *int64
	Maximum   *int64
}

type objectSchema struct {
	Required   []string
	Properties map[string]propertySchema
}

func readSchemas(t *testing.T) map[string]objectSchema {
	t.Helper()
	content, err := os.ReadFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var document struct {
		Components struct{ Schemas map[string]objectSchema }
	}
	require.NoError(t, yaml.Unmarshal(content, &document))
	return document.Components.Schemas
}

func (p propertySchema) listInvalidValues() []any {
	values := []any{[]int{1}}
	if p.MaxLength > 0 {
		values = append(values, strings.Repeat("ɛ", p.MaxLength+1))
	}
	if p.MinLength > 0 {
		values = append(values, " \x00")
	}
	if p.Minimum != nil {
		values = append(values, *p.Minimum-1, *p.Maximum+1, "1", 1e30)
	}
	if p.Ref != "" || p.AllOf != nil {
		values = append(values, "unknown")
	}
	return append(values, map[string][]any{
		"int64":     {1.5},
		"uuid":      {"1234"},
		"date":      {"2027-02-30", "9999-12-31", "0000-01-01"},
		"date-time": {"2027-02-15", "9999-12-31T23:59:59-23:00", "0000-01-01T00:00:00+23:00"},
	}[p.Format]...)
}

// forEachPayloadField calls check with a new valid item for every field of every payload schema.
func forEachPayloadField(t *testing.T, check func(admin *apitest.Client, item apitest.Item, field string, schema objectSchema)) {
	t.Helper()
	fixture := newSaleFixture(t)
	paymentID, task := fixture.pushPayment(1000).RecordID, fixture.assignTask(fixture.worker)
	for name, schema := range readSchemas(t) {
		if !strings.HasSuffix(name, "Payload") {
			continue
		}
		for field := range schema.Properties {
			item, exists := fixture.listValidItems(paymentID, task)[name]
			require.True(t, exists, "listValidItems has no %s", name)
			check(fixture.admin, item, field, schema)
		}
	}
	fixture.listOpenReviews()
}

func TestPushOutbox_RejectsEveryValueThatTheContractForbids(t *testing.T) {
	t.Parallel()
	forEachPayloadField(t, func(admin *apitest.Client, item apitest.Item, field string, schema objectSchema) {
		values := schema.Properties[field].listInvalidValues()
		if slices.Contains(schema.Required, field) {
			values = append(values, nil)
		}
		for _, value := range values {
			actual := admin.PushRejected(item.With(apitest.Object{field: value}), "validation_failed")

			assert.Equal(t, field, actual, "%s with %.20v", item.Entity, value)
		}
	})
}

func TestPushOutbox_AcceptsTextOfTheMaximumLength(t *testing.T) {
	t.Parallel()
	formattedFields := []string{"phone", "guarantorPhone", "customerId"}
	forEachPayloadField(t, func(admin *apitest.Client, item apitest.Item, field string, schema objectSchema) {
		if length := schema.Properties[field].MaxLength; length > 0 && !slices.Contains(formattedFields, field) {
			admin.PushAccepted(item.With(apitest.Object{field: strings.Repeat("ɛ", length)}))
		}
	})
}

func TestPushOutbox_RejectsInconsistentFields(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for expected, item := range map[string]apitest.Item{
		"depositPesewas":     fixture.newSale().With(apitest.Object{"depositPesewas": 120_001}),
		"openingPaidPesewas": fixture.newExistingAgreement().With(apitest.Object{"openingPaidPesewas": 120_001}),
		"saleDate":           fixture.newExistingAgreement().With(apitest.Object{"saleDate": "2027-02-16"}),
		"lng":                fixture.newPayment(1000).With(apitest.Object{"lat": 6.7}),
	} {
		assert.Equal(t, expected, fixture.admin.PushRejected(item, "validation_failed"))
	}
}

func TestPushOutbox_MalformedItemDoesNotFailTheRequest(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for field, value := range (apitest.Object{"recordId": 7, "entity": "pay\x00ment", "op": "delete", "payload": "text"}) {
		malformed := apitest.Object{
			"id": uuid.New(), "entity": "payment", "recordId": uuid.New(), "op": "create", "payload": apitest.Object{}, "createdAt": "now",
		}
		malformed[field] = value

		actual := apitest.Decode[api.OutboxResponse](fixture.worker.Post("/outbox", apitest.Object{
			"items": []any{malformed, fixture.newPayment(1000)},
		})).Results

		assert.Equal(t, &field, actual[0].Error.Field)
		assert.Equal(t, api.OutboxResultStatusAccepted, actual[1].Status)
	}
}

func TestPushOutbox_RefusesAMalformedRequest(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for _, body := range []apitest.Object{
		{}, {"items": "text"}, {"items": []any{apitest.Object{}}}, {"items": slices.Repeat([]apitest.Item{fixture.newPayment(1)}, 201)},
	} {
		fixture.worker.Post("/outbox", body).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestPushOutbox_RefusesABodyOverOneMegabyte(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(1000).With(apitest.Object{"reference": strings.Repeat("0", 1<<20)})

	actual := fixture.worker.Post("/outbox", apitest.Object{"items": []apitest.Item{payment}})

	actual.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}
