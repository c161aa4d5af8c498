// Package practice keeps practice logs, each visible to its author only.
package practice

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
)

// PracticeHandler serves the practice log routes.
type PracticeHandler struct{ service *service }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *PracticeHandler {
	feed.RegisterLoader(changefeed.PracticeLogs, loadLogs)
	return &PracticeHandler{service: &service{feed: feed}}
}

func (h *PracticeHandler) ListPracticeLogs(ctx context.Context, _ api.ListPracticeLogsRequestObject) (api.ListPracticeLogsResponseObject, error) {
	logs, err := h.service.listLogs(ctx, changefeed.GetMember(ctx))
	return api.ListPracticeLogs200JSONResponse{Items: logs}, err
}

func (h *PracticeHandler) CreatePracticeLog(ctx context.Context, request api.CreatePracticeLogRequestObject) (api.CreatePracticeLogResponseObject, error) {
	log, isReplay, err := h.service.createLog(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreatePracticeLog200JSONResponse(log), err
	}
	return api.CreatePracticeLog201JSONResponse(log), err
}

func (h *PracticeHandler) UpdatePracticeLog(ctx context.Context, request api.UpdatePracticeLogRequestObject) (api.UpdatePracticeLogResponseObject, error) {
	log, err := h.service.updateLog(ctx, changefeed.GetMember(ctx), request.LogID, *request.Body)
	return api.UpdatePracticeLog200JSONResponse(log), err
}

func (h *PracticeHandler) DeletePracticeLog(ctx context.Context, request api.DeletePracticeLogRequestObject) (api.DeletePracticeLogResponseObject, error) {
	deletion, err := h.service.deleteLog(ctx, changefeed.GetMember(ctx), request.LogID)
	return api.DeletePracticeLog200JSONResponse{DeletedJSONResponse: deletion}, err
}
