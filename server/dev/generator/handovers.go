package generator

import (
	"context"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// planHandovers has every agent hand cash over weekly. Every second agent also declared a
// handover yesterday, which the Admin has not counted yet.
func (p *planner) planHandovers() {
	receivedCash := map[domain.FiguresKey]int64{}
	for _, item := range p.events {
		receivedCash[domain.FiguresKey{UserID: item.actor.UserID, Date: domain.DateOf(item.time)}] += item.cashPesewas
	}
	yesterday := p.today.AddDays(-1)

	for agentIndex, agent := range p.staff.agents {
		var heldPesewas int64
		for date := p.today.AddDays(-p.profile.HistoryDayCount); date <= yesterday; date++ {
			heldPesewas += receivedCash[domain.FiguresKey{UserID: agent.UserID, Date: date}]
			daysAgo := int(p.today - date)
			switch {
			case heldPesewas <= 0:
			case date == yesterday && agentIndex%2 == 1:
				p.planHandover(agent, date, heldPesewas)
			case daysAgo%daysPerWeek == 0:
				isShort := p.hasChance(4) || (daysAgo == daysPerWeek && agentIndex == 2)
				heldPesewas -= p.planConfirmedHandover(agent, date, heldPesewas, isShort)
			}
		}
	}
}

func (p *planner) planHandover(agent domain.Actor, date domain.Date, declaredPesewas int64) uuid.UUID {
	createdAt := p.getTime(date, handoverFraction)
	return p.addItem(event{time: createdAt, actor: agent, entity: domain.EntityHandover, payload: payload{
		"declaredPesewas": declaredPesewas, "createdAt": createdAt,
	}})
}

// planConfirmedHandover returns the counted amount.
func (p *planner) planConfirmedHandover(agent domain.Actor, date domain.Date, declaredPesewas int64, isShort bool) int64 {
	id := p.planHandover(agent, date, declaredPesewas)
	countedPesewas := declaredPesewas
	if isShort {
		countedPesewas = max(countedPesewas-pickOne(p, []int64{10, 20, 50})*pesewasPerCedi, 0)
	}
	p.addAction(p.getTime(date, confirmFraction), func(ctx context.Context, svc *service.Service) error {
		return svc.ConfirmHandover(ctx, p.staff.admin, id, countedPesewas)
	})
	return countedPesewas
}
