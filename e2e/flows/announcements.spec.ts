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
