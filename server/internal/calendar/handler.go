// Package calendar manages events, RSVPs, attendance, blocked dates and the iCalendar feed.
package calendar

import (
	"context"
	"strings"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
)

// CalendarHandler serves the event, unavailability and subscription routes.
type CalendarHandler struct{ service *service }

type service struct{ feed *changefeed.Feed }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *CalendarHandler {
	feed.RegisterLoader(changefeed.Events, loadEvents)
	feed.RegisterLoader(changefeed.Rsvps, loadRsvps)
	feed.RegisterLoader(changefeed.Unavailabilities, loadUnavailabilities)
	feed.RegisterMembershipHook(updateUnavailabilityVisibility)
	return &CalendarHandler{service: &service{feed: feed}}
}

func (h *CalendarHandler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	rows, err := h.service.feed.Queries.ListEvents(ctx, request.BandID)
	return api.ListEvents200JSONResponse{Items: convert.MapSlice(rows, toAPIEvent)}, err
}

func (h *CalendarHandler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := getEvent(ctx, h.service.feed.Queries, request.BandID, request.EventID)
	return api.GetEvent200JSONResponse(toAPIEvent(event)), err
}

func (h *CalendarHandler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	event, isReplay, err := h.service.createEvent(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateEvent200JSONResponse(toAPIEvent(event)), err
	}
	return api.CreateEvent201JSONResponse(toAPIEvent(event)), err
}

func (h *CalendarHandler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	scope := convert.GetOrDefault(request.Params.Scope, api.SeriesScopeSingle)
	event, err := h.service.updateEvent(ctx, changefeed.GetMember(ctx), request.EventID, scope, *request.Body)
	return api.UpdateEvent200JSONResponse(toAPIEvent(event)), err
}

func (h *CalendarHandler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	scope := convert.GetOrDefault(request.Params.Scope, api.SeriesScopeSingle)
	deletion, err := h.service.deleteEvent(ctx, changefeed.GetMember(ctx), request.EventID, scope)
	return api.DeleteEvent200JSONResponse{DeletedJSONResponse: deletion}, err
}

func (h *CalendarHandler) SetRsvp(ctx context.Context, request api.SetRsvpRequestObject) (api.SetRsvpResponseObject, error) {
	rsvp, err := h.service.setAnswer(ctx, changefeed.GetMember(ctx), request.EventID, request.Body.Answer)
	return api.SetRsvp200JSONResponse(toAPIRsvp(rsvp)), err
}

func (h *CalendarHandler) SetAttendance(ctx context.Context, request api.SetAttendanceRequestObject) (api.SetAttendanceResponseObject, error) {
	rsvp, err := h.service.setAttended(ctx, changefeed.GetMember(ctx), request.EventID, request.UserID, request.Body.Attended)
	return api.SetAttendance200JSONResponse(toAPIRsvp(rsvp)), err
}

func (h *CalendarHandler) SetAttendanceClosed(ctx context.Context, request api.SetAttendanceClosedRequestObject) (api.SetAttendanceClosedResponseObject, error) {
	event, err := h.service.setAttendanceClosed(ctx, changefeed.GetMember(ctx), request.EventID, request.Body.Closed)
	return api.SetAttendanceClosed200JSONResponse(toAPIEvent(event)), err
}

func (h *CalendarHandler) ListUnavailabilities(ctx context.Context, request api.ListUnavailabilitiesRequestObject) (api.ListUnavailabilitiesResponseObject, error) {
	rows, err := h.service.feed.Queries.ListUnavailabilities(ctx, request.BandID)
	return api.ListUnavailabilities200JSONResponse{Items: convert.MapSlice(rows, toAPIUnavailability)}, err
}

func (h *CalendarHandler) CreateUnavailability(ctx context.Context, request api.CreateUnavailabilityRequestObject) (api.CreateUnavailabilityResponseObject, error) {
	row, isReplay, err := h.service.createUnavailability(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateUnavailability200JSONResponse(toAPIUnavailability(row)), err
	}
	return api.CreateUnavailability201JSONResponse(toAPIUnavailability(row)), err
}

func (h *CalendarHandler) UpdateUnavailability(ctx context.Context, request api.UpdateUnavailabilityRequestObject) (api.UpdateUnavailabilityResponseObject, error) {
	row, err := h.service.updateUnavailability(ctx, changefeed.GetMember(ctx), request.UnavailabilityID, *request.Body)
	return api.UpdateUnavailability200JSONResponse(toAPIUnavailability(row)), err
}

func (h *CalendarHandler) DeleteUnavailability(ctx context.Context, request api.DeleteUnavailabilityRequestObject) (api.DeleteUnavailabilityResponseObject, error) {
	deletion, err := h.service.deleteUnavailability(ctx, changefeed.GetMember(ctx), request.UnavailabilityID)
	return api.DeleteUnavailability200JSONResponse{DeletedJSONResponse: deletion}, err
}

func (h *CalendarHandler) GetCalendarSubscription(ctx context.Context, _ api.GetCalendarSubscriptionRequestObject) (api.GetCalendarSubscriptionResponseObject, error) {
	subscription, err := h.service.getSubscription(ctx, changefeed.GetMember(ctx))
	return api.GetCalendarSubscription200JSONResponse(subscription), err
}

func (h *CalendarHandler) ReplaceCalendarSubscription(ctx context.Context, _ api.ReplaceCalendarSubscriptionRequestObject) (api.ReplaceCalendarSubscriptionResponseObject, error) {
	subscription, err := h.service.replaceSubscription(ctx, changefeed.GetMember(ctx))
	return api.ReplaceCalendarSubscription200JSONResponse(subscription), err
}

func (h *CalendarHandler) RevokeCalendarSubscription(ctx context.Context, _ api.RevokeCalendarSubscriptionRequestObject) (api.RevokeCalendarSubscriptionResponseObject, error) {
	return api.RevokeCalendarSubscription204Response{}, revokeSubscription(ctx, h.service.feed.Queries, changefeed.GetMember(ctx))
}

func (h *CalendarHandler) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	text, err := h.service.renderFeed(ctx, request.Token)
	return api.GetCalendarFeed200TextCalendarCharsetUTF8Response{Body: strings.NewReader(text), ContentLength: int64(len(text))}, err
}
