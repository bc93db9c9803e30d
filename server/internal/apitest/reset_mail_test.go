package apitest_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

var mailedCodePattern = regexp.MustCompile(`code is (\w{8})`)

func requestReset(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/reset", apitest.Object{"email": email})
}

// waitForMailedCode waits until every request is finished, and returns the code of the latest mail.
func waitForMailedCode(t *testing.T, deployment *apitest.Deployment, instance *apitest.Instance, email string) string {
	t.Helper()
	waitForResetRequests(t, instance)
	mails := deployment.Inbox.ListMails(email)
	require.NotEmpty(t, mails)
	return mailedCodePattern.FindStringSubmatch(mails[len(mails)-1])[1]
}

func waitForResetRequests(t *testing.T, instance *apitest.Instance) {
	t.Helper()
	apitest.WaitUntil(t, "no reset request is pending", func() bool {
		pendingIDs, err := instance.Service.ListResetRequestIDs(t.Context())
		require.NoError(t, err)
		return len(pendingIDs) == 0
	})
}

func TestRequestReset_MailsCodeThatSetsThePassword(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instance := deployment.StartInstance()
	email, client := instance.CreateFirm().Admin.Email, instance.NewClient()

	requestReset(client, email).RequireStatus(http.StatusAccepted)
	confirmReset(client, email, waitForMailedCode(t, deployment, instance, email)).RequireStatus(http.StatusOK)

	attemptLogin(client, email, newPassword).RequireStatus(http.StatusOK)
}

func TestRequestReset_AcceptsUnknownAccountAndMailsNothing(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instance := deployment.StartInstance()

	requestReset(instance.NewClient(), "nobody@example.com").RequireStatus(http.StatusAccepted)
	waitForResetRequests(t, instance)

	assert.Empty(t, deployment.Inbox.ListMails("nobody@example.com"))
}

func TestRequestReset_DropsRefusedRecipientWithoutLoggingIt(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instance := deployment.StartInstance()
	admin := instance.StartSession("/auth/signup", apitest.Object{"email": "ama@adom.invalid", "password": apitest.Password, "firmName": "Adom"})

	requestReset(admin, admin.Email).RequireStatus(http.StatusAccepted)
	waitForResetRequests(t, instance)

	deployment.WaitForLog("refused the recipient with code 550")
	assert.NotContains(t, deployment.ReadLogs(), admin.Email)
}

func TestRequestReset_MailsOnceWithTwoInstances(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	instance, _ := deployment.StartInstance(), deployment.StartInstance()
	admin := instance.CreateFirm().Admin

	requestReset(admin, admin.Email).RequireStatus(http.StatusAccepted)
	waitForResetRequests(t, instance)

	assert.Len(t, deployment.Inbox.ListMails(admin.Email), 1)
}

func TestRequestReset_MailsAfterAnOutage(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		getProxy        func(*apitest.Deployment) *apitest.Proxy
		expectedLogText string
	}{
		"Redis": {func(deployment *apitest.Deployment) *apitest.Proxy { return deployment.Redis }, "enqueue reset mail"},
		"SMTP":  {func(deployment *apitest.Deployment) *apitest.Proxy { return deployment.SMTP }, "run task"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			deployment := apitest.NewDeployment(t)
			testCase.getProxy(deployment).SetDown(true)
			instance := deployment.StartInstance()
			admin := instance.CreateFirm().Admin
			requestReset(admin, admin.Email).RequireStatus(http.StatusAccepted)
			deployment.WaitForLog(testCase.expectedLogText)

			testCase.getProxy(deployment).SetDown(false)

			confirmReset(admin, admin.Email, waitForMailedCode(t, deployment, instance, admin.Email)).RequireStatus(http.StatusOK)
		})
	}
}
