import {useMemo} from 'react';
import {selectTable} from '../../core/resources/resourceSelectors';
import {buildOutline} from '../../domain/setlists';
import {useAppSelector, useRecord} from '../../hooks';
import type {Event} from '../../services/api';
import {formatSetlistSummary} from '../setlists';

export interface LinkedSetlist {
  id: string;
  name: string;
  /** "10 songs · 49 min" */
  summary: string;
}

/** The setlist of event, unless it has none or it is deleted. */
export function useLinkedSetlist(event: Event): LinkedSetlist | undefined {
  const setlist = useRecord('setlists', event.setlistId);
  const songs = useAppSelector(state => selectTable(state, 'songs'));
  return useMemo(
    () =>
      setlist && {
        id: setlist.id,
        name: setlist.name,
        summary: formatSetlistSummary(buildOutline(setlist.items, songs)),
      },
    [setlist, songs],
  );
}
