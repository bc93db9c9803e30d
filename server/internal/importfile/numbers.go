package importfile

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"kakra/server/internal/domain"
)

const hundredthsPerUnit = 100

var (
	currencyPattern = regexp.MustCompile(`(?i)^(?:gh ?[sc₵¢]|[₵¢])\.? ?| ?(?:gh ?[sc₵¢]|[₵¢]|cedis?)$`)
	// An accounting format shows zero as a dash.
	zeroPattern = regexp.MustCompile(`(?i)^(?:[-–—]+|nil|none)$`)
	// Each pattern captures the whole part and the decimals. One or two digits after the last mark
	// are decimals and three after a comma are thousands. Nothing matches 1.200, which could be either.
	decimalPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d{1,15})(?:[.,](\d{1,2}))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3}){1,4})(?:\.(\d{1,2}))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?: \d{3}){1,4})(?:[.,](\d{1,2}))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3}){1,4}),(\d{1,2})$`),
	}
	groupMarkRemover     = strings.NewReplacer(",", "", ".", "", " ", "")
	extraDecimalsPattern = regexp.MustCompile(`^[\d,]+\.\d{3,}$`)
)

// valueError completes a sentence that starts with the cell's quoted text.
type valueError string

func (e valueError) Error() string {
	return string(e)
}

func parseHundredths(text string, example string) (int64, error) {
	if zeroPattern.MatchString(text) {
		return 0, nil
	}
	for _, pattern := range decimalPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return strconv.ParseInt(groupMarkRemover.Replace(match[1])+(match[2] + "00")[:2], 10, 64)
		}
	}
	switch {
	case extraDecimalsPattern.MatchString(text):
		return 0, valueError("has more than 2 digits after the point. Write it like " + example + ".")
	case shortenedNumberPattern.MatchString(text):
		return 0, errShortenedNumber
	case strings.HasPrefix(text, "-"):
		return 0, valueError("is below zero. Write it like " + example + ".")
	default:
		return 0, valueError("is not a number. Write it like " + example + ".")
	}
}

func parseAmount(text string) (int64, error) {
	pesewas, err := parseHundredths(currencyPattern.ReplaceAllString(text, ""), "1200.50")
	if pesewas > domain.MaxAmountPesewas {
		return 0, valueError("is more than the largest amount, " + domain.FormatMoney(domain.MaxAmountPesewas) + ".")
	}
	return pesewas, err
}

func parsePrice(text string) (int64, error) {
	pesewas, err := parseAmount(text)
	if err == nil && pesewas == 0 {
		return 0, valueError("is not a price. Enter an amount above zero.")
	}
	return pesewas, err
}

func parseMarkup(text string) (int, error) {
	number, hasPercentSign := strings.CutSuffix(text, "%")
	basisPoints, err := parseHundredths(strings.TrimSpace(number), "20%")
	switch {
	case err != nil:
		return 0, err
	case basisPoints > domain.MaxMarkupBasisPoints:
		return 0, valueError(fmt.Sprintf("is more than the largest markup, %d%%.", domain.MaxMarkupBasisPoints/hundredthsPerUnit))
	case !hasPercentSign && basisPoints > 0 && basisPoints < hundredthsPerUnit:
		return 0, valueError(fmt.Sprintf("could mean %d%% or %s%%. Write it with the %% sign.", basisPoints, number))
	default:
		return int(basisPoints), nil
	}
}

func parseInstalmentCount(text string) (int, error) {
	hundredths, err := parseHundredths(text, "12")
	count := hundredths / hundredthsPerUnit
	if err != nil || hundredths%hundredthsPerUnit != 0 || count < 1 || count > domain.MaxInstalmentCount {
		return 0, valueError(fmt.Sprintf(
			"is not a number of instalments. Enter a whole number from 1 to %d.", domain.MaxInstalmentCount))
	}
	return int(count), nil
}
