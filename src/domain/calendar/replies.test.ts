import {buildEvent, buildRsvp, buildUnavailability} from '../../../dev/testing/calendarFixtures';
import {getEffectiveReply, listAttendanceEntries} from './replies';

describe('getEffectiveReply', () => {
  const event = buildEvent();
  const clashes = [buildUnavailability('2027-03-19', '2027-03-21')];

  it('defaults to no on a blocked date', () => {
    expect(getEffectiveReply(event, undefined, clashes)).toMatchObject({
      answer: 'no',
      isDefault: true,
    });
  });

  it('keeps an explicit answer on a blocked date', () => {
    expect(getEffectiveReply(event, buildRsvp({answer: 'going'}), clashes).answer).toBe('going');
  });

  it('has no answer without a clash or an explicit answer', () => {
    expect(getEffectiveReply(event, buildRsvp({attended: true}), []).answer).toBeUndefined();
  });
});

describe('listAttendanceEntries', () => {
  const member = {userId: 'user-1', joinedAt: '2027-01-01T00:00:00Z'};
  const ownTick = buildRsvp({attended: true});
  const otherTick = buildRsvp({userId: 'user-2', attended: true});
  const closed = {attendanceClosedAt: '2027-03-21T00:00:00Z'};
  const beforeJoining = {start: '2026-03-20T19:00:00Z', end: '2026-03-20T22:00:00Z'};

  it.each([
    ['a tick as attended', {}, [ownTick], [true]],
    ["only another member's tick as missed", {}, [otherTick], [false]],
    ['a closed checklist without a tick as missed', closed, [], [false]],
    ['nothing when attendance was not taken', {}, [buildRsvp({answer: 'going'})], []],
    ['nothing for a cancelled event', {status: 'cancelled' as const}, [ownTick], []],
    ['nothing for an event before joining', beforeJoining, [otherTick], []],
  ])('counts %s', (_name, overrides, rsvps, expected) => {
    const entries = listAttendanceEntries(
      member,
      [buildEvent(overrides)],
      {'event-1': rsvps},
      Date.parse('2027-04-01'),
    );

    expect(entries.map(entry => entry.attended)).toEqual(expected);
  });
});
