import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {ApiClient} from '../../dev/seed/ApiClient';
import type {CreateKittyEntryRequest} from '../../src/services/api';
import {getButton, getField, getText, setOffline} from './phone';

/** Adds an income through the form, starting on the Kitty screen. */
export async function addKittyEntry(
  page: Page,
  amountText: string,
  description: string,
): Promise<void> {
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill(amountText);
  await getField(page, 'Description').fill(description);
  await getButton(page, 'Save').click();
}

/** Adds an income of 5000 minor units through the API. */
export async function createKittyEntry(
  author: ApiClient,
  bandId: string,
  description: string,
  overrides: Partial<CreateKittyEntryRequest> = {},
): Promise<void> {
  await author.call('createKittyEntry', {
    bandId,
    createKittyEntryRequest: {
      id: randomUUID(),
      type: 'income',
      amountMinor: 5000,
      description,
      date: '2026-03-06',
      payerId: author.user.id,
      ...overrides,
    },
  });
}

/** Withdraws the entry description, starting on the Kitty screen. */
export async function withdrawKittyEntry(page: Page, description: string): Promise<void> {
  await getButton(page, new RegExp(description)).click();
  await getButton(page, /Withdraw$/).click();
  await getText(page, 'Withdraw this entry?').waitFor();
  await getButton(page, 'Withdraw').click();
  await getText(page, 'Withdraw this entry?').waitFor({state: 'hidden'});
}

/** Adds an entry that the server stores while the phone loses the response and then its network. */
export async function addKittyEntryWithLostResponse(
  page: Page,
  description: string,
): Promise<void> {
  const isEntriesUrl = (url: URL) => url.pathname.endsWith('/kitty-entries');
  const isChangesUrl = (url: URL) => url.pathname.endsWith('/changes');
  await page.route(isChangesUrl, route => route.abort());
  await page.route(isEntriesUrl, async route => {
    await route.fetch();
    await route.abort();
  });
  const responseLoss = page.waitForEvent('requestfailed', request =>
    isEntriesUrl(new URL(request.url())),
  );
  await addKittyEntry(page, '85', description);
  await responseLoss;
  await setOffline(page, true);
  await page.unrouteAll({behavior: 'ignoreErrors'});
}
