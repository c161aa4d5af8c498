import type {Route} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  test,
} from '../support/test';

test('a new announcement appears on a member’s Home', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const memberPage = await openApp(member, bandId);
  const adminPage = await openApp(admin, bandId);
  await openMoreItem(adminPage, 'Announcements');

  await getButton(adminPage, 'New announcement').click();
  await getField(adminPage, 'Message').fill('Load-in is at <b>six</b>');
  await getButton(adminPage, 'Post').click();

  await expect(getText(memberPage, 'Load-in is at <b>six</b>')).toBeVisible();
});

test('unpinning the newest announcement puts the earlier pinned one on Home', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  for (const text of ['Earlier post', 'Newer post']) {
    await admin.call('createAnnouncement', {
      bandId,
      createAnnouncementRequest: {id: randomUUID(), text},
    });
  }
  const page = await openApp(admin, bandId);
  await getButton(page, /Newer post/).click();

  await getButton(page, 'More options').first().click();
  await getButton(page, /Unpin/).click();
  await expect(getText(page, 'Not pinned')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Earlier post/)).toBeVisible();
});

test('a slow save closes no other screen after the editor was left', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Announcements');
  const heldRoute = new Promise<Route>(resolve =>
    page.route('**/announcements', resolve, {times: 1}),
  );
  await getButton(page, 'New announcement').click();
  await getField(page, 'Message').fill('Slow post');
  await getButton(page, 'Post').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getField(page, 'Message')).toHaveCount(0);

  const response = page.waitForResponse('**/announcements');
  await (await heldRoute).continue();
  await response;

  await expect(getText(page, 'Slow post')).toBeVisible();
  await expect(getButton(page, 'New announcement')).toBeVisible();
});

test('a deleted announcement leaves a member’s Home', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  await admin.call('createAnnouncement', {
    bandId,
    createAnnouncementRequest: {id: randomUUID(), text: 'Wrong venue'},
  });
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await expect(getText(memberPage, 'Wrong venue')).toBeVisible();
  await getButton(adminPage, /Wrong venue/).click();

  await getButton(adminPage, 'More options').click();
  await getButton(adminPage, /Delete/).click();
  await expect(getText(adminPage, 'Delete this announcement?')).toBeVisible();
  await getButton(adminPage, 'Delete').click();

  await expect(getText(memberPage, 'Wrong venue')).toBeHidden();
});
