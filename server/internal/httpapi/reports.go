package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// GetArrearsReport implements GET /reports/arrears.
func (h *Handler) GetArrearsReport(ctx context.Context, _ api.GetArrearsReportRequestObject) (api.GetArrearsReportResponseObject, error) {
	report, err := h.service.GetArrearsReport(ctx, getActor(ctx))
	return api.GetArrearsReport200JSONResponse{Date: toDate(report.Date), Bands: convertList(report.Bands, toArrearsBand)}, err
}

// GetMonthSummary implements GET /reports/month-summary.
func (h *Handler) GetMonthSummary(ctx context.Context, request api.GetMonthSummaryRequestObject) (api.GetMonthSummaryResponseObject, error) {
	summary, err := h.service.GetMonthSummary(ctx, getActor(ctx), getValue(request.Params.Month))
	return api.GetMonthSummary200JSONResponse{
		Month: summary.Month.From.Time().Format(domain.MonthLayout),
		Items: convertList(summary.Users, toAgentMonth),
		Total: toMonthFigures(summary.Total),
	}, err
}

func toArrearsBand(band domain.ArrearsBand) api.ArrearsBand {
	return api.ArrearsBand{
		MinDaysLate: band.MinDaysLate, MaxDaysLate: omitZero(band.MaxDaysLate),
		AgreementCount: band.AgreementCount, ArrearsPesewas: band.ArrearsPesewas, BalancePesewas: band.BalancePesewas,
	}
}

func toAgentMonth(row domain.UserFigures) api.AgentMonth {
	return api.AgentMonth{UserID: row.User.ID, Name: row.User.Name, Figures: toMonthFigures(row.Figures)}
}

func toMonthFigures(figures domain.Figures) api.MonthFigures {
	return api.MonthFigures{
		SaleCount:         int(figures.SaleCount),
		SalesPesewas:      figures.SalesPesewas,
		DepositsPesewas:   figures.DepositsPesewas(),
		CashPesewas:       figures.CashPesewas,
		MomoPesewas:       figures.MomoPesewas,
		VoidCount:         int(figures.VoidCount),
		VoidedPesewas:     figures.VoidedPesewas,
		HandedOverPesewas: figures.HandedOverPesewas,
	}
}
