import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../core/session/sessionSlice';
import {decodeMentions} from '../../domain/chat/messageText';
import {countDaysFromToday, useAppSelector, useDateFormats, useMemberNames} from '../../hooks';
import type {Channel, Message} from '../../services/api';

export interface ChatLabels {
  /** The participants of a DM, without the signed-in user. */
  listOtherUserIds(channel: Channel): string[];
  /** "#general", or the names of the others in a DM. */
  getChannelTitle(channel: Channel): string;
  /** The text with mentions as names, or what the message holds instead of text. */
  getPreviewText(message: Message): string;
  /** The time today, the weekday within a week, otherwise the date. */
  formatRecentTime(instant: string): string;
}

export function useChatLabels(): ChatLabels {
  const {t} = useTranslation();
  const userId = useAppSelector(selectUserId);
  const {getFullName, getShortName} = useMemberNames();
  const {formatTime, formatDate} = useDateFormats();

  return useMemo(() => {
    const listOtherUserIds = (channel: Channel) => channel.memberIds.filter(id => id !== userId);
    return {
      listOtherUserIds,
      getChannelTitle(channel) {
        const otherIds = listOtherUserIds(channel);
        if (channel.kind === 'channel') {
          return `#${channel.name}`;
        }
        return otherIds.length === 1
          ? getFullName(otherIds[0])
          : otherIds.map(getShortName).sort().join(', ');
      },
      getPreviewText({deleted, text, card, attachmentIds}) {
        if (deleted) {
          return t('chat.deletedMessage');
        }
        if (text.trim()) {
          return decodeMentions(text, getShortName).replace(/\s+/g, ' ');
        }
        return card
          ? t(`chat.cardTypes.${card.type}`)
          : t('chat.attachmentCount', {count: attachmentIds.length});
      },
      formatRecentTime(instant) {
        const dayCount = -countDaysFromToday(instant);
        if (dayCount <= 0) {
          return formatTime(instant);
        }
        return dayCount < 7 ? moment(instant).format('ddd') : formatDate(instant);
      },
    };
  }, [formatDate, formatTime, getFullName, getShortName, t, userId]);
}
