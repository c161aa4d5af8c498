import type {CalendarEntry, DeviceCalendar} from '../../src/services/device/calendarTypes';

export interface FakeCalendarState {
  /** The user grants a request while the permission is undetermined. */
  permission: 'undetermined' | 'granted' | 'denied';
  entries: Record<string, CalendarEntry>;
  nextId: number;
}

/** Like the native calendars, it refuses calls without the permission and updates of a missing entry. */
export class FakeCalendar implements DeviceCalendar {
  readonly state: FakeCalendarState;

  constructor(
    initialState: Partial<FakeCalendarState> = {},
    private readonly onChange?: (state: FakeCalendarState) => void,
  ) {
    this.state = {permission: 'undetermined', entries: {}, nextId: 1, ...initialState};
  }

  async hasPermission() {
    return this.state.permission === 'granted';
  }

  async requestPermission() {
    if (this.state.permission === 'undetermined') {
      this.state.permission = 'granted';
      this.onChange?.(this.state);
    }
    return this.hasPermission();
  }

  async listEntries(start: string, end: string) {
    return Object.entries(this.getEntries())
      .filter(
        ([, entry]) =>
          Date.parse(entry.start) < Date.parse(end) && Date.parse(entry.end) >= Date.parse(start),
      )
      .map(([id, {notes}]) => ({id, notes}));
  }

  async findEntry(id: string) {
    const entries = this.getEntries();
    return id in entries ? {id, notes: entries[id].notes} : undefined;
  }

  async saveEntry(entry: CalendarEntry, id?: string) {
    if (id) {
      this.requireEntry(id);
    }
    const savedId = id ?? String(this.state.nextId++);
    this.getEntries()[savedId] = entry;
    this.onChange?.(this.state);
    return savedId;
  }

  async removeEntry(id: string) {
    this.requireEntry(id);
    delete this.state.entries[id];
    this.onChange?.(this.state);
  }

  private getEntries() {
    if (this.state.permission !== 'granted') {
      throw new Error(`calendar permission is ${this.state.permission}`);
    }
    return this.state.entries;
  }

  private requireEntry(id: string) {
    if (!(id in this.getEntries())) {
      throw new Error(`calendar has no entry ${id}`);
    }
  }
}
