import {groupBy, isEmpty, keyBy, mapValues, omit, omitBy} from 'lodash';
import {syncAllBands} from '../../../src/core/sync/syncThunks';
import {countUnread} from '../../../src/domain/chat/channelSummary';
import type {Changes, Message} from '../../../src/services/api';
import type {Cluster} from './Cluster';
import type {Phone} from './Phone';
import {waitUntilPasses} from './waitUntil';

/** Shorter than the app's periodic pull, which would hide what the one pull of expectConvergence left undone. */
const CONVERGENCE_TIMEOUT_MS = 50_000;

/** Returns every record that the phone's user can see, by type and ID, and the channel summaries. */
async function fetchBand({client, bandId}: Phone) {
  const tables: Record<string, object> = {};
  let page: Changes | undefined;
  do {
    page = await client.call('listChanges', {bandId, cursor: page?.cursor});
    for (const [resourceType, records] of Object.entries(page.resources)) {
      tables[resourceType] = {...tables[resourceType], ...keyBy(records, 'id')};
    }
  } while (page.hasMore);
  return {tables, channels: page.channels};
}

/** Returns the channel's whole history, oldest first. */
async function fetchMessages({client, bandId}: Phone, channelId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call('listMessages', {
      bandId,
      channelId,
      cursor,
      includeReplies: true,
      limit: 200,
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

/** Returns a check that throws unless the phone's cache equals the server's current state. */
async function createCacheCheck(phone: Phone): Promise<() => void> {
  const {tables, channels} = await fetchBand(phone);
  const histories = await Promise.all(channels.map(channel => fetchMessages(phone, channel.id)));
  // A band's own version rises with every write, without the band record being synced again.
  const normalizeTables = (bandTables: object) =>
    omit(omitBy(bandTables, isEmpty), `bands.${phone.bandId}.version`);
  return () => {
    const {resources, chat} = phone.state;
    expect(normalizeTables(resources.records[phone.bandId])).toEqual(normalizeTables(tables));
    expect(Object.keys(chat.channels).sort()).toEqual(channels.map(({id}) => id).sort());
    channels.forEach((channel, index) => {
      const cachedChannel = chat.channels[channel.id];
      expect(cachedChannel.lastMessage).toEqual(channel.lastMessage);
      expect(countUnread(cachedChannel, phone.client.user.id)).toBe(channel.unreadCount);
      // The cache holds the latest messages, without a gap.
      const {messages, hasOlder} = chat.caches[channel.id];
      expect(messages).toEqual(
        hasOlder ? histories[index].slice(-messages.length) : histories[index],
      );
    });
  };
}

/** Waits for the outboxes, then allows each phone one pull to equal the server, in memory and in its storage. */
export async function expectConvergence(phones: Phone[]): Promise<void> {
  await waitUntilPasses(() => expect(phones.flatMap(phone => phone.outboxItems)).toEqual([]));
  await Promise.all(phones.map(phone => phone.dispatch(syncAllBands())));
  for (const phone of phones) {
    const checkCache = await createCacheCheck(phone);
    await waitUntilPasses(checkCache, CONVERGENCE_TIMEOUT_MS);

    await phone.core.flushStorage();
    phone.device.network.setHasNetwork(false);
    await phone.restart();
    checkCache();
  }
}

/** Returns the text of every stored message, practice log and kitty entry, by author ID, in commit order. */
export async function listStoredTexts(cluster: Cluster): Promise<Record<string, string[]>> {
  const rows = await cluster.postgres.queryRows<{author_id: string; text: string}>(`
    SELECT author_id, text, sequence FROM messages
    UNION ALL SELECT user_id, note, version FROM practice_logs
    UNION ALL SELECT created_by, description, version FROM kitty_entries
    ORDER BY sequence`);
  return mapValues(groupBy(rows, 'author_id'), authorRows => authorRows.map(row => row.text));
}
