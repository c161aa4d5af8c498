import type {Unavailability, UnavailabilityFields} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId, selectRecord} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

function hasFields(record: Unavailability, {from, to, reason = ''}: UnavailabilityFields): boolean {
  return record.from === from && record.to === to && (record.reason ?? '') === reason.trim();
}

/** Updates the range id if it is cached, and creates it otherwise. */
export const saveUnavailability =
  (id: string, fields: UnavailabilityFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    let record =
      selectRecord(getState(), 'unavailabilities', id) ??
      (await dispatch(
        callApi('createUnavailability', {bandId, createUnavailabilityRequest: {id, ...fields}}),
      ));
    // After a lost response a create returns the first attempt, which then needs the update too.
    if (!hasFields(record, fields)) {
      record = await dispatch(
        callApi('updateUnavailability', {
          bandId,
          unavailabilityId: id,
          unavailabilityFields: fields,
        }),
      );
    }
    dispatch(recordsSaved({bandId, resourceType: 'unavailabilities', records: [record]}));
  };

export const deleteUnavailability =
  ({bandId, id: unavailabilityId}: Unavailability): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deleteUnavailability', {bandId, unavailabilityId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
