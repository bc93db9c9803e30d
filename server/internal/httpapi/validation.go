package httpapi

import (
	"encoding/json"
	"errors"
	"maps"
	"net"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"

	"kakra/server/internal/domain"
)

const (
	megabyte            = 1 << 20
	defaultMaxBodyBytes = megabyte
	multipartOverhead   = 64 << 10
)

var maxBodyBytesByRoute = map[string]int64{
	"PUT /customers/:id/photos/:photoId": 2 * megabyte,
	"POST /imports":                      10*megabyte + multipartOverhead,
}

func init() {
	binding.Validator.Engine().(*validator.Validate).RegisterTagNameFunc(domain.GetJSONFieldName)
}

// limitBody refuses a declared length at once, and an undeclared one when the handler reads past the limit.
func limitBody(c *gin.Context) {
	maxBytes, ok := maxBodyBytesByRoute[getRoute(c)]
	if !ok {
		maxBytes = defaultMaxBodyBytes
	}
	if c.Request.ContentLength > maxBytes {
		writeError(c, newTooLargeError(maxBytes))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
}

// dropEmptyFilters makes ?from=&agent= mean no filter. The generated binding would read an empty date as the year 1.
// Other methods keep their parameters, so that an empty dryRun is refused and never imports.
func dropEmptyFilters(c *gin.Context) {
	if c.Request.Method != http.MethodGet {
		return
	}
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	c.Request.URL.RawQuery = query.Encode()
}

func newTooLargeError(maxBytes int64) *domain.Error {
	return domain.NewError(domain.CodeTooLarge, "the request body must be at most %d bytes", maxBytes)
}

// toRequestError describes a failure to read, decode or validate a body.
func toRequestError(err error) *domain.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(sizeError.Limit)
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return domain.NewError(domain.CodeUnavailable, "the connection failed while the request body was read")
	}
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return domain.NewFieldError(fieldErrors[0])
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return domain.NewValidationError(typeError.Field, "%s must be of type %s, received %s",
			typeError.Field, typeError.Type, typeError.Value)
	}
	return domain.NewError(domain.CodeValidationFailed, "the body cannot be decoded: %.200s", err)
}
