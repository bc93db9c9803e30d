// Command server is Kakra's production server. docs/deployment.md describes its settings and subcommands.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"kakra/server/internal/app"
	"kakra/server/internal/config"
	"kakra/server/internal/postgres"
)

var commands = map[string]func(ctx context.Context) error{
	"serve":             runServer,
	"change-sync-epoch": changeSyncEpoch,
	"verify":            verifyLedgers,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	name := "serve"
	if len(arguments) > 0 {
		name = strings.Join(arguments, " ")
	}
	command, ok := commands[name]
	if !ok {
		return fmt.Errorf("the subcommand must be one of %v, received %q", slices.Sorted(maps.Keys(commands)), name)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return command(ctx)
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(ctx, app.Options{Config: settings, Logger: logger, Clock: time.Now})
	if err != nil {
		return err
	}
	defer server.Store.Close()
	listeners, err := app.Listen(settings)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listeners)
}

// changeSyncEpoch follows a restore. Phones then sync from the start and resend what the database lacks.
func changeSyncEpoch(ctx context.Context) error {
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()
	epoch, err := store.ChangeSyncEpoch(ctx)
	if err != nil {
		return err
	}
	fmt.Println("sync epoch:", epoch)
	return nil
}

// openStore needs only the database and encryption settings.
func openStore(ctx context.Context) (*postgres.Store, error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	keyring, err := settings.NewKeyring()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, settings.URL, settings.PoolSize, keyring)
}
