package importfile

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

// Excel writes a long number to CSV as it displays it, such as 2.33E+11, which drops digits.
var shortenedNumberPattern = regexp.MustCompile(`^\d[.,]\d+E\+\d+$`)

const errShortenedNumber = valueError("is in scientific notation and may have lost digits. Format the column as text and type it again.")

func parsePhone(text string) (string, error) {
	if shortenedNumberPattern.MatchString(text) {
		return "", errShortenedNumber
	}
	// '024… and ="024…" are the usual ways to stop a spreadsheet from dropping the zero.
	phone, err := domain.NormalizePhone("phone", strings.TrimSuffix(strings.Trim(text, `'="`), ".0"))
	if err != nil {
		return "", valueError("is not a phone number. Enter one number of 10 digits, like 024 123 4567.")
	}
	return phone, nil
}

func parseFrequency(text string) (domain.Frequency, error) {
	switch strings.Join(splitWords(text), " ") {
	case "weekly", "week", "weeks", "wkly", "every week", "per week", "w":
		return domain.FrequencyWeekly, nil
	case "monthly", "month", "months", "mthly", "every month", "per month", "m":
		return domain.FrequencyMonthly, nil
	default:
		return "", valueError("is not a frequency. Enter weekly or monthly.")
	}
}

// findCollector matches a user's name, email or phone number.
func findCollector(text string, users []domain.User) (uuid.UUID, error) {
	nameKey := buildPersonKey(text)
	phone, phoneErr := domain.NormalizePhone("phone", text)
	var ids []uuid.UUID
	for _, user := range users {
		if buildPersonKey(user.Name) == nameKey || strings.EqualFold(user.Email, text) || (phoneErr == nil && user.Phone == phone) {
			ids = append(ids, user.ID)
		}
	}
	switch len(ids) {
	case 0:
		return uuid.Nil, valueError("is not an active worker. Use the name in the Workers list, or leave it empty.")
	case 1:
		return ids[0], nil
	default:
		return uuid.Nil, valueError(fmt.Sprintf("is the name of %d workers. Enter the phone number or email instead.", len(ids)))
	}
}
