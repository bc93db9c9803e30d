//go:build unix

package main_test

import (
	"os"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runDocumentedScript runs the first shell block under a heading of docs/deployment.md.
func (i *installation) runDocumentedScript(heading string, variables ...string) {
	i.t.Helper()
	document, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(i.t, err)
	match := regexp.MustCompile("(?s)### " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(document)
	require.NotNil(i.t, match, "docs/deployment.md has no shell block under %q", heading)
	i.cluster.runScript(string(match[1]), variables...)
}

func (i *installation) getLatestCursor() string {
	pages := i.admin.PullAll("")
	return pages[len(pages)-1].Cursor
}

func (i *installation) restoreDump() {
	i.t.Helper()
	i.process.kill()
	i.cluster.runScript("dropdb --force kakra && createdb kakra")
	i.runDocumentedScript("Restore a dump")
	i.restartProcess()
}

func TestRestoreDump_AcceptsThePaymentThatTheBackupLacks(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	earlierPayment := installation.pushPayment(20_000)
	installation.runDocumentedScript("Take a dump")
	laterPayment := installation.pushPayment(5_000)

	installation.restoreDump()

	assert.Equal(t, int64(20_000), installation.getTotalPaid())
	installation.admin.PushAccepted(earlierPayment, laterPayment)
	assert.Equal(t, int64(25_000), installation.getTotalPaid())
}

func TestRestoreDump_ResetsSyncCursorsEachTime(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	installation.runDocumentedScript("Take a dump")

	for range 2 {
		cursor := installation.getLatestCursor()

		installation.restoreDump()

		assert.Equal(t, new(true), installation.admin.Pull(cursor).IsReset)
	}
}

func TestRestoreToPointInTime_KeepsOnlyEarlierPayments(t *testing.T) {
	t.Parallel()
	installation := startInstallation(t)
	installation.runDocumentedScript("Archive the write-ahead log")
	installation.runDocumentedScript("Take a base backup")
	installation.waitForReadiness()
	installation.pushPayment(20_000)
	cursor := installation.getLatestCursor()
	var restoreTime string
	require.NoError(t, installation.cluster.db.QueryRow(`SELECT now()::text`).Scan(&restoreTime))
	installation.pushPayment(5_000)

	installation.process.kill()
	installation.runDocumentedScript("Restore to a point in time", "RESTORE_TIME="+restoreTime)
	installation.restartProcess()

	assert.Equal(t, int64(20_000), installation.getTotalPaid())
	assert.Equal(t, new(true), installation.admin.Pull(cursor).IsReset)
}
