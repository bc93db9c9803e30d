package apitest_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

const (
	targetAttemptLimit  = 15
	addressAttemptLimit = 100
)

// countUntilRateLimited returns the number of attempts that were answered before the first 429.
func countUntilRateLimited(attempt func() *apitest.Response) int {
	attemptCount := 0
	for attemptCount <= addressAttemptLimit && attempt().Status != http.StatusTooManyRequests {
		attemptCount++
	}
	return attemptCount
}

func exhaustLoginAttempts(client *apitest.Client, email string) {
	countUntilRateLimited(func() *apitest.Response { return attemptLogin(client, email, "wrong password") })
}

func TestRateLimit_StopsGuessesAtOneTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, unknownEmail, guesser := server.CreateFirm().Admin, apitest.GenerateEmail(), server.NewClient()
	attempts := map[string]func() *apitest.Response{
		"sign-in":                    func() *apitest.Response { return attemptLogin(server.NewClient(), admin.Email, "wrong") },
		"sign-in to unknown account": func() *apitest.Response { return attemptLogin(server.NewClient(), unknownEmail, "wrong") },
		"reset request":              func() *apitest.Response { return requestReset(server.NewClient(), admin.Email) },
		"reset code":                 func() *apitest.Response { return confirmReset(server.NewClient(), admin.Email, "AAAAAAAA") },
		"current password":           func() *apitest.Response { return changePassword(admin, "wrong") },
		"invite code":                func() *apitest.Response { return acceptInvite(guesser, "AAAAAAAA") },
	}
	for name, attempt := range attempts {
		assert.Equal(t, targetAttemptLimit, countUntilRateLimited(attempt), name)
	}
}

func TestRateLimit_StopsOneAddressAcrossAccounts(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	actual := countUntilRateLimited(func() *apitest.Response { return attemptLogin(client, apitest.GenerateEmail(), "wrong") })

	assert.Equal(t, addressAttemptLimit, actual)
}

func TestRateLimit_RefusesCorrectPasswordUntilWindowEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin
	exhaustLoginAttempts(admin, admin.Email)

	attemptLogin(admin, admin.Email, apitest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(15 * time.Minute)
	attemptLogin(admin, admin.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestRateLimit_SparesColleagueAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm, office := server.CreateFirm(), server.NewClient()
	worker := firm.AddWorker("Kofi Mensah")

	for range addressAttemptLimit {
		attemptLogin(office, worker.Email, "wrong password")
	}

	attemptLogin(office, firm.Admin.Email, apitest.Password).RequireStatus(http.StatusOK)
}

// acceptInviteAfterWrongCodes redeems a valid code from an address that has just sent wrongCodeCount wrong ones.
func acceptInviteAfterWrongCodes(t *testing.T, wrongCodeCount int) *apitest.Response {
	server := apitest.NewServer(t)
	invite := apitest.Decode[api.Invite](server.CreateFirm().Admin.Post("/invites", apitest.Object{"email": apitest.GenerateEmail()}))
	office := server.NewClient()
	for range wrongCodeCount {
		acceptInvite(office, "AAAAAAAA")
	}
	return acceptInvite(office, invite.Code)
}

func TestRateLimit_SparesValidInviteAtTheSameAddress(t *testing.T) {
	t.Parallel()

	acceptInviteAfterWrongCodes(t, addressAttemptLimit-1).RequireStatus(http.StatusOK)
}

func TestRateLimit_RefusesValidInvitePastTheAddressLimit(t *testing.T) {
	t.Parallel()

	acceptInviteAfterWrongCodes(t, addressAttemptLimit).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRateLimit_DoesNotCountSuccesses(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	for range targetAttemptLimit + 1 {
		attemptLogin(admin, admin.Email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestRateLimit_HoldsForConcurrentAttemptsOnTwoInstances(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instances := []*apitest.Instance{deployment.StartInstance(), deployment.StartInstance()}
	expected := slices.Repeat([]int{http.StatusUnauthorized, http.StatusTooManyRequests}, targetAttemptLimit)

	actual := make([]int, len(expected))
	var group sync.WaitGroup
	for index := range actual {
		group.Go(func() {
			actual[index] = attemptLogin(instances[index%2].NewClient(), "ama@example.com", "wrong").Status
		})
	}
	group.Wait()

	assert.ElementsMatch(t, expected, actual)
}

func TestRateLimit_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	deployment.Config.TrustedProxies = nil
	instance := deployment.StartInstance()

	actual := countUntilRateLimited(func() *apitest.Response { return acceptInvite(instance.NewClient(), "AAAAAAAA") })

	assert.Equal(t, targetAttemptLimit, actual)
}

func TestDeleteExpiredRecords_KeepsOnlyCurrentCounters(t *testing.T) {
	t.Parallel()
	instance := apitest.NewDeployment(t).StartInstance()
	attemptLogin(instance.NewClient(), "ama@example.com", "wrong")
	instance.Clock.Advance(15 * time.Minute)
	attemptLogin(instance.NewClient(), "kofi@example.com", "wrong")

	require.NoError(t, instance.Service.DeleteExpiredRecords(t.Context()))

	var counterCount int
	require.NoError(t, instance.SQL.QueryRow(`SELECT count(*) FROM rate_limits`).Scan(&counterCount))
	assert.Equal(t, 2, counterCount, "one for the account and one for the address")
}

func TestRateLimit_IgnoresCorrectPasswordOfDeactivatedUser(t *testing.T) {
	t.Parallel()
	f := newSaleFixture(t)
	f.deactivateWorker()

	for range targetAttemptLimit + 1 {
		attemptLogin(f.NewClient(), f.worker.Email, apitest.Password).RequireError(http.StatusForbidden, "user_deactivated")
	}
}
