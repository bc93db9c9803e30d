package generator

import (
	"slices"

	"kakra/server/internal/domain"
)

type taskTemplate struct {
	taskType     string
	title        string
	note         string
	dueInDays    int
	doneNote     string
	needsArrears bool
}

var taskTemplates = []taskTemplate{
	{taskType: "collect", title: "Collect arrears", note: "Go early, before the shop opens.", needsArrears: true},
	{taskType: "deliver", title: "Deliver warranty card"},
	{taskType: "visit", title: "Confirm new address", dueInDays: -2},
	{taskType: "visit", title: "Check on the goods", dueInDays: 3},
	{taskType: "collect", title: "Collect this week's instalment", dueInDays: -4, doneNote: "Collected in full."},
	{taskType: "other", title: "Get the agreement signed", dueInDays: -9, doneNote: "Signed. The copy is at the office."},
}

func (p *planner) planTasks() {
	const minSaleAgeDays = 14
	overdueSales := p.listOverdueSales()
	for _, agent := range p.staff.agents {
		isIneligible := func(sale *sale) bool {
			return sale.customer.agent.UserID != agent.UserID || sale.date > p.today.AddDays(-minSaleAgeDays)
		}
		for _, template := range taskTemplates {
			candidates := p.sales
			if template.needsArrears {
				candidates = overdueSales
			}
			if candidates = slices.DeleteFunc(slices.Clone(candidates), isIneligible); len(candidates) > 0 {
				p.planTask(template, pickOne(p, candidates).customer)
			}
		}
	}
}

func (p *planner) planTask(template taskTemplate, customer customer) {
	dueDate := p.today.AddDays(template.dueInDays)
	createdAt := p.getTime(min(dueDate, p.today).AddDays(-1), confirmFraction)
	id := p.addItem(event{time: createdAt, actor: p.staff.admin, entity: domain.EntityTask, payload: payload{
		"assigneeId": customer.agent.UserID, "customerId": customer.id, "type": template.taskType, "dueDate": dueDate,
		"title": template.title, "note": template.note,
	}})
	if template.doneNote == "" {
		return
	}
	doneAt := p.pickFieldTime(dueDate)
	p.events = append(p.events, event{
		time: doneAt, actor: customer.agent, entity: domain.EntityTask, recordID: id, isUpdate: true,
		payload: payload{"status": domain.TaskDone, "doneNote": template.doneNote},
	})
}
