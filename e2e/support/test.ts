import {test as base, expect} from '@playwright/test';
import type {BrowserContext, BrowserContextOptions, ConsoleMessage, Page} from '@playwright/test';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {getServices} from './services';

export {expect};
export * from './captureScreen';
export * from './phone';
export * from './services';

/** Opens the app on a new phone: signed out, signed in as client, or inside bandId after its first sync. */
export type OpenApp = (
  client?: ApiClient,
  bandId?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

const EXPECTED_WARNINGS = [
  // Tests fail requests on purpose.
  /^(Failed to load resource|WebSocket connection)/,
  // A browser has no native animation driver.
  /^Animated: `useNativeDriver`/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // React reports the error that crashScreen causes.
  /isMalformed/,
];

function isUnexpectedWarning(message: ConsoleMessage): boolean {
  return (
    ['warning', 'error'].includes(message.type()) &&
    !EXPECTED_WARNINGS.some(pattern => pattern.test(message.text()))
  );
}

export const test = base.extend<{openApp: OpenApp}>({
  openApp: async ({browser}, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: (Error | string)[] = [];
    await provide(async (client, bandId, options) => {
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      page.on('console', message => {
        if (isUnexpectedWarning(message)) {
          pageErrors.push(message.text());
        }
      });
      await page.goto(getServices().previewUrl);
      if (client) {
        const auth = {token: client.token, user: client.user};
        await page.evaluate(args => window.gigbag.signIn(args.auth, args.bandId), {auth, bandId});
      }
      if (bandId) {
        await page.waitForFunction(
          id => id in window.gigbag.core.store.getState().resources.cursors,
          bandId,
        );
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
