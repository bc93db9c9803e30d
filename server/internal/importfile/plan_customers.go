package importfile

import (
	"cmp"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

type knownCustomer struct {
	id         uuid.UUID
	nameKey    string
	nationalID string
	// planIndex is the customer's index in Plan.Customers, or nil for an existing customer.
	planIndex *int
}

// AddCustomer makes an existing customer known.
func (p *Planner) AddCustomer(customer domain.Customer) {
	p.indexCustomer(customer, nil)
}

func (p *Planner) indexCustomer(customer domain.Customer, planIndex *int) {
	p.phonesByCustomer[customer.ID] = customer.Phone
	p.customersByPhone[customer.Phone] = append(p.customersByPhone[customer.Phone], knownCustomer{
		id: customer.ID, nameKey: buildPersonKey(customer.FullName), nationalID: customer.NationalID, planIndex: planIndex,
	})
}

// resolveCustomer needs the name or the national ID to agree too, because relatives share phones.
// It never edits an existing customer; a new one takes each detail from the first row that has it.
func (p *Planner) resolveCustomer(plan *Plan, row Row) uuid.UUID {
	nameKey := buildPersonKey(row.CustomerName)
	for _, known := range p.customersByPhone[row.Phone] {
		if known.nameKey != nameKey && (row.NationalID == "" || row.NationalID != known.nationalID) {
			continue
		}
		if known.planIndex != nil {
			customer := &plan.Customers[*known.planIndex]
			customer.NationalID = cmp.Or(customer.NationalID, row.NationalID)
			customer.AddressText = cmp.Or(customer.AddressText, row.Address)
		}
		return known.id
	}

	customer := domain.Customer{
		ID: uuid.New(), CreatedBy: p.importer.UserID, CreatedAt: p.now,
		CustomerDetails: domain.CustomerDetails{
			FullName: row.CustomerName, Phone: row.Phone, NationalID: row.NationalID, AddressText: row.Address,
		},
	}
	p.indexCustomer(customer, new(len(plan.Customers)))
	plan.Customers = append(plan.Customers, customer)
	return customer.ID
}
