package app

import (
	"gigbag/server/internal/account"
	"gigbag/server/internal/chat"
	"gigbag/server/internal/file"
	"gigbag/server/internal/storage"
)

func (a *App) newFileHandler() (*file.FileHandler, error) {
	store, err := storage.NewStore(a.config.Storage)
	if err != nil {
		return nil, err
	}
	return file.NewHandler(file.Dependencies{
		Feed:               a.feed,
		Jobs:               a.Jobs,
		Store:              store,
		BandQuotaBytes:     a.config.BandStorageQuotaBytes,
		GetChannelAudience: chat.GetChannelAudience,
		MarkProfileChanged: account.MarkProfileChanged,
	}), nil
}
