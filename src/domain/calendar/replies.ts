import type {
  Event,
  Member,
  Rsvp,
  RsvpAnswer,
  Unavailability,
} from '../../services/api/api.generated';
import {findClashes} from '../availability';
import {hasStarted} from './eventTime';
import type {EventPeriod} from './eventTime';

export interface Reply {
  /** Undefined while the member has not answered, which differs from maybe. */
  answer: RsvpAnswer | undefined;
  /** Whether answer is the no that a blocked date implies. */
  isDefault: boolean;
  attended: boolean;
}

/** An explicit answer always wins over the member's blocked dates. */
export function getEffectiveReply(
  period: EventPeriod,
  rsvp: Rsvp | undefined,
  memberUnavailabilities: Unavailability[],
): Reply {
  const isDefault = !rsvp?.answer && findClashes(period, memberUnavailabilities).length > 0;
  return {answer: isDefault ? 'no' : rsvp?.answer, isDefault, attended: rsvp?.attended ?? false};
}

export interface AttendanceEntry {
  event: Event;
  attended: boolean;
}

/**
 * Lists the events that count in member's record: those whose attendance was taken, by a tick or
 * by closing the checklist. An event from before the member joined counts only if they attended.
 */
export function listAttendanceEntries(
  member: Pick<Member, 'userId' | 'joinedAt'>,
  events: Event[],
  rsvpsByEventId: Record<string, Rsvp[] | undefined>,
  nowMs: number,
): AttendanceEntry[] {
  return events.flatMap(event => {
    const attendees = (rsvpsByEventId[event.id] ?? []).filter(rsvp => rsvp.attended);
    const attended = attendees.some(rsvp => rsvp.userId === member.userId);
    const wasTaken = attendees.length > 0 || event.attendanceClosedAt !== undefined;
    const wasMember = Date.parse(member.joinedAt) <= Date.parse(event.end);
    const tookPlace = event.status !== 'cancelled' && hasStarted(event, nowMs);
    return tookPlace && (attended || (wasTaken && wasMember)) ? [{event, attended}] : [];
  });
}
