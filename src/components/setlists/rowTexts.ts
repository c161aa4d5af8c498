import type {SetlistOutline, SetlistRow} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {i18n} from '../../locales/i18n';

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

export function formatMinutes(durationSec: number): string {
  return i18n.t('setlists.minutes', {count: Math.round(durationSec / 60)});
}

/** Returns "10 songs · 49 min", without the duration unless that of every row is known. */
export function formatSetlistSummary({
  songCount,
  durationSec,
  unknownDurationCount,
}: SetlistOutline): string {
  return joinDetails(
    i18n.t('setlists.songCount', {count: songCount}),
    durationSec > 0 && unknownDurationCount === 0 && formatMinutes(durationSec),
  );
}
