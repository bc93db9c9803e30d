package apitest

import (
	"sync"
	"time"
)

// Clock stands still until a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock at 10:00 UTC on Monday 15 February 2027.
func NewClock() *Clock {
	return &Clock{now: time.Date(2027, time.February, 15, 10, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
