import {buildChannel} from '../../../dev/fakes/chatRecords';
import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {buildChanges, startOfflineBand, testBand} from '../../../dev/testing/testCore';
import type {Channel} from '../../services/api';
import {selectOutboxItems} from '../outbox/outboxSlice';
import {drainOutbox} from '../outbox/outboxThunks';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';
import {setChannelMute} from './channelThunks';
import {selectChannel} from './chatSelectors';
import {queueMessage, selectFailedMessages} from './outboxMessages';

const channel = buildChannel({id: 'gigs', bandId: testBand.id, isDefault: false, version: 2});

const buildSync = (version: number, channels: Channel[]) =>
  bandSynced({
    bandId: testBand.id,
    pages: [buildChanges({version, channels})],
    isReplacement: false,
  });

async function startWithQueuedMessage() {
  const core = await startOfflineBand();
  core.store.dispatch(buildSync(2, [channel]));
  await core.store.dispatch(
    queueMessage({bandId: testBand.id, channelId: channel.id}, {text: 'hi'}),
  );
  return core;
}

describe('in the background', () => {
  async function sendOverRest() {
    const {store, device} = await startWithQueuedMessage();
    mockFetch((route, body) =>
      route === 'POST /bands/band-1/channels/gigs/messages'
        ? {status: 201, body: {...(body as object), sequence: 3, version: 3}}
        : buildRefusal(404, 'not_found'),
    );
    connectWithoutSocket(device);
    await store.dispatch(drainOutbox());
    return store.getState();
  }

  it('removes a message from the outbox after sending it over REST', async () => {
    expect(selectOutboxItems(await sendOverRest())).toEqual([]);
  });

  it('caches the message of the REST response', async () => {
    expect(selectChannel(await sendOverRest(), channel.id)?.lastMessage?.text).toBe('hi');
  });
});

it('keeps a queued message as failed after its channel is deleted', async () => {
  const {store, device} = await startWithQueuedMessage();
  store.dispatch(buildSync(3, []));
  mockFetch(() => buildRefusal(404, 'channel_deleted'));

  connectWithoutSocket(device);
  await store.dispatch(drainOutbox());

  expect(selectFailedMessages(store.getState())).toMatchObject([{text: 'hi'}]);
});

it('caches no channel from a response that arrives after its band was dropped', async () => {
  const {store} = await startWithQueuedMessage();
  mockFetch(() => {
    store.dispatch(bandDropped({bandId: testBand.id}));
    return {body: channel};
  });

  await store.dispatch(setChannelMute(channel, true));

  expect(selectChannel(store.getState(), channel.id)).toBeUndefined();
});
