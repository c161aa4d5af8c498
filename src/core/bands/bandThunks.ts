import type {Band, CreateBandRequest, Role, UpdateBandRequest} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {bandAdded, bandDropped, recordsSaved} from '../resources/resourcesSlice';
import {selectUserId} from '../session/sessionSlice';
import {syncBand} from '../sync/syncThunks';
import type {AppThunk} from '../types';
import {bandOpened} from './bandsSlice';

const openNewBand =
  (band: Band): AppThunk =>
  dispatch => {
    dispatch(bandAdded(band));
    dispatch(bandOpened(band.id));
    dispatch(syncBand(band.id));
  };

export const createBand =
  (createBandRequest: CreateBandRequest): AppThunk<Promise<void>> =>
  async dispatch =>
    dispatch(openNewBand(await dispatch(callApi('createBand', {createBandRequest}))));

/** Joins and opens a band. Resolves with false when that band was already the open one. */
export const joinBand =
  (inviteCode: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const band = await dispatch(callApi('joinBand', {joinBandRequest: {inviteCode}}));
    const isAnotherBand = band.id !== selectActiveBandId(getState());
    dispatch(openNewBand(band));
    return isAnotherBand;
  };

export const updateBand =
  (updateBandRequest: UpdateBandRequest): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const band = await dispatch(callApi('updateBand', {bandId, updateBandRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'bands', records: [band]}));
  };

export const deleteBand = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const bandId = selectActiveBandId(getState());
  await dispatch(callApi('deleteBand', {bandId}));
  dispatch(bandDropped({bandId}));
};

export const leaveBand = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const bandId = selectActiveBandId(getState());
  await dispatch(callApi('removeMember', {bandId, userId: selectUserId(getState())}));
  dispatch(bandDropped({bandId}));
};

export const setMemberRole =
  (userId: string, role: Role): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const member = await dispatch(
      callApi('updateMember', {bandId, userId, updateMemberRequest: {role}}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'members', records: [member]}));
  };

export const removeMember =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    await dispatch(callApi('removeMember', {bandId, userId}));
    await dispatch(syncBand(bandId));
  };
