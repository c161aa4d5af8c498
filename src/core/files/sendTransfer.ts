import {attempt, isError, isObject} from 'lodash';
import {ApiError, createNoResponseError} from '../../services/api';
import type {ErrorBody} from '../../services/api';
import type {TransferResponse} from '../../services/device/fileTypes';
import type {AppThunk} from '../types';

const STATUS_TOO_LARGE = 413;

function toApiError({status, body}: TransferResponse): ApiError {
  const errorBody: unknown = attempt(JSON.parse, body);
  if (!isError(errorBody) && isObject(errorBody) && 'code' in errorBody) {
    return new ApiError(status, errorBody as ErrorBody);
  }
  // Any other response came from something in between, such as a proxy with its own size limit.
  return status === STATUS_TOO_LARGE
    ? new ApiError(status, {code: 'body_too_large', message: 'a proxy refused the body size'})
    : createNoResponseError('unreachable', `transfer got no API response (${status})`);
}

/** Does for an upload or a download what callApi does for JSON. Resolves with the response body. */
export const sendTransfer =
  (
    path: string,
    send: (address: {url: string; token: string}) => Promise<TransferResponse>,
  ): AppThunk<Promise<string>> =>
  async (_dispatch, getState) => {
    const {serverUrl, token} = getState().session;
    const response = await send({url: serverUrl + path, token: token ?? ''}).catch(error => {
      throw createNoResponseError('unreachable', String(error));
    });
    if (getState().session.token !== token) {
      throw createNoResponseError('session_changed', `session changed during transfer of ${path}`);
    }
    if (response.status !== 200 && response.status !== 201) {
      throw toApiError(response);
    }
    return response.body;
  };
