import {buildPeriod, createGig, openCalendarLink} from '../support/calendar';
import {createTestBand, expect, getButton, getText, setOffline, test} from '../support/test';

test('an independent parser reads the feed back to the same events', async () => {
  const {default: ICAL} = await import('ical.js');
  const {admin, bandId} = await createTestBand();
  const titles = [
    'Rock, paper; scissors',
    'Line one\nline two',
    `Back\\slash: "quoted" \\n`,
    '🎸 Кафе 東京 '.repeat(9).trim(),
  ];
  const statuses = ['confirmed', 'tentative', 'cancelled'] as const;
  const events = await Promise.all(
    titles.map((title, index) =>
      createGig(admin, bandId, {
        ...buildPeriod(index),
        title,
        venue: title,
        notes: title,
        status: statuses[index % statuses.length],
      }),
    ),
  );
  const {feedPath} = await admin.call('replaceCalendarSubscription', {bandId});

  const response = await fetch(admin.serverUrl + feedPath);

  const components = new ICAL.Component(ICAL.parse(await response.text())).getAllSubcomponents(
    'vevent',
  );
  const parsedEvents = components.map(component => {
    const {uid, summary, location, description, startDate, endDate} = new ICAL.Event(component);
    const status = String(component.getFirstPropertyValue('status')).toLowerCase();
    return {
      id: uid,
      title: summary,
      venue: location,
      notes: description,
      start: startDate.toString(),
      end: endDate.toString(),
      status,
    };
  });
  expect(events).toMatchObject(parsedEvents);
});

test('a revoked subscription link stops answering', async ({openApp}) => {
  const {member, bandId} = await createTestBand();
  const page = await openApp(member, bandId);
  await openCalendarLink(page, 'Sync and subscribe');
  await getButton(page, 'Create my link').click();
  const feedUrl = await getText(page, /calendar\.ics$/).innerText();
  expect((await fetch(feedUrl)).status).toBe(200);

  await getButton(page, 'Revoke link').click();
  await getButton(page.getByRole('dialog'), 'Revoke link').click();

  await expect(getButton(page, 'Create my link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});

test('device sync turns on while the server does not answer for the link', async ({openApp}) => {
  const {member, bandId} = await createTestBand();
  const page = await openApp(member, bandId);
  await page.route('**/calendar-subscription', () => {});
  await openCalendarLink(page, 'Sync and subscribe');

  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).toBeChecked();
  await expect(getButton(page, 'Loading your link')).toBeVisible();
});

test('the link waits for a connection, and loads when it returns', async ({openApp}) => {
  const {member, bandId} = await createTestBand();
  const page = await openApp(member, bandId);
  await setOffline(page, true);
  await openCalendarLink(page, 'Sync and subscribe');
  await expect(getText(page, 'Your link shows here once you’re back online.')).toBeVisible();

  await setOffline(page, false);

  await expect(getButton(page, 'Create my link')).toBeVisible();
});
