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

// createDatabase creates an empty database on the cluster of TEST_DATABASE_URL.
func createDatabase() (databaseURL string, drop func() error, err error) {
	clusterURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultClusterURL)
	parsedURL, err := url.Parse(clusterURL)
	if err != nil {
		return "", nil, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "kakra_test_" + strings.ToLower(rand.Text())
	if err := executeSQL(clusterURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, fmt.Errorf("create a test database (start PostgreSQL or set TEST_DATABASE_URL): %w", err)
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
