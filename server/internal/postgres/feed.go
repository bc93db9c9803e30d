package postgres

import (
	"cmp"
	"slices"

	"kakra/server/internal/domain"
)

// feedSource maps one table to the fields of domain.FeedItem.
type feedSource struct {
	itemType domain.FeedItemType
	table    string
	columns  string
	// date is the expression for the record's business date.
	date      string
	condition string
}

const productNameColumn = `coalesce((
	SELECT product_name FROM agreements WHERE firm_id = record.firm_id AND id = record.agreement_id
), '') AS product_name`

var feedSources = []feedSource{
	{
		itemType: domain.FeedSale,
		table:    "agreements",
		columns: `id AS agreement_id, product_name, created_at AS occurred_at, total_payable_pesewas AS amount_pesewas,
			cancelled_at IS NOT NULL AS is_voided`,
		date: "sale_date",
		// An import would otherwise bury the day's activity under old sales.
		condition: "opening_paid_pesewas IS NULL",
	},
	{
		itemType: domain.FeedPayment,
		table:    "payments",
		columns: `agreement_id, recorded_at AS occurred_at, amount_pesewas, method, voided_at IS NOT NULL AS is_voided, coalesce((
			SELECT min(kind) FROM reviews WHERE firm_id = record.firm_id AND record_id = record.id AND resolved_at IS NULL
		), '') AS review_kind, ` + productNameColumn,
		date: "counted_date",
	},
	{
		itemType: domain.FeedInteraction,
		table:    "interactions",
		columns: `agreement_id, created_at AS occurred_at, kind, outcome, promise_date,
			coalesce(promise_pesewas, 0) AS amount_pesewas, ` + productNameColumn,
		date: "(created_at AT TIME ZONE 'UTC')::date",
	},
}

// ListFeed returns one page of items, newest received first, without their customer and agent names.
func (tx *Tx) ListFeed(query domain.FeedQuery, limit int) (page domain.Page[domain.FeedItem], err error) {
	for _, source := range feedSources {
		if query.Type != "" && query.Type != source.itemType {
			continue
		}
		items, err := tx.listFeedSource(source, query, limit+1)
		if err != nil {
			return page, err
		}
		page.Items = append(page.Items, items...)
	}
	slices.SortFunc(page.Items, func(a, b domain.FeedItem) int { return cmp.Compare(b.CreatedNumber, a.CreatedNumber) })
	if len(page.Items) > limit {
		page.Items = page.Items[:limit]
		page.NextNumber = page.Items[limit-1].CreatedNumber
	}
	return page, nil
}

func (tx *Tx) listFeedSource(source feedSource, query domain.FeedQuery, limit int) (items []domain.FeedItem, err error) {
	records := tx.from(source.table).Where(source.condition)
	records = whereIfSet(records, "agent_id = ?", query.AgentID)
	records = whereIfSet(records, source.date+" >= ?", query.From)
	records = whereIfSet(records, source.date+" <= ?", query.To)
	if query.BeforeNumber > 0 {
		records = records.Where("created_number < ?", query.BeforeNumber)
	}
	err = tx.db.Table("(?) AS record", records.Order("created_number DESC").Limit(limit)).
		Select("?::text AS type, id, customer_id, agent_id, received_at, created_number, "+source.columns, source.itemType).
		Scan(&items).Error
	return items, err
}
