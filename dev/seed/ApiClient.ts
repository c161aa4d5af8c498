import {configureStore} from '@reduxjs/toolkit';
import {api} from '../../src/services/api';
import type {
  AuthResult,
  Operation,
  OperationArgs,
  OperationResult,
  SignUpRequest,
} from '../../src/services/api';
import type {ApiExtra} from '../../src/services/api/baseApi';

const extraArgument: ApiExtra = {device: {network: {sendRequest: request => fetch(request)}}};

export type CallApi = <Name extends Operation>(
  operation: Name,
  args: OperationArgs<Name>,
) => Promise<OperationResult<Name>>;

/** A signed-in user of the public API, for the seed and for tests. */
export interface ApiClient extends AuthResult {
  serverUrl: string;
  call: CallApi;
}

/** Returns a function that calls the app's generated endpoints, and rejects with an ApiError. */
function createCallApi(serverUrl: string, token: string | null): CallApi {
  const session = {serverUrl, token};
  const store = configureStore({
    reducer: {session: () => session, [api.reducerPath]: api.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return (operation, args) => {
    const {initiate} = api.endpoints[operation] as unknown as typeof api.endpoints.getHealth;
    return store.dispatch(initiate(args as never, {track: false})).unwrap() as never;
  };
}

export function createApiClient(serverUrl: string, auth: AuthResult): ApiClient {
  return {...auth, serverUrl, call: createCallApi(serverUrl, auth.token)};
}

export async function signUpUser(
  serverUrl: string,
  signUpRequest: SignUpRequest,
): Promise<ApiClient> {
  return createApiClient(
    serverUrl,
    await createCallApi(serverUrl, null)('signUp', {signUpRequest}),
  );
}

export async function addMember(
  bandId: string,
  admin: ApiClient,
  member: ApiClient,
): Promise<void> {
  await member.call('joinBand', {joinBandRequest: await admin.call('getInviteCode', {bandId})});
}
