import {difference, keyBy, sortBy} from 'lodash';
import {getEffectiveReply} from '../../domain/calendar/replies';
import {MINUTE_MS} from '../../domain/timeUnits';
import {i18n} from '../../locales/i18n';
import type {Event} from '../../services/api';
import type {BandTables} from '../resources/types';
import {selectUserId} from '../session/sessionSlice';
import type {AppThunk, RootState} from '../types';
import {describeEvent, getCategory} from './describeNotification';

/** Android keeps 50 scheduled notifications and iOS 64. Later ones are scheduled as these pass. */
const MAX_REMINDERS = 40;
/** Notifee refuses a time that has passed by the moment of the call. */
const SCHEDULING_MARGIN_MS = 5000;

interface Reminder {
  /** Changes with the event's version, so that an edit replaces the reminder. */
  id: string;
  event: Event;
  timeMs: number;
}

function listAttendedEvents(
  {events = {}, rsvps = {}, unavailabilities = {}}: BandTables,
  userId: string,
  minStartMs: number,
): Event[] {
  const ownRsvps = keyBy(
    Object.values(rsvps).filter(rsvp => rsvp.userId === userId),
    'eventId',
  );
  const ownBlockedDates = Object.values(unavailabilities).filter(range => range.userId === userId);
  return Object.values(events).filter(
    event =>
      Date.parse(event.start) > minStartMs &&
      event.status !== 'cancelled' &&
      getEffectiveReply(event, ownRsvps[event.id], ownBlockedDates).answer !== 'no',
  );
}

/** Includes those that are due: an inexact alarm may fire late, and must not be cancelled before it does. */
function listReminders(state: RootState, nowMs: number): Reminder[] {
  const leadMinutes = state.notifications.reminderLeadMinutes;
  const bands = leadMinutes > 0 ? Object.values(state.resources.records) : [];
  const reminders = bands
    .flatMap(tables => listAttendedEvents(tables, selectUserId(state), nowMs))
    .map(event => ({
      id: `${event.bandId}/${event.id}/${event.version}/${leadMinutes}`,
      event,
      timeMs: Date.parse(event.start) - leadMinutes * MINUTE_MS,
    }));
  return sortBy(reminders, 'timeMs').slice(0, MAX_REMINDERS);
}

/** Makes the device's scheduled notifications match the cached events of all bands. */
export const scheduleReminders =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, {device: {notifications, locale}, tasks}) =>
    tasks.run('reminders', async () => {
      const state = getState();
      const reminders = listReminders(state, Date.now());
      const scheduledIds = await notifications.listScheduledIds();
      await notifications.cancel(
        difference(
          scheduledIds,
          reminders.map(reminder => reminder.id),
        ),
      );
      if (!(await notifications.hasPermission())) {
        return;
      }
      for (const {id, event, timeMs} of reminders) {
        if (!scheduledIds.includes(id) && timeMs > Date.now() + SCHEDULING_MARGIN_MS) {
          const target = {
            bandId: event.bandId,
            userId: selectUserId(state),
            subjectType: 'event' as const,
            subjectId: event.id,
          };
          const title = i18n.t('notifications.titles.reminder', {title: event.title});
          await notifications.schedule(
            {
              id,
              title,
              body: describeEvent(event, locale),
              category: getCategory('reminder'),
              target,
            },
            timeMs,
          );
        }
      }
    });
