import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  openMoreItem,
  test,
} from '../support/test';

test('announcements as an admin', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await captureScreen(page, 'announcement-on-home');
  await openMoreItem(page, 'Announcements');
  await captureScreen(page, 'announcements');
  await getButton(page, 'New announcement').click();
  await captureScreen(page, 'announcement-editor');
});

test('announcements empty, as a member', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Announcements');
  await captureScreen(page, 'announcements-empty');
});
