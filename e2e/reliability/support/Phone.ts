import {randomUUID} from 'node:crypto';
import type {EventEmitter} from 'node:events';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {addMember, signUpUser} from '../../../dev/seed/ApiClient';
import type {ApiClient} from '../../../dev/seed/ApiClient';
import {bandOpened} from '../../../src/core/bands/bandsSlice';
import {networkChanged} from '../../../src/core/connection/connectionSlice';
import {createCore} from '../../../src/core/createCore';
import type {Core} from '../../../src/core/createCore';
import {selectOutboxItems} from '../../../src/core/outbox/outboxSlice';
import {enqueueItem} from '../../../src/core/outbox/outboxThunks';
import type {NewOutboxItem, OutboxKind} from '../../../src/core/outbox/types';
import {startSession} from '../../../src/core/session/sessionThunks';
import type {CacheStorage, Network} from '../../../src/services/device/types';
import {waitUntilPasses} from './waitUntil';

const PASSWORD = 'correct horse battery';
export const OUTBOX_KINDS = ['message', 'practiceLog', 'kittyEntry'] satisfies OutboxKind[];
type QueuedKind = (typeof OUTBOX_KINDS)[number];

/** The app's real core on a fake device, signed in to one band. */
export class Phone {
  readonly device = createFakeDevice();
  /** The text of each item that was stored in the outbox, in order. */
  readonly queuedTexts: string[] = [];
  /** A storage write for whose key this returns true never completes, as when the app is about to be killed. */
  blocksWrite: (key: string) => boolean = () => false;
  /** Decides for each event, other than an ack or an error, whether the socket loses it. */
  dropsEvent: () => boolean = () => false;
  core: Core;

  constructor(
    /** The same user's direct access to the API, with a session of its own. */
    readonly client: ApiClient,
    readonly bandId: string,
    readonly channelId: string,
  ) {
    this.core = this.createCore();
  }

  get dispatch() {
    return this.core.store.dispatch;
  }

  get state() {
    return this.core.store.getState();
  }

  get outboxItems() {
    return selectOutboxItems(this.state);
  }

  async signIn(): Promise<void> {
    await this.core.ready;
    const logInRequest = {email: this.client.user.email, password: PASSWORD};
    await this.dispatch(startSession(await this.client.call('logIn', {logInRequest})));
    await waitUntilPasses(() => expect(this.state.resources.cursors).toHaveProperty([this.bandId]));
    this.dispatch(bandOpened(this.bandId));
    await this.core.flushStorage();
  }

  /** Resolves when the item is stored on the device. Its text is unique. */
  async queueItem(kind: QueuedKind): Promise<void> {
    const text = `${this.client.user.displayName} item ${this.queuedTexts.length}`;
    const {bandId, channelId} = this;
    const [id, date, payerId] = [randomUUID(), '2026-01-01', this.client.user.id];
    const items: {[Kind in QueuedKind]: NewOutboxItem<Kind>} = {
      message: {kind: 'message', bandId, payload: {id, channelId, text}},
      practiceLog: {kind: 'practiceLog', bandId, payload: {id, date, minutes: 30, note: text}},
      kittyEntry: {
        kind: 'kittyEntry',
        bandId,
        payload: {id, type: 'income', amountMinor: 100, description: text, date, payerId},
      },
    };
    this.queuedTexts.push(text);
    await this.dispatch(enqueueItem(items[kind]));
  }

  /** Ends the app without a flush. Responses that still arrive reach a store that can no longer write. */
  kill(): void {
    this.dispatch(networkChanged(false));
    this.core.stop();
  }

  async restart(): Promise<void> {
    this.kill();
    this.blocksWrite = () => false;
    this.core = this.createCore();
    await this.core.ready;
  }

  private readonly openLossySocket: Network['openWebSocket'] = (url, token) => {
    const socket = this.device.network.openWebSocket(url, token);
    const emitter = socket as unknown as EventEmitter;
    const emit = emitter.emit.bind(emitter);
    emitter.emit = (name: string, ...args: unknown[]) => {
      const isEvent =
        name === 'message' && !['ack', 'error'].includes(JSON.parse(String(args[0])).type);
      return (isEvent && this.dropsEvent()) || emit(name, ...args);
    };
    return socket;
  };

  private createCore(): Core {
    const storage = this.device.cacheStorage;
    const writeUnlessBlocked = (keys: string[], apply: () => Promise<void>) =>
      this.core !== core || keys.some(this.blocksWrite) ? new Promise<void>(() => {}) : apply();
    const cacheStorage: CacheStorage = {
      ...storage,
      setMany: entries => writeUnlessBlocked(Object.keys(entries), () => storage.setMany(entries)),
      removeMany: keys => writeUnlessBlocked(keys, () => storage.removeMany(keys)),
    };
    const core: Core = createCore({
      device: {
        ...this.device,
        cacheStorage,
        network: {...this.device.network, openWebSocket: this.openLossySocket},
      },
      defaultServerUrl: this.client.serverUrl,
      allowsInsecureHttp: true,
    });
    return core;
  }
}

/** Creates a band and signs in one phone per member. The first is the admin's. */
export async function startBand(serverUrl: string, memberCount: number): Promise<Phone[]> {
  const clients = await Promise.all(
    Array.from({length: memberCount}, () => {
      const displayName = randomUUID();
      return signUpUser(serverUrl, {
        email: `${displayName}@example.com`,
        password: PASSWORD,
        displayName,
      });
    }),
  );
  const [admin, ...members] = clients;
  const {id: bandId} = await admin.call('createBand', {createBandRequest: {name: 'Test Band'}});
  await Promise.all(members.map(member => addMember(bandId, admin, member)));
  const {items: channels} = await admin.call('listChannels', {bandId});
  const phones = clients.map(client => new Phone(client, bandId, channels[0].id));
  await Promise.all(phones.map(phone => phone.signIn()));
  return phones;
}
