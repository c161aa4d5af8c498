import type {Locator, Page} from '@playwright/test';
import {getServices} from './services';

/** Finds a control on the visible screen by the whole of its label, or by a pattern. */
export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** Finds text on the visible screen. Screens lower in the stack stay mounted. */
export function getText(page: Page | Locator, text: string | RegExp): Locator {
  return page
    .getByText(text, {exact: true})
    .filter({visible: true})
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getField(page: Page | Locator, label: string): Locator {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function openTab(
  page: Page,
  name: 'Chat' | 'Songs' | 'Setlists' | 'Calendar' | 'More',
): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

/** Opens an entry of the More grid, such as Kitty. */
export async function openMoreItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, new RegExp(`^${name}`)).click();
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Ends the app and starts it again. Its own files load as they do on a phone, also while offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.gigbag.core.flushStorage());
  await serveAppFilesOffline(page);
  await page.goto(getServices().previewUrl);
}

/** Makes the bundle, the fonts and other assets available without a network. */
export async function serveAppFilesOffline(page: Page): Promise<void> {
  // Chromium treats a fulfilled page as public, and such a page needs this to reach the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${getServices().previewUrl}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}
