import type {TransferResponse, UploadRequest} from './fileTypes';
import {sendXhr} from './sendXhr';

/** Uses XMLHttpRequest, because fetch does not report upload progress. */
export function sendFormData(
  formData: FormData,
  request: UploadRequest,
): Promise<TransferResponse> {
  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  xhr.setRequestHeader('Authorization', `Bearer ${request.token}`);
  xhr.upload.onprogress = event =>
    request.onProgress(event.total > 0 ? event.loaded / event.total : 0);
  return sendXhr(xhr, formData, request);
}
