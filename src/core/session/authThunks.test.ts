import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {startCore, startOfflineBand} from '../../../dev/testing/testCore';
import {signOut} from './authThunks';
import {sendRevocations} from './revocationThunks';

async function signOutOffline() {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const core = await startOfflineBand();
  await core.store.dispatch(signOut());
  await core.store.dispatch(sendRevocations());
  return {...core, fetchSpy: fetchSpy.mockClear()};
}

afterEach(() => jest.restoreAllMocks());

describe('signOut', () => {
  it('leaves no user or band data in the cache while offline', async () => {
    const {device} = await signOutOffline();

    const storedValues = await device.cacheStorage.getMany(await device.cacheStorage.getAllKeys());

    expect(JSON.stringify(storedValues)).not.toMatch(/ada@example\.com|Test Band/);
  });

  it('revokes the session after a restart', async () => {
    const {device, stop, fetchSpy} = await signOutOffline();
    stop();
    fetchSpy.mockResolvedValue(new Response(null, {status: 204}));
    connectWithoutSocket(device);

    await (await startCore(device)).store.dispatch(sendRevocations());

    expect(fetchSpy.mock.calls).toMatchObject([
      ['http://localhost/auth/logout', {headers: {Authorization: 'Bearer token-1'}}],
    ]);
  });

  it.each([
    [204, 1],
    [401, 1],
    [503, 2],
  ])(
    'after status %i, has sent the revocation %i times in two runs',
    async (status, expectedCount) => {
      const {store, fetchSpy} = await signOutOffline();
      fetchSpy.mockResolvedValue(new Response(null, {status}));

      await store.dispatch(sendRevocations());
      await store.dispatch(sendRevocations());

      expect(fetchSpy).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
