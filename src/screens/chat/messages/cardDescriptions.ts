import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {formatSetlistSummary, formatTempo} from '../../../components/setlists';
import {selectRecord, selectTable} from '../../../core/resources/resourceSelectors';
import type {RootState} from '../../../core/types';
import {buildOutline} from '../../../domain/setlists';
import {joinDetails} from '../../../domain/text';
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
  const {formatStart} = useEventFormats();

  return useCallback(
    (state, {type, id}) => {
      switch (type) {
        case 'song': {
          const song = selectRecord(state, 'songs', id);
          return (
            song && {
              title: song.title,
              detail: joinDetails(song.artist, song.key, song.tempo && formatTempo(song.tempo)),
            }
          );
        }
        case 'setlist': {
          const setlist = selectRecord(state, 'setlists', id);
          return (
            setlist && {
              title: setlist.name,
              detail: formatSetlistSummary(
                buildOutline(setlist.items, selectTable(state, 'songs')),
              ),
            }
          );
        }
        case 'event': {
          const event = selectRecord(state, 'events', id);
          return (
            event && {
              title: event.title,
              detail: joinDetails(
                event.status === 'cancelled' && t('chat.cancelled'),
                formatStart(event),
                event.venue,
              ),
            }
          );
        }
        case 'poll': {
          const poll = selectRecord(state, 'polls', id);
          return (
            poll && {
              title: poll.question,
              detail: joinDetails(
                poll.status === 'closed' && t('chat.closed'),
                t('chat.voteCount', {count: poll.voterCount}),
              ),
            }
          );
        }
      }
    },
    [formatStart, t],
  );
}
