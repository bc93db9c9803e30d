package importfile

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"kakra/server/internal/domain"
)

const (
	testHeader = "Customer name,Phone,Product,Cash price,Deposit,Markup %,Instalments,Frequency,Sale date,First due date,Paid so far"
	testRow    = "Ama Serwaa,0240000142,Fridge,1200,200,20,6,monthly,10/09/2026,10/10/2026,300"
)

var (
	testCollector = domain.User{ID: uuid.New(), Name: "Kofi Ɔpɔku", Phone: "0200000001"}
	testOptions   = Options{Today: domain.NewDate(2027, time.February, 15), Collectors: []domain.User{testCollector}}
)

func readSample(t *testing.T, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", "import", fileName))
	require.NoError(t, err)
	return string(content)
}

func parseText(t *testing.T, content string) File {
	t.Helper()
	file, err := Parse([]byte(content), testOptions)
	require.NoError(t, err)
	return file
}

func parseValidRows(t *testing.T, content string) []Row {
	t.Helper()
	file := parseText(t, content)
	require.Empty(t, file.Problems)
	return file.Rows
}

func encodeUTF16(t *testing.T, endianness unicode.Endianness, policy unicode.BOMPolicy, text string) string {
	t.Helper()
	encoded, err := unicode.UTF16(endianness, policy).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestParse_ReadsEveryField(t *testing.T) {
	expected := Row{
		Terms: domain.Terms{
			CashPricePesewas: 120_000, DepositPesewas: 20_000, MarkupBasisPoints: 2000, InstalmentCount: 6,
			Frequency: domain.FrequencyMonthly, FirstDueDate: domain.NewDate(2026, time.October, 10),
		},
		CustomerName: "Ama Serwaa", Phone: "0240000142", NationalID: "GHA-000000142-1", Address: "Bantama",
		ProductName: "Fridge", SerialNumber: "007", SaleDate: domain.NewDate(2026, time.September, 10),
		PaidPesewas: 30_000, CollectorID: testCollector.ID,
	}

	actual := parseValidRows(t, testHeader+",Ghana Card,Address,Serial no.,Agent\n"+testRow+",gha0000001421,Bantama,007,opoku kofi")

	assert.Equal(t, []Row{expected}, actual)
}

func TestParse_SavedFormsEqualCleanFile(t *testing.T) {
	clean := readSample(t, "clean.csv")
	header, rows, _ := strings.Cut(clean, "\n")
	expected := parseValidRows(t, clean)
	require.Len(t, expected, 4)

	for name, content := range map[string]string{
		"saved by an office":      readSample(t, "as-saved.csv"),
		"saved by LibreOffice":    readSample(t, "libreoffice.xlsx"),
		"UTF-16 little endian":    encodeUTF16(t, unicode.LittleEndian, unicode.UseBOM, clean),
		"UTF-16 big endian":       encodeUTF16(t, unicode.BigEndian, unicode.UseBOM, clean),
		"CR line endings":         strings.NewReplacer("\r\n", "\r", "\n", "\r").Replace(clean),
		"tab separators":          strings.NewReplacer(", ", ", ", ",", "\t").Replace(clean),
		"spaces after separators": strings.NewReplacer(", ", ", ", ",", ", ").Replace(clean),
		"no-break spaces":         strings.ReplaceAll(clean, " ", "\u00a0"),
		"separator hint":          "sep=,\n" + clean,
		"export details":          "Exported,today\nPhone,0320000140\n\n" + clean,
		"totals row":              clean + "Total,,,,,16350.00,3100.00,,,,,,4850.00\n",
		"note in an extra column": strings.TrimSpace(header) + ",Notes\n" + rows + ",,,,,,,,,,,,,Checked by Ama\n",
		"repeated header":         header + "\n" + header + "\n" + rows,
		"units in the header":     strings.Replace(clean, "Cash price,Deposit", "CASH PRICE (GH₵),Deposit GHS", 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, parseValidRows(t, content))
		})
	}
}

func TestParse_ReportsProblemByRowAndColumn(t *testing.T) {
	for _, testCase := range []struct{ name, old, new, expectedColumn, expectedMessage string }{
		{"empty name", "Ama Serwaa", "", "Customer name", "Customer name is empty"},
		{"letters lost in Excel", "Ama Serwaa", "Efua ?p?ku", "Customer name", "in place of a letter"},
		{"long name", "Ama Serwaa", strings.Repeat("Ɛ", 101), "Customer name", "over 100 characters"},
		{"lookup error", "Fridge", "#N/A", "Product", "spreadsheet error"},
		{"short phone", "0240000142", "02400", "Phone", "“02400” is not a phone number"},
		{"phone in exponent form", "0240000142", "2.33E+11", "Phone", "lost digits"},
		{"deposit above the price", ",200,", ",1300,", "Deposit", "more than the cash price of GHS 1,200.00"},
		{"instalment under a pesewa", "1200,200,20,6", "0.02,0,0,6", "Instalments", "under GHS 0.01"},
		{"105 instalments", ",6,", ",105,", "Instalments", "from 1 to 104"},
		{"unknown frequency", "monthly", "fortnightly", "Frequency", "weekly or monthly"},
		{"future sale", "10/09/2026", "10/09/2027", "Sale date", "in the future"},
		{"due before the sale", "10/10/2026", "10/08/2026", "First due date", "before the sale"},
		{"paid above the instalments", ",300", ",1400", "Paid so far", "Leave the deposit out"},
		{"heading between rows", testRow, "TAFO BRANCH", "", "remove it if it is a heading"},
		{"unquoted thousands comma", ",300", ",1,100.00", "", "more values than there are columns"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			invalidRow := strings.Replace(testRow, testCase.old, testCase.new, 1)

			actual := parseText(t, testHeader+"\n"+testRow+"\n\n"+invalidRow).Problems

			require.Len(t, actual, 1)
			assert.Equal(t, 4, actual[0].Row)
			assert.Equal(t, testCase.expectedColumn, actual[0].Column)
			assert.Contains(t, actual[0].Message, testCase.expectedMessage)
		})
	}
}

func TestParse_ReportsProblemOfHeader(t *testing.T) {
	for _, testCase := range []struct{ name, content, expectedCode, expectedColumn string }{
		{"unknown title", strings.Replace(testHeader, "Paid so far", "Received", 1) + "\n" + testRow, CodeMissingColumn, "Paid so far"},
		{"two synonyms", strings.Replace(testHeader, "Phone", "Tel,Mobile", 1), CodeAmbiguousColumn, "Phone"},
		{"no rows", testHeader, CodeNoRows, ""},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := parseText(t, testCase.content).Problems

			require.Len(t, actual, 1)
			assert.Equal(t, testCase.expectedCode, actual[0].Code)
			assert.Equal(t, testCase.expectedColumn, actual[0].Column)
		})
	}
}

func TestParse_TemplateTitleOutranksSynonym(t *testing.T) {
	actual := parseValidRows(t, "Price,"+testHeader+"\n1400,"+testRow)

	assert.Equal(t, int64(120_000), actual[0].CashPricePesewas)
}

func TestParse_ReportsUnknownCollector(t *testing.T) {
	actual := parseText(t, testHeader+",Collector\n"+testRow+",Esi").Problems

	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Message, "“Esi” is not an active worker")
}

func TestParse_RefusesFile(t *testing.T) {
	for _, testCase := range []struct {
		name, content, expectedMessage string
		expectedCode                   domain.ErrorCode
	}{
		{"empty", "", "is empty", domain.CodeUnreadableFile},
		{"Windows-1252", testHeader + "\nRen\xe9e", "Line 2 has characters that are not UTF-8", domain.CodeUnreadableFile},
		{"UTF-16 without a mark", encodeUTF16(t, unicode.LittleEndian, unicode.IgnoreBOM, testHeader), "not UTF-8", domain.CodeUnreadableFile},
		{"unclosed quote", testHeader + "\n\"" + testRow + "\n" + testRow, "Line 2 has a quotation mark", domain.CodeUnreadableFile},
		{"no header", testRow, "No row of column names", domain.CodeUnreadableFile},
		{"xls", "\xd0\xcf\x11\xe0\xa1\xb1", "old Excel file", domain.CodeUnreadableFile},
		{"truncated workbook", readSample(t, "libreoffice.xlsx")[:2000], "damaged", domain.CodeUnreadableFile},
		{"10,001 rows", testHeader + strings.Repeat("\n"+testRow, MaxRowCount+1), "over 10,000 rows", domain.CodeTooLarge},
		{"501 CSV columns", strings.Repeat("a,", 500) + "a", "Row 1 has over 500 columns", domain.CodeTooLarge},
		{"over 10 MB", strings.Repeat(" ", MaxFileBytes+1), "over 10 MB", domain.CodeTooLarge},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := Parse([]byte(testCase.content), testOptions)

			require.ErrorContains(t, err, testCase.expectedMessage)
			assert.True(t, domain.HasCode(err, testCase.expectedCode))
		})
	}
}
