import type {Page} from '@playwright/test';
import {
  createGig,
  denyCalendarPermission,
  getDate,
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
  await page.getByRole('switch').click();
  await getText(page, 'Calendar access is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-permission-denied');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await getField(page, 'Fee (GBP)').fill('450');
  await captureScreen(page, 'event-editor-booking');
});

test('empty calendar, subscription and conflict', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await captureScreen(page, 'home-no-event');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-empty');
  await getButton(page, /^Sync and subscribe/).click();
  await getButton(page, 'Create my link').click();
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'calendar-sync');
  await goBack(page);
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
