import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {getTheme} from '../../src/theme/themes';
import {openConversation} from '../support/chat';
import {
  createTestBand,
  createUser,
  expect,
  getButton,
  getField,
  getText,
  restartApp,
  setOffline,
  test,
  TEST_PASSWORD,
} from '../support/test';

const openSettings = (page: Page) => getButton(page, 'Your account').click();

function toCssColor(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

async function sendToGeneral(client: ApiClient, bandId: string, text: string) {
  const {items: channels} = await client.call('listChannels', {bandId});
  const channelId = channels.find(channel => channel.isDefault)?.id ?? '';
  await client.call('sendMessage', {
    bandId,
    channelId,
    sendMessageRequest: {id: randomUUID(), text},
  });
}

async function pickDarkSunburst(page: Page) {
  await openSettings(page);
  await getButton(page, /^Theme/).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('radio', {name: 'Sunburst'}).click();
}

async function confirmAction(page: Page, label: string) {
  await getButton(page, new RegExp(`^${label}`))
    .first()
    .click();
  await getButton(page.getByRole('dialog'), label).click();
}

async function downloadExport(page: Page, label: RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, label).click();
  return fs.readFile(await (await download).path());
}

test('acceptance 11: Theme change', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const {colors} = getTheme('sunburst', 'dark');
  const page = await openApp(admin, bandId);

  await pickDarkSunburst(page);
  await expect(getText(page, 'Sunburst')).toHaveCSS('color', toCssColor(colors.primary));
  await setOffline(page, true);
  await restartApp(page);

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', toCssColor(colors.surface));
});

test('saves a theme that was picked offline on the account after reconnecting', async ({
  openApp,
}) => {
  const client = await createUser('Nia Farrow');
  const page = await openApp(client);
  await setOffline(page, true);
  await pickDarkSunburst(page);

  await setOffline(page, false);

  await expect
    .poll(() => client.call('getMe', undefined))
    .toMatchObject({themeId: 'sunburst', darkMode: 'dark'});
});

test('changes the password', async ({openApp}) => {
  const page = await openApp(await createUser('Nia Farrow'));
  await openSettings(page);
  await getButton(page, /^Change password/).click();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill('a brand new password');

  await getButton(page, 'Save').click();

  await expect(getText(page, 'Password saved')).toBeVisible();
});

test('revokes the session of an offline sign-out after reconnecting', async ({openApp}) => {
  const client = await createUser('Nia Farrow');
  const page = await openApp(client);
  await setOffline(page, true);
  await openSettings(page);
  await confirmAction(page, 'Sign out');
  await expect(getButton(page, 'Create an account')).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(() => client.call('getMe', undefined).catch(error => error.code))
    .toBe('unauthenticated');
});

test('signs out everywhere', async ({openApp}) => {
  const client = await createUser('Nia Farrow');
  const secondSession = await client.call('logIn', {
    logInRequest: {email: client.user.email, password: TEST_PASSWORD},
  });
  const [page, secondPage] = [await openApp(client), await openApp({...client, ...secondSession})];
  await openSettings(page);

  await confirmAction(page, 'Sign out everywhere');

  await expect(getButton(page, 'Create an account')).toBeVisible();
  await expect(getText(secondPage, 'Welcome back.')).toBeVisible();
});

test('exports the user’s data', async ({openApp}) => {
  const {member, bandId} = await createTestBand();
  await sendToGeneral(member, bandId, 'hi');
  const page = await openApp(member, bandId);
  await openSettings(page);

  const file = await downloadExport(page, /^Export my data/);

  expect(JSON.parse(file.toString())).toMatchObject({
    account: {email: member.user.email},
    records: {messages: [{text: 'hi'}]},
  });
});

test('exports a band archive with channel history and no direct messages', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await sendToGeneral(member, bandId, 'for the band');
  const createChannelRequest = {id: randomUUID(), kind: 'dm' as const, memberIds: [admin.user.id]};
  const {id: channelId} = await member.call('createChannel', {bandId, createChannelRequest});
  await member.call('sendMessage', {
    bandId,
    channelId,
    sendMessageRequest: {id: randomUUID(), text: 'between us'},
  });
  const page = await openApp(admin, bandId);
  await openSettings(page);

  const files = unzipSync(await downloadExport(page, /^Export Test Band/));

  const allText = Object.values(files)
    .map(bytes => strFromU8(bytes))
    .join();
  expect(allText).toContain('for the band');
  expect(allText).not.toContain('between us');
});

test('shows a deleted account’s messages as from "Former member"', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await sendToGeneral(admin, bandId, 'See you at soundcheck');
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await openConversation(memberPage, 'general');
  await expect(getText(memberPage, /^Ada/)).toBeVisible();

  await openSettings(adminPage);
  await getButton(adminPage, 'Delete account').click();
  await adminPage.getByRole('radio', {name: 'Ben Ortiz'}).click();
  await getField(adminPage, 'Type DELETE to confirm').fill('DELETE');
  await getButton(adminPage.getByRole('dialog'), 'Delete account').click();

  await expect(getButton(adminPage, 'Create an account')).toBeVisible();
  await expect(getText(memberPage, /^Former member/)).toBeVisible();
  await expect(getText(memberPage, 'See you at soundcheck')).toBeVisible();
});
