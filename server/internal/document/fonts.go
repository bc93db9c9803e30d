package document

import (
	_ "embed"
	"math"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	regularFont  = "Inter"
	semiBoldFont = "InterSemiBold"

	missingLetter = '□'
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFontFile []byte
	//go:embed fonts/Inter-SemiBold.ttf
	semiBoldFontFile []byte

	parseRegularFont = sync.OnceValues(func() (*sfnt.Font, error) { return sfnt.Parse(regularFontFile) })
)

// keepPrintable removes what font cannot draw, such as an emoji, which would fail the whole
// document. A letter of another script becomes a box, so that the reader sees the gap.
func keepPrintable(font *sfnt.Font, text string) string {
	var buffer sfnt.Buffer
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		glyph, err := font.GlyphIndex(&buffer, character)
		// fpdf addresses glyphs with 16 bits.
		hasGlyph := err == nil && glyph != 0 && character <= math.MaxUint16
		switch {
		case character == '\n' || character == '\u00a0':
			return character
		case unicode.IsSpace(character):
			return ' '
		case hasGlyph && unicode.IsGraphic(character):
			return character
		case unicode.IsLetter(character):
			return missingLetter
		default:
			return -1
		}
	}, norm.NFC.String(text)))
}
