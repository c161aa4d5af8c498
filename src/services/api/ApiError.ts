import type {ErrorBody} from './api.generated';

/** The status of an ApiError for which no response arrived. */
const NO_RESPONSE_STATUS = 0;

/** A refusal from the server, or a request that got no usable response. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** Whether sending the same request again later can succeed. */
  get isRetryable(): boolean {
    return [NO_RESPONSE_STATUS, 401, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function createNoResponseError(
  code: 'unreachable' | 'timeout' | 'session_changed',
  message: string,
): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, {code, message});
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/**
 * A create that repeats an ID returns the record of the first attempt. This error reports that the
 * record lacks what the user has changed since that attempt's response was lost.
 */
export function createAlreadyStoredError(id: string): ApiError {
  return new ApiError(409, {code: 'already_stored', message: `${id} is stored with other values`});
}
