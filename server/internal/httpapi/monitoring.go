package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements GET /healthz.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.service.CheckReadiness(ctx); err != nil {
		return nil, errors.Join(domain.NewError(domain.CodeUnavailable, "PostgreSQL is unreachable"), err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}

// logRequests logs the route pattern and not the URL, and an error's text only for a server failure,
// since a URL or a validation message can quote what a user typed.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		defer func() {
			level := slog.LevelInfo
			attributes := []any{"route", getRoute(c), "status", c.Writer.Status(), "durationMs", time.Since(startTime).Milliseconds()}
			if user, ok := c.Value(userKey).(domain.User); ok {
				attributes = append(attributes, "firmId", user.FirmID, "userId", user.ID)
			}
			if lastError := c.Errors.Last(); lastError != nil {
				code := toClientError(lastError.Err).Code
				attributes = append(attributes, "code", code)
				if statusByCode[code] >= http.StatusInternalServerError && c.Writer.Status() != statusClientClosedRequest {
					level, attributes = slog.LevelError, append(attributes, "error", lastError.Err)
				}
			}
			logger.Log(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

func measureRequests(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kakra_http_request_duration_seconds",
		Help: "The duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		durations.WithLabelValues(getRoute(c), strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
	}
}

func newLiveConnectionGauge(metrics prometheus.Registerer) prometheus.Gauge {
	return promauto.With(metrics).NewGauge(prometheus.GaugeOpts{
		Name: "kakra_live_connections",
		Help: "The number of open /live connections.",
	})
}

// recoverPanics replaces gin.Recovery, which logs request headers and swallows http.ErrAbortHandler.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
