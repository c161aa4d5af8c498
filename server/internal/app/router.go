package app

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/contract"
)

const minCompressedBytes = 1024

func (a *App) newRouter(handlers api.StrictServerInterface) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := a.trustTLSProxies(router); err != nil {
		return nil, fmt.Errorf("apply TLS_PROXY_CIDRS: %w", err)
	}
	router.Use(a.newRouteResolver(), a.observeRequest, gin.CustomRecoveryWithWriter(nil, writePanic))
	router.Use(a.options.Middleware...)
	router.Use(forbidCaching, a.requireTLS, a.guardRequest, a.limitAttempts)
	router.NoRoute(func(c *gin.Context) { writeError(c, apierror.ErrNotFound) })

	router.GET("/ws", func(c *gin.Context) {
		if err := a.hub.OpenSocket(c.Writer, c.Request); err != nil {
			writeError(c, err)
		}
	})
	writeDecodeError := func(c *gin.Context, err error) { writeError(c, contract.ConvertDecodeError(err)) }
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodeError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodeError(c, err) },
	})
	return compressResponses(router)
}

// compressResponses takes a compressor, of about 1 MB, only while it writes. A request that waits for the database holds none.
func compressResponses(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/calendar"}),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}

// forbidCaching keeps responses out of HTTP caches unless a handler sets Cache-Control itself.
// Without the header, iOS stores them on disk, where they outlive a sign-out.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

// copyContext gives handlers a context that outlives the request. Gin reuses the original,
// while pgxpool may still read it when it finishes opening a connection.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
