import {noop} from 'lodash';
import {v4 as createUuid} from 'uuid';
import {fieldLimits, getErrorCode} from '../../services/api';
import type {FileItem, UploadFileApiArg} from '../../services/api';
import type {PickedFile} from '../../services/device/types';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';
import {sendTransfer} from './sendTransfer';
import {uploadFinished, uploadsAdded, uploadsRemoved, uploadUpdated} from './uploadsSlice';
import type {Upload, UploadTarget} from './uploadsSlice';

export const MAX_FILE_BYTES = fieldLimits.FileItem.sizeBytes.maximum;

/** Queues files for upload. A file over MAX_FILE_BYTES fails at once and is never sent. */
export const addUploads =
  (files: PickedFile[], target: UploadTarget): AppThunk =>
  (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const uploads = files.map((file): Upload => {
      const upload = {id: createUuid(), bandId, target, file, progress: 0};
      return (file.sizeBytes ?? 0) > MAX_FILE_BYTES
        ? {...upload, status: 'failed', errorCode: 'file_too_large'}
        : {...upload, status: 'waiting'};
    });
    dispatch(uploadsAdded(uploads));
  };

export const retryUpload = (id: string) =>
  uploadUpdated({id, status: 'waiting', progress: 0, errorCode: undefined});

function buildUploadPath({id, bandId, target: {channelId, songId}, file}: Upload): string {
  const parameters: Omit<UploadFileApiArg, 'body'> = {
    id,
    bandId,
    channelId,
    songId,
    name: file.name,
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `/files?${query.join('&')}`;
}

export const sendUpload =
  (upload: Upload, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const {id, bandId} = upload;
    const {token} = getState().session;
    const onProgress = (progress: number) => dispatch(uploadUpdated({id, progress}));
    try {
      const body = await dispatch(
        sendTransfer(buildUploadPath(upload), address =>
          device.fileTransfer.uploadFile(upload.file, {
            ...address,
            method: 'POST',
            signal,
            onProgress,
          }),
        ),
      );
      const file: FileItem = JSON.parse(body);
      dispatch(recordsSaved({bandId, resourceType: 'files', records: [file]}));
      dispatch(uploadFinished(upload));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(uploadUpdated({id, status: 'failed', errorCode: getErrorCode(error)}));
      } else if (getState().session.token === token) {
        // The server may have stored the file just before the cancellation. Usually it answers 404.
        await dispatch(deleteFile(upload)).catch(noop);
      }
    }
  };

export const deleteFile =
  ({id, bandId}: Pick<FileItem, 'id' | 'bandId'>): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deleteFile', {fileId: id}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
    dispatch(uploadsRemoved([id]));
  };
