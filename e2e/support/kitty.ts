import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {getButton, getField} from './phone';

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
    },
  });
}
