package domain

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestAddAgreement_DeltasSumToSimulatedStatusOnEveryDate(t *testing.T) {
	statusByCounts := map[[2]int64]AgreementStatus{{0, 0}: AgreementCompleted, {1, 0}: AgreementActive, {1, 1}: AgreementDelinquent}
	rapid.Check(t, func(t *rapid.T) {
		agreement := &Agreement{Terms: generateTerms(t), SaleDate: firstTestDate}
		payments := generatePayments(t, agreement.Terms)
		graceDays := rapid.IntRange(0, 14).Draw(t, "graceDays")
		expected := simulateStatuses(agreement.Terms, payments, graceDays)

		figures := DailyFigures{}
		figures.AddAgreement(agreement, payments, graceDays)

		var openCount, delinquentCount int64
		actual := make([]AgreementStatus, len(expected))
		for offset := range actual {
			row := figures.getRow(agreement.CollectorID, firstTestDate.AddDays(offset))
			openCount += row.OpenDelta
			delinquentCount += row.DelinquentDelta
			actual[offset] = statusByCounts[[2]int64{openCount, delinquentCount}]
		}
		assert.Equal(t, expected, actual)
	})
}

func TestSubtractAgreement_ReversesAddAgreement(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		agreement := &Agreement{Terms: generateTerms(t), SaleDate: firstTestDate}
		payments := generatePayments(t, agreement.Terms)
		figures := DailyFigures{}

		figures.AddAgreement(agreement, payments, 7)
		figures.SubtractAgreement(agreement, payments, 7)

		for _, row := range figures {
			assert.Zero(t, *row)
		}
	})
}
