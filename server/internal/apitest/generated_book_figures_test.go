package apitest_test

import (
	"math/big"
	"slices"

	"github.com/google/uuid"
)

// The expected figures of a generatedBook, by direct reading of the formulas. uuid.Nil means every agent.

func (a *bookAgreement) getFinanced() int64 {
	return a.instalment * int64(len(a.dueDays))
}

func (a *bookAgreement) getPaidBy(day int) (total int64) {
	for _, payment := range a.payments {
		if !payment.isVoided && payment.day <= day {
			total += payment.amount
		}
	}
	return total
}

// getUnpaid returns what the payments dated by day leave on one instalment.
func (a *bookAgreement) getUnpaid(index, day int) int64 {
	return min(max(a.instalment*int64(index+1)-a.getPaidBy(day), 0), a.instalment)
}

func (a *bookAgreement) hasUnpaidDueBefore(dueLimit, day int) bool {
	for index, dueDay := range a.dueDays {
		if dueDay < dueLimit && a.getUnpaid(index, day) > 0 {
			return true
		}
	}
	return false
}

func (a *bookAgreement) isOpen(day int) bool {
	return a.saleDay <= day && (a.cancelDay == nil || *a.cancelDay > day) && a.getPaidBy(day) < a.getFinanced()
}

// isDelinquent runs the status transitions one day at a time.
func (a *bookAgreement) isDelinquent(lastDay, graceDays int) (isDelinquent bool) {
	for day := a.dueDays[0]; day <= lastDay; day++ {
		isDelinquent = (isDelinquent || a.hasUnpaidDueBefore(day-graceDays, day-1)) && a.hasUnpaidDueBefore(day, day)
	}
	return isDelinquent
}

func (b *generatedBook) listCollectorAgreements(agentID uuid.UUID) []*bookAgreement {
	return slices.DeleteFunc(slices.Clone(b.agreements), func(agreement *bookAgreement) bool {
		return agentID != uuid.Nil && agreement.collectorID != agentID
	})
}

func (b *generatedBook) listRunningAgreements(agentID uuid.UUID) []*bookAgreement {
	return slices.DeleteFunc(b.listCollectorAgreements(agentID), func(agreement *bookAgreement) bool { return agreement.cancelDay != nil })
}

func (b *generatedBook) sumPayments(agentID uuid.UUID, isIncluded func(*bookPayment) bool) (total int64) {
	for _, agreement := range b.agreements {
		for _, payment := range agreement.payments {
			if (agentID == uuid.Nil || payment.agentID == agentID) && isIncluded(payment) {
				total += payment.amount
			}
		}
	}
	return total
}

func (b *generatedBook) sumCollected(agentID uuid.UUID, fromDay, toDay int) int64 {
	return b.sumPayments(agentID, func(payment *bookPayment) bool {
		return !payment.isVoided && payment.day >= fromDay && payment.day <= toDay
	})
}

func (b *generatedBook) sumDeposits(sellerID uuid.UUID, fromDay int) (total int64) {
	for _, agreement := range b.agreements {
		if agreement.sellerID == sellerID && !agreement.isMistake && agreement.saleDay >= fromDay {
			total += agreement.deposit
		}
	}
	return total
}

func (b *generatedBook) sumUnpaid(agentID uuid.UUID, isIncluded func(dueDay int) bool) (total int64) {
	for _, agreement := range b.listRunningAgreements(agentID) {
		for index, dueDay := range agreement.dueDays {
			if isIncluded(dueDay) {
				total += agreement.getUnpaid(index, b.today)
			}
		}
	}
	return total
}

func (b *generatedBook) countStatuses(agentID uuid.UUID, day int) (activeCount, delinquentCount int) {
	for _, agreement := range b.listCollectorAgreements(agentID) {
		switch {
		case !agreement.isOpen(day):
		case agreement.isDelinquent(day, b.graceDays):
			delinquentCount++
		default:
			activeCount++
		}
	}
	return activeCount, delinquentCount
}

func (b *generatedBook) getDelinquencyRate(agentID uuid.UUID, day int) float64 {
	activeCount, delinquentCount := b.countStatuses(agentID, day)
	return float64(delinquentCount) / float64(max(activeCount+delinquentCount, 1))
}

// getOnTimeRate returns nil when no instalment fell due.
func (b *generatedBook) getOnTimeRate(agentID uuid.UUID) *big.Rat {
	var dueCount, onTimeCount int64
	for _, agreement := range b.listRunningAgreements(agentID) {
		for index, dueDay := range agreement.dueDays {
			if dueDay >= b.today-90 && dueDay < b.today {
				dueCount++
				if agreement.getUnpaid(index, dueDay+b.graceDays) == 0 {
					onTimeCount++
				}
			}
		}
	}
	if dueCount == 0 {
		return nil
	}
	return big.NewRat(onTimeCount, dueCount)
}

// getForecast returns the exact expected amount, before rounding.
func (b *generatedBook) getForecast(agentID uuid.UUID, day int) *big.Rat {
	total := new(big.Rat)
	for _, worker := range b.workers {
		if agentID != uuid.Nil && worker.UserID != agentID {
			continue
		}
		rate := b.getOnTimeRate(worker.UserID)
		if rate == nil {
			rate = b.getOnTimeRate(uuid.Nil)
		}
		unpaid := b.sumUnpaid(worker.UserID, func(dueDay int) bool { return dueDay == day })
		total.Add(total, rate.Mul(rate, big.NewRat(unpaid, 1)))
	}
	return total
}

func (b *generatedBook) getMonthStart() int {
	return b.today - b.firstDay.AddDate(0, 0, b.today).Day() + 1
}

func (b *generatedBook) getWeekStart(day int) int {
	return day - (int(b.firstDay.AddDate(0, 0, day).Weekday())+6)%7
}
