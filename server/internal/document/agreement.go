package document

import (
	"fmt"
	"strconv"

	"kakra/server/internal/domain"
)

const (
	signatureSpace = 15.0
	signatureGap   = 10.0
)

// RenderAgreement returns the agreement as a PDF to print and sign.
func RenderAgreement(firm domain.Firm, customer domain.Customer, agreement *domain.Agreement) ([]byte, error) {
	const title = "Hire purchase agreement"
	number := "No. " + domain.FormatAgreementNumber(agreement.ID)
	schedule := domain.BuildSchedule(agreement.Terms)

	return render(title, joinDetails(title+" "+number, customer.FullName), func(c *canvas) {
		c.addLetterhead(firm, title, joinDetails(number, agreement.SaleDate.Format()))
		if agreement.CancelledAt != nil {
			c.addText(describeCancellation(agreement), nameStyle.withColor(dangerColor))
			c.addGap(sectionGap)
		}
		c.addColumns(listParties(firm, customer, agreement)...)

		c.addHeading("Goods")
		c.addText(agreement.ProductName, nameStyle)
		c.addText(prefixLabel("Serial number", agreement.SerialNumber), bodyStyle)
		c.addFigures(
			figure{"Cash price", agreement.CashPricePesewas},
			figure{"Deposit", agreement.DepositPesewas},
			figure{"Total of instalments", schedule.FinancedPesewas},
			figure{"Hire purchase price", schedule.TotalPayablePesewas},
		)

		c.addHeading("Instalments")
		c.addText(describeSchedule(agreement.Terms), bodyStyle)
		c.addSchedule(schedule)

		if firm.NoticeText != "" {
			c.addHeading("Notice")
			c.addText(firm.NoticeText, bodyStyle)
		}
		c.addSignatures(listSigners(firm, customer, agreement))
	})
}

func listParties(firm domain.Firm, customer domain.Customer, agreement *domain.Agreement) [][]paragraph {
	parties := [][]paragraph{
		{{"Owner", labelStyle}, {firm.Name, nameStyle}, {firm.Address, bodyStyle}, {formatPhone(firm.Phone), bodyStyle}},
		describeCustomer("Hirer", customer),
	}
	if hasGuarantor(agreement) {
		parties = append(parties, []paragraph{
			{"Guarantor", labelStyle}, {agreement.GuarantorName, nameStyle}, {formatPhone(agreement.GuarantorPhone), bodyStyle},
		})
	}
	return parties
}

func listSigners(firm domain.Firm, customer domain.Customer, agreement *domain.Agreement) [][]paragraph {
	signers := [][]paragraph{
		{{"For the owner", labelStyle}, {firm.Name, secondaryStyle}},
		{{"Hirer", labelStyle}, {customer.FullName, secondaryStyle}},
	}
	if hasGuarantor(agreement) {
		signers = append(signers, []paragraph{{"Guarantor", labelStyle}, {agreement.GuarantorName, secondaryStyle}})
	}
	return append(signers, []paragraph{{"Witness", labelStyle}})
}

func hasGuarantor(agreement *domain.Agreement) bool {
	return agreement.GuarantorName != "" || agreement.GuarantorPhone != ""
}

func describeSchedule(terms domain.Terms) string {
	schedule := domain.BuildSchedule(terms)
	if schedule.InstalmentCount == 0 {
		return "The deposit covers the whole price, so there are no instalments."
	}
	instalments := fmt.Sprintf("%d %s instalments, from %s to %s", schedule.InstalmentCount, terms.Frequency,
		terms.FirstDueDate.Format(), schedule.DueDate(schedule.InstalmentCount-1).Format())
	if schedule.InstalmentCount == 1 {
		instalments = "One instalment, due on " + terms.FirstDueDate.Format()
	}
	if terms.MarkupBasisPoints == 0 {
		return instalments + ", with no markup."
	}
	return fmt.Sprintf("%s, including a markup of %s%% (%s).", instalments,
		strconv.FormatFloat(float64(terms.MarkupBasisPoints)/100, 'f', -1, 64),
		domain.FormatMoney(schedule.TotalPayablePesewas-terms.CashPricePesewas))
}

// addSignatures keeps the lines to sign and date together on one page.
func (c *canvas) addSignatures(signers [][]paragraph) {
	width := getColumnWidth(len(signers), gutter)
	namesHeight := 0.0
	for _, signer := range signers {
		namesHeight = max(namesHeight, c.measureBlock(width, signer))
	}
	c.addGap(signatureGap)
	c.reserveHeight(namesHeight + 2*signatureSpace)

	for index, signer := range signers {
		left := margin + float64(index)*(width+gutter)
		c.drawBlock(left, c.top, width, signer)
		signatureTop := c.top + namesHeight + signatureSpace
		c.drawBlankField(left, signatureTop, width, "Signature or thumbprint")
		c.drawBlankField(left, signatureTop+signatureSpace, width, "Date")
	}
}

func (c *canvas) drawBlankField(left, top, width float64, caption string) {
	c.drawRule(left, top, width, secondaryColor)
	c.drawLine(left, top+0.5, width, caption, secondaryStyle)
}
