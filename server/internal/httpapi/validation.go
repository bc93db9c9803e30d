package httpapi

import (
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"reflect"
	"strings"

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
	binding.Validator.Engine().(*validator.Validate).RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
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

func newTooLargeError(maxBytes int64) *domain.Error {
	return domain.NewError(domain.CodeTooLarge, "the request body must be at most %d bytes", maxBytes)
}

// validateStruct checks the binding tags of a generated type.
func validateStruct(value any) error {
	if err := binding.Validator.ValidateStruct(value); err != nil {
		return toRequestError(err)
	}
	return nil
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
		return toFieldError(fieldErrors[0])
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return domain.NewValidationError(typeError.Field, "%s must be of type %s, received %s",
			typeError.Field, typeError.Type, typeError.Value)
	}
	return domain.NewError(domain.CodeValidationFailed, "the body cannot be decoded: %.200s", err)
}

// toFieldError never quotes a text value, which may be a password or a customer's detail.
func toFieldError(fieldError validator.FieldError) *domain.Error {
	field, parameter := fieldError.Field(), fieldError.Param()
	bound, isBound := map[string]string{"min": "at least", "max": "at most"}[fieldError.Tag()]
	switch {
	case fieldError.Tag() == "required":
		return domain.NewValidationError(field, "%s is required", field)
	case fieldError.Tag() == "oneof":
		return domain.NewValidationError(field, "%s must be one of: %s", field, parameter)
	case !isBound:
		return domain.NewValidationError(field, "%s must satisfy %s", field, fieldError.Tag())
	case fieldError.Kind() == reflect.String:
		return domain.NewValidationError(field, "%s must have %s %s characters", field, bound, parameter)
	case fieldError.Kind() == reflect.Slice:
		return domain.NewValidationError(field, "%s must have %s %s items", field, bound, parameter)
	default:
		return domain.NewValidationError(field, "%s must be %s %s, received %v", field, bound, parameter, fieldError.Value())
	}
}
