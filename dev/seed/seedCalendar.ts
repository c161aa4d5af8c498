import {randomUUID} from 'node:crypto';
import {toInstant, toWallClock} from '../../src/domain/calendar/eventTime';
import {addDays} from '../../src/domain/calendar/plainDate';
import type {CreateEventRequest, RsvpAnswer} from '../../src/services/api';
import type {DemoUserName, SeedStep} from './types';

const HOME_TIME_ZONE = 'Europe/London';

interface DemoEvent extends Omit<CreateEventRequest, 'id' | 'start' | 'end'> {
  dayOffset: number;
  times: [start: string, end: string];
  setlistName?: string;
  answers?: Partial<Record<DemoUserName, RsvpAnswer>>;
  attendees?: DemoUserName[];
  isClosed?: boolean;
}

const getDate = (dayOffset: number) =>
  addDays(toWallClock(Date.now(), HOME_TIME_ZONE).date, dayOffset);

const mostlyGoing = {
  nia: 'going',
  theo: 'going',
  priya: 'going',
  marta: 'going',
  jonas: 'maybe',
} as const;
const everyone: DemoUserName[] = ['nia', 'theo', 'priya', 'marta', 'jonas'];
const rehearsal = {
  type: 'rehearsal',
  venue: 'Dockside Studios, room 2',
  times: ['19:30', '22:00'],
} satisfies Partial<DemoEvent>;
const schedule = [
  {label: 'Load-in', time: '18:00'},
  {label: 'Soundcheck', time: '18:45'},
  {label: 'On stage', time: '21:00'},
  {label: 'Curfew', time: '22:30'},
];

const demoEvents: DemoEvent[] = [
  {
    type: 'gig',
    title: 'Old Tram Shed',
    venue: 'Depot Lane',
    dayOffset: -8,
    times: ['18:00', '22:30'],
    schedule,
    setlistName: 'Old Tram Shed',
    fee: {amountMinor: 35000, currency: 'GBP'},
    answers: mostlyGoing,
    attendees: everyone,
    isClosed: true,
  },
  {
    ...rehearsal,
    title: 'Harmonies and endings',
    dayOffset: -3,
    answers: mostlyGoing,
    attendees: ['nia', 'theo', 'priya'],
  },
  {
    type: 'gig',
    title: 'Live at the Copper Room',
    venue: '14 Tanner Street',
    dayOffset: 3,
    times: ['18:00', '22:30'],
    schedule,
    setlistName: 'Copper Room set',
    notes: 'Use the side door, and bring a spare extension lead.',
    contact: 'Bookings desk, 020 7946 0123',
    fee: {amountMinor: 45000, currency: 'GBP'},
    answers: mostlyGoing,
  },
  {
    ...rehearsal,
    title: 'New songs night',
    setlistName: 'New songs',
    dayOffset: 8,
    answers: {theo: 'going', priya: 'going'},
  },
  {
    ...rehearsal,
    title: 'Band practice',
    dayOffset: 15,
    repeat: {intervalWeeks: 2, until: getDate(60)},
    answers: {nia: 'maybe', marta: 'going'},
  },
  {
    type: 'gig',
    status: 'tentative',
    title: 'Spring Fair',
    venue: 'Millbrook Green',
    dayOffset: 20,
    times: ['14:00', '16:00'],
    setlistName: 'Festival short set',
    answers: {theo: 'going'},
  },
  {
    type: 'gig',
    status: 'cancelled',
    title: 'Rooftop session',
    dayOffset: 25,
    times: ['19:00', '21:00'],
  },
  {
    type: 'gig',
    title: 'Late show in Hamburg',
    venue: 'Kellerbühne',
    timeZone: 'Europe/Berlin',
    dayOffset: 41,
    times: ['22:00', '02:00'],
    answers: mostlyGoing,
  },
];

const blockedRanges: [name: DemoUserName, fromOffset: number, toOffset: number, reason?: string][] =
  [
    ['jonas', 5, 7, 'Depping in Leeds'],
    ['jonas', 19, 21, 'Family wedding'],
    ['theo', 11, 12],
    ['marta', 10, 13, 'Work trip'],
    ['nia', 32, 36, 'Holiday'],
    ['priya', 26, 26, 'Exam'],
  ];

export const seedCalendar: SeedStep = async ({bandId, users}) => {
  const {items: setlists} = await users.theo.call('listSetlists', {bandId});

  async function addEvent({
    dayOffset,
    times,
    setlistName,
    answers = {},
    attendees = [],
    isClosed,
    timeZone = HOME_TIME_ZONE,
    ...fields
  }: DemoEvent) {
    const [startTime, endTime] = times;
    const {id: eventId} = await users.theo.call('createEvent', {
      bandId,
      createEventRequest: {
        ...fields,
        id: randomUUID(),
        timeZone,
        start: toInstant({date: getDate(dayOffset), time: startTime}, timeZone),
        end: toInstant(
          {date: getDate(dayOffset + (endTime < startTime ? 1 : 0)), time: endTime},
          timeZone,
        ),
        setlistId: setlists.find(setlist => setlist.name === setlistName)?.id,
      },
    });
    for (const [name, answer] of Object.entries(answers)) {
      await users[name as DemoUserName].call('setRsvp', {
        bandId,
        eventId,
        setRsvpRequest: {answer},
      });
    }
    for (const name of attendees) {
      await users.theo.call('setAttendance', {
        bandId,
        eventId,
        userId: users[name].user.id,
        setAttendanceRequest: {attended: true},
      });
    }
    if (isClosed) {
      await users.theo.call('setAttendanceClosed', {
        bandId,
        eventId,
        setAttendanceClosedRequest: {closed: true},
      });
    }
  }

  await Promise.all([
    ...demoEvents.map(addEvent),
    ...blockedRanges.map(([name, fromOffset, toOffset, reason]) =>
      users[name].call('createUnavailability', {
        bandId,
        createUnavailabilityRequest: {
          id: randomUUID(),
          from: getDate(fromOffset),
          to: getDate(toOffset),
          reason,
        },
      }),
    ),
  ]);
};
