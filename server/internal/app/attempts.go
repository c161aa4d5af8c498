package app

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/attempts"
	"gigbag/server/internal/session"
)

// ipv6NetworkBits is the prefix that one subscriber controls.
const ipv6NetworkBits = 64

// attemptLimit limits an operation per subject, and per network address to ATTEMPTS_PER_ADDRESS.
type attemptLimit struct {
	// getSubject is nil when only the address is limited.
	getSubject    func(*gin.Context) string
	maxPerSubject int
	// countsSuccesses is set where a success costs something, such as a mail. Otherwise only refusals count.
	countsSuccesses bool
}

var attemptLimits = map[string]attemptLimit{
	"POST /auth/signup":      {countsSuccesses: true},
	"POST /auth/login":       {getSubject: getEmail, maxPerSubject: 10},
	"POST /auth/link":        {getSubject: getEmail, maxPerSubject: 5, countsSuccesses: true},
	"POST /auth/link/verify": {},
	"POST /bands/join":       {getSubject: getUserID, maxPerSubject: 10},
	"PUT /me/password":       {getSubject: getUserID, maxPerSubject: 10},
}

// limitAttempts runs after guardRequest, so the body is valid and the session is known.
func (a *App) limitAttempts(c *gin.Context) {
	routeName := c.Request.Method + " " + c.FullPath()
	limit, ok := attemptLimits[routeName]
	if !ok {
		return
	}
	// The subject comes first, so that one person who keeps retrying does not exhaust the address of their band.
	var counters []attempts.Counter
	if limit.getSubject != nil {
		counters = append(counters, attempts.Counter{Key: routeName + " subject " + limit.getSubject(c), MaxAttempts: limit.maxPerSubject})
	}
	counters = append(counters, attempts.Counter{Key: routeName + " address " + getNetwork(c), MaxAttempts: a.config.AttemptsPerAddress})

	ctx := c.Request.Context()
	retryAfterSeconds, err := a.attempts.RecordAttempt(ctx, counters)
	if retryAfterSeconds > 0 {
		c.Header("Retry-After", strconv.Itoa(retryAfterSeconds))
		err = apierror.New(http.StatusTooManyRequests, "rate_limited", fmt.Sprintf("too many attempts: retry in %d seconds", retryAfterSeconds))
	}
	if err != nil {
		writeError(c, err)
		return
	}
	c.Next()

	isSuccess, isServerError := c.Writer.Status() < http.StatusBadRequest, c.Writer.Status() >= http.StatusInternalServerError
	if isServerError || (isSuccess && !limit.countsSuccesses) {
		if err := a.attempts.CancelAttempt(context.WithoutCancel(ctx), counters); err != nil {
			slog.WarnContext(ctx, "cancel attempt", "error", err)
		}
	}
}

func getEmail(c *gin.Context) string {
	var body struct{ Email string }
	_ = json.Unmarshal(c.MustGet(validBodyKey{}).([]byte), &body) // checkBody has validated it.
	return strings.ToLower(strings.TrimSpace(body.Email))
}

func getUserID(c *gin.Context) string {
	return session.FromContext(c.Request.Context()).UserID.String()
}

func getNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
