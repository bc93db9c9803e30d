package importfile

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/domain"
)

func createTestPlanner() *Planner {
	return NewPlanner(domain.Actor{UserID: uuid.New()}, time.Now(), domain.DefaultGraceDays)
}

func createTestRow(t *testing.T) Row {
	t.Helper()
	return parseValidRows(t, testHeader+"\n"+testRow)[0]
}

func TestBuildPlan_MatchesExistingCustomer(t *testing.T) {
	for name, testCase := range map[string]struct {
		existing                 domain.CustomerDetails
		expectedNewCustomerCount int
	}{
		"same phone, name in another order": {domain.CustomerDetails{Phone: "0240000142", FullName: "SERWAA, Ama"}, 0},
		"same phone and national ID":        {domain.CustomerDetails{Phone: "0240000142", FullName: "Maame", NationalID: "V1"}, 0},
		"relative who shares the phone":     {domain.CustomerDetails{Phone: "0240000142", FullName: "Yaw Serwaa"}, 1},
		"namesake with another phone":       {domain.CustomerDetails{Phone: "0240000999", FullName: "Ama Serwaa"}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			planner := createTestPlanner()
			planner.AddCustomer(domain.Customer{ID: uuid.New(), CustomerDetails: testCase.existing})
			row := createTestRow(t)
			row.NationalID = "V1"

			actual := planner.BuildPlan([]Row{row})

			assert.Len(t, actual.Customers, testCase.expectedNewCustomerCount)
		})
	}
}

func TestBuildPlan_NewCustomerTakesDetailsFromAnyRow(t *testing.T) {
	withoutAddress, withAddress := createTestRow(t), createTestRow(t)
	withAddress.Address = "Bantama"

	actual := createTestPlanner().BuildPlan([]Row{withoutAddress, withAddress}).Customers

	require.Len(t, actual, 1)
	assert.Equal(t, "Bantama", actual[0].AddressText)
}

func TestBuildPlan_NewProductHasPriceOfLatestSale(t *testing.T) {
	earlier, later := createTestRow(t), createTestRow(t)
	later.ProductName, later.CashPricePesewas, later.SaleDate = "FRIDGE", 150_000, earlier.SaleDate.AddDays(1)

	actual := createTestPlanner().BuildPlan([]Row{earlier, later}).Products

	require.Len(t, actual, 1)
	assert.Equal(t, int64(150_000), actual[0].CashPricePesewas)
}

func TestBuildPlan_SkipsOnlyAsManyEqualRowsAsTheFirmHas(t *testing.T) {
	row := createTestRow(t)
	planner := createTestPlanner()
	planner.AddAgreement(&domain.Agreement{Terms: row.Terms, ProductName: row.ProductName, SaleDate: row.SaleDate}, row.Phone)

	actual := planner.BuildPlan([]Row{row, row, row})

	assert.Equal(t, 1, actual.SkippedCount)
	assert.Len(t, actual.Agreements, 2)
}
