import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const sharePdf = (name: string) =>
  sharing.shareBytes({name, mime: 'application/pdf', bytes: new Uint8Array([1, 2, 3])});

beforeEach(() => jest.resetAllMocks());

it('shares text without failing on a cancellation', async () => {
  await sharing.shareText('Join us');

  expect(Share.open).toHaveBeenCalledWith({message: 'Join us', failOnCancel: false});
});

it('writes bytes under a name without path or URI syntax', async () => {
  await sharePdf('AC/DC #1?.pdf');

  expect(writeFile).toHaveBeenCalledWith('/cache/shared/AC_DC _1_.pdf', 'AQID', 'base64');
});

it('shortens a name to the 255 bytes that a file system takes', async () => {
  await sharePdf(`${'歌'.repeat(100)}.pdf`);

  expect(jest.mocked(writeFile).mock.calls[0][0]).toBe(`/cache/shared/${'歌'.repeat(56)}.pdf`);
});

it('shares the file by its encoded URI', async () => {
  await sharePdf('Café set.pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Caf%C3%A9%20set.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('rejects when the file cannot be written', async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error('ENOSPC'));

  await expect(sharePdf('Set.pdf')).rejects.toThrow('ENOSPC');
});
