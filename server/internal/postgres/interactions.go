package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const interactionsTable = "interactions"

type interactionRow struct {
	SyncedRow
	CustomerID     uuid.UUID
	AgreementID    *uuid.UUID
	AgentID        uuid.UUID
	Kind           string
	Outcome        string
	Text           []byte
	PromiseDate    *domain.Date
	PromisePesewas *int64
	CreatedAt      time.Time
	ReceivedAt     time.Time
	CreatedNumber  int64
}

func (tx *Tx) encodeInteraction(interaction *domain.Interaction) (interactionRow, error) {
	synced := tx.newSyncedRow(interaction.ID, interaction.CreatedNumber)
	return interactionRow{
		SyncedRow: synced, CustomerID: interaction.CustomerID, AgreementID: interaction.AgreementID,
		AgentID: interaction.AgentID, Kind: interaction.Kind, Outcome: interaction.Outcome, Text: tx.encrypt(interaction.Text),
		PromiseDate: interaction.PromiseDate, PromisePesewas: interaction.PromisePesewas,
		CreatedAt: interaction.CreatedAt, ReceivedAt: interaction.ReceivedAt, CreatedNumber: synced.ChangeNumber,
	}, nil
}

func (tx *Tx) decodeInteraction(row *interactionRow) (domain.Interaction, error) {
	text, err := tx.decrypt(row.Text)
	return domain.Interaction{
		ID: row.ID, CustomerID: row.CustomerID, AgreementID: row.AgreementID,
		AgentID: row.AgentID, Kind: row.Kind, Outcome: row.Outcome, Text: text,
		PromiseDate: row.PromiseDate, PromisePesewas: row.PromisePesewas,
		CreatedAt: row.CreatedAt.UTC(), ReceivedAt: row.ReceivedAt.UTC(), CreatedNumber: row.CreatedNumber,
	}, err
}

// InsertInteractions stores new interactions.
func (tx *Tx) InsertInteractions(interactions []domain.Interaction) error {
	return insertRecords(tx.db.Table(interactionsTable), interactions, tx.encodeInteraction)
}

// FindInteractions returns those of ids that exist.
func (tx *Tx) FindInteractions(ids []uuid.UUID) (map[uuid.UUID]domain.Interaction, error) {
	return findRecordsByID(tx, interactionsTable, ids, tx.decodeInteraction)
}
