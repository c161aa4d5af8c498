import type {Page, Route} from '@playwright/test';
import {calendarSyncFinished} from '../../src/core/calendar/deviceCalendarSlice';
import {
  blockDates,
  buildPeriod,
  createGig,
  createLargeBand,
  denyCalendarPermission,
  getDate,
  openCalendarLink,
  openEvent,
  openNewEvent,
  pickDateOrTime,
} from '../support/calendar';
import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';

const goBack = (page: Page) => getButton(page, 'Back').click();

test('calendar views', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-month');
  await getButton(page, 'Find a date').click();
  await captureScreen(page, 'calendar-find-date');
  await page.getByRole('checkbox', {name: 'Weeknights'}).click();
  await captureScreen(page, 'calendar-find-date-weeknights');
  await getButton(page, 'Edit my blocked dates').click();
  await captureScreen(page, 'calendar-blocked-dates');
  await getButton(page, /Holiday/).click();
  await captureScreen(page, 'calendar-blocked-dates-editor');
  await getButton(page, 'Close').click();
  await goBack(page);
  await goBack(page);
  await getButton(page, /^My attendance/).click();
  await captureScreen(page, 'calendar-attendance-record');
  await goBack(page);
  await getButton(page, 'Show agenda').click();
  await captureScreen(page, 'calendar-agenda');
});

test('event detail', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await captureScreen(page, 'home-next-event');
  await openEvent(page, 'Live at the Copper Room');
  await captureScreen(page, 'event-detail');
  await getButton(page, 'Split a fee').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-scrolled');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'event-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Add Other').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-schedule');
  await getButton(page, 'Close').click();
  await goBack(page);
  await getButton(page, 'Show month').click();
  await openEvent(page, 'Harmonies and endings', 'Past');
  await captureScreen(page, 'event-detail-attendance');
});

test('a member offline on a narrow phone', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.jonas, bandId, {
    viewport: {width: 320, height: 640},
    locale: 'en-US',
  });
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-month-narrow');
  await setOffline(page, true);
  await openEvent(page, 'Spring Fair');
  await captureScreen(page, 'event-detail-member-offline');
  await goBack(page);
  await getButton(page, 'New event').click();
  await captureScreen(page, 'event-editor-offline');
});

test('event editor', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await denyCalendarPermission(page);
  await openNewEvent(page);
  await getField(page, 'Title').fill('Harbour Lights Festival');
  await pickDateOrTime(page, 'Starts', getDate(6));
  await captureScreen(page, 'event-editor-clash');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await captureScreen(page, 'event-editor-repeat');
  await page.getByRole('switch').click();
  await getText(page, 'Calendar access is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-permission-denied');
  await getField(page, 'Fee (GBP)').fill('450');
  await captureScreen(page, 'event-editor-booking');
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, 'event-editor-time-zone');
});

test('an invalid event and its draft', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openNewEvent(page);
  await pickDateOrTime(page, 'Ends', getDate(-1));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'event-editor-invalid');
  await getField(page, 'Title').fill('Spring Fair');
  await pickDateOrTime(page, 'Ends', getDate(0));
  await restartApp(page);
  await openNewEvent(page);
  await captureScreen(page, 'event-editor-draft');
});

test('tentative and cancelled events', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openEvent(page, 'Spring Fair');
  await captureScreen(page, 'event-detail-tentative');
  await goBack(page);
  await getButton(page, /Rooftop session/).click();
  await captureScreen(page, 'event-detail-cancelled');
});

test('an empty calendar', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await captureScreen(page, 'home-no-event');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-empty');
  await openCalendarLink(page, 'Blocked dates');
  await captureScreen(page, 'calendar-blocked-dates-empty');
  await goBack(page);
  await openCalendarLink(page, 'My attendance');
  await captureScreen(page, 'calendar-attendance-record-empty');
  await goBack(page);
  await getButton(page, 'Show agenda').click();
  await captureScreen(page, 'calendar-agenda-empty');
});

test('the subscription link', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  const heldRoutes: Route[] = [];
  await page.route('**/calendar-subscription', route => heldRoutes.push(route), {times: 1});
  await openCalendarLink(page, 'Sync and subscribe');
  await captureScreen(page, 'calendar-sync-loading');
  await heldRoutes[0].fulfill({status: 500, json: {code: 'internal', message: 'test failure'}});
  await getText(page, 'Couldn’t load your link').waitFor();
  await captureScreen(page, 'calendar-sync-error');
  await setOffline(page, true);
  await captureScreen(page, 'calendar-sync-offline');
  await setOffline(page, false);
  await getButton(page, 'Create my link').click();
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'calendar-sync');
  await page.evaluate(
    action => window.gigbag.core.store.dispatch(action),
    calendarSyncFinished({hasFailed: true}),
  );
  await captureScreen(page, 'calendar-sync-device-failed');
});

test('a large band', async ({openApp}) => {
  const {admin, bandId, players} = await createLargeBand();
  await Promise.all(players.map((player, index) => blockDates(player, bandId, 0, 2 * index)));
  await createGig(admin, bandId, buildPeriod(-2));
  const page = await openApp(admin, bandId);
  await openTab(page, 'Calendar');
  await getButton(page, 'Find a date').click();
  await captureScreen(page, 'calendar-find-date-large-band');
  await goBack(page);
  await openEvent(page, 'Spring Fair', 'Past');
  await captureScreen(page, 'event-detail-large-band');
  await getButton(page, 'Show all 14').click();
  await captureScreen(page, 'event-attendance-all');
});

test('an edit conflict', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  const event = await createGig(member, bandId);
  await openEvent(page, 'Spring Fair');
  await getButton(page, 'Edit event').click();
  await getField(page, 'Venue').fill('Millbrook Green');
  await member.call('updateEvent', {
    bandId,
    eventId: event.id,
    updateEventRequest: {...event, status: 'tentative'},
  });
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep my version').waitFor();
  await captureScreen(page, 'event-editor-conflict');
});

test('editing an event of a series', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  await createGig(admin, bandId, {repeat: {intervalWeeks: 1, until: getDate(24)}});
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair');
  await getButton(page, 'Edit event').click();
  await getField(page, 'Venue').fill('Millbrook Green');
  await getButton(page, 'Save').click();
  await getButton(page, 'This event only').waitFor();
  await captureScreen(page, 'event-editor-scope');
});

test('blocking the date of a gig', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await createGig(admin, bandId);
  const page = await openApp(member, bandId);
  await openCalendarLink(page, 'Blocked dates');
  await getButton(page, 'Block dates').click();
  await pickDateOrTime(page, 'First day', getDate(10));
  await captureScreen(page, 'calendar-blocked-dates-clash');
});
