import {createGig, createLargeBand, openEvent} from '../support/calendar';
import {
  addKittyEntry,
  addKittyEntryWithLostResponse,
  createKittyEntry,
  withdrawKittyEntry,
} from '../support/kitty';
import {createLongNamesBand} from '../support/longNames';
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
  await getText(page, 'Received').first().waitFor();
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
  await getButton(page, /T-shirt sales/).click();
  await captureScreen(page, 'kitty-entry-queued');
  await getButton(page, 'Close').click();
  await admin.call('updateBand', {bandId, updateBandRequest: {currency: 'EUR'}});
  await setOffline(page, false);
  await getButton(page, 'Delete').waitFor();
  await captureScreen(page, 'kitty-failed');
});

test('a withdrawal that came too late', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');
  await addKittyEntryWithLostResponse(page, 'T-shirt sales');
  await withdrawKittyEntry(page, 'T-shirt sales');
  await setOffline(page, false);
  await getButton(page, 'Got it').waitFor();
  await captureScreen(page, 'kitty-withdrawal-failed');
});

test('kitty of a large band', async ({openApp}) => {
  const {bandId, admin, players} = await createLargeBand();
  await createKittyEntry(players[0], bandId, 'Door money');
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Kitty');
  await setOffline(page, true);
  await captureScreen(page, 'kitty-admin-offline');
  await setOffline(page, false);
  await getButton(page, 'Add').click();
  await getButton(page, /^Handed in by/).click();
  await captureScreen(page, 'kitty-payer-large-band');
  await page.getByRole('radio', {name: 'Ada Lane'}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await getButton(page, /^Split a fee/).click();
  await getField(page, 'Fee').fill('2000');
  await getButton(page, 'Show all 14').scrollIntoViewIfNeeded();
  await captureScreen(page, 'kitty-split-large-band');
});

test('a gig with many entries', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const gig = await createGig(admin, bandId);
  for (let index = 1; index <= 20; index++) {
    await createKittyEntry(admin, bandId, `Merch sale ${index}`, {eventId: gig.id});
  }
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair');
  await getButton(page, 'Split a fee').scrollIntoViewIfNeeded();
  await captureScreen(page, 'kitty-gig-many');
  await getButton(page, 'Show all 20').click();
  await captureScreen(page, 'kitty-gig-all');
});

test('the largest amounts and longest names', async ({openApp}) => {
  const {bandId, admin} = await createLongNamesBand();
  const page = await openApp(admin, bandId);
  await getButton(page, /Kitty/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-home-balance');
  await openMoreItem(page, 'Kitty');
  await getButton(page, /Entry Дост.*Pending/).click();
  await captureScreen(page, 'long-kitty-entry');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await getButton(page, /Totals per member/).click();
  await getText(page, 'Received').waitFor();
  await captureScreen(page, 'long-kitty-member-totals');
});
