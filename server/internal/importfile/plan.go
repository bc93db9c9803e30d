package importfile

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

// rowKey and the row's occurrence among equal keys identify an imported row.
type rowKey struct {
	phone            string
	productKey       string
	saleDate         domain.Date
	cashPricePesewas int64
}

// Planner matches rows to the records that a firm already has, and builds those that are missing.
type Planner struct {
	importer  domain.Actor
	now       time.Time
	graceDays int

	customersByPhone map[string][]knownCustomer
	phonesByCustomer map[uuid.UUID]string
	productsByKey    map[string]domain.Product
	agreementCounts  map[rowKey]int
}

// Plan holds the records that an import creates.
type Plan struct {
	Customers  []domain.Customer
	Products   []domain.Product
	Agreements []domain.Agreement
	// Phones has each new agreement's phone number as the file gave it.
	Phones       map[uuid.UUID]string
	SkippedCount int
}

// NewPlanner returns a Planner for a firm with no records. Add the firm's records before BuildPlan.
func NewPlanner(importer domain.Actor, now time.Time, graceDays int) *Planner {
	return &Planner{
		importer: importer, now: now, graceDays: graceDays,
		customersByPhone: map[string][]knownCustomer{}, phonesByCustomer: map[uuid.UUID]string{},
		productsByKey: map[string]domain.Product{}, agreementCounts: map[rowKey]int{},
	}
}

// AddProduct makes an existing product known. Of two with one name, a product on sale wins.
func (p *Planner) AddProduct(product domain.Product) {
	key := buildProductKey(product.Name)
	if known, isKnown := p.productsByKey[key]; !isKnown || known.Archived {
		p.productsByKey[key] = product
	}
}

// AddAgreement makes an existing agreement known, after its customer. importedPhone is empty for an
// agreement entered in the app, which is then recognised by its customer's current number.
func (p *Planner) AddAgreement(agreement *domain.Agreement, importedPhone string) {
	phone := cmp.Or(importedPhone, p.phonesByCustomer[agreement.CustomerID])
	p.agreementCounts[rowKey{phone, buildProductKey(agreement.ProductName), agreement.SaleDate, agreement.CashPricePesewas}]++
}

// BuildPlan skips each row that the firm already has and builds the records of the others.
func (p *Planner) BuildPlan(rows []Row) Plan {
	plan := Plan{Phones: map[uuid.UUID]string{}}
	occurrences := map[rowKey]int{}
	var newRows []Row
	for _, row := range rows {
		key := rowKey{row.Phone, buildProductKey(row.ProductName), row.SaleDate, row.CashPricePesewas}
		if occurrences[key]++; occurrences[key] > p.agreementCounts[key] {
			newRows = append(newRows, row)
		}
	}
	plan.SkippedCount = len(rows) - len(newRows)

	// Newest sale first, so that a new product gets its latest price and a new customer the latest address.
	slices.SortStableFunc(newRows, func(left, right Row) int { return cmp.Compare(right.SaleDate, left.SaleDate) })
	for _, row := range newRows {
		agreement := p.buildAgreement(row, p.resolveCustomer(&plan, row), p.resolveProduct(&plan, row))
		plan.Agreements = append(plan.Agreements, agreement)
		plan.Phones[agreement.ID] = row.Phone
	}
	slices.Reverse(plan.Agreements)
	return plan
}

func (p *Planner) resolveProduct(plan *Plan, row Row) uuid.UUID {
	product, isKnown := p.productsByKey[buildProductKey(row.ProductName)]
	if !isKnown {
		product = domain.Product{
			ID: uuid.New(), Name: row.ProductName,
			CashPricePesewas: row.CashPricePesewas, DefaultMarkupBasisPoints: row.MarkupBasisPoints,
		}
		p.AddProduct(product)
		plan.Products = append(plan.Products, product)
	}
	return product.ID
}

func (p *Planner) buildAgreement(row Row, customerID, productID uuid.UUID) domain.Agreement {
	collectorID := cmp.Or(row.CollectorID, p.importer.UserID)
	agreement := domain.Agreement{
		Terms: row.Terms, ID: uuid.New(), CustomerID: customerID, ProductID: productID, ProductName: row.ProductName,
		AgentID: p.importer.UserID, CollectorID: collectorID, DepositMethod: domain.MethodCash, SerialNumber: row.SerialNumber,
		OpeningPaidPesewas: &row.PaidPesewas, SaleDate: row.SaleDate, CreatedAt: p.now, ReceivedAt: p.now,
	}
	agreement.Ledger = domain.ComputeLedger(&agreement, nil, p.graceDays)
	return agreement
}

// Totals sums the agreements of a Plan. PaidPesewas includes the deposits.
type Totals struct {
	TotalPayablePesewas int64
	PaidPesewas         int64
	BalancePesewas      int64
}

// SumTotals sums the agreements that the plan creates.
func (p Plan) SumTotals() Totals {
	var totals Totals
	for index := range p.Agreements {
		agreement := &p.Agreements[index]
		totals.TotalPayablePesewas += domain.BuildSchedule(agreement.Terms).TotalPayablePesewas
		totals.PaidPesewas += agreement.DepositPesewas + agreement.TotalPaidPesewas
		totals.BalancePesewas += agreement.BalancePesewas
	}
	return totals
}
