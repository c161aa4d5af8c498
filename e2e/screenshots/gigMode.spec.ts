import {
  buildNumberedSongs,
  createSetlistBand,
  reverseSetlist,
  startGigMode,
  testSongs,
} from '../support/setlists';
import {captureScreen, getButton, getDemoBand, getText, setOffline, test} from '../support/test';

const DEMO_SETLIST_NAME = 'Copper Room set';

test('leading and following', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const [leader, page] = await Promise.all([
    openApp(users.theo, bandId),
    openApp(users.nia, bandId),
  ]);
  await startGigMode(leader, DEMO_SETLIST_NAME);
  await getButton(leader, 'Lead the band').click();
  await captureScreen(leader, 'gig-leading');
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

test('a long setlist with an edit, a request and no signal', async ({openApp}) => {
  const band = await createSetlistBand(buildNumberedSongs(40));
  const page = await openApp(band.member, band.bandId);
  await startGigMode(page);
  await reverseSetlist(band);
  await getText(page, 'The setlist was edited').waitFor();
  await captureScreen(page, 'gig-update');
  await getButton(page, 'Update').click();
  await setOffline(page, true);
  await captureScreen(page, 'gig-offline-end');
  await getButton(page, 'Jump to a song').click();
  await captureScreen(page, 'gig-jump-long');
  await getButton(page, 'Play a request').click();
  await page.getByRole('searchbox').fill('Tune 2');
  await captureScreen(page, 'gig-request');
});

test('a small phone in landscape', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand([
    {...testSongs[0], key: 'C#m', title: 'The Night We Left the Van Keys on the Last Ferry Home'},
    ...testSongs.slice(1),
  ]);
  const page = await openApp(member, bandId);
  await startGigMode(page);
  await page.setViewportSize({width: 568, height: 320});
  await captureScreen(page, 'gig-landscape-small');
  await getButton(page, 'Jump to a song').click();
  await captureScreen(page, 'gig-landscape-jump');
});
