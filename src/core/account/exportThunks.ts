import {strToU8} from 'fflate';
import {mapValues} from 'lodash';
import {buildBandArchive, formatJson} from '../../domain/account/bandArchive';
import type {ChannelHistory} from '../../domain/account/bandArchive';
import type {ChangedResources, Channel, Message} from '../../services/api';
import {callApi} from '../callApi';
import {syncBand} from '../sync/syncThunks';
import type {AppThunk} from '../types';

const MESSAGE_PAGE_SIZE = 200;

export const shareAccountExport =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    const accountExport = await dispatch(callApi('exportAccount', undefined));
    await device.sharing.shareBytes({
      name: 'gigbag-my-data.json',
      mime: 'application/json',
      bytes: strToU8(formatJson(accountExport)),
    });
  };

const fetchHistory =
  (channel: Channel): AppThunk<Promise<ChannelHistory>> =>
  async dispatch => {
    const query = {
      bandId: channel.bandId,
      channelId: channel.id,
      includeReplies: true,
      limit: MESSAGE_PAGE_SIZE,
    };
    const messages: Message[] = [];
    let cursor: string | undefined;
    do {
      const page = await dispatch(callApi('listMessages', {...query, cursor}));
      messages.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return {channel, messages: messages.reverse()};
  };

export const shareBandArchive =
  ({id: bandId, name}: {id: string; name: string}): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const {items: channels} = await dispatch(callApi('listChannels', {bandId}));
    const histories: ChannelHistory[] = [];
    for (const channel of channels.filter(({kind}) => kind !== 'dm')) {
      histories.push(await dispatch(fetchHistory(channel)));
    }
    await dispatch(syncBand(bandId));
    const syncErrorCode = getState().bands.syncErrorCodes[bandId];
    const tables = getState().resources.records[bandId];
    if (syncErrorCode || !tables) {
      throw new Error(`band ${bandId} is not up to date: ${syncErrorCode}`);
    }
    const resources = mapValues(tables, table => Object.values(table ?? {})) as ChangedResources;
    await device.sharing.shareBytes({
      name: `${name}.zip`,
      mime: 'application/zip',
      bytes: await buildBandArchive({resources, histories}),
    });
  };
