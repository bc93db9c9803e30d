//go:build unix

// These tests run the production binary against PostgreSQL clusters of their own.
package main_test

import (
	"log"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		log.Fatal(err)
	}
}

func runWithBinary(m *testing.M) error {
	directory, err := os.MkdirTemp("", "kakra-binary")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	// The cluster's user runs the binary too.
	if err := os.Chmod(directory, 0o755); err != nil {
		return err
	}
	binaryPath = filepath.Join(directory, "kakra-server")
	build := exec.Command("go", "build", "-o", binaryPath, ".")
	build.Stderr = os.Stderr
	if err := build.Run(); err != nil {
		return err
	}
	m.Run()
	return nil
}

// buildEnvironment returns the required settings. Redis, SMTP and S3 are down.
func buildEnvironment(t *testing.T, databaseURL string) []string {
	t.Helper()
	unreachable := apitest.StartUnreachableProxy(t).Address
	return []string{
		"HOST=127.0.0.1", "PORT=0", "METRICS_ADDRESS=127.0.0.1:0",
		"DATABASE_URL=" + databaseURL,
		"TOKEN_SECRET=" + apitest.TokenSecret,
		"ENCRYPTION_KEYS=" + apitest.EncryptionKey,
		"REDIS_URL=redis://" + unreachable.String(),
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(unreachable.Port), "SMTP_FROM=no-reply@example.com",
		"S3_ENDPOINT=http://" + unreachable.String(), "S3_BUCKET=photos", "S3_ACCESS_KEY=key", "S3_SECRET_KEY=secret",
	}
}

// startWithSetting returns the output of a server that is expected to refuse the setting.
func startWithSetting(t *testing.T, setting string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = append(buildEnvironment(t, "host="+t.TempDir()), setting)
	output, err := command.CombinedOutput()
	require.EqualError(t, err, "exit status 1")
	return string(output)
}

func TestServe_RefusesToStartWithoutARequiredSetting(t *testing.T) {
	t.Parallel()
	for _, name := range []string{
		"DATABASE_URL", "TOKEN_SECRET", "ENCRYPTION_KEYS", "REDIS_URL", "SMTP_HOST", "SMTP_FROM",
		"S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY", "S3_SECRET_KEY",
	} {
		assert.Contains(t, startWithSetting(t, name+"="), name)
	}
}

func TestServe_RefusesWeakSecretWithoutPrintingIt(t *testing.T) {
	t.Parallel()
	for _, setting := range []string{"TOKEN_SECRET=too-short", "ENCRYPTION_KEYS=1:dG9vLXNob3J0"} {
		name, value, _ := strings.Cut(setting, "=")

		actual := startWithSetting(t, setting)

		assert.Contains(t, actual, name)
		assert.NotContains(t, actual, value)
	}
}

func TestServe_TwoProcessesMigrateAnEmptyDatabaseTogether(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)

	first, second := launchProcess(t, cluster), launchProcess(t, cluster)

	admin := first.waitForServer().CreateFirm().Admin
	admin.Via(second.waitForServer()).Get("/workers").RequireStatus(http.StatusOK)
}
