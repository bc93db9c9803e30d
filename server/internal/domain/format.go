package domain

import (
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const pesewasPerCedi = 100

// FormatAmount formats pesewas, which must not be negative, as 1,234.50.
func FormatAmount(pesewas int64) string {
	cedis := message.NewPrinter(language.English).Sprint(pesewas / pesewasPerCedi)
	return fmt.Sprintf("%s.%02d", cedis, pesewas%pesewasPerCedi)
}

// FormatMoney formats pesewas, which must not be negative, as GHS 1,234.50.
func FormatMoney(pesewas int64) string {
	return Currency + " " + FormatAmount(pesewas)
}

// Format formats the date as 31 Jan 2027.
func (d Date) Format() string {
	return d.Time().Format("2 Jan 2006")
}

// FormatAgreementNumber returns the short reference that documents and exports print for an agreement.
func FormatAgreementNumber(id uuid.UUID) string {
	const byteCount = 4
	return fmt.Sprintf("%X", id[len(id)-byteCount:])
}
