package service

import (
	"context"
	"time"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// GetArrearsReport returns today's arrears ageing.
func (s *Service) GetArrearsReport(ctx context.Context, actor domain.Actor) (report domain.ArrearsReport, err error) {
	today := domain.DateOf(s.now())
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		agreements, err := tx.ListOverdueAgreements(today)
		report = domain.BuildArrearsReport(agreements, today)
		return err
	})
	return report, err
}

// GetMonthSummary returns the figures of month, which is YYYY-MM, or empty for the current month.
func (s *Service) GetMonthSummary(ctx context.Context, actor domain.Actor, month string) (summary domain.MonthSummary, err error) {
	monthTime := s.now()
	if month != "" {
		if monthTime, err = time.Parse(domain.MonthLayout, month); err != nil {
			return summary, domain.NewValidationError("month", "month must be YYYY-MM, received %q", month)
		}
	}
	summary.Month = domain.GetMonthRange(domain.DateOf(monthTime))
	filter := domain.NewFiguresFilter(summary.Month, nil)

	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		users, err := tx.ListUsers()
		if err != nil {
			return err
		}
		figuresByUser, err := tx.SumFiguresByUser(filter)
		if err != nil {
			return err
		}
		for _, user := range users {
			if figures := figuresByUser[user.ID]; figures.HasActivity() {
				summary.Users = append(summary.Users, domain.UserFigures{User: user, Figures: figures})
			}
		}
		summary.Total, err = tx.SumFigures(filter)
		return err
	})
	return summary, err
}
