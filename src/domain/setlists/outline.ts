import sumBy from 'lodash/sumBy';
import type {Song} from '../../services/api/api.generated';
import type {OrderedItem} from './items';

/** Scales drawings and auto-scroll for a song without a duration. It never enters a total. */
export const TYPICAL_SONG_DURATION_SEC = 210;

export type SongsById = Partial<Record<string, Song>>;

export interface SongRow {
  type: 'song';
  item: OrderedItem;
  /** Absent when the song is deleted. */
  song?: Song;
  /** Counts from 1 through all sets. */
  songNumber: number;
  setNumber: number;
  /** The key of the item, else that of the song. */
  key?: string;
  durationSec?: number;
}

export interface BreakRow {
  type: 'break';
  item: OrderedItem;
  durationSec?: number;
}

export type SetlistRow = SongRow | BreakRow;

export interface DurationTotal {
  /** The sum of the known durations. */
  durationSec: number;
  /** The number of rows without a duration. A deleted song is not played, so it is not among them. */
  unknownDurationCount: number;
}

/** A run of songs between breaks. */
export interface SongSet extends DurationTotal {
  setNumber: number;
  rows: SongRow[];
}

export interface SetlistOutline extends DurationTotal {
  rows: SetlistRow[];
  sets: SongSet[];
  songCount: number;
  breakCount: number;
  breakDurationSec: number;
}

/** Resolves the songs of items, numbers them, and totals each set and the whole setlist. */
export function buildOutline(items: OrderedItem[], songsById: SongsById): SetlistOutline {
  const rowsBySet: SongRow[][] = [];
  let songCount = 0;
  const rows = items.map((item, index): SetlistRow => {
    if (item.type === 'break') {
      return {type: 'break', item, durationSec: item.durationSec};
    }
    if (items[index - 1]?.type !== 'song') {
      rowsBySet.push([]);
    }
    songCount += 1;
    const song = item.songId ? songsById[item.songId] : undefined;
    const row: SongRow = {
      type: 'song',
      item,
      song,
      songNumber: songCount,
      setNumber: rowsBySet.length,
      key: song && (item.key || song.key),
      durationSec: song?.durationSec,
    };
    rowsBySet[rowsBySet.length - 1].push(row);
    return row;
  });
  const breakRows = rows.filter(row => row.type === 'break');
  return {
    ...sumDurations(rows),
    rows,
    sets: rowsBySet.map((setRows, index) => ({
      ...sumDurations(setRows),
      setNumber: index + 1,
      rows: setRows,
    })),
    songCount,
    breakCount: breakRows.length,
    breakDurationSec: sumDurations(breakRows).durationSec,
  };
}

/** Returns the set that row opens, if it opens one. */
export function findOpenedSet(outline: SetlistOutline, row: SetlistRow): SongSet | undefined {
  return outline.sets.find(songSet => songSet.rows[0] === row);
}

function sumDurations(rows: SetlistRow[]): DurationTotal {
  const playedRows = rows.filter(row => row.type === 'break' || row.song);
  return {
    durationSec: sumBy(playedRows, row => row.durationSec ?? 0),
    unknownDurationCount: playedRows.filter(row => row.durationSec === undefined).length,
  };
}
