package postgres

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// One write holds the firm's lock, and the next waits in PostgreSQL so that it starts without a delay.
const maxWriteConnectionsPerFirm = 2

// writeQueue makes a firm's further writes wait without a connection. Otherwise the payments that
// wait for one firm's import could take the whole pool and stall every other firm.
type writeQueue struct {
	mutex sync.Mutex
	firms map[uuid.UUID]*firmWrites
}

type firmWrites struct {
	slots *semaphore.Weighted
	// writeCount includes the writes that wait for a slot.
	writeCount int
}

func newWriteQueue() *writeQueue {
	return &writeQueue{firms: map[uuid.UUID]*firmWrites{}}
}

// runWrite calls write when one of the firm's slots is free, unless ctx ends first.
func (q *writeQueue) runWrite(ctx context.Context, firmID uuid.UUID, write func() error) error {
	slots := q.addWrite(firmID)
	defer q.removeWrite(firmID)
	if err := slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer slots.Release(1)
	return write()
}

func (q *writeQueue) addWrite(firmID uuid.UUID) *semaphore.Weighted {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.firms[firmID] == nil {
		q.firms[firmID] = &firmWrites{slots: semaphore.NewWeighted(maxWriteConnectionsPerFirm)}
	}
	q.firms[firmID].writeCount++
	return q.firms[firmID].slots
}

func (q *writeQueue) removeWrite(firmID uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.firms[firmID].writeCount--
	if q.firms[firmID].writeCount == 0 {
		delete(q.firms, firmID)
	}
}
