// Package notifications signals subscribers in every server process that a topic has changed.
package notifications

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"
)

const (
	// publishInterval coalesces a burst of writes into one notification a topic.
	publishInterval = 100 * time.Millisecond
	retryDelay      = time.Second
)

// Broker carries topics between processes.
type Broker interface {
	PublishTopics(ctx context.Context, topics []string) error
	ListenForTopics(ctx context.Context, onListening func(), onTopic func(topic string)) error
}

// Hub delivers signals while Run is running. A signal carries no data, so several may merge into one.
type Hub struct {
	broker     Broker
	logger     *slog.Logger
	hasPending chan struct{}

	mutex         sync.Mutex
	pendingTopics map[string]bool
	subscribers   map[string]map[chan struct{}]bool
}

// NewHub returns a Hub on the broker.
func NewHub(broker Broker, logger *slog.Logger) *Hub {
	return &Hub{
		broker:        broker,
		logger:        logger,
		hasPending:    make(chan struct{}, 1),
		pendingTopics: map[string]bool{},
		subscribers:   map[string]map[chan struct{}]bool{},
	}
}

// Notify queues topics for publication and returns at once.
func (h *Hub) Notify(topics ...string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.pendingTopics[topic] = true
	}
	sendSignal(h.hasPending)
}

// Subscribe returns a channel that receives the topic's signals until ctx ends.
func (h *Hub) Subscribe(ctx context.Context, topic string) <-chan struct{} {
	signals := make(chan struct{}, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[topic] == nil {
		h.subscribers[topic] = map[chan struct{}]bool{}
	}
	h.subscribers[topic][signals] = true

	context.AfterFunc(ctx, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[topic], signals)
		if len(h.subscribers[topic]) == 0 {
			delete(h.subscribers, topic)
		}
	})
	return signals
}

// Run publishes and listens until ctx ends.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.runPublisher(ctx) })
	group.Go(func() { h.runListener(ctx) })
	group.Wait()
}

func (h *Hub) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.hasPending:
		}
		topics := h.takePendingTopics()
		if err := h.broker.PublishTopics(ctx, topics); err != nil {
			h.Notify(topics...)
			h.waitAfterFailure(ctx, "publish notifications", err)
		}
		sleep(ctx, publishInterval)
	}
}

func (h *Hub) runListener(ctx context.Context) {
	for ctx.Err() == nil {
		// Anything may have changed while no connection was listening.
		err := h.broker.ListenForTopics(ctx, h.signalAllTopics, h.signalTopic)
		h.waitAfterFailure(ctx, "listen for notifications", err)
	}
}

func (h *Hub) waitAfterFailure(ctx context.Context, operation string, err error) {
	if ctx.Err() == nil {
		h.logger.Warn(operation, "error", err)
		sleep(ctx, retryDelay)
	}
}

func (h *Hub) takePendingTopics() []string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	topics := slices.Collect(maps.Keys(h.pendingTopics))
	clear(h.pendingTopics)
	return topics
}

func (h *Hub) signalTopic(topic string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for signals := range h.subscribers[topic] {
		sendSignal(signals)
	}
}

func (h *Hub) signalAllTopics() {
	h.mutex.Lock()
	topics := slices.Collect(maps.Keys(h.subscribers))
	h.mutex.Unlock()
	for _, topic := range topics {
		h.signalTopic(topic)
	}
}

// sendSignal never blocks: a signal that is already waiting stands for this one too.
func sendSignal(signals chan struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}

func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
