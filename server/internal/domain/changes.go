package domain

import (
	"slices"

	"github.com/google/uuid"
)

// Changes holds the current state of records that a phone stores.
type Changes struct {
	Firm           *Firm
	Users          []User
	Products       []Product
	Customers      []Customer
	Agreements     []Agreement
	Tasks          []Task
	RemovedTaskIDs []uuid.UUID
	Handovers      []Handover
	VoidRequests   []Review
	Payments       []Payment
	Interactions   []Interaction
	// CashHeldPesewas is the caller's cash held.
	CashHeldPesewas *int64
}

// CountRecords returns the number of records in the lists.
func (c *Changes) CountRecords() int {
	return len(c.Users) + len(c.Products) + len(c.Customers) + len(c.Agreements) + len(c.Tasks) +
		len(c.RemovedTaskIDs) + len(c.Handovers) + len(c.VoidRequests) + len(c.Payments) + len(c.Interactions)
}

// RedactFor removes other users' contact details, payment coordinates and tasks when actor is a worker.
func (c *Changes) RedactFor(actor Actor) {
	if actor.Role == RoleAdmin {
		return
	}
	for index := range c.Users {
		if user := &c.Users[index]; user.ID != actor.UserID {
			user.Email, user.Phone = "", ""
		}
	}
	RedactPayments(c.Payments, actor)
	c.Tasks = slices.DeleteFunc(c.Tasks, func(task Task) bool {
		if task.AssigneeID == actor.UserID {
			return false
		}
		c.RemovedTaskIDs = append(c.RemovedTaskIDs, task.ID)
		return true
	})
}

// RedactPayments removes the coordinates of other users' payments when actor is a worker.
func RedactPayments(payments []Payment, actor Actor) {
	for index := range payments {
		if actor.Role != RoleAdmin && payments[index].AgentID != actor.UserID {
			payments[index].Location = nil
		}
	}
}
