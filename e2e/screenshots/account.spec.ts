import {randomUUID} from 'node:crypto';
import {followEmailLink, waitForEmailLink} from '../support/inbox';
import {addSixMembers} from '../support/members';
import {
  captureScreen,
  createTestBand,
  createUser,
  expect,
  getButton,
  getDemoBand,
  getField,
  getServices,
  getText,
  setOffline,
  test,
} from '../support/test';

test('sign-in and sign-up', async ({openApp}) => {
  const page = await openApp();
  await getField(page, 'Email').fill('nia@example.com');
  await page.getByRole('textbox', {name: 'Password'}).fill('ten letters');
  await captureScreen(page, 'sign-in');
  await setOffline(page, true);
  await getButton(page, /^Server:/).click();
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-unreachable');
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'sign-up');
  await page.setViewportSize({width: 320, height: 640});
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up-invalid-narrow');
});

test('email link', async ({openApp}) => {
  const email = `nia.${randomUUID().slice(0, 8)}@example.com`;
  const page = await openApp();
  await page.getByRole('radio', {name: 'Email link'}).click();
  await getField(page, 'Email').fill(email);
  await captureScreen(page, 'sign-in-link');
  await getButton(page, 'Email me a link').click();
  const url = await waitForEmailLink(email);
  await captureScreen(page, 'sign-in-link-sent');
  await page.goto(url);
  await captureScreen(page, 'sign-in-link-page');
  await page.getByRole('link', {name: 'Open the browser preview'}).click();
  await expect(getField(page, 'Your name')).toBeVisible();
  await captureScreen(page, 'sign-up-name');

  const secondPage = await openApp();
  await followEmailLink(secondPage, url);
  await expect(getText(secondPage, /isn’t valid/)).toBeVisible();
  await captureScreen(secondPage, 'sign-in-link-invalid');
  await secondPage.goto(`${getServices().previewUrl}/sign-in?token=A&server=band.example.com`);
  await expect(getText(secondPage, 'Sign in to another server?')).toBeVisible();
  await captureScreen(secondPage, 'sign-in-link-other-server');
});

test('new password and expired session', async ({openApp}) => {
  const client = await createUser('Nia Farrow');
  const [firstPage, secondPage] = [await openApp(client), await openApp()];
  await followEmailLink(
    secondPage,
    await waitForEmailLink(client.user.email, 'Confirm your email for Gigbag'),
  );
  await expect(getField(secondPage, 'New password')).toBeVisible();
  await captureScreen(secondPage, 'new-password');
  await expect(getText(firstPage, 'Welcome back.')).toBeVisible();
  await captureScreen(firstPage, 'sign-in-again');
});

test('settings', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await getButton(page, 'Your account').click();
  await captureScreen(page, 'settings');
  await getButton(page, /^Theme/).click();
  await captureScreen(page, 'settings-theme');
  await getButton(page, 'Back').click();
  await getButton(page, /^Change password/).click();
  await captureScreen(page, 'settings-password');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-password-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings-delete-account');
});

test('account deletion by a last admin', async ({openApp}) => {
  const band = await createTestBand();
  const {admin, bandId} = band;
  await addSixMembers(band);
  await admin.call('createBand', {createBandRequest: {name: 'Solo Project'}});
  const page = await openApp(admin, bandId);
  await getButton(page, 'Your account').click();
  await getButton(page, /^Leave Test Band/).click();
  await captureScreen(page, 'settings-leave-last-admin');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-account-successor');
});

test('settings in full, offline as a member', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.jonas, bandId, {viewport: {width: 390, height: 1700}});
  await getButton(page, 'Your account').click();
  await setOffline(page, true);
  await captureScreen(page, 'settings-member-offline-full');
});

test('a confirmation link on the phone that signed up', async ({openApp}) => {
  const client = await createUser('Nia Farrow');
  const page = await openApp(client);
  await followEmailLink(
    page,
    await waitForEmailLink(client.user.email, 'Confirm your email for Gigbag'),
  );
  await getText(page, 'Email confirmed').waitFor();
  await captureScreen(page, 'sign-in-link-confirmed');
});
