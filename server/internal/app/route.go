package app

import (
	"strings"

	"github.com/gin-gonic/gin"

	"gigbag/server/internal/contract"
)

// route is the operation of the contract that a request matches.
type route struct {
	contract.Operation
	isTransfer bool
}

type routeKey struct{}

func (a *App) newRouteResolver() gin.HandlerFunc {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*route{}
	for _, operation := range a.contract.Operations {
		routes[operation.Method+toGinPath.Replace(operation.Path)] = &route{Operation: operation, isTransfer: operation.IsTransfer()}
	}
	return func(c *gin.Context) { c.Set(routeKey{}, routes[c.Request.Method+c.FullPath()]) }
}

// getRoute returns nil when the request matches no operation.
func getRoute(c *gin.Context) *route { return c.MustGet(routeKey{}).(*route) }
