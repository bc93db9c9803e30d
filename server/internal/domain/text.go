package domain

import "strings"

// CleanText trims text and removes U+0000, which PostgreSQL cannot store.
func CleanText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}

// RequireText returns CleanText(text), or a validation Error when nothing remains.
func RequireText(field, text string) (string, error) {
	cleanText := CleanText(text)
	if cleanText == "" {
		return "", NewValidationError(field, "%s must not be blank", field)
	}
	return cleanText, nil
}
