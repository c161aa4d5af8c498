import type {Event, Rsvp, Unavailability} from '../../src/services/api/api.generated';

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: 'event-1',
    bandId: 'band-1',
    type: 'gig',
    status: 'confirmed',
    title: 'Spring Fair',
    start: '2027-03-20T19:00:00Z',
    end: '2027-03-20T22:00:00Z',
    timeZone: 'Europe/London',
    notes: '',
    schedule: [],
    createdBy: 'user-1',
    createdAt: '2027-01-01T00:00:00Z',
    updatedBy: 'user-1',
    updatedAt: '2027-01-01T00:00:00Z',
    version: 1,
    ...overrides,
  };
}

export function buildRsvp(overrides: Partial<Rsvp> = {}): Rsvp {
  return {
    id: 'rsvp-1',
    bandId: 'band-1',
    eventId: 'event-1',
    userId: 'user-1',
    version: 1,
    ...overrides,
  };
}

export function buildUnavailability(from: string, to: string, userId = 'user-1'): Unavailability {
  return {id: `${userId}/${from}`, bandId: 'band-1', userId, from, to, version: 1};
}
