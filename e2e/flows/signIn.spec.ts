import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {expireEmailLinks, followEmailLink, waitForEmailLink} from '../support/inbox';
import {
  createTestBand,
  createUser,
  expect,
  getButton,
  getField,
  getServices,
  getText,
  restartApp,
  setOffline,
  test,
  TEST_PASSWORD,
} from '../support/test';

const CONFIRMATION_SUBJECT = 'Confirm your email for Gigbag';
const NEW_PASSWORD = 'a brand new password';

const createEmail = () => `${randomUUID()}@example.com`;

async function submitPassword(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await getButton(page, 'Sign in').click();
}

test('signs up with a password and stays signed in after a restart', async ({openApp}) => {
  const page = await openApp();
  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill('Nia Farrow');
  await getField(page, 'Email').fill(createEmail());
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Welcome, Nia')).toBeVisible();

  await restartApp(page);

  await expect(getText(page, 'Welcome, Nia')).toBeVisible();
});

test('explains a wrong password', async ({openApp}) => {
  const page = await openApp();

  await submitPassword(page, createEmail());

  await expect(getText(page, /email and password don’t match/)).toBeVisible();
});

test('keeps the form while the server is unreachable, and signs in on a retry', async ({
  openApp,
}) => {
  const {user} = await createUser('Nia Farrow');
  const page = await openApp();
  await setOffline(page, true);
  await submitPassword(page, user.email);
  await expect(getText(page, /Couldn’t reach the server/)).toBeVisible();

  await setOffline(page, false);
  await getButton(page, 'Sign in').click();

  await expect(getText(page, 'Welcome, Nia')).toBeVisible();
});

test('signs in to a typed server address', async ({openApp}) => {
  const {user} = await createUser('Nia Farrow');
  const typedUrl = getServices().serverUrl.replace('localhost', '127.0.0.1');
  const page = await openApp();
  await getButton(page, /^Server:/).click();
  await getField(page, 'Server address').fill(` ${typedUrl}/`);
  const loginRequest = page.waitForRequest(`${typedUrl}/auth/login`);

  await submitPassword(page, user.email);

  await loginRequest;
  await expect(getText(page, 'Welcome, Nia')).toBeVisible();
});

test('signs up by email link and asks for a name', async ({openApp}) => {
  const email = createEmail();
  const page = await openApp();
  await page.getByRole('radio', {name: 'Email link'}).click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a link').click();

  await followEmailLink(page, await waitForEmailLink(email));
  await getField(page, 'Your name').fill('Nia Farrow');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Welcome, Nia')).toBeVisible();
});

test('confirms the address when the link opens on the phone that signed up', async ({openApp}) => {
  const client = await createUser('Nia Farrow');
  const page = await openApp(client);

  await followEmailLink(page, await waitForEmailLink(client.user.email, CONFIRMATION_SUBJECT));

  await expect(getText(page, 'Email confirmed')).toBeVisible();
  expect(await client.call('getMe', undefined)).toMatchObject({
    isEmailVerified: true,
    hasPassword: true,
  });
});

test('refuses a link that was already used', async ({openApp}) => {
  const {user} = await createUser('Nia Farrow');
  const url = await waitForEmailLink(user.email, CONFIRMATION_SUBJECT);
  const [firstPage, secondPage] = [await openApp(), await openApp()];
  await followEmailLink(firstPage, url);
  await expect(getText(firstPage, 'Set a new password')).toBeVisible();

  await followEmailLink(secondPage, url);

  await expect(getText(secondPage, /That link isn’t valid/)).toBeVisible();
});

test('refuses an expired link', async ({openApp}) => {
  const {user} = await createUser('Nia Farrow');
  const url = await waitForEmailLink(user.email, CONFIRMATION_SUBJECT);
  await expireEmailLinks(user.email);
  const page = await openApp();

  await followEmailLink(page, url);

  await expect(getText(page, /That link has expired/)).toBeVisible();
});

test('replaces a forgotten password through an email link', async ({openApp}) => {
  const {user} = await createUser('Nia Farrow');
  const page = await openApp();
  await getField(page, 'Email').fill(user.email);
  await getButton(page, 'Forgot it? Email me a link').click();
  await getButton(page, 'Email me a link').click();
  await followEmailLink(page, await waitForEmailLink(user.email));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Welcome, Nia')).toBeVisible();

  const secondPage = await openApp();
  await submitPassword(secondPage, user.email, NEW_PASSWORD);

  await expect(getText(secondPage, 'Welcome, Nia')).toBeVisible();
});

test('asks to sign in again after a revocation, and resumes in the same band', async ({
  openApp,
}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);

  await admin.call('logOutEverywhere', undefined);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, /^Switch band/)).toContainText('Test Band');
});
