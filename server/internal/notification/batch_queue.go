package notification

import (
	"context"
	"sync"
	"time"
)

const (
	maxQueuedItemCount = 16384
	batchTimeout       = 20 * time.Second
)

// batchQueue hands items to one goroutine in batches, so that a request pays for a mutex and not for a round trip.
type batchQueue[T any] struct {
	handleBatch func(context.Context, []T)
	delay       time.Duration

	mutex sync.Mutex
	items []T

	wakeups       chan struct{}
	flushRequests chan chan struct{}
	stop          context.CancelFunc
	stopped       chan struct{}
}

// startBatchQueue calls handleBatch with the items that arrive within delay of the first one.
func startBatchQueue[T any](delay time.Duration, handleBatch func(context.Context, []T)) *batchQueue[T] {
	ctx, stop := context.WithCancel(context.Background())
	q := &batchQueue[T]{
		handleBatch:   handleBatch,
		delay:         delay,
		wakeups:       make(chan struct{}, 1),
		flushRequests: make(chan chan struct{}),
		stop:          stop,
		stopped:       make(chan struct{}),
	}
	go q.run(ctx)
	return q
}

// add never blocks. It returns false when the queue holds maxQueuedItemCount items.
func (q *batchQueue[T]) add(item T) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.items) >= maxQueuedItemCount {
		return false
	}
	q.items = append(q.items, item)
	select {
	case q.wakeups <- struct{}{}:
	default:
	}
	return true
}

func (q *batchQueue[T]) flush(ctx context.Context) {
	flushed := make(chan struct{})
	select {
	case q.flushRequests <- flushed:
		<-flushed
	case <-q.stopped:
	case <-ctx.Done():
	}
}

func (q *batchQueue[T]) close() {
	q.stop()
	<-q.stopped
}

func (q *batchQueue[T]) run(ctx context.Context) {
	defer close(q.stopped)
	for {
		select {
		case <-q.wakeups:
			time.Sleep(q.delay)
			q.drain()
		case flushed := <-q.flushRequests:
			q.drain()
			close(flushed)
		case <-ctx.Done():
			q.drain()
			return
		}
	}
}

func (q *batchQueue[T]) drain() {
	q.mutex.Lock()
	batch := q.items
	q.items = nil
	q.mutex.Unlock()
	if len(batch) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	q.handleBatch(ctx, batch)
}
