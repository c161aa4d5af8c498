import type {Channel, CreateChannelRequest} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import type {AppThunk} from '../types';
import {channelDeleted, channelSaved} from './chatSlice';

type ChannelKey = Pick<Channel, 'id' | 'bandId'>;

/** Caches channel, unless its band was dropped while channel was in transit. */
export const storeChannel =
  (channel: Channel): AppThunk =>
  (dispatch, getState) => {
    if (channel.bandId in getState().resources.records) {
      dispatch(channelSaved(channel));
    }
  };

/** Resolves with the new channel, or with the DM that the participants already have. */
export const createChannel =
  (createChannelRequest: CreateChannelRequest): AppThunk<Promise<Channel>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const channel = await dispatch(callApi('createChannel', {bandId, createChannelRequest}));
    dispatch(storeChannel(channel));
    return channel;
  };

export const renameChannel =
  ({id: channelId, bandId}: ChannelKey, name: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(
      storeChannel(
        await dispatch(callApi('renameChannel', {bandId, channelId, renameChannelRequest: {name}})),
      ),
    );
  };

export const setChannelMute =
  ({id: channelId, bandId}: ChannelKey, muted: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(
      storeChannel(
        await dispatch(
          callApi('setChannelMute', {bandId, channelId, setChannelMuteRequest: {muted}}),
        ),
      ),
    );
  };

export const deleteChannel =
  ({id: channelId, bandId}: ChannelKey): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(callApi('deleteChannel', {bandId, channelId}));
    dispatch(channelDeleted(channelId));
  };
