import {captureScreen, createUser, getButton, getDemoBand, getField, test} from '../support/test';

test('band picker and its forms', async ({openApp}) => {
  const page = await openApp(await createUser('Nia Farrow'));
  await captureScreen(page, 'band-picker-empty');
  await getButton(page, 'Create band').click();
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
