import {xor} from 'lodash';
import {v4 as createUuid} from 'uuid';
import type {Channel} from '../../services/api';
import {selectUserId} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {createChannel} from './channelThunks';
import {selectChannels} from './chatSelectors';

/** Resolves with the ID of the user's DM with memberIds. Only a new DM needs a connection. */
export const findOrCreateDirectMessage =
  (memberIds: string[]): AppThunk<Promise<Channel['id']>> =>
  async (dispatch, getState) => {
    const participantIds = [selectUserId(getState()), ...memberIds];
    const cached = selectChannels(getState()).find(
      channel => xor(channel.memberIds, participantIds).length === 0,
    );
    return (cached ?? (await dispatch(createChannel({id: createUuid(), kind: 'dm', memberIds}))))
      .id;
  };
