import type {TransferResponse} from './fileTypes';

/** Sends body through the opened xhr. Resolves with a response of any status, and rejects without one. */
export function sendXhr(
  xhr: XMLHttpRequest,
  body: FormData | string | null,
  {url, signal}: {url: string; signal?: AbortSignal},
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const rejectWith = (outcome: string) => () => reject(new Error(`request to ${url} ${outcome}`));
    if (signal?.aborted) {
      rejectWith('was aborted')();
      return;
    }
    xhr.onload = () => resolve({status: xhr.status, body: xhr.responseText});
    xhr.onerror = rejectWith('got no response');
    xhr.ontimeout = rejectWith('timed out');
    xhr.onabort = rejectWith('was aborted');
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}
