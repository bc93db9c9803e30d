package postgres

import (
	"context"
	"io"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func writeNothing() error { return nil }

// startBlockedWrites takes all of the firm's slots until finishWrites is called or the test ends.
func startBlockedWrites(t *testing.T, queue *writeQueue, firmID uuid.UUID) (finishWrites func()) {
	ctx, finishWrites := context.WithCancel(t.Context())
	started := make(chan struct{})
	for range maxWriteConnectionsPerFirm {
		go func() {
			assert.NoError(t, queue.runWrite(ctx, firmID, func() error {
				started <- struct{}{}
				<-ctx.Done()
				return nil
			}))
		}()
		<-started
	}
	return finishWrites
}

func TestRunWrite_WaitsWhileTheFirmHasNoFreeSlot(t *testing.T) {
	queue, firmID := newWriteQueue(), uuid.New()
	startBlockedWrites(t, queue, firmID)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, queue.runWrite(ctx, firmID, writeNothing), context.DeadlineExceeded)
}

func TestRunWrite_RunsWhenAnEarlierWriteFinishes(t *testing.T) {
	queue, firmID := newWriteQueue(), uuid.New()
	finishWrites := startBlockedWrites(t, queue, firmID)

	finishWrites()

	assert.NoError(t, queue.runWrite(t.Context(), firmID, writeNothing))
}

func TestRunWrite_DoesNotWaitForAnotherFirm(t *testing.T) {
	queue := newWriteQueue()
	startBlockedWrites(t, queue, uuid.New())

	assert.NoError(t, queue.runWrite(t.Context(), uuid.New(), writeNothing))
}

func TestRunWrite_RemovesTheFirmAfterItsLastWrite(t *testing.T) {
	queue := newWriteQueue()

	require.ErrorIs(t, queue.runWrite(t.Context(), uuid.New(), func() error { return io.EOF }), io.EOF)

	assert.Empty(t, queue.firms)
}
