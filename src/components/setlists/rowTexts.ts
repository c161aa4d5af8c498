import compact from 'lodash/compact';
import type {SetlistRow} from '../../domain/setlists';
import {i18n} from '../../locales/i18n';

export function joinDetails(...details: (string | false | undefined)[]): string {
  return compact(details).join(' · ');
}

export function getRowTitle(row: SetlistRow): string {
  return row.type === 'break'
    ? row.item.label || i18n.t('setlists.break')
    : (row.song?.title ?? i18n.t('setlists.removedSong'));
}

export function getNumberedRowTitle(row: SetlistRow): string {
  return row.type === 'song' ? `${row.songNumber}. ${getRowTitle(row)}` : getRowTitle(row);
}

export function formatTempo(tempo: number): string {
  return i18n.t('setlists.tempo', {tempo});
}

/** Returns "G · 112 BPM" without the values that row lacks. */
export function formatKeyAndTempo(row: SetlistRow): string {
  return row.type === 'song'
    ? joinDetails(row.key, !!row.song?.tempo && formatTempo(row.song.tempo))
    : '';
}
