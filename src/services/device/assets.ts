import {readFile, readFileRes} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Image} from 'react-native';
import type {Assets} from './types';

const FILE_SCHEME = 'file://';

/**
 * Image.resolveAssetSource gives a Metro URL in a debug build, a file URL inside the app bundle in an iOS
 * release, and the name of a raw resource in an Android release.
 */
export const assets: Assets = {
  async readFont(asset) {
    const {uri} = Image.resolveAssetSource(asset);
    if (/^https?:/.test(uri)) {
      return new Uint8Array(await (await fetch(uri)).arrayBuffer());
    }
    return fromBase64(
      uri.startsWith(FILE_SCHEME)
        ? await readFile(decodeURIComponent(uri.slice(FILE_SCHEME.length)), 'base64')
        : await readFileRes(`${uri}.ttf`, 'base64'),
    );
  },
};
