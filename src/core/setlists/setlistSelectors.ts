import {createSelector} from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import union from 'lodash/union';
import {buildOutline} from '../../domain/setlists';
import type {SetlistContent, SetlistOutline} from '../../domain/setlists';
import type {Setlist} from '../../services/api';
import {selectActiveBandId, selectRecord, selectTable} from '../resources/resourceSelectors';
import type {RootState} from '../types';

export interface SetlistSummary {
  id: string;
  name: string;
  outline: SetlistOutline;
  hasDraft: boolean;
}

export const selectSongsById = (state: RootState) => selectTable(state, 'songs');

export const selectSetlistDraft = (state: RootState, setlistId: string) =>
  state.setlistDrafts.drafts[setlistId];

/** Returns what this device shows for setlistId: the draft while there is one, else the stored setlist. */
export function selectSetlistContent(
  state: RootState,
  setlistId: string,
): SetlistContent | undefined {
  return (
    selectSetlistDraft(state, setlistId)?.content ?? selectRecord(state, 'setlists', setlistId)
  );
}

/** The active band's setlists by name, including the drafts of setlists that someone else deleted. */
export const selectSetlistSummaries = createSelector(
  [
    (state: RootState) => selectTable(state, 'setlists') as Partial<Record<string, Setlist>>,
    (state: RootState) => state.setlistDrafts.drafts,
    selectSongsById,
    selectActiveBandId,
  ],
  (setlists, drafts, songsById, bandId): SetlistSummary[] => {
    const draftIds = Object.keys(drafts).filter(id => drafts[id]?.bandId === bandId);
    const summaries = union(Object.keys(setlists), draftIds).map(id => {
      const content = drafts[id]?.content ?? setlists[id];
      return (
        content && {
          id,
          name: content.name,
          outline: buildOutline(content.items, songsById),
          hasDraft: id in drafts,
        }
      );
    });
    return compact(summaries).sort((left, right) => left.name.localeCompare(right.name));
  },
);
