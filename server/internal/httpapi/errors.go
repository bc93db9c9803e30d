package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"kakra/server/api"
	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// statusClientClosedRequest is nginx's convention. It keeps dropped mobile connections out of the 5xx counts.
const statusClientClosedRequest = 499

var statusByCode = map[domain.ErrorCode]int{
	domain.CodeValidationFailed:          http.StatusBadRequest,
	domain.CodeInstalmentTooSmall:        http.StatusBadRequest,
	domain.CodeUnreadableFile:            http.StatusBadRequest,
	domain.CodeUnsupportedImage:          http.StatusBadRequest,
	domain.CodeWrongPassword:             http.StatusBadRequest,
	domain.CodeInvalidResetCode:          http.StatusBadRequest,
	domain.CodeInvalidCredentials:        http.StatusUnauthorized,
	domain.CodeUnauthenticated:           http.StatusUnauthorized,
	domain.CodeSessionRevoked:            http.StatusUnauthorized,
	domain.CodeForbidden:                 http.StatusForbidden,
	domain.CodeUserDeactivated:           http.StatusForbidden,
	domain.CodeRecordedAfterDeactivation: http.StatusForbidden,
	domain.CodeNotFound:                  http.StatusNotFound,
	domain.CodeAccountExists:             http.StatusConflict,
	domain.CodeLastAdmin:                 http.StatusConflict,
	domain.CodeAlreadyVoided:             http.StatusConflict,
	domain.CodeAlreadyCancelled:          http.StatusConflict,
	domain.CodeAlreadyResolved:           http.StatusConflict,
	domain.CodeAlreadyConfirmed:          http.StatusConflict,
	domain.CodeRecordStillInvalid:        http.StatusConflict,
	domain.CodeIDConflict:                http.StatusConflict,
	domain.CodeInviteUnavailable:         http.StatusGone,
	domain.CodeTooLarge:                  http.StatusRequestEntityTooLarge,
	domain.CodeRateLimited:               http.StatusTooManyRequests,
	domain.CodeInternal:                  http.StatusInternalServerError,
	domain.CodeUnavailable:               http.StatusServiceUnavailable,
}

// writeError answers with err's code and records err for the request log.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		// Dropping the connection is the only way left to mark a streamed body as incomplete.
		panic(http.ErrAbortHandler)
	}
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	for _, header := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(header)
	}
	clientError := toClientError(err)
	c.AbortWithStatusJSON(statusByCode[clientError.Code], toError(clientError))
}

// toClientError hides the text of any error that is not meant for clients.
func toClientError(err error) *domain.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(sizeError.Limit)
	}
	if domainError, ok := errors.AsType[*domain.Error](err); ok {
		return domainError
	}
	if postgres.IsUnavailable(err) {
		return domain.NewError(domain.CodeUnavailable, "a connection failed; retry later")
	}
	return domain.NewError(domain.CodeInternal, "internal server error")
}

func toError(err *domain.Error) api.Error {
	return api.Error{Code: string(err.Code), Message: err.Message, Field: omitZero(err.Field)}
}
