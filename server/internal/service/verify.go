package service

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// Difference is a stored value that differs from its recomputation. Stored and Computed are JSON.
type Difference struct {
	Subject  string
	Stored   string
	Computed string
}

// VerifyFirm recomputes every agreement and the daily figures from the payments, on a snapshot. It takes no lock.
func VerifyFirm(ctx context.Context, store *postgres.Store, firmID uuid.UUID) ([]Difference, error) {
	verifier := firmVerifier{figures: domain.DailyFigures{}}
	err := store.Read(ctx, firmID, func(tx *postgres.Tx) error {
		verifier.tx = tx
		if err := forEachAgreementPage(tx, verifier.verifyAgreements); err != nil {
			return err
		}
		return verifier.verifyFigures()
	})
	return verifier.differences, err
}

type firmVerifier struct {
	tx          *postgres.Tx
	figures     domain.DailyFigures
	differences []Difference
}

func (v *firmVerifier) verifyAgreements(agreements []domain.Agreement) error {
	payments, err := v.tx.ListLedgerPayments(agreements)
	if err != nil {
		return err
	}
	for index, agreement := range agreements {
		stored := agreement.Ledger
		recomputeAgreement(&agreement, payments[index], v.tx.Firm.GraceDays, v.figures)
		if err := v.compare("agreement "+agreement.ID.String(), stored, agreement.Ledger); err != nil {
			return err
		}
	}
	return nil
}

// verifyFigures treats a missing row as a row of zeros.
func (v *firmVerifier) verifyFigures() error {
	handovers, err := v.tx.ListConfirmedHandovers()
	if err != nil {
		return err
	}
	for _, handover := range handovers {
		v.figures.AddHandover(handover.AgentID, domain.DateOf(*handover.ConfirmedAt), *handover.CountedPesewas)
	}
	storedFigures, err := v.tx.ListDailyFigures()
	if err != nil {
		return err
	}
	rows := map[domain.FiguresKey]struct{ stored, computed domain.Figures }{}
	for key, stored := range storedFigures {
		row := rows[key]
		row.stored = *stored
		rows[key] = row
	}
	for key, computed := range v.figures {
		row := rows[key]
		row.computed = *computed
		rows[key] = row
	}
	for key, row := range rows {
		if err := v.compare(fmt.Sprintf("daily figures of user %s on %s", key.UserID, key.Date), row.stored, row.computed); err != nil {
			return err
		}
	}
	return nil
}

func (v *firmVerifier) compare(subject string, stored, computed any) error {
	if reflect.DeepEqual(stored, computed) {
		return nil
	}
	storedJSON, err := json.Marshal(stored)
	if err != nil {
		return err
	}
	computedJSON, err := json.Marshal(computed)
	v.differences = append(v.differences, Difference{Subject: subject, Stored: string(storedJSON), Computed: string(computedJSON)})
	return err
}
