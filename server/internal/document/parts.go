package document

import (
	"fmt"
	"slices"
	"strings"

	"kakra/server/internal/domain"
)

const (
	tileHeight      = 17.0
	tileGap         = 3.0
	tilePadding     = 3.2
	pageNumberWidth = 30.0
	// A heading stays on the same page as this much of its section.
	minSectionHeight = 30.0
)

type figure struct {
	label   string
	pesewas int64
}

func (c *canvas) addLetterhead(firm domain.Firm, title, subtitle string) {
	c.addColumns(
		[]paragraph{
			{firm.Name, titleStyle},
			{firm.Address, secondaryStyle},
			{formatPhone(firm.Phone), secondaryStyle},
		},
		[]paragraph{
			{title, titleStyle.withColor(brandColor).withAlignment(alignRight)},
			{subtitle, secondaryStyle.withAlignment(alignRight)},
		},
	)
	c.addGap(4)
	c.drawBox(margin, c.top, contentWidth, 0.7, 0.35, brandColor)
	c.addGap(sectionGap)
}

func (c *canvas) addHeading(text string) {
	c.addGap(sectionGap)
	c.reserveHeight(minSectionHeight)
	c.addText(text, labelStyle)
}

// addFigures adds a row of tiles. The last is the main figure.
func (c *canvas) addFigures(figures ...figure) {
	c.addGap(sectionGap)
	c.reserveHeight(tileHeight)
	width := getColumnWidth(len(figures), tileGap)
	for index, figure := range figures {
		fillColor, captionStyle, amountStyle := tintColor, secondaryStyle, figureStyle
		if index == len(figures)-1 {
			fillColor, captionStyle, amountStyle = brandColor, captionStyle.withColor(whiteColor), amountStyle.withColor(whiteColor)
		}
		left := margin + float64(index)*(width+tileGap)
		c.drawBox(left, c.top, width, tileHeight, cornerRadius, fillColor)

		textLeft, textTop, textWidth := left+tilePadding, c.top+tilePadding, width-2*tilePadding
		c.drawLine(textLeft, textTop, textWidth, figure.label, captionStyle)
		c.drawLine(textLeft, textTop+captionStyle.lineHeight, textWidth, domain.FormatMoney(figure.pesewas), amountStyle)
	}
	c.addGap(tileHeight)
}

func (c *canvas) drawFooters(text string) {
	const top = pageHeight - 15
	pageCount := c.pdf.PageCount()
	for number := 1; number <= pageCount; number++ {
		c.pdf.SetPage(number)
		c.drawRule(margin, top-cellPadding, contentWidth, borderColor)
		c.drawLine(margin, top, contentWidth-pageNumberWidth, text, secondaryStyle)
		c.drawLine(pageWidth-margin-pageNumberWidth, top, pageNumberWidth,
			fmt.Sprintf("Page %d of %d", number, pageCount), secondaryStyle.withAlignment(alignRight))
	}
}

func describeCustomer(label string, customer domain.Customer) []paragraph {
	return []paragraph{
		{label, labelStyle},
		{customer.FullName, nameStyle},
		{customer.AddressText, bodyStyle},
		{formatPhone(customer.Phone), bodyStyle},
		{prefixLabel("ID", customer.NationalID), bodyStyle},
	}
}

func describeCancellation(agreement *domain.Agreement) string {
	if agreement.CancelledAt == nil {
		return ""
	}
	outcomes := map[domain.CancelOutcome]string{
		domain.CancelMistake:     "entered by mistake",
		domain.CancelReturned:    "goods returned",
		domain.CancelRepossessed: "goods repossessed",
		domain.CancelWrittenOff:  "balance written off",
	}
	return fmt.Sprintf("Cancelled on %s: %s.", domain.DateOf(*agreement.CancelledAt).Format(), outcomes[agreement.CancelOutcome])
}

// prefixLabel returns empty text for an empty value.
func prefixLabel(label, value string) string {
	if value == "" {
		return ""
	}
	return label + " " + value
}

func joinDetails(details ...string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), "  ·  ")
}

func formatPhone(phone string) string {
	if len(phone) != len("0241234567") {
		return phone
	}
	return phone[:3] + " " + phone[3:6] + " " + phone[6:]
}
