package apitest_test

import (
	"cmp"
	"strings"
	"testing"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

// routeRow states who may call a route, independently of openapi.yaml.
type routeRow struct {
	access api.Access
	// path is set when the route has parameters. Its ids, and those of body, belong to the fixture's firm.
	path string
	// body is sent as it is when it is a []byte, and otherwise as JSON.
	body any
	// hasIDs is true when the request names a record, and so must give 404 to another firm.
	hasIDs bool
}

// buildRouteTable creates one record of each kind in the fixture's firm, and returns a row for each route.
func buildRouteTable(t *testing.T, f *saleFixture) map[string]routeRow {
	t.Helper()
	payment, handover, task := f.newPayment(10_000), f.NewHandover(5_000), f.NewTask(f.worker.UserID)
	f.worker.PushAccepted(payment, handover, f.NewVoidRequest(payment.RecordID), f.NewInteraction(f.customer.RecordID))
	f.admin.PushAccepted(task)
	var (
		public        = routeRow{access: api.AccessPublic}
		user          = routeRow{access: api.AccessUser}
		admin         = routeRow{access: api.AccessAdmin}
		agreementPath = "/agreements/" + f.sale.RecordID.String()
		photoPath     = f.buildPhotoPath(f.addPhoto())
		reason        = apitest.Object{"reason": "Entered twice"}
	)

	return map[string]routeRow{
		"GET /healthz":               public,
		"GET /readyz":                public,
		"POST /auth/signup":          public,
		"POST /auth/login":           public,
		"POST /auth/accept-invite":   public,
		"POST /auth/reset":           public,
		"POST /auth/confirm-reset":   public,
		"POST /auth/change-password": user,
		"PUT /profile":               user,
		"POST /outbox":               user,
		"GET /sync":                  user,
		"GET /live":                  user,
		"GET /products":              user,
		"GET /tasks":                 user,
		"PUT /firm":                  admin,
		"GET /invites":               admin,
		"POST /invites":              admin,
		"GET /workers":               admin,
		"GET /feed":                  admin,
		"GET /analytics":             admin,
		"GET /reviews":               admin,
		"GET /cash-balances":         admin,
		"GET /audit-entries":         admin,
		"GET /reports/arrears":       admin,
		"GET /reports/month-summary": admin,
		"POST /imports":              admin,
		"GET /imports/template":      admin,
		"GET /exports/:fileName":     {access: api.AccessAdmin, path: "/exports/customers.csv"},
		// Another firm's product id creates a separate product. TestAccess_EqualIDsInTwoFirmsAreSeparateRecords covers it.
		"PUT /products/:id": {access: api.AccessAdmin, path: "/products/" + f.product.RecordID.String()},

		"GET /customers/:id/photos/:photoId": user.withIDs(photoPath, nil),
		"PUT /customers/:id/photos/:photoId": user.withIDs(photoPath, jpegPhoto),
		"GET /customers/:id/statement":       user.withIDs("/customers/"+f.customer.RecordID.String()+"/statement", nil),
		"GET /agreements/:id":                user.withIDs(agreementPath, nil),
		"GET /agreements/:id/pdf":            user.withIDs(agreementPath+"/pdf", nil),
		"POST /agreements/:id/cancel":        admin.withIDs(agreementPath+"/cancel", reason),
		"POST /payments/:id/void":            admin.withIDs("/payments/"+payment.RecordID.String()+"/void", reason),
		"DELETE /invites/:id":                admin.withIDs("/invites/"+createInvite(f.admin).ID.String(), nil),
		"PUT /workers/:id/status":            admin.withIDs(buildWorkerPath(f.worker, "status"), apitest.Object{"status": "deactivated"}),
		"PUT /workers/:id/role":              admin.withIDs(buildWorkerPath(f.worker, "role"), apitest.Object{"role": "admin"}),
		"POST /workers/:id/reset-code":       admin.withIDs(buildWorkerPath(f.worker, "reset-code"), nil),
		"POST /workers/:id/sign-out":         admin.withIDs(buildWorkerPath(f.worker, "sign-out"), nil),
		"PUT /tasks/:id":                     admin.withIDs("/tasks/"+task.RecordID.String(), task.Payload),
		"POST /collector-assignments": admin.withIDs("",
			apitest.Object{"collectorId": f.admin.UserID, "agreementIds": []any{f.sale.RecordID}}),
		"POST /reviews/:id/resolve": admin.withIDs("/reviews/"+f.listOpenReviews()[0].ID.String()+"/resolve",
			apitest.Object{"resolution": "accept", "note": "Checked"}),
		"POST /handovers/:id/confirm": admin.withIDs("/handovers/"+handover.RecordID.String()+"/confirm",
			apitest.Object{"countedPesewas": 5_000}),
	}
}

func (r routeRow) withIDs(path string, body any) routeRow {
	return routeRow{access: r.access, path: path, body: body, hasIDs: true}
}

func (r routeRow) send(client *apitest.Client, route string) *apitest.Response {
	method, pattern, _ := strings.Cut(route, " ")
	path := cmp.Or(r.path, pattern)
	if content, isRaw := r.body.([]byte); isRaw {
		return client.Send(method, path, "application/octet-stream", content)
	}
	return client.SendJSON(method, path, r.body)
}
