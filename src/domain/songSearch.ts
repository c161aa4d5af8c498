import sortBy from 'lodash/sortBy';
import type {Song} from '../services/api/api.generated';
import {getCanonicalKey} from './chords';
import {normalizeSearchText} from './searchText';

export type SearchableSong = Pick<Song, 'title' | 'artist' | 'tags' | 'lyrics'>;

export const SONG_SORT_ORDERS = ['title', 'artist', 'key', 'tempo', 'updatedAt'] as const;
export type SongSortOrder = (typeof SONG_SORT_ORDERS)[number];

/** A shorter query would match the lyrics of nearly every song. */
const PREFIX_LENGTH = 3;

interface IndexedLyrics {
  song: SearchableSong;
  text: string;
}

/** Finds songs by any part of their title, artist and tags, or by a phrase of their lyrics. */
export class SongSearchIndex {
  private readonly headings = new Map<SearchableSong, string>();
  private readonly songsWithIndexedLyrics = new Set<SearchableSong>();
  /** Maps the first characters from each word start to the lyrics that contain them. */
  private readonly lyricsByPrefix = new Map<string, IndexedLyrics[]>();

  /** Indexes the lyrics of song, unless they are already. search does so for any that are not. */
  indexLyrics(song: SearchableSong): void {
    if (this.songsWithIndexedLyrics.has(song)) {
      return;
    }
    this.songsWithIndexedLyrics.add(song);
    const sungText = song.lyrics.replace(/\[[^[\]\n]*\]|^\s?\{.*\}$/gm, '');
    const entry = {song, text: ` ${normalizeSearchText(sungText)}`};
    for (let index = 0; index !== -1; index = entry.text.indexOf(' ', index + 1)) {
      const prefix = entry.text.slice(index + 1, index + 1 + PREFIX_LENGTH);
      const entries = this.lyricsByPrefix.get(prefix);
      if (!entries) {
        this.lyricsByPrefix.set(prefix, [entry]);
      } else if (entries[entries.length - 1] !== entry) {
        entries.push(entry);
      }
    }
  }

  /** Returns the matches among songs in their order, with those that match only by lyrics last. */
  search<Item extends SearchableSong>(songs: Item[], query: string): Item[] {
    const phrase = normalizeSearchText(query);
    if (phrase === '') {
      return songs.filter(song => song.title.includes(query.trim()));
    }
    const words = phrase.split(' ');
    const lyricsMatches = this.findLyricsMatches(songs, phrase);
    const primaryResults: Item[] = [];
    const secondaryResults: Item[] = [];
    for (const song of songs) {
      const heading = this.getHeading(song);
      if (words.every(word => heading.includes(word))) {
        primaryResults.push(song);
      } else if (lyricsMatches.has(song)) {
        secondaryResults.push(song);
      }
    }
    return primaryResults.concat(secondaryResults);
  }

  private getHeading(song: SearchableSong): string {
    let heading = this.headings.get(song);
    if (heading === undefined) {
      heading = normalizeSearchText([song.title, song.artist, ...song.tags].join(' '));
      this.headings.set(song, heading);
    }
    return heading;
  }

  private findLyricsMatches(songs: SearchableSong[], phrase: string): Set<SearchableSong> {
    if (phrase.length < PREFIX_LENGTH) {
      return new Set();
    }
    songs.forEach(song => this.indexLyrics(song));
    const candidates = this.lyricsByPrefix.get(phrase.slice(0, PREFIX_LENGTH)) ?? [];
    const needle = ` ${phrase}`;
    return new Set(candidates.filter(({text}) => text.includes(needle)).map(({song}) => song));
  }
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
  return sortBy(songs, [getSortValue, song => normalizeSearchText(song.title)]);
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
