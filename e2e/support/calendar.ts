import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {FakeCalendarState} from '../../dev/fakes/FakeCalendar';
import {addMember} from '../../dev/seed/ApiClient';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {toInstant, toWallClock} from '../../src/domain/calendar/eventTime';
import {addDays} from '../../src/domain/calendar/plainDate';
import type {CreateEventRequest, Event} from '../../src/services/api';
import {getButton, getField, openTab} from './phone';
import {createTestBand, createUser} from './services';
import type {TestBand} from './services';

const DEVICE_CALENDAR_KEY = 'gigbag.deviceCalendar';
const timeZone = 'Europe/London';

export function getDate(dayOffset: number): string {
  return addDays(toWallClock(Date.now(), timeZone).date, dayOffset);
}

/** 19:00 to 22:00 in London, dayOffset days from today. */
export function buildPeriod(dayOffset: number) {
  const date = getDate(dayOffset);
  return {
    start: toInstant({date, time: '19:00'}, timeZone),
    end: toInstant({date, time: '22:00'}, timeZone),
    timeZone,
  };
}

/** Creates the gig "Spring Fair", ten days from today unless overrides says otherwise. */
export function createGig(
  client: ApiClient,
  bandId: string,
  overrides: Partial<CreateEventRequest> = {},
): Promise<Event> {
  return client.call('createEvent', {
    bandId,
    createEventRequest: {
      id: randomUUID(),
      type: 'gig',
      title: 'Spring Fair',
      ...buildPeriod(10),
      ...overrides,
    },
  });
}

const PLAYER_NAMES = [
  'Cleo Marsh',
  'Dev Rao',
  'Edie Shaw',
  'Femi Cole',
  'Gus Byrne',
  'Hana Ito',
  'Ivo Petrov',
  'Jo Keane',
  'Kit Moreau',
  'Lena Falk',
  'Mo Haddad',
  'Nell Price',
];

/** Creates the test band with 14 members, of whom Nell Price joins last. */
export async function createLargeBand(): Promise<TestBand & {players: ApiClient[]}> {
  const band = await createTestBand();
  const players = await Promise.all(PLAYER_NAMES.map(createUser));
  for (const player of players) {
    await addMember(band.bandId, band.admin, player);
  }
  return {...band, players};
}

export async function blockDates(
  client: ApiClient,
  bandId: string,
  fromOffset: number,
  toOffset: number,
): Promise<void> {
  await client.call('createUnavailability', {
    bandId,
    createUnavailabilityRequest: {
      id: randomUUID(),
      from: getDate(fromOffset),
      to: getDate(toOffset),
    },
  });
}

export async function openCalendarLink(page: Page, name: string): Promise<void> {
  await openTab(page, 'Calendar');
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function openNewEvent(page: Page): Promise<void> {
  await openTab(page, 'Calendar');
  await getButton(page, 'New event').click();
}

/** Opens the first agenda row that shows title. */
export async function openEvent(
  page: Page,
  title: string,
  period: 'Upcoming' | 'Past' = 'Upcoming',
): Promise<void> {
  await openTab(page, 'Calendar');
  await getButton(page, 'Show agenda').click();
  await page.getByRole('radio', {name: period}).click();
  await getButton(page, new RegExp(`\\d ${title} `))
    .first()
    .click();
}

/** Sets the date or time field label to value, which is YYYY-MM-DD or HH:mm. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  const input = getField(page, value.includes(':') ? 'Pick time' : 'Pick date');
  await getButton(page, new RegExp(`^${label},`)).click();
  await input.fill(value);
  await getButton(page, 'Done').click();
  await input.waitFor({state: 'hidden'});
}

export async function denyCalendarPermission(page: Page): Promise<void> {
  await page.evaluate(
    key => localStorage.setItem(key, '{"permission":"denied"}'),
    DEVICE_CALENDAR_KEY,
  );
  await page.evaluate(() => window.gigbag.core.flushStorage());
  await page.reload();
}

export async function listDeviceCalendarTitles(page: Page): Promise<string[]> {
  const json = await page.evaluate(key => localStorage.getItem(key), DEVICE_CALENDAR_KEY);
  const {entries = {}}: Partial<FakeCalendarState> = JSON.parse(json ?? '{}');
  return Object.values(entries).map(entry => entry.title);
}
