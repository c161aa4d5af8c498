import {useMemo} from 'react';
import {selectTable} from '../../core/resources/resourceSelectors';
import {buildOutline} from '../../domain/setlists';
import {useAppSelector, useRecord} from '../../hooks';
import type {Event} from '../../services/api';
import {formatSetlistSummary} from '../setlists';

/** The setlist of event with a summary such as "10 songs · 49 min", unless it has none or it is deleted. */
export function useLinkedSetlist(event: Event) {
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
