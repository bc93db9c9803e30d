package service

import (
	"fmt"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

// putCustomer creates the customer, or edits the fields that payload has.
func (b *outboxBatch) putCustomer(item *domain.DecodedItem, payload *domain.CustomerPayload) error {
	edit := &domain.CustomerUpdatePayload{FullName: &payload.FullName, Phone: &payload.Phone, CustomerOptions: payload.CustomerOptions}
	if b.customers.has(item.RecordID) {
		return b.updateCustomer(item.RecordID, edit)
	}
	details, err := editCustomerDetails(domain.CustomerDetails{}, edit)
	if err != nil {
		return err
	}
	b.customers.put(item.RecordID, domain.Customer{
		ID: item.RecordID, CustomerDetails: details, CreatedBy: b.actor.UserID, CreatedAt: item.RecordedAt,
	})
	return nil
}

func (b *outboxBatch) updateCustomer(id uuid.UUID, payload *domain.CustomerUpdatePayload) error {
	customer, exists := b.customers.get(id)
	if !exists {
		return domain.NewNotFoundError("recordId")
	}
	details, err := editCustomerDetails(customer.CustomerDetails, payload)
	if err != nil {
		return err
	}
	b.auditEdit(domain.AuditCustomerEdited, id, details.FullName, domain.AuditChanges{}.
		Compare("fullName", customer.FullName, details.FullName).
		Compare("phone", customer.Phone, details.Phone).
		Compare("nationalId", customer.NationalID, details.NationalID).
		Compare("addressText", customer.AddressText, details.AddressText).
		Compare("location", formatLocation(customer.Location), formatLocation(details.Location)))
	customer.CustomerDetails = details
	b.customers.put(id, customer)
	return nil
}

func editCustomerDetails(details domain.CustomerDetails, payload *domain.CustomerUpdatePayload) (domain.CustomerDetails, error) {
	assignIfSet(&details.FullName, payload.FullName)
	assignIfSet(&details.AddressText, payload.AddressText)
	if payload.NationalID != nil {
		details.NationalID = domain.NormalizeNationalID(*payload.NationalID)
	}
	if location := payload.GetLocation(); location != nil {
		details.Location = location
	}
	var err error
	if payload.Phone != nil {
		details.Phone, err = domain.NormalizePhone("phone", *payload.Phone)
	}
	return details, err
}

func formatLocation(location *domain.Location) string {
	if location == nil {
		return ""
	}
	return fmt.Sprintf("%.6f, %.6f", location.Lat, location.Lng)
}
