package generator

import "kakra/server/internal/domain"

type note struct {
	kind    string
	outcome string
	text    string
}

func (p *planner) planInteractions() {
	firstIndex := len(p.events)
	for index, sale := range p.listOverdueSales() {
		if sale.habit != habitLate {
			p.planNote(sale, pickOne(p, arrearsNotes), p.pickRecentDate(sale, 3*daysPerWeek))
		}
		// A promise for today, one still ahead and a broken one, in turn.
		promiseOffsets := []int{0, 2, 0, -2}
		if index%5 < len(promiseOffsets) {
			p.planPromise(sale, p.today.AddDays(promiseOffsets[index%5]))
		}
	}
	for len(p.events)-firstIndex < p.profile.MinInteractionCount {
		if sale := pickOne(p, p.sales); sale.date < p.today {
			p.planNote(sale, pickOne(p, routineNotes), p.pickRecentDate(sale, p.profile.HistoryDayCount))
		}
	}
}

func (p *planner) listOverdueSales() []*sale {
	var sales []*sale
	for _, sale := range p.sales {
		if sale.schedule.ComputeArrears(sale.paidPesewas, p.today) > 0 {
			sales = append(sales, sale)
		}
	}
	return sales
}

// pickRecentDate returns one of the last dayCount days that follow the sale.
func (p *planner) pickRecentDate(sale *sale, dayCount int) domain.Date {
	return p.today.AddDays(-p.random.IntN(min(dayCount, int(p.today-sale.date))))
}

func (p *planner) planNote(sale *sale, note note, date domain.Date) {
	item := p.buildInteraction(sale, note, date)
	if note.outcome != "" {
		item.payload["outcome"] = note.outcome
	}
	p.addItem(item)
}

func (p *planner) planPromise(sale *sale, promiseDate domain.Date) {
	date := min(promiseDate.AddDays(-1-p.random.IntN(3)), p.today)
	item := p.buildInteraction(sale, note{kind: "promise", text: pickOne(p, promiseTexts)}, date)
	item.payload["promiseDate"] = promiseDate
	if p.hasChance(70) {
		item.payload["promisePesewas"] = min(sale.schedule.InstalmentPesewas, sale.getBalancePesewas())
	}
	p.addItem(item)
}

func (p *planner) buildInteraction(sale *sale, note note, date domain.Date) event {
	createdAt := p.pickFieldTime(date)
	return event{time: createdAt, actor: sale.customer.agent, entity: domain.EntityInteraction, payload: payload{
		"customerId": sale.customer.id, "agreementId": sale.id, "kind": note.kind, "text": note.text, "createdAt": createdAt,
	}}
}
