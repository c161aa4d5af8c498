import {addKittyEntry} from '../support/kitty';
import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openMoreItem,
  setOffline,
  test,
} from '../support/test';

test('kitty as an admin', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Kitty');
  await captureScreen(page, 'kitty-admin');
  await getButton(page, /Old Tram Shed fee/).click();
  await captureScreen(page, 'kitty-entry');
  await getButton(page, /Open Old Tram Shed/).click();
  await getButton(page, 'Split a fee').scrollIntoViewIfNeeded();
  await captureScreen(page, 'kitty-gig');
  await getButton(page, 'Split a fee').click();
  await captureScreen(page, 'kitty-split');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'kitty-menu');
  await getButton(page, /Totals per member/).click();
  await getText(page, 'Shares received').first().waitFor();
  await captureScreen(page, 'kitty-member-totals');
});

test('kitty as a member on a small phone', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.marta, bandId, {viewport: {width: 320, height: 640}});
  await openMoreItem(page, 'Kitty');
  await captureScreen(page, 'kitty-member-small');
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('1,234.5');
  await captureScreen(page, 'kitty-editor-small');
  await getField(page, 'Amount').fill('7.1234');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'kitty-editor-invalid-small');
});

test('kitty empty, queued and failed', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Kitty');
  await captureScreen(page, 'kitty-empty');
  await setOffline(page, true);
  await addKittyEntry(page, '85', 'T-shirt sales');
  await captureScreen(page, 'kitty-offline');
  await admin.call('updateBand', {bandId, updateBandRequest: {currency: 'EUR'}});
  await setOffline(page, false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'kitty-failed');
});
