package app

import (
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"

	"gigbag/server/internal/apierror"
)

var errTLSRequired = apierror.New(http.StatusForbidden, "tls_required", "the request must use https and pass the server's proxy")

// trustTLSProxies makes ClientIP read X-Forwarded-For from the declared proxies only.
func (a *App) trustTLSProxies(router *gin.Engine) error {
	var cidrs []string
	for _, prefix := range a.config.TLSProxyCIDRs {
		cidrs = append(cidrs, prefix.String())
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	return router.SetTrustedProxies(cidrs)
}

// requireTLS refuses a plain request that bypassed the declared proxy, or that the proxy received as plain HTTP.
func (a *App) requireTLS(c *gin.Context) {
	if !a.config.HasTLS() || isProbe(c) {
		return
	}
	peerAddress, _ := netip.ParseAddr(c.RemoteIP()) // The zero address is in no prefix.
	isFromProxy := a.config.IsTLSProxy(peerAddress)
	forwardedProtocol := c.GetHeader("X-Forwarded-Proto")
	isForwardedAsPlain := isFromProxy && (forwardedProtocol == "http" || forwardedProtocol == "ws")
	if isForwardedAsPlain || (c.Request.TLS == nil && !isFromProxy) {
		writeError(c, errTLSRequired)
		return
	}
	c.Header("Strict-Transport-Security", "max-age=31536000")
}
