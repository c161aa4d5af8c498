import fs from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {buildPeriod, createGig, openEvent} from '../support/calendar';
import {
  addKittyEntry,
  addKittyEntryWithLostResponse,
  createKittyEntry,
  withdrawKittyEntry,
} from '../support/kitty';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  restartApp,
  setOffline,
  test,
} from '../support/test';

const getBalance = (page: Page, amountText: string) =>
  page.getByLabel(`Balance ${amountText}`, {exact: true}).filter({visible: true});

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More options').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

test('acceptance 8: Kitty confirmation', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const memberPage = await openApp(member, bandId);
  const adminPage = await openApp(admin, bandId);
  await openMoreItem(memberPage, 'Kitty');
  await openMoreItem(adminPage, 'Kitty');

  await addKittyEntry(memberPage, '50.00', 'Door money');

  await expect(getText(memberPage, 'Pending')).toBeVisible();
  await expect(getBalance(memberPage, '£0.00')).toBeVisible();
  await expect(getButton(memberPage, 'Confirm Door money')).toHaveCount(0);

  await getButton(adminPage, 'Confirm Door money').click();

  await expect(getBalance(memberPage, '£50.00')).toBeVisible();
  await expect(getText(memberPage, 'Pending')).toHaveCount(0);
});

test('an entry and a log made offline are stored once after a restart and a reconnect', async ({
  openApp,
}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await setOffline(page, true);
  await openMoreItem(page, 'Kitty');
  await addKittyEntry(page, '12,5', 'Strings');
  await expect(getText(page, 'Pending · not sent yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await openMoreItem(page, 'Practice');
  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('30');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Pending')).toBeVisible();

  await restartApp(page);
  await openMoreItem(page, 'Practice');
  await expect(page.getByRole('img', {name: '1-day streak'})).toBeVisible();
  await expect(getText(page, 'Pending')).toBeVisible();
  await setOffline(page, false);

  await expect(getText(page, 'Pending')).toHaveCount(0);
  await expect(getText(page, 'General practice')).toHaveCount(1);
  expect((await member.call('listPracticeLogs', {bandId})).items).toMatchObject([{minutes: 30}]);
  expect((await member.call('listKittyEntries', {bandId})).items).toMatchObject([
    {amountMinor: 1250, description: 'Strings'},
  ]);
});

test('a member withdraws a pending entry', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  await createKittyEntry(member, bandId, 'Door money');
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Kitty');

  await withdrawKittyEntry(page, 'Door money');

  await expect(getText(page, 'Nothing in the kitty yet')).toBeVisible();
  expect((await member.call('listKittyEntries', {bandId})).items).toEqual([]);
});

test('an entry that is withdrawn offline is never stored', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');
  await setOffline(page, true);
  await addKittyEntry(page, '500', 'Typo');

  await withdrawKittyEntry(page, 'Typo');
  await addKittyEntry(page, '50', 'Door money');
  await setOffline(page, false);

  await expect(getBalance(page, '£50.00')).toBeVisible();
  const {items} = await admin.call('listKittyEntries', {bandId});
  expect(items).toMatchObject([{description: 'Door money'}]);
});

test('an offline withdrawal deletes the entry of a lost response', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const listEntries = async () => (await member.call('listKittyEntries', {bandId})).items;
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Kitty');
  await addKittyEntryWithLostResponse(page, 'Door money');
  expect(await listEntries()).toHaveLength(1);

  await withdrawKittyEntry(page, 'Door money');
  await setOffline(page, false);

  await expect.poll(listEntries).toEqual([]);
});

test('an offline withdrawal of an entry that was already confirmed says so', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');
  await addKittyEntryWithLostResponse(page, 'Door money');

  await withdrawKittyEntry(page, 'Door money');
  await setOffline(page, false);

  await expect(getText(page, 'Couldn’t withdraw “Door money”')).toBeVisible();
  await expect(getBalance(page, '£85.00')).toBeVisible();
});

test('a gig’s fee is split between those who attended', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const fee = {amountMinor: 30000, currency: 'GBP'};
  const gig = await createGig(admin, bandId, {...buildPeriod(-2), fee});
  await admin.call('setAttendance', {
    bandId,
    eventId: gig.id,
    userId: member.user.id,
    setAttendanceRequest: {attended: true},
  });
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair', 'Past');

  await getButton(page, 'Split a fee').click();
  await getButton(page, 'Pay').click();

  await expect(getText(page, 'Paid £300.00 to 1 member')).toBeVisible();
  await expect(getText(page, /^Share for Ben/)).toBeVisible();
});

test('a rejected entry leaves the balance and names who rejected it', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await createKittyEntry(admin, bandId, 'Door money');
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');

  await getButton(page, /Door money/).click();
  await getButton(page, /Reject$/).click();
  await expect(getText(page, 'Reject this entry?')).toBeVisible();
  await getButton(page, 'Reject').click();

  await expect(getBalance(page, '£0.00')).toBeVisible();
  await getButton(page, /Door money/).click();
  await expect(getText(page, 'Rejected by').locator('..')).toContainText('Ada');
});

test('the remainder of a split fee stays in the kitty', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');

  await chooseMenuAction(page, 'Split a fee');
  await getField(page, 'Fee').fill('100.01');
  await getField(page, 'Description').fill('Wedding');
  await getButton(page, 'Pay').click();

  await expect(getBalance(page, '£0.01')).toBeVisible();
  await expect(getText(page, '−£50.00')).toHaveCount(2);
});

test('a gig shows the entries that name it', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await createGig(admin, bandId, {title: 'Pier Hall'});
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('200');
  await getField(page, 'Description').fill('Deposit');
  await getButton(page, 'Gig, No gig').click();
  await page.getByRole('radio', {name: 'Pier Hall'}).click();
  await getButton(page, 'Save').click();

  await getButton(page, /Deposit/).click();
  await getButton(page, /Open Pier Hall/).click();

  await expect(getText(page, 'Net').locator('..')).toContainText('+£200.00');
});

test('the CSV export keeps a formula as text', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await createKittyEntry(admin, bandId, '=1+1');
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');

  const download = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export CSV');

  const csv = await fs.readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`2026-03-06,"'=1+1",50.00,,GBP,Confirmed,Ada Lane,,`);
});
