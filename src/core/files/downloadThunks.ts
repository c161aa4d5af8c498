import {createNoResponseError, getErrorCode} from '../../services/api';
import type {FileItem} from '../../services/api';
import type {CacheKey} from '../../services/device/fileTypes';
import type {AppThunk, RootState} from '../types';
import {downloadsRemoved, downloadUpdated} from './downloadsSlice';
import type {Download} from './downloadsSlice';
import {sendTransfer} from './sendTransfer';

export interface DownloadSource extends CacheKey {
  /** The route on the server. */
  path: string;
}

export function getFileSource({id, name}: FileItem): DownloadSource {
  return {id, name, path: `/files/${id}`};
}

export function getPhotoSource(photoUrl: string): DownloadSource {
  return {id: photoUrl.slice(photoUrl.lastIndexOf('/') + 1), name: 'photo.jpg', path: photoUrl};
}

const updateDownload = (id: string, download: Download) => downloadUpdated({id, download});

const fetchSource =
  (source: DownloadSource): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const controller = new AbortController();
    const isTracked = () => source.id in getState().downloads;
    const onProgress = (progress: number) =>
      isTracked()
        ? dispatch(updateDownload(source.id, {status: 'downloading', progress}))
        : controller.abort();

    dispatch(updateDownload(source.id, {status: 'downloading', progress: 0}));
    try {
      if (!getState().connection.hasNetwork) {
        throw createNoResponseError('unreachable', `no network to download ${source.path}`);
      }
      await dispatch(
        sendTransfer(source.path, address =>
          device.fileTransfer.downloadFile(source, {
            ...address,
            signal: controller.signal,
            onProgress,
          }),
        ),
      );
    } catch (error) {
      await (isTracked()
        ? dispatch(updateDownload(source.id, {status: 'failed', errorCode: getErrorCode(error)}))
        : dispatch(removeStaleDownloads()));
      throw error;
    }
  };

/** Resolves with the local URI of source, after downloading it unless the device has it. */
export const loadDownload =
  (source: DownloadSource): AppThunk<Promise<string>> =>
  async (dispatch, getState, {device, tasks}) => {
    await tasks.run(`download/${source.id}`, async () => {
      if (!(await device.fileTransfer.findDownload(source))) {
        await dispatch(fetchSource(source));
      }
    });
    const uri = await device.fileTransfer.findDownload(source);
    if (!uri) {
      throw new Error(`download ${source.id} was removed before it could be used`);
    }
    if (getState().downloads[source.id]?.status !== 'stored') {
      dispatch(updateDownload(source.id, {status: 'stored', uri}));
    }
    return uri;
  };

function listVisibleIds({resources, session}: RootState): string[] {
  const bands = Object.values(resources.records);
  const profiles = [session.user, ...bands.flatMap(band => Object.values(band.members ?? {}))];
  return [
    ...bands.flatMap(band => Object.keys(band.files ?? {})),
    ...profiles.flatMap(profile =>
      profile?.photoUrl ? [getPhotoSource(profile.photoUrl).id] : [],
    ),
  ];
}

/** Removes from the device every file and photo that the user can no longer see. */
export const removeStaleDownloads =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {device, tasks}) =>
    tasks.run('removeStaleDownloads', async () => {
      const visibleIds = new Set(listVisibleIds(getState()));
      dispatch(
        downloadsRemoved(Object.keys(getState().downloads).filter(id => !visibleIds.has(id))),
      );
      return device.fileTransfer.removeDownloadsExcept(visibleIds).catch(() => 'retry' as const);
    });
