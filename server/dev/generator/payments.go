package generator

import (
	"fmt"

	"kakra/server/internal/domain"
)

// habit is how a customer pays one agreement.
type habit int

const (
	habitPunctual habit = iota
	// habitLate pays within the grace period.
	habitLate
	// habitRecovering misses some weeks and then catches up.
	habitRecovering
	// habitDefaulting stops paying.
	habitDefaulting
)

// Sales take these in turn. The length shares no factor with the cycle of agents.
var habits = []habit{
	habitPunctual, habitLate, habitPunctual, habitRecovering, habitLate, habitPunctual, habitDefaulting, habitPunctual,
	habitLate,
}

type plannedPayment struct {
	sale          *sale
	date          domain.Date
	amountPesewas int64
}

func (p *planner) planPayments() {
	var payments []plannedPayment
	for _, sale := range p.sales {
		payments = append(payments, p.listPayments(sale)...)
	}
	for len(payments) < p.profile.MinPaymentCount {
		if payment := &payments[p.random.IntN(len(payments))]; payment.amountPesewas > 2*pesewasPerCedi {
			part := *payment
			part.amountPesewas = payment.amountPesewas / 2 / pesewasPerCedi * pesewasPerCedi
			part.date = max(part.date.AddDays(-2), part.sale.date.AddDays(1))
			payment.amountPesewas -= part.amountPesewas
			payments = append(payments, part)
		}
	}
	for _, payment := range payments {
		p.addItem(p.buildPayment(payment, p.hasChance(30)))
	}
}

// listPayments returns the payments made by today. Each covers the instalments up to one due date,
// rounded up to a whole cedi.
func (p *planner) listPayments(sale *sale) []plannedPayment {
	pauseStart, pauseEnd := p.pickPause(sale)
	var payments []plannedPayment
	var duePesewas int64
	for index := range sale.schedule.InstalmentCount {
		duePesewas += sale.schedule.AmountDue(index)
		dueDate := sale.schedule.DueDate(index)
		if dueDate >= pauseStart && dueDate < pauseEnd {
			continue
		}
		date := dueDate.AddDays(p.pickDelayDays(sale.habit))
		// Part of today's round is still to do.
		if date > p.today || (date == p.today && p.hasChance(50)) {
			break
		}
		totalPesewas := min((duePesewas+pesewasPerCedi-1)/pesewasPerCedi*pesewasPerCedi, sale.schedule.FinancedPesewas)
		payments = append(payments, plannedPayment{sale: sale, date: date, amountPesewas: totalPesewas - sale.paidPesewas})
		sale.paidPesewas = totalPesewas
	}
	return payments
}

// pickPause returns the range of due dates on which nothing is paid.
func (p *planner) pickPause(sale *sale) (start, end domain.Date) {
	const recoveryDayCount = 21
	lastDate := min(p.today.AddDays(-2*daysPerWeek), sale.schedule.DueDate(sale.schedule.InstalmentCount-1))
	start = sale.date.AddDays(p.random.IntN(max(int(lastDate-sale.date), 1)))
	switch sale.habit {
	case habitRecovering:
		return start, start.AddDays(recoveryDayCount)
	case habitDefaulting:
		return start, p.today.AddDays(1)
	default:
		return start, start
	}
}

func (p *planner) pickDelayDays(habit habit) int {
	if habit == habitLate {
		return p.random.IntN(daysPerWeek)
	}
	return pickOne(p, []int{-1, 0, 0, 0, 0, 1})
}

func (p *planner) buildPayment(payment plannedPayment, isMomo bool) event {
	recordedAt := p.pickFieldTime(payment.date)
	item := event{time: recordedAt, actor: payment.sale.customer.agent, entity: domain.EntityPayment, payload: payload{
		"agreementId": payment.sale.id, "amountPesewas": payment.amountPesewas, "receiptNo": "", "recordedAt": recordedAt,
	}}
	if isMomo {
		item.payload["method"] = domain.MethodMomo
		item.payload["reference"] = fmt.Sprintf("%011d", p.random.Int64N(100_000_000_000))
		return item
	}
	item.payload["method"] = domain.MethodCash
	item.cashPesewas = payment.amountPesewas
	if p.hasChance(50) {
		p.addLocation(item.payload)
	}
	return item
}

func (s *sale) getBalancePesewas() int64 {
	return s.schedule.FinancedPesewas - s.paidPesewas
}
