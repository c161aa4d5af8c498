import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {getDate, openEvent, openNewEvent, pickDateOrTime} from '../support/calendar';
import {swipeStage} from '../support/setlists';
import {buildTextFile, chooseImportFiles} from '../support/songs';
import {
  createUser,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  openTab,
  restartApp,
  setOffline,
  test,
  TEST_PASSWORD,
} from '../support/test';

const songFiles = [
  buildTextFile('opener.cho', '{title: Opener}\n{key: G}\n{tempo: 112}\nWords of the opener'),
  buildTextFile('ballad.cho', '{title: Ballad}\n{key: Em}\n{tempo: 68}\nWords of the ballad'),
];

async function signUpAndCreateBand(page: Page): Promise<void> {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill('Ada Lane');
  await getField(page, 'Email').fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Create band').click();
  await getField(page, 'Band name').fill('Night Bakery');
  await getButton(page, 'Create').click();
}

async function inviteBandmate(page: Page): Promise<void> {
  await getButton(page, /^Invite the band/).click();
  const inviteCode = await getText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await (await createUser('Ben Ortiz')).call('joinBand', {joinBandRequest: {inviteCode}});
  await expect(getText(page, 'Ben Ortiz')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function importSongs(page: Page): Promise<void> {
  await openTab(page, 'Songs');
  await getButton(page, 'Import songs').click();
  await chooseImportFiles(page, songFiles);
  await getButton(page, 'Import 2 songs').click();
  await expect(getText(page, '2 songs imported')).toBeVisible();
}

async function buildSetlist(page: Page): Promise<void> {
  await openTab(page, 'Setlists');
  await getButton(page, 'New setlist').first().click();
  await getField(page, 'Name').fill('First set');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add songs').first().click();
  await page.getByRole('checkbox', {name: /Opener/}).click();
  await page.getByRole('checkbox', {name: /Ballad/}).click();
  await getButton(page, 'Add 2 songs').click();
  await expect(getText(page, 'Saved')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function bookGig(page: Page): Promise<void> {
  await openNewEvent(page);
  await getField(page, 'Title').fill('Pier Hall');
  await pickDateOrTime(page, 'Starts', getDate(5));
  await getButton(page, /^Setlist,/).click();
  await getButton(page, /First set/).click();
  await getField(page, 'Fee (GBP)').fill('300');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function logPractice(page: Page): Promise<void> {
  await openMoreItem(page, 'Practice');
  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('30');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('img', {name: '1-day streak'})).toBeVisible();
}

async function playGigOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await restartApp(page);
  await openEvent(page, 'Pier Hall');
  await getButton(page, 'Start live gig mode').click();
  await expect(getText(page, 'Words of the opener')).toBeVisible();
  await swipeStage(page, 'left');
  await expect(getText(page, 'Words of the ballad')).toBeVisible();
  await getButton(page, 'Leave live gig mode').click();
  await setOffline(page, false);
  await expect(getText(page, /offline/)).toHaveCount(0);
}

async function splitFee(page: Page): Promise<void> {
  await getButton(page, 'Split a fee').click();
  await getButton(page, 'Pay').click();
}

test('a new band goes from sign-up to splitting the fee of its first gig', async ({openApp}) => {
  const page = await openApp();

  await signUpAndCreateBand(page);
  await inviteBandmate(page);
  await importSongs(page);
  await buildSetlist(page);
  await bookGig(page);
  await logPractice(page);
  await playGigOffline(page);
  await splitFee(page);

  await expect(getText(page, '−£150.00')).toHaveCount(2);
});
