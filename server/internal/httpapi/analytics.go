package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// GetAnalytics implements GET /analytics.
func (h *Handler) GetAnalytics(ctx context.Context, request api.GetAnalyticsRequestObject) (api.GetAnalyticsResponseObject, error) {
	analytics, err := h.service.GetAnalytics(ctx, getActor(ctx), domain.FiguresFilter{
		UserID: request.Params.Agent, From: fromOptionalDate(request.Params.From), To: fromOptionalDate(request.Params.To),
	})
	return api.GetAnalytics200JSONResponse{
		CollectedTodayPesewas:     analytics.Today.CollectedPesewas(),
		PaymentsTodayCount:        int(analytics.Today.PaymentCount),
		DepositsTodayPesewas:      analytics.Today.DepositsPesewas(),
		CollectedThisMonthPesewas: analytics.Month.CollectedPesewas(),
		PaymentsThisMonthCount:    int(analytics.Month.PaymentCount),
		SalesThisMonthCount:       int(analytics.Month.SaleCount),
		CollectedInPeriodPesewas:  analytics.CollectedInPeriodPesewas,
		OutstandingPesewas:        analytics.OutstandingPesewas,
		ArrearsPesewas:            analytics.ArrearsPesewas,
		AgreementCount:            analytics.AgreementCount,
		ActiveAgreementCount:      analytics.OpenCount - analytics.DelinquentCount,
		DelinquentAgreementCount:  analytics.DelinquentCount,
		DelinquencyRate:           analytics.DelinquencyRate(),
		OnTimeRate:                analytics.OnTimeRate,
		OpenReviewCount:           int(analytics.OpenReviewCount),
		UnconfirmedHandoverCount:  int(analytics.UnconfirmedHandoverCount),
		WeeklyCollections:         convertList(analytics.WeeklyCollections, toWeeklyCollection),
		DelinquencyTrend:          convertList(analytics.DelinquencyTrend, toDatedRate),
		Forecast:                  convertList(analytics.Forecast, toDatedAmount),
	}, err
}

func toWeeklyCollection(point domain.DatedAmount) api.WeeklyCollection {
	return api.WeeklyCollection{WeekStart: toDate(point.Date), AmountPesewas: point.AmountPesewas}
}

func toDatedAmount(point domain.DatedAmount) api.DatedAmount {
	return api.DatedAmount{Date: toDate(point.Date), AmountPesewas: point.AmountPesewas}
}

func toDatedRate(point domain.DatedRate) api.DatedRate {
	return api.DatedRate{Date: toDate(point.Date), Rate: point.Rate}
}
