import {useMemo} from 'react';
import {selectSongView, songViewChanged} from '../../core/songs/songViewsSlice';
import type {SongView} from '../../core/songs/songViewsSlice';
import {inferKey, shiftKey} from '../../domain/chords';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {Song} from '../../services/api';

export interface PersonalKey extends SongView {
  /** The key that the chords are stored in. */
  writtenKey: string;
  /** The key after the user's transposition. */
  soundingKey: string;
  /** The key of the chord shapes behind the capo, which the chart shows. */
  shapeKey: string;
  changeView(changes: Partial<SongView>): void;
}

/** Returns the user's transposition of song, or null when song has no chords to transpose. */
export function usePersonalKey(song: Song): PersonalKey | null {
  const dispatch = useAppDispatch();
  const view = useAppSelector(state => selectSongView(state, song.id));
  const firstChordKey = useMemo(() => inferKey(song.lyrics), [song.lyrics]);
  if (!firstChordKey) {
    return null;
  }
  const writtenKey = song.key ?? firstChordKey;
  return {
    ...view,
    writtenKey,
    soundingKey: shiftKey(writtenKey, view.semitoneCount),
    shapeKey: shiftKey(writtenKey, view.semitoneCount - view.capoFret),
    changeView: changes =>
      dispatch(songViewChanged({bandId: song.bandId, songId: song.id, changes})),
  };
}
