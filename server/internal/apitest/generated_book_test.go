package apitest_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

const bookDayCount = 160

// generatedBook is a firm's random history, sent through the API and also kept here as plain values.
// Days are offsets from firstDay. It uses none of the server's money rules.
type generatedBook struct {
	firm       *apitest.Firm
	workers    []*apitest.Client
	firstDay   time.Time
	today      int
	graceDays  int
	agreements []*bookAgreement

	t      *testing.T
	server *apitest.Server
	random *rand.Rand
}

type bookAgreement struct {
	id          uuid.UUID
	sellerID    uuid.UUID
	collectorID uuid.UUID
	saleDay     int
	cancelDay   *int
	isMistake   bool
	deposit     int64
	instalment  int64
	dueDays     []int
	payments    []*bookPayment
}

type bookPayment struct {
	id       uuid.UUID
	agentID  uuid.UUID
	day      int
	amount   int64
	isCash   bool
	isVoided bool
}

func generateBook(t *testing.T, seed uint64) *generatedBook {
	t.Helper()
	server := apitest.NewServer(t)
	firm := server.CreateFirm()
	book := &generatedBook{
		t: t, server: server, firm: firm, graceDays: 7, firstDay: server.Clock.Now(),
		random:  rand.New(rand.NewPCG(seed, 0)), //nolint:gosec // The history must be reproducible.
		workers: []*apitest.Client{firm.AddWorker("Esi Owusu"), firm.AddWorker("Kofi Mensah"), firm.AddWorker("Musa Alhassan")},
	}
	productID := book.push(firm.Admin, "product", apitest.Object{"name": "Fridge", "cashPricePesewas": 120_000})
	customerID := book.push(firm.Admin, "customer", apitest.Object{"fullName": "Ama Serwaa", "phone": "0240000142", "createdAt": book.firstDay})

	for book.today < bookDayCount {
		book.today++
		server.Clock.Advance(24 * time.Hour)
		if book.today%5 == 1 {
			book.addSale(customerID, productID)
		}
		book.addPayment()
		book.addPayment()
		book.addCorrection()
	}
	book.graceDays = book.random.IntN(10)
	firm.Admin.Put("/firm", apitest.Object{"graceDays": book.graceDays}).RequireStatus(http.StatusOK)
	return book
}

func (b *generatedBook) formatDay(day int) string {
	return b.firstDay.AddDate(0, 0, day).Format(time.DateOnly)
}

func (b *generatedBook) pickWorker() *apitest.Client {
	return b.workers[b.random.IntN(len(b.workers))]
}

func (b *generatedBook) pickAgreement() *bookAgreement {
	return b.agreements[b.random.IntN(len(b.agreements))]
}

func (b *generatedBook) push(client *apitest.Client, entity string, payload apitest.Object) uuid.UUID {
	recordID := uuid.New()
	response := apitest.Decode[api.OutboxResponse](client.Post("/outbox", apitest.Object{"items": []apitest.Object{{
		"id": uuid.New(), "entity": entity, "recordId": recordID, "op": "create", "payload": payload, "createdAt": b.server.Clock.Now(),
	}}}))
	require.Nil(b.t, response.Results[0].Error)
	return recordID
}

func (b *generatedBook) addSale(customerID, productID uuid.UUID) {
	seller := b.pickWorker()
	agreement := &bookAgreement{
		sellerID: seller.UserID, collectorID: seller.UserID, saleDay: b.today,
		deposit: b.random.Int64N(5_000), instalment: 1_000 + b.random.Int64N(9_000),
	}
	firstDueDay := b.today - 10 + b.random.IntN(30)
	for week := range 3 + b.random.IntN(16) {
		agreement.dueDays = append(agreement.dueDays, firstDueDay+7*week)
	}
	agreement.id = b.push(seller, "agreement", apitest.Object{
		"customerId": customerID, "productId": productID, "createdAt": b.server.Clock.Now(),
		"cashPricePesewas": agreement.deposit + agreement.getFinanced(), "depositPesewas": agreement.deposit, "markupBasisPoints": 0,
		"instalmentCount": len(agreement.dueDays), "frequency": "weekly", "firstDueDate": b.formatDay(firstDueDay),
	})
	b.agreements = append(b.agreements, agreement)
}

// addPayment dates some payments in the past, as a phone that was offline does.
func (b *generatedBook) addPayment() {
	agreement, agent := b.pickAgreement(), b.pickWorker()
	payment := &bookPayment{
		agentID: agent.UserID, day: max(b.today-b.random.IntN(3), agreement.saleDay),
		amount: agreement.instalment * (1 + b.random.Int64N(3)) / 2, isCash: b.random.IntN(3) > 0,
	}
	payment.id = b.push(agent, "payment", apitest.Object{
		"agreementId": agreement.id, "amountPesewas": payment.amount, "receiptNo": "KM202702150001",
		"method": map[bool]string{true: "cash", false: "momo"}[payment.isCash], "recordedAt": b.firstDay.AddDate(0, 0, payment.day),
	})
	agreement.payments = append(agreement.payments, payment)
}

func (b *generatedBook) addCorrection() {
	agreement, admin := b.pickAgreement(), b.firm.Admin
	if agreement.cancelDay != nil || len(agreement.payments) == 0 {
		return
	}
	payment := agreement.payments[b.random.IntN(len(agreement.payments))]
	switch choice := b.random.IntN(30); {
	case choice < 4 && !payment.isVoided:
		payment.isVoided = true
		admin.Post("/payments/"+payment.id.String()+"/void", apitest.Object{"reason": "Typed twice"}).RequireStatus(http.StatusNoContent)
	case choice == 4:
		agreement.cancelDay, agreement.isMistake = new(b.today), b.random.IntN(2) == 0
		outcome := map[bool]string{true: "mistake", false: "returned"}[agreement.isMistake]
		admin.Post("/agreements/"+agreement.id.String()+"/cancel", apitest.Object{"reason": "Ended", "outcome": outcome}).
			RequireStatus(http.StatusNoContent)
	case choice > 26:
		agreement.collectorID = b.pickWorker().UserID
		admin.Post("/collector-assignments", apitest.Object{"collectorId": agreement.collectorID, "agreementIds": []uuid.UUID{agreement.id}}).
			RequireStatus(http.StatusNoContent)
	}
}
