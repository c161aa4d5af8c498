import {useEffect, useLayoutEffect, useState} from 'react';
import {selectOpenGig} from '../../core/gigMode/gigSelectors';
import type {GigSession} from '../../core/gigMode/gigSlice';
import {closeGig, openGig, syncGig} from '../../core/gigMode/gigThunks';
import {useAppDispatch, useAppSelector, useDevice} from '../../hooks';

/** A third of the server's lease, so that one lost frame does not end it. */
const SYNC_INTERVAL_MS = 20_000;

/**
 * Keeps setlistId open and the screen awake while the component is mounted. Returns undefined on the
 * first render, and null when there is nothing to play.
 */
export function useGigSession(setlistId: string): GigSession | null | undefined {
  const dispatch = useAppDispatch();
  const {keepAwake} = useDevice();
  const session = useAppSelector(selectOpenGig);
  const isSocketOpen = useAppSelector(state => state.connection.isSocketOpen);
  const [openedSetlistId, setOpenedSetlistId] = useState<string>();

  useLayoutEffect(() => {
    dispatch(openGig(setlistId));
    setOpenedSetlistId(setlistId);
    return () => dispatch(closeGig());
  }, [dispatch, setlistId]);

  useEffect(() => keepAwake.acquire(), [keepAwake]);

  useEffect(() => {
    if (!isSocketOpen) {
      return;
    }
    dispatch(syncGig());
    const timer = setInterval(() => dispatch(syncGig()), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isSocketOpen, setlistId]);

  return openedSetlistId === setlistId ? session : undefined;
}
