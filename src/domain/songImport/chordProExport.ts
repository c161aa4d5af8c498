import type {SongFields} from '../../services/api/api.generated';
import {parseDirective, splitLines} from '../chords/syntax';
import {formatDuration} from '../duration';
import {MAX_IMPORT_SONG_COUNT, MAX_SONG_FILE_BYTES} from '../songLimits';
import {splitIntoBatches} from './batches';

// Other ChordPro readers ignore directives that start with "x_".
export const NOTE_DIRECTIVE = 'x_gigbag_notes';
/** Every line from this directive to the next song is lyrics, to be imported unchanged. */
export const LYRICS_DIRECTIVE = 'x_gigbag_lyrics';
/** Wraps a lyric line that would otherwise start a new song. */
export const ESCAPED_LINE_PATTERN = /^\{x_gigbag_line: (.*)\}$/;

const SONG_SEPARATOR = '{new_song}\n';

/** Returns song as ChordPro text, which imports as the same song. */
export function formatChordPro(song: SongFields): string {
  const directives = [
    ['title', song.title],
    ['artist', song.artist],
    ['key', song.key],
    ['tempo', song.tempo],
    ['duration', song.durationSec && formatDuration(song.durationSec)],
    ...(song.tags ?? []).map(tag => ['tag', tag]),
    [NOTE_DIRECTIVE, splitLines((song.notes ?? '').replace(/\\/g, '\\\\')).join('\\n')],
  ];
  const lines = [
    ...directives.filter(([, value]) => value).map(([name, value]) => `{${name}: ${value}}`),
    `{${LYRICS_DIRECTIVE}}`,
    ...splitLines(song.lyrics ?? '').map(escapeLyricLine),
  ];
  return `${lines.join('\n')}\n`;
}

/** Returns songs as the text of as few ChordPro files as stay within the limits of an import. */
export function formatChordProFiles(songs: SongFields[]): string[] {
  const texts = songs.map(formatChordPro);
  return splitIntoBatches(texts, {
    maxItemCount: MAX_IMPORT_SONG_COUNT,
    maxByteCount: MAX_SONG_FILE_BYTES,
    serializeItem: text => text + SONG_SEPARATOR,
  }).map(batch => batch.join(SONG_SEPARATOR));
}

function escapeLyricLine(line: string): string {
  const isReserved = parseDirective(line)?.name === 'new_song' || ESCAPED_LINE_PATTERN.test(line);
  return isReserved ? `{x_gigbag_line: ${line}}` : line;
}
