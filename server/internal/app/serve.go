package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"

	"kakra/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 10 MB import or export on a slow mobile connection.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Listeners are the two ports of a server process.
type Listeners struct {
	API     net.Listener
	Metrics net.Listener
}

// Listen opens the ports that settings name.
func Listen(settings config.Config) (Listeners, error) {
	apiListener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return Listeners{}, err
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return Listeners{}, errors.Join(err, apiListener.Close())
	}
	return Listeners{API: apiListener, Metrics: metricsListener}, nil
}

// Serve runs until ctx ends or a part fails, and then lets the running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listeners Listeners) error {
	a.logger.Info("listening", "address", listeners.API.Addr().String(), "metricsAddress", listeners.Metrics.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { close(a.shutdown) })

	// The hub outlives the API, to publish the commits of the last requests to other processes.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		a.hub.Run(hubCtx)
		return nil
	})
	group.Go(func() error {
		defer stopHub()
		return a.serveHTTP(ctx, listeners.API, a.Handler)
	})
	group.Go(func() error { return a.serveHTTP(ctx, listeners.Metrics, a.metricsHandler) })
	group.Go(func() error { return a.jobs.Run(ctx) })
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
