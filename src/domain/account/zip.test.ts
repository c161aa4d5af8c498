import {strFromU8, unzipSync} from 'fflate';
import {mapValues, range} from 'lodash';
import {buildZip} from './zip';

it('round-trips an empty text and a text of several slices', async () => {
  const textsByPath = {'empty.txt': '', 'long/é.txt': range(50_000).join('é')};

  const files = unzipSync(await buildZip(textsByPath));

  expect(mapValues(files, bytes => strFromU8(bytes))).toEqual(textsByPath);
});
