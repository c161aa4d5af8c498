import {useEffect, useMemo, useState} from 'react';
import {SongSearchIndex} from '../../domain/songSearch';
import type {Song} from '../../services/api';

const INDEXING_BATCH_SIZE = 20;
const INDEXING_INTERVAL_MS = 30;

/** Returns the songs that match query. Lyrics are indexed ahead in small batches, which keeps typing fluid. */
export function useSongSearch(songs: Song[], query: string): Song[] {
  const [searchIndex] = useState(() => new SongSearchIndex());

  useEffect(() => {
    const pendingSongs = [...songs];
    const timer = setInterval(() => {
      pendingSongs.splice(0, INDEXING_BATCH_SIZE).forEach(song => searchIndex.indexLyrics(song));
      if (pendingSongs.length === 0) {
        clearInterval(timer);
      }
    }, INDEXING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [searchIndex, songs]);

  return useMemo(() => searchIndex.search(songs, query), [searchIndex, songs, query]);
}
