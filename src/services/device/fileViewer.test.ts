import {saveDocuments} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import {fileViewer} from './fileViewer';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {uri: 'file:///cache/Rider.pdf', name: 'Rider.pdf', mime: 'application/pdf'};

describe('openFile', () => {
  it('resolves with false when no app opens the type', async () => {
    jest.mocked(viewDocument).mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    expect(await fileViewer.openFile(file)).toBe(false);
  });
});

describe('saveFile', () => {
  it('resolves with false when the user cancels', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await fileViewer.saveFile(file)).toBe(false);
  });

  it('rejects when the result carries an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{uri: file.uri, name: null, error: 'disk full'}]);

    await expect(fileViewer.saveFile(file)).rejects.toThrow('disk full');
  });
});
