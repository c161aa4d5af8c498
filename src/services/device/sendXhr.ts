import type {TransferResponse} from './fileTypes';

/** Sends body through the opened xhr. Resolves with a response of any status, and rejects without one. */
export function sendXhr(
  xhr: XMLHttpRequest,
  body: FormData | string | null,
  {url, signal}: {url: string; signal?: AbortSignal},
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const createRejector = (outcome: string) => () =>
      reject(new Error(`request to ${url} ${outcome}`));
    if (signal?.aborted) {
      createRejector('was aborted')();
      return;
    }
    xhr.onload = () => resolve({status: xhr.status, body: xhr.responseText});
    xhr.onerror = createRejector('got no response');
    xhr.ontimeout = createRejector('timed out');
    xhr.onabort = createRejector('was aborted');
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}
