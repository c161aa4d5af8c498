import {CachesDirectoryPath, mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {toBase64} from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import {toLocalFileName} from '../../domain/files';
import type {Sharing} from './types';

export const SHARED_FILE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareBytes({name, mime, bytes}) {
    const fileName = toLocalFileName(name);
    await mkdir(SHARED_FILE_DIRECTORY);
    await writeFile(`${SHARED_FILE_DIRECTORY}/${fileName}`, toBase64(bytes), 'base64');
    const url = `file://${SHARED_FILE_DIRECTORY}/${encodeURIComponent(fileName)}`;
    await Share.open({url, type: mime, failOnCancel: false});
  },
};
