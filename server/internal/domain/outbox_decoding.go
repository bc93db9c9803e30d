package domain

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

// DecodedItem is an outbox item with a typed payload, or with the reason why it has none.
type DecodedItem struct {
	OutboxItem
	// Value points to one of the payload structs. It is nil when Err is set.
	Value any
	Err   error
	// Digest identifies the sender and the content, whatever the order of the payload's keys.
	Digest string
	// RecordedAt is when the user made the change, by the phone's clock.
	RecordedAt time.Time
}

// DecodeItem decodes and validates item. now stands in for a createdAt that is missing or out of range.
func DecodeItem(item OutboxItem, senderID uuid.UUID, now time.Time) DecodedItem {
	if !isCalendarTime(item.CreatedAt) {
		item.CreatedAt = now
	}
	item.CreatedAt = normalizeTime(item.CreatedAt)
	item.Payload = canonicalizePayload(item.Payload)
	digest := sha256.Sum256(slices.Concat(senderID[:], item.RecordID[:], []byte(item.Entity), []byte(item.Op), item.Payload))

	value, err := decodePayload(item)
	return DecodedItem{OutboxItem: item, Value: value, Err: err, Digest: string(digest[:]), RecordedAt: getRecordedAt(item, value)}
}

// normalizeTime returns instant as PostgreSQL returns it, so that a repeated record equals the stored one.
func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}

// canonicalizePayload sorts the keys, cleans the texts and drops null fields, which mean the same as absent ones.
// Anything but an object becomes null.
func canonicalizePayload(payload json.RawMessage) json.RawMessage {
	var fields map[string]any
	decoder := json.NewDecoder(bytes.NewReader(payload))
	decoder.UseNumber()
	if err := decoder.Decode(&fields); err != nil || fields == nil {
		return json.RawMessage("null")
	}
	for name, value := range fields {
		switch value := value.(type) {
		case nil:
			delete(fields, name)
		case string:
			fields[name] = CleanText(value)
		}
	}
	canonical, err := json.Marshal(fields)
	if err != nil {
		return json.RawMessage("null")
	}
	return canonical
}

func decodePayload(item OutboxItem) (any, error) {
	if item.RecordID == uuid.Nil {
		return nil, NewValidationError("recordId", "recordId must be a UUID")
	}
	if !bytes.HasPrefix(item.Payload, []byte("{")) {
		return nil, NewValidationError("payload", "payload must be an object")
	}
	value, err := newPayload(item.Entity, item.Op)
	if err != nil {
		return nil, err
	}
	if json.Unmarshal(item.Payload, value) != nil {
		field := decodeValidFields(item.Payload, value)
		return nil, NewValidationError(field, "%s has the wrong type or format", field)
	}
	if err := ValidateStruct(value); err != nil {
		return nil, err
	}
	return value, nil
}

// decodeValidFields decodes the fields of payload into target one at a time, and returns the first that fails.
func decodeValidFields(payload json.RawMessage, target any) (invalidField string) {
	var fields map[string]json.RawMessage
	if json.Unmarshal(payload, &fields) != nil {
		return "payload"
	}
	for _, name := range slices.Backward(slices.Sorted(maps.Keys(fields))) {
		field, err := json.Marshal(map[string]json.RawMessage{name: fields[name]})
		if err != nil || json.Unmarshal(field, target) != nil {
			invalidField = name
		}
	}
	return invalidField
}

type itemType struct {
	entity Entity
	op     Operation
}

var payloadConstructors = map[itemType]func() any{
	{EntityProduct, OperationCreate}:     func() any { return new(ProductPayload) },
	{EntityProduct, OperationUpdate}:     func() any { return new(ProductUpdatePayload) },
	{EntityCustomer, OperationCreate}:    func() any { return new(CustomerPayload) },
	{EntityCustomer, OperationUpdate}:    func() any { return new(CustomerUpdatePayload) },
	{EntityTask, OperationCreate}:        func() any { return new(TaskPayload) },
	{EntityTask, OperationUpdate}:        func() any { return new(TaskUpdatePayload) },
	{EntityAgreement, OperationCreate}:   func() any { return new(AgreementPayload) },
	{EntityPayment, OperationCreate}:     func() any { return new(PaymentPayload) },
	{EntityInteraction, OperationCreate}: func() any { return new(InteractionPayload) },
	{EntityHandover, OperationCreate}:    func() any { return new(HandoverPayload) },
	{EntityVoidRequest, OperationCreate}: func() any { return new(VoidRequestPayload) },
}

func newPayload(entity Entity, op Operation) (any, error) {
	if construct, ok := payloadConstructors[itemType{entity, op}]; ok {
		return construct(), nil
	}
	if _, ok := payloadConstructors[itemType{entity, OperationCreate}]; ok {
		return nil, NewValidationError("op", "op %.20q is not supported for entity %s", op, entity)
	}
	return nil, NewValidationError("entity", "entity %.20q is not supported", entity)
}

func getRecordedAt(item OutboxItem, value any) time.Time {
	recordedAt := item.CreatedAt
	switch payload := value.(type) {
	case *PaymentPayload:
		recordedAt = payload.RecordedAt
	case *CustomerPayload:
		recordedAt = payload.CreatedAt
	case *AgreementPayload:
		recordedAt = payload.CreatedAt
	case *InteractionPayload:
		recordedAt = payload.CreatedAt
	case *HandoverPayload:
		recordedAt = payload.CreatedAt
	case *VoidRequestPayload:
		recordedAt = payload.CreatedAt
	}
	return normalizeTime(recordedAt)
}
