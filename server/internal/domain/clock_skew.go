package domain

import "time"

const (
	maxRecordedAhead = 10 * time.Minute
	maxClockOffset   = 24 * time.Hour
)

// IsClockSkewed reports whether the phone's clock is over a day from the server's time.
func (r OutboxRequest) IsClockSkewed(now time.Time) bool {
	return r.SentAt != nil && r.SentAt.Sub(now).Abs() > maxClockOffset
}

// IsImplausiblePaymentTime reports whether recordedAt is over 10 minutes ahead of now or over a day before the sale.
func (a *Agreement) IsImplausiblePaymentTime(recordedAt, now time.Time) bool {
	return recordedAt.Sub(now) > maxRecordedAhead || a.getSaleTime().Sub(recordedAt) > maxClockOffset
}

func (a *Agreement) getSaleTime() time.Time {
	if a.IsImported() {
		return a.SaleDate.Time()
	}
	return EarlierTime(a.CreatedAt, a.ReceivedAt)
}

// EarlierTime returns the earlier of two instants.
func EarlierTime(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}
