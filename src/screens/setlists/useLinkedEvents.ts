import {useCallback} from 'react';
import {selectEvents} from '../../core/calendar/calendarSelectors';
import {hasEnded, toWallClock} from '../../domain/calendar/eventTime';
import {findLinkedEvent} from '../../domain/setlists';
import {useAppSelector, useNow} from '../../hooks';

export interface LinkedEvent {
  startMs: number;
  /** YYYY-MM-DD at the venue. */
  date: string;
  hasEnded: boolean;
}

/** Returns a function that gives the event of a setlist: its next, else its latest. */
export function useLinkedEvents(): (setlistId: string) => LinkedEvent | undefined {
  const events = useAppSelector(selectEvents);
  const nowMs = useNow();
  return useCallback(
    setlistId => {
      const event = findLinkedEvent(setlistId, events, nowMs);
      return (
        event && {
          startMs: Date.parse(event.start),
          date: toWallClock(event.start, event.timeZone).date,
          hasEnded: hasEnded(event, nowMs),
        }
      );
    },
    [events, nowMs],
  );
}
