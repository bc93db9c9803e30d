package importfile

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"kakra/server/internal/domain"
)

var (
	earliestDate = domain.NewDate(2000, time.January, 1)
	latestDate   = domain.NewDate(2099, time.December, 31)
	// Serial numbers count days from these. The first allows for Excel's 29 February 1900.
	serialEpoch1900 = domain.NewDate(1899, time.December, 30)
	serialEpoch1904 = domain.NewDate(1904, time.January, 1)

	serialPattern        = regexp.MustCompile(`^(\d{5})(?:\.\d+)?$`)
	timeOfDayPattern     = regexp.MustCompile(`(?i)[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:am|pm|z)?$`)
	ordinalSuffixPattern = regexp.MustCompile(`(?i)(\d)(?:st|nd|rd|th)\b`)

	dateLayouts = []string{
		"2006 1 2", "2 1 2006", "2 1 06",
		"2 Jan 2006", "2 Jan 06", "2 January 2006", "2 January 06", "Jan 2 2006", "January 2 2006",
		"Monday 2 January 2006", "Monday January 2 2006", "Mon 2 Jan 2006",
	}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
)

func parseDate(text string, uses1904Dates bool) (domain.Date, error) {
	date, err := parseAnyDate(text, uses1904Dates)
	if err == nil && (date < earliestDate || date > latestDate) {
		return 0, valueError("is not between the years 2000 and 2099. Write it like 31/01/2027.")
	}
	return date, err
}

func parseAnyDate(text string, uses1904Dates bool) (domain.Date, error) {
	if match := serialPattern.FindStringSubmatch(text); match != nil {
		dayCount, err := strconv.Atoi(match[1])
		if uses1904Dates {
			return serialEpoch1904.AddDays(dayCount), err
		}
		return serialEpoch1900.AddDays(dayCount), err
	}

	text = ordinalSuffixPattern.ReplaceAllString(timeOfDayPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Replace(strings.Join(splitWords(text), " "), "sept ", "sep ", 1)
	if date, isMatch := matchLayouts(text, dateLayouts); isMatch {
		return date, nil
	}
	if _, isMatch := matchLayouts(text, monthFirstLayouts); isMatch {
		return 0, valueError("has the month first. Write every date in the file day first, like 31/01/2027.")
	}
	return 0, valueError("is not a date. Write it day first, like 31/01/2027.")
}

func matchLayouts(text string, layouts []string) (domain.Date, bool) {
	for _, layout := range layouts {
		if instant, err := time.Parse(layout, text); err == nil {
			return domain.DateOf(instant), true
		}
	}
	return 0, false
}
