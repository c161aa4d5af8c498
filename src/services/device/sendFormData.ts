import type {TransferResponse, UploadRequest} from './fileTypes';

/** Uses XMLHttpRequest, because fetch does not report upload progress. */
export function sendFormData(
  formData: FormData,
  request: UploadRequest,
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const rejectWith = (outcome: string) => () =>
      reject(new Error(`upload to ${request.url} ${outcome}`));
    if (request.signal.aborted) {
      rejectWith('was aborted')();
      return;
    }
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.setRequestHeader('Authorization', `Bearer ${request.token}`);
    xhr.upload.onprogress = event =>
      request.onProgress(event.total > 0 ? event.loaded / event.total : 0);
    xhr.onload = () => resolve({status: xhr.status, body: xhr.responseText});
    xhr.onerror = rejectWith('got no response');
    xhr.ontimeout = rejectWith('timed out');
    xhr.onabort = rejectWith('was aborted');
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(formData);
  });
}
