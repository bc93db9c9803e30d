package service

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

const feedPageSize = 50

// ListFeed returns one page of the firm's activity, newest received first.
func (s *Service) ListFeed(ctx context.Context, actor domain.Actor, query domain.FeedQuery) (page domain.FeedPage, err error) {
	err = s.readAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		if err := requireAgent(tx, query.AgentID); err != nil {
			return err
		}
		if page.Page, err = tx.ListFeed(query, feedPageSize); err != nil || len(page.Items) == 0 {
			return err
		}
		if err := loadFeedNames(tx, page.Items); err != nil {
			return err
		}
		page.DailyCollections, err = listDailyCollections(tx, page.Items, query.AgentID)
		return err
	})
	return page, err
}

func loadFeedNames(tx *postgres.Tx, items []domain.FeedItem) error {
	customers, err := tx.FindCustomers(collectIDs(items, func(item *domain.FeedItem) uuid.UUID { return item.CustomerID }))
	if err != nil {
		return err
	}
	userNames, err := getUserNames(tx)
	if err != nil {
		return err
	}
	for index := range items {
		item := &items[index]
		item.CustomerName = customers[item.CustomerID].FullName
		item.AgentName = userNames[item.AgentID]
	}
	return nil
}

// listDailyCollections returns the total collected on each date on which one of items was received.
func listDailyCollections(tx *postgres.Tx, items []domain.FeedItem, agentID *uuid.UUID) ([]domain.DatedAmount, error) {
	dateSet := map[domain.Date]bool{}
	for index := range items {
		dateSet[domain.DateOf(items[index].ReceivedAt)] = true
	}
	dates := slices.Sorted(maps.Keys(dateSet))
	period := domain.DateRange{From: dates[0], To: dates[len(dates)-1]}
	figuresByDate, err := tx.SumFiguresByDate(domain.NewFiguresFilter(period, agentID))

	collections := make([]domain.DatedAmount, len(dates))
	for index, date := range dates {
		collections[index] = domain.DatedAmount{Date: date, AmountPesewas: figuresByDate[date].CollectedPesewas()}
	}
	return collections, err
}
