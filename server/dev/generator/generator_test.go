package generator

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
	"kakra/server/internal/domain"
)

var testNow = time.Date(2027, time.February, 15, 10, 0, 0, 0, time.UTC)

func TestMain(m *testing.M) {
	apitest.Run(m)
}

func createTestStaff(profile Profile) staff {
	created := staff{admin: domain.Actor{UserID: uuid.New(), Role: domain.RoleAdmin}}
	for _, login := range buildLogins(profile).Workers {
		created.agents = append(created.agents, domain.Actor{UserID: uuid.New(), Name: login.Name})
	}
	return created
}

func TestGenerate_DemoFirmFillsTheDashboard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	logins, err := Generate(t.Context(), server.Service, server.SQL, DemoProfile, server.Clock.Now())
	require.NoError(t, err)

	admin := server.StartSession("/auth/login", apitest.Object{"email": logins.Admin.Email, "password": logins.Admin.Password})
	actual := apitest.Decode[api.Analytics](admin.Get("/analytics"))
	assert.Equal(t, DemoProfile.AgreementCount, actual.AgreementCount)
	assert.InDelta(t, 0.1, actual.DelinquencyRate, 0.06)
	assert.Positive(t, actual.CollectedTodayPesewas)
	assert.Equal(t, 3, actual.OpenReviewCount)
	assert.Equal(t, 2, actual.UnconfirmedHandoverCount)
}

func TestGenerate_RepeatAddsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	profile := Profile{
		FirmName: "Small", EmailDomain: "small.example", AgentCount: 1, CustomerCount: 5, AgreementCount: 6,
		HistoryDayCount: 20, SyncIntervalDays: 7,
	}

	for range 2 {
		_, err := Generate(t.Context(), server.Service, server.SQL, profile, server.Clock.Now())
		require.NoError(t, err)
	}

	admin := server.StartSession("/auth/login", apitest.Object{"email": "admin@small.example", "password": Password})
	assert.Equal(t, 6, apitest.Decode[api.Analytics](admin.Get("/analytics")).AgreementCount)
}

func TestGenerate_StartsAfreshAfterAnInterruption(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	profile := Profile{
		FirmName: "Interrupted", EmailDomain: "interrupted.example", AgentCount: 1, CustomerCount: 20, AgreementCount: 30,
		HistoryDayCount: 60, SyncIntervalDays: 1,
	}
	ctx, interrupt := context.WithCancel(t.Context())
	go func() {
		defer interrupt()
		for hasFirm := false; !hasFirm && ctx.Err() == nil; {
			_ = server.SQL.QueryRow(`SELECT EXISTS (SELECT FROM firms WHERE name = $1)`, profile.FirmName).Scan(&hasFirm)
		}
	}()
	_, _ = Generate(ctx, server.Service, server.SQL, profile, server.Clock.Now())

	logins, err := Generate(t.Context(), server.Service, server.SQL, profile, server.Clock.Now())
	require.NoError(t, err)

	admin := server.StartSession("/auth/login", apitest.Object{"email": logins.Admin.Email, "password": Password})
	assert.Equal(t, 30, apitest.Decode[api.Analytics](admin.Get("/analytics")).AgreementCount)
}

func TestPlanHistory_TypicalFirmHasTheStatedRecordCounts(t *testing.T) {
	profile, err := NewBenchmarkProfile("typical", 7)
	require.NoError(t, err)
	expected := map[domain.Entity]int{
		domain.EntityCustomer: 2000, domain.EntityAgreement: 2500, domain.EntityPayment: 40_000, domain.EntityInteraction: 5000,
	}

	actual := map[domain.Entity]int{}
	for _, item := range planHistory(profile, createTestStaff(profile), testNow) {
		actual[item.entity]++
	}

	assert.Subset(t, actual, expected)
}

// The dev server plans the demo firm at whatever time it is first started.
func TestPlanHistory_DemoEventsFollowTheirReferencesAndEndByNow(t *testing.T) {
	for now := testNow; now.Before(testNow.AddDate(1, 0, 0)); now = now.Add(49 * time.Hour) {
		createdIDs := map[uuid.UUID]bool{}
		for _, item := range planHistory(DemoProfile, createTestStaff(DemoProfile), now) {
			require.False(t, item.time.After(now), "%s at %s is after %s", item.entity, item.time, now)
			for _, field := range []string{"productId", "customerId", "agreementId", "paymentId"} {
				if id, hasReference := item.payload[field].(uuid.UUID); hasReference {
					require.True(t, createdIDs[id], "%s precedes its %s when now is %s", item.entity, field, now)
				}
			}
			createdIDs[item.recordID] = true
		}
	}
}
