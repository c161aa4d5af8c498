import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy} from 'lodash';
import {findNextEvent} from '../../domain/calendar/eventTime';
import {getEffectiveReply} from '../../domain/calendar/replies';
import type {Reply} from '../../domain/calendar/replies';
import type {Event, Member, Rsvp, Unavailability} from '../../services/api';
import {selectActiveMembers} from '../bands/bandSelectors';
import {createRecordListSelector} from '../resources/resourceSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

export interface MemberReply extends Reply {
  member: Member;
}

const noUnavailabilities: Unavailability[] = [];

const selectUnorderedEvents = createRecordListSelector('events');

/** The active band's events, by start. */
export const selectEvents = createSelector([selectUnorderedEvents], events =>
  sortBy(events, event => Date.parse(event.start)),
);

export const selectNextEvent = createSelector(
  [selectUnorderedEvents, (_state: RootState, nowMs: number) => nowMs],
  findNextEvent,
);

export const selectRsvpsByEventId = createSelector(
  [createRecordListSelector('rsvps')],
  (rsvps): Record<string, Rsvp[] | undefined> => groupBy(rsvps, rsvp => rsvp.eventId),
);

/** The blocked dates of the active band's current members, by first date. */
export const selectUnavailabilities = createSelector(
  [createRecordListSelector('unavailabilities'), selectActiveMembers],
  (unavailabilities, members) =>
    sortBy(
      unavailabilities.filter(item => members.some(member => member.userId === item.userId)),
      item => item.from,
    ),
);

const selectUnavailabilitiesByUserId = createSelector([selectUnavailabilities], unavailabilities =>
  groupBy(unavailabilities, item => item.userId),
);

export const selectMemberUnavailabilities = (state: RootState, userId: string): Unavailability[] =>
  selectUnavailabilitiesByUserId(state)[userId] ?? noUnavailabilities;

/** Every current member's effective reply to event. */
export const selectReplies = createSelector(
  [
    (_state: RootState, event: Event) => event,
    selectActiveMembers,
    selectRsvpsByEventId,
    selectUnavailabilitiesByUserId,
  ],
  (event, members, rsvpsByEventId, unavailabilitiesByUserId): MemberReply[] =>
    members.map(member => {
      const rsvp = rsvpsByEventId[event.id]?.find(({userId}) => userId === member.userId);
      return {
        member,
        ...getEffectiveReply(event, rsvp, unavailabilitiesByUserId[member.userId] ?? []),
      };
    }),
);

export const selectOwnReply = (state: RootState, event: Event) =>
  selectReplies(state, event).find(reply => reply.member.userId === selectUserId(state));

/** The current members who are ticked in the attendance of eventId. */
export const selectAttendeeIds = createSelector(
  [
    selectActiveMembers,
    (state: RootState, eventId: string | undefined) =>
      eventId === undefined ? undefined : selectRsvpsByEventId(state)[eventId],
  ],
  (members, rsvps = []) =>
    members
      .map(member => member.userId)
      .filter(userId => rsvps.some(rsvp => rsvp.userId === userId && rsvp.attended)),
);
