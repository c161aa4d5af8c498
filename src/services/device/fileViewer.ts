import {errorCodes as pickerErrorCodes, saveDocuments} from '@react-native-documents/picker';
import {errorCodes as viewerErrorCodes, viewDocument} from '@react-native-documents/viewer';
import {get} from 'lodash';
import Share from 'react-native-share';
import type {FileViewer} from './fileTypes';

export const fileViewer: FileViewer = {
  async openFile({uri, name, mime}) {
    try {
      await viewDocument({uri, mimeType: mime, headerTitle: name});
      return true;
    } catch (error) {
      if (get(error, 'code') === viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },

  async saveFile({uri, name, mime}) {
    try {
      // Without copy, iOS moves the file out of the cache.
      const [result] = await saveDocuments({
        sourceUris: [uri],
        fileName: name,
        mimeType: mime,
        copy: true,
      });
      if (result.error) {
        throw new Error(`save of ${uri} failed: ${result.error}`);
      }
      return true;
    } catch (error) {
      if (get(error, 'code') === pickerErrorCodes.OPERATION_CANCELED) {
        return false;
      }
      throw error;
    }
  },

  async shareFile({uri, mime}) {
    await Share.open({url: uri, type: mime, failOnCancel: false});
  },
};
