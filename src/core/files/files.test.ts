import {waitFor} from '@testing-library/react-native';
import {buildFile} from '../../../dev/fakes/fileRecords';
import {buildChanges, startOfflineBand, testBand} from '../../../dev/testing/testCore';
import type {TransferResponse, UploadRequest} from '../../services/device/fileTypes';
import {networkChanged} from '../connection/connectionSlice';
import {selectRecord} from '../resources/resourceSelectors';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';
import {signedOut} from '../session/sessionSlice';
import {getFileSource, loadDownload} from './downloadThunks';
import {selectBandFiles} from './fileSelectors';
import {uploadsRemoved} from './uploadsSlice';
import {addUploads, MAX_FILE_BYTES} from './uploadThunks';

const pickedFile = {uri: 'file:///take.wav', name: 'take.wav', mime: 'audio/wav', sizeBytes: 10};
const storedFile = buildFile('file-1');

/** Starts a band whose uploads stay under way until the test responds to them. */
async function startUploadingBand() {
  const {store, device} = await startOfflineBand();
  const requests: (UploadRequest & {respond(response: TransferResponse): void})[] = [];
  device.fileTransfer.uploadFile = (_file, request) =>
    new Promise(respond => requests.push({...request, respond}));
  return {store, requests, getUploads: () => store.getState().uploads.items};
}

describe('uploads', () => {
  it.each([
    [MAX_FILE_BYTES, 1],
    [MAX_FILE_BYTES + 1, 0],
  ])('for a file of %d bytes sends %d requests', async (sizeBytes, expectedCount) => {
    const {store, requests} = await startUploadingBand();

    store.dispatch(addUploads([{...pickedFile, sizeBytes}], {}));

    expect(requests).toHaveLength(expectedCount);
  });

  it('sends one file at a time', async () => {
    const {store, getUploads} = await startUploadingBand();

    store.dispatch(addUploads([pickedFile, pickedFile], {}));

    expect(getUploads().map(upload => upload.status)).toEqual(['uploading', 'waiting']);
  });

  it('continues with the next file after a refusal', async () => {
    const {store, requests, getUploads} = await startUploadingBand();
    store.dispatch(addUploads([pickedFile, pickedFile], {}));

    requests[0].respond({status: 409, body: '{"code": "storage_quota_exceeded", "message": ""}'});

    await waitFor(() =>
      expect(getUploads()).toMatchObject([
        {status: 'failed', errorCode: 'storage_quota_exceeded'},
        {status: 'uploading'},
      ]),
    );
  });

  it('caches the stored file', async () => {
    const {store, requests} = await startUploadingBand();
    store.dispatch(addUploads([pickedFile], {}));

    requests[0].respond({status: 201, body: JSON.stringify({...storedFile, version: 2})});

    await waitFor(() =>
      expect(selectRecord(store.getState(), 'files', storedFile.id)).toBeDefined(),
    );
  });

  it.each([
    ['it is removed', (id: string) => uploadsRemoved([id])],
    ['the user signs out', () => signedOut()],
    ['the band is dropped', () => bandDropped({bandId: testBand.id})],
  ])('aborts an upload when %s', async (_cause, createAction) => {
    const {store, requests, getUploads} = await startUploadingBand();
    store.dispatch(addUploads([pickedFile], {}));

    store.dispatch(createAction(getUploads()[0].id));

    await waitFor(() => expect(requests[0].signal.aborted).toBe(true));
  });
});

describe('downloads', () => {
  const source = getFileSource(storedFile);

  it('loads a stored download without a network', async () => {
    const {store, device} = await startOfflineBand({files: [storedFile]});
    device.fileTransfer.storedIds.add(storedFile.id);

    expect(await store.dispatch(loadDownload(source))).toBe('file:///downloads/file-1');
  });

  it('rejects a new download without a network', async () => {
    const {store} = await startOfflineBand({files: [storedFile]});

    await expect(store.dispatch(loadDownload(source))).rejects.toMatchObject({code: 'unreachable'});
  });

  it('downloads once for concurrent loads', async () => {
    const {store, device} = await startOfflineBand({files: [storedFile]});
    const downloadFile = jest.spyOn(device.fileTransfer, 'downloadFile');

    store.dispatch(networkChanged(true));
    await Promise.all([store.dispatch(loadDownload(source)), store.dispatch(loadDownload(source))]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  const deletionPage = buildChanges({
    version: 2,
    deletions: [{resourceType: 'files', id: storedFile.id, version: 2}],
  });
  it.each([
    ['the user signs out', signedOut()],
    ['the band is dropped', bandDropped({bandId: testBand.id})],
    [
      'the file is deleted',
      bandSynced({bandId: testBand.id, pages: [deletionPage], isReplacement: false}),
    ],
  ])('removes a download when %s', async (_cause, action) => {
    const {store, device} = await startOfflineBand({files: [storedFile]});
    device.fileTransfer.storedIds.add(storedFile.id);

    store.dispatch(action);

    await waitFor(() => expect(device.fileTransfer.storedIds.size).toBe(0));
  });

  it('removes exports when the user signs out', async () => {
    const {store, device} = await startOfflineBand();
    const removeTemporaryFiles = jest.spyOn(device.fileTransfer, 'removeTemporaryFiles');

    store.dispatch(signedOut());

    expect(removeTemporaryFiles).toHaveBeenCalled();
  });
});

describe('selectBandFiles', () => {
  it('excludes the attachments of direct messages', async () => {
    const {store} = await startOfflineBand({
      files: [storedFile, buildFile('file-2', {isPrivate: true})],
    });

    expect(selectBandFiles(store.getState())).toEqual([storedFile]);
  });
});
