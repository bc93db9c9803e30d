package apitest

import (
	"context"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
	"golang.org/x/crypto/bcrypt"

	"kakra/server/dev/standins"
	"kakra/server/internal/app"
	"kakra/server/internal/auth"
	"kakra/server/internal/config"
)

const (
	// WaitTimeout only bounds a failing test.
	WaitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Deployment is a database, a job queue, a mail server and a photo store that belong to one test.
type Deployment struct {
	// Config applies to the instances that are started after it is changed.
	Config config.Config
	Inbox  *standins.SMTP
	Redis  *Proxy
	SMTP   *Proxy
	S3     *Proxy

	clock   *Clock
	logFile *os.File
	t       testing.TB
}

// Instance is a complete server, assembled as in production. Its Clock also expires tokens.
type Instance struct {
	*Server
	MetricsURL string
	// Stop shuts the server down and waits for it.
	Stop func()
}

// NewDeployment is for tests of jobs, photos and operations. NewServer is cheaper for any other.
func NewDeployment(t testing.TB) *Deployment {
	t.Helper()
	databaseURL, dropDatabase, err := createDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	inbox, err := standins.StartSMTP(io.Discard)
	require.NoError(t, err)
	t.Cleanup(func() { _ = inbox.Close() })
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = logFile.Close() })

	d := &Deployment{Inbox: inbox, SMTP: startProxy(t, inbox.Address.String()), clock: NewClock(), logFile: logFile, t: t}
	d.Config = config.Config{
		Host:           "127.0.0.1",
		MetricsAddress: "127.0.0.1:0",
		TrustedProxies: []string{"127.0.0.1"},
		TokenSecret:    TokenSecret,
		Database:       config.Database{URL: databaseURL, PoolSize: 4, EncryptionKeys: []string{EncryptionKey}, EncryptionKeyID: 1},
		Redis:          prepareRedis(t),
		SMTP:           config.SMTP{Host: "127.0.0.1", Port: d.SMTP.Address.Port, From: "no-reply@example.com"},
		S3:             prepareS3(t),
	}
	d.Redis = routeThroughProxy(t, &d.Config.Redis.URL)
	d.S3 = routeThroughProxy(t, &d.Config.S3.Endpoint)
	return d
}

// StartInstance starts one more server, which shares nothing in memory with the others but the clock.
func (d *Deployment) StartInstance() *Instance {
	d.t.Helper()
	ctx, cancel := context.WithCancel(d.t.Context())
	server, err := app.New(ctx, app.Options{
		Config:      d.Config,
		Logger:      slog.New(slog.NewJSONHandler(d.logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Clock:       d.clock.Now,
		Passwords:   auth.PasswordHasher{Cost: bcrypt.MinCost},
		MailOptions: []gomail.Option{gomail.WithTLSPolicy(gomail.NoTLS)},
	})
	require.NoError(d.t, err)
	listeners, err := app.Listen(d.Config)
	require.NoError(d.t, err)

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listeners) }()
	stop := sync.OnceFunc(func() {
		cancel()
		assert.NoError(d.t, <-serveErrors)
		assert.NoError(d.t, server.Store.Close())
	})
	d.t.Cleanup(stop)

	return &Instance{
		Server: &Server{
			URL: "http://" + listeners.API.Addr().String(), Clock: d.clock, TokenClock: d.clock,
			Service: server.Service, Store: server.Store, SQL: server.Store.Pool(), t: d.t,
		},
		MetricsURL: "http://" + listeners.Metrics.Addr().String(),
		Stop:       stop,
	}
}

// ReadLogs returns everything that the instances have logged.
func (d *Deployment) ReadLogs() string {
	d.t.Helper()
	content, err := os.ReadFile(d.logFile.Name())
	require.NoError(d.t, err)
	return string(content)
}

// WaitForLog waits until an instance has logged text.
func (d *Deployment) WaitForLog(text string) {
	d.t.Helper()
	WaitUntil(d.t, "the log contains "+text, func() bool { return strings.Contains(d.ReadLogs(), text) })
}

// WaitUntil polls condition on the test's goroutine, so that condition may itself fail the test.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(pollInterval)
	}
}
