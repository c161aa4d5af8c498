import type {Page} from '@playwright/test';
import {
  blockDates,
  buildPeriod,
  createGig,
  createLargeBand,
  denyCalendarPermission,
  getDate,
  listDeviceCalendarTitles,
  openCalendarLink,
  openEvent,
  openNewEvent,
  pickDateOrTime,
} from '../support/calendar';
import {createSetlistBand, swipeStage} from '../support/setlists';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

const getSyncSwitch = (page: Page) => page.getByRole('switch', {name: 'Sync to device calendar'});
const getMemberRow = (page: Page, name: string) =>
  page.getByRole('listitem').filter({hasText: name});

async function saveEditor(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

test('acceptance 6: Calendar permission denied', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await denyCalendarPermission(page);
  await openNewEvent(page);

  await getSyncSwitch(page).click();

  await expect(getText(page, 'Calendar access is off')).toBeVisible();
  await expect(getSyncSwitch(page)).not.toBeChecked();
});

test('acceptance 10: Live gig mode offline, from an event', async ({openApp}) => {
  const {admin, member, bandId, setlist} = await createSetlistBand();
  await createGig(admin, bandId, {setlistId: setlist.id});
  const page = await openApp(member, bandId);
  await setOffline(page, true);
  await restartApp(page);
  await openEvent(page, 'Spring Fair');

  await getButton(page, 'Start live gig mode').click();

  await expect(getText(page, 'Words of the opener')).toBeVisible();
  await swipeStage(page, 'left');
  await expect(getText(page, 'Words of the ballad')).toBeVisible();
});

test('one tap on Home answers the next event', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await createGig(admin, bandId);
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];

  await getButton(memberPage, 'I’m going').click();

  await expect(getText(adminPage, '1 going')).toBeVisible();
});

test('a date that a member blocks warns in the editor', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await openCalendarLink(memberPage, 'Blocked dates');
  await getButton(memberPage, 'Block dates').click();
  await pickDateOrTime(memberPage, 'First day', getDate(10));
  await saveEditor(memberPage);
  await openNewEvent(adminPage);

  await pickDateOrTime(adminPage, 'Starts', getDate(10));

  await expect(getText(adminPage, /^Ben is away/)).toBeVisible();
});

test('a blocked date shows as no until the member answers', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await blockDates(member, bandId, 10, 10);
  await createGig(admin, bandId);
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await openEvent(adminPage, 'Spring Fair');
  await openEvent(memberPage, 'Spring Fair');
  await expect(getText(getMemberRow(adminPage, 'Ben Ortiz'), 'No')).toBeVisible();
  await expect(memberPage.getByRole('radio', {name: 'No'})).toBeChecked();

  await memberPage.getByRole('radio', {name: 'Going'}).click();

  await expect(getMemberRow(adminPage, 'Ben Ortiz')).toContainText('Going');
});

/** Creates a gig, and opens the member's phone with that gig in its device calendar. */
async function openSyncedPhone(openApp: OpenApp) {
  const {admin, member, bandId} = await createTestBand();
  const event = await createGig(admin, bandId);
  const page = await openApp(member, bandId);
  await openNewEvent(page);
  await getSyncSwitch(page).click();
  await expect.poll(() => listDeviceCalendarTitles(page)).toEqual(['Spring Fair']);
  return {admin, bandId, event, page};
}

test('another member’s edit reaches the device calendar', async ({openApp}) => {
  const {admin, bandId, event, page} = await openSyncedPhone(openApp);

  await admin.call('updateEvent', {
    bandId,
    eventId: event.id,
    updateEventRequest: {...event, title: 'May Fair'},
  });

  await expect.poll(() => listDeviceCalendarTitles(page)).toEqual(['May Fair']);
});

test('another member’s deletion reaches the device calendar', async ({openApp}) => {
  const {admin, bandId, event, page} = await openSyncedPhone(openApp);

  await admin.call('deleteEvent', {bandId, eventId: event.id});

  await expect.poll(() => listDeviceCalendarTitles(page)).toEqual([]);
});

test('confirming a tentative gig on its page changes only its status', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const details = {venue: 'Millbrook Green', fee: {amountMinor: 45000, currency: 'GBP'}};
  await createGig(admin, bandId, {...details, status: 'tentative'});
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair');

  await getButton(page, 'Mark as confirmed').click();

  await expect(getText(page, 'Event confirmed')).toBeVisible();
  const {items} = await admin.call('listEvents', {bandId});
  expect(items).toMatchObject([{...details, status: 'confirmed'}]);
});

test('cancelling an event from its menu marks it as cancelled', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  await createGig(admin, bandId);
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair');

  await getButton(page, 'More options').click();
  await getButton(page, 'Cancel event').click();
  await getText(page, 'Cancel “Spring Fair”?').waitFor();
  await getButton(page, 'Cancel event').click();

  await expect(getText(page, /^This one’s off/)).toBeVisible();
});

test('a large band’s attendance is ticked in the list of all members', async ({openApp}) => {
  const {admin, bandId} = await createLargeBand();
  await createGig(admin, bandId, buildPeriod(-2));
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair', 'Past');

  await getButton(page, 'Show all 14').click();
  await page.getByRole('checkbox', {name: 'Jo Keane attended'}).click();

  await expect(getText(page.getByRole('dialog'), 'Attended: 1 of 14')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a device in ${timezoneId} books and shows an overnight gig in venue time`, async ({
    openApp,
  }) => {
    const {admin, bandId} = await createTestBand();
    const page = await openApp(admin, bandId, {timezoneId});
    await openNewEvent(page);
    await getField(page, 'Title').fill('Late show');
    await pickDateOrTime(page, 'Starts', '2090-03-11');
    await pickDateOrTime(page, 'End time', '01:00');
    await getButton(page, /^Time zone/).click();
    await getField(page, 'Search by city').fill('tokyo');
    await getButton(page, /^Tokyo/).click();

    await saveEditor(page);

    const {items} = await admin.call('listEvents', {bandId});
    expect(items).toMatchObject([{start: '2090-03-11T10:00:00Z', end: '2090-03-11T16:00:00Z'}]);
    await expect(getButton(page, /^Sat 11 Late show Gig · 19:00–0?1:00 Tokyo time/)).toBeVisible();
  });
}

test('an edit of this and later events leaves the earlier ones', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openNewEvent(page);
  await getField(page, 'Title').fill('Practice');
  await pickDateOrTime(page, 'Starts', getDate(2));
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await pickDateOrTime(page, 'Until', getDate(16));
  await saveEditor(page);
  await getButton(page, /\d Practice /)
    .nth(1)
    .click();
  await getButton(page, 'Edit event').click();
  await getField(page, 'Title').fill('Full run');

  await getButton(page, 'Save').click();
  await getButton(page, 'This and later events').click();

  const listTitles = async () =>
    (await admin.call('listEvents', {bandId})).items.map(event => event.title);
  await expect.poll(listTitles).toEqual(['Practice', 'Full run', 'Full run']);
});

test('saving over a newer version offers both', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const event = await createGig(member, bandId);
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair');
  await getButton(page, 'Edit event').click();
  await getField(page, 'Title').fill('My title');
  await member.call('updateEvent', {
    bandId,
    eventId: event.id,
    updateEventRequest: {...event, title: 'Their title'},
  });

  await getButton(page, 'Save').click();
  await expect(getText(page, 'Their title')).toBeVisible();
  await getButton(page, 'Keep my version').click();

  await expect(page.getByRole('heading', {name: 'My title'})).toBeVisible();
});

test('an event that could not be saved offline survives a restart as a draft', async ({
  openApp,
}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await setOffline(page, true);
  await openNewEvent(page);
  await getField(page, 'Title').fill('Spring Fair');
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Couldn’t reach the server/)).toBeVisible();

  await restartApp(page);
  await openNewEvent(page);

  await expect(getField(page, 'Title')).toHaveValue('Spring Fair');
});

test('finding a free date from the editor keeps what was typed', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await blockDates(member, bandId, -1, 4);
  const page = await openApp(admin, bandId);
  await openNewEvent(page);
  await getField(page, 'Title').fill('Spring Fair');

  await getButton(page, 'Find a free date').click();
  await page.getByRole('checkbox', {name: 'Any day'}).click();
  await getButton(page, /^Move to/).click();
  await saveEditor(page);

  const {items} = await admin.call('listEvents', {bandId});
  expect(items).toMatchObject([{title: 'Spring Fair', start: expect.stringContaining(getDate(5))}]);
});

test('closed attendance shows in the attendance record', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  await createGig(admin, bandId, buildPeriod(-2));
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair', 'Past');

  await page.getByRole('checkbox', {name: 'Ada Lane attended'}).click();
  await expect(getText(page, 'Attended: 1 of 2')).toBeVisible();
  await getButton(page, 'Close attendance').click();
  await expect(getText(page, 'Attendance is closed.')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Show month').click();
  await getButton(page, /^My attendance/).click();
  await expect(getText(page, '100%')).toBeVisible();
});

test('the editor refuses an end before the start', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openNewEvent(page);

  await pickDateOrTime(page, 'Ends', getDate(-1));

  await expect(getText(page, 'The end must be after the start.')).toBeVisible();
});

test('deleting this and later events leaves the earlier ones', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  await createGig(admin, bandId, {repeat: {intervalWeeks: 1, until: getDate(24)}});
  const page = await openApp(admin, bandId);
  const rows = getButton(page, /\d Spring Fair /);
  await openTab(page, 'Calendar');
  await rows.nth(1).click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete this and later events').click();
  await getButton(page, 'Delete').click();

  await expect(rows).toHaveCount(1);
});
