package importfile

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/domain"
)

func TestParseAmount_AcceptsTypedForms(t *testing.T) {
	for text, expected := range map[string]int64{
		"1200": 120_000, "1,200": 120_000, "1200.5": 120_050, "12,50": 1250, "1,234,567.89": 123_456_789,
		"1.234,50": 123_450, "1 234,5": 123_450, "GHS 1,200.00": 120_000, "GH₵1200": 120_000, "gh¢ 5": 500, "GHC. 5": 500,
		"₵5": 500, "5 GHS": 500, "5 cedis": 500, "-": 0, "GH₵ -": 0, "Nil": 0,
	} {
		t.Run(text, func(t *testing.T) {
			actual, err := parseAmount(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseAmount_NamesCauseOfRefusal(t *testing.T) {
	for text, expected := range map[string]string{
		"1.200": "more than 2 digits after the point", "-50": "below zero", "10000000.01": "largest amount",
		"$200": "not a number", "about 200": "not a number", "1,2,3": "not a number", "0,125": "not a number",
		"1.2E+03": "scientific notation", "NaN": "not a number", "GHS": "not a number", "99999999999999999999": "not a number",
	} {
		t.Run(text, func(t *testing.T) {
			_, err := parseAmount(text)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestParseMarkup_AcceptsTypedForms(t *testing.T) {
	for text, expected := range map[string]int{"20": 2000, "20%": 2000, "12,5 %": 1250, "0.5%": 50, "0": 0, "200": 20_000} {
		t.Run(text, func(t *testing.T) {
			actual, err := parseMarkup(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseMarkup_RefusesFractionWithoutPercentSign(t *testing.T) {
	_, err := parseMarkup("0.2")

	assert.ErrorContains(t, err, "could mean 20% or 0.2%")
}

func TestParseDate_AcceptsTypedForms(t *testing.T) {
	expected := domain.NewDate(2026, time.September, 3)
	for _, text := range []string{
		"2026-09-03", "2026/09/03", "03/09/2026", "3/9/26", "03.09.2026", "3 Sep 2026", "03-SEP-26", "3rd Sept. 2026",
		"3 September, 2026", "Sep 3, 2026", "03/09/2026 14:30", "2026-09-03T00:00:00Z", "46268", "46268.75",
		"Thursday, 3 September 2026", "Thursday, September 3, 2026", "Thu 03 Sep 2026",
	} {
		t.Run(text, func(t *testing.T) {
			actual, err := parseDate(text, false)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseDate_NamesCauseOfRefusal(t *testing.T) {
	for text, expected := range map[string]string{
		"12/31/2026": "month first", "31/02/2026": "not a date", "3 Sep": "not a date", "2026": "not a date",
		"03/09/1926": "between the years",
	} {
		t.Run(text, func(t *testing.T) {
			_, err := parseDate(text, false)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestParsePhone_AcceptsSpreadsheetForms(t *testing.T) {
	for _, text := range []string{"241234567.0", "'0241234567", `="0241234567"`} {
		t.Run(text, func(t *testing.T) {
			actual, err := parsePhone(text)

			require.NoError(t, err)
			assert.Equal(t, "0241234567", actual)
		})
	}
}

func TestFindCollector_RefusesNameOfTwoUsers(t *testing.T) {
	_, err := findCollector("Kofi Mensah", []domain.User{{Name: "Kofi Mensah"}, {Name: "Mensah Kofi"}})

	assert.ErrorContains(t, err, "name of 2 workers")
}
