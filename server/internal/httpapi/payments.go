package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// VoidPayment implements POST /payments/{id}/void.
func (h *Handler) VoidPayment(ctx context.Context, request api.VoidPaymentRequestObject) (api.VoidPaymentResponseObject, error) {
	return api.VoidPayment204Response{}, h.service.VoidPayment(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func toPayment(payment domain.Payment) api.Payment {
	converted := api.Payment{
		ID: payment.ID, CustomerID: payment.CustomerID, AgreementID: payment.AgreementID, AgentID: payment.AgentID,
		AmountPesewas: payment.AmountPesewas, Method: api.PaymentMethod(payment.Method), ReceiptNo: payment.ReceiptNo,
		Reference: omitZero(payment.Reference), RecordedAt: payment.RecordedAt,
		VoidedAt: payment.VoidedAt, VoidReason: omitZero(payment.VoidReason),
	}
	converted.Lat, converted.Lng = toCoordinates(payment.Location)
	if payment.CountedDate != domain.DateOf(payment.RecordedAt) {
		converted.CountedDate = new(toDate(payment.CountedDate))
	}
	return converted
}
