package generator

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const (
	pesewasPerCedi        = 100
	basisPointsPerPercent = 100
	daysPerWeek           = 7
	todaySaleCount        = 2
)

type product struct {
	id            uuid.UUID
	name          string
	priceCedis    int64
	markupPercent int
}

type customer struct {
	id    uuid.UUID
	agent domain.Actor
}

type sale struct {
	customer customer
	id       uuid.UUID
	date     domain.Date
	product  product
	schedule domain.Schedule
	habit    habit
	// paidPesewas is the sum of the planned payments.
	paidPesewas int64
}

func (p *planner) planProducts() {
	openingTime := p.getTime(p.today.AddDays(-p.profile.HistoryDayCount-1), 0)
	for _, product := range catalogue {
		product.id = p.addItem(event{time: openingTime, actor: p.staff.admin, entity: domain.EntityProduct, payload: payload{
			"name":                     product.name,
			"cashPricePesewas":         product.priceCedis * pesewasPerCedi,
			"defaultMarkupBasisPoints": product.markupPercent * basisPointsPerPercent,
		}})
		p.products = append(p.products, product)
	}
}

// planSales registers each customer at a first sale. The remaining sales go to returning customers.
func (p *planner) planSales() {
	for index := range p.profile.AgreementCount {
		daysAgo := p.pickSaleAge(p.profile.HistoryDayCount)
		if index >= p.profile.CustomerCount-todaySaleCount {
			daysAgo = 0
		}
		if index < p.profile.CustomerCount {
			saleTime := p.pickFieldTime(p.today.AddDays(-daysAgo))
			p.planSale(p.planCustomer(index, saleTime), saleTime)
			continue
		}
		first := pickOne(p, p.sales[:p.profile.CustomerCount-todaySaleCount])
		daysAgo = p.random.IntN(int(p.today - first.date))
		p.planSale(first.customer, p.pickFieldTime(p.today.AddDays(-daysAgo)))
	}
}

// pickSaleAge favours today's weekday, so that every agent has instalments due today.
func (p *planner) pickSaleAge(maxDayCount int) int {
	daysAgo := 1 + p.random.IntN(maxDayCount)
	if daysAgo > daysPerWeek && p.hasChance(30) {
		daysAgo -= daysAgo % daysPerWeek
	}
	return daysAgo
}

func (p *planner) planCustomer(index int, createdAt time.Time) customer {
	// The first agent has the largest round.
	agentIndex := index % (len(p.staff.agents) + 1) % len(p.staff.agents)
	name := givenNames[index%len(givenNames)] + " " + pickOne(p, familyNames)
	neighbourhood := neighbourhoods[(agentIndex+len(p.staff.agents)*p.random.IntN(3))%len(neighbourhoods)]
	fields := payload{
		"fullName":    name,
		"phone":       p.buildPhone(index),
		"addressText": neighbourhood + ", " + pickOne(p, landmarks),
		"createdAt":   createdAt,
	}
	if p.hasChance(80) {
		fields["nationalId"] = fmt.Sprintf("GHA-000%06d-%d", p.random.IntN(1_000_000), p.random.IntN(10))
	}
	if p.hasChance(60) {
		p.addLocation(fields)
	}
	agent := p.staff.agents[agentIndex]
	id := p.addItem(event{time: createdAt, actor: agent, entity: domain.EntityCustomer, payload: fields})
	return customer{id: id, agent: agent}
}

func (p *planner) planSale(buyer customer, saleTime time.Time) {
	product := pickOne(p, p.products)
	terms := p.pickTerms(product, domain.DateOf(saleTime))
	item := event{time: saleTime, actor: buyer.agent, entity: domain.EntityAgreement, payload: payload{
		"customerId": buyer.id, "productId": product.id, "createdAt": saleTime,
		"cashPricePesewas": terms.CashPricePesewas, "depositPesewas": terms.DepositPesewas,
		"markupBasisPoints": terms.MarkupBasisPoints, "instalmentCount": terms.InstalmentCount,
		"frequency": terms.Frequency, "firstDueDate": terms.FirstDueDate, "depositReceiptNo": "",
		"serialNumber": fmt.Sprintf("SN%08d", p.random.IntN(100_000_000)),
	}}
	if p.hasChance(25) {
		item.payload["depositMethod"] = domain.MethodMomo
	} else {
		item.cashPesewas = terms.DepositPesewas
	}
	if p.hasChance(40) {
		item.payload["guarantorName"] = pickOne(p, givenNames) + " " + pickOne(p, familyNames)
		item.payload["guarantorPhone"] = p.buildPhone(p.profile.CustomerCount + len(p.sales))
	}
	p.sales = append(p.sales, &sale{
		customer: buyer, id: p.addItem(item), date: domain.DateOf(saleTime), product: product,
		schedule: domain.BuildSchedule(terms), habit: habits[len(p.sales)%len(habits)],
	})
}

func (p *planner) pickTerms(product product, saleDate domain.Date) domain.Terms {
	const depositStepCedis = 50
	depositCedis := max(product.priceCedis*pickOne(p, []int64{10, 15, 20})/100/depositStepCedis, 1) * depositStepCedis
	terms := domain.Terms{
		CashPricePesewas:  product.priceCedis * pesewasPerCedi,
		DepositPesewas:    depositCedis * pesewasPerCedi,
		MarkupBasisPoints: product.markupPercent * basisPointsPerPercent,
		InstalmentCount:   pickOne(p, []int{12, 20, 20, 24, 30, 40}),
		Frequency:         domain.FrequencyWeekly,
		FirstDueDate:      saleDate.AddDays(daysPerWeek),
	}
	if p.hasChance(25) {
		terms.InstalmentCount = pickOne(p, []int{4, 6, 10, 12})
		terms.Frequency = domain.FrequencyMonthly
		terms.FirstDueDate = saleDate.AddMonths(1)
	}
	return terms
}

// buildPhone returns a different number for each index under 100,000.
func (p *planner) buildPhone(index int) string {
	const stride = 7919
	return fmt.Sprintf("%s00%05d", pickOne(p, phonePrefixes), (index+1)*stride%100_000)
}

// addLocation adds a position within about 5 km of the centre of Kumasi.
func (p *planner) addLocation(fields payload) {
	const microdegreesPerDegree = 1e6
	fields["lat"] = float64(6_645_000+p.random.IntN(90_000)) / microdegreesPerDegree
	fields["lng"] = float64(-1_670_000+p.random.IntN(90_000)) / microdegreesPerDegree
}
