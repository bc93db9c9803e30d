package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

const newPassword = "a new long password"

func issueResetCode(admin, user *apitest.Client) string {
	return apitest.Decode[api.ResetCode](admin.Post(buildWorkerPath(user, "reset-code"), nil)).Code
}

func confirmReset(client *apitest.Client, email, code string) *apitest.Response {
	return client.Post("/auth/confirm-reset", apitest.Object{"email": email, "code": code, "password": newPassword})
}

func changePassword(client *apitest.Client, currentPassword string) *apitest.Response {
	return client.Post("/auth/change-password", apitest.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

type resetFixture struct {
	server *apitest.Server
	admin  *apitest.Client
	worker *apitest.Client
	code   string
}

func createResetFixture(t *testing.T) resetFixture {
	t.Helper()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")
	return resetFixture{server: server, admin: firm.Admin, worker: worker, code: issueResetCode(firm.Admin, worker)}
}

func (f resetFixture) confirm() *apitest.Response {
	return confirmReset(f.server.NewClient(), f.worker.Email, f.code)
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	changePassword(admin, apitest.Password).RequireStatus(http.StatusOK)

	attemptLogin(admin, admin.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	attemptLogin(admin, admin.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_LeavesOnlyTheReturnedTokenValid(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	session := apitest.Decode[api.Session](changePassword(admin, apitest.Password))

	renameSelf(admin).RequireError(http.StatusUnauthorized, "session_revoked")
	admin.Token = session.Token
	renameSelf(admin).RequireStatus(http.StatusOK)
}

func TestChangePassword_RefusesWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	changePassword(admin, "wrong password").RequireError(http.StatusBadRequest, "wrong_password")
}

func TestChangePassword_RevokesResetCodes(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)

	changePassword(fixture.worker, apitest.Password).RequireStatus(http.StatusOK)

	fixture.confirm().RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestConfirmReset_SignsOutOtherDevices(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)

	fixture.confirm().RequireStatus(http.StatusOK)

	renameSelf(fixture.worker).RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestConfirmReset_RefusesUsedCode(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)

	fixture.confirm().RequireStatus(http.StatusOK)

	fixture.confirm().RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestConfirmReset_RefusesCodeAfterAnHour(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)

	fixture.server.Clock.Advance(time.Hour)

	fixture.confirm().RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestConfirmReset_RefusesCodeOfDeactivatedUser(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)

	setUserStatus(fixture.admin, fixture.worker, "deactivated").RequireStatus(http.StatusNoContent)

	fixture.confirm().RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestConfirmReset_AnswersAnotherAccountAndUnknownAccountAlike(t *testing.T) {
	t.Parallel()
	fixture := createResetFixture(t)
	client := fixture.server.NewClient()

	expected := confirmReset(client, fixture.admin.Email, fixture.code).RequireError(http.StatusBadRequest, "invalid_reset_code")
	actual := confirmReset(client, apitest.GenerateEmail(), fixture.code).RequireError(http.StatusBadRequest, "invalid_reset_code")

	assert.Equal(t, expected, actual)
}

func TestIssueResetCode_RefusesTheCallersOwnAccount(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	admin.Post(buildWorkerPath(admin, "reset-code"), nil).RequireError(http.StatusBadRequest, "validation_failed")
}
