import {isAnyOf} from '@reduxjs/toolkit';
import {noop} from 'lodash';
import {bandDropped, bandSynced, recordsDeleted} from '../resources/resourcesSlice';
import {signedOut, userUpdated} from '../session/sessionSlice';
import type {StartListening} from '../types';
import {removeStaleDownloads} from './downloadThunks';
import {selectNextUpload} from './fileSelectors';
import {uploadUpdated} from './uploadsSlice';
import {sendUpload} from './uploadThunks';

export function addFileListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextUpload(state) !== undefined,
    async effect(_action, {dispatch, getState, condition, cancel, signal}) {
      const upload = selectNextUpload(getState());
      if (upload) {
        dispatch(uploadUpdated({id: upload.id, status: 'uploading'}));
        // condition rejects when this effect ends first.
        condition(
          (_nextAction, state) => !state.uploads.items.some(({id}) => id === upload.id),
        ).then(cancel, noop);
        await dispatch(sendUpload(upload, signal));
      }
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, userUpdated, bandDropped, recordsDeleted),
    effect: (_action, {dispatch}) => dispatch(removeStaleDownloads()),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {extra}) => extra.device.fileTransfer.removeTemporaryFiles(),
  });

  startListening({
    actionCreator: bandSynced,
    async effect({payload: {pages, isReplacement}}, {dispatch}) {
      if (
        isReplacement ||
        pages.some(page => page.deletions.length > 0 || page.resources.members)
      ) {
        await dispatch(removeStaleDownloads());
      }
    },
  });
}
