package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
)

func (s *service) exportAccount(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	user, err := loadUser(ctx, s.Feed.Queries, userID)
	if err != nil {
		return api.AccountExport{}, err
	}
	records, err := s.Feed.Queries.ExportAccountRecords(ctx, userID)
	if err != nil {
		return api.AccountExport{}, fmt.Errorf("export records of user %s: %w", userID, err)
	}
	return api.AccountExport{ExportedAt: time.Now().UTC(), Account: toAPIUser(user), Records: records}, nil
}
