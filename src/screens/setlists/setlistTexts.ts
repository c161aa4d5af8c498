import {formatTempo, getRowTitle} from '../../components/setlists';
import {formatDuration} from '../../domain/duration';
import type {PdfLabels} from '../../domain/setlistPdf';
import type {DurationTotal, SetlistRow, SongSet} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {i18n} from '../../locales/i18n';

/** Says so when some of the durations in the total are unknown. */
export function formatTotal(
  {durationSec, unknownDurationCount}: DurationTotal,
  formatSeconds = formatDuration,
): string {
  const duration = formatSeconds(durationSec);
  if (unknownDurationCount === 0) {
    return duration;
  }
  return durationSec > 0
    ? i18n.t('setlists.atLeast', {duration})
    : i18n.t('setlists.lengthUnknown');
}

export function formatSetDetail(songSet: SongSet): string {
  return joinDetails(
    i18n.t('setlists.songCount', {count: songSet.rows.length}),
    formatTotal(songSet),
  );
}

export function formatRowDuration({durationSec}: SetlistRow): string | undefined {
  return durationSec === undefined ? undefined : formatDuration(durationSec);
}

export const pdfLabels: PdfLabels = {
  removedSong: i18n.t('setlists.removedSong'),
  formatBreak: row => joinDetails(getRowTitle(row), formatRowDuration(row)),
  formatSet: songSet =>
    joinDetails(i18n.t('setlists.set', {number: songSet.setNumber}), formatSetDetail(songSet)),
  formatKey: key => i18n.t('setlists.pdf.key', {key}),
  formatTempo,
  formatContinuedTitle: title => i18n.t('setlists.pdf.continued', {title}),
};
