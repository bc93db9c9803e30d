package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"kakra/server/api"
	"kakra/server/internal/domain"
	"kakra/server/internal/importfile"
	"kakra/server/internal/service"
	"kakra/server/internal/spreadsheet"
)

const (
	maxImportErrorCount = 200
	maxFileNameLength   = 100
)

// ImportAgreements implements POST /imports.
func (h *Handler) ImportAgreements(ctx context.Context, request api.ImportAgreementsRequestObject) (api.ImportAgreementsResponseObject, error) {
	fileName, content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.service.ImportAgreements(ctx, getActor(ctx), service.ImportRequest{
		FileName: fileName, Content: content, IsDryRun: getValue(request.Params.DryRun),
	})
	if err != nil {
		return nil, err
	}
	return api.ImportAgreements200JSONResponse(toImportResult(result)), nil
}

// GetImportTemplate implements GET /imports/template.
func (h *Handler) GetImportTemplate(context.Context, api.GetImportTemplateRequestObject) (api.GetImportTemplateResponseObject, error) {
	var content bytes.Buffer
	if err := spreadsheet.Write(&content, spreadsheet.FormatXLSX, importfile.BuildTemplate()); err != nil {
		return nil, err
	}
	return api.GetImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: &content}, nil
}

// readFilePart keeps the upload in memory, so that customers' details never reach the disk.
func readFilePart(form *multipart.Reader) (fileName string, content []byte, err error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return "", nil, toUploadError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		// One byte over the limit is enough for the parser to refuse the file.
		if content, err = io.ReadAll(io.LimitReader(part, importfile.MaxFileBytes+1)); err != nil {
			return "", nil, toUploadError(err)
		}
		nameCharacters := []rune(domain.CleanText(part.FileName()))
		return string(nameCharacters[:min(len(nameCharacters), maxFileNameLength)]), content, nil
	}
}

func toUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return domain.NewValidationError("file", "the multipart body must hold a complete part named file")
}

func toImportResult(result service.ImportResult) api.ImportResult {
	importErrors := make([]api.ImportError, min(len(result.Problems), maxImportErrorCount))
	for index := range importErrors {
		problem := result.Problems[index]
		importErrors[index] = api.ImportError{Row: problem.Row, Column: problem.Column, Code: problem.Code, Message: problem.Message}
	}
	plan, totals := result.Plan, result.Plan.SumTotals()
	return api.ImportResult{
		CreatedCount: len(plan.Agreements), SkippedCount: plan.SkippedCount,
		NewCustomerCount: len(plan.Customers), NewProductCount: len(plan.Products),
		TotalPayablePesewas: totals.TotalPayablePesewas, PaidPesewas: totals.PaidPesewas, BalancePesewas: totals.BalancePesewas,
		ErrorCount: len(result.Problems), Errors: importErrors,
	}
}
