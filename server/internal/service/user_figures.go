package service

import (
	"context"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// ListWorkers returns the firm's users of both roles, by name, with their performance.
func (s *Service) ListWorkers(ctx context.Context, actor domain.Actor) (workers []domain.WorkerSummary, err error) {
	today := domain.DateOf(s.now())
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		users, err := tx.ListUsers()
		if err != nil {
			return err
		}
		month, err := tx.SumFiguresByUser(domain.NewFiguresFilter(domain.GetMonthRange(today), nil))
		if err != nil {
			return err
		}
		recent, err := tx.SumFiguresByUser(domain.NewFiguresFilter(domain.GetOnTimeRange(today), nil))
		if err != nil {
			return err
		}
		taskCounts, err := tx.CountOpenTasksByAssignee()
		if err != nil {
			return err
		}
		agreementCounts, err := tx.CountOpenAgreementsByCollector()
		for _, user := range users {
			workers = append(workers, domain.WorkerSummary{
				User:               user,
				Month:              month[user.ID],
				OnTimeRate:         recent[user.ID].OnTimeRate(),
				OpenTaskCount:      taskCounts[user.ID],
				OpenAgreementCount: agreementCounts[user.ID],
			})
		}
		return err
	})
	return workers, err
}

// ListCashBalances returns the money taken by each of the firm's users, by name.
func (s *Service) ListCashBalances(ctx context.Context, actor domain.Actor) (balances []domain.CashBalance, err error) {
	today := domain.DateOf(s.now())
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		users, err := tx.ListUsers()
		if err != nil {
			return err
		}
		allTime, err := tx.SumFiguresByUser(domain.FiguresFilter{})
		if err != nil {
			return err
		}
		month, err := tx.SumFiguresByUser(domain.NewFiguresFilter(domain.GetMonthRange(today), nil))
		if err != nil {
			return err
		}
		day, err := tx.SumFiguresByUser(domain.FiguresFilter{From: &today, To: &today})
		for _, user := range users {
			balances = append(balances, domain.CashBalance{
				User:                 user,
				CashHeldPesewas:      allTime[user.ID].CashHeldPesewas(),
				MomoTodayPesewas:     day[user.ID].MomoReceivedPesewas(),
				MomoThisMonthPesewas: month[user.ID].MomoReceivedPesewas(),
			})
		}
		return err
	})
	return balances, err
}
