import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  openMoreItem,
  setOffline,
  test,
} from '../support/test';

test('announcements as an admin', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Announcements');
  await captureScreen(page, 'announcements');
  await getButton(page, 'More options').first().click();
  await captureScreen(page, 'announcement-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'New announcement').click();
  await captureScreen(page, 'announcement-editor');
  await setOffline(page, true);
  await getField(page, 'Message').fill('Soundcheck moves to five.');
  await getButton(page, 'Post').click();
  await captureScreen(page, 'announcement-editor-failed');
});

test('announcements empty, as a member', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Announcements');
  await captureScreen(page, 'announcements-empty');
});

test('announcements offline, as a member', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.jonas, bandId);
  await setOffline(page, true);
  await openMoreItem(page, 'Announcements');
  await captureScreen(page, 'announcements-member-offline');
});
