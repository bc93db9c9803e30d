package apitest_test

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

func buildOversizedBody() []byte {
	return []byte(`{"email": "` + strings.Repeat("a", 1<<20) + `"}`)
}

func TestRequestBody_RefusesDeclaredLengthOverLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	response := client.Send(http.MethodPost, "/auth/login", "application/json", buildOversizedBody())

	response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestRequestBody_RefusesChunkedBodyOverLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	bodyOfUnknownLength := io.MultiReader(bytes.NewReader(buildOversizedBody()))

	response, err := client.TrySend(http.MethodPost, "/auth/login", "application/json", bodyOfUnknownLength)

	require.NoError(t, err)
	response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestRequestBody_RefusesMalformedJSON(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	for _, body := range []string{"", "{", "[]", "null", `"text"`} {
		client.Send(http.MethodPost, "/auth/login", "application/json", []byte(body)).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestRouter_RefusesMalformedID(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	admin.Delete("/invites/7").RequireError(http.StatusBadRequest, "validation_failed")
}

func TestRouter_AnswersUnknownPathWithNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestRouter_CompressesOnlyLargeResponses(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin
	for range 5 {
		createInvite(admin)
	}

	assert.False(t, admin.Get("/healthz").WasCompressed)
	assert.True(t, admin.Get("/invites").WasCompressed)
}

func TestRouter_ForbidsCaching(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	assert.Equal(t, "no-store", admin.Get("/sync").Header.Get("Cache-Control"))
}

func TestMetrics_AreServedOnlyOnTheirOwnPort(t *testing.T) {
	t.Parallel()
	instance := apitest.NewDeployment(t).StartInstance()
	instance.NewClient().Get("/readyz").RequireStatus(http.StatusOK)

	actual := apitest.Connect(t, instance.MetricsURL).NewClient().Get("/metrics")

	assert.Contains(t, string(actual.Body), `kakra_http_request_duration_seconds_count{route="GET /readyz",status="200"} 1`)
	instance.NewClient().Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestRouter_TreatsEmptyFilterAsAbsent(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(1000)

	for path, emptyFilters := range map[string]string{
		"/analytics": "?from=&to=&agent=", "/feed": "?type&agent&cursor", "/tasks": "?status=", "/exports/payments.csv": "?from=&to=",
	} {
		expected, actual := fixture.admin.Get(path), fixture.admin.Get(path+emptyFilters)

		actual.RequireStatus(http.StatusOK)
		assert.Equal(t, string(expected.Body), string(actual.Body), path)
	}
}
