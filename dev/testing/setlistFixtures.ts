import keyBy from 'lodash/keyBy';
import type {OrderedItem, SongsById} from '../../src/domain/setlists';
import type {Setlist, Song} from '../../src/services/api/api.generated';

/** Returns a song whose id is its title. */
export function buildSong(title: string, overrides: Partial<Song> = {}): Song {
  return {
    id: title,
    bandId: 'band',
    title,
    key: 'G',
    tempo: 120,
    durationSec: 180,
    lyrics: `[G]Lyrics of ${title}`,
    notes: '',
    tags: [],
    createdBy: 'user',
    updatedBy: 'user',
    updatedAt: '2027-03-01T12:00:00Z',
    version: 1,
    ...overrides,
  };
}

export function indexSongs(...songs: Song[]): SongsById {
  return keyBy(songs, song => song.id);
}

export function buildSongItem(songId: string, overrides: Partial<OrderedItem> = {}): OrderedItem {
  return {id: `item-${songId}`, type: 'song', songId, ...overrides};
}

export function buildBreakItem(id: string, durationSec?: number): OrderedItem {
  return {id, type: 'break', durationSec};
}

export function buildSetlist(items: OrderedItem[], overrides: Partial<Setlist> = {}): Setlist {
  return {
    id: 'setlist',
    bandId: 'band',
    name: 'Friday',
    items: items.map((item, position) => ({...item, position})),
    createdBy: 'user',
    createdAt: '2027-03-01T12:00:00Z',
    updatedBy: 'user',
    updatedAt: '2027-03-01T12:00:00Z',
    version: 1,
    ...overrides,
  };
}
