import * as FileSystem from '@dr.pogodin/react-native-fs';
import {toLocalFileName} from '../../domain/files';
import type {CacheKey, FileTransfer, TransferRequest, TransferResponse} from './fileTypes';
import {sendFormData} from './sendFormData';
import {SHARED_FILE_DIRECTORY} from './sharing';

const PROGRESS_INTERVAL_MS = 200;
const CONNECTION_TIMEOUT_MS = 30_000;
const downloadDirectory = `${FileSystem.CachesDirectoryPath}/downloads`;

// Each download has its own directory, because viewers and share targets show the file's name.
const getPath = (key: CacheKey) => `${downloadDirectory}/${key.id}/${toLocalFileName(key.name)}`;

async function removePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

function downloadToPath(path: string, request: TransferRequest): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    if (request.signal.aborted) {
      reject(new Error(`download of ${request.url} was aborted`));
      return;
    }
    const {jobId, promise} = FileSystem.downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: {Authorization: `Bearer ${request.token}`},
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: event =>
        request.onProgress(event.contentLength > 0 ? event.bytesWritten / event.contentLength : 0),
      // On iOS, promise never settles for an interrupted download that could be resumed.
      resumable: () => reject(new Error(`download of ${request.url} was interrupted`)),
    });
    request.signal.addEventListener('abort', () => FileSystem.stopDownload(jobId));
    promise.then(result => resolve({status: result.statusCode, body: result.body ?? ''}), reject);
  });
}

export const fileTransfer: FileTransfer = {
  uploadFile(file, request) {
    const formData = new FormData();
    formData.append('file', {uri: file.uri, name: 'upload', type: file.mime});
    return sendFormData(formData, request);
  },

  async downloadFile(key, request) {
    // Android writes to the destination as bytes arrive, so only a rename makes the file visible.
    const partialPath = `${downloadDirectory}/${key.id}/${Date.now()}.partial`;
    await FileSystem.mkdir(`${downloadDirectory}/${key.id}`);
    try {
      const response = await downloadToPath(partialPath, request);
      if (response.status === 200) {
        await FileSystem.moveFile(partialPath, getPath(key));
      }
      return response;
    } finally {
      await removePath(partialPath);
    }
  },

  async findDownload(key) {
    const path = getPath(key);
    return (await FileSystem.exists(path)) ? `file://${encodeURI(path)}` : undefined;
  },

  async removeDownloadsExcept(keptIds) {
    await FileSystem.mkdir(downloadDirectory);
    const ids = await FileSystem.readdir(downloadDirectory);
    await Promise.all(
      ids.filter(id => !keptIds.has(id)).map(id => removePath(`${downloadDirectory}/${id}`)),
    );
  },

  removeTemporaryFiles: () => removePath(SHARED_FILE_DIRECTORY),
};
