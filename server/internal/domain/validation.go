package domain

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
)

// Years outside this range are typing errors, and their schedules could leave the range of RFC 3339.
const (
	minCalendarYear = 1970
	maxCalendarYear = 2199
)

var structValidator = newStructValidator()

func newStructValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.SetTagName("binding")
	validate.RegisterTagNameFunc(GetJSONFieldName)
	validate.RegisterAlias("amount", fmt.Sprintf("min=1,max=%d", MaxAmountPesewas))
	validate.RegisterAlias("markup", fmt.Sprintf("min=0,max=%d", MaxMarkupBasisPoints))
	err := validate.RegisterValidation("calendar", func(field validator.FieldLevel) bool {
		if date, ok := field.Field().Interface().(Date); ok {
			return isCalendarTime(date.Time())
		}
		instant, ok := field.Field().Interface().(time.Time)
		return ok && isCalendarTime(instant)
	})
	if err != nil {
		panic(err)
	}
	return validate
}

// GetJSONFieldName makes a validator name fields as the API does.
func GetJSONFieldName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func isCalendarTime(instant time.Time) bool {
	year := instant.UTC().Year()
	return year >= minCalendarYear && year <= maxCalendarYear
}

// ValidateStruct checks the binding tags of value, and returns a validation Error for the first field that fails.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	return NewFieldError(fieldErrors[0])
}

// NewFieldError describes a failed binding tag. It never quotes a text value, which may be a password or a customer's detail.
func NewFieldError(fieldError validator.FieldError) *Error {
	field, tag, parameter := fieldError.Field(), fieldError.ActualTag(), fieldError.Param()
	bound, isBound := map[string]string{"min": "at least", "max": "at most"}[tag]
	switch {
	case tag == "required", tag == "required_with":
		return NewValidationError(field, "%s is required", field)
	case tag == "oneof":
		return NewValidationError(field, "%s must be one of: %s", field, parameter)
	case tag == "calendar":
		return NewValidationError(field, "%s must be in a year from %d to %d", field, minCalendarYear, maxCalendarYear)
	case !isBound:
		return NewValidationError(field, "%s must satisfy %s", field, tag)
	case fieldError.Kind() == reflect.String:
		return NewValidationError(field, "%s must have %s %s characters", field, bound, parameter)
	case fieldError.Kind() == reflect.Slice:
		return NewValidationError(field, "%s must have %s %s items", field, bound, parameter)
	default:
		return NewValidationError(field, "%s must be %s %s, received %v", field, bound, parameter, fieldError.Value())
	}
}
