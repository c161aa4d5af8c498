package setlist

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
)

// encodeItems validates inputs and returns the value of the items column, sorted and numbered from 0.
func encodeItems(ctx context.Context, tx *changefeed.Transaction, inputs []api.SetlistItemInput) ([]byte, error) {
	items := make([]api.SetlistItem, len(inputs))
	isUsedID := map[uuid.UUID]bool{}
	var songIDs []uuid.UUID
	for index, input := range inputs {
		item := toItem(input, index)
		if item.Type == api.SetlistItemTypeSong && item.SongID == nil {
			return nil, apierror.NewFieldError(fmt.Sprintf("items.%d.songId", index), "is required when type is song")
		}
		if isUsedID[item.ID] {
			return nil, apierror.NewFieldError(fmt.Sprintf("items.%d.id", index), "repeats the id of an earlier item")
		}
		isUsedID[item.ID] = true
		songIDs = append(songIDs, convert.ListOptional(item.SongID)...)
		items[index] = item
	}
	if err := tx.RequireReferences(ctx, "items", changefeed.Songs, songIDs...); err != nil {
		return nil, err
	}
	slices.SortStableFunc(items, func(left, right api.SetlistItem) int { return cmp.Compare(left.Position, right.Position) })
	for index := range items {
		items[index].Position = index
	}
	return json.Marshal(items)
}

// toItem keeps only the fields that apply to input.Type.
func toItem(input api.SetlistItemInput, index int) api.SetlistItem {
	item := api.SetlistItem{
		ID:       convert.GetOrDefault(input.ID, uuid.New()),
		Type:     input.Type,
		Position: convert.GetOrDefault(input.Position, index),
		Note:     convert.TrimOptional(input.Note),
	}
	if input.Type == api.SetlistItemTypeSong {
		item.SongID, item.Key = input.SongID, convert.TrimOptional(input.Key)
	} else {
		item.Label, item.DurationSec = convert.TrimOptional(input.Label), input.DurationSec
	}
	return item
}
