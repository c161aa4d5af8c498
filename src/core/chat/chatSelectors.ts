import {createSelector} from '@reduxjs/toolkit';
import {orderBy, sumBy} from 'lodash';
import {countUnread} from '../../domain/chat/channelSummary';
import type {CachedChannel} from '../../domain/chat/channelSummary';
import type {RangeScope} from '../../domain/chat/messageRange';
import type {ReadMark} from '../../services/api';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

const noReadMarks: ReadMark[] = [];

export const selectChannel = (state: RootState, channelId: string): CachedChannel | undefined =>
  state.chat.channels[channelId];

/** The active band's channels and DMs: the default channel first, then by latest message. */
export const selectChannels = createSelector(
  [(state: RootState) => state.chat.channels, selectActiveBandId],
  (channels, bandId) =>
    orderBy(
      Object.values(channels).filter(channel => channel.bandId === bandId),
      ['isDefault', channel => Date.parse(channel.lastMessage?.createdAt ?? channel.createdAt)],
      ['desc', 'desc'],
    ),
);

/** Counts the unread messages of bandId, by default the active band, outside muted channels. */
export const selectUnreadCount = (state: RootState, bandId = selectActiveBandId(state)) =>
  sumBy(Object.values(state.chat.channels), channel =>
    channel.bandId === bandId && !channel.muted ? countUnread(channel, selectUserId(state)) : 0,
  );

export const selectReadMarks = (
  state: RootState,
  {channelId, parentId}: Omit<RangeScope, 'bandId'>,
) =>
  (parentId ? state.chat.threadReadMarks[parentId] : selectChannel(state, channelId)?.readMarks) ??
  noReadMarks;
