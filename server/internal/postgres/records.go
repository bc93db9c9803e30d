package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kakra/server/internal/domain"
)

type identifiedRow interface{ getID() uuid.UUID }

// from starts a query on the firm's rows of table.
func (tx *Tx) from(table string) *gorm.DB {
	return tx.scope().Table(table)
}

// findRecords runs query and converts each row with decode.
func findRecords[Row, Record any](query *gorm.DB, decode func(*Row) (Record, error)) ([]Record, error) {
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	return convertAll(rows, decode)
}

// findRecordsByID returns those of ids that exist in table.
func findRecordsByID[Row identifiedRow, Record any](
	tx *Tx, table string, ids []uuid.UUID, decode func(*Row) (Record, error),
) (map[uuid.UUID]Record, error) {
	records := make(map[uuid.UUID]Record, len(ids))
	if len(ids) == 0 {
		return records, nil
	}
	var rows []Row
	// The range, order and limit force one primary key lookup for each id. A plan for id = ANY(?) or id = requested.id
	// that is cached while the table is small reads all of the firm's rows, also after the table has grown.
	query := tx.db.Raw(`
		SELECT record.* FROM unnest(?::uuid[]) AS requested (id), LATERAL (
			SELECT * FROM `+table+` WHERE firm_id = ? AND id BETWEEN requested.id AND requested.id ORDER BY id LIMIT 1
		) AS record`, toUUIDArray(ids), tx.Firm.ID)
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	for index := range rows {
		record, err := decode(&rows[index])
		if err != nil {
			return nil, err
		}
		records[rows[index].getID()] = record
	}
	return records, nil
}

// getRecord returns a not_found Error when table has no row with id.
func getRecord[Row identifiedRow, Record any](tx *Tx, table string, id uuid.UUID, decode func(*Row) (Record, error)) (Record, error) {
	records, err := findRecordsByID(tx, table, []uuid.UUID{id}, decode)
	record, exists := records[id]
	if err == nil && !exists {
		err = domain.NewNotFoundError("id")
	}
	return record, err
}

// findPage returns the limit newest rows of query whose created_number is below beforeNumber, or the newest of all for 0.
func findPage[Row interface{ getCreatedNumber() int64 }, Record any](
	query *gorm.DB, beforeNumber int64, limit int, decode func(*Row) (Record, error),
) (page domain.Page[Record], err error) {
	if beforeNumber > 0 {
		query = query.Where("created_number < ?", beforeNumber)
	}
	var rows []Row
	if err := query.Order("created_number DESC").Limit(limit + 1).Find(&rows).Error; err != nil {
		return page, err
	}
	if len(rows) > limit {
		rows = rows[:limit]
		page.NextNumber = rows[limit-1].getCreatedNumber()
	}
	page.Items, err = convertAll(rows, decode)
	return page, err
}

// insertRecords converts records with encode and inserts them in batches.
func insertRecords[Record, Row any](query *gorm.DB, records []Record, encode func(*Record) (Row, error)) error {
	rows, err := convertAll(records, encode)
	if err != nil || len(rows) == 0 {
		return err
	}
	return query.CreateInBatches(rows, insertBatchSize).Error
}

// upsertInto starts an insert into table that overwrites columns and the change number of an existing row.
func (tx *Tx) upsertInto(table string, columns ...string) *gorm.DB {
	return tx.db.Table(table).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "firm_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns(append(columns, "change_number")),
	})
}

func convertAll[From, To any](values []From, convert func(*From) (To, error)) ([]To, error) {
	converted := make([]To, len(values))
	for index := range values {
		var err error
		if converted[index], err = convert(&values[index]); err != nil {
			return nil, err
		}
	}
	return converted, nil
}

// toColumnArray passes one value of each record as a single array parameter. GORM would expand a slice to a list.
func toColumnArray[Record, Value any](records []Record, getValue func(*Record) Value) pgtype.Array[Value] {
	values := make([]Value, len(records))
	for index := range records {
		values[index] = getValue(&records[index])
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1} //nolint:gosec // A statement holds far fewer values.
	return pgtype.Array[Value]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

func toUUIDArray(ids []uuid.UUID) pgtype.Array[[16]byte] {
	return toColumnArray(ids, func(id *uuid.UUID) [16]byte { return *id })
}

// SyncedRow holds the columns that every synced table has. It is exported because GORM skips unexported embedded types.
type SyncedRow struct {
	FirmID       uuid.UUID
	ID           uuid.UUID
	ChangeNumber int64
}

func (r SyncedRow) getID() uuid.UUID {
	return r.ID
}

// newSyncedRow takes the row's change number, unless the caller has already taken reservedNumber for it.
func (tx *Tx) newSyncedRow(id uuid.UUID, reservedNumber int64) SyncedRow {
	if reservedNumber == 0 {
		reservedNumber = tx.NextChangeNumber()
	}
	return SyncedRow{FirmID: tx.Firm.ID, ID: id, ChangeNumber: reservedNumber}
}

// encryptUnlessZero returns nil, stored as NULL, for the zero value.
func encryptUnlessZero[Value comparable](tx *Tx, value Value) ([]byte, error) {
	var zero Value
	if value == zero {
		return nil, nil
	}
	return tx.encryptJSON(value)
}

func whereIfSet[Value any](query *gorm.DB, condition string, value *Value) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}
