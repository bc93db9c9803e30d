package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
)

// A connection that dies without a reset is noticed by a ping after this much silence.
const listenerPingInterval = 30 * time.Second

// PublishTopics notifies the listeners of every server process.
// It runs outside write transactions because NOTIFY takes a cluster-wide lock at commit.
func (s *Store) PublishTopics(ctx context.Context, topics []string) error {
	_, err := s.pool.ExecContext(ctx, `SELECT pg_notify('kakra', topic) FROM unnest($1::text[]) AS topic`, topics)
	return err
}

// ListenForTopics holds a connection outside the pool until it fails or ctx ends.
func (s *Store) ListenForTopics(ctx context.Context, onListening func(), onTopic func(topic string)) error {
	connection, err := pgx.Connect(ctx, s.databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, `LISTEN kakra`); err != nil {
		return err
	}
	onListening()
	for {
		if err := receiveTopic(ctx, connection, onTopic); err != nil {
			return err
		}
	}
}

func receiveTopic(ctx context.Context, connection *pgx.Conn, onTopic func(topic string)) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingInterval)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	onTopic(notification.Payload)
	return nil
}
