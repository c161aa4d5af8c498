import palette from '../../src/theme/palette.json';
import {holdAndFailRequests} from '../support/failingRequests';
import {
  captureScreen,
  createUser,
  getButton,
  getDemoBand,
  getServices,
  openMoreItem,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';

test('Home, More, Members and Timeline as an admin', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await captureScreen(page, 'home');
  await openTab(page, 'More');
  await captureScreen(page, 'more-admin');
  await openMoreItem(page, 'Timeline');
  await captureScreen(page, 'timeline');
  await getButton(page, 'Back').click();
  await openMoreItem(page, 'Members');
  await captureScreen(page, 'members-admin');
  await getButton(page, 'Edit band').click();
  await captureScreen(page, 'band-edit');
  await setOffline(page, true);
  await restartApp(page);
  await captureScreen(page, 'home-offline');
  await openTab(page, 'More');
  await captureScreen(page, 'more-offline');
});

test('More and Members as a member', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.jonas, bandId);
  await openTab(page, 'More');
  await captureScreen(page, 'more-member');
  await openMoreItem(page, 'Members');
  await captureScreen(page, 'members-member');
});

test('Home and More in full', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId, {viewport: {width: 390, height: 1900}});
  await captureScreen(page, 'home-full');
  await openTab(page, 'More');
  await captureScreen(page, 'more-full');
});

test("a new band's Home while loading, after a failure and when loaded", async ({openApp}) => {
  const user = await createUser('Nia Farrow');
  await user.call('createBand', {createBandRequest: {name: 'Harbour Moths', currency: 'GBP'}});
  const page = await openApp();
  const releaseRequests = await holdAndFailRequests(page, '/bands/*/changes*');
  await page.evaluate(auth => window.gigbag.signIn(auth), {token: user.token, user: user.user});
  await captureScreen(page, 'band-picker');
  await getButton(page, /^Harbour Moths/).click();
  await captureScreen(page, 'home-loading');
  releaseRequests();
  await captureScreen(page, 'home-error');
  await page.unrouteAll();
  await getButton(page, /^Invite the band/).waitFor({timeout: 60_000});
  await captureScreen(page, 'home-new-band');
});

test('Home in every theme', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  // The chosen theme must not reach the account, which other tests share.
  await page.route(`${getServices().serverUrl}/me`, route => route.abort());
  for (const {id: themeId} of palette.themes) {
    await page.evaluate(
      payload =>
        window.gigbag.core.store.dispatch({type: 'preferences/appearanceChanged', payload}),
      {themeId},
    );
    await captureScreen(page, `theme-${themeId}`);
  }
});
