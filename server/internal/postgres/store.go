// Package postgres stores Kakra's records. It is the only package that uses GORM, and it encrypts personal values.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	driver "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"kakra/server/internal/domain"
	"kakra/server/internal/encryption"
	"kakra/server/migrations"
)

const (
	// insertBatchSize keeps a statement under PostgreSQL's 65,535 parameters.
	insertBatchSize = 1000

	maxConnectionIdleTime = 5 * time.Minute

	migrationLockPollSeconds = 1
	migrationLockPollCount   = 600
)

// Store is a pool of connections to a migrated database.
type Store struct {
	db          *gorm.DB
	pool        *sql.DB
	databaseURL string
	keyring     *encryption.Keyring
	writeQueue  *writeQueue
}

// Open connects to databaseURL and applies pending migrations.
func Open(ctx context.Context, databaseURL string, poolSize int, keyring *encryption.Keyring) (*Store, error) {
	db, err := gorm.Open(driver.Open(databaseURL), &gorm.Config{
		// GORM's logger prints values. Callers log the returned errors instead.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool, databaseURL: databaseURL, keyring: keyring, writeQueue: newWriteQueue()}, nil
}

// applyMigrations holds an advisory lock, so that several processes can start together.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockPollCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Pool exposes the connection pool for its statistics.
func (s *Store) Pool() *sql.DB {
	return s.pool
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Close closes the pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// ChangeSyncEpoch invalidates every sync cursor. The epoch is at least the current Unix time in milliseconds,
// so restoring the same backup twice does not repeat a value.
func (s *Store) ChangeSyncEpoch(ctx context.Context) (int64, error) {
	var epoch int64
	err := s.db.WithContext(ctx).
		Raw(`UPDATE sync_epoch SET epoch = greatest(epoch + 1, extract(epoch FROM now()) * 1000) RETURNING epoch`).
		Scan(&epoch).Error
	return epoch, err
}

// DeleteExpiredRows removes the rows that every query already ignores.
func (s *Store) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	for _, table := range []string{"invites", "reset_codes", "reset_requests", "rate_limits"} {
		if err := s.db.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", now).Error; err != nil {
			return err
		}
	}
	return nil
}

// requireAffectedRow turns a statement that matched no row into the not_found Error for field.
func requireAffectedRow(result *gorm.DB, field string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.NewNotFoundError(field)
	}
	return result.Error
}

// mapNotFound turns a missing row into the not_found Error for field.
func mapNotFound(err error, field string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return domain.NewNotFoundError(field)
	}
	return err
}
