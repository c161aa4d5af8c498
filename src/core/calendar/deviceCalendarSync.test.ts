import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {buildChanges, startCore, startOfflineBand, testBand} from '../../../dev/testing/testCore';
import type {Changes} from '../../services/api';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';
import {clearSession} from '../session/sessionThunks';
import {syncAllBands} from '../sync/syncThunks';
import {toCalendarEntry} from './calendarEntry';
import {
  selectCalendarSyncProblem,
  selectIsCalendarSyncEnabled,
  setCalendarSyncEnabled,
  syncDeviceCalendar,
} from './deviceCalendarSync';

const period = {
  start: new Date().toISOString(),
  end: new Date(Date.now() + 3_600_000).toISOString(),
};
const firstGig = buildEvent({...period, id: 'event-1', title: 'First'});
const secondGig = buildEvent({...period, id: 'event-2', title: 'Second'});
const personalEntry = {...toCalendarEntry(firstGig), title: 'Dentist', notes: ''};
const deletionOfFirstGig = {resourceType: 'events', id: firstGig.id, version: 2};

async function startPhone() {
  const core = await startOfflineBand({events: [firstGig, secondGig]});
  const {dispatch} = core.store;
  const {calendar} = core.device;
  const sync = () => dispatch(syncDeviceCalendar());
  return {
    ...core,
    calendar,
    sync,
    listTitles: () =>
      Object.values(calendar.state.entries)
        .map(entry => entry.title)
        .sort(),
    async setEnabled(isEnabled: boolean) {
      await dispatch(setCalendarSyncEnabled(isEnabled));
      await sync();
    },
    async receiveChanges(changes: Partial<Changes>) {
      dispatch(
        bandSynced({
          bandId: testBand.id,
          pages: [buildChanges({version: 2, ...changes})],
          isReplacement: false,
        }),
      );
      await sync();
    },
  };
}

async function startSyncedPhone() {
  const phone = await startPhone();
  await phone.setEnabled(true);
  return phone;
}

type Phone = Awaited<ReturnType<typeof startPhone>>;

it('writes each event once, however often it syncs', async () => {
  const phone = await startPhone();
  const saveEntry = jest.spyOn(phone.calendar, 'saveEntry');

  await phone.setEnabled(true);
  await Promise.all([phone.sync(), phone.sync()]);

  expect(saveEntry).toHaveBeenCalledTimes(2);
});

it("follows another member's edit", async () => {
  const phone = await startSyncedPhone();

  await phone.receiveChanges({
    resources: {events: [{...firstGig, status: 'cancelled', version: 2}]},
  });

  expect(phone.listTitles()).toEqual(['Cancelled: First', 'Second']);
});

it("follows another member's deletion after a restart", async () => {
  const phone = await startSyncedPhone();
  await phone.flushStorage();
  phone.stop();
  const {store} = await startCore(phone.device);

  store.dispatch(
    bandSynced({
      bandId: testBand.id,
      pages: [buildChanges({deletions: [deletionOfFirstGig]})],
      isReplacement: false,
    }),
  );
  await store.dispatch(syncDeviceCalendar());

  expect(phone.listTitles()).toEqual(['Second']);
});

it('leaves no duplicate when an entry was written but its ID was lost', async () => {
  const phone = await startPhone();
  const saveEntry = phone.calendar.saveEntry.bind(phone.calendar);
  jest.spyOn(phone.calendar, 'saveEntry').mockImplementationOnce(async entry => {
    await saveEntry(entry);
    throw new Error('failure after the write');
  });

  await phone.setEnabled(true);
  await phone.sync();

  expect(phone.listTitles()).toEqual(['First', 'Second']);
});

it('reports a failed write', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.calendar, 'saveEntry').mockRejectedValue(new Error('calendar is read-only'));

  await phone.setEnabled(true);

  expect(selectCalendarSyncProblem(phone.store.getState())).toBe('writeFailed');
});

it('deletes nothing when a pull fails', async () => {
  const phone = await startSyncedPhone();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));

  await phone.store.dispatch(syncAllBands());
  await phone.sync();

  fetchSpy.mockRestore();
  expect(phone.listTitles()).toEqual(['First', 'Second']);
});

it('deletes nothing while a lost cache is not yet refetched', async () => {
  const phone = await startSyncedPhone();
  await phone.flushStorage();
  phone.stop();
  const {cacheStorage} = phone.device;
  await cacheStorage.removeMany(
    (await cacheStorage.getAllKeys()).filter(key => key.includes('resources')),
  );

  const {store} = await startCore(phone.device);
  await store.dispatch(syncDeviceCalendar());

  expect(store.getState().resources.records).toEqual({});
  expect(phone.listTitles()).toEqual(['First', 'Second']);
});

it.each([
  ['an edit', {resources: {events: [{...firstGig, version: 2}]}}],
  ['a deletion', {deletions: [deletionOfFirstGig]}],
])("leaves the user's own entry under a reused ID untouched by %s", async (_name, changes) => {
  const phone = await startSyncedPhone();
  const {entryId} = phone.store.getState().deviceCalendar.links[firstGig.id];
  await phone.calendar.saveEntry(personalEntry, entryId);

  await phone.receiveChanges(changes);

  expect(phone.calendar.state.entries[entryId]).toEqual(personalEntry);
});

it.each([
  ['sync is turned off', (phone: Phone) => phone.setEnabled(false)],
  ['the user signs out', (phone: Phone) => phone.store.dispatch(clearSession())],
  [
    'the membership ends',
    (phone: Phone) => phone.store.dispatch(bandDropped({bandId: testBand.id})),
  ],
])("removes only the app's entries when %s", async (_name, endSync) => {
  const phone = await startSyncedPhone();
  await phone.calendar.saveEntry(personalEntry);

  await endSync(phone);
  await phone.sync();

  expect(phone.listTitles()).toEqual(['Dentist']);
});

it('turns sync off and reports it when the permission is revoked', async () => {
  const phone = await startSyncedPhone();
  phone.calendar.state.permission = 'denied';

  await phone.sync();

  const state = phone.store.getState();
  expect([selectIsCalendarSyncEnabled(state), selectCalendarSyncProblem(state)]).toEqual([
    false,
    'permissionDenied',
  ]);
});
