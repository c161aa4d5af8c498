import {Platform} from 'react-native';
import type CalendarEvents from 'react-native-calendar-events';
import type {CalendarEventReadable} from 'react-native-calendar-events';
import {checkMultiple, PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';
import type {DeviceCalendar, StoredCalendarEntry} from './calendarTypes';

const CALENDAR_NAME = 'Gigbag';

// The calendar library's own request uses an EventKit call that iOS 17 refuses.
const listPermissions = () =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CALENDARS]
    : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];

const areGranted = (statuses: Record<string, string>) =>
  Object.values(statuses).every(status => status === RESULTS.GRANTED);

/**
 * Loading the library creates its one EKEventStore, which it never resets. A store that predates
 * the permission can list no calendars, so the library is loaded on first use.
 */
const loadLibrary = (): typeof CalendarEvents => require('react-native-calendar-events').default;

/** The Android side parses only timestamps that have milliseconds. */
const formatInstant = (instant: string) => new Date(instant).toISOString();

function toStoredEntry(event: CalendarEventReadable): StoredCalendarEntry {
  return {id: event.id, notes: event.notes ?? event.description ?? ''};
}

/** Without an explicit calendar, Android writes to the one with ID 1, which may be read-only or missing. */
async function getTargetCalendarId(): Promise<string> {
  const library = loadLibrary();
  const writable = (await library.findCalendars()).filter(item => item.allowsModifications);
  const target = writable.find(item => item.isPrimary) ?? writable[0];
  return (
    target?.id ??
    library.saveCalendar({
      title: CALENDAR_NAME,
      name: CALENDAR_NAME,
      color: '#2054D9',
      entityType: 'event',
      accessLevel: 'owner',
      ownerAccount: CALENDAR_NAME,
      source: {name: CALENDAR_NAME, isLocalAccount: true},
    })
  );
}

export const calendar: DeviceCalendar = {
  hasPermission: async () => areGranted(await checkMultiple(listPermissions())),
  requestPermission: async () => areGranted(await requestMultiple(listPermissions())),

  async listEntries(start, end) {
    const events = await loadLibrary().fetchAllEvents(formatInstant(start), formatInstant(end), [
      await getTargetCalendarId(),
    ]);
    return events.map(toStoredEntry);
  },

  async findEntry(id) {
    const event = await loadLibrary().findEventById(id);
    return event ? toStoredEntry(event) : undefined;
  },

  async saveEntry({title, start, end, timeZone, location, notes}, id) {
    return loadLibrary().saveEvent(title, {
      // Android takes any id key, even an undefined one, for an update.
      ...(id ? {id} : {calendarId: await getTargetCalendarId()}),
      startDate: formatInstant(start),
      endDate: formatInstant(end),
      timeZone,
      location,
      // iOS reads notes and Android reads description.
      notes,
      description: notes,
    });
  },

  async removeEntry(id) {
    if (!(await loadLibrary().removeEvent(id))) {
      throw new Error(`device calendar did not remove entry ${id}`);
    }
  },
};
