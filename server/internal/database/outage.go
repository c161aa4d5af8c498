package database

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"gigbag/server/internal/apierror"
)

// ErrUnavailable is the refusal that clients retry with backoff.
var ErrUnavailable = apierror.New(http.StatusServiceUnavailable, "unavailable", "the server is temporarily unavailable")

// outageCodePrefixes are the SQLSTATE values that describe the server's condition and not the statement.
var outageCodePrefixes = []string{
	"08",    // Connection exception.
	"25006", // Read-only transaction, on a primary that a failover has demoted.
	"25P03", // idle_in_transaction_session_timeout.
	"53",    // Insufficient resources.
	"57",    // Shutdown, start-up and statement_timeout.
}

// ConvertOutage returns ErrUnavailable when err is a lost connection or a timeout, and otherwise err.
func ConvertOutage(ctx context.Context, err error) error {
	if !isOutage(err) {
		return err
	}
	slog.WarnContext(ctx, "dependency unavailable", "error", err)
	return ErrUnavailable
}

func isOutage(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(outageCodePrefixes, func(prefix string) bool { return strings.HasPrefix(pgError.Code, prefix) })
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
