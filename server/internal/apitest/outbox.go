package apitest

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
)

// Item is an outbox item as a phone sends it.
type Item struct {
	ID        uuid.UUID `json:"id"`
	Entity    string    `json:"entity"`
	RecordID  uuid.UUID `json:"recordId"`
	Op        string    `json:"op"`
	Payload   Object    `json:"payload"`
	CreatedAt time.Time `json:"createdAt"`
}

// With returns a copy of the item with fields merged into its payload. A nil value removes the field.
func (i Item) With(fields Object) Item {
	i.Payload = maps.Clone(i.Payload)
	maps.Copy(i.Payload, fields)
	maps.DeleteFunc(i.Payload, func(_ string, value any) bool { return value == nil })
	return i
}

// WithNewID returns the same write under another item id.
func (i Item) WithNewID() Item {
	i.ID = uuid.New()
	return i
}

// NewCreate returns an item that creates a record now.
func (s *Server) NewCreate(entity string, payload Object) Item {
	return Item{ID: uuid.New(), Entity: entity, RecordID: uuid.New(), Op: "create", Payload: payload, CreatedAt: s.Clock.Now()}
}

// NewUpdate returns an item that updates the record of created now.
func (s *Server) NewUpdate(created Item, payload Object) Item {
	return Item{ID: uuid.New(), Entity: created.Entity, RecordID: created.RecordID, Op: "update", Payload: payload, CreatedAt: s.Clock.Now()}
}

// NewProduct returns a product that costs GHS 1,200.00.
func (s *Server) NewProduct() Item {
	return s.NewCreate("product", Object{"name": "Fridge", "cashPricePesewas": 120_000})
}

// NewCustomer returns the customer "Akosua Boateng".
func (s *Server) NewCustomer() Item {
	return s.NewCreate("customer", Object{"fullName": "Akosua Boateng", "phone": "0241234567", "createdAt": s.Clock.Now()})
}

// NewSale returns a sale with a deposit of GHS 200.00 and 6 monthly instalments of GHS 200.00 from 15 March 2027.
func (s *Server) NewSale(customerID, productID uuid.UUID) Item {
	return s.NewCreate("agreement", Object{
		"customerId": customerID, "productId": productID, "cashPricePesewas": 120_000, "depositPesewas": 20_000,
		"markupBasisPoints": 2000, "instalmentCount": 6, "frequency": "monthly", "firstDueDate": "2027-03-15",
		"createdAt": s.Clock.Now(),
	})
}

// NewPayment returns a cash payment recorded now.
func (s *Server) NewPayment(agreementID uuid.UUID, amountPesewas int64) Item {
	return s.NewCreate("payment", Object{
		"agreementId": agreementID, "amountPesewas": amountPesewas, "method": "cash",
		"receiptNo": "KM202702150001", "recordedAt": s.Clock.Now(),
	})
}

// NewInteraction returns a note.
func (s *Server) NewInteraction(customerID uuid.UUID) Item {
	return s.NewCreate("interaction", Object{
		"customerId": customerID, "kind": "note", "text": "Moved to Bantama", "createdAt": s.Clock.Now(),
	})
}

// NewTask returns a task to collect.
func (s *Server) NewTask(assigneeID uuid.UUID) Item {
	return s.NewCreate("task", Object{"assigneeId": assigneeID, "title": "Collect arrears", "type": "collect", "dueDate": "2027-02-16"})
}

// NewHandover returns a declared handover.
func (s *Server) NewHandover(declaredPesewas int64) Item {
	return s.NewCreate("handover", Object{"declaredPesewas": declaredPesewas, "createdAt": s.Clock.Now()})
}

// NewVoidRequest returns a request to void a payment.
func (s *Server) NewVoidRequest(paymentID uuid.UUID) Item {
	return s.NewCreate("voidRequest", Object{"paymentId": paymentID, "reason": "Typed an extra zero", "createdAt": s.Clock.Now()})
}

// Push sends items in one request.
func (c *Client) Push(items ...Item) api.OutboxResponse {
	c.server.t.Helper()
	return Decode[api.OutboxResponse](c.Post("/outbox", Object{"items": items}))
}

// PushAccepted fails the test unless every item is accepted.
func (c *Client) PushAccepted(items ...Item) api.Changes {
	c.server.t.Helper()
	response := c.Push(items...)
	for index, result := range response.Results {
		require.Nil(c.server.t, result.Error, "item %d (%s)", index, items[index].Entity)
	}
	return response.Changes
}

// PushRejected fails the test unless the item is rejected with expectedCode. It returns the error's field.
func (c *Client) PushRejected(item Item, expectedCode string) (field string) {
	c.server.t.Helper()
	rejection := c.Push(item).Results[0].Error
	require.NotNil(c.server.t, rejection, "the item was accepted")
	require.Equal(c.server.t, expectedCode, rejection.Code, rejection.Message)
	if rejection.Field != nil {
		field = *rejection.Field
	}
	return field
}

// Pull returns the page after cursor, or the first page for an empty cursor.
func (c *Client) Pull(cursor string) api.SyncResponse {
	c.server.t.Helper()
	return Decode[api.SyncResponse](c.Get("/sync?since=" + cursor))
}

// PullAll returns every page after cursor.
func (c *Client) PullAll(cursor string) []api.SyncResponse {
	c.server.t.Helper()
	pages := []api.SyncResponse{c.Pull(cursor)}
	for last := pages[0]; last.HasMore; pages = append(pages, last) {
		last = c.Pull(last.Cursor)
	}
	return pages
}
