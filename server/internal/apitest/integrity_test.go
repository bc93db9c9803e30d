package apitest_test

import (
	"encoding/hex"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
	"kakra/server/internal/service"
)

func TestDatabase_RefusesToRewriteTheTrail(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(1000)
	fixture.voidPayment(fixture.pushPayment(2000)).RequireStatus(http.StatusNoContent)
	fixture.confirmHandover(fixture.declareHandover(1), apitest.Object{"countedPesewas": 1}).RequireStatus(http.StatusNoContent)

	for _, statement := range []string{
		`UPDATE payments SET amount_pesewas = 1 WHERE firm_id = $1 AND voided_at IS NULL`,
		`UPDATE payments SET amount_pesewas = 1, voided_at = now(), void_reason = 'x' WHERE firm_id = $1 AND voided_at IS NULL`,
		`UPDATE payments SET voided_at = NULL, void_reason = NULL WHERE firm_id = $1 AND voided_at IS NOT NULL`,
		`UPDATE payments SET void_reason = 'x' WHERE firm_id = $1 AND voided_at IS NOT NULL`,
		`DELETE FROM payments WHERE firm_id = $1`,
		`UPDATE handovers SET counted_pesewas = 0 WHERE firm_id = $1`,
		`DELETE FROM handovers WHERE firm_id = $1`,
		`UPDATE audit_entries SET actor_name = '' WHERE firm_id = $1`,
		`DELETE FROM audit_entries WHERE firm_id = $1`,
	} {
		_, err := fixture.SQL.ExecContext(t.Context(), statement, fixture.firm.ID)

		assert.ErrorContains(t, err, "is refused by trigger", statement)
	}
}

// The test is not parallel, because TRUNCATE locks a table that every other test uses.
func TestDatabase_RefusesToTruncateTheTrail(t *testing.T) {
	server := apitest.NewServer(t)

	for _, table := range []string{"payments", "handovers", "audit_entries", "customers CASCADE"} {
		_, err := server.SQL.ExecContext(t.Context(), "TRUNCATE "+table)

		assert.ErrorContains(t, err, "is refused by trigger", table)
	}
}

func TestDatabase_HoldsNoReadablePersonalValue(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	const secret, phone, latitude = "Confidential", "0557654321", 6.6884801
	payment := fixture.newPayment(1000).With(apitest.Object{"lat": latitude, "lng": latitude})
	fixture.admin.PushAccepted(
		fixture.NewUpdate(fixture.customer, apitest.Object{
			"fullName": secret, "phone": phone, "nationalId": secret, "addressText": secret, "lat": latitude, "lng": latitude,
		}),
		fixture.newSale().With(apitest.Object{"guarantorName": secret, "guarantorPhone": phone}),
		payment,
		fixture.NewVoidRequest(payment.RecordID).With(apitest.Object{"reason": secret}),
		fixture.NewInteraction(fixture.customer.RecordID).With(apitest.Object{"text": secret}),
		fixture.NewTask(fixture.worker.UserID).With(apitest.Object{"title": secret, "note": secret}),
		fixture.NewHandover(1).With(apitest.Object{"note": secret}),
	)
	fixture.admin.PushRejected(fixture.newSale().With(apitest.Object{"guarantorName": secret, "frequency": secret}), "validation_failed")
	fixture.admin.Post("/payments/"+payment.RecordID.String()+"/void", apitest.Object{"reason": secret}).RequireStatus(http.StatusNoContent)
	fixture.cancelSale(apitest.Object{"reason": secret, "courtOrderReference": secret}).RequireStatus(http.StatusNoContent)

	for _, table := range []string{
		"customers", "agreements", "payments", "interactions", "tasks", "handovers", "reviews", "audit_entries", "outbox_receipts",
	} {
		var actual string
		query := `SELECT string_agg(stored::text, '') FROM ` + table + ` stored WHERE firm_id = $1`
		require.NoError(t, fixture.SQL.QueryRowContext(t.Context(), query, fixture.firm.ID).Scan(&actual))
		for _, value := range []string{secret, phone, "6.68848"} {
			assert.NotContains(t, actual, value, table)
			assert.NotContains(t, actual, hex.EncodeToString([]byte(value)), table)
		}
	}
}

func TestVerifyFirm_ReportsAlteredValues(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ statement, expected string }{
		"altered balance": {`UPDATE agreements SET balance_pesewas = 1 WHERE firm_id = $1`, "agreement "},
		"altered figure":  {`UPDATE daily_figures SET cash_pesewas = 1 WHERE firm_id = $1 AND date = '2027-02-15'`, "on 2027-02-15"},
		"missing figures": {`DELETE FROM daily_figures WHERE firm_id = $1 AND date = '2027-04-15'`, "on 2027-04-15"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createFirmWithSale(apitest.NewServer(t))
			_, err := fixture.SQL.ExecContext(t.Context(), testCase.statement, fixture.firm.ID)
			require.NoError(t, err)

			actual, err := service.VerifyFirm(t.Context(), fixture.Store, fixture.firm.ID)

			require.NoError(t, err)
			require.Len(t, actual, 1)
			assert.Contains(t, actual[0].Subject, testCase.expected)
		})
	}
}
