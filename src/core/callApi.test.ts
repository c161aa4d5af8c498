import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {mockFetch} from '../../dev/testing/mockFetch';
import {startCore, testUser} from '../../dev/testing/testCore';
import {logIn} from './session/authThunks';
import {serverUrlChanged} from './session/sessionSlice';

it('rejects a sign-in response that arrives after serverUrl changed', async () => {
  const {store} = await startCore(createFakeDevice());
  mockFetch(() => {
    store.dispatch(serverUrlChanged('http://localhost:2'));
    return {body: {token: 'token-of-first-server', user: testUser}};
  });

  const signIn = store.dispatch(logIn({email: testUser.email, password: 'password'}));

  await expect(signIn).rejects.toMatchObject({code: 'session_changed'});
});
