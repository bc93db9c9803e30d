package domain

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var firstTestDate = NewDate(2027, time.January, 1)

func readCases[T any](t *testing.T, fileName string) []T {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	var cases []T
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

func generateTerms(t *rapid.T) Terms {
	cashPrice := rapid.Int64Range(10_000, 1_000_000_000).Draw(t, "cashPrice")
	return Terms{
		CashPricePesewas:  cashPrice,
		DepositPesewas:    rapid.Int64Range(0, cashPrice-10_000).Draw(t, "deposit"),
		MarkupBasisPoints: rapid.IntRange(0, 20_000).Draw(t, "markup"),
		InstalmentCount:   rapid.IntRange(1, 104).Draw(t, "instalmentCount"),
		Frequency:         rapid.SampledFrom([]Frequency{FrequencyWeekly, FrequencyMonthly}).Draw(t, "frequency"),
		FirstDueDate:      firstTestDate.AddDays(rapid.IntRange(0, 60).Draw(t, "firstDueOffset")),
	}
}

func TestBuildSchedule_Cases(t *testing.T) {
	type outcome struct {
		TotalPayablePesewas int64
		DueDates            []Date
		AmountsDuePesewas   []int64
		Error               string
	}
	type scheduleCase struct {
		Name     string
		Terms    Terms
		Expected outcome
	}
	for _, testCase := range readCases[scheduleCase](t, "schedules.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			schedule := BuildSchedule(testCase.Terms)
			if testCase.Expected.Error != "" {
				assert.ErrorIs(t, schedule.Validate(), ErrInstalmentTooSmall)
				return
			}

			require.NoError(t, schedule.Validate())
			actual := outcome{TotalPayablePesewas: schedule.TotalPayablePesewas, DueDates: []Date{}, AmountsDuePesewas: []int64{}}
			for index := range schedule.InstalmentCount {
				actual.DueDates = append(actual.DueDates, schedule.DueDate(index))
				actual.AmountsDuePesewas = append(actual.AmountsDuePesewas, schedule.AmountDue(index))
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}

func TestBuildSchedule_DepositAndInstalmentsSumToTotalPayable(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		terms := generateTerms(t)
		schedule := BuildSchedule(terms)

		actual := terms.DepositPesewas
		for index := range schedule.InstalmentCount {
			actual += schedule.AmountDue(index)
		}

		assert.Equal(t, schedule.TotalPayablePesewas, actual)
	})
}

func TestComputeArrears_EqualsUnpaidAmountOfOverdueInstalments(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		agreement := Agreement{Terms: generateTerms(t)}
		schedule := BuildSchedule(agreement.Terms)
		agreement.TotalPaidPesewas = rapid.Int64Range(0, schedule.FinancedPesewas).Draw(t, "totalPaid")
		today := firstTestDate.AddDays(rapid.IntRange(0, 900).Draw(t, "todayOffset"))

		var expected int64
		for _, instalment := range agreement.ListInstalments(today) {
			if instalment.Status == InstalmentOverdue {
				expected += instalment.AmountDuePesewas - instalment.AmountPaidPesewas
			}
		}

		assert.Equal(t, expected, schedule.ComputeArrears(agreement.TotalPaidPesewas, today))
	})
}
