package apitest_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

const concurrentExportLimit = 4

var paymentsExport = service.ExportRequest{FileName: "payments.csv"}

// startStalledExports fills every export slot with a client that has stopped reading. disconnect ends those exports.
func (f *saleFixture) startStalledExports(t *testing.T) (disconnect func()) {
	ctx, disconnect := context.WithCancel(t.Context())
	for range concurrentExportLimit {
		reader, writer := io.Pipe()
		context.AfterFunc(ctx, func() { reader.Close() })
		go func() { writer.CloseWithError(f.Service.WriteExport(ctx, f.admin.Actor, paymentsExport, writer)) }()
		_, err := reader.Read(make([]byte, 1))
		require.NoError(t, err)
	}
	return disconnect
}

func TestWriteExport_RefusesWhenNoSlotFreesInTime(t *testing.T) {
	fixture := newSaleFixture(t)
	fixture.startStalledExports(t)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	err := fixture.Service.WriteExport(ctx, fixture.admin.Actor, paymentsExport, io.Discard)

	assert.True(t, domain.HasCode(err, domain.CodeRateLimited), "received %v", err)
}

func TestWriteExport_FailedExportsFreeTheirSlots(t *testing.T) {
	fixture := newSaleFixture(t)
	disconnect := fixture.startStalledExports(t)

	disconnect()

	fixture.admin.Get("/exports/payments.csv").RequireStatus(http.StatusOK)
}
