package service

import (
	"context"
	"io"
	"strings"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/exportfile"
	"kakra/server/internal/postgres"
	"kakra/server/internal/spreadsheet"
)

const monthSummaryExport = "month-summary"

// ExportRequest names an export and its period. From and To apply to payments, and Month to the month summary.
type ExportRequest struct {
	// FileName is the export's name and format, such as payments.csv.
	FileName string
	From, To *domain.Date
	Month    string
}

// Format returns the format that FileName asks for.
func (r ExportRequest) Format() spreadsheet.Format {
	_, extension, _ := strings.Cut(r.FileName, ".")
	return spreadsheet.Format(extension)
}

// tableSource is what the table of an export is built from.
type tableSource struct {
	tx        *postgres.Tx
	request   ExportRequest
	today     domain.Date
	userNames map[uuid.UUID]string
}

type tableBuilder func(tableSource) (spreadsheet.Table, error)

var tableBuilders = map[string]tableBuilder{
	"payments":   buildPaymentsTable,
	"agreements": buildAgreementsTable,
	"customers":  buildCustomersTable,
}

// WriteExport streams an export to output from one snapshot. The audit entry is committed before the first byte.
func (s *Service) WriteExport(ctx context.Context, actor domain.Actor, request ExportRequest, output io.Writer) error {
	name, _, _ := strings.Cut(request.FileName, ".")
	buildTable, isRecordExport := tableBuilders[name]
	if !request.Format().IsValid() || (!isRecordExport && name != monthSummaryExport) {
		return domain.NewValidationError("fileName", "fileName must be payments, agreements, customers or month-summary, with .csv or .xlsx")
	}
	if request.From != nil && request.To != nil && *request.From > *request.To {
		return domain.NewValidationError("from", "from must not be after to, received %s and %s", request.From, request.To)
	}
	if !isRecordExport {
		return s.writeMonthSummary(ctx, actor, request, output)
	}

	return runFileJob(ctx, s.exportSlots, func() error { return s.writeRecords(ctx, actor, request, buildTable, output) })
}

func (s *Service) writeRecords(ctx context.Context, actor domain.Actor, request ExportRequest, buildTable tableBuilder, output io.Writer) error {
	if err := s.auditExport(ctx, actor, request); err != nil {
		return err
	}
	return s.read(ctx, actor, func(tx *postgres.Tx) error {
		userNames, err := getUserNames(tx)
		if err != nil {
			return err
		}
		table, err := buildTable(tableSource{tx: tx, request: request, today: domain.DateOf(s.now()), userNames: userNames})
		if err != nil {
			return err
		}
		return spreadsheet.Write(output, request.Format(), table)
	})
}

func (s *Service) writeMonthSummary(ctx context.Context, actor domain.Actor, request ExportRequest, output io.Writer) error {
	summary, err := s.GetMonthSummary(ctx, actor, request.Month)
	if err != nil {
		return err
	}
	request.From, request.To = &summary.Month.From, &summary.Month.To
	if err := s.auditExport(ctx, actor, request); err != nil {
		return err
	}
	return spreadsheet.Write(output, request.Format(), exportfile.BuildMonthSummary(summary))
}

func (s *Service) auditExport(ctx context.Context, actor domain.Actor, request ExportRequest) error {
	var changes domain.AuditChanges
	if request.From != nil {
		changes = changes.Add("from", *request.From)
	}
	if request.To != nil {
		changes = changes.Add("to", *request.To)
	}
	return s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		return tx.InsertAuditEntries(domain.NewAuditEntry(actor, domain.AuditDataExported, uuid.Nil, request.FileName, changes, s.now()))
	})
}

func buildPaymentsTable(source tableSource) (spreadsheet.Table, error) {
	productNames := map[uuid.UUID]string{}
	for agreement, err := range source.tx.IterateAgreements() {
		if err != nil {
			return spreadsheet.Table{}, err
		}
		productNames[agreement.ID] = agreement.ProductName
	}
	lookup, err := source.loadLookup()
	return exportfile.BuildPayments(source.tx.IteratePayments(source.request.From, source.request.To), productNames, lookup), err
}

func buildAgreementsTable(source tableSource) (spreadsheet.Table, error) {
	lookup, err := source.loadLookup()
	return exportfile.BuildAgreements(source.tx.IterateAgreements(), lookup, source.today), err
}

func buildCustomersTable(source tableSource) (spreadsheet.Table, error) {
	totals, err := exportfile.SumCustomerTotals(source.tx.IterateAgreements(), source.today)
	return exportfile.BuildCustomers(source.tx.IterateCustomers(), totals, source.userNames), err
}

func (s tableSource) loadLookup() (exportfile.Lookup, error) {
	lookup := exportfile.Lookup{UserNames: s.userNames, Customers: map[uuid.UUID]domain.CustomerDetails{}}
	for customer, err := range s.tx.IterateCustomers() {
		if err != nil {
			return lookup, err
		}
		lookup.Customers[customer.ID] = domain.CustomerDetails{FullName: customer.FullName, Phone: customer.Phone}
	}
	return lookup, nil
}
