import {startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import type {CreateKittyEntryRequest, KittyEntry} from '../../services/api';
import {selectEventLedgerRows, selectKittyBalance, selectLedgerRows} from './kittySelectors';
import {addKittyEntry} from './kittyThunks';

const request: CreateKittyEntryRequest = {
  id: 'entry-1',
  type: 'income',
  amountMinor: 5000,
  description: 'Door money',
  date: '2026-03-06',
  payerId: testUser.id,
};

function buildEntry(overrides: Partial<KittyEntry> = {}): KittyEntry {
  return {
    ...request,
    bandId: testBand.id,
    status: 'confirmed',
    createdBy: testUser.id,
    createdAt: testBand.createdAt,
    version: 1,
    ...overrides,
  };
}

describe('selectKittyBalance', () => {
  it('excludes an admin’s queued entry', async () => {
    const {store} = await startOfflineBand();

    await store.dispatch(addKittyEntry(request));

    expect(selectKittyBalance(store.getState())).toBe(0);
  });
});

describe('selectLedgerRows', () => {
  it('lists an entry once while it is both stored and queued', async () => {
    const {store} = await startOfflineBand({kittyEntries: [buildEntry()]});

    await store.dispatch(addKittyEntry(request));

    expect(selectLedgerRows(store.getState())).toEqual([buildEntry()]);
  });
});

describe('selectEventLedgerRows', () => {
  it('returns the entries of eventId that are not rejected', async () => {
    const gigEntry = buildEntry({id: 'fee', eventId: 'gig-1'});
    const rejectedEntry = buildEntry({id: 'typo', eventId: 'gig-1', status: 'rejected'});
    const {store} = await startOfflineBand({kittyEntries: [buildEntry(), gigEntry, rejectedEntry]});

    expect(selectEventLedgerRows(store.getState(), 'gig-1')).toEqual([gigEntry]);
  });
});
