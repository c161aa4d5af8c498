import type {Page} from '@playwright/test';
import {chooseFiles, posterFile} from '../support/files';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  test,
} from '../support/test';

async function openProfile(page: Page, name: string): Promise<void> {
  await openMoreItem(page, 'Members');
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** The row and the button of its confirmation have the same label. */
async function confirmAction(page: Page, label: string): Promise<void> {
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a promotion gives a member the admin actions, and a demotion takes them away', async ({
  openApp,
}) => {
  const {bandId, admin, member} = await createTestBand();
  const [adminPage, memberPage] = await Promise.all([
    openApp(admin, bandId),
    openApp(member, bandId),
  ]);
  await openProfile(adminPage, 'Ben Ortiz');
  await openProfile(memberPage, 'Ada Lane');

  await confirmAction(adminPage, 'Make admin');
  await expect(getButton(memberPage, 'Remove from band')).toBeVisible();

  await confirmAction(adminPage, 'Remove admin role');
  await expect(getButton(memberPage, 'Remove from band')).toBeHidden();
});

test('a removed member returns to the band picker', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const [adminPage, memberPage] = await Promise.all([
    openApp(admin, bandId),
    openApp(member, bandId),
  ]);
  await openProfile(adminPage, 'Ben Ortiz');

  await confirmAction(adminPage, 'Remove from band');

  await expect(getText(adminPage, '1 member')).toBeVisible();
  await expect(getButton(memberPage, 'Join by invite code')).toBeVisible();
});

test('an edited profile reaches another member with its cropped photo', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const [adminPage, memberPage] = await Promise.all([
    openApp(admin, bandId),
    openApp(member, bandId),
  ]);
  await openProfile(adminPage, 'Ben Ortiz');
  await openProfile(memberPage, 'Ben Ortiz');

  await getButton(memberPage, 'Edit profile').click();
  await chooseFiles(memberPage, 'Add a photo', posterFile);
  await expect(getButton(memberPage, 'Change photo')).toBeVisible();
  await getField(memberPage, 'Instruments').fill('Cello, Keys');
  await getField(memberPage, 'Bio').fill('Owns a van.');
  await getButton(memberPage, 'Save').click();

  await expect(getText(adminPage, 'Owns a van.')).toBeVisible();
  await expect(getText(adminPage, 'Cello')).toBeVisible();
  await expect(adminPage.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 512);
});

test('Message opens a direct message with the member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openProfile(page, 'Ben Ortiz');

  await getButton(page, 'Message Ben').click();

  await expect(getButton(page, 'Add to message')).toBeVisible();
  const {items: channels} = await member.call('listChannels', {bandId});
  expect(channels.filter(channel => channel.kind === 'dm')).toHaveLength(1);
});
