package domain

import "regexp"

var (
	// \p{Cf} holds the direction marks that contact apps put around a copied number.
	phoneSeparators    = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}().]`)
	nationalPhone      = regexp.MustCompile(`^0\d{9}$`)
	internationalPhone = regexp.MustCompile(`^(?:\+233|00233|233)?0?([1-9]\d{8})$`)
)

// NormalizePhone returns a number typed as "+233 (0) 24-123-4567" in the form "0241234567".
func NormalizePhone(field, text string) (string, error) {
	compactText := phoneSeparators.ReplaceAllString(text, "")
	if nationalPhone.MatchString(compactText) {
		return compactText, nil
	}
	if match := internationalPhone.FindStringSubmatch(compactText); match != nil {
		return "0" + match[1], nil
	}
	return "", NewValidationError(field, "%s must be 10 digits starting with 0", field)
}
