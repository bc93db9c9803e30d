package document

import (
	"fmt"

	"kakra/server/internal/domain"
)

var (
	historyTable = table{left: margin, width: contentWidth, rowHeight: 5.8, columns: []tableColumn{
		{title: "Date", share: 0.15, alignment: alignLeft},
		{title: "Details", share: 0.33, alignment: alignLeft},
		{title: "Receipt", share: 0.2, alignment: alignLeft},
		{title: "Paid, GHS", share: 0.15, alignment: alignRight},
		{title: "Balance, GHS", share: 0.17, alignment: alignRight},
	}}
	methodNames = map[domain.PaymentMethod]string{domain.MethodCash: "Cash", domain.MethodMomo: "Mobile money"}
)

// AgreementHistory is an agreement with all of its payments, oldest first.
type AgreementHistory struct {
	Agreement *domain.Agreement
	Payments  []domain.Payment
}

// historyEntry is a row of an agreement's table.
type historyEntry struct {
	date        string
	details     string
	receiptNo   string
	paidPesewas int64
	isVoided    bool
}

// RenderStatement returns a customer's agreements and payments as a PDF.
func RenderStatement(firm domain.Firm, customer domain.Customer, histories []AgreementHistory, today domain.Date) ([]byte, error) {
	const title = "Customer statement"
	subtitle := "As at " + today.Format()

	return render(title, joinDetails(title, today.Format(), customer.FullName), func(c *canvas) {
		c.addLetterhead(firm, title, subtitle)
		c.addColumns(describeCustomer("Customer", customer))
		c.addFigures(sumOpenFigures(histories, today)...)
		if len(histories) == 0 {
			c.addGap(sectionGap)
			c.addText("This customer has no agreements.", bodyStyle)
		}
		for _, history := range histories {
			c.addAgreementSummary(history.Agreement, today)
			c.addHistory(history)
		}
	})
}

// sumOpenFigures leaves out cancelled agreements, as the outstanding balance does.
func sumOpenFigures(histories []AgreementHistory, today domain.Date) []figure {
	var payable, paid, overdue, balance int64
	for _, history := range histories {
		if agreement := history.Agreement; agreement.CancelledAt == nil {
			schedule := domain.BuildSchedule(agreement.Terms)
			payable += schedule.TotalPayablePesewas
			paid += agreement.DepositPesewas + agreement.TotalPaidPesewas
			overdue += schedule.ComputeArrears(agreement.TotalPaidPesewas, today)
			balance += agreement.BalancePesewas
		}
	}
	return []figure{{"Hire purchase price", payable}, {"Paid so far", paid}, {"Overdue", overdue}, {"Balance", balance}}
}

func (c *canvas) addAgreementSummary(agreement *domain.Agreement, today domain.Date) {
	c.addGap(cellPadding)
	c.addHeading("Agreement No. " + domain.FormatAgreementNumber(agreement.ID))
	c.addText(agreement.ProductName, nameStyle)
	c.addText(describeSchedule(agreement.Terms), secondaryStyle)

	schedule := domain.BuildSchedule(agreement.Terms)
	switch arrears := schedule.ComputeArrears(agreement.TotalPaidPesewas, today); {
	case agreement.CancelledAt != nil:
		c.addText(describeCancellation(agreement)+" It is not in the totals above.", bodyStyle)
	case agreement.CreditPesewas() > 0:
		c.addText(fmt.Sprintf("Paid in full, with %s paid over.", domain.FormatMoney(agreement.CreditPesewas())), bodyStyle)
	case agreement.BalancePesewas == 0:
		c.addText("Paid in full.", bodyStyle)
	case arrears > 0:
		c.addText(fmt.Sprintf("%s is overdue. The oldest unpaid instalment was due on %s.",
			domain.FormatMoney(arrears), agreement.OldestUnpaidDueDate.Format()), bodyStyle.withColor(dangerColor))
	default:
		index := schedule.CountPaid(agreement.TotalPaidPesewas)
		unpaid := schedule.AmountDue(index) - schedule.AmountPaid(index, agreement.TotalPaidPesewas)
		c.addText(fmt.Sprintf("Up to date. Next payment: %s on %s.", domain.FormatMoney(unpaid), schedule.DueDate(index).Format()), bodyStyle)
	}
	c.addGap(cellPadding)
}

func (c *canvas) addHistory(history AgreementHistory) {
	balance := domain.BuildSchedule(history.Agreement.Terms).TotalPayablePesewas
	for index, entry := range listHistoryEntries(history) {
		height := historyTable.rowHeight
		if index == 0 {
			height += tableHeaderHeight
		}
		if isNewPage := c.reserveHeight(height); isNewPage || index == 0 {
			historyTable.drawHeader(c, c.top)
			c.addGap(tableHeaderHeight)
		}

		paid := paragraph{style: cellStyle}
		paid.style.isStruck = entry.isVoided
		if entry.paidPesewas > 0 {
			paid.text = domain.FormatAmount(entry.paidPesewas)
		}
		if !entry.isVoided {
			balance = max(balance-entry.paidPesewas, 0)
		}
		historyTable.drawRow(c, c.top, []paragraph{
			{entry.date, cellStyle}, {entry.details, cellStyle}, {entry.receiptNo, secondaryStyle},
			paid, {domain.FormatAmount(balance), cellStyle.withColor(headingColor)},
		})
		c.addGap(historyTable.rowHeight)
	}
}

func listHistoryEntries(history AgreementHistory) []historyEntry {
	agreement := history.Agreement
	saleDate := agreement.SaleDate.Format()
	entries := []historyEntry{{date: saleDate, details: "Hire purchase price"}}
	if agreement.DepositPesewas > 0 {
		entries = append(entries, historyEntry{
			date: saleDate, details: "Deposit", receiptNo: agreement.DepositReceiptNo, paidPesewas: agreement.DepositPesewas,
		})
	}
	if agreement.IsImported() && *agreement.OpeningPaidPesewas > 0 {
		entries = append(entries, historyEntry{
			date: domain.DateOf(agreement.ReceivedAt).Format(), details: "Earlier payments, brought forward",
			paidPesewas: *agreement.OpeningPaidPesewas,
		})
	}
	for _, payment := range history.Payments {
		details := joinDetails(methodNames[payment.Method], payment.Reference)
		if payment.VoidedAt != nil {
			details = joinDetails(methodNames[payment.Method], "voided")
		}
		entries = append(entries, historyEntry{
			date: payment.CountedDate.Format(), details: details, receiptNo: payment.ReceiptNo,
			paidPesewas: payment.AmountPesewas, isVoided: payment.VoidedAt != nil,
		})
	}
	return entries
}
