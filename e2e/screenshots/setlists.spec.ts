import {
  buildNumberedSongs,
  chooseRowAction,
  createSetlistBand,
  liftRow,
  openSetlist,
  reverseSetlist,
  startGigMode,
  testSongs,
} from '../support/setlists';
import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/test';

const DEMO_SETLIST_NAME = 'Copper Room set';

test('setlists and the builder', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openTab(page, 'Setlists');
  await captureScreen(page, 'setlists');
  await openSetlist(page, DEMO_SETLIST_NAME);
  await captureScreen(page, 'setlist-builder');
  await getButton(page, 'Export PDF').click();
  await captureScreen(page, 'setlist-export');
  await getButton(page, 'Close').click();
  await getButton(page, /^2. Paper Satellites/).click();
  await captureScreen(page, 'setlist-row-menu');
  await getButton(page, 'Close').click();
  await chooseRowAction(page, 'Break', 'Edit break');
  await captureScreen(page, 'setlist-break');
  await getButton(page, 'Close').click();
  await chooseRowAction(page, '2. Paper Satellites', 'Change key');
  await captureScreen(page, 'setlist-row-key');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add songs').click();
  await page.getByRole('checkbox', {name: /Anchor Tattoo/}).click();
  await captureScreen(page, 'setlist-add-songs');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'setlist-menu');
  await getButton(page, 'Delete setlist').click();
  await captureScreen(page, 'setlist-delete');
});

test('dragging a row', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand(buildNumberedSongs(12));
  const page = await openApp(member, bandId);
  await openSetlist(page);
  await captureScreen(page, 'setlist-dragging', {
    async start() {
      const {x, y} = await liftRow(page, 'Tune 2');
      await page.mouse.move(x, y + 36, {steps: 10});
    },
    async end() {
      await page.mouse.up();
      await page.getByTestId('drop-placeholder').waitFor({state: 'hidden'});
    },
  });
});

test('empty setlists', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'Setlists');
  await captureScreen(page, 'setlists-empty');
  await getButton(page, 'New setlist').first().click();
  await getField(page, 'Name').fill('Friday');
  await captureScreen(page, 'setlist-create');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add break').waitFor();
  await captureScreen(page, 'setlist-builder-empty');
  await getButton(page, 'Add songs').first().click();
  await captureScreen(page, 'setlist-add-songs-empty');
});

test('builder problems on a small phone', async ({openApp}) => {
  const band = await createSetlistBand([
    {
      ...testSongs[0],
      key: 'C#m',
      title: 'The Night 夜 We Left the Van Keys on the Last Ferry Home',
      durationSec: undefined,
    },
    ...testSongs.slice(1),
  ]);
  const songId = band.setlist.items[1].songId ?? '';
  await band.admin.call('deleteSong', {bandId: band.bandId, songId});
  const page = await openApp(band.member, band.bandId, {viewport: {width: 320, height: 568}});
  await startGigMode(page);
  await captureScreen(page, 'gig-small');
  await getButton(page, 'Next: Removed song').click();
  await captureScreen(page, 'gig-removed-song');
  await getButton(page, 'Leave live gig mode').click();
  await getButton(page, 'Export PDF').click();
  await getButton(page, 'Share PDF').click();
  await getButton(page, 'Share anyway').waitFor();
  await captureScreen(page, 'setlist-export-warning');
  await getButton(page, 'Close').click();
  await setOffline(page, true);
  await chooseRowAction(page, '2. Removed song', 'Move up');
  await captureScreen(page, 'setlist-builder-offline');
  await reverseSetlist(band);
  await setOffline(page, false);
  await getButton(page, 'Compare versions').waitFor();
  await captureScreen(page, 'setlist-conflict');
  await getButton(page, 'Compare versions').click();
  await captureScreen(page, 'setlist-conflict-versions');
});

test('a setlist that is deleted during an offline edit', async ({openApp}) => {
  const {admin, member, bandId, setlist} = await createSetlistBand();
  const page = await openApp(member, bandId);
  await openSetlist(page);
  await getButton(page, 'More options').click();
  await captureScreen(page, 'setlist-menu-member');
  await getButton(page, 'Close').click();
  await setOffline(page, true);
  await chooseRowAction(page, '1. Opener', 'Move down');
  await getButton(page, /^2. Opener/).waitFor();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'setlists-pending');
  await getButton(page, 'New setlist').click();
  await captureScreen(page, 'setlist-create-offline');
  await getButton(page, 'Close').click();
  await openSetlist(page);
  await admin.call('deleteSetlist', {bandId, setlistId: setlist.id});
  await setOffline(page, false);
  await getButton(page, 'Save or discard it').click();
  await captureScreen(page, 'setlist-deleted-draft');
  await getButton(page, 'Discard my changes').click();
  await getText(page, 'This setlist is gone').waitFor();
  await captureScreen(page, 'setlist-deleted');
});
