import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from 'lodash';
import {useCallback} from 'react';
import {selectEvents} from '../../core/calendar/calendarSelectors';
import {hasEnded, toWallClock} from '../../domain/calendar/eventTime';
import {findLinkedEvent} from '../../domain/setlists';
import {useAppSelector, useNow} from '../../hooks';

const selectEventsBySetlistId = createSelector([selectEvents], events =>
  groupBy(events, event => event.setlistId ?? ''),
);

export interface LinkedEvent {
  startMs: number;
  /** YYYY-MM-DD at the venue. */
  date: string;
  hasEnded: boolean;
}

/** Returns a function that gives the event of a setlist: its next, else its latest. */
export function useLinkedEvents(): (setlistId: string) => LinkedEvent | undefined {
  const eventsBySetlistId = useAppSelector(selectEventsBySetlistId);
  const nowMs = useNow();
  return useCallback(
    setlistId => {
      const event = findLinkedEvent(setlistId, eventsBySetlistId[setlistId] ?? [], nowMs);
      return (
        event && {
          startMs: Date.parse(event.start),
          date: toWallClock(event.start, event.timeZone).date,
          hasEnded: hasEnded(event, nowMs),
        }
      );
    },
    [eventsBySetlistId, nowMs],
  );
}
