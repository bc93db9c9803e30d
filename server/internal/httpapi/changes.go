package httpapi

import (
	"kakra/server/api"
	"kakra/server/internal/domain"
)

func toChanges(changes domain.Changes) api.Changes {
	converted := api.Changes{
		Users:           convertOptionalList(changes.Users, toUser),
		Products:        convertOptionalList(changes.Products, toProduct),
		Customers:       convertOptionalList(changes.Customers, toCustomer),
		Agreements:      convertOptionalList(changes.Agreements, toAgreement),
		Tasks:           convertOptionalList(changes.Tasks, toTask),
		Handovers:       convertOptionalList(changes.Handovers, toHandover),
		VoidRequests:    convertOptionalList(changes.VoidRequests, toVoidRequest),
		Payments:        convertOptionalList(changes.Payments, toPayment),
		Interactions:    convertOptionalList(changes.Interactions, toInteraction),
		CashHeldPesewas: changes.CashHeldPesewas,
	}
	if changes.Firm != nil {
		converted.Firm = new(toFirm(*changes.Firm))
	}
	if len(changes.RemovedTaskIDs) > 0 {
		converted.RemovedTaskIds = &changes.RemovedTaskIDs
	}
	return converted
}

func toCustomer(customer domain.Customer) api.Customer {
	lat, lng := toCoordinates(customer.Location)
	return api.Customer{
		ID: customer.ID, FullName: customer.FullName, Phone: customer.Phone, NationalID: omitZero(customer.NationalID),
		AddressText: omitZero(customer.AddressText), Lat: lat, Lng: lng, PhotoID: customer.PhotoID,
		CreatedBy: customer.CreatedBy, CreatedAt: customer.CreatedAt,
	}
}

func toInteraction(interaction domain.Interaction) api.Interaction {
	return api.Interaction{
		ID: interaction.ID, CustomerID: interaction.CustomerID, AgreementID: interaction.AgreementID, AgentID: interaction.AgentID,
		Kind: api.InteractionKind(interaction.Kind), Outcome: omitZero(api.VisitOutcome(interaction.Outcome)), Text: interaction.Text,
		PromiseDate: toOptionalDate(interaction.PromiseDate), PromisePesewas: interaction.PromisePesewas, CreatedAt: interaction.CreatedAt,
	}
}

func toVoidRequest(review domain.Review) api.VoidRequest {
	return api.VoidRequest{
		ID: review.ID, PaymentID: review.RecordID, AgentID: review.AgentID, Reason: review.Reason,
		CreatedAt: review.RequestedAt, Resolution: omitZero(api.ReviewResolution(review.Resolution)),
	}
}
