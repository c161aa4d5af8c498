import {extractChords} from '../chords';
import {readChartText} from './chartText';
import {convertChordLines} from './chordLines';
import {interpretSong} from './songProperties';
import type {ImportedSong} from './types';

/** Reports whether text has lines of bare chords that convertChordLines would put in brackets. */
export function hasChordLines(text: string): boolean {
  return extractChords(convertChordLines(text)).length > extractChords(text).length;
}

/**
 * Returns the song in text, pasted whole into an empty editor. Returns null for several songs, and
 * for text without chords or directives, whose first lines are lyrics and not a title.
 */
export function parsePastedSong(text: string): ImportedSong | null {
  const isChart = /^\s*\{.*\}/m.test(text) || extractChords(convertChordLines(text)).length > 0;
  const rawSongs = isChart ? readChartText(text) : [];
  return rawSongs.length === 1 ? interpretSong(rawSongs[0]).song : null;
}
