package service

import (
	"context"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// FirmEdit holds new settings. A nil field keeps its value.
type FirmEdit struct {
	Name       *string
	Phone      *string
	Address    *string
	NoticeText *string
	GraceDays  *int
}

// UpdateFirm edits the firm's settings. A new GraceDays recomputes every agreement and the daily figures.
func (s *Service) UpdateFirm(ctx context.Context, actor domain.Actor, edit FirmEdit) (firm domain.Firm, err error) {
	err = s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		stored := tx.Firm
		if firm, err = editFirm(stored, edit); err != nil {
			return err
		}
		changes := domain.AuditChanges{}.
			Compare("name", stored.Name, firm.Name).
			Compare("phone", stored.Phone, firm.Phone).
			Compare("address", stored.Address, firm.Address).
			Compare("noticeText", stored.NoticeText, firm.NoticeText).
			Compare("graceDays", stored.GraceDays, firm.GraceDays)
		if len(changes) == 0 {
			return nil
		}
		entry := domain.NewAuditEntry(actor, domain.AuditFirmEdited, firm.ID, firm.Name, changes, s.now())
		return runSteps(
			func() error { return tx.UpdateFirm(firm) },
			func() error { return applyGraceDays(tx, stored.GraceDays) },
			func() error { return tx.InsertAuditEntries(entry) },
		)
	})
	return firm, err
}

func editFirm(firm domain.Firm, edit FirmEdit) (domain.Firm, error) {
	assignIfSet(&firm.Name, edit.Name)
	assignIfSet(&firm.Phone, edit.Phone)
	assignIfSet(&firm.Address, edit.Address)
	assignIfSet(&firm.NoticeText, edit.NoticeText)
	assignIfSet(&firm.GraceDays, edit.GraceDays)

	firm.Phone, firm.Address = domain.CleanText(firm.Phone), domain.CleanText(firm.Address)
	firm.NoticeText = domain.CleanText(firm.NoticeText)
	var err error
	if firm.Name, err = domain.RequireText("name", firm.Name); err != nil {
		return firm, err
	}
	if firm.Phone != "" {
		firm.Phone, err = domain.NormalizePhone("phone", firm.Phone)
	}
	return firm, err
}

func applyGraceDays(tx *postgres.Tx, previousGraceDays int) error {
	if tx.Firm.GraceDays == previousGraceDays {
		return nil
	}
	figures := domain.DailyFigures{}
	keepPayments := func(_ *domain.Agreement, payments []domain.Payment) []domain.Payment { return payments }
	err := forEachAgreementPage(tx, func(agreements []domain.Agreement) error {
		return editLedgers(tx, agreements, previousGraceDays, figures, keepPayments)
	})
	if err != nil {
		return err
	}
	return tx.AddDailyFigures(figures)
}
