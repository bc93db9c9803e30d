package domain

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var decodingTime = time.Date(2027, time.February, 15, 10, 0, 0, 0, time.UTC)

func decodeTestItem(entity Entity, op Operation, payload string) DecodedItem {
	item := OutboxItem{Entity: entity, Op: op, RecordID: uuid.Max, Payload: json.RawMessage(payload)}
	return DecodeItem(item, uuid.Max, decodingTime)
}

func TestDecodeItem_DigestIgnoresKeyOrderAndSpacing(t *testing.T) {
	expected := decodeTestItem(EntityProduct, OperationCreate, `{"name":"Fan","cashPricePesewas":1}`).Digest

	actual := decodeTestItem(EntityProduct, OperationCreate, `{ "cashPricePesewas": 1, "name": "F\u0061n" }`).Digest

	assert.Equal(t, expected, actual)
}

// FuzzDecodeItem checks that any payload gives a value or a validation Error, and can be kept and shown for review.
func FuzzDecodeItem(f *testing.F) {
	const id, instant = `"3f2504e0-4f89-41d3-9a0c-0305e82c3301"`, `"2027-02-15T10:00:00Z"`
	f.Add(`{"agreementId":` + id + `,"amountPesewas":1,"method":"momo","receiptNo":"A1","recordedAt":` + instant + `,"lat":1,"lng":2}`)
	f.Add(`{"customerId":` + id + `,"productId":` + id + `,"cashPricePesewas":9,"depositPesewas":1,"markupBasisPoints":0,` +
		`"instalmentCount":2,"frequency":"weekly","firstDueDate":"2027-03-01","createdAt":` + instant + `}`)
	f.Add(`{"fullName":"Yaw\u0000","phone":"0241234567","status":"done","createdAt":` + instant + `}`)

	f.Fuzz(func(t *testing.T, payload string) {
		for itemType := range payloadConstructors {
			actual := decodeTestItem(itemType.entity, itemType.op, payload)

			isRejected := actual.Value == nil
			require.Equal(t, isRejected, HasCode(actual.Err, CodeValidationFailed), "error: %v", actual.Err)
			_, err := json.Marshal([]any{actual.OutboxItem, actual.RecordedAt, actual.Describe()})
			require.NoError(t, err)
		}
	})
}
