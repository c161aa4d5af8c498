import fc from 'fast-check';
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

describe('a bucketed field', () => {
  const bucketedLayout = {...layout, bucketedField: 'records'};
  const table = Object.fromEntries(Array.from({length: 2000}, (_, index) => [`r${index}`, index]));

  async function createStoredTable() {
    const cache = createMemoryCacheStorage();
    const storage = createRowStorage(cache, bucketedLayout);
    await storage.setItem('slice', {records: {band: table}, cursors: {band: 1}});
    return {cache, storage};
  }

  it('takes 128 rows for 2,000 records', async () => {
    const {cache} = await createStoredTable();

    expect([...cache.rows.keys()].filter(key => key.includes('records'))).toHaveLength(128);
  });

  it('writes one row when one record changes', async () => {
    const {cache, storage} = await createStoredTable();
    const setMany = jest.spyOn(cache, 'setMany');

    await storage.setItem('slice', {records: {band: {...table, r7: -1}}, cursors: {band: 1}});

    expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toHaveLength(1);
  });

  it('removes the rows of a removed table', async () => {
    const {cache, storage} = await createStoredTable();

    await storage.setItem('slice', {records: {}, cursors: {}});

    expect(cache.rows.size).toBe(0);
  });

  it('reads back the last of any sequence of tables, with a restart after each', async () => {
    const names = fc.nat(300).map(index => `r${index}`);
    const tables = fc.dictionary(names, fc.nat(2), {minKeys: 1, maxKeys: 200, size: 'max'});
    await fc.assert(
      fc.asyncProperty(fc.array(tables, {minLength: 1, maxLength: 4}), async sequence => {
        const cache = createMemoryCacheStorage();
        for (const band of sequence) {
          const storage = createRowStorage(cache, bucketedLayout);
          await storage.getItem('slice');
          await storage.setItem('slice', {records: {band}});
        }

        expect(await createRowStorage(cache, bucketedLayout).getItem('slice')).toEqual({
          records: {band: sequence[sequence.length - 1]},
        });
      }),
      {seed: 1, numRuns: 30},
    );
  });
});
