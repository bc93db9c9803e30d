package httpapi

import (
	"context"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// ListWorkers implements GET /workers.
func (h *Handler) ListWorkers(ctx context.Context, _ api.ListWorkersRequestObject) (api.ListWorkersResponseObject, error) {
	workers, err := h.service.ListWorkers(ctx, getActor(ctx))
	return api.ListWorkers200JSONResponse{Items: convertList(workers, toWorker)}, err
}

// ListCashBalances implements GET /cash-balances.
func (h *Handler) ListCashBalances(ctx context.Context, _ api.ListCashBalancesRequestObject) (api.ListCashBalancesResponseObject, error) {
	balances, err := h.service.ListCashBalances(ctx, getActor(ctx))
	return api.ListCashBalances200JSONResponse{Items: convertList(balances, toCashBalance)}, err
}

func toWorker(worker domain.WorkerSummary) api.Worker {
	user := toUser(worker.User)
	return api.Worker{
		ID: user.ID, Name: user.Name, Role: user.Role, Status: user.Status, Email: user.Email, Phone: user.Phone,
		LastSyncAt:                worker.User.LastSyncAt,
		DeactivatedAt:             worker.User.DeactivatedAt,
		CollectedThisMonthPesewas: worker.Month.CollectedPesewas(),
		SalesThisMonthCount:       int(worker.Month.SaleCount),
		OnTimeRate:                worker.OnTimeRate,
		OpenTaskCount:             worker.OpenTaskCount,
		OpenAgreementCount:        worker.OpenAgreementCount,
	}
}

func toCashBalance(balance domain.CashBalance) api.CashBalance {
	return api.CashBalance{
		UserID:               balance.User.ID,
		Name:                 balance.User.Name,
		Status:               api.UserStatus(balance.User.Status()),
		LastSyncAt:           balance.User.LastSyncAt,
		CashHeldPesewas:      balance.CashHeldPesewas,
		MomoTodayPesewas:     balance.MomoTodayPesewas,
		MomoThisMonthPesewas: balance.MomoThisMonthPesewas,
	}
}
