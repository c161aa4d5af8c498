import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {ApiClient} from '../../dev/seed/ApiClient';
import type {Message} from '../../src/services/api';
import {getButton, openTab} from './phone';

export const LONG_PRESS = {delay: 700};

/** Opens the conversation whose row starts with name, from any tab. */
export async function openConversation(page: Page, name: string): Promise<Page> {
  await openTab(page, 'Chat');
  await getButton(page, new RegExp(`^${name},`)).click();
  return page;
}

export async function typeAndSend(page: Page, text: string, fieldLabel = 'Message'): Promise<void> {
  await page.getByRole('textbox', {name: fieldLabel, exact: true}).fill(text);
  await getButton(page, 'Send').click();
}

export async function searchMessages(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search messages').click();
  await page.getByRole('searchbox').fill(query);
}

export async function getGeneralChannelId(client: ApiClient, bandId: string): Promise<string> {
  return (await client.call('listChannels', {bandId})).items[0].id;
}

/** Sends texts to the general channel through the API, in order. */
export async function postMessages(
  client: ApiClient,
  bandId: string,
  texts: string[],
): Promise<Message[]> {
  const channelId = await getGeneralChannelId(client, bandId);
  const messages = [];
  for (const text of texts) {
    messages.push(
      await client.call('sendMessage', {
        bandId,
        channelId,
        sendMessageRequest: {id: randomUUID(), text},
      }),
    );
  }
  return messages;
}

/** Creates the channel name through the API, and resolves with its ID. */
export async function createChannel(
  admin: ApiClient,
  bandId: string,
  name: string,
): Promise<string> {
  const createChannelRequest = {id: randomUUID(), kind: 'channel' as const, name};
  return (await admin.call('createChannel', {bandId, createChannelRequest})).id;
}
