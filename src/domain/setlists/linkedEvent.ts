import maxBy from 'lodash/maxBy';
import type {Event} from '../../services/api/api.generated';
import {findNextEvent} from '../calendar/eventTime';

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
  return (
    findNextEvent(linkedEvents, nowMs) ?? maxBy(linkedEvents, event => Date.parse(event.start))
  );
}
