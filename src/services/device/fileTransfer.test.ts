import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fileTransfer} from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const fileSystem = jest.mocked(FileSystem);
const key = {id: 'file-1', name: 'Take #2 é.wav'};
const getDownloadOptions = () => fileSystem.downloadFile.mock.calls[0][0];

function startDownload(result: Promise<{statusCode: number; body?: string}>) {
  const controller = new AbortController();
  const promise = result.then(fields => ({jobId: 7, bytesWritten: 0, ...fields}));
  const started = new Promise<void>(resolve =>
    fileSystem.downloadFile.mockImplementation(() => {
      resolve();
      return {jobId: 7, promise};
    }),
  );
  const request = {
    url: 'https://example.com/files/1',
    token: 't',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  return {controller, started, response: fileTransfer.downloadFile(key, request)};
}

beforeEach(() => {
  jest.resetAllMocks();
  fileSystem.exists.mockResolvedValue(true);
});

describe('downloadFile', () => {
  it('renames a complete download to its file name', async () => {
    await startDownload(Promise.resolve({statusCode: 200})).response;

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      getDownloadOptions().toFile,
      '/cache/downloads/file-1/Take _2 é.wav',
    );
  });

  it('returns the status and body of a refusal', async () => {
    const response = await startDownload(Promise.resolve({statusCode: 403, body: '{}'})).response;

    expect(response).toEqual({status: 403, body: '{}'});
  });

  it('stores no file after a refusal', async () => {
    await startDownload(Promise.resolve({statusCode: 403})).response;

    expect(fileSystem.moveFile).not.toHaveBeenCalled();
  });

  it('rejects when iOS reports a resumable interruption', async () => {
    const {started, response} = startDownload(new Promise(() => {}));
    await started;

    getDownloadOptions().resumable?.({jobId: 7});

    await expect(response).rejects.toThrow('interrupted');
  });

  it('removes the partial file of a failed download', async () => {
    const {started, response} = startDownload(new Promise(() => {}));
    await started;

    getDownloadOptions().resumable?.({jobId: 7});
    await Promise.allSettled([response]);

    expect(fileSystem.unlink).toHaveBeenCalledWith(getDownloadOptions().toFile);
  });

  it('stops the native job when signal aborts', async () => {
    const {started, controller} = startDownload(new Promise(() => {}));
    await started;

    controller.abort();

    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('findDownload', () => {
  it('returns a percent-encoded file URI', async () => {
    expect(await fileTransfer.findDownload(key)).toBe(
      'file:///cache/downloads/file-1/Take%20_2%20%C3%A9.wav',
    );
  });
});

describe('removeDownloadsExcept', () => {
  it('removes only the directories of other IDs', async () => {
    fileSystem.readdir.mockResolvedValue(['kept', 'stale']);

    await fileTransfer.removeDownloadsExcept(new Set(['kept']));

    expect(fileSystem.unlink.mock.calls).toEqual([['/cache/downloads/stale']]);
  });
});
