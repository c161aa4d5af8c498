import {mockFetch} from '../../dev/testing/mockFetch';
import {buildSetlist} from '../../dev/testing/setlistFixtures';
import {startOfflineBand, testBand} from '../../dev/testing/testCore';
import {postAnnouncement} from './announcements/announcementThunks';
import {saveUnavailability} from './calendar/unavailabilityThunks';
import {splitKittyFee} from './kitty/kittyThunks';
import {createPoll} from './polls/pollThunks';
import {selectRecord} from './resources/resourceSelectors';
import {selectSetlistContent} from './setlists/setlistSelectors';
import {createSetlist} from './setlists/setlistThunks';

// In each test the server answers a create with the record of an earlier attempt, whose response was lost.
const stored = {id: 'record-1', bandId: testBand.id, version: 2};
const date = '2027-01-01';
const {id} = stored;

it.each([
  [
    'postAnnouncement',
    {...stored, text: 'Old', pinned: true},
    postAnnouncement({id, text: 'New', pinned: true}),
  ],
  [
    'createPoll',
    {...stored, question: 'Old', options: [], multi: false, closesAt: date},
    createPoll({id, question: 'New', options: [], multi: false, closesAt: date}),
  ],
  [
    'splitKittyFee',
    {items: [{...stored, type: 'expense', payeeId: 'user-1', amountMinor: 100}]},
    splitKittyFee({
      id,
      feeMinor: 900,
      currency: 'GBP',
      description: 'Gig',
      date,
      payeeIds: ['user-1'],
      addsIncome: false,
    }),
  ],
])('%s rejects with already_stored when the stored values differ', async (_name, body, thunk) => {
  const {store} = await startOfflineBand();
  mockFetch(() => ({body}));

  await expect(store.dispatch(thunk)).rejects.toMatchObject({code: 'already_stored'});
});

it('createSetlist applies the name that was typed since', async () => {
  const {store} = await startOfflineBand();
  mockFetch(() => ({body: buildSetlist([], {...stored, name: 'Old'})}));

  await store.dispatch(createSetlist(id, {name: 'New', items: []}));

  expect(selectSetlistContent(store.getState(), id)?.name).toBe('New');
});

it('saveUnavailability applies the dates that were chosen since', async () => {
  const {store} = await startOfflineBand();
  mockFetch((route, body) => ({
    body: {...stored, from: date, to: date, ...(route.startsWith('PUT') && (body as object))},
  }));

  await store.dispatch(saveUnavailability(id, {from: date, to: '2027-01-05'}));

  expect(selectRecord(store.getState(), 'unavailabilities', id)?.to).toBe('2027-01-05');
});
