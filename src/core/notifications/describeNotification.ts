import moment from 'moment-timezone';
import {decodeMentions} from '../../domain/chat/messageText';
import {isInOtherZone} from '../../domain/calendar/eventTime';
import {getZoneCity} from '../../domain/calendar/timeZones';
import {joinDetails} from '../../domain/text';
import {i18n} from '../../locales/i18n';
import type {Event, Notification, NotificationKind} from '../../services/api';
import type {LocalNotification, NotificationTarget} from '../../services/device/notificationTypes';
import type {Locale} from '../../services/device/types';
import {selectChannel} from '../chat/chatSelectors';
import {selectTable} from '../resources/resourceSelectors';
import type {RootState} from '../types';

export const subjectTypes: Record<NotificationKind, NotificationTarget['subjectType']> = {
  announcement: 'announcement',
  direct_message: 'message',
  mention: 'message',
  reply: 'message',
  event_added: 'event',
  event_changed: 'event',
  event_cancelled: 'event',
};

export function getCategory(
  id: NotificationTarget['subjectType'] | 'reminder',
): LocalNotification['category'] {
  return {id, name: i18n.t(`notifications.categories.${id}`)};
}

/** "Sat 13 Mar, 18:00 · The Copper Room", in the venue's time. */
export function describeEvent(event: Event, locale: Locale): string {
  const time = moment
    .tz(event.start, event.timeZone)
    .format(`ddd D MMM, ${locale.uses24HourClock() ? 'H:mm' : 'h:mm a'}`);
  const start = isInOtherZone(event, locale.getTimeZone())
    ? i18n.t('calendar.zoneTime', {time, city: getZoneCity(event.timeZone)})
    : time;
  return joinDetails(start, event.venue);
}

/** Words notification with the names in the cache. Its ID starts with the band's, by which it can be cancelled. */
export function describeNotification(
  state: RootState,
  notification: Notification,
  locale: Locale,
): LocalNotification {
  const {id, bandId, userId, kind, actorId, subjectId, channelId, parentId, text} = notification;
  const subjectType = subjectTypes[kind];
  const getName = (memberId: string) =>
    selectTable(state, 'members', bandId)[memberId]?.displayName ??
    i18n.t('notifications.unknownMember');
  const event = subjectType === 'event' && selectTable(state, 'events', bandId)[subjectId];
  const body = event ? `${text}\n${describeEvent(event, locale)}` : decodeMentions(text, getName);
  return {
    id: `${bandId}/${id}`,
    title: i18n.t(`notifications.titles.${kind}`, {
      name: getName(actorId),
      band: selectTable(state, 'bands', bandId)[bandId]?.name,
      channel: selectChannel(state, channelId ?? '')?.name,
    }),
    body: body.trim() || i18n.t('notifications.attachment'),
    category: getCategory(subjectType),
    target: {bandId, userId, subjectType, subjectId, channelId, parentId},
  };
}
