import {compact} from 'lodash';
import moment from 'moment-timezone';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components';
import {selectRecord, selectTable} from '../../../core/resources/resourceSelectors';
import type {RootState} from '../../../core/types';
import {buildOutline} from '../../../domain/setlists';
import {useDateFormats} from '../../../hooks';
import type {MessageCard, MessageCardType} from '../../../services/api';

export const cardTypes = {
  song: {icon: 'music-note', resourceType: 'songs'},
  setlist: {icon: 'playlist-music', resourceType: 'setlists'},
  event: {icon: 'calendar', resourceType: 'events'},
  poll: {icon: 'poll', resourceType: 'polls'},
} as const satisfies Record<MessageCardType, {icon: IconName; resourceType: string}>;

export interface CardDescription {
  title: string;
  detail: string;
}

/** Returns a selector of what a card says about its record. It gives undefined for a deleted record. */
export function useCardDescriber(): (
  state: RootState,
  card: MessageCard,
) => CardDescription | undefined {
  const {t} = useTranslation();
  const {formatDateWithWeekday, formatTime} = useDateFormats();

  return useCallback(
    (state, {type, id}) => {
      const describe = (title: string, details: (string | number | false | undefined)[]) => ({
        title,
        detail: compact(details).join(' · '),
      });
      switch (type) {
        case 'song': {
          const song = selectRecord(state, 'songs', id);
          return (
            song &&
            describe(song.title, [
              song.artist,
              song.key,
              song.tempo && t('chat.tempo', {tempo: song.tempo}),
            ])
          );
        }
        case 'setlist': {
          const setlist = selectRecord(state, 'setlists', id);
          const {songCount, durationSec, unknownDurationCount} = buildOutline(
            setlist?.items ?? [],
            selectTable(state, 'songs'),
          );
          const hasDuration = durationSec > 0 && unknownDurationCount === 0;
          return (
            setlist &&
            describe(setlist.name, [
              t('chat.songCount', {count: songCount}),
              hasDuration && t('chat.minutes', {count: Math.round(durationSec / 60)}),
            ])
          );
        }
        case 'event': {
          const event = selectRecord(state, 'events', id);
          const start = event && moment.tz(event.start, event.timeZone);
          return (
            event &&
            describe(event.title, [
              event.status === 'cancelled' && t('chat.cancelled'),
              formatDateWithWeekday(start),
              formatTime(start),
              event.venue,
            ])
          );
        }
        case 'poll': {
          const poll = selectRecord(state, 'polls', id);
          return (
            poll &&
            describe(poll.question, [
              poll.status === 'closed' && t('chat.closed'),
              t('chat.voteCount', {count: poll.voterCount}),
            ])
          );
        }
      }
    },
    [formatDateWithWeekday, formatTime, t],
  );
}
