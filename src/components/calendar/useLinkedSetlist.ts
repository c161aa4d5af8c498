import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTable} from '../../core/resources/resourceSelectors';
import {buildOutline} from '../../domain/setlists';
import {useAppSelector, useRecord} from '../../hooks';
import type {Event} from '../../services/api';

/** The setlist of event with a summary such as "10 songs · 49 min", unless it has none or it is deleted. */
export function useLinkedSetlist(event: Event) {
  const {t} = useTranslation();
  const setlist = useRecord('setlists', event.setlistId);
  const songs = useAppSelector(state => selectTable(state, 'songs'));
  return useMemo(() => {
    if (!setlist) {
      return undefined;
    }
    const {songCount, durationSec, unknownDurationCount} = buildOutline(setlist.items, songs);
    const parts: string[] = [t('calendar.detail.songCount', {count: songCount})];
    if (durationSec > 0 && unknownDurationCount === 0) {
      parts.push(t('calendar.detail.minuteCount', {count: Math.round(durationSec / 60)}));
    }
    return {id: setlist.id, name: setlist.name, summary: parts.join(' · ')};
  }, [setlist, songs, t]);
}
