package generator

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// planIncidents adds the mistakes and exceptions that fill the Review screen and the audit log.
func (p *planner) planIncidents() {
	const minSaleAgeDays = 45
	sales := slices.DeleteFunc(slices.Clone(p.sales), func(sale *sale) bool {
		return sale.habit != habitPunctual || sale.date > p.today.AddDays(-minSaleAgeDays) ||
			sale.getBalancePesewas() <= 2*sale.schedule.InstalmentPesewas
	})
	incidents := []func(*sale){
		func(sale *sale) { p.planVoid(sale, 3, "Entered twice.") },
		func(sale *sale) { p.planVoid(sale, 26, "Recorded on the wrong customer.") },
		p.planVoidRequest,
		p.planRepeatedReference,
	}
	for index, planIncident := range incidents[:min(len(incidents), len(sales))] {
		planIncident(sales[index])
	}
	p.planOverpayment(sales[min(len(incidents), len(sales)):])
	p.planReturn()
}

func (p *planner) buildExtraPayment(sale *sale, daysAgo int, isMomo bool) event {
	payment := plannedPayment{sale: sale, date: p.today.AddDays(-daysAgo), amountPesewas: sale.schedule.InstalmentPesewas}
	return p.buildPayment(payment, isMomo)
}

// planMistakenPayment returns a payment for which no cash was received.
func (p *planner) planMistakenPayment(sale *sale, daysAgo int) uuid.UUID {
	item := p.buildExtraPayment(sale, daysAgo, false)
	item.cashPesewas = 0
	return p.addItem(item)
}

func (p *planner) planVoid(sale *sale, daysAgo int, reason string) {
	id := p.planMistakenPayment(sale, daysAgo)
	p.addAction(p.getTime(p.today.AddDays(-daysAgo), confirmFraction), func(ctx context.Context, svc *service.Service) error {
		return svc.VoidPayment(ctx, p.staff.admin, id, reason)
	})
}

func (p *planner) planVoidRequest(sale *sale) {
	id := p.planMistakenPayment(sale, 1)
	createdAt := p.getTime(p.today.AddDays(-1), fieldWorkEnd)
	p.addItem(event{time: createdAt, actor: sale.customer.agent, entity: domain.EntityVoidRequest, payload: payload{
		"paymentId": id, "reason": "I chose the wrong customer. Nothing was paid on this agreement.", "createdAt": createdAt,
	}})
}

func (p *planner) planRepeatedReference(sale *sale) {
	first, second := p.buildExtraPayment(sale, 2, true), p.buildExtraPayment(sale, 1, true)
	second.payload["reference"] = first.payload["reference"]
	p.addItem(first)
	p.addItem(second)
}

// planOverpayment settles the smallest balance today, rounded up past what is owed.
func (p *planner) planOverpayment(sales []*sale) {
	const stepPesewas = 50 * pesewasPerCedi
	if len(sales) == 0 {
		return
	}
	sale := slices.MinFunc(sales, func(left, right *sale) int { return int(left.getBalancePesewas() - right.getBalancePesewas()) })
	amountPesewas := (sale.getBalancePesewas()/stepPesewas + 1) * stepPesewas
	p.addItem(p.buildPayment(plannedPayment{sale: sale, date: p.today, amountPesewas: amountPesewas}, true))
}

func (p *planner) planReturn() {
	index := slices.IndexFunc(p.sales, func(sale *sale) bool {
		return sale.habit == habitDefaulting && sale.date < p.today.AddMonths(-2) && sale.getBalancePesewas() > 0
	})
	if index < 0 {
		return
	}
	id := p.sales[index].id
	p.addAction(p.getTime(p.today.AddDays(-1), confirmFraction), func(ctx context.Context, svc *service.Service) error {
		return svc.CancelAgreement(ctx, p.staff.admin, id, domain.Cancellation{
			Outcome: domain.CancelReturned, Reason: "The customer is moving to Tamale and brought the goods back.",
		})
	})
}
