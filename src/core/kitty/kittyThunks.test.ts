import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildKittyEntry, kittyEntryRequest} from '../../../dev/testing/kittyFixtures';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {startOfflineBand} from '../../../dev/testing/testCore';
import type {KittyEntry} from '../../services/api';
import {selectOutboxItems} from '../outbox/outboxSlice';
import {drainOutbox} from '../outbox/outboxThunks';
import {selectFailedWithdrawal, selectLedgerRows} from './kittySelectors';
import {addKittyEntry, withdrawKittyEntry} from './kittyThunks';

const pendingEntry = buildKittyEntry({status: 'pending'});

/** cachedEntries are those that a pull has brought. */
async function queueEntry(cachedEntries: KittyEntry[] = []) {
  const {store, device} = await startOfflineBand({kittyEntries: cachedEntries});
  await store.dispatch(addKittyEntry(kittyEntryRequest));
  return {
    store,
    withdrawEntry: () => store.dispatch(withdrawKittyEntry(pendingEntry)),
    sendOutbox() {
      connectWithoutSocket(device);
      return store.dispatch(drainOutbox());
    },
  };
}

/** Serves one entry as the server does: only a pending one can be deleted. */
function serveEntry(storedEntry?: KittyEntry, onCreate?: () => unknown) {
  const server = {storedEntry};
  mockFetch(async route => {
    if (route.startsWith('POST')) {
      await onCreate?.();
      server.storedEntry ??= {...pendingEntry, version: 2};
      return {body: server.storedEntry};
    }
    if (!route.startsWith('DELETE') || !server.storedEntry) {
      return buildRefusal(404, 'not_found');
    }
    if (server.storedEntry.status !== 'pending') {
      return buildRefusal(409, 'entry_not_pending');
    }
    server.storedEntry = undefined;
    return {body: {resourceType: 'kittyEntries', id: pendingEntry.id, version: 3}};
  });
  return server;
}

describe('withdrawing a queued entry', () => {
  it.each([
    ['is only queued', []],
    ['a pull has also brought', [pendingEntry]],
  ])('hides an entry that %s', async (_name, cachedEntries) => {
    const {store, withdrawEntry} = await queueEntry(cachedEntries);

    await withdrawEntry();

    expect(selectLedgerRows(store.getState())).toEqual([]);
  });

  it('empties the outbox when the server never had the entry', async () => {
    const {store, withdrawEntry, sendOutbox} = await queueEntry();
    await withdrawEntry();
    serveEntry();

    await sendOutbox();

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  it('deletes the entry that an attempt with a lost response stored', async () => {
    const {withdrawEntry, sendOutbox} = await queueEntry();
    await withdrawEntry();
    const server = serveEntry(pendingEntry);

    await sendOutbox();

    expect(server.storedEntry).toBeUndefined();
  });

  it('deletes the entry when it is withdrawn during its request', async () => {
    const {withdrawEntry, sendOutbox} = await queueEntry();
    const server = serveEntry(undefined, withdrawEntry);

    await sendOutbox();

    expect(server.storedEntry).toBeUndefined();
  });

  it('reports the refusal when the stored entry is confirmed', async () => {
    const {store, withdrawEntry, sendOutbox} = await queueEntry();
    await withdrawEntry();
    serveEntry(buildKittyEntry());

    await sendOutbox();

    expect(selectFailedWithdrawal(store.getState())?.errorCode).toBe('entry_not_pending');
  });

  it('keeps listing a confirmed entry, which the balance counts', async () => {
    const {store, withdrawEntry} = await queueEntry([buildKittyEntry()]);

    await withdrawEntry();

    expect(selectLedgerRows(store.getState())).toEqual([buildKittyEntry()]);
  });
});
