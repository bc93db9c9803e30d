package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// GetAgreement implements GET /agreements/{id}.
func (h *Handler) GetAgreement(ctx context.Context, request api.GetAgreementRequestObject) (api.GetAgreementResponseObject, error) {
	detail, err := h.service.GetAgreement(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetAgreement200JSONResponse{
		Agreement: toAgreement(detail.Agreement),
		AgreementState: api.AgreementState{
			Status:        api.AgreementStatus(detail.Agreement.Status(detail.Today)),
			CreditPesewas: detail.Agreement.CreditPesewas(),
			Instalments:   convertList(detail.Agreement.ListInstalments(detail.Today), toInstalment),
			Payments:      convertList(detail.Payments, toPayment),
		},
	}, nil
}

// CancelAgreement implements POST /agreements/{id}/cancel.
func (h *Handler) CancelAgreement(ctx context.Context, request api.CancelAgreementRequestObject) (api.CancelAgreementResponseObject, error) {
	return api.CancelAgreement204Response{}, h.service.CancelAgreement(ctx, getActor(ctx), request.ID, domain.Cancellation{
		Reason:              request.Body.Reason,
		Outcome:             domain.CancelOutcome(getValue(request.Body.Outcome)),
		CourtOrderReference: getValue(request.Body.CourtOrderReference),
	})
}

// AssignCollector implements POST /collector-assignments.
func (h *Handler) AssignCollector(ctx context.Context, request api.AssignCollectorRequestObject) (api.AssignCollectorResponseObject, error) {
	return api.AssignCollector204Response{}, h.service.AssignCollector(ctx, getActor(ctx), request.Body.CollectorID, request.Body.AgreementIds)
}

func toAgreement(agreement domain.Agreement) api.Agreement {
	return api.Agreement{
		ID:                  agreement.ID,
		CustomerID:          agreement.CustomerID,
		ProductID:           agreement.ProductID,
		ProductName:         agreement.ProductName,
		AgentID:             agreement.AgentID,
		CollectorID:         agreement.CollectorID,
		CashPricePesewas:    agreement.CashPricePesewas,
		DepositPesewas:      agreement.DepositPesewas,
		DepositMethod:       api.PaymentMethod(agreement.DepositMethod),
		DepositReceiptNo:    omitZero(agreement.DepositReceiptNo),
		MarkupBasisPoints:   agreement.MarkupBasisPoints,
		InstalmentCount:     agreement.InstalmentCount,
		Frequency:           api.Frequency(agreement.Frequency),
		FirstDueDate:        toDate(agreement.FirstDueDate),
		SaleDate:            toDate(agreement.SaleDate),
		CreatedAt:           agreement.CreatedAt,
		TotalPayablePesewas: domain.BuildSchedule(agreement.Terms).TotalPayablePesewas,
		BalancePesewas:      agreement.BalancePesewas,
		TotalPaidPesewas:    agreement.TotalPaidPesewas,
		DelinquentFromDate:  toOptionalDate(agreement.DelinquentFromDate),
		LastPaymentDate:     toOptionalDate(agreement.LastPaymentDate),
		OpeningPaidPesewas:  agreement.OpeningPaidPesewas,
		SerialNumber:        omitZero(agreement.SerialNumber),
		GuarantorName:       omitZero(agreement.GuarantorName),
		GuarantorPhone:      omitZero(agreement.GuarantorPhone),
		CancelledAt:         agreement.CancelledAt,
		CancelReason:        omitZero(agreement.CancelReason),
		CancelOutcome:       omitZero(api.CancelOutcome(agreement.CancelOutcome)),
		CourtOrderReference: omitZero(agreement.CourtOrderReference),
	}
}

func toInstalment(instalment domain.Instalment) api.Instalment {
	return api.Instalment{
		Seq: instalment.Seq, DueDate: toDate(instalment.DueDate), Status: api.InstalmentStatus(instalment.Status),
		AmountDuePesewas: instalment.AmountDuePesewas, AmountPaidPesewas: instalment.AmountPaidPesewas,
	}
}
