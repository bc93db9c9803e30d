package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

// renameSelf is the simplest request that needs a token and writes.
func renameSelf(client *apitest.Client) *apitest.Response {
	return client.Put("/profile", apitest.Object{"name": "Akosua Boateng"})
}

func TestToken_ExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin

	server.TokenClock.Advance(90 * 24 * time.Hour)

	renameSelf(admin).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestToken_IsRenewedByUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin
	server.TokenClock.Advance(89 * 24 * time.Hour)

	admin.Token = renameSelf(admin).Header.Get("X-Renewed-Token")
	server.TokenClock.Advance(89 * 24 * time.Hour)

	renameSelf(admin).RequireStatus(http.StatusOK)
}

func TestToken_IsNotRenewedOnItsFirstDay(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	assert.NotContains(t, renameSelf(admin).Header, "X-Renewed-Token")
}

// signInAheadOfDatabase returns a device whose token was issued after the backup from which the database was restored.
func signInAheadOfDatabase(t *testing.T, server *apitest.Server, firm *apitest.Firm) *apitest.Client {
	t.Helper()
	worker := firm.AddWorker("Kofi Mensah")
	signOutUser(firm.Admin, worker)
	device := server.StartSession("/auth/login", apitest.Object{"email": worker.Email, "password": apitest.Password})
	_, err := server.SQL.Exec(`UPDATE users SET token_version = 0 WHERE id = $1`, worker.UserID)
	require.NoError(t, err)
	return device
}

func TestToken_NewerThanRestoredDatabaseIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	device := signInAheadOfDatabase(t, server, server.CreateFirm())

	renameSelf(device).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestToken_NewerThanRestoredDatabaseIsRevokedByLaterSignOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	device := signInAheadOfDatabase(t, server, firm)

	server.Clock.Advance(time.Hour)
	signOutUser(firm.Admin, device)

	renameSelf(device).RequireError(http.StatusUnauthorized, "session_revoked")
}
