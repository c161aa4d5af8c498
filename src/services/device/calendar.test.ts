import {Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {calendar} from './calendar';

const mockLibrary = {
  findCalendars: jest.fn(),
  saveCalendar: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
};

// mockLibrary is unassigned during the imports, so these tests also require the library to load lazily.
jest.mock('react-native-calendar-events', () => ({default: mockLibrary}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: {CALENDARS: 'full'},
    ANDROID: {READ_CALENDAR: 'read', WRITE_CALENDAR: 'write'},
  },
  RESULTS: {GRANTED: 'granted'},
  requestMultiple: jest.fn(),
}));

const entry = {
  title: 'Spring Fair',
  start: '2027-03-20T19:00:00Z',
  end: '2027-03-20T22:00:00Z',
  timeZone: 'Europe/London',
  location: '',
  notes: 'Side door',
};
const getSavedDetails = () => mockLibrary.saveEvent.mock.calls[0][1];

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requestMultiple).mockResolvedValue({} as never);
  mockLibrary.findCalendars.mockResolvedValue([
    {id: '1', allowsModifications: false, isPrimary: true},
    {id: '2', allowsModifications: true},
    {id: '3', allowsModifications: true, isPrimary: true},
  ]);
});

it.each([
  ['ios', ['full']],
  ['android', ['read', 'write']],
] as const)('requests read and write access on %s', async (platform, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await calendar.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it('treats a partial grant as denied', async () => {
  jest.mocked(requestMultiple).mockResolvedValue({read: 'granted', write: 'blocked'} as never);

  expect(await calendar.requestPermission()).toBe(false);
});

it('creates an entry in the writable primary calendar', async () => {
  await calendar.saveEntry(entry);

  expect(getSavedDetails().calendarId).toBe('3');
});

it('saves an entry in the form that both platforms read', async () => {
  await calendar.saveEntry(entry);

  expect(getSavedDetails()).toStrictEqual({
    calendarId: expect.any(String),
    startDate: '2027-03-20T19:00:00.000Z',
    endDate: '2027-03-20T22:00:00.000Z',
    timeZone: 'Europe/London',
    location: '',
    notes: 'Side door',
    description: 'Side door',
  });
});

it('creates a local calendar when none is writable', async () => {
  mockLibrary.findCalendars.mockResolvedValue([]);
  mockLibrary.saveCalendar.mockResolvedValue('9');

  await calendar.saveEntry(entry);

  expect(getSavedDetails().calendarId).toBe('9');
});

it('updates an entry by its id', async () => {
  await calendar.saveEntry(entry, '41');

  expect(getSavedDetails().id).toBe('41');
});

it.each(['notes', 'description'])('reads the notes of an entry from %s', async field => {
  mockLibrary.findEventById.mockResolvedValue({id: '41', [field]: 'Side door'});

  expect(await calendar.findEntry('41')).toEqual({id: '41', notes: 'Side door'});
});

it('rejects when the entry was not removed', async () => {
  mockLibrary.removeEvent.mockResolvedValue(false);

  await expect(calendar.removeEntry('41')).rejects.toThrow('41');
});
