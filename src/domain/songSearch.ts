import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type {Song} from '../services/api/api.generated';
import {getCanonicalKey} from './chords';
import {normalizeSearchText} from './searchText';

export type SearchableSong = Pick<Song, 'title' | 'artist' | 'tags' | 'lyrics'>;

export const SONG_SORT_ORDERS = ['title', 'artist', 'key', 'tempo', 'updatedAt'] as const;
export type SongSortOrder = (typeof SONG_SORT_ORDERS)[number];

/** A shorter query would match the lyrics of nearly every song. */
const MIN_LYRICS_QUERY_LENGTH = 3;
const CHORD_OR_DIRECTIVE_PATTERN = /\[[^[\]\n]*\]|^\s?\{.*\}$/gm;

/** Caches the result of getText for the lifetime of each song. An edit replaces the song's object. */
function memoizeBySong(getText: (song: SearchableSong) => string) {
  const texts = new WeakMap<SearchableSong, string>();
  return (song: SearchableSong): string => {
    const text = texts.get(song) ?? getText(song);
    texts.set(song, text);
    return text;
  };
}

const getNormalizedTitle = memoizeBySong(song => normalizeSearchText(song.title));

const getNormalizedHeading = memoizeBySong(song =>
  normalizeSearchText([song.title, song.artist, ...song.tags].join(' ')),
);

/** Returns the sung words of song, each after a space. Only the first call for a song is expensive. */
export const getNormalizedLyrics = memoizeBySong(
  song => ` ${normalizeSearchText(song.lyrics.replace(CHORD_OR_DIRECTIVE_PATTERN, ''))}`,
);

/**
 * Returns the songs that match query in any part of their title, artist and tags, then those with query
 * as a phrase of their lyrics. Each group keeps the order of songs.
 */
export function searchSongs<Item extends SearchableSong>(
  songs: Item[],
  query: string,
  {includesLyrics = true} = {},
): Item[] {
  const phrase = normalizeSearchText(query);
  if (phrase === '') {
    return songs.filter(song => song.title.includes(query.trim()));
  }
  const words = phrase.split(' ');
  const [headingMatches, otherSongs] = partition(songs, song =>
    words.every(word => getNormalizedHeading(song).includes(word)),
  );
  if (!includesLyrics || phrase.length < MIN_LYRICS_QUERY_LENGTH) {
    return headingMatches;
  }
  const lyricsPhrase = ` ${phrase}`;
  return headingMatches.concat(
    otherSongs.filter(song => getNormalizedLyrics(song).includes(lyricsPhrase)),
  );
}

/** Returns songs in sortOrder, then by title. Songs without the sorted value come last. */
export function sortSongs(songs: Song[], sortOrder: SongSortOrder): Song[] {
  const getSortValue = {
    title: () => 0,
    artist: (song: Song) => song.artist && normalizeSearchText(song.artist),
    key: (song: Song) => song.key && getCanonicalKey(song.key),
    tempo: (song: Song) => song.tempo,
    updatedAt: (song: Song) => -Date.parse(song.updatedAt),
  }[sortOrder];
  return sortBy(songs, [getSortValue, getNormalizedTitle]);
}

/** Returns the keys of songs in alphabetical order, with one spelling for enharmonic keys. */
export function listSongKeys(songs: Pick<Song, 'key'>[]): string[] {
  return [...new Set(songs.flatMap(song => (song.key ? getCanonicalKey(song.key) : [])))].sort();
}

export function filterSongsByKey<Item extends Pick<Song, 'key'>>(
  songs: Item[],
  key: string,
): Item[] {
  const canonicalKey = getCanonicalKey(key);
  return songs.filter(song => song.key && getCanonicalKey(song.key) === canonicalKey);
}
