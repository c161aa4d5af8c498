package chat

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

const (
	defaultPageSize = 50
	changesPageSize = 200
)

// readChannel runs read on one snapshot, after checking that member may read channelID.
func (s *service) readChannel(ctx context.Context, member changefeed.Member, channelID uuid.UUID, read func(queries *db.Queries, bandVersion int64) error) error {
	return s.feed.RunSnapshot(ctx, func(queries *db.Queries) error {
		if _, err := getChannel(ctx, queries, member, channelID); err != nil {
			return err
		}
		position, err := queries.GetSyncPosition(ctx, member.BandID)
		if err != nil {
			return fmt.Errorf("load version of band %s: %w", member.BandID, err)
		}
		return read(queries, position.Version)
	})
}

func (s *service) listMessages(ctx context.Context, member changefeed.Member, channelID uuid.UUID, params api.ListMessagesParams) (page api.MessagePage, err error) {
	if len(convert.ListOptional(params.Cursor))+len(convert.ListOptional(params.AfterSequence))+len(convert.ListOptional(params.AroundID)) > 1 {
		return page, apierror.NewFieldError("cursor", "at most one of cursor, afterSequence and aroundId may be set")
	}
	err = s.readChannel(ctx, member, channelID, func(queries *db.Queries, bandVersion int64) error {
		page.Version = bandVersion
		reader := pageReader{queries: queries, bandID: member.BandID, channelID: channelID, params: params, page: &page}
		return reader.readPage(ctx)
	})
	return page, err
}

// pageReader fills page with the messages of a channel, or of the thread params.ParentID.
type pageReader struct {
	queries           *db.Queries
	bandID, channelID uuid.UUID
	params            api.ListMessagesParams
	page              *api.MessagePage
}

func (r pageReader) readPage(ctx context.Context) error {
	if err := r.readParent(ctx); err != nil {
		return err
	}
	pageSize := convert.GetOrDefault(r.params.Limit, defaultPageSize)
	switch {
	case r.params.AfterSequence != nil:
		return r.readNewer(ctx, *r.params.AfterSequence, pageSize)
	case r.params.AroundID != nil:
		target, err := getMessage(ctx, r.queries, r.bandID, r.channelID, *r.params.AroundID)
		if err != nil {
			return err
		}
		if err := r.readNewer(ctx, target.Sequence, pageSize/2); err != nil {
			return err
		}
		return r.readOlder(ctx, target.Sequence+1, pageSize-pageSize/2)
	default:
		return r.readOlder(ctx, parseCursor(r.params.Cursor), pageSize)
	}
}

// readParent also proves that params.ParentID belongs to the channel.
func (r pageReader) readParent(ctx context.Context) error {
	if r.params.ParentID == nil {
		return nil
	}
	parent, err := getMessage(ctx, r.queries, r.bandID, r.channelID, *r.params.ParentID)
	if err != nil {
		return err
	}
	marks, err := r.queries.ListThreadReadMarks(ctx, db.ListThreadReadMarksParams{ChannelID: r.channelID, ScopeID: parent.ID})
	if err != nil {
		return fmt.Errorf("list read marks of thread %s: %w", parent.ID, err)
	}
	r.page.Parent, r.page.ReadMarks = new(toAPIMessage(parent)), convert.MapSlice(marks, toAPIReadMark)
	return nil
}

func (r pageReader) readOlder(ctx context.Context, sequence int64, count int32) (err error) {
	var rows []db.Message
	if r.params.ParentID != nil {
		rows, err = r.queries.ListRepliesBefore(ctx, db.ListRepliesBeforeParams{ParentID: r.params.ParentID, Sequence: sequence, RowLimit: count + 1})
	} else {
		rows, err = r.queries.ListMessagesBefore(ctx, db.ListMessagesBeforeParams{
			ChannelID: r.channelID, Sequence: sequence, IncludeReplies: convert.GetOrDefault(r.params.IncludeReplies, false), RowLimit: count + 1,
		})
	}
	if err != nil {
		return fmt.Errorf("list messages of channel %s before sequence %d: %w", r.channelID, sequence, err)
	}
	older, nextCursor := splitPage(rows, int(count))
	r.page.Items, r.page.NextCursor = slices.Insert(older, 0, r.page.Items...), nextCursor
	return nil
}

func (r pageReader) readNewer(ctx context.Context, sequence int64, count int32) (err error) {
	var rows []db.Message
	if r.params.ParentID != nil {
		rows, err = r.queries.ListRepliesAfter(ctx, db.ListRepliesAfterParams{ParentID: r.params.ParentID, Sequence: sequence, RowLimit: count + 1})
	} else {
		rows, err = r.queries.ListMessagesAfter(ctx, db.ListMessagesAfterParams{
			ChannelID: r.channelID, Sequence: sequence, IncludeReplies: convert.GetOrDefault(r.params.IncludeReplies, false), RowLimit: count + 1,
		})
	}
	if err != nil {
		return fmt.Errorf("list messages of channel %s after sequence %d: %w", r.channelID, sequence, err)
	}
	newer, nextCursor := splitPage(rows, int(count))
	slices.Reverse(newer)
	r.page.Items, r.page.HasNewer = newer, nextCursor != nil
	return nil
}

func (s *service) listMessageChanges(ctx context.Context, member changefeed.Member, channelID uuid.UUID, afterVersion int64) (changes api.MessageChanges, err error) {
	err = s.readChannel(ctx, member, channelID, func(queries *db.Queries, bandVersion int64) error {
		rows, err := queries.ListMessagesByVersion(ctx, db.ListMessagesByVersionParams{
			ChannelID: channelID, AfterVersion: afterVersion, PageSize: changesPageSize,
		})
		if err != nil {
			return fmt.Errorf("list messages of channel %s after version %d: %w", channelID, afterVersion, err)
		}
		changes = api.MessageChanges{Items: convert.MapSlice(rows, toAPIMessage), Version: bandVersion}
		if len(rows) >= changesPageSize {
			changes.Version = rows[len(rows)-1].Version
			changes.HasMore = changes.Version < bandVersion
		}
		return nil
	})
	return changes, err
}

// splitPage returns the first pageSize rows, and a cursor when rows holds more.
func splitPage(rows []db.Message, pageSize int) (items []api.Message, nextCursor *string) {
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		nextCursor = new(strconv.FormatInt(rows[pageSize-1].Sequence, 10))
	}
	return convert.MapSlice(rows, toAPIMessage), nextCursor
}

// parseCursor returns the sequence in cursor, which the contract limits to 16 digits. A nil cursor is past every message.
func parseCursor(cursor *string) int64 {
	sequence, err := strconv.ParseInt(convert.GetOrDefault(cursor, ""), 10, 64)
	if err != nil {
		return math.MaxInt64
	}
	return sequence
}
