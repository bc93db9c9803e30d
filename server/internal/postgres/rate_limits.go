package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

// RateLimit allows MaxCount attempts with one key in a window.
type RateLimit struct {
	KeyHash  []byte
	MaxCount int
}

// TakeAttempt counts one attempt against every limit, or against none when it returns a rate_limited Error.
// A key's window starts at its first attempt.
func (s *Store) TakeAttempt(ctx context.Context, limits []RateLimit, now time.Time, window time.Duration) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		for _, limit := range limits {
			var attemptCount int
			err := db.Raw(`
				INSERT INTO rate_limits AS stored (attempt_count, key_hash, expires_at) VALUES (1, ?, ?)
				ON CONFLICT (key_hash) DO UPDATE SET
					attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
					expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
				RETURNING attempt_count`, limit.KeyHash, now.Add(window), now, now).Scan(&attemptCount).Error
			if err != nil {
				return err
			}
			if attemptCount > limit.MaxCount {
				return domain.NewError(domain.CodeRateLimited, "too many attempts; retry within %s", window)
			}
		}
		return nil
	})
}

// RefundAttempt reverses TakeAttempt.
func (s *Store) RefundAttempt(ctx context.Context, limits []RateLimit) error {
	for _, limit := range limits {
		err := s.db.WithContext(ctx).Exec(
			`UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = ? AND attempt_count > 0`, limit.KeyHash,
		).Error
		if err != nil {
			return err
		}
	}
	return nil
}
