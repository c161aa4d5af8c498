package app

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/database"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

const (
	maxJSONBodyBytes = 4 << 20
	requestTimeout   = time.Minute
	// transferTimeout permits 50 MB at 240 kbit/s.
	transferTimeout = 30 * time.Minute
)

var errBodyTooLarge = apierror.New(
	http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("the JSON body exceeds %d bytes", maxJSONBodyBytes))

type validBodyKey struct{}

// guardRequest sets the timeout, then checks session, membership, parameters and body, in this order.
func (a *App) guardRequest(c *gin.Context) {
	route := getRoute(c)
	if route == nil {
		return
	}
	timeout := requestTimeout
	if route.isTransfer {
		timeout = transferTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)

	for _, check := range []func(*gin.Context, contract.Operation) error{a.checkSession, a.checkMembership, checkParameters, checkBody} {
		if err := check(c, route.Operation); err != nil {
			writeError(c, err)
			return
		}
	}
	if route.isTransfer {
		controller := http.NewResponseController(c.Writer)
		deadline, _ := ctx.Deadline()
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			writeError(c, err)
			return
		}
	}
	c.Next()
}

// checkSession adds the session to the request context. A public operation gets it only when the token is valid.
func (a *App) checkSession(c *gin.Context, operation contract.Operation) error {
	caller, err := a.sessions.VerifyToken(c.Request.Context(), getBearerToken(c.Request))
	if _, isRefusal := errors.AsType[*apierror.Error](err); isRefusal && operation.IsPublic() {
		return nil
	}
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(session.NewContext(c.Request.Context(), caller))
	return nil
}

func (a *App) checkMembership(c *gin.Context, operation contract.Operation) error {
	if !operation.IsBandScoped() {
		return nil
	}
	bandID, err := uuid.Parse(c.Param("bandId"))
	if err != nil {
		return apierror.NewFieldError("bandId", "must be a UUID")
	}
	ctx := c.Request.Context()
	member, err := changefeed.LoadMember(ctx, a.feed.Queries, bandID, session.FromContext(ctx).UserID)
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(changefeed.NewMemberContext(ctx, member))
	return nil
}

func checkParameters(c *gin.Context, operation contract.Operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return operation.ValidateParameters(c.Request, pathParameters)
}

func checkBody(c *gin.Context, operation contract.Operation) error {
	schema := operation.GetBodySchema()
	if schema == nil {
		return nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if err != nil {
		return database.ErrUnavailable // The connection is cut or too slow. A 4xx would make the outbox give up.
	}
	validBody, err := contract.ValidateJSON(schema, body)
	c.Set(validBodyKey{}, validBody)
	c.Request.Body = io.NopCloser(bytes.NewReader(validBody))
	return err
}

func getBearerToken(request *http.Request) string {
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 && subprotocols[0] == realtime.BearerSubprotocol {
		return subprotocols[1]
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}
