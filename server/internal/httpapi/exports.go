package httpapi

import (
	"context"
	"mime"
	"net/http"

	"kakra/server/api"
	"kakra/server/internal/service"
)

// exportResponse writes straight to the connection; the generated response types need a finished io.Reader.
type exportResponse func(w http.ResponseWriter) error

// VisitExportFileResponse implements api.ExportFileResponseObject.
func (write exportResponse) VisitExportFileResponse(w http.ResponseWriter) error {
	return write(w)
}

// ExportFile implements GET /exports/{fileName}.
func (h *Handler) ExportFile(ctx context.Context, request api.ExportFileRequestObject) (api.ExportFileResponseObject, error) {
	export := service.ExportRequest{
		FileName: string(request.FileName),
		From:     fromOptionalDate(request.Params.From),
		To:       fromOptionalDate(request.Params.To),
		Month:    getValue(request.Params.Month),
	}
	return exportResponse(func(w http.ResponseWriter) error {
		w.Header().Set("Content-Type", export.Format().MediaType())
		w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": export.FileName}))
		return h.service.WriteExport(ctx, getActor(ctx), export, w)
	}), nil
}
