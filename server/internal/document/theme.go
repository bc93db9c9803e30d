package document

// Lengths are in millimetres on an A4 page.
const (
	pageWidth     = 210.0
	pageHeight    = 297.0
	margin        = 18.0
	contentWidth  = pageWidth - 2*margin
	contentBottom = pageHeight - 22
	gutter        = 6.0
	sectionGap    = 6.0
	cellPadding   = 2.0
	cornerRadius  = 2.5
	lineWidth     = 0.2
)

type color struct {
	red, green, blue int
}

var (
	brandColor     = color{0x00, 0x62, 0xCC}
	tintColor      = color{0xE8, 0xF5, 0xFF}
	headingColor   = color{0x1E, 0x24, 0x33}
	bodyColor      = color{0x36, 0x3D, 0x4E}
	secondaryColor = color{0x56, 0x5C, 0x6B}
	borderColor    = color{0xDF, 0xE2, 0xEC}
	dangerColor    = color{0xB3, 0x26, 0x1E}
	whiteColor     = color{0xFF, 0xFF, 0xFF}
)

// The values are fpdf's alignment strings.
type alignment string

const (
	alignLeft  alignment = "L"
	alignRight alignment = "R"
)

type textStyle struct {
	font       string
	points     float64
	lineHeight float64
	color      color
	alignment  alignment
	isStruck   bool
}

var (
	titleStyle     = textStyle{font: semiBoldFont, points: 15, lineHeight: 7, color: headingColor}
	figureStyle    = textStyle{font: semiBoldFont, points: 12, lineHeight: 6, color: headingColor}
	nameStyle      = textStyle{font: semiBoldFont, points: 10.5, lineHeight: 5.2, color: headingColor}
	labelStyle     = textStyle{font: semiBoldFont, points: 8.5, lineHeight: 5.2, color: brandColor}
	bodyStyle      = textStyle{font: regularFont, points: 9.5, lineHeight: 4.8, color: bodyColor}
	cellStyle      = textStyle{font: regularFont, points: 8.5, lineHeight: 4.2, color: bodyColor}
	secondaryStyle = textStyle{font: regularFont, points: 8.5, lineHeight: 4.4, color: secondaryColor}
)

func (s textStyle) withColor(color color) textStyle {
	s.color = color
	return s
}

func (s textStyle) withAlignment(alignment alignment) textStyle {
	s.alignment = alignment
	return s
}
