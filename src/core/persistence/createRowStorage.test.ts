import {createMemoryCacheStorage} from '../../../dev/fakes/memoryStorage';
import {createRowStorage} from './createRowStorage';

const layout = {depths: {records: 2, cursors: 1}, checkpointField: 'cursors'};
const firstState = {records: {band: {a: {title: 'A'}, b: {title: 'B'}}}, cursors: {band: 1}};

async function createStoredState() {
  const cache = createMemoryCacheStorage();
  const storage = createRowStorage(cache, layout);
  await storage.setItem('slice', firstState);
  return {cache, storage, readAfterRestart: () => createRowStorage(cache, layout).getItem('slice')};
}

it('reads back the state that it wrote', async () => {
  const {readAfterRestart} = await createStoredState();

  expect(await readAfterRestart()).toEqual(firstState);
});

it('does not read the rows of a slice whose key starts with the same text', async () => {
  const {cache, readAfterRestart} = await createStoredState();

  await createRowStorage(cache, {}).setItem('slice2', {other: true});

  expect(await readAfterRestart()).toEqual(firstState);
});

it('writes only the rows that changed', async () => {
  const {cache, storage} = await createStoredState();
  const setMany = jest.spyOn(cache, 'setMany');

  await storage.setItem('slice', {
    ...firstState,
    records: {band: {...firstState.records.band, b: {title: 'B2'}}},
  });

  expect(setMany.mock.calls).toEqual([[{'["slice","records","band","b"]': '{"title":"B2"}'}]]);
});

it('removes the rows of a removed subtree', async () => {
  const {cache, storage} = await createStoredState();

  await storage.setItem('slice', {records: {}, cursors: {}});

  expect(cache.rows.size).toBe(0);
});

it('keeps the old checkpoint when writing stops between two batches', async () => {
  const {cache, storage, readAfterRestart} = await createStoredState();
  const manyRecords = Object.fromEntries(
    Array.from({length: 600}, (_, index) => [`r${index}`, {}]),
  );
  const {setMany} = cache;
  jest
    .spyOn(cache, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('crash'));

  await expect(
    storage.setItem('slice', {cursors: {band: 2}, records: {band: manyRecords}}),
  ).rejects.toThrow('crash');

  expect((await readAfterRestart()).cursors).toEqual({band: 1});
});

it('includes the rows of a failed write in the next write', async () => {
  const {cache, storage, readAfterRestart} = await createStoredState();
  const nextState = {...firstState, records: {band: {c: {title: 'C'}}}};
  jest.spyOn(cache, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await expect(storage.setItem('slice', nextState)).rejects.toThrow('disk full');

  await storage.setItem('slice', nextState);

  expect(await readAfterRestart()).toEqual(nextState);
});

it('keeps the readable rows and discards the checkpoint when a row is unreadable', async () => {
  const {cache, readAfterRestart} = await createStoredState();

  cache.rows.set('["slice","records","band","a"]', '{"tit');

  expect(await readAfterRestart()).toEqual({records: {band: {b: {title: 'B'}}}});
});
