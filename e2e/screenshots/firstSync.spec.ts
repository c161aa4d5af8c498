import type {Page} from '@playwright/test';
import {kebabCase} from 'lodash';
import {holdAndFailRequests} from '../support/failingRequests';
import {
  captureScreen,
  createTestBand,
  getButton,
  openMoreItem,
  openTab,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

/** Captures the screen that openScreen opens while the band's first sync is pending, and after it fails. */
async function captureFirstSync(
  openApp: OpenApp,
  title: string,
  openScreen: (page: Page) => Promise<void>,
) {
  const {member} = await createTestBand();
  const page = await openApp();
  const releaseRequests = await holdAndFailRequests(page, '/bands/*/changes*');
  await page.evaluate(auth => window.gigbag.signIn(auth), {token: member.token, user: member.user});
  await getButton(page, /^Test Band/).click();
  await openScreen(page);
  await captureScreen(page, `first-sync-${kebabCase(title)}-loading`);
  releaseRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, `first-sync-${kebabCase(title)}-error`);
}

for (const title of ['Chat', 'Songs', 'Setlists', 'Calendar'] as const) {
  test(`${title} before the first sync`, ({openApp}) =>
    captureFirstSync(openApp, title, page => openTab(page, title)));
}

for (const title of [
  'Practice',
  'Kitty',
  'Polls',
  'Announcements',
  'Files',
  'Members',
  'Availability',
  'Timeline',
]) {
  test(`${title} before the first sync`, ({openApp}) =>
    captureFirstSync(openApp, title, page => openMoreItem(page, title)));
}
