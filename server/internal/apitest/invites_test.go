package apitest_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func createInvite(admin *apitest.Client) api.Invite {
	return apitest.Decode[api.Invite](admin.Post("/invites", apitest.Object{"email": apitest.GenerateEmail()}))
}

func acceptInvite(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/auth/accept-invite", apitest.Object{"code": code, "name": "Kofi Mensah", "password": apitest.Password})
}

func TestAcceptInvite_CreatesWorkerInTheFirm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	invite := createInvite(firm.Admin)

	actual := apitest.Decode[api.Session](acceptInvite(server.NewClient(), invite.Code))

	assert.Equal(t, firm.ID, actual.Firm.ID)
	assert.Equal(t, api.RoleWorker, actual.User.Role)
	assert.Equal(t, invite.Email, actual.User.Email)
}

func TestAcceptInvite_IgnoresCaseAndSpacesInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := strings.ToLower(createInvite(server.CreateFirm().Admin).Code)

	acceptInvite(server.NewClient(), " "+code[:4]+" "+code[4:]).RequireStatus(http.StatusOK)
}

func TestAcceptInvite_AdmitsOneOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invite := createInvite(server.CreateFirm().Admin)

	actual := make([]int, 3)
	var group sync.WaitGroup
	for index := range actual {
		group.Go(func() { actual[index] = acceptInvite(server.NewClient(), invite.Code).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone}, actual)
}

func TestAcceptInvite_RefusesCodeAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invite := createInvite(server.CreateFirm().Admin)

	server.Clock.Advance(7 * 24 * time.Hour)

	acceptInvite(server.NewClient(), invite.Code).RequireError(http.StatusGone, "invite_unavailable")
}

func TestAcceptInvite_RefusesRevokedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin
	invite := createInvite(admin)

	admin.Delete("/invites/" + invite.ID.String()).RequireStatus(http.StatusNoContent)

	acceptInvite(server.NewClient(), invite.Code).RequireError(http.StatusGone, "invite_unavailable")
}

func TestCreateInvite_RefusesEmailOfExistingAccount(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	admin.Post("/invites", apitest.Object{"email": admin.Email}).RequireError(http.StatusConflict, "account_exists")
}

func TestCreateInvite_RequiresEmailOrPhone(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	admin.Post("/invites", apitest.Object{}).RequireError(http.StatusBadRequest, "validation_failed")
}

func TestCreateInvite_ReplacesEarlierInviteForTheSameEmail(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin
	earlierInvite := createInvite(admin)

	expected := apitest.Decode[api.Invite](admin.Post("/invites", apitest.Object{"email": earlierInvite.Email, "role": "admin"}))

	assert.Equal(t, []api.Invite{expected}, apitest.Decode[api.InviteList](admin.Get("/invites")).Items)
}

func TestListInvites_OmitsUsedAndExpiredInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	createInvite(firm.Admin)
	server.Clock.Advance(8 * 24 * time.Hour)
	firm.AddWorker("Kofi Mensah")
	expected := []api.Invite{createInvite(firm.Admin)}

	actual := apitest.Decode[api.InviteList](firm.Admin.Get("/invites")).Items

	assert.Equal(t, expected, actual)
}
