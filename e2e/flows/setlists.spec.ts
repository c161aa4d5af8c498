import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import moment from 'moment-timezone';
import {
  chooseRowAction,
  createSetlistBand,
  dragRow,
  openSetlist,
  readSharedPdf,
  reverseSetlist,
  testSongs,
} from '../support/setlists';
import type {SetlistBand} from '../support/setlists';
import {
  expect,
  getButton,
  getField,
  getText,
  openTab,
  restartApp,
  serveAppFilesOffline,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

/** Returns the stored order of each setlist, as indexes into the original items. */
async function listStoredOrders({admin, bandId, setlist}: SetlistBand): Promise<number[][]> {
  const {items: setlists} = await admin.call('listSetlists', {bandId});
  const originalIds = setlist.items.map(item => item.id);
  return setlists.map(({items}) => items.map(item => originalIds.indexOf(item.id)));
}

async function openBuilder(openApp: OpenApp, band: SetlistBand): Promise<Page> {
  const page = await openApp(band.member, band.bandId);
  await openSetlist(page);
  return page;
}

async function moveOpenerDownOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await chooseRowAction(page, '1. Opener', 'Move down');
  await getButton(page, /^2. Opener/).waitFor();
}

test('acceptance 5: Reorder and export a setlist', async ({openApp}) => {
  const band = await createSetlistBand();
  const page = await openBuilder(openApp, band);

  await dragRow(page, 'Тёмная ночь', 'Opener');
  await page.mouse.up();
  await expect.poll(() => listStoredOrders(band)).toEqual([[2, 0, 1]]);
  await getButton(page, 'Export PDF').click();

  expect(await readSharedPdf(page)).toMatch(
    /^Test Band Friday · \w+ \d+ \w+ \d{4} .* 1 Тёмная ночь F#m 140 BPM 2 Opener G 112 BPM 3 Ballad Em 68 BPM/,
  );
});

test('builds a setlist from several songs and a break', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand();
  const page = await openApp(member, bandId);
  await openTab(page, 'Setlists');

  await getButton(page, 'New setlist').click();
  await getField(page, 'Name').fill('Saturday');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add songs').first().click();
  await page.getByRole('checkbox', {name: /Opener/}).click();
  await page.getByRole('checkbox', {name: /Ballad/}).click();
  await getButton(page, 'Add 2 songs').click();
  await chooseRowAction(page, '1. Opener', 'Add a break below');

  await expect(getText(page, '17:20')).toBeVisible();
  await expect(getText(page, 'Saved')).toBeVisible();
});

test('keeps the ticked songs when the picker is closed and opened again', async ({openApp}) => {
  const page = await openBuilder(openApp, await createSetlistBand());
  await getButton(page, 'Add songs').click();
  await page.getByRole('checkbox', {name: /Ballad/}).click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Add songs').click();

  await expect(page.getByRole('checkbox', {name: /Ballad/})).toBeChecked();
});

test('removes a song from the setlist after a confirmation', async ({openApp}) => {
  const band = await createSetlistBand();
  const page = await openBuilder(openApp, band);

  await chooseRowAction(page, '1. Opener', 'Remove from setlist');
  await getButton(page, 'Remove').click();

  await expect.poll(() => listStoredOrders(band)).toEqual([[1, 2]]);
});

test('scrolls to a break that is added below the screen', async ({openApp}) => {
  const page = await openBuilder(openApp, await createSetlistBand(Array(14).fill(testSongs[0])));

  await getButton(page, 'Add break').click();

  await expect(getButton(page, 'Break · 10:00')).toBeInViewport();
});

test('exports a chord book in the key of the row while offline', async ({openApp}) => {
  const page = await openBuilder(openApp, await createSetlistBand());
  await serveAppFilesOffline(page);
  await setOffline(page, true);

  await chooseRowAction(page, '1. Opener', 'Change key');
  await page.getByRole('radio', {name: 'Bb', exact: true}).click();
  await getButton(page, 'Export PDF').click();
  await page.getByRole('radio', {name: /Chord book/}).click();

  expect(await readSharedPdf(page)).toContain(
    '1. Opener Key Bb · 112 BPM Words of the opener Bb F/A La la',
  );
});

test('dates the PDF by the linked event at its venue', async ({openApp}) => {
  const band = await createSetlistBand();
  const timeZone = 'Pacific/Auckland';
  const start = moment.tz(timeZone).add(10, 'days').hour(9);
  await band.admin.call('createEvent', {
    bandId: band.bandId,
    createEventRequest: {
      id: randomUUID(),
      type: 'gig',
      title: 'Matinee',
      start: start.toISOString(),
      end: start.clone().add(2, 'hours').toISOString(),
      timeZone,
      setlistId: band.setlist.id,
    },
  });
  const page = await openBuilder(openApp, band);

  await getButton(page, 'Export PDF').click();

  expect(await readSharedPdf(page)).toContain(start.format('dddd D MMMM YYYY'));
});

test('names unsupported characters before sharing', async ({openApp}) => {
  const page = await openBuilder(
    openApp,
    await createSetlistBand([{...testSongs[0], title: 'Night 夜'}]),
  );

  await getButton(page, 'Export PDF').click();
  await getButton(page, 'Share PDF').click();

  await expect(page.getByText('Night 夜: 夜')).toBeVisible();
  expect(await readSharedPdf(page, 'Share anyway')).toContain('1 Night');
});

test('keeps an offline edit through a restart', async ({openApp}) => {
  const page = await openBuilder(openApp, await createSetlistBand());
  await moveOpenerDownOffline(page);

  await restartApp(page);
  await openSetlist(page);

  await expect(getButton(page, /^2. Opener/)).toBeVisible();
  await expect(getText(page, 'Not saved yet')).toBeVisible();
});

test('saves an offline edit after reconnecting', async ({openApp}) => {
  const band = await createSetlistBand();
  const page = await openBuilder(openApp, band);
  await moveOpenerDownOffline(page);

  await setOffline(page, false);

  await expect.poll(() => listStoredOrders(band)).toEqual([[1, 0, 2]]);
});

for (const {buttonLabels, expectedOrders} of [
  {buttonLabels: ['Keep mine'], expectedOrders: [[1, 0, 2]]},
  {buttonLabels: ['Use theirs'], expectedOrders: [[2, 1, 0]]},
  {
    buttonLabels: ['Keep both', 'Create'],
    expectedOrders: [
      [1, 0, 2],
      [2, 1, 0],
    ],
  },
]) {
  test(`resolves a version conflict with "${buttonLabels[0]}"`, async ({openApp}) => {
    const band = await createSetlistBand();
    const page = await openBuilder(openApp, band);
    await moveOpenerDownOffline(page);
    await reverseSetlist(band);
    await setOffline(page, false);

    for (const label of ['Compare versions', ...buttonLabels]) {
      await getButton(page, label).click();
    }

    await expect(getText(page, 'Saved')).toBeVisible();
    expect(await listStoredOrders(band)).toEqual(expectedOrders);
  });
}

test('lets the creator delete a setlist', async ({openApp}) => {
  const {admin, bandId} = await createSetlistBand();
  const page = await openApp(admin, bandId);
  await openSetlist(page);

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete setlist').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No setlists yet')).toBeVisible();
});
