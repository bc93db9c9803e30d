// Package domain holds Kakra's types, errors and pure rules. It does no I/O.
package domain

import (
	"errors"
	"fmt"
)

// ErrorCode identifies an Error to API clients.
type ErrorCode string

// The error codes of the API.
const (
	CodeValidationFailed          ErrorCode = "validation_failed"
	CodeInstalmentTooSmall        ErrorCode = "instalment_too_small"
	CodeUnreadableFile            ErrorCode = "unreadable_file"
	CodeUnsupportedImage          ErrorCode = "unsupported_image"
	CodeWrongPassword             ErrorCode = "wrong_password"
	CodeInvalidResetCode          ErrorCode = "invalid_reset_code"
	CodeInvalidCredentials        ErrorCode = "invalid_credentials"
	CodeUnauthenticated           ErrorCode = "unauthenticated"
	CodeSessionRevoked            ErrorCode = "session_revoked"
	CodeForbidden                 ErrorCode = "forbidden"
	CodeUserDeactivated           ErrorCode = "user_deactivated"
	CodeRecordedAfterDeactivation ErrorCode = "recorded_after_deactivation"
	CodeNotFound                  ErrorCode = "not_found"
	CodeAccountExists             ErrorCode = "account_exists"
	CodeLastAdmin                 ErrorCode = "last_admin"
	CodeAlreadyVoided             ErrorCode = "already_voided"
	CodeAlreadyCancelled          ErrorCode = "already_cancelled"
	CodeAlreadyResolved           ErrorCode = "already_resolved"
	CodeAlreadyConfirmed          ErrorCode = "already_confirmed"
	CodeRecordStillInvalid        ErrorCode = "record_still_invalid"
	CodeIDConflict                ErrorCode = "id_conflict"
	CodeInviteUnavailable         ErrorCode = "invite_unavailable"
	CodeTooLarge                  ErrorCode = "too_large"
	CodeRateLimited               ErrorCode = "rate_limited"
	CodeInternal                  ErrorCode = "internal"
	CodeUnavailable               ErrorCode = "unavailable"
)

// Error is a failure that may be reported to the client. Any other error is internal.
type Error struct {
	Code    ErrorCode
	Message string
	Field   string
}

func (e *Error) Error() string {
	return e.Message
}

// NewError returns an Error with a formatted message.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewValidationError returns a validation_failed Error for the request field.
func NewValidationError(field, format string, args ...any) *Error {
	return &Error{Code: CodeValidationFailed, Message: fmt.Sprintf(format, args...), Field: field}
}

// NewNotFoundError returns the Error for a field whose id matches no record of the firm.
func NewNotFoundError(field string) *Error {
	return &Error{Code: CodeNotFound, Message: field + " matches no record", Field: field}
}

// HasCode reports whether err wraps an Error with the code.
func HasCode(err error, code ErrorCode) bool {
	domainError, ok := errors.AsType[*Error](err)
	return ok && domainError.Code == code
}
