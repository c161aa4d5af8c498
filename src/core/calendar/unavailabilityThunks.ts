import type {Unavailability, UnavailabilityFields} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId, selectRecord} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

/** Updates the range id if it is cached, and creates it otherwise. */
export const saveUnavailability =
  (id: string, fields: UnavailabilityFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const record = await dispatch(
      selectRecord(getState(), 'unavailabilities', id)
        ? callApi('updateUnavailability', {
            bandId,
            unavailabilityId: id,
            unavailabilityFields: fields,
          })
        : callApi('createUnavailability', {bandId, createUnavailabilityRequest: {id, ...fields}}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'unavailabilities', records: [record]}));
  };

export const deleteUnavailability =
  ({bandId, id: unavailabilityId}: Unavailability): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deleteUnavailability', {bandId, unavailabilityId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
