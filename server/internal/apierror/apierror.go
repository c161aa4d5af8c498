// Package apierror defines the refusals that REST responses and socket error frames carry.
package apierror

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"gigbag/server/internal/api"
)

const uniqueViolationCode = "23505"

// Error is a refusal with an HTTP status and a stable Code, from which the app chooses its text.
type Error struct {
	Status      int
	Code        string
	Message     string
	FieldErrors map[string]string
}

// Refusals that several features share.
var (
	ErrUnauthenticated    = New(http.StatusUnauthorized, "unauthenticated", "a valid session token is required")
	ErrAccountDeleted     = New(http.StatusUnauthorized, "account_deleted", "the account is deleted")
	ErrMembershipRequired = New(http.StatusForbidden, "membership_required", "an active membership of the band is required")
	ErrForbidden          = New(http.StatusForbidden, "forbidden", "the caller's role does not permit this operation")
	ErrNotFound           = New(http.StatusNotFound, "not_found", "the resource does not exist")
	ErrIDConflict         = New(http.StatusConflict, "id_conflict", "id is already in use")
	ErrVersionConflict    = New(http.StatusConflict, "version_conflict", "version is not the stored version")
	ErrResourceDeleted    = New(http.StatusGone, "resource_deleted", "the resource is deleted")

	errInternal = New(http.StatusInternalServerError, "internal_error", "the server failed to process the request")
)

// New returns a refusal without field errors.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewFieldError returns a 400 that names field, which is a dotted path such as "items.2.songId".
func NewFieldError(field, reason string) *Error {
	return &Error{
		Status:      http.StatusBadRequest,
		Code:        "validation_failed",
		Message:     fmt.Sprintf("%s: %s", field, reason),
		FieldErrors: map[string]string{field: reason},
	}
}

func (e *Error) Error() string { return e.Message }

// ToBody returns the JSON body of the refusal.
func (e *Error) ToBody() api.ErrorBody {
	return api.ErrorBody{Code: e.Code, Message: e.Message, FieldErrors: e.FieldErrors}
}

// Classify returns the refusal for err. pgx.ErrNoRows is a 404 and a duplicate primary key is a 409.
// Any other unknown error is logged and becomes a 500 without details.
func Classify(ctx context.Context, err error) *Error {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotFound
	}
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	if ok && pgError.Code == uniqueViolationCode && strings.HasSuffix(pgError.ConstraintName, "_pkey") {
		return ErrIDConflict
	}
	if !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "request failed", "error", err)
	}
	return errInternal
}
