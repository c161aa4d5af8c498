import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {deleteMessage, editMessage, toggleReaction} from '../../src/core/chat/messageThunks';
import {createSong, deleteSong, updateSong} from '../../src/core/songs/songThunks';
import {syncAllBands} from '../../src/core/sync/syncThunks';
import {ApiError} from '../../src/services/api';
import {expectConvergence} from './support/convergence';
import type {Phone} from './support/Phone';
import {setUpCluster} from './support/setUpCluster';

const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 8);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const PHONE_COUNT = 3;
const STEP_COUNT = 60;

const {startBand, killPhones} = setUpCluster();

/** choice selects the record that an action applies to. */
type Action = (phone: Phone, choice: number) => Promise<unknown> | void;

function applyToChosenItem<Item>(
  items: Item[],
  choice: number,
  apply: (item: Item) => Promise<void>,
) {
  return items.length > 0 ? apply(items[choice % items.length]) : undefined;
}

const listSongs = ({state, bandId}: Phone) =>
  Object.values(state.resources.records[bandId]?.songs ?? {});
const listMessages = ({state, channelId}: Phone) => state.chat.caches[channelId]?.messages ?? [];
const listOwnMessages = (phone: Phone) =>
  listMessages(phone).filter(({authorId}) => authorId === phone.client.user.id);
const createSongFields = (choice: number) => ({title: `Song ${choice}`, key: 'A', tempo: 120});

/** The next step starts while these are in flight. */
const requestActions: Record<string, Action> = {
  createSong: (phone, choice) => phone.dispatch(createSong(randomUUID(), createSongFields(choice))),
  updateSong: (phone, choice) =>
    applyToChosenItem(listSongs(phone), choice, song =>
      phone.dispatch(updateSong(song.id, song.version, createSongFields(choice))),
    ),
  deleteSong: (phone, choice) =>
    applyToChosenItem(listSongs(phone), choice, song => phone.dispatch(deleteSong(song.id))),
  editMessage: (phone, choice) =>
    applyToChosenItem(listOwnMessages(phone), choice, message =>
      phone.dispatch(editMessage(message, `Edit ${choice}`)),
    ),
  deleteMessage: (phone, choice) =>
    applyToChosenItem(listOwnMessages(phone), choice, message =>
      phone.dispatch(deleteMessage(message)),
    ),
  toggleReaction: (phone, choice) =>
    applyToChosenItem(listMessages(phone), choice, message =>
      phone.dispatch(toggleReaction(message, 'fire')),
    ),
  pull: phone => phone.dispatch(syncAllBands()),
};

const deviceActions: Record<string, Action> = {
  queueMessage: phone => phone.queueItem('message'),
  queueRecord: (phone, choice) => phone.queueItem(choice % 2 === 0 ? 'practiceLog' : 'kittyEntry'),
  setNetwork: (phone, choice) => phone.device.network.setHasNetwork(choice % 3 > 0),
  restart: phone => phone.restart(),
  /** One slice's last writes never reach the storage, while the other's do. */
  async restartWithStaleSlice(phone, choice) {
    phone.blocksWrite = key => JSON.parse(key)[0] === (choice % 2 === 0 ? 'chat' : 'resources');
    await phone.dispatch(syncAllBands());
    await sleep(20);
    await phone.restart();
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  actionName: fc.constantFrom(
    ...Object.keys({...requestActions, ...deviceActions}),
    'queueMessage',
    'createSong',
  ),
  choice: fc.nat(1000),
  pauseMs: fc.nat(15),
});

const responseFaultArbitrary = fc.oneof(
  {weight: 5, arbitrary: fc.constant({delayMs: 0, isLost: false})},
  {weight: 4, arbitrary: fc.record({delayMs: fc.nat(300), isLost: fc.constant(false)})},
  {weight: 1, arbitrary: fc.constant({delayMs: 0, isLost: true})},
);

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
  responseFaults: fc.array(responseFaultArbitrary, {minLength: 200, maxLength: 200}),
  eventLosses: fc.array(fc.boolean(), {minLength: 200, maxLength: 200}),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Delays or loses responses after the server has acted, and drops events. Returns a function that ends the faults. */
function injectFaults(phones: Phone[], scenario: Scenario): () => void {
  const [responseFaults, eventLosses] = [[...scenario.responseFaults], [...scenario.eventLosses]];
  const realFetch = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...args) => {
    const fault = responseFaults.pop();
    const response = await realFetch(...args);
    await sleep(fault?.delayMs ?? 0);
    if (fault?.isLost) {
      throw new TypeError('response lost');
    }
    return response;
  });
  phones.forEach(phone => {
    phone.dropsEvent = () => eventLosses.pop() ?? false;
  });
  return () => {
    fetchSpy.mockRestore();
    eventLosses.length = 0;
  };
}

async function runSteps(phones: Phone[], steps: Scenario['steps']): Promise<void> {
  const requests: Promise<unknown>[] = [];
  for (const {phoneIndex, actionName, choice, pauseMs} of steps) {
    const phone = phones[phoneIndex];
    if (actionName in requestActions) {
      requests.push(
        Promise.resolve(requestActions[actionName](phone, choice)).catch(ignoreRefusal),
      );
    } else {
      await deviceActions[actionName](phone, choice);
    }
    await sleep(pauseMs);
  }
  await Promise.all(requests);
}

/** Conflicts, deleted records and lost responses are part of the scenario. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
}

it(
  'converges after random writes, deletions, dropped events, delayed responses and restarts',
  async () => {
    const property = fc.asyncProperty(fc.noBias(scenarioArbitrary), async scenario => {
      const phones = await startBand(PHONE_COUNT);
      const endFaults = injectFaults(phones, scenario);

      await runSteps(phones, scenario.steps).finally(endFaults);

      phones.forEach(phone => phone.device.network.setHasNetwork(true));
      await expectConvergence(phones);
    });

    // The seed fixes the scenario but not the timing, so shrinking would mislead.
    await fc.assert(property.afterEach(killPhones), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  (RUN_COUNT + 10) * 60_000,
);
