import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {startCore} from '../../../dev/testing/testCore';
import storedData from '../../../fixtures/storage/version-1.json';
import {selectActiveBand} from '../bands/bandSelectors';
import {selectOutboxItems} from '../outbox/outboxSlice';
import {recordsDeleted} from '../resources/resourcesSlice';
import {selectTable} from '../resources/resourceSelectors';
import {selectIsSignedIn} from '../session/sessionSlice';

/** Starts the app offline on the rows that release 1.0.0 wrote. The fixture never changes. */
async function startOnReleasedStorage() {
  const device = createFakeDevice();
  device.network.setHasNetwork(false);
  await device.cacheStorage.setMany(storedData.cacheRows);
  for (const [key, value] of Object.entries(storedData.secrets)) {
    await device.secureStorage.setSecret(key, value);
  }
  const core = await startCore(device);
  return {device, core, state: core.store.getState()};
}

it('keeps the user signed in', async () => {
  const {state} = await startOnReleasedStorage();

  expect(selectIsSignedIn(state)).toBe(true);
});

it('opens the band that was open', async () => {
  const {state} = await startOnReleasedStorage();

  expect(selectActiveBand(state)).toMatchObject({name: 'Test Band', currency: 'GBP'});
});

it.each([
  ['songs', 3],
  ['setlists', 1],
  ['events', 1],
  ['members', 2],
  ['kittyEntries', 1],
  ['timelineItems', 6],
])('reads the cached %s', async (resourceType, expectedCount) => {
  const {state} = await startOnReleasedStorage();

  expect(Object.keys(selectTable(state, resourceType))).toHaveLength(expectedCount);
});

it('reads the cached messages', async () => {
  const {state} = await startOnReleasedStorage();

  expect(Object.values(state.chat.caches)).toMatchObject([
    {messages: [{text: 'Van leaves at four'}]},
  ]);
});

it('reads the queued writes in order', async () => {
  const {state} = await startOnReleasedStorage();

  expect(selectOutboxItems(state)).toMatchObject([
    {kind: 'message', sendState: 'pending', payload: {text: 'I will bring the amp'}},
    {kind: 'kittyEntry', sendState: 'pending', payload: {amountMinor: 1250}},
    {kind: 'practiceLog', sendState: 'pending', payload: {minutes: 30}},
  ]);
});

it('reads the draft of a message', async () => {
  const {state} = await startOnReleasedStorage();

  const drafts = state.drafts.values[selectActiveBand(state).id];

  expect(Object.values(drafts)).toMatchObject([{text: 'Who has the'}]);
});

it('removes deleted records from the rows that hold them', async () => {
  const {device, core, state} = await startOnReleasedStorage();
  const deletions = Object.keys(selectTable(state, 'songs')).map(id => ({
    resourceType: 'songs',
    id,
  }));

  core.store.dispatch(recordsDeleted({bandId: selectActiveBand(state).id, deletions}));
  await core.flushStorage();

  const {store} = await startCore(device);
  expect(selectTable(store.getState(), 'songs')).toEqual({});
});
