// Package httpapi serves the routes of api/openapi.yaml. A handler decodes, calls the service and encodes.
package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"kakra/server/api"
	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// Options are the dependencies of the router.
type Options struct {
	Service *service.Service
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies []string
	// Shutdown closes the /live connections when it is closed. http.Server.Shutdown does not track them.
	Shutdown <-chan struct{}
}

// Handler implements the generated interface.
type Handler struct {
	service         *service.Service
	shutdown        <-chan struct{}
	liveConnections prometheus.Gauge
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the public port.
func NewRouter(options Options) (http.Handler, error) {
	accessByRoute, err := api.LoadRouteAccess()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, err
	}

	handler := &Handler{
		service:         options.Service,
		shutdown:        options.Shutdown,
		liveConnections: newLiveConnectionGauge(options.Metrics),
	}
	engine.NoRoute(func(c *gin.Context) {
		writeError(c, domain.NewError(domain.CodeNotFound, "the method and path match no route"))
	})
	engine.Use(logRequests(options.Logger), measureRequests(options.Metrics), recoverPanics)
	routes := engine.Group("", forbidCaching, handler.authorize(accessByRoute), limitBody, dropEmptyFilters, handler.recordSync)

	strictHandler := api.NewStrictHandlerWithOptions(handler, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, err error) { writeError(c, toRequestError(err)) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			writeError(c, domain.NewError(domain.CodeValidationFailed, "%s", err))
		},
	})

	return compressResponses(engine)
}

// forbidCaching keeps responses out of the phone's HTTP cache, which is not encrypted.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

// copyContext hands each handler a copy of the gin.Context. Gin reuses the original for another request,
// while database/sql may still be watching it from a goroutine.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// getRoute returns the matched route in the form of api.LoadRouteAccess's keys.
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}
