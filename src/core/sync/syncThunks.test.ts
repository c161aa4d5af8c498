import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {
  buildChanges,
  buildMember,
  startOfflineBand,
  testBand,
  testUser,
} from '../../../dev/testing/testCore';
import {selectTable} from '../resources/resourceSelectors';
import {recordsSaved} from '../resources/resourcesSlice';
import {clearSession} from '../session/sessionThunks';
import {syncAllBands, syncBand} from './syncThunks';

async function startBand() {
  const {store, device} = await startOfflineBand({
    members: [buildMember(testUser.id), buildMember('old')],
  });
  connectWithoutSocket(device);
  return {
    store,
    listMemberIds: () => Object.keys(selectTable(store.getState(), 'members', testBand.id)),
  };
}

it('applies the records and deletions of every page', async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(route => ({
    body: route.includes('cursor=epoch.1')
      ? buildChanges({version: 2, hasMore: true, resources: {members: [buildMember('new')]}})
      : buildChanges({version: 3, deletions: [{resourceType: 'members', id: 'old', version: 3}]}),
  }));

  await store.dispatch(syncBand(testBand.id));

  expect(listMemberIds()).toEqual([testUser.id, 'new']);
});

it('replaces the cache after an expired cursor', async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(route =>
    route.includes('cursor=')
      ? buildRefusal(410, 'cursor_expired')
      : {body: buildChanges({resources: {members: [buildMember('restored')]}})},
  );

  await store.dispatch(syncBand(testBand.id));

  expect(listMemberIds()).toEqual(['restored']);
});

it('keeps the old cache while its replacement is incomplete', async () => {
  const {store, listMemberIds} = await startBand();
  const responses = [
    buildRefusal(410, 'cursor_expired'),
    {body: buildChanges({hasMore: true})},
    buildRefusal(500, 'internal_error'),
  ];
  mockFetch(() => responses.shift());

  await store.dispatch(syncBand(testBand.id));

  expect(listMemberIds()).toEqual([testUser.id, 'old']);
});

describe('after the network fails on the second page', () => {
  const firstPage = buildChanges({
    version: 2,
    hasMore: true,
    resources: {members: [buildMember('first')]},
  });
  const lastPage = buildChanges({version: 3, resources: {members: [buildMember('last')]}});

  async function interruptPull() {
    const band = await startBand();
    mockFetch(route => {
      if (route.includes('cursor=epoch.1')) {
        return {body: firstPage};
      }
      throw new TypeError('Network request failed');
    });
    await band.store.dispatch(syncBand(testBand.id));
    return band;
  }

  it('asks for a small page after the last one that arrived', async () => {
    const {store} = await interruptPull();
    const handler = jest.fn().mockReturnValue({body: lastPage});
    mockFetch(handler);

    await store.dispatch(syncBand(testBand.id));

    expect(handler.mock.calls[0][0]).toMatch(/\?cursor=epoch\.2$/);
  });

  it('applies the pages of both attempts', async () => {
    const {store, listMemberIds} = await interruptPull();
    mockFetch(() => ({body: lastPage}));

    await store.dispatch(syncBand(testBand.id));

    expect(listMemberIds()).toEqual([testUser.id, 'old', 'first', 'last']);
  });

  it('discards the first page when its cursor has expired', async () => {
    const {store, listMemberIds} = await interruptPull();
    mockFetch(route =>
      route.includes('cursor=') ? buildRefusal(410, 'cursor_expired') : {body: lastPage},
    );

    await store.dispatch(syncBand(testBand.id));

    expect(listMemberIds()).toEqual(['last']);
  });

  it('discards the first page on sign-out', async () => {
    const {store} = await interruptPull();

    await store.dispatch(clearSession());

    expect(store.getState().interruptedPulls).toEqual({});
  });
});

it('drops the band on membership_required', async () => {
  const {store} = await startBand();
  mockFetch(() => buildRefusal(403, 'membership_required'));

  await store.dispatch(syncBand(testBand.id));

  const {resources, bands} = store.getState();
  expect([resources.records, bands.activeBandId, bands.lostBandName]).toEqual([
    {},
    '',
    'Test Band',
  ]);
});

it('drops a band that the band list omits', async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(() => ({body: {items: []}}));

  await store.dispatch(syncAllBands());

  expect(listMemberIds()).toEqual([]);
});

it("keeps the band and the session when a proxy's page answers with 403", async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(() => ({status: 403, body: 'Log in to the venue Wi-Fi'}));

  await store.dispatch(syncBand(testBand.id));

  expect([listMemberIds(), store.getState().session.token]).toEqual([
    [testUser.id, 'old'],
    'token-1',
  ]);
});

it('keeps the cache when the session has expired', async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(() => buildRefusal(401, 'unauthenticated'));

  await store.dispatch(syncBand(testBand.id));

  expect([listMemberIds(), store.getState().session.token]).toEqual([[testUser.id, 'old'], null]);
});

it('clears everything on account_deleted', async () => {
  const {store, listMemberIds} = await startBand();
  mockFetch(() => buildRefusal(401, 'account_deleted'));

  await store.dispatch(syncBand(testBand.id));

  expect([listMemberIds(), store.getState().session.user]).toEqual([[], null]);
});

it('ignores a response that arrives after sign-out', async () => {
  const {store} = await startBand();
  mockFetch(async () => {
    await store.dispatch(clearSession());
    return {body: {items: [testBand]}};
  });

  await store.dispatch(syncAllBands());

  expect(store.getState().resources.records).toEqual({});
});

it('ignores the response to a write whose version the cursor has passed', async () => {
  const {store, listMemberIds} = await startBand();

  store.dispatch(
    recordsSaved({
      bandId: testBand.id,
      resourceType: 'members',
      records: [buildMember('late', {version: 1})],
    }),
  );

  expect(listMemberIds()).not.toContain('late');
});
