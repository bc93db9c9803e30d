package domain

import (
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Location is a GPS position in degrees.
type Location struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// CustomerDetails holds the personal fields, which are stored as one encrypted value.
type CustomerDetails struct {
	FullName    string    `json:"fullName"`
	Phone       string    `json:"phone"`
	NationalID  string    `json:"nationalId,omitempty"`
	AddressText string    `json:"addressText,omitempty"`
	Location    *Location `json:"location,omitempty"`
}

// Customer is a person who buys on hire purchase.
type Customer struct {
	ID uuid.UUID
	CustomerDetails
	PhotoID   *uuid.UUID
	CreatedBy uuid.UUID
	CreatedAt time.Time
}

var (
	nationalIDSeparators = regexp.MustCompile(`[\s\p{Z}\p{Pd}]`)
	ghanaCardNumber      = regexp.MustCompile(`(?i)^GHA(\d{9})(\d)$`)
)

// NormalizeNationalID formats a Ghana Card number as GHA-123456789-0 and trims any other ID.
func NormalizeNationalID(text string) string {
	match := ghanaCardNumber.FindStringSubmatch(nationalIDSeparators.ReplaceAllString(text, ""))
	if match == nil {
		return strings.TrimSpace(text)
	}
	return "GHA-" + match[1] + "-" + match[2]
}
