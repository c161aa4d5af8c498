// Package band manages bands, invite codes and memberships.
package band

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/session"
)

// BandHandler serves the band and member routes.
type BandHandler struct{ service *service }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *BandHandler {
	feed.RegisterLoader(changefeed.Bands, loadBands)
	feed.RegisterLoader(changefeed.Members, loadMembers)
	return &BandHandler{service: &service{feed: feed}}
}

func (h *BandHandler) ListBands(ctx context.Context, _ api.ListBandsRequestObject) (api.ListBandsResponseObject, error) {
	bands, err := h.service.listBands(ctx, session.FromContext(ctx).UserID)
	return api.ListBands200JSONResponse{Items: bands}, err
}

func (h *BandHandler) CreateBand(ctx context.Context, request api.CreateBandRequestObject) (api.CreateBandResponseObject, error) {
	band, isReplay, err := h.service.createBand(ctx, session.FromContext(ctx).UserID, *request.Body)
	if isReplay {
		return api.CreateBand200JSONResponse(band), err
	}
	return api.CreateBand201JSONResponse(band), err
}

func (h *BandHandler) JoinBand(ctx context.Context, request api.JoinBandRequestObject) (api.JoinBandResponseObject, error) {
	band, err := h.service.joinBand(ctx, session.FromContext(ctx).UserID, request.Body.InviteCode)
	return api.JoinBand200JSONResponse(band), err
}

func (h *BandHandler) GetBand(ctx context.Context, request api.GetBandRequestObject) (api.GetBandResponseObject, error) {
	band, err := getBand(ctx, h.service.feed.Queries, request.BandID)
	return api.GetBand200JSONResponse(band), err
}

func (h *BandHandler) UpdateBand(ctx context.Context, request api.UpdateBandRequestObject) (api.UpdateBandResponseObject, error) {
	band, err := h.service.updateBand(ctx, changefeed.GetMember(ctx), *request.Body)
	return api.UpdateBand200JSONResponse(band), err
}

func (h *BandHandler) DeleteBand(ctx context.Context, _ api.DeleteBandRequestObject) (api.DeleteBandResponseObject, error) {
	return api.DeleteBand204Response{}, h.service.deleteBand(ctx, changefeed.GetMember(ctx))
}

func (h *BandHandler) GetInviteCode(ctx context.Context, _ api.GetInviteCodeRequestObject) (api.GetInviteCodeResponseObject, error) {
	inviteCode, err := h.service.getInviteCode(ctx, changefeed.GetMember(ctx))
	return api.GetInviteCode200JSONResponse{InviteCode: inviteCode}, err
}

func (h *BandHandler) ReplaceInviteCode(ctx context.Context, _ api.ReplaceInviteCodeRequestObject) (api.ReplaceInviteCodeResponseObject, error) {
	inviteCode, err := h.service.replaceInviteCode(ctx, changefeed.GetMember(ctx))
	return api.ReplaceInviteCode200JSONResponse{InviteCode: inviteCode}, err
}

func (h *BandHandler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.service.listActiveMembers(ctx, request.BandID)
	return api.ListMembers200JSONResponse{Items: members}, err
}

func (h *BandHandler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.service.setMemberRole(ctx, changefeed.GetMember(ctx), request.UserID, request.Body.Role)
	return api.UpdateMember200JSONResponse(member), err
}

func (h *BandHandler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.service.removeMember(ctx, changefeed.GetMember(ctx), request.UserID)
}
