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

/** Prints the page's warnings and errors, except failed requests and the browser's lack of a native driver. */
function printWarning(message: ConsoleMessage): void {
  const isExpected =
    /^(Failed to load resource|WebSocket connection|Animated: `useNativeDriver`)/.test(
      message.text(),
    );
  const isWarning = ['warning', 'error'].includes(message.type()) && !isExpected;
  if (isWarning && process.env.PREVIEW_MODE === 'development') {
    process.stderr.write(`console.${message.type()}: ${message.text()}\n`);
  }
}

export const test = base.extend<{openApp: OpenApp}>({
  openApp: async ({browser}, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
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
      page.on('console', printWarning);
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
