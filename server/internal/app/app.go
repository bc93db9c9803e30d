// Package app assembles a server process from its settings.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	gomail "github.com/wneessen/go-mail"

	"kakra/server/internal/auth"
	"kakra/server/internal/config"
	"kakra/server/internal/httpapi"
	"kakra/server/internal/jobs"
	"kakra/server/internal/mail"
	"kakra/server/internal/notifications"
	"kakra/server/internal/objectstore"
	"kakra/server/internal/postgres"
	"kakra/server/internal/service"
)

// Options are what an entry point hands in.
type Options struct {
	Config      config.Config
	Logger      *slog.Logger
	Clock       func() time.Time
	Passwords   auth.PasswordHasher
	MailOptions []gomail.Option
}

// App is an assembled server. The caller closes Store.
type App struct {
	Store   *postgres.Store
	Service *service.Service
	Handler http.Handler

	metricsHandler http.Handler
	hub            *notifications.Hub
	jobs           *jobs.Runner
	logger         *slog.Logger
	shutdown       chan struct{}
}

// New connects to PostgreSQL and applies migrations. It contacts no other service.
func New(ctx context.Context, options Options) (*App, error) {
	settings := options.Config
	keyring, err := settings.Database.NewKeyring()
	if err != nil {
		return nil, err
	}
	mailer, err := mail.New(settings.SMTP, options.MailOptions...)
	if err != nil {
		return nil, err
	}
	store, err := postgres.Open(ctx, settings.Database.URL, settings.Database.PoolSize, keyring)
	if err != nil {
		return nil, err
	}

	app := &App{Store: store, hub: notifications.NewHub(store, options.Logger), logger: options.Logger, shutdown: make(chan struct{})}
	app.Service = service.New(service.Options{
		Store:     store,
		Hub:       app.hub,
		Signer:    auth.NewSigner(settings.TokenSecret, options.Clock),
		Passwords: options.Passwords,
		Photos:    objectstore.NewBucket(settings.S3, keyring),
		Mailer:    mailer,
		Clock:     options.Clock,
	})
	if err := app.attachService(settings); err != nil {
		return nil, errors.Join(err, store.Close())
	}
	return app, nil
}

// attachService builds the job runner and the two HTTP handlers on a.Service.
func (a *App) attachService(settings config.Config) (err error) {
	if a.jobs, err = jobs.NewRunner(a.Service, settings.Redis, a.logger); err != nil {
		return err
	}
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(a.Store.Pool(), "kakra"),
	)
	metricsRoutes := http.NewServeMux()
	metricsRoutes.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	a.metricsHandler = metricsRoutes

	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Service:        a.Service,
		Logger:         a.logger,
		Metrics:        metrics,
		TrustedProxies: settings.TrustedProxies,
		Shutdown:       a.shutdown,
	})
	return err
}
