package app

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

const maxJSONBodyBytes = 4 << 20

var errBodyTooLarge = apierror.New(
	http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("the JSON body exceeds %d bytes", maxJSONBodyBytes))

// newRequestGuard checks each operation of the contract, in this order: session, membership, parameters, body.
func (a *App) newRequestGuard() gin.HandlerFunc {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operationsByRoute := map[string]contract.Operation{}
	for _, operation := range a.contract.Operations {
		operationsByRoute[operation.Method+toGinPath.Replace(operation.Path)] = operation
	}
	checks := []func(*gin.Context, contract.Operation) error{a.checkSession, a.checkMembership, checkParameters, checkBody}

	return func(c *gin.Context) {
		operation, ok := operationsByRoute[c.Request.Method+c.FullPath()]
		if !ok {
			return
		}
		for _, check := range checks {
			if err := check(c, operation); err != nil {
				writeError(c, err)
				return
			}
		}
	}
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
		return apierror.NewFieldError("body", "could not be read")
	}
	validBody, err := contract.ValidateJSON(schema, body)
	c.Request.Body = io.NopCloser(bytes.NewReader(validBody))
	return err
}

func getBearerToken(request *http.Request) string {
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 && subprotocols[0] == realtime.BearerSubprotocol {
		return subprotocols[1]
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}
