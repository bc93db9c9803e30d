package notifications_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"kakra/server/internal/notifications"
)

type memoryBroker struct {
	topics       chan string
	isDown       atomic.Bool
	publishCount atomic.Int32
}

func (b *memoryBroker) PublishTopics(_ context.Context, topics []string) error {
	if b.isDown.Load() {
		return errors.New("the broker is down")
	}
	for _, topic := range topics {
		b.publishCount.Add(1)
		b.topics <- topic
	}
	return nil
}

func (b *memoryBroker) ListenForTopics(ctx context.Context, onListening func(), onTopic func(string)) error {
	onListening()
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case topic := <-b.topics:
			onTopic(topic)
		}
	}
}

func startHub(t *testing.T) (*notifications.Hub, *memoryBroker) {
	t.Helper()
	broker := &memoryBroker{topics: make(chan string)}
	hub := notifications.NewHub(broker, slog.New(slog.DiscardHandler))
	go hub.Run(t.Context())
	waitForDelivery()
	return hub, broker
}

// waitForDelivery advances synctest's virtual clock, and takes no real time.
func waitForDelivery() {
	time.Sleep(time.Minute + time.Millisecond)
	synctest.Wait()
}

func TestNotify_SignalsOnlySubscribersOfTheTopic(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, _ := startHub(t)
		firstFirm, secondFirm := hub.Subscribe(t.Context(), "first"), hub.Subscribe(t.Context(), "second")

		hub.Notify("first")
		waitForDelivery()

		assert.Len(t, firstFirm, 1)
		assert.Empty(t, secondFirm)
	})
}

func TestNotify_CoalescesABurst(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, broker := startHub(t)

		for range 100 {
			hub.Notify("firm")
			synctest.Wait()
		}
		waitForDelivery()

		assert.Equal(t, int32(2), broker.publishCount.Load())
	})
}

func TestNotify_RetriesAfterBrokerFailure(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, broker := startHub(t)
		signals := hub.Subscribe(t.Context(), "firm")
		broker.isDown.Store(true)
		hub.Notify("firm")
		waitForDelivery()

		broker.isDown.Store(false)
		waitForDelivery()

		assert.Len(t, signals, 1)
	})
}

func TestSubscribe_EndsWithItsContext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, _ := startHub(t)
		ctx, cancel := context.WithCancel(t.Context())
		signals := hub.Subscribe(ctx, "firm")
		cancel()
		synctest.Wait()

		hub.Notify("firm")
		waitForDelivery()

		assert.Empty(t, signals)
	})
}
