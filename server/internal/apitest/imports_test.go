package apitest_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
	"kakra/server/internal/importfile"
)

const (
	importHeader = "Customer name,Phone,Product,Cash price,Deposit,Markup %,Instalments,Frequency,Sale date,First due date,Paid so far"
	importRow    = "Ama Serwaa,0240000142,Fridge,1200,200,20,6,monthly,10/09/2026,10/10/2026,300"
)

var sampleImportResult = api.ImportResult{
	CreatedCount: 4, NewCustomerCount: 3, NewProductCount: 4, Errors: []api.ImportError{},
	TotalPayablePesewas: 1_994_250, PaidPesewas: 795_000, BalancePesewas: 1_199_250,
}

func readImportSample(t *testing.T, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", "import", fileName))
	require.NoError(t, err)
	return string(content)
}

func postImport(t *testing.T, client *apitest.Client, query, content string) *apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "book.csv")
	require.NoError(t, err)
	_, err = part.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return client.Send(http.MethodPost, "/imports"+query, form.FormDataContentType(), body.Bytes())
}

func importFile(t *testing.T, client *apitest.Client, content string) api.ImportResult {
	t.Helper()
	return apitest.Decode[api.ImportResult](postImport(t, client, "", content))
}

func getFirmAnalytics(client *apitest.Client) api.Analytics {
	return apitest.Decode[api.Analytics](client.Get("/analytics"))
}

func TestImportAgreements_EverySampleCreatesTheSameRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := []string{
		"Yaw Boateng 0500000127 Motorbike 125cc 8160.00", "Ama Serwaa 0240000142 Double-door fridge 900.00",
		"Efua Ɔpɔku 0270000109 43-inch television 2530.00", "Ama Serwaa 0240000142 Table-top gas cooker 402.50",
	}

	for _, fileName := range []string{"clean.csv", "as-saved.csv", "libreoffice.xlsx"} {
		admin := server.CreateFirm().Admin
		assert.Equal(t, sampleImportResult, importFile(t, admin, readImportSample(t, fileName)), fileName)

		var actual []string
		for _, row := range readExport(t, admin, "agreements.csv") {
			actual = append(actual, strings.Join([]string{row["Customer name"], row["Phone"], row["Product"], row["Outstanding"]}, " "))
		}
		assert.Equal(t, expected, actual, fileName)
	}
}

func TestImportAgreements_DryRunCountsAndCreatesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	actual := apitest.Decode[api.ImportResult](postImport(t, admin, "?dryRun=true", readImportSample(t, "clean.csv")))

	assert.Equal(t, sampleImportResult, actual)
	assert.Zero(t, getFirmAnalytics(admin).AgreementCount)
}

func TestImportAgreements_OneInvalidRowImportsNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin
	expected := []api.ImportError{{
		Row: 3, Column: "Frequency", Code: "invalid_value", Message: "“daily” is not a frequency. Enter weekly or monthly.",
	}}

	actual := importFile(t, admin, importHeader+"\n"+importRow+"\n"+strings.Replace(importRow, "monthly", "daily", 1))

	assert.Equal(t, expected, actual.Errors)
	assert.Zero(t, getFirmAnalytics(admin).AgreementCount)
}

func TestImportAgreements_ListsTheFirst200Errors(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	actual := importFile(t, admin, importHeader+strings.Repeat("\n"+strings.Replace(importRow, "monthly", "daily", 1), 250))

	assert.Equal(t, 250, actual.ErrorCount)
	assert.Len(t, actual.Errors, 200)
}

func TestImportAgreements_ConcurrentRepeatsCreateEachRowOnce(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	var group sync.WaitGroup
	for _, fileName := range []string{"clean.csv", "clean.csv", "as-saved.csv", "libreoffice.xlsx"} {
		group.Go(func() { importFile(t, admin, readImportSample(t, fileName)) })
	}
	group.Wait()

	assert.Equal(t, 4, getFirmAnalytics(admin).AgreementCount)
}

func TestImportAgreements_RepeatAfterPhoneEditCreatesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateFirm().Admin
	importFile(t, admin, importHeader+"\n"+importRow)
	customer := apitest.Item{Entity: "customer", RecordID: (*admin.Pull("").Changes.Customers)[0].ID}
	admin.PushAccepted(server.NewUpdate(customer, apitest.Object{"phone": "0550000001"}))

	actual := importFile(t, admin, importHeader+"\n"+importRow)

	assert.Equal(t, api.ImportResult{SkippedCount: 1, Errors: []api.ImportError{}}, actual)
}

func TestImportAgreements_SkipsSaleAlreadyEnteredInTheApp(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	actual := importFile(t, fixture.admin, importHeader+"\nAkosua Boateng,0241234567,fridge,1200,200,20,6,monthly,15/02/2027,15/03/2027,0")

	assert.Equal(t, 1, actual.SkippedCount)
}

func TestImportAgreements_OpeningAmountsAreNeitherCollectedNorCashHeld(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	importFile(t, fixture.admin, importHeader+"\nAma Serwaa,0240000142,Fridge,1200,200,20,6,monthly,15/02/2027,15/03/2027,300")

	actual := getFirmAnalytics(fixture.admin)
	assert.Equal(t, int64(120_000+90_000), actual.OutstandingPesewas)
	assert.Zero(t, actual.CollectedThisMonthPesewas)
	assert.Zero(t, *fixture.admin.Pull("").Changes.CashHeldPesewas)
}

func TestImportAgreements_CollectorIsTheNamedWorkerOrTheImporter(t *testing.T) {
	t.Parallel()
	firm := apitest.NewServer(t).CreateFirm()
	firm.AddWorker("Kofi Mensah")

	importFile(t, firm.Admin, importHeader+",Collector\n"+importRow+",KOFI MENSAH\n"+importRow+",")

	rows := readExport(t, firm.Admin, "agreements.csv")
	assert.ElementsMatch(t, []string{"Kofi Mensah", "Ama Owusu"}, []string{rows[0]["Collector"], rows[1]["Collector"]})
}

func TestImportAgreements_WritesAuditEntry(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	importFile(t, fixture.admin, importHeader+"\n"+importRow)

	actual := fixture.listAuditEntries()[0]
	assert.EqualValues(t, "agreements_imported", actual.Action)
	assert.Equal(t, "book.csv", actual.SubjectName)
}

func TestImportAgreements_AcceptsTheLargestRowCount(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin
	lines := []string{importHeader}
	for index := range importfile.MaxRowCount {
		lines = append(lines, strings.Replace(importRow, "0240000142", fmt.Sprintf("024%07d", index), 1))
	}

	importFile(t, admin, strings.Join(lines, "\n"))

	assert.Len(t, readExport(t, admin, "agreements.csv"), importfile.MaxRowCount)
}

func TestImportAgreements_RefusesRequest(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	postImport(t, admin, "", strings.Repeat("x", importfile.MaxFileBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	postImport(t, admin, "", "Ren\xe9e").RequireError(http.StatusBadRequest, "unreadable_file")
	admin.Send(http.MethodPost, "/imports", "multipart/form-data; boundary=x", []byte("--x--\r\n")).
		RequireError(http.StatusBadRequest, "validation_failed")
}

func TestGetImportTemplate_HasEveryRequiredColumn(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	actual := importFile(t, admin, string(admin.Get("/imports/template").Body)).Errors

	require.Len(t, actual, 1)
	assert.Equal(t, importfile.CodeNoRows, actual[0].Code)
}

func TestImportAgreements_RefusesEmptyDryRun(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateFirm().Admin

	postImport(t, admin, "?dryRun=", importHeader+"\n"+importRow).RequireError(http.StatusBadRequest, "validation_failed")
}
