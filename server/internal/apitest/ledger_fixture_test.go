package apitest_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kakra/server/api"
	"kakra/server/internal/apitest"
	"kakra/server/internal/service"
)

// saleFixture is a firm whose worker has recorded apitest's sale: GHS 1,200.00 to pay in 6 instalments.
type saleFixture struct {
	*apitest.Server
	firm    *apitest.Firm
	admin   *apitest.Client
	worker  *apitest.Client
	product apitest.Item
	// customer and sale are the items that created those records.
	customer apitest.Item
	sale     apitest.Item
}

// newSaleFixture also checks, when the test ends, that the stored ledgers and figures equal their recomputation.
func newSaleFixture(t testing.TB) *saleFixture {
	t.Helper()
	fixture := createFirmWithSale(apitest.NewServer(t))
	t.Cleanup(func() {
		differences, err := service.VerifyFirm(context.Background(), fixture.Store, fixture.firm.ID)
		assert.NoError(t, err)
		assert.Empty(t, differences)
	})
	return fixture
}

func createFirmWithSale(server *apitest.Server) *saleFixture {
	firm := server.CreateFirm()
	fixture := &saleFixture{
		Server: server, firm: firm, admin: firm.Admin, worker: firm.AddWorker("Kofi Mensah"),
		product: server.NewProduct(), customer: server.NewCustomer(),
	}
	fixture.sale = fixture.newSale()
	fixture.admin.PushAccepted(fixture.product)
	fixture.worker.PushAccepted(fixture.customer, fixture.sale)
	return fixture
}

func (f *saleFixture) newSale() apitest.Item {
	return f.NewSale(f.customer.RecordID, f.product.RecordID)
}

func (f *saleFixture) newPayment(amountPesewas int64) apitest.Item {
	return f.NewPayment(f.sale.RecordID, amountPesewas)
}

func (f *saleFixture) pushPayment(amountPesewas int64) apitest.Item {
	payment := f.newPayment(amountPesewas)
	f.worker.PushAccepted(payment)
	return payment
}

func (f *saleFixture) getSale() api.AgreementDetail {
	return f.getAgreement(f.sale.RecordID)
}

func (f *saleFixture) getAgreement(id uuid.UUID) api.AgreementDetail {
	return apitest.Decode[api.AgreementDetail](f.admin.Get("/agreements/" + id.String()))
}

func (f *saleFixture) voidPayment(payment apitest.Item) *apitest.Response {
	return f.admin.Post("/payments/"+payment.RecordID.String()+"/void", apitest.Object{"reason": "Entered twice"})
}

func (f *saleFixture) cancelSale(body apitest.Object) *apitest.Response {
	return f.admin.Post("/agreements/"+f.sale.RecordID.String()+"/cancel", body)
}

func (f *saleFixture) deactivateWorker() {
	f.admin.Put("/workers/"+f.worker.UserID.String()+"/status", apitest.Object{"status": "deactivated"}).RequireStatus(http.StatusNoContent)
}

func (f *saleFixture) listOpenReviews() []api.Review {
	return apitest.Decode[api.ReviewPage](f.admin.Get("/reviews")).Items
}

func (f *saleFixture) listOpenReviewKinds() (kinds []api.ReviewKind) {
	for _, review := range f.listOpenReviews() {
		kinds = append(kinds, review.Kind)
	}
	return kinds
}

func (f *saleFixture) resolveReview(id uuid.UUID, resolution string) *apitest.Response {
	return f.admin.Post("/reviews/"+id.String()+"/resolve", apitest.Object{"resolution": resolution, "note": "Called the customer"})
}

func (f *saleFixture) listAuditEntries() []api.AuditEntry {
	return apitest.Decode[api.AuditPage](f.admin.Get("/audit-entries")).Items
}

func (f *saleFixture) getWorkerCashHeld() int64 {
	return *f.worker.Pull("").Changes.CashHeldPesewas
}

func (f *saleFixture) setDate(month time.Month, day int) {
	f.Clock.Set(time.Date(2027, month, day, 10, 0, 0, 0, time.UTC))
}
