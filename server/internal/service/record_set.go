package service

import "github.com/google/uuid"

// recordSet holds the records of one table that an outbox batch reads and writes.
type recordSet[Record any] struct {
	requestedIDs []uuid.UUID
	records      map[uuid.UUID]Record
	changedIDs   orderedIDs
	// returnedIDs are the records that the response carries.
	returnedIDs orderedIDs
}

// request adds ids to the records that load reads.
func (r *recordSet[Record]) request(ids ...uuid.UUID) {
	r.requestedIDs = append(r.requestedIDs, ids...)
}

func (r *recordSet[Record]) load(find func([]uuid.UUID) (map[uuid.UUID]Record, error)) (err error) {
	r.records, err = find(r.requestedIDs)
	return err
}

func (r *recordSet[Record]) get(id uuid.UUID) (Record, bool) {
	record, exists := r.records[id]
	return record, exists
}

func (r *recordSet[Record]) has(id uuid.UUID) bool {
	_, exists := r.records[id]
	return exists
}

func (r *recordSet[Record]) put(id uuid.UUID, record Record) {
	r.records[id] = record
	r.changedIDs.add(id)
}

func (r *recordSet[Record]) addToResponse(id uuid.UUID) {
	if r.has(id) {
		r.returnedIDs.add(id)
	}
}

func (r *recordSet[Record]) listChanged() []Record {
	return r.list(r.changedIDs)
}

func (r *recordSet[Record]) listReturned() []Record {
	return r.list(r.returnedIDs)
}

func (r *recordSet[Record]) list(ids orderedIDs) []Record {
	records := make([]Record, len(ids.values))
	for index, id := range ids.values {
		records[index] = r.records[id]
	}
	return records
}

// orderedIDs is a set that keeps the order of insertion.
type orderedIDs struct {
	values  []uuid.UUID
	members map[uuid.UUID]bool
}

func (o *orderedIDs) add(id uuid.UUID) {
	if o.members == nil {
		o.members = map[uuid.UUID]bool{}
	}
	if !o.members[id] {
		o.members[id] = true
		o.values = append(o.values, id)
	}
}

func collectIDs[Record any](records []Record, getID func(*Record) uuid.UUID) []uuid.UUID {
	ids := make([]uuid.UUID, len(records))
	for index := range records {
		ids[index] = getID(&records[index])
	}
	return ids
}
