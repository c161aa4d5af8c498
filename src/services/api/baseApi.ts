import {createApi, fetchBaseQuery} from '@reduxjs/toolkit/query';
import type {BaseQueryFn, FetchArgs, FetchBaseQueryError} from '@reduxjs/toolkit/query';
import {isObject} from 'lodash';
import type {Network} from '../device/types';
import type {ErrorBody} from './api.generated';
import {ApiError, createNoResponseError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 30_000;

interface StateWithSession {
  session: {serverUrl: string; token: string | null};
}

/** The part of the store's thunk argument that the endpoints use. */
export interface ApiExtra {
  device: {network: Pick<Network, 'sendRequest'>};
}

function isErrorBody(data: unknown): data is ErrorBody {
  return isObject(data) && 'code' in data && 'message' in data;
}

function toApiError(error: FetchBaseQueryError, request: Request | undefined): ApiError {
  if (typeof error.status === 'number' && isErrorBody(error.data)) {
    return new ApiError(error.status, error.data);
  }
  // Only the timeout aborts a request. React Native's signals have no reason, so error.status is never TIMEOUT_ERROR there.
  if (request?.signal?.aborted) {
    return createNoResponseError('timeout', `request got no response in ${REQUEST_TIMEOUT_MS} ms`);
  }
  // Any other response came from an intermediary, such as a proxy or a venue's Wi-Fi login page.
  return createNoResponseError('unreachable', `request got no API response (${error.status})`);
}

/** Reads the server address and the token from the store for each request. */
const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api, extraOptions) => {
  const {serverUrl, token} = (api.getState() as StateWithSession).session;
  const {network} = (api.extra as ApiExtra).device;
  const result = await fetchBaseQuery({
    fetchFn: request => network.sendRequest(request as Request),
    baseUrl: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  })(args, api, extraOptions);
  return result.error
    ? {error: toApiError(result.error, result.meta?.request)}
    : {data: result.data};
};

export const baseApi = createApi({baseQuery: sendRequest, endpoints: () => ({})});
