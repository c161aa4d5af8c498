import type {Page} from '@playwright/test';
import {getServices} from './services';

/** Holds the requests that match pathPattern. After the returned function is called, they get a 500. */
export async function holdAndFailRequests(page: Page, pathPattern: string): Promise<() => void> {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(`${getServices().serverUrl}${pathPattern}`, async route => {
    await release;
    await route.fulfill({status: 500, json: {code: 'internal_error', message: 'injected failure'}});
  });
  return releaseRequests;
}
