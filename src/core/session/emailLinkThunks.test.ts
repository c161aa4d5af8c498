import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {startOfflineBand, testUser} from '../../../dev/testing/testCore';
import {linkRequested} from './emailLinkSlice';
import {confirmLinkStep, openEmailLink} from './emailLinkThunks';

const currentServerLink = {token: 'LINK', server: 'http://localhost/'};
const otherServerLink = {token: 'LINK', server: 'https://other.example.com'};
const otherUser = {...testUser, id: 'user-2', email: 'ben@example.com'};

function serveVerification(user = testUser, isPasswordCleared = false) {
  mockFetch(route =>
    route === 'POST /auth/link/verify'
      ? {body: {token: 'token-2', user, isPasswordCleared}}
      : buildRefusal(404, 'not_found'),
  );
}

const listVerifications = () =>
  jest
    .mocked(fetch)
    .mock.calls.map(([request]) => request as Request)
    .filter(request => request.url?.endsWith('/auth/link/verify'));

describe('openEmailLink', () => {
  it('sends nothing to another server before the user agrees', async () => {
    const {store} = await startOfflineBand();
    serveVerification();

    await store.dispatch(openEmailLink(otherServerLink));

    expect(store.getState().emailLink.step).toMatchObject({name: 'confirmServer'});
    expect(listVerifications()).toEqual([]);
  });

  it('never sends the current session token to another server', async () => {
    const {store} = await startOfflineBand();
    serveVerification();
    await store.dispatch(openEmailLink(otherServerLink));

    await store.dispatch(confirmLinkStep());

    expect(
      listVerifications().map(request => [request.url, request.headers.get('Authorization')]),
    ).toEqual([['https://other.example.com/auth/link/verify', null]]);
  });

  it('keeps the current user until the switch to another account is confirmed', async () => {
    const {store} = await startOfflineBand();
    serveVerification(otherUser);

    await store.dispatch(openEmailLink(currentServerLink));

    expect(store.getState().session).toMatchObject({user: testUser, token: 'token-1'});
  });

  it('drops the previous user’s bands when the switch is confirmed', async () => {
    const {store} = await startOfflineBand();
    serveVerification(otherUser);
    await store.dispatch(openEmailLink(currentServerLink));

    await store.dispatch(confirmLinkStep());

    expect(store.getState().session.user).toEqual(otherUser);
    expect(store.getState().resources.records).toEqual({});
  });

  it.each([
    [buildRefusal(401, 'link_expired'), {errorCode: 'link_expired', retryToken: undefined}],
    [buildRefusal(500, 'internal_error'), {errorCode: 'internal_error', retryToken: 'LINK'}],
  ])('reports the refusal %j and keeps the session', async (refusal, expectedStep) => {
    const {store} = await startOfflineBand();
    mockFetch(() => refusal);

    await store.dispatch(openEmailLink(currentServerLink));

    expect(store.getState().emailLink.step).toEqual({name: 'failed', ...expectedStep});
    expect(store.getState().session.token).toBe('token-1');
  });

  it.each([
    [true, false, 'forgotten'],
    [false, true, 'cleared'],
    [false, false, null],
  ])(
    'with isPasswordReset %s and isPasswordCleared %s, sets passwordPrompt to %s',
    async (isPasswordReset, isPasswordCleared, expectedPrompt) => {
      const {store} = await startOfflineBand();
      serveVerification(testUser, isPasswordCleared);
      store.dispatch(linkRequested({email: ' Ada@Example.com', isPasswordReset}));

      await store.dispatch(openEmailLink(currentServerLink));

      expect(store.getState().emailLink.passwordPrompt).toBe(expectedPrompt);
    },
  );
});
