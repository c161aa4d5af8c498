import {FakeCalendar} from '../fakes/FakeCalendar';

/** Holds the FakeCalendarState. Set its permission to "denied" and reload to try a refusal. */
const STORAGE_KEY = 'gigbag.deviceCalendar';

export const browserCalendar = new FakeCalendar(
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  state => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
);
