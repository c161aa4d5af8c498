// Package account manages users and their sessions.
package account

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// AccountHandler serves the /auth and /me routes.
type AccountHandler struct{ service *service }

// NewHandler returns the feature's handler.
func NewHandler(feed *changefeed.Feed, hub *realtime.Hub, sessions *session.Manager) *AccountHandler {
	return &AccountHandler{service: &service{feed: feed, hub: hub, sessions: sessions}}
}

func (h *AccountHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	result, err := h.service.signUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(result), err
}

func (h *AccountHandler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	result, err := h.service.logIn(ctx, *request.Body)
	return api.LogIn200JSONResponse(result), err
}

func (h *AccountHandler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.service.logOut(ctx, session.FromContext(ctx))
}

func (h *AccountHandler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.service.getUser(ctx, session.FromContext(ctx).UserID)
	return api.GetMe200JSONResponse(user), err
}
