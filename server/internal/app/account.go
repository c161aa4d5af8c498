package app

import (
	"gigbag/server/internal/account"
	"gigbag/server/internal/calendar"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/file"
	"gigbag/server/internal/notification"
	"gigbag/server/internal/practice"
)

func (a *App) newAccountHandler(files *file.FileHandler) *account.AccountHandler {
	return account.NewHandler(account.Dependencies{
		Feed:             a.feed,
		Hub:              a.hub,
		Sessions:         a.sessions,
		Jobs:             a.Jobs,
		Mail:             a.mail,
		PublicURL:        a.config.PublicURL,
		ExtraLinkTargets: a.options.ExtraLinkTargets,
		MemberErasers:    []changefeed.Hook{practice.EraseLogs, calendar.EraseMemberData, notification.EraseMemberData, files.ErasePrivateUploads},
		UserErasers:      []account.UserEraser{files.ErasePhoto, notification.EraseSettings},
	})
}
