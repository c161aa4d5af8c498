import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {getSetlistContent, type SetlistContent, type SongsById} from '../setlists';

/** A setlist and its songs as they were when the show started. */
export interface GigSnapshot extends SetlistContent {
  songsById: SongsById;
}

export function createSnapshot(content: SetlistContent, songsById: SongsById): GigSnapshot {
  const songIds = content.items.flatMap(item => item.songId ?? []);
  return {...getSetlistContent(content), songsById: pick(songsById, songIds)};
}

/** Reports whether the items and the versions of their songs are equal. */
export function isSameSnapshot(left: GigSnapshot, right: GigSnapshot): boolean {
  const getVersions = ({songsById}: GigSnapshot) => mapValues(songsById, song => song?.version);
  return isEqual(left.items, right.items) && isEqual(getVersions(left), getVersions(right));
}
