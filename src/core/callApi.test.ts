import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {mockFetch} from '../../dev/testing/mockFetch';
import {startCore, testUser} from '../../dev/testing/testCore';
import {REQUEST_TIMEOUT_MS} from '../services/api/baseApi';
import {logIn} from './session/authThunks';
import {serverUrlChanged} from './session/sessionSlice';

const credentials = {email: testUser.email, password: 'password'};

afterEach(() => jest.useRealTimers());

it('rejects a sign-in response that arrives after serverUrl changed', async () => {
  const {store} = await startCore(createFakeDevice());
  mockFetch(() => {
    store.dispatch(serverUrlChanged('http://localhost:2'));
    return {body: {token: 'token-of-first-server', user: testUser}};
  });

  const signIn = store.dispatch(logIn(credentials));

  await expect(signIn).rejects.toMatchObject({code: 'session_changed'});
});

it('rejects with timeout when the aborted request gives no reason, as on a phone', async () => {
  const device = createFakeDevice();
  device.network.sendRequest = ({signal}) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('request was aborted'))),
    );
  const {store} = await startCore(device);
  jest.useFakeTimers();

  const rejection = store.dispatch(logIn(credentials)).catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await rejection).toMatchObject({code: 'timeout'});
});

it('rejects with unreachable after a network error', async () => {
  const {store} = await startCore(createFakeDevice());
  mockFetch(() => Promise.reject(new Error('connection refused')));

  await expect(store.dispatch(logIn(credentials))).rejects.toMatchObject({code: 'unreachable'});
});
