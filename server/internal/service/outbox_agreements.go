package service

import (
	"cmp"

	"kakra/server/internal/domain"
)

// createAgreement accepts an archived product, since it may have been archived while the phone was offline.
func (b *outboxBatch) createAgreement(item *domain.DecodedItem, payload *domain.AgreementPayload) error {
	agreement, err := b.buildAgreement(item, payload)
	if err != nil {
		return err
	}
	if stored, exists := b.agreements.get(agreement.ID); exists {
		return requireSameContent(agreement.ID, selectSaleFields(&stored), selectSaleFields(&agreement))
	}
	if err := b.validateAgreement(&agreement); err != nil {
		return err
	}
	product, exists := b.products.get(agreement.ProductID)
	if !exists {
		return domain.NewNotFoundError("productId")
	}
	agreement.ProductName = cmp.Or(payload.ProductName, product.Name)
	agreement.Ledger = domain.ComputeLedger(&agreement, nil, b.tx.Firm.GraceDays)
	agreement.CreatedNumber = b.tx.NextChangeNumber()
	b.agreements.put(agreement.ID, agreement)
	b.newAgreementIDs[agreement.ID] = true
	return nil
}

func (b *outboxBatch) buildAgreement(item *domain.DecodedItem, payload *domain.AgreementPayload) (domain.Agreement, error) {
	agreement := domain.Agreement{
		ID: item.RecordID, CustomerID: payload.CustomerID, ProductID: payload.ProductID,
		AgentID: b.actor.UserID, CollectorID: b.actor.UserID,
		Terms: domain.Terms{
			CashPricePesewas: payload.CashPricePesewas, DepositPesewas: *payload.DepositPesewas,
			MarkupBasisPoints: *payload.MarkupBasisPoints, InstalmentCount: payload.InstalmentCount,
			Frequency: payload.Frequency, FirstDueDate: *payload.FirstDueDate,
		},
		DepositMethod: cmp.Or(payload.DepositMethod, domain.MethodCash), DepositReceiptNo: payload.DepositReceiptNo,
		SerialNumber: payload.SerialNumber, GuarantorName: payload.GuarantorName, OpeningPaidPesewas: payload.OpeningPaidPesewas,
		SaleDate: domain.DateOf(domain.EarlierTime(item.RecordedAt, b.now)), CreatedAt: item.RecordedAt, ReceivedAt: b.now,
	}
	assignIfSet(&agreement.SaleDate, payload.SaleDate)
	var err error
	if payload.GuarantorPhone != "" {
		agreement.GuarantorPhone, err = domain.NormalizePhone("guarantorPhone", payload.GuarantorPhone)
	}
	return agreement, err
}

// selectSaleFields keeps the fields that the phone sent and that never change.
func selectSaleFields(agreement *domain.Agreement) domain.Agreement {
	return domain.Agreement{
		CustomerID: agreement.CustomerID, ProductID: agreement.ProductID, AgentID: agreement.AgentID, Terms: agreement.Terms,
		DepositMethod: agreement.DepositMethod, DepositReceiptNo: agreement.DepositReceiptNo, SerialNumber: agreement.SerialNumber,
		GuarantorName: agreement.GuarantorName, GuarantorPhone: agreement.GuarantorPhone,
		OpeningPaidPesewas: agreement.OpeningPaidPesewas, CreatedAt: agreement.CreatedAt,
	}
}

func (b *outboxBatch) validateAgreement(agreement *domain.Agreement) error {
	if agreement.DepositPesewas > agreement.CashPricePesewas {
		return domain.NewValidationError("depositPesewas", "depositPesewas must be at most cashPricePesewas %d, received %d",
			agreement.CashPricePesewas, agreement.DepositPesewas)
	}
	schedule := domain.BuildSchedule(agreement.Terms)
	if err := schedule.Validate(); err != nil {
		return &domain.Error{Code: domain.CodeInstalmentTooSmall, Message: err.Error(), Field: "instalmentCount"}
	}
	if agreement.IsImported() {
		if err := b.validateExistingAgreement(agreement, schedule); err != nil {
			return err
		}
	}
	if !b.customers.has(agreement.CustomerID) {
		return domain.NewNotFoundError("customerId")
	}
	return nil
}

func (b *outboxBatch) validateExistingAgreement(agreement *domain.Agreement, schedule domain.Schedule) error {
	if err := b.actor.RequireAdmin(); err != nil {
		return err
	}
	if today := domain.DateOf(b.now); agreement.SaleDate > today {
		return domain.NewValidationError("saleDate", "saleDate must be at most %s, received %s", today, agreement.SaleDate)
	}
	if *agreement.OpeningPaidPesewas > schedule.FinancedPesewas {
		return domain.NewValidationError("openingPaidPesewas", "openingPaidPesewas must be at most the financed amount %d, received %d",
			schedule.FinancedPesewas, *agreement.OpeningPaidPesewas)
	}
	return nil
}
