package app

import (
	"context"

	"gigbag/server/internal/account"
	"gigbag/server/internal/announcement"
	"gigbag/server/internal/api"
	"gigbag/server/internal/band"
	"gigbag/server/internal/calendar"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/chat"
	"gigbag/server/internal/file"
	"gigbag/server/internal/kitty"
	"gigbag/server/internal/notification"
	"gigbag/server/internal/poll"
	"gigbag/server/internal/practice"
	"gigbag/server/internal/setlist"
	"gigbag/server/internal/song"
	"gigbag/server/internal/timeline"
)

// handlers implements api.StrictServerInterface by embedding each feature's handler.
type handlers struct {
	*account.AccountHandler
	*band.BandHandler
	*calendar.CalendarHandler
	*changefeed.ChangesHandler
	*file.FileHandler
	*chat.ChatHandler
	*song.SongHandler
	*setlist.SetlistHandler
	*announcement.AnnouncementHandler
	*kitty.KittyHandler
	*notification.NotificationHandler
	*poll.PollHandler
	*practice.PracticeHandler
	*timeline.TimelineHandler
}

func (a *App) newHandlers() (*handlers, error) {
	files, err := a.newFileHandler()
	if err != nil {
		return nil, err
	}
	attachments := chat.Attachments{
		Attach: files.AttachFiles, Delete: files.DeleteAttachments, DeleteOfChannel: files.DeleteChannelAttachments,
	}
	return &handlers{
		AccountHandler:      a.newAccountHandler(files),
		BandHandler:         band.NewHandler(a.feed),
		CalendarHandler:     calendar.NewHandler(a.feed),
		ChangesHandler:      changefeed.NewHandler(a.feed),
		ChatHandler:         chat.NewHandler(a.feed, a.hub, attachments),
		FileHandler:         files,
		SongHandler:         song.NewHandler(a.feed),
		SetlistHandler:      setlist.NewHandler(a.feed, a.hub),
		AnnouncementHandler: announcement.NewHandler(a.feed),
		KittyHandler:        kitty.NewHandler(a.feed),
		NotificationHandler: notification.NewHandler(a.feed, a.Jobs, a.mail, a.options.PushSender),
		PollHandler:         poll.NewHandler(a.feed, a.Jobs),
		PracticeHandler:     practice.NewHandler(a.feed),
		TimelineHandler:     timeline.NewHandler(a.feed),
	}, nil
}

func (*handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}
