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
