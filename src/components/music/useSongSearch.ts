import {useEffect, useMemo, useState} from 'react';
import {getNormalizedLyrics, searchSongs} from '../../domain/songSearch';
import type {Song} from '../../services/api';

/** Half a frame, which leaves the other half to keystrokes. */
const TIME_SLICE_MS = 8;

interface SongSearch {
  matchingSongs: Song[];
  /** True while matches in the lyrics may still be added to matchingSongs. */
  isSearching: boolean;
}

/** Normalizes the lyrics of songs in time slices, then calls onComplete. Returns a function that cancels. */
function normalizeLyricsInSlices(songs: Song[], onComplete: () => void): () => void {
  let songIndex = 0;
  const timer = setInterval(() => {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    while (songIndex < songs.length && Date.now() < deadlineMs) {
      getNormalizedLyrics(songs[songIndex]);
      songIndex += 1;
    }
    if (songIndex === songs.length) {
      clearInterval(timer);
      onComplete();
    }
  }, 0);
  return () => clearInterval(timer);
}

/** Searches songs for query. Their lyrics are not read before the first keystroke, which does not wait for them. */
export function useSongSearch(songs: Song[], query: string): SongSearch {
  const [areLyricsReady, setAreLyricsReady] = useState(false);
  const hasQuery = query !== '';

  useEffect(() => {
    if (hasQuery) {
      return normalizeLyricsInSlices(songs, () => setAreLyricsReady(true));
    }
  }, [hasQuery, songs]);

  const matchingSongs = useMemo(
    () => searchSongs(songs, query, {includesLyrics: areLyricsReady}),
    [songs, query, areLyricsReady],
  );
  return {matchingSongs, isSearching: hasQuery && !areLyricsReady};
}
