import {resolveSchedule} from '../../domain/calendar/eventTime';
import {i18n} from '../../locales/i18n';
import type {Event} from '../../services/api';
import type {CalendarEntry, StoredCalendarEntry} from '../../services/device/calendarTypes';

// The marker in an entry's notes shows that the app made it. An entry's ID cannot: the system may
// reuse it, and the app may stop before storing it.
const MARKER_PREFIX = 'gigbag-event:';
const markerPattern = new RegExp(`${MARKER_PREFIX}([\\w-]+)`, 'g');

export function toCalendarEntry(event: Event): CalendarEntry {
  const schedule = resolveSchedule(event).map(item => `${item.time} ${item.label}`);
  return {
    title: i18n.t(`calendar.deviceSync.entryTitles.${event.status}`, {title: event.title}),
    start: event.start,
    end: event.end,
    timeZone: event.timeZone,
    location: event.venue ?? '',
    notes: [schedule.join('\n'), event.notes, MARKER_PREFIX + event.id]
      .filter(Boolean)
      .join('\n\n'),
  };
}

/** Reads the last marker, because the event's own notes may hold one that was pasted. */
export function getMarkedEventId(entry: StoredCalendarEntry): string | undefined {
  return [...entry.notes.matchAll(markerPattern)].pop()?.[1];
}
