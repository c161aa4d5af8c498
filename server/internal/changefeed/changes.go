package changefeed

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// defaultPageBytes is about 130 kB when compressed, which arrives within 30 seconds at 40 kbit/s.
const defaultPageBytes = 512 << 10

var errCursorExpired = apierror.New(http.StatusGone, "cursor_expired", "cursor is not valid here: pull again without one")

// RunSnapshot runs read in a read-only, repeatable-read transaction.
func (f *Feed) RunSnapshot(ctx context.Context, read func(queries *db.Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, f.pool, options, func(tx pgx.Tx) error { return read(db.New(tx)) })
}

func (f *Feed) loadChanges(ctx context.Context, queries *db.Queries, member Member, params api.ListChangesParams) (api.Changes, error) {
	position, err := queries.GetSyncPosition(ctx, member.BandID)
	if err != nil {
		return api.Changes{}, fmt.Errorf("load version of band %s: %w", member.BandID, err)
	}
	afterVersion, err := parseCursor(params.Cursor, position)
	if err != nil {
		return api.Changes{}, err
	}
	rows, err := queries.ListBandChanges(ctx, db.ListBandChangesParams{
		BandID:       member.BandID,
		UserID:       member.UserID,
		AfterVersion: afterVersion,
		BandVersion:  position.Version,
		PageBytes:    convert.GetOrDefault(params.PageBytes, defaultPageBytes),
	})
	if err != nil {
		return api.Changes{}, fmt.Errorf("list changes of band %s after version %d: %w", member.BandID, afterVersion, err)
	}

	changes := api.Changes{Version: position.Version, Deletions: []api.Deletion{}}
	if len(rows) > 0 && rows[0].IsPageFull {
		changes.Version = rows[len(rows)-1].Version
		changes.HasMore = changes.Version < position.Version
	}
	changes.Cursor = fmt.Sprintf("%s.%d", position.Epoch, changes.Version)

	changedIDs := map[ResourceType][]uuid.UUID{}
	for _, row := range rows {
		if row.Deleted {
			changes.Deletions = append(changes.Deletions, api.Deletion{ResourceType: row.ResourceType, ID: row.ResourceID, Version: row.Version})
		} else {
			resourceType := ResourceType(row.ResourceType)
			changedIDs[resourceType] = append(changedIDs[resourceType], row.ResourceID)
		}
	}
	for resourceType, ids := range changedIDs {
		if err := f.loaders[resourceType](ctx, queries, member, ids, &changes.Resources); err != nil {
			return api.Changes{}, fmt.Errorf("load %d changed %s: %w", len(ids), resourceType, err)
		}
	}
	for _, loadSummary := range f.summaryLoaders {
		if err := loadSummary(ctx, queries, member, &changes); err != nil {
			return api.Changes{}, err
		}
	}
	return changes, nil
}

// parseCursor returns the version in cursor, which has the form "epoch.version". A nil cursor is version 0.
func parseCursor(cursor *string, position db.GetSyncPositionRow) (int64, error) {
	if cursor == nil || *cursor == "" {
		return 0, nil
	}
	epoch, versionText, _ := strings.Cut(*cursor, ".")
	version, err := strconv.ParseInt(versionText, 10, 64)
	if err != nil || epoch != position.Epoch.String() || version > position.Version {
		return 0, errCursorExpired
	}
	return version, nil
}
