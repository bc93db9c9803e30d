package domain

import (
	"cmp"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func generateAgreement(t *rapid.T) Agreement {
	generateDate := func(label string) Date {
		return firstTestDate.AddDays(rapid.IntRange(0, simulatedDayCount).Draw(t, label))
	}
	agreement := Agreement{Terms: generateTerms(t), SaleDate: generateDate("saleDate"), ReceivedAt: generateDate("receivedDate").Time()}
	if rapid.Bool().Draw(t, "isImported") {
		agreement.OpeningPaidPesewas = new(rapid.Int64Range(0, BuildSchedule(agreement.Terms).FinancedPesewas).Draw(t, "openingPesewas"))
	}
	if rapid.Bool().Draw(t, "isCancelled") {
		agreement.CancelledAt = new(generateDate("cancelDate").Time())
	}
	return agreement
}

func removeZeroRows(figures DailyFigures) DailyFigures {
	maps.DeleteFunc(figures, func(_ FiguresKey, row *Figures) bool { return *row == Figures{} })
	return figures
}

func TestAppendPayments_EqualsRecomputation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		agreement := generateAgreement(t)
		graceDays := rapid.IntRange(0, 14).Draw(t, "graceDays")
		payments := generatePayments(t, agreement.Terms)
		slices.SortFunc(payments, func(a, b Payment) int { return cmp.Compare(a.CountedDate, b.CountedDate) })
		storedCount := rapid.IntRange(0, len(payments)).Draw(t, "storedCount")
		expected, actual := DailyFigures{}, DailyFigures{}
		expected.AddAgreement(&agreement, payments, graceDays)
		actual.AddAgreement(&agreement, payments[:storedCount], graceDays)
		agreement.Ledger = ComputeLedger(&agreement, payments[:storedCount], graceDays)

		agreement.AppendPayments(payments[storedCount:], graceDays, actual)

		assert.Equal(t, ComputeLedger(&agreement, payments, graceDays), agreement.Ledger)
		assert.Equal(t, removeZeroRows(expected), removeZeroRows(actual))
	})
}
