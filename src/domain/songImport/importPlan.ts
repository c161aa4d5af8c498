import type {SongFields} from '../../services/api/api.generated';
import {MAX_IMPORT_SONG_COUNT} from '../songLimits';
import {collapseSpaces} from './songProperties';
import type {ImportedSong, ImportProblem, SongFileContents} from './types';

export interface SongFile extends SongFileContents {
  fileName: string;
}

export interface ImportPlan {
  newSongs: ImportedSong[];
  /** Songs that the band, or an earlier file, has under the same title and artist. */
  duplicateSongs: ImportedSong[];
  problems: (ImportProblem & {fileName: string})[];
}

/** Mirrors the server's rule for a duplicate. */
function getSongIdentity(song: {title: string; artist?: string | null}): string {
  return [song.title, song.artist ?? ''].map(collapseSpaces).join('\n').toLowerCase();
}

/** Sorts the songs of files into new ones and duplicates. A file that would pass the limit is left out. */
export function planImport(files: SongFile[], storedSongs: SongFields[]): ImportPlan {
  const storedIdentities = new Set(storedSongs.map(getSongIdentity));
  const newSongsByIdentity = new Map<string, ImportedSong>();
  const duplicateSongs: ImportedSong[] = [];
  const problems: ImportPlan['problems'] = [];
  for (const {fileName, songs, problems: fileProblems} of files) {
    const addedIdentities = new Set(
      songs
        .map(getSongIdentity)
        .filter(identity => !storedIdentities.has(identity) && !newSongsByIdentity.has(identity)),
    );
    if (newSongsByIdentity.size + addedIdentities.size > MAX_IMPORT_SONG_COUNT) {
      problems.push({fileName, code: 'too_many_songs'});
      continue;
    }
    fileProblems.forEach(problem => problems.push({...problem, fileName}));
    for (const song of songs) {
      const identity = getSongIdentity(song);
      const earlierSong = newSongsByIdentity.get(identity);
      if (earlierSong || storedIdentities.has(identity)) {
        duplicateSongs.push(song);
      }
      if (!storedIdentities.has(identity)) {
        newSongsByIdentity.set(identity, earlierSong ? mergeSongs(earlierSong, song) : song);
      }
    }
  }
  return {newSongs: [...newSongsByIdentity.values()], duplicateSongs, problems};
}

/** A spreadsheet row and a chart of the same song complete each other. first wins where both have a value. */
function mergeSongs(first: ImportedSong, second: ImportedSong): ImportedSong {
  return {
    ...first,
    // The key says what the chords are written in, so it follows the chart.
    key: first.lyrics || !second.lyrics ? (first.key ?? second.key) : (second.key ?? first.key),
    tempo: first.tempo ?? second.tempo,
    durationSec: first.durationSec ?? second.durationSec,
    lyrics: first.lyrics || second.lyrics,
    notes: first.notes || second.notes,
    tags: first.tags.length > 0 ? first.tags : second.tags,
  };
}

export function toSongFields(song: ImportedSong): SongFields {
  return {
    ...song,
    artist: song.artist ?? undefined,
    key: song.key ?? undefined,
    tempo: song.tempo ?? undefined,
    durationSec: song.durationSec ?? undefined,
  };
}
