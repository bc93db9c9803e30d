package apitest_test

import (
	"math"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/apitest"
	"kakra/server/internal/spreadsheet"
)

// readExport returns each row below the header, by column title.
func readExport(t *testing.T, client *apitest.Client, path string) []map[string]string {
	t.Helper()
	response := client.Get("/exports/" + path)
	response.RequireStatus(http.StatusOK)
	sheets, err := spreadsheet.Read(response.Body)
	require.NoError(t, err)

	var titles []string
	var records []map[string]string
	for row, err := range sheets[0].Rows {
		require.NoError(t, err)
		if titles == nil {
			titles = row.Cells
			continue
		}
		record := map[string]string{}
		for index, cell := range row.Cells {
			record[titles[index]] = cell
		}
		records = append(records, record)
	}
	return records
}

func sumExportColumn(t *testing.T, records []map[string]string, title string) (pesewas int64) {
	t.Helper()
	for _, record := range records {
		cedis, err := strconv.ParseFloat(record[title], 64)
		require.NoError(t, err)
		pesewas += int64(math.Round(cedis * 100))
	}
	return pesewas
}

// newExportFixture adds imported, cancelled and overdue agreements, a voided payment and one of the month before.
func newExportFixture(t *testing.T) *saleFixture {
	t.Helper()
	fixture := newSaleFixture(t)
	importFile(t, fixture.admin, readImportSample(t, "clean.csv"))
	fixture.pushPayment(1000)
	fixture.setDate(time.March, 20)
	fixture.pushPayment(12_345)
	fixture.voidPayment(fixture.pushPayment(5000)).RequireStatus(http.StatusNoContent)
	running := fixture.newSale()
	fixture.worker.PushAccepted(running, fixture.NewPayment(running.RecordID, 705).With(apitest.Object{"method": "momo"}))
	fixture.cancelSale(apitest.Object{"reason": "Returned"}).RequireStatus(http.StatusNoContent)
	return fixture
}

func TestExportFile_TotalsEqualTheDashboard(t *testing.T) {
	t.Parallel()
	admin := newExportFixture(t).admin
	expected := getFirmAnalytics(admin)
	require.Equal(t, int64(13_050), expected.CollectedThisMonthPesewas)

	for _, extension := range []string{".csv", ".xlsx"} {
		payments := readExport(t, admin, "payments"+extension+"?from=2027-03-01&to=2027-03-31")
		assert.Equal(t, expected.CollectedThisMonthPesewas, sumExportColumn(t, payments, "Collected"))

		summary := readExport(t, admin, "month-summary"+extension)
		assert.Equal(t, expected.CollectedThisMonthPesewas, sumExportColumn(t, summary[len(summary)-1:], "Collected"))

		for _, name := range []string{"agreements", "customers"} {
			records := readExport(t, admin, name+extension)
			assert.Equal(t, expected.OutstandingPesewas, sumExportColumn(t, records, "Outstanding"), name)
			assert.Equal(t, expected.ArrearsPesewas, sumExportColumn(t, records, "Overdue"), name)
		}
	}
}

func TestExportFile_ListsVoidedPaymentWithItsReason(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	payment := fixture.newPayment(30_000).With(apitest.Object{"method": "momo", "reference": "00123"})
	fixture.worker.PushAccepted(payment)
	fixture.voidPayment(payment).RequireStatus(http.StatusNoContent)
	expected := map[string]string{
		"Date": "2027-02-15", "Receipt": "KM202702150001", "Customer": "Akosua Boateng", "Phone": "0241234567",
		"Agreement": strings.ToUpper(fixture.sale.RecordID.String()[28:]), "Product": "Fridge", "Agent": "Kofi Mensah",
		"Amount": "300.00", "Method": "momo", "Reference": "00123",
		"Voided on": "2027-02-15", "Void reason": "Entered twice", "Collected": "0.00",
	}

	actual := readExport(t, fixture.admin, "payments.csv")

	assert.Equal(t, []map[string]string{expected}, actual)
}

func TestExportFile_AgreementsImportAgainAsAlreadyPresent(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := importFile(t, fixture.admin, string(fixture.admin.Get("/exports/agreements.xlsx").Body))

	assert.Empty(t, actual.Errors)
	assert.Equal(t, 1, actual.SkippedCount)
}

func TestExportFile_LeavesOutOtherFirms(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)
	fixture.pushPayment(30_000)
	otherAdmin := fixture.CreateFirm().Admin

	for _, fileName := range []string{"payments.csv", "agreements.csv", "customers.csv"} {
		assert.Empty(t, readExport(t, otherAdmin, fileName), fileName)
	}
}

func TestExportFile_WritesAuditEntry(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	readExport(t, fixture.admin, "customers.xlsx")

	actual := fixture.listAuditEntries()[0]
	assert.EqualValues(t, "data_exported", actual.Action)
	assert.Equal(t, "customers.xlsx", actual.SubjectName)
}

func TestExportFile_RejectsInvalidParameter(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	for path, expected := range map[string]string{
		"users.csv": "fileName", "payments.pdf": "fileName",
		"payments.csv?from=2027-02-02&to=2027-02-01": "from", "month-summary.csv?month=2027-13": "month",
	} {
		actual := admin.Get("/exports/"+path).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, expected, *actual.Field, path)
	}
}
