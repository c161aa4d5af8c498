import {setTimeout as sleep} from 'node:timers/promises';
import {times} from 'lodash';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {StandInChatServer} from '../../../dev/fakes/StandInChatServer';
import {startCore, testBand, testUser} from '../../../dev/testing/testCore';
import {ACK_TIMEOUT_MS, SocketClient} from '../../services/socket/SocketClient';
import type {Core} from '../createCore';
import {selectOutboxItems} from '../outbox/outboxSlice';
import {startSession} from '../session/sessionThunks';
import {syncBand} from '../sync/syncThunks';
import {loadPage, openView} from './historyThunks';
import {queueMessage} from './outboxMessages';
import {markRead} from './readThunks';
import {selectTypingUserIds, TYPING_TIMEOUT_MS} from './typingSlice';

const scope = {bandId: testBand.id, channelId: 'general'};
const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4000;

let server: StandInChatServer;
let serverUrl: string;

beforeEach(async () => {
  // Sockets do real I/O, while the app's timeouts and backoff delays pass only when a test says so.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  server = new StandInChatServer(testBand);
  serverUrl = await server.start();
});

afterEach(() => {
  server.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Waits in real time, and lets elapseMs of the app's time pass with each poll. */
async function waitUntil(isSatisfied: () => unknown, elapseMs = 0): Promise<void> {
  for (let pollCount = 0; !isSatisfied(); pollCount++) {
    expect(pollCount).toBeLessThan(MAX_POLL_COUNT);
    jest.advanceTimersByTime(elapseMs);
    await sleep(POLL_INTERVAL_MS);
  }
}

async function settle<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const tracked = promise.finally(() => (isSettled = true));
  await waitUntil(() => isSettled);
  return tracked;
}

const listCachedTexts = ({store}: Core) =>
  store.getState().chat.caches.general?.messages.map(message => message.text);
const listQueuedItems = ({store}: Core) => selectOutboxItems(store.getState());
const isConnected = ({store}: Core) => store.getState().connection.isSocketOpen;
const sendText = ({store}: Core, text: string) =>
  settle(store.dispatch(queueMessage(scope, {text})));

async function startSyncedCore(device = createFakeDevice()): Promise<Core> {
  const core = await settle(startCore(device, serverUrl));
  await settle(core.store.dispatch(startSession({token: 'token-1', user: testUser})));
  await waitUntil(() => isConnected(core) && listCachedTexts(core));
  return core;
}

async function dropConnection(core: Core): Promise<void> {
  server.dropConnections();
  await waitUntil(() => !isConnected(core));
}

describe('sending', () => {
  it('moves an acknowledged message from the outbox to the cache', async () => {
    const core = await startSyncedCore();

    await sendText(core, 'hi');
    await waitUntil(() => listQueuedItems(core).length === 0);

    expect(listCachedTexts(core)).toEqual(['hi']);
  });

  it('repeats the same id after a lost ack, and shows the message once', async () => {
    const core = await startSyncedCore();
    server.losesAcks = true;
    await sendText(core, 'hi');
    await waitUntil(() => server.receivedIds.length === 1);
    expect(listQueuedItems(core)).toMatchObject([{sendState: 'pending'}]);

    server.losesAcks = false;
    jest.advanceTimersByTime(ACK_TIMEOUT_MS);
    await waitUntil(() => listQueuedItems(core).length === 0, 10);

    expect(server.receivedIds).toEqual([server.messages[0].id, server.messages[0].id]);
    expect(listCachedTexts(core)).toEqual(['hi']);
  });

  it('sends the messages queued during a drop in order', async () => {
    const core = await startSyncedCore();
    await dropConnection(core);

    await sendText(core, 'first');
    await sendText(core, 'second');
    await waitUntil(() => listQueuedItems(core).length === 0, 10);

    expect(server.messages.map(message => message.text)).toEqual(['first', 'second']);
  });

  it('fails a refused message and sends the one behind it', async () => {
    const core = await startSyncedCore();
    server.refusedText = 'refused';

    await sendText(core, 'refused');
    await sendText(core, 'accepted');
    await waitUntil(() => listQueuedItems(core).length === 1);

    expect(listQueuedItems(core)).toMatchObject([
      {sendState: 'failed', payload: {text: 'refused'}},
    ]);
    expect(listCachedTexts(core)).toEqual(['accepted']);
  });
});

it('doubles the delay after each refused connection', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server.refusesConnections = true;
  const {openWebSocket} = createFakeDevice().network;
  const attemptTimes: number[] = [];
  const onClose = jest.fn();
  const client = new SocketClient(
    (url, token) => {
      attemptTimes.push(Date.now());
      return openWebSocket(url, token);
    },
    {onOpen: jest.fn(), onFrame: jest.fn(), onClose},
  );

  client.start(serverUrl, 'token-1');
  for (let failureCount = 1; failureCount <= 3; failureCount++) {
    await waitUntil(() => onClose.mock.calls.length === failureCount);
    jest.advanceTimersToNextTimer();
  }
  client.stop();

  expect(attemptTimes.map(time => time - attemptTimes[0])).toEqual([0, 500, 1500, 3500]);
});

describe('catching up', () => {
  it('fetches the edits and messages that it missed during a drop', async () => {
    const edited = server.addMessage({text: 'helo'});
    const core = await startSyncedCore();
    await dropConnection(core);

    server.editMessage(edited, 'hello');
    server.addMessage({text: 'missed'});
    await waitUntil(() => listCachedTexts(core).length === 2, 10);

    expect(listCachedTexts(core)).toEqual(['hello', 'missed']);
  });

  it('recovers a lost event that precedes a delivered one', async () => {
    const core = await startSyncedCore();
    server.addMessage({text: 'lost'});
    server.publishFrame({type: 'message.new', payload: server.addMessage({text: 'delivered'})});
    await waitUntil(() => listCachedTexts(core).length === 1);

    core.store.dispatch(syncBand(testBand.id));
    await waitUntil(() => listCachedTexts(core).length === 2);

    expect(listCachedTexts(core)).toEqual(['lost', 'delivered']);
  });

  it('replaces the cache with the latest page when it is far behind', async () => {
    const core = await startSyncedCore();
    times(1000, index => server.addMessage({text: String(index)}));

    core.store.dispatch(syncBand(testBand.id));
    await waitUntil(() => listCachedTexts(core).includes('999'));

    expect(listCachedTexts(core)).toEqual(times(50, index => String(950 + index)));
  });
});

it('pages older history into a view without growing the cache', async () => {
  times(80, () => server.addMessage({}));
  const core = await startSyncedCore();

  await settle(core.store.dispatch(openView('view', scope)));
  await settle(core.store.dispatch(loadPage('view', 'older')));

  expect(core.store.getState().chat.views.view).toMatchObject({
    messages: server.messages,
    hasOlder: false,
  });
  expect(listCachedTexts(core)).toHaveLength(50);
});

it('sends a read mark that was set offline before a restart', async () => {
  const message = server.addMessage({});
  const device = createFakeDevice();
  const core = await startSyncedCore(device);
  device.network.setHasNetwork(false);
  core.store.dispatch(markRead(message));
  await settle(core.flushStorage());
  core.stop();

  device.network.setHasNetwork(true);
  await settle(startCore(device, serverUrl));
  await waitUntil(() => server.readMessageIds.length > 0);

  expect(server.readMessageIds).toEqual([message.id]);
});

it('ends typing when no further frame arrives', async () => {
  const {store} = await startSyncedCore();
  const listTypists = () => selectTypingUserIds(store.getState(), 'general');
  server.publishFrame({type: 'typing', payload: {...scope, userId: 'other'}});
  await waitUntil(() => listTypists().length > 0);

  await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS);

  expect(listTypists()).toEqual([]);
});
