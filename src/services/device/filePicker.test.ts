import {readFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {filePicker} from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({readFile: jest.fn(async () => 'AQID')}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
}));

const pickFiles = () => filePicker.pickFiles({allowsMultiple: true});

it('fills in the name and type that a provider does not report', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: null, type: null, size: null}]);

  expect(await pickFiles()).toEqual([
    {uri: 'content://1', name: 'file', mime: 'application/octet-stream', sizeBytes: null},
  ]);
});

it('resolves with no files on a cancellation', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFiles()).toEqual([]);
});

it('rejects with any other error', async () => {
  pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

  await expect(pickFiles()).rejects.toEqual({code: 'ASYNC_OP_IN_PROGRESS'});
});

it.each([
  ['file:///tmp/My%20Caf%C3%A9.cho', 'file:///tmp/My Café.cho'],
  ['content://documents/primary%3Asong.cho', 'content://documents/primary%3Asong.cho'],
])('reads %s from %s', async (uri, expectedPath) => {
  const bytes = await filePicker.readBytes({uri, name: 'song', mime: 'text/plain', sizeBytes: 3});

  expect([...bytes]).toEqual([1, 2, 3]);
  expect(readFile).toHaveBeenLastCalledWith(expectedPath, 'base64');
});
