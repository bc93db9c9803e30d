// Package apitest runs tests through the real HTTP API on real PostgreSQL.
// The tests of one package share a fresh database, in which each creates its own firm.
package apitest

import (
	"context"
	"database/sql"
	"errors"
	"log"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kakra/server/internal/auth"
	"kakra/server/internal/encryption"
	"kakra/server/internal/httpapi"
	"kakra/server/internal/notifications"
	"kakra/server/internal/postgres"
	"kakra/server/internal/service"
)

// The secrets of every test server.
const (
	TokenSecret   = "a token secret for the tests only"
	EncryptionKey = "1:AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8="
)

const poolSize = 10

// sharedOptions holds the dependencies that Run sets up once for all of a package's tests.
var sharedOptions service.Options

// Server is the API with a clock of its own.
type Server struct {
	URL   string
	Clock *Clock
	// TokenClock is separate, so that a test can move Clock by months and stay signed in.
	TokenClock *Clock
	Service    *service.Service
	Store      *postgres.Store
	SQL        *sql.DB

	t testing.TB
}

// Run is the body of TestMain in a package that calls NewServer.
func Run(m *testing.M) {
	if err := runWithDatabase(m); err != nil {
		log.Fatal(err)
	}
}

func runWithDatabase(m *testing.M) (err error) {
	databaseURL, dropDatabase, err := createDatabase()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()

	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	keyring, err := encryption.NewKeyring([]string{EncryptionKey}, 1)
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, databaseURL, poolSize, keyring)
	if err != nil {
		return err
	}
	defer store.Close()

	hub := notifications.NewHub(store, slog.Default())
	go hub.Run(ctx)
	sharedOptions = service.Options{Store: store, Hub: hub, Passwords: auth.PasswordHasher{Cost: bcrypt.MinCost}}
	m.Run()
	return nil
}

// Connect returns a Server for a process that the test started itself. Only its URL and Clock are set.
func Connect(t testing.TB, url string) *Server {
	return &Server{URL: url, Clock: &Clock{now: time.Now()}, t: t}
}

// NewServer starts a server that stops with the test. It prints server failures to the test's output.
func NewServer(t testing.TB) *Server {
	t.Helper()
	options := sharedOptions
	require.NotNil(t, options.Store, "TestMain must call apitest.Run")
	server := &Server{Clock: NewClock(), TokenClock: NewClock(), Store: options.Store, SQL: options.Store.Pool(), t: t}
	options.Clock = server.Clock.Now
	options.Signer = auth.NewSigner(TokenSecret, server.TokenClock.Now)
	server.Service = service.New(options)

	router, err := httpapi.NewRouter(httpapi.Options{
		Service:        server.Service,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Metrics:        prometheus.NewRegistry(),
		TrustedProxies: []string{"127.0.0.1"},
		Shutdown:       t.Context().Done(),
	})
	require.NoError(t, err)
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}
