import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import type {Event} from '../../services/api/api.generated';
import {hasEnded} from '../calendar/eventTime';

type LinkableEvent = Pick<Event, 'setlistId' | 'status' | 'start' | 'end' | 'timeZone'>;

/** Returns the next event of setlistId, one in progress included, else its latest. Cancelled events never count. */
export function findLinkedEvent<Linked extends LinkableEvent>(
  setlistId: string,
  events: Linked[],
  nowMs: number,
): Linked | undefined {
  const linkedEvents = events.filter(
    event => event.setlistId === setlistId && event.status !== 'cancelled',
  );
  const upcomingEvents = linkedEvents.filter(event => !hasEnded(event, nowMs));
  const getStartMs = (event: Linked) => Date.parse(event.start);
  return minBy(upcomingEvents, getStartMs) ?? maxBy(linkedEvents, getStartMs);
}
