package app

import "gigbag/server/internal/account"

func (a *App) newAccountHandler() *account.AccountHandler {
	return account.NewHandler(account.Dependencies{
		Feed:             a.feed,
		Hub:              a.hub,
		Sessions:         a.sessions,
		Jobs:             a.Jobs,
		Mail:             a.mail,
		PublicURL:        a.config.PublicURL,
		ExtraLinkTargets: a.options.ExtraLinkTargets,
	})
}
