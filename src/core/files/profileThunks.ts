import {noop} from 'lodash';
import type {UpdateMeRequest} from '../../services/api';
import type {PickedFile} from '../../services/device/types';
import {callApi} from '../callApi';
import {userUpdated} from '../session/sessionSlice';
import {syncAllBands} from '../sync/syncThunks';
import type {AppThunk} from '../types';
import {sendTransfer} from './sendTransfer';

/** photo replaces the current one, null removes it, and undefined keeps it. */
export const saveProfile =
  (
    updateMeRequest: UpdateMeRequest,
    photo: PickedFile | null | undefined,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    if (photo) {
      const {signal} = new AbortController();
      await dispatch(
        sendTransfer('/me/photo', address =>
          device.fileTransfer.uploadFile(photo, {
            ...address,
            method: 'PUT',
            signal,
            onProgress: noop,
          }),
        ),
      );
    } else if (photo === null) {
      await dispatch(callApi('deletePhoto', undefined));
    }
    dispatch(userUpdated(await dispatch(callApi('updateMe', {updateMeRequest}))));
    dispatch(syncAllBands());
  };
