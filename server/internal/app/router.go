package app

import (
	"github.com/gin-gonic/gin"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/contract"
)

func (a *App) newRouter(handlers api.StrictServerInterface) *gin.Engine {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.Use(gin.Recovery())
	router.Use(a.options.Middleware...)
	router.Use(a.newRequestGuard())
	router.NoRoute(func(c *gin.Context) { writeError(c, apierror.ErrNotFound) })

	router.GET("/ws", gin.WrapH(a.hub))
	writeDecodeError := func(c *gin.Context, err error) { writeError(c, contract.ConvertDecodeError(err)) }
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodeError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodeError(c, err) },
	})
	return router
}

// copyContext gives handlers a context that outlives the request. Gin reuses the original,
// while pgxpool may still read it when it finishes opening a connection.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func writeError(c *gin.Context, err error) {
	if c.Writer.Written() {
		c.Abort()
		return
	}
	refusal := apierror.Classify(c.Request.Context(), err)
	c.AbortWithStatusJSON(refusal.Status, refusal.ToBody())
}
