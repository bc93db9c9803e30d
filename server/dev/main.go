// Command dev runs the server on loopback, with stand-ins for Redis, SMTP and S3. It needs only PostgreSQL.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	gomail "github.com/wneessen/go-mail"

	"kakra/server/dev/standins"
	"kakra/server/internal/app"
	"kakra/server/internal/config"
)

type environment struct {
	Port        int        `env:"PORT" envDefault:"8080"`
	DatabaseURL string     `env:"DATABASE_URL" envDefault:"postgres://127.0.0.1:5432/kakra_dev?sslmode=disable"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

var shouldSeed = flag.Bool("seed", true, "create the demo firm unless it exists")

func main() {
	flag.Parse()
	if err := runWithStandIns(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithStandIns() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	variables, err := env.ParseAs[environment]()
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, variables.DatabaseURL); err != nil {
		return err
	}

	redis, err := miniredis.Run()
	if err != nil {
		return err
	}
	defer redis.Close()
	inbox, err := standins.StartSMTP(os.Stdout)
	if err != nil {
		return err
	}
	defer inbox.Close()
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return err
	}
	photoStore, stopS3, err := standins.StartS3(filepath.Join(cacheDirectory, "kakra", "photos"))
	if err != nil {
		return err
	}
	defer stopS3()

	return runServer(ctx, inbox, config.Config{
		Host:           "127.0.0.1",
		Port:           variables.Port,
		MetricsAddress: "127.0.0.1:0",
		TrustedProxies: []string{"127.0.0.1"},
		LogLevel:       variables.LogLevel,
		TokenSecret:    "a token secret for development only",
		Database: config.Database{
			URL:             variables.DatabaseURL,
			PoolSize:        20,
			EncryptionKeys:  []string{"1:YSBrZXkgZm9yIGxvY2FsIGRldmVsb3BtZW50IG9ubHk="},
			EncryptionKeyID: 1,
		},
		Redis: config.Redis{URL: "redis://" + redis.Addr(), Queue: "kakra"},
		SMTP:  config.SMTP{Host: "127.0.0.1", Port: inbox.Address.Port, From: "Kakra <no-reply@kakra.test>"},
		S3:    photoStore,
	})
}

func runServer(ctx context.Context, inbox *standins.SMTP, settings config.Config) error {
	server, err := app.New(ctx, app.Options{
		Config:      settings,
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Clock:       time.Now,
		MailOptions: []gomail.Option{gomail.WithTLSPolicy(gomail.NoTLS)},
	})
	if err != nil {
		return err
	}
	defer server.Store.Close()
	server.Handler = addMailRoute(server.Handler, inbox)

	if *benchmarkSize != "" {
		return seedBenchmarkFirm(ctx, server)
	}
	if *shouldSeed {
		if err := seedDemoFirm(ctx, server); err != nil {
			return err
		}
	}
	listeners, err := app.Listen(settings)
	if err != nil {
		return err
	}
	fmt.Printf("API: http://%s\n", listeners.API.Addr())
	return server.Serve(ctx, listeners)
}
