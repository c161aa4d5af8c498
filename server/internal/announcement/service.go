package announcement

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

type service struct{ feed *changefeed.Feed }

func (s *service) listAnnouncements(ctx context.Context, member changefeed.Member) ([]api.Announcement, error) {
	rows, err := s.feed.Queries.ListAnnouncements(ctx, member.BandID)
	if err != nil {
		return nil, fmt.Errorf("list announcements of band %s: %w", member.BandID, err)
	}
	return convert.MapSlice(rows, toAPIAnnouncement), nil
}

func (s *service) createAnnouncement(ctx context.Context, member changefeed.Member, request api.CreateAnnouncementRequest) (announcement api.Announcement, isReplay bool, err error) {
	row, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (row db.Announcement, err error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return row, err
		}
		if isReplay, err = tx.IsReplay(ctx, changefeed.Announcements, request.ID); err != nil {
			return row, err
		}
		if isReplay {
			return tx.Queries.GetAnnouncement(ctx, db.GetAnnouncementParams{BandID: member.BandID, ID: request.ID})
		}
		notice := changefeed.Notice{Kind: api.NotificationKindAnnouncement, UserIDs: tx.ListMemberIDs(), SubjectID: request.ID}
		if err := tx.Notify(ctx, notice); err != nil {
			return row, err
		}
		tx.MarkChanged(changefeed.Announcements, request.ID)
		return tx.Queries.CreateAnnouncement(ctx, db.CreateAnnouncementParams{
			ID:       request.ID,
			BandID:   member.BandID,
			AuthorID: member.UserID,
			Text:     strings.TrimSpace(request.Text),
			Pinned:   convert.GetOrDefault(request.Pinned, true),
			Version:  tx.Version,
		})
	})
	if err != nil {
		return announcement, false, fmt.Errorf("create announcement %s: %w", request.ID, err)
	}
	return toAPIAnnouncement(row), isReplay, nil
}

func (s *service) setPinned(ctx context.Context, member changefeed.Member, announcementID uuid.UUID, isPinned bool) (api.Announcement, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Announcement, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return api.Announcement{}, err
		}
		row, err := tx.Queries.SetAnnouncementPinned(ctx, db.SetAnnouncementPinnedParams{
			BandID: member.BandID, ID: announcementID, Pinned: isPinned, Version: tx.Version,
		})
		if err != nil {
			return api.Announcement{}, fmt.Errorf("set pinned of announcement %s to %t: %w", announcementID, isPinned, err)
		}
		tx.MarkChanged(changefeed.Announcements, announcementID)
		return toAPIAnnouncement(row), nil
	})
}

func (s *service) deleteAnnouncement(ctx context.Context, member changefeed.Member, announcementID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Announcements, announcementID, deleteAnnouncementRow)
}

func deleteAnnouncementRow(ctx context.Context, tx *changefeed.Transaction, announcementID uuid.UUID) error {
	if err := tx.Member.RequireAdmin(); err != nil {
		return err
	}
	if err := tx.Queries.DeleteAnnouncement(ctx, db.DeleteAnnouncementParams{BandID: tx.Member.BandID, ID: announcementID}); err != nil {
		return fmt.Errorf("delete announcement %s: %w", announcementID, err)
	}
	return nil
}

func loadAnnouncements(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListAnnouncementsByID(ctx, db.ListAnnouncementsByIDParams{BandID: member.BandID, Ids: ids})
	resources.Announcements = convert.MapSlice(rows, toAPIAnnouncement)
	return err
}

func toAPIAnnouncement(row db.Announcement) api.Announcement {
	return api.Announcement{
		ID:        row.ID,
		BandID:    row.BandID,
		AuthorID:  row.AuthorID,
		Text:      row.Text,
		Pinned:    row.Pinned,
		CreatedAt: row.CreatedAt,
		Version:   row.Version,
	}
}
