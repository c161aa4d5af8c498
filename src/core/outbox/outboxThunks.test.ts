import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {startCore, startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import {startSession} from '../session/sessionThunks';
import {itemRetried, selectOutboxItems} from './outboxSlice';
import {drainOutbox, enqueueItem} from './outboxThunks';

async function queueLogs(...ids) {
  const core = await startOfflineBand();
  for (const id of ids) {
    await core.store.dispatch(
      enqueueItem({
        kind: 'practiceLog',
        bandId: testBand.id,
        payload: {id, date: '2027-01-01', minutes: 30},
      }),
    );
  }
  return core;
}

/** Accepts every log except those in refusals, and returns the IDs of the accepted ones. */
function serveLogs(refusals = {}) {
  const acceptedIds = [];
  mockFetch((route, body) => {
    if (!route.startsWith('POST')) {
      return buildRefusal(404, 'not_found');
    }
    if (refusals[body.id]) {
      return refusals[body.id];
    }
    acceptedIds.push(body.id);
    return {status: 201, body: {...body, version: 2}};
  });
  return acceptedIds;
}

async function connectAndDrain({store, device}) {
  connectWithoutSocket(device);
  await store.dispatch(drainOutbox());
}

const listStates = store =>
  selectOutboxItems(store.getState()).map(item => [item.payload.id, item.sendState]);

it('sends the items of an earlier run once each, in order', async () => {
  const {device, stop} = await queueLogs('z', 'a', 'm');
  stop();
  const acceptedIds = serveLogs();

  await connectAndDrain({...(await startCore(device)), device});

  expect(acceptedIds).toEqual(['z', 'a', 'm']);
});

it.each([429, 500, 503])('holds the items behind one that gets %i', async status => {
  const core = await queueLogs('first', 'second');
  serveLogs({first: buildRefusal(status, 'busy')});

  await connectAndDrain(core);

  expect(listStates(core.store)).toEqual([
    ['first', 'pending'],
    ['second', 'pending'],
  ]);
});

it('fails a refused item and sends the ones behind it', async () => {
  const core = await queueLogs('first', 'second');
  serveLogs({first: buildRefusal(400, 'validation_failed')});

  await connectAndDrain(core);

  expect(listStates(core.store)).toEqual([['first', 'failed']]);
});

it('sends a failed item again after a retry', async () => {
  const core = await queueLogs('first');
  serveLogs({first: buildRefusal(400, 'validation_failed')});
  await connectAndDrain(core);
  const acceptedIds = serveLogs();

  core.store.dispatch(itemRetried('first'));
  await core.store.dispatch(drainOutbox());

  expect(acceptedIds).toEqual(['first']);
});

it('removes an item that was stored and has since been deleted', async () => {
  const core = await queueLogs('first');
  serveLogs({first: buildRefusal(410, 'resource_deleted')});

  await connectAndDrain(core);

  expect(listStates(core.store)).toEqual([]);
});

it('resumes after a 401 when the same user signs in', async () => {
  const core = await queueLogs('first');
  serveLogs({first: buildRefusal(401, 'unauthenticated')});
  await connectAndDrain(core);
  const acceptedIds = serveLogs();

  await core.store.dispatch(startSession({token: 'token-2', user: testUser}));
  await core.store.dispatch(drainOutbox());

  expect(acceptedIds).toEqual(['first']);
});

it('discards the items when another user signs in', async () => {
  const {store} = await queueLogs('first');

  await store.dispatch(startSession({token: 'token-2', user: {...testUser, id: 'user-2'}}));

  expect(listStates(store)).toEqual([]);
});

it('keeps the items when the cache is unreadable', async () => {
  const {device, stop} = await queueLogs('first');
  stop();
  const {rows} = device.cacheStorage;
  [...rows.keys()].filter(key => key.startsWith('["resources"')).forEach(key => rows.set(key, '{'));

  const {store} = await startCore(device);

  expect(listStates(store)).toEqual([['first', 'pending']]);
});

it('never writes the token to the cache storage', async () => {
  const {device} = await queueLogs('first');

  expect([...device.cacheStorage.rows.values()].join()).not.toContain('token-1');
});
