import {readFile} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import type {FilePicker} from './types';

export const filePicker: FilePicker = {
  async pickFiles({allowsMultiple}) {
    try {
      const documents = await pick({mode: 'import', allowMultiSelection: allowsMultiple});
      return documents.map(document => ({
        uri: document.uri,
        name: document.name ?? 'file',
        mime: document.type ?? 'application/octet-stream',
        sizeBytes: document.size,
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
  async readBytes({uri}) {
    // readFile takes a content:// URI as it is, but a file:// URI only as a decoded path.
    const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    return fromBase64(await readFile(path, 'base64'));
  },
};
