import {buildKittyEntry, kittyEntryRequest} from '../../../dev/testing/kittyFixtures';
import {startOfflineBand} from '../../../dev/testing/testCore';
import {selectEventLedgerRows, selectKittyBalance, selectLedgerRows} from './kittySelectors';
import {addKittyEntry} from './kittyThunks';

describe('selectKittyBalance', () => {
  it('excludes an admin’s queued entry', async () => {
    const {store} = await startOfflineBand();

    await store.dispatch(addKittyEntry(kittyEntryRequest));

    expect(selectKittyBalance(store.getState())).toBe(0);
  });
});

describe('selectLedgerRows', () => {
  it('lists an entry once while it is both stored and queued', async () => {
    const {store} = await startOfflineBand({kittyEntries: [buildKittyEntry()]});

    await store.dispatch(addKittyEntry(kittyEntryRequest));

    expect(selectLedgerRows(store.getState())).toEqual([buildKittyEntry()]);
  });
});

describe('selectEventLedgerRows', () => {
  it('returns the entries of eventId that are not rejected', async () => {
    const gigEntry = buildKittyEntry({id: 'fee', eventId: 'gig-1'});
    const rejectedEntry = buildKittyEntry({id: 'typo', eventId: 'gig-1', status: 'rejected'});
    const {store} = await startOfflineBand({
      kittyEntries: [buildKittyEntry(), gigEntry, rejectedEntry],
    });

    expect(selectEventLedgerRows(store.getState(), 'gig-1')).toEqual([gigEntry]);
  });
});
