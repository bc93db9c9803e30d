package domain

// The periods of the dashboard.
const (
	DefaultTrendWeekCount = 12
	MaxTrendWeekCount     = 106
	OnTimeDayCount        = 90
	ForecastDayCount      = 90
)

// MonthLayout is the time layout of a month, YYYY-MM.
const MonthLayout = "2006-01"

// DateRange includes both of its dates.
type DateRange struct {
	From Date
	To   Date
}

// DatedAmount is one point of a money chart.
type DatedAmount struct {
	Date          Date
	AmountPesewas int64
}

// DatedRate is one point of a rate chart.
type DatedRate struct {
	Date Date
	Rate float64
}

// Portfolio counts agreements by their state today.
type Portfolio struct {
	AgreementCount     int
	OpenCount          int
	DelinquentCount    int
	OutstandingPesewas int64
}

// Analytics holds the dashboard's figures.
type Analytics struct {
	Portfolio

	Today                    Figures
	Month                    Figures
	CollectedInPeriodPesewas int64
	ArrearsPesewas           int64
	OnTimeRate               *float64
	OpenReviewCount          int64
	UnconfirmedHandoverCount int64
	WeeklyCollections        []DatedAmount
	DelinquencyTrend         []DatedRate
	Forecast                 []DatedAmount
}

// DelinquencyRate is 0 when no agreement is open.
func (p Portfolio) DelinquencyRate() float64 {
	return computeRate(int64(p.DelinquentCount), int64(p.OpenCount))
}

// OnTimeRate is nil when no instalment fell due.
func (f Figures) OnTimeRate() *float64 {
	if f.DueCount == 0 {
		return nil
	}
	return new(computeRate(f.OnTimeCount, f.DueCount))
}

// GetTrendRange fills in absent dates with the 12 weeks that end today. A range never ends after today.
func GetTrendRange(from, to *Date, today Date) (DateRange, error) {
	period := DateRange{To: today}
	if to != nil {
		period.To = min(*to, today)
	}
	period.From = period.To.WeekStart().AddDays(-(DefaultTrendWeekCount - 1) * daysPerWeek)
	if from != nil {
		period.From = *from
	}
	if period.From > period.To {
		return period, NewValidationError("from", "from must not be after %s, received %s", period.To, period.From)
	}
	if dayCount := int(period.To-period.From) + 1; dayCount > MaxTrendWeekCount*daysPerWeek {
		return period, NewValidationError("from", "from and to must span at most %d weeks, received %d days", MaxTrendWeekCount, dayCount)
	}
	return period, nil
}

// GetOnTimeRange returns the due dates that the on-time rate covers.
func GetOnTimeRange(today Date) DateRange {
	return DateRange{From: today.AddDays(-OnTimeDayCount), To: today.AddDays(-1)}
}

// GetForecastRange returns the due dates that the forecast covers.
func GetForecastRange(today Date) DateRange {
	return DateRange{From: today, To: today.AddDays(ForecastDayCount - 1)}
}

// GetMonthRange returns the calendar month of a date.
func GetMonthRange(date Date) DateRange {
	return DateRange{From: date.MonthStart(), To: date.MonthEnd()}
}

// ListWeeks splits the range at each Monday. The first and last weeks may be partial.
func (r DateRange) ListWeeks() []DateRange {
	var weeks []DateRange
	for monday := r.From.WeekStart(); monday <= r.To; monday = monday.AddDays(daysPerWeek) {
		weeks = append(weeks, DateRange{From: max(monday, r.From), To: min(monday.AddDays(daysPerWeek-1), r.To)})
	}
	return weeks
}

// BuildWeeklyCollections sums the collections of each week of period, dated by the week's Monday.
func BuildWeeklyCollections(period DateRange, figuresByDate map[Date]Figures) []DatedAmount {
	weeks := period.ListWeeks()
	points := make([]DatedAmount, len(weeks))
	for index, week := range weeks {
		points[index].Date = week.From.WeekStart()
		for date := week.From; date <= week.To; date++ {
			points[index].AmountPesewas += figuresByDate[date].CollectedPesewas()
		}
	}
	return points
}

// BuildDelinquencyTrend returns the rate at the end of each week of period.
// opening is the sum of all figures before period.
func BuildDelinquencyTrend(period DateRange, opening Figures, figuresByDate map[Date]Figures) []DatedRate {
	openCount, delinquentCount := opening.OpenDelta, opening.DelinquentDelta
	weeks := period.ListWeeks()
	points := make([]DatedRate, len(weeks))
	for index, week := range weeks {
		for date := week.From; date <= week.To; date++ {
			openCount += figuresByDate[date].OpenDelta
			delinquentCount += figuresByDate[date].DelinquentDelta
		}
		points[index] = DatedRate{Date: week.To, Rate: computeRate(delinquentCount, openCount)}
	}
	return points
}

func computeRate(count, totalCount int64) float64 {
	if totalCount == 0 {
		return 0
	}
	return float64(count) / float64(totalCount)
}
