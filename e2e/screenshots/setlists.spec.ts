import {
  chooseRowAction,
  createSetlistBand,
  dragRow,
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
  await dragRow(page, 'Last Bus to Anywhere', 'Salt on the Wire');
  await captureScreen(page, 'setlist-dragging');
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

test('live gig mode', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const [leader, page] = await Promise.all([
    openApp(users.theo, bandId),
    openApp(users.nia, bandId),
  ]);
  await startGigMode(leader, DEMO_SETLIST_NAME);
  await getButton(leader, 'Lead the band').click();
  await startGigMode(page, DEMO_SETLIST_NAME);
  await getButton(page, 'Following Theo').waitFor();
  await captureScreen(page, 'gig-following');
  await getButton(page, 'Stage options').click();
  await captureScreen(page, 'gig-options');
  await getButton(page, 'Close').click();
  await getButton(page, 'Jump to a song').click();
  await captureScreen(page, 'gig-jump');
  await getButton(page, /Break$/).click();
  await captureScreen(page, 'gig-break');
  await getButton(page, /^Next:/).click();
  await page.setViewportSize({width: 844, height: 390});
  await captureScreen(page, 'gig-landscape');
  await getButton(leader, 'Leave live gig mode').click();
});
