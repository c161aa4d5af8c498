// Package account manages users: sign-in by password or email link, sessions, the profile, export and deletion.
package account

import (
	"bytes"
	"context"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/mail"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// Dependencies holds what the feature is built from.
type Dependencies struct {
	Feed     *changefeed.Feed
	Hub      *realtime.Hub
	Sessions *session.Manager
	Jobs     *jobs.Queue
	Mail     *mail.Sender
	// PublicURL is the address at which phones reach this server, without a trailing slash.
	PublicURL string
	// ExtraLinkTargets are offered beside the app on the page of an email link.
	ExtraLinkTargets []LinkTarget
	// MemberErasers run for every band that a deleted user is or was in, with that user as the actor.
	MemberErasers []changefeed.Hook
	// UserErasers run once for a deleted user.
	UserErasers []UserEraser
}

// UserEraser deletes a feature's data of userID that belongs to no band. The lock of userID is held.
type UserEraser func(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) error

// AccountHandler serves the /auth and /me routes.
type AccountHandler struct{ service *service }

// NewHandler returns the feature's handler and registers its jobs.
func NewHandler(dependencies Dependencies) *AccountHandler {
	accounts := &service{dependencies}
	jobs.RegisterWorker(dependencies.Jobs, accounts.sendLink)
	jobs.RegisterPeriodicWorker(dependencies.Jobs, time.Hour, accounts.purgeLinks)
	jobs.RegisterWorker(dependencies.Jobs, accounts.eraseAccount)
	return &AccountHandler{service: accounts}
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

func (h *AccountHandler) LogOutEverywhere(ctx context.Context, _ api.LogOutEverywhereRequestObject) (api.LogOutEverywhereResponseObject, error) {
	return api.LogOutEverywhere204Response{}, h.service.logOutEverywhere(ctx, session.FromContext(ctx).UserID)
}

func (h *AccountHandler) RequestEmailLink(ctx context.Context, request api.RequestEmailLinkRequestObject) (api.RequestEmailLinkResponseObject, error) {
	return api.RequestEmailLink204Response{}, h.service.requestLink(ctx, request.Body.Email)
}

func (h *AccountHandler) OpenEmailLink(_ context.Context, request api.OpenEmailLinkRequestObject) (api.OpenEmailLinkResponseObject, error) {
	page, err := h.service.renderLinkPage(request.Params.Token)
	return api.OpenEmailLink200TextHTMLResponse{
		Body:    bytes.NewReader(page),
		Headers: api.OpenEmailLink200ResponseHeaders{CacheControl: "no-store"},
	}, err
}

func (h *AccountHandler) VerifyEmailLink(ctx context.Context, request api.VerifyEmailLinkRequestObject) (api.VerifyEmailLinkResponseObject, error) {
	result, err := h.service.verifyLink(ctx, session.FromContext(ctx), request.Body.Token)
	return api.VerifyEmailLink200JSONResponse(result), err
}

func (h *AccountHandler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := loadUser(ctx, h.service.Feed.Queries, session.FromContext(ctx).UserID)
	return api.GetMe200JSONResponse(toAPIUser(user)), err
}

func (h *AccountHandler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.service.updateProfile(ctx, session.FromContext(ctx).UserID, *request.Body)
	return api.UpdateMe200JSONResponse(toAPIUser(user)), err
}

func (h *AccountHandler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	user, err := h.service.setPassword(ctx, session.FromContext(ctx), *request.Body)
	return api.SetPassword200JSONResponse(toAPIUser(user)), err
}

func (h *AccountHandler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.service.requestDeletion(ctx, session.FromContext(ctx).UserID, request.Body.Successors)
}

func (h *AccountHandler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.service.exportAccount(ctx, session.FromContext(ctx).UserID)
	return api.ExportAccount200JSONResponse(export), err
}
