import {buildSetlist, buildSong, buildSongItem} from '../../../dev/testing/setlistFixtures';
import {startCore, startOfflineBand, testBand} from '../../../dev/testing/testCore';
import type {GigLeader} from '../../services/api';
import {frameReceived} from '../connection/connectionSlice';
import {bandDropped, recordsSaved} from '../resources/resourcesSlice';
import {selectGigOutline} from './gigSelectors';
import {closeGig, moveGig, openGig, startLeading, stepGig} from './gigThunks';

const buildItems = (ids: string) => [...ids].map(id => buildSongItem(id, {id}));
const buildLeader = (itemId: string, leaseId = 'other-lease'): GigLeader => ({
  userId: 'user-2',
  leaseId,
  position: {itemId},
});

async function startGig() {
  const core = await startOfflineBand({
    songs: [...'abcx'].map(id => buildSong(id)),
    setlists: [buildSetlist(buildItems('abc'))],
  });
  const {dispatch, getState} = core.store;
  dispatch(openGig('setlist'));
  return {
    ...core,
    dispatch,
    getSession: () => getState().gig.session,
    receiveState: (version: number, leader?: GigLeader, setlistId = 'setlist') =>
      dispatch(
        frameReceived({
          type: 'gig.state',
          payload: {bandId: testBand.id, setlistId, version, leader},
        }),
      ),
    storeItems: (ids: string) =>
      dispatch(
        recordsSaved({
          bandId: testBand.id,
          resourceType: 'setlists',
          records: [buildSetlist(buildItems(ids), {version: 2})],
        }),
      ),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('following', () => {
  it('ignores a state that is older than the last', async () => {
    const {receiveState, getSession} = await startGig();

    receiveState(5, buildLeader('c'));
    receiveState(4, buildLeader('b'));

    expect(getSession()?.position).toEqual({itemId: 'c'});
  });

  it('ignores the leader of another setlist', async () => {
    const {receiveState, getSession} = await startGig();

    receiveState(5, buildLeader('c'), 'other-setlist');

    expect(getSession()?.position).toEqual({itemId: 'a'});
  });

  it('ignores the leader after a manual move', async () => {
    const {dispatch, receiveState, getSession} = await startGig();
    receiveState(4, buildLeader('a'));

    dispatch(stepGig(1));
    receiveState(5, buildLeader('c'));

    expect(getSession()?.position).toEqual({itemId: 'b'});
  });

  it('follows a leader who starts after a manual move', async () => {
    const {dispatch, receiveState, getSession} = await startGig();

    dispatch(stepGig(1));
    receiveState(5, buildLeader('c'));

    expect(getSession()?.position).toEqual({itemId: 'c'});
  });

  it('shows a song that only the snapshot of the leader has as a request', async () => {
    const {receiveState, storeItems, getSession} = await startGig();
    storeItems('axbc');

    receiveState(5, buildLeader('x'));

    expect(getSession()?.position).toEqual({itemId: 'a', requestedSongId: 'x'});
  });
});

it('ignores the leader for an interrupted show that has not been reopened', async () => {
  const {flushStorage, device} = await startGig();
  await flushStorage();
  const {store} = await startCore(device);
  const payload = {bandId: testBand.id, setlistId: 'setlist', version: 5, leader: buildLeader('c')};

  store.dispatch(frameReceived({type: 'gig.state', payload}));

  expect(store.getState().gig.session?.position).toEqual({itemId: 'a'});
});

describe('leading', () => {
  it('follows the member who takes over', async () => {
    const {dispatch, receiveState, getSession} = await startGig();
    dispatch(startLeading());

    receiveState(5, buildLeader('c'));

    expect(getSession()).toMatchObject({role: 'follower', position: {itemId: 'c'}});
  });

  it('keeps a takeover that a state of the previous leader crossed', async () => {
    const {dispatch, receiveState, getSession} = await startGig();
    dispatch(startLeading());

    receiveState(5, buildLeader('c'));
    receiveState(6, buildLeader('a', getSession()?.leaseId));

    expect(getSession()).toMatchObject({role: 'leader', position: {itemId: 'a'}});
  });
});

describe('openGig', () => {
  it('continues the snapshot after a restart', async () => {
    const {storeItems, flushStorage, device} = await startGig();
    storeItems('x');
    await flushStorage();

    const {store} = await startCore(device);
    store.dispatch(openGig('setlist'));

    expect(selectGigOutline(store.getState()).rows).toMatchObject(
      [...'abc'].map(title => ({song: {title}})),
    );
  });

  it.each([
    ['b', 1, 'b'],
    ['c', 1, 'a'],
    ['b', 9, 'a'],
  ])(
    'after closing at %s and waiting %i hours starts at %s',
    async (itemId, hourCount, expectedId) => {
      const {dispatch, getSession} = await startGig();
      dispatch(moveGig({itemId}));
      dispatch(closeGig());
      const laterMs = Date.now() + hourCount * 3_600_000;
      jest.spyOn(Date, 'now').mockReturnValue(laterMs);

      dispatch(openGig('setlist'));

      expect(getSession()?.position).toEqual({itemId: expectedId});
    },
  );
});

it('drops the snapshot with its band', async () => {
  const {dispatch, store} = await startGig();

  dispatch(bandDropped({bandId: testBand.id}));

  expect(selectGigOutline(store.getState()).rows).toEqual([]);
});
