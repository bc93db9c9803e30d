package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func attemptLogin(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func TestSignUp_CreatesFirmAndAdmin(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	actual := apitest.Decode[api.Session](client.Post("/auth/signup", apitest.Object{
		"email": apitest.GenerateEmail(), "password": apitest.Password, "firmName": " Ɔpɔku & Sons ", "name": "Yaw Ɔpɔku",
	}))

	assert.Equal(t, "Ɔpɔku & Sons", actual.Firm.Name)
	assert.Equal(t, 7, actual.Firm.GraceDays)
	assert.Equal(t, "Yaw Ɔpɔku", actual.User.Name)
	assert.Equal(t, api.RoleAdmin, actual.User.Role)
}

func TestSignUp_RefusesEmailThatDiffersOnlyInCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin

	response := server.NewClient().Post("/auth/signup", apitest.Object{
		"email": strings.ToUpper(admin.Email), "password": apitest.Password, "firmName": "Another firm",
	})

	response.RequireError(http.StatusConflict, "account_exists")
}

func TestSignUp_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	testCases := []struct {
		name, field string
		value       any
	}{
		{"email without a domain", "email", "ama"},
		{"email with a header", "email", "ama@example.com\r\nBcc: kofi@example.com"},
		{"short password", "password", "1234567"},
		{"password of 40 characters and 80 bytes", "password", strings.Repeat("ɔ", 40)},
		{"blank firm name", "firmName", " \x00 "},
		{"long firm name", "firmName", strings.Repeat("a", 101)},
		{"number as name", "name", 5},
	}
	for _, testCase := range testCases {
		body := apitest.Object{"email": apitest.GenerateEmail(), "password": apitest.Password, "firmName": "Adom"}
		body[testCase.field] = testCase.value

		actual := client.Post("/auth/signup", body).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, &testCase.field, actual.Field, testCase.name)
	}
}

func TestLogIn_IgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin

	actual := apitest.Decode[api.Session](attemptLogin(server.NewClient(), " "+strings.ToUpper(admin.Email)+" ", apitest.Password))

	assert.Equal(t, admin.UserID, actual.User.ID)
}

func TestLogIn_AcceptsPhoneInInternationalForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invite := apitest.Decode[api.Invite](server.CreateFirm().Admin.Post("/invites", apitest.Object{"phone": "020 900 0001"}))
	worker := server.StartSession("/auth/accept-invite", apitest.Object{"code": invite.Code, "name": "Kofi", "password": apitest.Password})

	actual := server.StartSession("/auth/login", apitest.Object{"phone": "+233 (0) 20-900-0001", "password": apitest.Password})

	assert.Equal(t, worker.UserID, actual.UserID)
}

func TestLogIn_AnswersUnknownAccountAndWrongPasswordAlike(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin

	for _, email := range []string{admin.Email, apitest.GenerateEmail()} {
		actual := attemptLogin(server.NewClient(), email, "wrong password")

		actual.RequireStatus(http.StatusUnauthorized)
		assert.JSONEq(t, `{"code": "invalid_credentials", "message": "Email or password is incorrect"}`, string(actual.Body))
	}
}

func TestLogIn_RefusesSuffixAfter72BytePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	admin := server.StartSession("/auth/signup", apitest.Object{"email": apitest.GenerateEmail(), "password": password, "firmName": "Adom"})

	attemptLogin(server.NewClient(), admin.Email, password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}
