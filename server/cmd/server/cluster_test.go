//go:build unix

package main_test

import (
	"database/sql"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
)

// cluster is a PostgreSQL server that listens on a Unix socket in its own directory.
type cluster struct {
	databaseURL string
	db          *sql.DB
	directory   string
	credential  *syscall.Credential
	t           *testing.T
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	// t.TempDir's path can exceed the limit on a socket's.
	directory, err := os.MkdirTemp("", "kakra-pg")
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	c := &cluster{databaseURL: "postgres:///kakra?user=postgres&host=" + directory, directory: directory, t: t}
	if os.Geteuid() == 0 {
		c.dropRootPrivileges()
	}

	t.Cleanup(func() { _ = c.buildCommand("pg_ctl stop --mode=immediate").Run() })
	c.runScript(`
		initdb --username=postgres --auth=trust --encoding=UTF8 --no-sync
		printf "listen_addresses = ''\nunix_socket_directories = '$PGHOST'\n" >>"$PGDATA/postgresql.conf"
		pg_ctl start --log="$PGDATA.log"
		createdb kakra
		mkdir "$BACKUP_DIRECTORY"`)
	c.db, err = sql.Open("pgx", c.databaseURL)
	require.NoError(t, err)
	c.db.SetMaxIdleConns(0)
	t.Cleanup(func() { _ = c.db.Close() })
	return c
}

// dropRootPrivileges is needed because PostgreSQL refuses to run as root.
func (c *cluster) dropRootPrivileges() {
	owner, err := user.Lookup("postgres")
	require.NoError(c.t, err)
	userID, err := strconv.Atoi(owner.Uid)
	require.NoError(c.t, err)
	groupID, err := strconv.Atoi(owner.Gid)
	require.NoError(c.t, err)
	require.NoError(c.t, os.Chown(c.directory, userID, groupID))
	c.credential = &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

func (c *cluster) buildCommand(script string, variables ...string) *exec.Cmd {
	// Debian keeps initdb and pg_ctl outside PATH. The pattern is valid, so Glob cannot fail.
	searchPath, _ := filepath.Glob("/usr/lib/postgresql/*/bin")
	searchPath = append(searchPath, filepath.Dir(binaryPath), os.Getenv("PATH"))

	command := exec.Command("sh", "-euc", script)
	command.Dir = c.directory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	command.Env = append([]string{
		"PATH=" + strings.Join(searchPath, ":"),
		"LC_ALL=C",
		"PGHOST=" + c.directory,
		"PGUSER=postgres",
		"PGDATA=" + filepath.Join(c.directory, "data"),
		"BACKUP_DIRECTORY=" + filepath.Join(c.directory, "backups"),
		"DATABASE_URL=" + c.databaseURL,
		"ENCRYPTION_KEYS=" + apitest.EncryptionKey,
	}, variables...)
	return command
}

// runScript runs shell commands as the cluster's owner.
func (c *cluster) runScript(script string, variables ...string) {
	c.t.Helper()
	output, err := c.buildCommand(script, variables...).CombinedOutput()
	require.NoError(c.t, err, "%s\n%s", script, output)
}
