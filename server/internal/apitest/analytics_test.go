package apitest_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

func TestFigures_EqualIndependentCalculation(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			book := generateBook(t, seed)

			for name, agentID := range map[string]uuid.UUID{"all agents": uuid.Nil, "one agent": book.workers[seed].UserID} {
				t.Run("cards, "+name, func(t *testing.T) { assertCards(t, book, agentID) })
				t.Run("forecast, "+name, func(t *testing.T) { assertForecast(t, book, agentID) })
				t.Run("default trends, "+name, func(t *testing.T) {
					assertTrends(t, book, agentID, url.Values{}, book.getWeekStart(book.today)-77, book.today)
				})
				t.Run("trends of a date range, "+name, func(t *testing.T) {
					assertTrends(t, book, agentID, url.Values{"from": {book.formatDay(17)}, "to": {book.formatDay(101)}}, 17, 101)
				})
			}
			t.Run("workers", func(t *testing.T) { assertWorkerFigures(t, book) })
			t.Run("cash held", func(t *testing.T) { assertCashBalances(t, book) })
			t.Run("month summary", func(t *testing.T) { assertMonthSummary(t, book) })
			t.Run("arrears ageing", func(t *testing.T) { assertArrearsBands(t, book) })
		})
	}
}

func getBookAnalytics(book *generatedBook, agentID uuid.UUID, query url.Values) api.Analytics {
	if agentID != uuid.Nil {
		query.Set("agent", agentID.String())
	}
	return apitest.Decode[api.Analytics](book.firm.Admin.Get("/analytics?" + query.Encode()))
}

func assertCards(t *testing.T, book *generatedBook, agentID uuid.UUID) {
	activeCount, delinquentCount := book.countStatuses(agentID, book.today)
	onTimeRate, _ := book.getOnTimeRate(agentID).Float64()

	actual := getBookAnalytics(book, agentID, url.Values{})

	assert.Equal(t, book.sumCollected(agentID, book.today, book.today), actual.CollectedTodayPesewas)
	assert.Equal(t, book.sumCollected(agentID, book.getMonthStart(), book.today), actual.CollectedThisMonthPesewas)
	assert.Equal(t, book.sumUnpaid(agentID, func(int) bool { return true }), actual.OutstandingPesewas)
	assert.Equal(t, book.sumUnpaid(agentID, func(dueDay int) bool { return dueDay < book.today }), actual.ArrearsPesewas)
	assert.Equal(t, activeCount, actual.ActiveAgreementCount)
	assert.Equal(t, delinquentCount, actual.DelinquentAgreementCount)
	assert.InDelta(t, book.getDelinquencyRate(agentID, book.today), actual.DelinquencyRate, 1e-12)
	assert.InDelta(t, onTimeRate, *actual.OnTimeRate, 1e-12)
}

func assertForecast(t *testing.T, book *generatedBook, agentID uuid.UUID) {
	var expected, actual []string
	for day := book.today; day < book.today+90; day++ {
		// FloatString rounds halves away from zero.
		expected = append(expected, book.formatDay(day)+" "+book.getForecast(agentID, day).FloatString(0))
	}

	for _, point := range getBookAnalytics(book, agentID, url.Values{}).Forecast {
		actual = append(actual, point.Date.String()+" "+strconv.FormatInt(point.AmountPesewas, 10))
	}

	assert.Equal(t, expected, actual)
}

func assertTrends(t *testing.T, book *generatedBook, agentID uuid.UUID, query url.Values, fromDay, toDay int) {
	var expected, actual []string
	for monday := book.getWeekStart(fromDay); monday <= toDay; monday += 7 {
		weekEnd := min(monday+6, toDay)
		expected = append(expected, fmt.Sprintln(
			book.formatDay(monday), book.sumCollected(agentID, max(monday, fromDay), weekEnd),
			book.formatDay(weekEnd), book.getDelinquencyRate(agentID, weekEnd),
		))
	}

	analytics := getBookAnalytics(book, agentID, query)
	for index, week := range analytics.WeeklyCollections {
		point := analytics.DelinquencyTrend[index]
		actual = append(actual, fmt.Sprintln(week.WeekStart, week.AmountPesewas, point.Date, point.Rate))
	}

	assert.Equal(t, expected, actual)
	assert.Equal(t, book.sumCollected(agentID, fromDay, toDay), analytics.CollectedInPeriodPesewas)
}

// The lists below are in order of name, so the Admin, Ama, precedes the book's workers.

func assertWorkerFigures(t *testing.T, book *generatedBook) {
	items := apitest.Decode[api.WorkerList](book.firm.Admin.Get("/workers")).Items

	for index, worker := range book.workers {
		actual := items[index+1]
		activeCount, delinquentCount := book.countStatuses(worker.UserID, book.today)
		onTimeRate, _ := book.getOnTimeRate(worker.UserID).Float64()
		assert.Equal(t, book.sumCollected(worker.UserID, book.getMonthStart(), book.today), actual.CollectedThisMonthPesewas)
		assert.Equal(t, activeCount+delinquentCount, actual.OpenAgreementCount)
		assert.InDelta(t, onTimeRate, *actual.OnTimeRate, 1e-12)
	}
}

func assertCashBalances(t *testing.T, book *generatedBook) {
	items := apitest.Decode[api.CashBalanceList](book.firm.Admin.Get("/cash-balances")).Items

	for index, worker := range book.workers {
		cashPayments := book.sumPayments(worker.UserID, func(payment *bookPayment) bool { return payment.isCash && !payment.isVoided })
		assert.Equal(t, cashPayments+book.sumDeposits(worker.UserID, 0), items[index+1].CashHeldPesewas)
	}
}

func assertMonthSummary(t *testing.T, book *generatedBook) {
	monthStart := book.getMonthStart()
	items := apitest.Decode[api.MonthSummary](book.firm.Admin.Get("/reports/month-summary")).Items

	require.Len(t, items, len(book.workers))
	for index, worker := range book.workers {
		actual := items[index].Figures
		voided := book.sumPayments(worker.UserID, func(payment *bookPayment) bool { return payment.isVoided && payment.day >= monthStart })
		assert.Equal(t, book.sumCollected(worker.UserID, monthStart, book.today), actual.CashPesewas+actual.MomoPesewas)
		assert.Equal(t, book.sumDeposits(worker.UserID, monthStart), actual.DepositsPesewas)
		assert.Equal(t, voided, actual.VoidedPesewas)
	}
}

func assertArrearsBands(t *testing.T, book *generatedBook) {
	var expected, actual []int
	for _, limits := range [][2]int{{1, 7}, {8, 30}, {31, 60}, {61, 90}, {91, 1000}} {
		agreementCount := 0
		for _, agreement := range book.listRunningAgreements(uuid.Nil) {
			if agreement.hasUnpaidDueBefore(book.today-limits[0]+1, book.today) && !agreement.hasUnpaidDueBefore(book.today-limits[1], book.today) {
				agreementCount++
			}
		}
		expected = append(expected, agreementCount)
	}

	var arrearsPesewas int64
	for _, band := range apitest.Decode[api.ArrearsReport](book.firm.Admin.Get("/reports/arrears")).Bands {
		actual = append(actual, band.AgreementCount)
		arrearsPesewas += band.ArrearsPesewas
	}

	assert.Equal(t, expected, actual)
	assert.Equal(t, book.sumUnpaid(uuid.Nil, func(dueDay int) bool { return dueDay < book.today }), arrearsPesewas)
}

func TestGetAnalytics_NewFirmHasNoOnTimeRate(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()

	actual := apitest.Decode[api.Analytics](firm.Admin.Get("/analytics"))

	assert.Nil(t, actual.OnTimeRate)
}

func TestGetAnalytics_RejectsFromAfterTo(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()

	firm.Admin.Get("/analytics?from=2027-02-10&to=2027-02-01").RequireError(http.StatusBadRequest, "validation_failed")
}

func TestGetAnalytics_RejectsRangeAboveLimit(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()

	firm.Admin.Get("/analytics?from=2020-01-01").RequireError(http.StatusBadRequest, "validation_failed")
}

func TestGetMonthSummary_RejectsMalformedMonth(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()

	firm.Admin.Get("/reports/month-summary?month=2027-13").RequireError(http.StatusBadRequest, "validation_failed")
}
