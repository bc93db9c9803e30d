package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

const (
	userKey = "user"

	outboxRoute = "POST /outbox"
	syncRoute   = "GET /sync"

	// One IPv6 subscriber controls a whole /64.
	subscriberPrefixBits = 64
)

// authorize enforces each route's x-access. A route without a known value is open to Admins only.
func (h *Handler) authorize(accessByRoute map[string]api.Access) gin.HandlerFunc {
	return func(c *gin.Context) {
		access := accessByRoute[getRoute(c)]
		if access == api.AccessPublic {
			return
		}
		if err := h.authorizeUser(c, access); err != nil {
			writeError(c, err)
		}
	}
}

func (h *Handler) authorizeUser(c *gin.Context, access api.Access) error {
	authentication, err := h.service.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	user := authentication.User
	c.Set(userKey, user)
	c.Header("X-Renewed-Token", authentication.RenewedToken)

	// A deactivated worker's phone may still hold payments.
	if err := user.RequireActive(); err != nil && getRoute(c) != outboxRoute {
		return err
	}
	if access == api.AccessUser {
		return nil
	}
	return user.Actor().RequireAdmin()
}

// recordSync runs before the handler, so that the time is stored when the phone sees the response.
func (h *Handler) recordSync(c *gin.Context) {
	if route := getRoute(c); route != syncRoute && route != outboxRoute {
		return
	}
	if err := h.service.RecordSync(c.Request.Context(), c.MustGet(userKey).(domain.User)); err != nil {
		writeError(c, err)
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getGinContext recovers the request's gin.Context from the context that a handler receives.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getActor must be called only on routes that are not public.
func getActor(ctx context.Context) domain.Actor {
	return getGinContext(ctx).MustGet(userKey).(domain.User).Actor()
}

// getClientAddress returns the key of the client's rate limits.
func getClientAddress(ctx context.Context) string {
	clientIP := getGinContext(ctx).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, subscriberPrefixBits).Masked().String()
}
