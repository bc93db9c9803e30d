package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultClusterURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

// createDatabase creates an empty database on the cluster of DATABASE_URL.
func createDatabase() (databaseURL string, drop func() error, err error) {
	parsedURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultClusterURL))
	if err != nil {
		return "", nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// The database that DATABASE_URL names is never touched, and need not exist.
	parsedURL.Path = "postgres"
	clusterURL := parsedURL.String()
	name := "kakra_test_" + strings.ToLower(rand.Text())
	if err := executeSQL(clusterURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, fmt.Errorf("create a test database (start PostgreSQL or set DATABASE_URL): %w", err)
	}
	parsedURL.Path = name
	return parsedURL.String(), func() error { return executeSQL(clusterURL, "DROP DATABASE "+name+" WITH (FORCE)") }, nil
}

func executeSQL(databaseURL, statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
