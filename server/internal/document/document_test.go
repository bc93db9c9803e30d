package document

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"io"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"kakra/server/internal/domain"
)

var (
	testDate = domain.NewDate(2027, time.February, 15)
	testFirm = domain.Firm{Name: "Adom Appliances", Phone: "0320000140", Address: "Adum, Kumasi", NoticeText: "Pay in GH₵ only."}

	streamPattern    = regexp.MustCompile(`(?s)>>\nstream\n(.*?)\nendstream`)
	shownTextPattern = regexp.MustCompile(`(?s)Td \(((?:\\.|[^\\)])*)\) ?Tj`)
	textUnescaper    = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// extractLines returns the text that the pages draw, which fpdf writes as UTF-16 strings.
func extractLines(t *testing.T, pdf []byte) []string {
	t.Helper()
	var lines []string
	for _, stream := range streamPattern.FindAllSubmatch(pdf, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(stream[1]))
		if err != nil {
			continue
		}
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		for _, match := range shownTextPattern.FindAllSubmatch(content, -1) {
			line, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().String(textUnescaper.Replace(string(match[1])))
			require.NoError(t, err)
			lines = append(lines, line)
		}
	}
	return lines
}

func createTestCustomer(name string) domain.Customer {
	return domain.Customer{CustomerDetails: domain.CustomerDetails{FullName: name, Phone: "0240000142"}}
}

func createTestAgreement(instalmentCount int, payments ...domain.Payment) *domain.Agreement {
	agreement := &domain.Agreement{
		ID: uuid.New(), ProductName: "Fridge", SaleDate: testDate.AddDays(-30),
		Terms: domain.Terms{
			CashPricePesewas: 120_000, DepositPesewas: 20_000, MarkupBasisPoints: 2000,
			InstalmentCount: instalmentCount, Frequency: domain.FrequencyWeekly, FirstDueDate: testDate.AddDays(-14),
		},
	}
	agreement.Ledger = domain.ComputeLedger(agreement, payments, domain.DefaultGraceDays)
	return agreement
}

func renderAgreementLines(t *testing.T, customer domain.Customer, agreement *domain.Agreement) []string {
	t.Helper()
	pdf, err := RenderAgreement(testFirm, customer, agreement)
	require.NoError(t, err)
	return extractLines(t, pdf)
}

func renderStatementLines(t *testing.T, histories ...AgreementHistory) []string {
	t.Helper()
	pdf, err := RenderStatement(testFirm, createTestCustomer("Ama Serwaa"), histories, testDate)
	require.NoError(t, err)
	return extractLines(t, pdf)
}

func TestRenderAgreement_StatesPartiesGoodsPricesAndNotice(t *testing.T) {
	agreement := createTestAgreement(6)
	agreement.SerialNumber, agreement.GuarantorName = "SN-007", "Yaw Boateng"
	expected := []string{
		"Adom Appliances", "Ɛsi Ɔpɔku Ŋmɛtɛ", "Yaw Boateng", "Fridge", "Serial number SN-007",
		"GHS 1,200.00", "GHS 200.00", "GHS 1,400.00", "Pay in GH₵ only.",
	}

	actual := renderAgreementLines(t, createTestCustomer("Ɛsi Ɔpɔku Ŋmɛtɛ"), agreement)

	assert.Subset(t, actual, expected)
}

func TestRenderAgreement_ListsEveryInstalment(t *testing.T) {
	for _, instalmentCount := range []int{1, 5, 13, 37, 104} {
		agreement := createTestAgreement(instalmentCount)

		actual := strings.Join(renderAgreementLines(t, createTestCustomer("Ama Serwaa"), agreement), "|")

		for _, instalment := range agreement.ListInstalments(testDate) {
			expected := fmt.Sprintf("|%d|%s|%s|", instalment.Seq, instalment.DueDate.Format(), domain.FormatAmount(instalment.AmountDuePesewas))
			require.Equal(t, 1, strings.Count(actual, expected), expected)
		}
	}
}

func TestRenderAgreement_ReplacesCharactersThatTheFontLacks(t *testing.T) {
	for name, expected := range map[string]string{"Ama Serwaa 👩‍🔧": "Ama Serwaa", "Ama 王": "Ama □", "Ama\t(Maame)\x00": "Ama (Maame)"} {
		actual := renderAgreementLines(t, createTestCustomer(name), createTestAgreement(6))

		assert.Contains(t, actual, expected)
	}
}

func TestRenderAgreement_SaysWhenTheDepositCoversThePrice(t *testing.T) {
	agreement := createTestAgreement(6)
	agreement.DepositPesewas = agreement.CashPricePesewas

	actual := renderAgreementLines(t, createTestCustomer("Ama Serwaa"), agreement)

	assert.Contains(t, actual, "The deposit covers the whole price, so there are no instalments.")
}

func TestRenderStatement_VoidedPaymentLeavesTheBalance(t *testing.T) {
	payments := []domain.Payment{
		{CountedDate: testDate, Method: domain.MethodCash, ReceiptNo: "R1", AmountPesewas: 30_000},
		{CountedDate: testDate, Method: domain.MethodCash, ReceiptNo: "R2", AmountPesewas: 5000, VoidedAt: new(testDate.Time())},
	}

	actual := strings.Join(renderStatementLines(t, AgreementHistory{createTestAgreement(6, payments...), payments}), "|")

	assert.Contains(t, actual, "Cash|R1|300.00|900.00|15 Feb 2027|Cash  ·  voided|R2|50.00|900.00")
}

func TestRenderStatement_TotalsLeaveOutCancelledAgreement(t *testing.T) {
	cancelled := createTestAgreement(6)
	cancelled.CancelledAt, cancelled.CancelOutcome = new(testDate.Time()), domain.CancelReturned

	actual := strings.Join(renderStatementLines(t, AgreementHistory{Agreement: createTestAgreement(6)}, AgreementHistory{Agreement: cancelled}), "|")

	assert.Contains(t, actual, "Paid so far|GHS 200.00|Overdue|GHS 400.00|Balance|GHS 1,200.00")
}
