import {readFile, readFileRes} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {assets} from './assets';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(async () => 'AQID'),
  readFileRes: jest.fn(async () => 'AQID'),
}));

it.each([
  [
    'iOS',
    'file:///My%20Apps/Gigbag.app/assets/font.ttf',
    readFile,
    '/My Apps/Gigbag.app/assets/font.ttf',
  ],
  ['Android', 'src_assets_pdffonts_font', readFileRes, 'src_assets_pdffonts_font.ttf'],
])('reads a font from an %s release', async (_platform, uri, expectedReader, expectedPath) => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({uri, width: 0, height: 0, scale: 1});

  const bytes = await assets.readFont(1);

  expect([...bytes]).toEqual([1, 2, 3]);
  expect(expectedReader).toHaveBeenCalledWith(expectedPath, 'base64');
});
