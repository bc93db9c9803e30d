package service

import (
	"context"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// GetAnalytics returns the dashboard. The filter's user applies to every figure, and its dates to the two trends.
func (s *Service) GetAnalytics(ctx context.Context, actor domain.Actor, filter domain.FiguresFilter) (analytics domain.Analytics, err error) {
	today := domain.DateOf(s.now())
	period, err := domain.GetTrendRange(filter.From, filter.To, today)
	if err != nil {
		return analytics, err
	}
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		if err := requireAgent(tx, filter.UserID); err != nil {
			return err
		}
		if err := loadCards(tx, &analytics, filter.UserID, today); err != nil {
			return err
		}
		if err := loadTrends(tx, &analytics, filter.UserID, period); err != nil {
			return err
		}
		return loadForecast(tx, &analytics, filter.UserID, today)
	})
	return analytics, err
}

// requireAgent returns a not_found Error when agentID is set and is not one of the firm's users.
func requireAgent(tx *postgres.Tx, agentID *uuid.UUID) error {
	if agentID == nil {
		return nil
	}
	_, err := tx.GetUser(*agentID)
	if domain.HasCode(err, domain.CodeNotFound) {
		return domain.NewNotFoundError("agent")
	}
	return err
}

func loadCards(tx *postgres.Tx, analytics *domain.Analytics, agentID *uuid.UUID, today domain.Date) (err error) {
	if analytics.Portfolio, err = tx.GetPortfolio(agentID, today); err != nil {
		return err
	}
	if analytics.Today, err = tx.SumFigures(domain.FiguresFilter{UserID: agentID, From: &today, To: &today}); err != nil {
		return err
	}
	if analytics.Month, err = tx.SumFigures(domain.NewFiguresFilter(domain.GetMonthRange(today), agentID)); err != nil {
		return err
	}
	if analytics.ArrearsPesewas, err = tx.SumUnpaid(domain.FiguresFilter{UserID: agentID, To: new(today.AddDays(-1))}); err != nil {
		return err
	}
	if analytics.OpenReviewCount, err = tx.CountOpenReviews(); err != nil {
		return err
	}
	analytics.UnconfirmedHandoverCount, err = tx.CountUnconfirmedHandovers()
	return err
}

func loadTrends(tx *postgres.Tx, analytics *domain.Analytics, agentID *uuid.UUID, period domain.DateRange) error {
	opening, err := tx.SumStatusDeltas(domain.FiguresFilter{UserID: agentID, To: new(period.From.AddDays(-1))})
	if err != nil {
		return err
	}
	figuresByDate, err := tx.SumFiguresByDate(domain.NewFiguresFilter(period, agentID))
	if err != nil {
		return err
	}
	analytics.DelinquencyTrend = domain.BuildDelinquencyTrend(period, opening, figuresByDate)
	analytics.WeeklyCollections = domain.BuildWeeklyCollections(period, figuresByDate)
	for _, week := range analytics.WeeklyCollections {
		analytics.CollectedInPeriodPesewas += week.AmountPesewas
	}
	return nil
}

func loadForecast(tx *postgres.Tx, analytics *domain.Analytics, agentID *uuid.UUID, today domain.Date) error {
	recentFilter := domain.NewFiguresFilter(domain.GetOnTimeRange(today), nil)
	recentFirm, err := tx.SumFigures(recentFilter)
	if err != nil {
		return err
	}
	recentByCollector, err := tx.SumFiguresByUser(recentFilter)
	if err != nil {
		return err
	}
	upcoming, err := tx.ListUnpaidAmounts(domain.NewFiguresFilter(domain.GetForecastRange(today), agentID))
	if err != nil {
		return err
	}
	analytics.Forecast = domain.BuildForecast(today, upcoming, recentByCollector, recentFirm)
	analytics.OnTimeRate = recentFirm.OnTimeRate()
	if agentID != nil {
		analytics.OnTimeRate = recentByCollector[*agentID].OnTimeRate()
	}
	return nil
}
