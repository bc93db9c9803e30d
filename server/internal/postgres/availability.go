package postgres

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err comes from a lost or refused connection, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// The SQLSTATE classes of connection exceptions, insufficient resources and shutdowns.
		return strings.HasPrefix(serverError.Code, "08") || strings.HasPrefix(serverError.Code, "53") ||
			strings.HasPrefix(serverError.Code, "57P")
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
