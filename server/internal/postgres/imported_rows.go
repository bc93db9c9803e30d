package postgres

import "github.com/google/uuid"

const importedRowsTable = "imported_rows"

type importedRow struct {
	FirmID      uuid.UUID
	AgreementID uuid.UUID
	Phone       []byte
}

// InsertImportedPhones stores, by agreement id, the phone number that an imported row had.
func (tx *Tx) InsertImportedPhones(phones map[uuid.UUID]string) error {
	rows := make([]importedRow, 0, len(phones))
	for agreementID, phone := range phones {
		rows = append(rows, importedRow{FirmID: tx.Firm.ID, AgreementID: agreementID, Phone: tx.encrypt(phone)})
	}
	return tx.db.Table(importedRowsTable).CreateInBatches(rows, insertBatchSize).Error
}

// ListImportedPhones returns everything that InsertImportedPhones stored.
func (tx *Tx) ListImportedPhones() (map[uuid.UUID]string, error) {
	var rows []importedRow
	if err := tx.from(importedRowsTable).Find(&rows).Error; err != nil {
		return nil, err
	}
	phones := make(map[uuid.UUID]string, len(rows))
	for _, row := range rows {
		phone, err := tx.decrypt(row.Phone)
		if err != nil {
			return nil, err
		}
		phones[row.AgreementID] = phone
	}
	return phones, nil
}
