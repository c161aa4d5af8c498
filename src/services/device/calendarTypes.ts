export interface CalendarEntry {
  title: string;
  /** RFC 3339. */
  start: string;
  end: string;
  timeZone: string;
  location: string;
  notes: string;
}

export interface StoredCalendarEntry {
  id: string;
  notes: string;
}

/** Every method but the first two requires the permission. */
export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Lists the calendar that new entries go to. iOS returns at most four years from start. */
  listEntries(start: string, end: string): Promise<StoredCalendarEntry[]>;
  findEntry(id: string): Promise<StoredCalendarEntry | undefined>;
  /** Replaces the existing entry id, or creates an entry. Resolves with its ID. */
  saveEntry(entry: CalendarEntry, id?: string): Promise<string>;
  removeEntry(id: string): Promise<void>;
}
