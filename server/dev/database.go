package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	missingDatabaseSQLState = "3D000"

	databaseAdvice = `Install and start PostgreSQL 15 or later, with a role for your user that may create databases:

    sudo -u postgres createuser --createdb --pwprompt "$USER"

Set DATABASE_URL if the role has a password or the server is elsewhere:

    export DATABASE_URL='postgres://USER:PASSWORD@127.0.0.1:5432/kakra_dev?sslmode=disable'`
)

// ensureDatabase creates the database that databaseURL names unless it exists.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == missingDatabaseSQLState {
		err = createDatabase(ctx, settings)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL at %s:%d cannot be used: %w\n\n%s", settings.Host, settings.Port, err, databaseAdvice)
	}
	return nil
}

func createDatabase(ctx context.Context, settings *pgx.ConnConfig) error {
	maintenanceSettings := settings.Copy()
	maintenanceSettings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceSettings)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{settings.Database}.Sanitize())
	return err
}
