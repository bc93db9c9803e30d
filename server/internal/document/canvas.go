// Package document renders the PDFs that a firm hands to its customers.
package document

import (
	"bytes"
	"fmt"
	"slices"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"
)

// paragraph is text that wraps. An empty paragraph takes no space.
type paragraph struct {
	text  string
	style textStyle
}

// canvas lays content out from the top of the first page down.
type canvas struct {
	pdf  *fpdf.Fpdf
	font *sfnt.Font
	// top is where the next content starts.
	top float64
}

// render returns the PDF that draw fills. Each page ends with footerText and its number.
func render(title, footerText string, draw func(*canvas)) ([]byte, error) {
	font, err := parseRegularFont()
	if err != nil {
		return nil, fmt.Errorf("parse font: %w", err)
	}
	pdf := fpdf.New("P", "mm", "A4", "")
	pdf.SetTitle(title, true)
	pdf.SetCreator("Kakra", true)
	pdf.SetAutoPageBreak(false, 0)
	pdf.SetCellMargin(0)
	pdf.SetLineWidth(lineWidth)
	// fpdf writes into a font's bytes while it builds the subset, so each document gets a copy.
	pdf.AddUTF8FontFromBytes(regularFont, "", slices.Clone(regularFontFile))
	pdf.AddUTF8FontFromBytes(semiBoldFont, "", slices.Clone(semiBoldFontFile))

	c := &canvas{pdf: pdf, font: font}
	c.addPage()
	draw(c)
	c.drawFooters(footerText)

	var output bytes.Buffer
	if err := pdf.Output(&output); err != nil {
		return nil, fmt.Errorf("render %s: %w", title, err)
	}
	return output.Bytes(), nil
}

func (c *canvas) addPage() {
	c.pdf.AddPage()
	c.top = margin
}

// reserveHeight starts a new page unless height fits on this one, and reports whether it did.
func (c *canvas) reserveHeight(height float64) bool {
	if c.top+height <= contentBottom {
		return false
	}
	c.addPage()
	return true
}

func (c *canvas) applyStyle(style textStyle) {
	c.pdf.SetFont(style.font, "", style.points)
	c.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

func (c *canvas) wrapText(paragraph paragraph, width float64) []string {
	c.applyStyle(paragraph.style)
	return c.pdf.SplitText(keepPrintable(c.font, paragraph.text), width)
}

// drawLine draws text on one line, in a smaller size if it is wider than width.
func (c *canvas) drawLine(left, top, width float64, text string, style textStyle) {
	text = strings.ReplaceAll(keepPrintable(c.font, text), "\n", " ")
	c.applyStyle(style)
	if textWidth := c.pdf.GetStringWidth(text); textWidth > width {
		c.pdf.SetFontSize(style.points * width / textWidth)
	}
	c.pdf.SetXY(left, top)
	c.pdf.CellFormat(width, style.lineHeight, text, "", 0, string(style.alignment), false, 0, "")
	// fpdf's own strikeout is drawn above Inter's digits.
	if style.isStruck {
		textWidth := c.pdf.GetStringWidth(text)
		if style.alignment == alignRight {
			left += width - textWidth
		}
		c.drawRule(left, top+style.lineHeight/2, textWidth, style.color)
	}
}

func (c *canvas) measureBlock(width float64, block []paragraph) float64 {
	height := 0.0
	for _, paragraph := range block {
		height += float64(len(c.wrapText(paragraph, width))) * paragraph.style.lineHeight
	}
	return height
}

// drawBlock draws paragraphs one below the other, without a page break.
func (c *canvas) drawBlock(left, top, width float64, block []paragraph) {
	for _, paragraph := range block {
		for _, line := range c.wrapText(paragraph, width) {
			c.drawLine(left, top, width, line, paragraph.style)
			top += paragraph.style.lineHeight
		}
	}
}

// addColumns adds blocks side by side, in columns of equal width.
func (c *canvas) addColumns(blocks ...[]paragraph) {
	width := getColumnWidth(len(blocks), gutter)
	height := 0.0
	for _, block := range blocks {
		height = max(height, c.measureBlock(width, block))
	}
	c.reserveHeight(height)
	for index, block := range blocks {
		c.drawBlock(margin+float64(index)*(width+gutter), c.top, width, block)
	}
	c.top += height
}

// addText adds full-width text that may continue on the next page.
func (c *canvas) addText(text string, style textStyle) {
	for _, line := range c.wrapText(paragraph{text, style}, contentWidth) {
		c.reserveHeight(style.lineHeight)
		c.drawLine(margin, c.top, contentWidth, line, style)
		c.top += style.lineHeight
	}
}

func (c *canvas) addGap(height float64) {
	c.top += height
}

func (c *canvas) drawRule(left, top, width float64, color color) {
	c.pdf.SetDrawColor(color.red, color.green, color.blue)
	c.pdf.Line(left, top, left+width, top)
}

func (c *canvas) drawBox(left, top, width, height, radius float64, color color) {
	c.pdf.SetFillColor(color.red, color.green, color.blue)
	c.pdf.RoundedRect(left, top, width, height, radius, "1234", "F")
}

func getColumnWidth(columnCount int, gap float64) float64 {
	return (contentWidth - gap*float64(columnCount-1)) / float64(columnCount)
}
