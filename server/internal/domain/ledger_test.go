package domain

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

const simulatedDayCount = 200

func generatePayments(t *rapid.T, terms Terms) []Payment {
	instalmentPesewas := BuildSchedule(terms).InstalmentPesewas
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Payment {
		return Payment{
			AmountPesewas: instalmentPesewas * rapid.Int64Range(1, 6).Draw(t, "halfInstalmentCount") / 2,
			CountedDate:   firstTestDate.AddDays(rapid.IntRange(0, simulatedDayCount).Draw(t, "dateOffset")),
		}
	}), 0, 20).Draw(t, "payments")
}

// simulateStatuses applies the status transitions one day at a time, from firstTestDate.
func simulateStatuses(terms Terms, payments []Payment, graceDays int) []AgreementStatus {
	agreement := Agreement{Terms: terms}
	findOldestOverdueDate := func(today Date) (Date, bool) {
		for _, instalment := range agreement.ListInstalments(today) {
			if instalment.Status == InstalmentOverdue {
				return instalment.DueDate, true
			}
		}
		return 0, false
	}

	status := AgreementActive
	statuses := make([]AgreementStatus, simulatedDayCount+1)
	for offset := range statuses {
		today := firstTestDate.AddDays(offset)
		if dueDate, isOverdue := findOldestOverdueDate(today); isOverdue && int(today-dueDate) > graceDays {
			status = AgreementDelinquent
		}
		for _, payment := range payments {
			if payment.CountedDate == today {
				agreement.TotalPaidPesewas += payment.AmountPesewas
			}
		}
		if _, isOverdue := findOldestOverdueDate(today); !isOverdue {
			status = AgreementActive
		}
		if agreement.TotalPaidPesewas >= BuildSchedule(terms).FinancedPesewas {
			status = AgreementCompleted
		}
		statuses[offset] = status
	}
	return statuses
}

func TestComputeLedger_Cases(t *testing.T) {
	type outcome struct {
		Status             AgreementStatus
		BalancePesewas     int64
		CreditPesewas      int64
		DelinquentFromDate *Date
		AmountsPaidPesewas []int64
		InstalmentStatuses []InstalmentStatus
	}
	type ledgerCase struct {
		Name      string
		Terms     Terms
		GraceDays int
		AsOfDate  Date
		Payments  []struct {
			Date          Date
			AmountPesewas int64
			IsVoided      bool
		}
		Expected outcome
	}
	for _, testCase := range readCases[ledgerCase](t, "ledgers.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			payments := make([]Payment, len(testCase.Payments))
			for index, payment := range testCase.Payments {
				payments[index] = Payment{CountedDate: payment.Date, AmountPesewas: payment.AmountPesewas}
				if payment.IsVoided {
					payments[index].VoidedAt = &time.Time{}
				}
			}
			agreement := &Agreement{Terms: testCase.Terms}

			agreement.Ledger = ComputeLedger(agreement, payments, testCase.GraceDays)

			actual := outcome{
				Status:             agreement.Status(testCase.AsOfDate),
				BalancePesewas:     agreement.BalancePesewas,
				CreditPesewas:      agreement.CreditPesewas(),
				DelinquentFromDate: agreement.DelinquentFromDate,
			}
			for _, instalment := range agreement.ListInstalments(testCase.AsOfDate) {
				actual.AmountsPaidPesewas = append(actual.AmountsPaidPesewas, instalment.AmountPaidPesewas)
				actual.InstalmentStatuses = append(actual.InstalmentStatuses, instalment.Status)
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}

func TestComputeLedger_StatusEqualsDailySimulation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		agreement := &Agreement{Terms: generateTerms(t)}
		payments := generatePayments(t, agreement.Terms)
		graceDays := rapid.IntRange(0, 14).Draw(t, "graceDays")
		expected := simulateStatuses(agreement.Terms, payments, graceDays)

		actual := make([]AgreementStatus, len(expected))
		for offset := range actual {
			today := firstTestDate.AddDays(offset)
			paymentsSoFar := slices.DeleteFunc(slices.Clone(payments), func(payment Payment) bool { return payment.CountedDate > today })
			agreement.Ledger = ComputeLedger(agreement, paymentsSoFar, graceDays)
			actual[offset] = agreement.Status(today)
		}

		assert.Equal(t, expected, actual)
	})
}

func TestComputeLedger_OpeningAmountReducesBalance(t *testing.T) {
	agreement := &Agreement{
		Terms:              Terms{CashPricePesewas: 120_000, InstalmentCount: 6, Frequency: FrequencyMonthly, FirstDueDate: firstTestDate},
		OpeningPaidPesewas: new(int64(30_000)),
	}

	actual := ComputeLedger(agreement, nil, 7)

	assert.Equal(t, int64(90_000), actual.BalancePesewas)
}
