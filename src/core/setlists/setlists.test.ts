import {buildSetlist} from '../../../dev/testing/setlistFixtures';
import {startOfflineBand, testBand} from '../../../dev/testing/testCore';
import {selectUnsentCount} from '../account/accountSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {setlistDraftStored} from './setlistDraftsSlice';
import {selectSetlistDraft, selectSetlistSummaries} from './setlistSelectors';
import {editSetlist} from './setlistThunks';

async function startEditedSetlist() {
  const {store} = await startOfflineBand({setlists: [buildSetlist([])]});
  const renameSetlist = (name: string) => store.dispatch(editSetlist('setlist', () => ({name})));
  renameSetlist('First edit');
  return {store, renameSetlist, getDraft: () => selectSetlistDraft(store.getState(), 'setlist')};
}

it('keeps an edit made during a save, on top of the stored version', async () => {
  const {store, renameSetlist, getDraft} = await startEditedSetlist();
  renameSetlist('Second edit');

  store.dispatch(
    setlistDraftStored({
      setlistId: 'setlist',
      content: {name: 'First edit', items: []},
      version: 2,
    }),
  );

  expect(getDraft()).toMatchObject({content: {name: 'Second edit'}, baseVersion: 2});
});

it('keeps baseVersion when the version of another member arrives', async () => {
  const {store, renameSetlist, getDraft} = await startEditedSetlist();
  const records = [buildSetlist([], {version: 2})];

  store.dispatch(recordsSaved({bandId: testBand.id, resourceType: 'setlists', records}));
  renameSetlist('Second edit');

  expect(getDraft()?.baseVersion).toBe(1);
});

it('lists the draft of a setlist that another member deleted', async () => {
  const {store} = await startEditedSetlist();
  const deletions = [{resourceType: 'setlists', id: 'setlist', version: 2}];

  store.dispatch(recordsDeleted({bandId: testBand.id, deletions}));

  expect(selectSetlistSummaries(store.getState())).toMatchObject([
    {name: 'First edit', hasDraft: true},
  ]);
});

it('counts a draft among the unsent items that a sign-out warns about', async () => {
  const {store} = await startEditedSetlist();

  expect(selectUnsentCount(store.getState())).toBe(1);
});
