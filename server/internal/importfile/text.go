package importfile

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Unicode normalisation does not decompose the letters of Ghanaian languages.
var latinLetterReplacer = strings.NewReplacer("ɛ", "e", "ɔ", "o", "ŋ", "n", "ɖ", "d", "ƒ", "f", "ɣ", "g", "ʋ", "v")

// cleanText composes accents, and turns each run of spaces and control characters into one space.
func cleanText(text string) string {
	return strings.Join(strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200b' || character == '\ufeff'
	}), " ")
}

// splitWords returns the words of text in lower case, without accents or punctuation.
func splitWords(text string) []string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return strings.FieldsFunc(latinLetterReplacer.Replace(unaccented), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// buildPersonKey is equal for names that differ only in case, accents, punctuation and word order.
func buildPersonKey(name string) string {
	return strings.Join(slices.Sorted(slices.Values(splitWords(name))), " ")
}

// buildProductKey is equal for names that differ only in case and spacing. Punctuation counts,
// because "Galaxy S24" and "Galaxy S24+" are different products.
func buildProductKey(name string) string {
	return strings.ToLower(cleanText(name))
}
