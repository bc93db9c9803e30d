package apitest_test

import (
	"encoding/hex"
	"fmt"
	"io"
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
	"kakra/server/internal/objectstore"
)

const secondEncryptionKey = "2:ICEiIyQlJicoKSorLC0uLzAxMjM0NTY3ODk6Ozw9Pj8="

// writeSecrets sends personal data down every path that stores it, and returns that data with the credentials.
func (f *deployedFixture) writeSecrets(t *testing.T) []string {
	t.Helper()
	location := apitest.Object{"lat": 6.6884123, "lng": -1.6244321}
	payment := f.newPayment(10_000).With(location)
	f.worker.PushAccepted(
		f.NewUpdate(f.customer, apitest.Object{"nationalId": "GHA-712345678-9", "addressText": "Behind the blue kiosk"}).With(location),
		f.newSale().With(apitest.Object{"guarantorName": "Yaw Gyamfi", "guarantorPhone": "0551234567"}),
		payment,
		f.NewInteraction(f.customer.RecordID),
		f.NewVoidRequest(payment.RecordID).With(apitest.Object{"reason": "Akosua paid less"}),
		f.NewHandover(5_000).With(apitest.Object{"note": "From Akosua"}),
	)
	f.worker.PushRejected(f.NewPayment(uuid.New(), 10_000).With(location), "not_found")
	f.worker.PushRejected(f.NewCustomer().With(apitest.Object{"phone": "0241234567 or 8"}), "validation_failed")
	f.admin.PushAccepted(f.NewTask(f.worker.UserID).With(apitest.Object{"title": "Visit Akosua", "note": "Call 0241234567"}))
	f.admin.Post("/payments/"+payment.RecordID.String()+"/void", apitest.Object{"reason": "Akosua disputes it"}).RequireStatus(http.StatusNoContent)
	f.cancelSale(apitest.Object{"reason": "Akosua returned it"}).RequireStatus(http.StatusNoContent)
	f.admin.Get("/feed?agent=Akosua").RequireStatus(http.StatusBadRequest)
	f.admin.Get("/customers/" + f.customer.RecordID.String() + "/statement").RequireStatus(http.StatusOK)
	attemptLogin(f.NewClient(), "stranger@example.com", "a mistyped password").RequireStatus(http.StatusUnauthorized)
	requestReset(f.NewClient(), f.admin.Email).RequireStatus(http.StatusAccepted)
	f.addPhoto()

	return []string{
		"Akosua", "Boateng", "241234567", "712345678", "blue kiosk", "6.6884123", "1.6244321", "Gyamfi", "551234567", "Bantama",
		"pixels of a portrait", "stranger@example.com", "a mistyped password", apitest.Password, f.admin.Token, f.worker.Token,
		createInvite(f.admin).Code, issueResetCode(f.admin, f.worker), waitForMailedCode(t, f.deployment, f.instance, f.admin.Email),
	}
}

// assertOmitsSecrets also searches for hex, in which pg_dump prints bytea columns.
func assertOmitsSecrets(t *testing.T, content string, secrets []string) {
	t.Helper()
	for _, secret := range secrets {
		isReadable := strings.Contains(content, secret) || strings.Contains(content, hex.EncodeToString([]byte(secret)))
		assert.False(t, isReadable, "%q is readable", secret)
	}
}

func (f *deployedFixture) readStoredPhoto(t *testing.T, photoID uuid.UUID) []byte {
	t.Helper()
	settings := f.deployment.Config.S3
	key := fmt.Sprintf("%s/%s/%s", f.firm.ID, f.customer.RecordID, photoID)
	object, err := objectstore.NewClient(settings).GetObject(t.Context(), &s3.GetObjectInput{Bucket: &settings.Bucket, Key: &key})
	require.NoError(t, err)
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	require.NoError(t, err)
	return content
}

func TestConfidentiality_DatabaseDumpHoldsNoSecret(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	secrets := fixture.writeSecrets(t)

	dump, err := exec.CommandContext(t.Context(), "pg_dump", fixture.deployment.Config.Database.URL).Output()

	require.NoError(t, err)
	require.Contains(t, string(dump), fixture.customer.RecordID.String())
	assertOmitsSecrets(t, string(dump), secrets)
}

func TestConfidentiality_LogsHoldNoSecret(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	secrets := append(fixture.writeSecrets(t), fixture.admin.Email, "Kofi Mensah", fixture.admin.Address)

	logs := fixture.deployment.ReadLogs()

	require.Contains(t, logs, "POST /outbox")
	assertOmitsSecrets(t, logs, secrets)
}

func TestConfidentiality_S3HoldsNoReadablePhoto(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)

	actual := fixture.readStoredPhoto(t, fixture.addPhoto())

	assertOmitsSecrets(t, string(actual), []string{"pixels of a portrait"})
}

func TestConfidentiality_RedisHoldsOnlyTheRequestID(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	redis, err := asynq.ParseRedisURI(fixture.deployment.Config.Redis.URL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redis)
	defer inspector.Close()

	fixture.deployment.SMTP.SetDown(true)
	requestReset(fixture.admin, fixture.admin.Email).RequireStatus(http.StatusAccepted)
	requestIDs, err := fixture.Service.ListResetRequestIDs(t.Context())
	require.NoError(t, err)
	var task *asynq.TaskInfo
	apitest.WaitUntil(t, "the task has failed", func() bool {
		task, err = inspector.GetTaskInfo(fixture.deployment.Config.Redis.Queue, requestIDs[0].String())
		return err == nil && task.LastErr != ""
	})

	assert.Equal(t, requestIDs[0][:], task.Payload)
	assert.NotContains(t, task.LastErr, fixture.admin.Email)
}

// rotateKey restarts the server with a second key as the active one.
func (f *deployedFixture) rotateKey() {
	f.instance.Stop()
	f.deployment.Config.Database.EncryptionKeys = []string{apitest.EncryptionKey, secondEncryptionKey}
	f.deployment.Config.Database.EncryptionKeyID = 2
	f.instance = f.deployment.StartInstance()
	f.Server = f.instance.Server
	f.admin, f.worker = f.admin.Via(f.Server), f.worker.Via(f.Server)
}

func TestKeyRotation_KeepsOldValuesReadable(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	photoID := fixture.addPhoto()
	expected := fixture.admin.PullAll("")

	fixture.rotateKey()

	assert.Equal(t, expected, fixture.admin.PullAll(""))
	assert.Equal(t, jpegPhoto, fixture.admin.Get(fixture.buildPhotoPath(photoID)).Body)
}

func TestKeyRotation_RecognisesEarlierOutboxItem(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	payment := fixture.pushPayment(30_000)

	fixture.rotateKey()
	fixture.worker.PushAccepted(payment)

	assert.Len(t, fixture.getSale().Payments, 1)
}

func TestKeyRotation_WritesWithTheNewKey(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)

	fixture.rotateKey()
	photoID := fixture.addPhoto()

	var customerDetails []byte
	require.NoError(t, fixture.SQL.QueryRow(`SELECT details FROM customers`).Scan(&customerDetails))
	assert.Equal(t, byte(2), customerDetails[0])
	assert.Equal(t, byte(2), fixture.readStoredPhoto(t, photoID)[0])
}
