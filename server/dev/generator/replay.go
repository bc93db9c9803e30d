package generator

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// maxPushSize is the API's limit on the items of one push.
const maxPushSize = 200

// replayEvents applies events, which are in time order. Outbox items wait until their phone's next
// sync, except on the online days. The Admin's events reach the server at once, because agents' items refer to them.
func replayEvents(ctx context.Context, svc *service.Service, events []event, profile Profile, now time.Time) error {
	getDaysAgo := func(item event) int { return int(domain.DateOf(now) - domain.DateOf(item.time)) }
	getSyncIndex := func(item event) int { return getDaysAgo(item) / profile.SyncIntervalDays }
	isImmediate := func(item event) bool {
		return item.action != nil || item.actor.IsAdmin() || getDaysAgo(item) < profile.OnlineDayCount
	}

	var pending []event
	for _, next := range events {
		if len(pending) > 0 && (isImmediate(next) || isImmediate(pending[0]) || getSyncIndex(next) != getSyncIndex(pending[0])) {
			if err := pushPending(ctx, svc, pending); err != nil {
				return err
			}
			pending = nil
		}
		if next.action == nil {
			pending = append(pending, next)
		} else if err := next.action(ctx, svc.WithClock(func() time.Time { return next.time })); err != nil {
			return err
		}
	}
	return pushPending(ctx, svc, pending)
}

// pushPending pushes each actor's items together, starting with the actor who finished first.
func pushPending(ctx context.Context, svc *service.Service, pending []event) error {
	itemsByActor := map[uuid.UUID][]event{}
	for _, item := range pending {
		itemsByActor[item.actor.UserID] = append(itemsByActor[item.actor.UserID], item)
	}
	queues := slices.SortedFunc(maps.Values(itemsByActor), func(left, right []event) int {
		return left[len(left)-1].time.Compare(right[len(right)-1].time)
	})
	for _, queue := range queues {
		for batch := range slices.Chunk(queue, maxPushSize) {
			if err := pushBatch(ctx, svc, batch); err != nil {
				return err
			}
		}
	}
	return nil
}

func pushBatch(ctx context.Context, svc *service.Service, batch []event) error {
	items := make([]domain.OutboxItem, len(batch))
	for index, item := range batch {
		content, err := json.Marshal(item.payload)
		if err != nil {
			return err
		}
		operation := domain.OperationCreate
		if item.isUpdate {
			operation = domain.OperationUpdate
		}
		items[index] = domain.OutboxItem{
			ID: uuid.New(), Entity: item.entity, RecordID: item.recordID, Op: operation, Payload: content, CreatedAt: item.time,
		}
	}

	last := batch[len(batch)-1]
	response, err := svc.WithClock(func() time.Time { return last.time }).
		PushOutbox(ctx, last.actor, domain.OutboxRequest{Items: items})
	if err != nil {
		return err
	}
	for index, result := range response.Results {
		if result.Error != nil {
			return fmt.Errorf("%s %s was rejected: %w", items[index].Entity, items[index].Payload, result.Error)
		}
	}
	return nil
}
