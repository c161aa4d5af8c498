import {holdAndFailRequests} from '../support/failingRequests';
import {
  captureScreen,
  createTestBand,
  createUser,
  getButton,
  getDemoBand,
  getField,
  getText,
  openMoreItem,
  test,
} from '../support/test';

test('band picker and its forms', async ({openApp}) => {
  const page = await openApp(await createUser('Nia Farrow'));
  await captureScreen(page, 'band-picker-empty');
  await getButton(page, 'Create band').click();
  await captureScreen(page, 'band-create');
  await getButton(page, /^Kitty currency/).click();
  await captureScreen(page, 'band-currency');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'band-create-invalid');
  await getField(page, 'Band name').fill('Harbour Moths');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'band-create-discard');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Join by invite code').click();
  await getField(page, 'Invite code').fill('K7MQ 4XTR');
  await getButton(page, 'Join').click();
  await captureScreen(page, 'band-join-error');
});

test('band switcher', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await getButton(page, /^Switch band/).click();
  await captureScreen(page, 'band-switcher');
});

test('the band picker while loading and after a failure', async ({openApp}) => {
  const {token, user} = await createUser('Nia Farrow');
  const page = await openApp();
  const releaseRequests = await holdAndFailRequests(page, '/bands');
  await page.evaluate(auth => window.gigbag.signIn(auth), {token, user});
  await captureScreen(page, 'band-picker-loading');
  releaseRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'band-picker-error');
});

test('the band picker of a removed member', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  await member.call('createBand', {createBandRequest: {name: 'Side Project', genre: 'Folk'}});
  const page = await openApp(member, bandId);
  await admin.call('removeMember', {bandId, userId: member.user.id});
  await getText(page, 'You’re no longer in Test Band').waitFor();
  await captureScreen(page, 'band-picker-removed');
});

test('the members of a new band', async ({openApp}) => {
  const user = await createUser('Nia Farrow');
  const band = await user.call('createBand', {createBandRequest: {name: 'Harbour Moths'}});
  const page = await openApp(user, band.id);
  await openMoreItem(page, 'Members');
  await captureScreen(page, 'members-new-band');
});
