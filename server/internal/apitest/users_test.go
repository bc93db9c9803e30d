package apitest_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
	"kakra/server/internal/domain"
)

func buildWorkerPath(user *apitest.Client, action string) string {
	return "/workers/" + user.UserID.String() + "/" + action
}

func setUserStatus(admin, user *apitest.Client, status string) *apitest.Response {
	return admin.Put(buildWorkerPath(user, "status"), apitest.Object{"status": status})
}

func setUserRole(admin, user *apitest.Client, role string) *apitest.Response {
	return admin.Put(buildWorkerPath(user, "role"), apitest.Object{"role": role})
}

func signOutUser(admin, user *apitest.Client) {
	admin.Post(buildWorkerPath(user, "sign-out"), nil).RequireStatus(http.StatusNoContent)
}

func getStoredUser(t *testing.T, server *apitest.Server, client *apitest.Client) domain.User {
	t.Helper()
	user, err := server.Store.FindUserByID(t.Context(), client.UserID)
	require.NoError(t, err)
	return user
}

func TestUpdateProfile_StoresTrimmedName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateFirm().AddWorker("Kofi Mensah")

	worker.Put("/profile", apitest.Object{"name": " Kofi Ɔpɔku "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Kofi Ɔpɔku", getStoredUser(t, server, worker).Name)
}

func TestSetWorkerStatus_DeactivationRefusesSignIn(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")

	setUserStatus(firm.Admin, worker, "deactivated").RequireStatus(http.StatusNoContent)

	attemptLogin(worker, worker.Email, apitest.Password).RequireError(http.StatusForbidden, "user_deactivated")
}

func TestSetWorkerStatus_ReactivationRestoresAccess(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")
	setUserStatus(firm.Admin, worker, "deactivated").RequireStatus(http.StatusNoContent)

	setUserStatus(firm.Admin, worker, "active").RequireStatus(http.StatusNoContent)

	renameSelf(worker).RequireStatus(http.StatusOK)
}

func TestSetWorkerStatus_RepeatKeepsDeactivationTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")
	expected := server.Clock.Now()
	setUserStatus(firm.Admin, worker, "deactivated").RequireStatus(http.StatusNoContent)

	server.Clock.Advance(time.Hour)
	setUserStatus(firm.Admin, worker, "deactivated").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getStoredUser(t, server, worker).DeactivatedAt.UTC())
}

func TestSetWorkerStatus_DeactivationRevokesTheUsersInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	secondAdmin := firm.AddUser("Yaw Darko", api.RoleAdmin)
	invite := createInvite(secondAdmin)

	setUserStatus(firm.Admin, secondAdmin, "deactivated").RequireStatus(http.StatusNoContent)

	acceptInvite(server.NewClient(), invite.Code).RequireError(http.StatusGone, "invite_unavailable")
}

func TestSetWorkerStatus_RefusesLastActiveAdmin(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	setUserStatus(firm.Admin, firm.AddUser("Yaw Darko", api.RoleAdmin), "deactivated").RequireStatus(http.StatusNoContent)

	setUserStatus(firm.Admin, firm.Admin, "deactivated").RequireError(http.StatusConflict, "last_admin")
}

func TestSetWorkerRole_AppliesToExistingToken(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	secondAdmin := firm.AddUser("Yaw Darko", api.RoleAdmin)

	setUserRole(firm.Admin, secondAdmin, "worker").RequireStatus(http.StatusNoContent)

	secondAdmin.Get("/invites").RequireError(http.StatusForbidden, "forbidden")
}

func TestSetWorkerRole_ConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	admins := []*apitest.Client{firm.Admin, firm.AddUser("Yaw Darko", api.RoleAdmin)}

	actual := make([]int, len(admins))
	var group sync.WaitGroup
	for index, admin := range admins {
		group.Go(func() { actual[index] = setUserRole(admin, admin, "worker").Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, actual)
}

func TestSignOutWorker_RevokesTokenButNotPassword(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	worker := firm.AddWorker("Kofi Mensah")

	signOutUser(firm.Admin, worker)

	renameSelf(worker).RequireError(http.StatusUnauthorized, "session_revoked")
	attemptLogin(worker, worker.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestWorkerRoutes_WriteAuditEntries(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	expected := map[api.AuditEntryAction][]api.AuditChange{
		"reset_code_issued": {},
		"user_signed_out":   {},
		"role_changed":      {{Field: "role", OldValue: new("worker"), NewValue: new("admin")}},
		"status_changed":    {{Field: "status", OldValue: new("active"), NewValue: new("deactivated")}},
	}

	issueResetCode(fixture.admin, fixture.worker)
	signOutUser(fixture.admin, fixture.worker)
	setUserRole(fixture.admin, fixture.worker, "admin").RequireStatus(http.StatusNoContent)
	fixture.deactivateWorker()

	actual := map[api.AuditEntryAction][]api.AuditChange{}
	for _, entry := range fixture.listAuditEntries() {
		assert.Equal(t, "Kofi Mensah", entry.SubjectName)
		actual[entry.Action] = entry.Changes
	}
	assert.Equal(t, expected, actual)
}

func TestLastSyncTime_IsStoredAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateFirm().AddWorker("Kofi Mensah")
	expected := server.Clock.Now().Add(80 * time.Second)

	for range 4 {
		worker.Pull("")
		server.Clock.Advance(40 * time.Second)
	}

	assert.Equal(t, expected, getStoredUser(t, server, worker).LastSyncAt.UTC())
}
