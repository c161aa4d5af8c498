import {buildSong} from '../../../dev/testing/setlistFixtures';
import {startCore, startOfflineBand} from '../../../dev/testing/testCore';
import {selectSongs} from './songSelectors';

it('keeps 2,000 songs of 2.5 KB across a restart on storage that refuses values over 2 MB', async () => {
  const songs = Array.from({length: 2000}, (_, index) =>
    buildSong(`Song ${String(index).padStart(4, '0')}`, {
      lyrics: `[G]${index} `.padEnd(2560, 'la '),
    }),
  );
  const {device, flushStorage, stop} = await startOfflineBand({songs});
  await flushStorage();
  stop();

  const {store} = await startCore(device);

  expect(selectSongs(store.getState())).toEqual(songs);
});
