package service

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"kakra/server/internal/domain"
)

const (
	// An import holds its rows in memory. An export holds a database connection until the client has read it.
	maxConcurrentImports = 2
	maxConcurrentExports = 4

	fileJobQueueTimeout = time.Minute
)

// runFileJob runs job when one of slots is free, so that imports and exports cannot starve payments.
func runFileJob(ctx context.Context, slots *semaphore.Weighted, job func() error) error {
	queueCtx, cancel := context.WithTimeout(ctx, fileJobQueueTimeout)
	defer cancel()
	if slots.Acquire(queueCtx, 1) != nil {
		return domain.NewError(domain.CodeRateLimited, "other imports or exports were still running after %s; retry later", fileJobQueueTimeout)
	}
	defer slots.Release(1)
	return job()
}
