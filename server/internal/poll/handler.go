// Package poll runs polls and closes them by the database's clock.
package poll

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/jobs"
)

// PollHandler serves the poll routes.
type PollHandler struct{ service *service }

// NewHandler registers the feature with feed and queue, and returns its handler.
func NewHandler(feed *changefeed.Feed, queue *jobs.Queue) *PollHandler {
	pollService := &service{feed: feed, queue: queue}
	feed.RegisterLoader(changefeed.Polls, loadPolls)
	jobs.RegisterWorker(queue, pollService.runClosingJob)
	return &PollHandler{service: pollService}
}

func (h *PollHandler) ListPolls(ctx context.Context, _ api.ListPollsRequestObject) (api.ListPollsResponseObject, error) {
	polls, err := h.service.listPolls(ctx, changefeed.GetMember(ctx))
	return api.ListPolls200JSONResponse{Items: polls}, err
}

func (h *PollHandler) CreatePoll(ctx context.Context, request api.CreatePollRequestObject) (api.CreatePollResponseObject, error) {
	poll, isReplay, err := h.service.createPoll(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreatePoll200JSONResponse(poll), err
	}
	return api.CreatePoll201JSONResponse(poll), err
}

func (h *PollHandler) GetPoll(ctx context.Context, request api.GetPollRequestObject) (api.GetPollResponseObject, error) {
	poll, err := h.service.getPoll(ctx, changefeed.GetMember(ctx), request.PollID)
	return api.GetPoll200JSONResponse(poll), err
}

func (h *PollHandler) UpdatePoll(ctx context.Context, request api.UpdatePollRequestObject) (api.UpdatePollResponseObject, error) {
	poll, err := h.service.setCloseTime(ctx, changefeed.GetMember(ctx), request.PollID, request.Body.ClosesAt)
	return api.UpdatePoll200JSONResponse(poll), err
}

func (h *PollHandler) DeletePoll(ctx context.Context, request api.DeletePollRequestObject) (api.DeletePollResponseObject, error) {
	deletion, err := h.service.deletePoll(ctx, changefeed.GetMember(ctx), request.PollID)
	return api.DeletePoll200JSONResponse{DeletedJSONResponse: deletion}, err
}

func (h *PollHandler) SetPollVote(ctx context.Context, request api.SetPollVoteRequestObject) (api.SetPollVoteResponseObject, error) {
	poll, err := h.service.setVote(ctx, changefeed.GetMember(ctx), request.PollID, request.Body.OptionIds)
	return api.SetPollVote200JSONResponse(poll), err
}

func (h *PollHandler) ClosePoll(ctx context.Context, request api.ClosePollRequestObject) (api.ClosePollResponseObject, error) {
	poll, err := h.service.closePoll(ctx, changefeed.GetMember(ctx), request.PollID)
	return api.ClosePoll200JSONResponse(poll), err
}
