import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {selectIsSignedIn} from '../../src/core/session/sessionSlice';
import {createSong, deleteSong} from '../../src/core/songs/songThunks';
import {expectConvergence, listStoredTexts} from './support/convergence';
import {OUTBOX_KINDS} from './support/Phone';
import type {Phone} from './support/Phone';
import {setUpCluster} from './support/setUpCluster';
import {waitUntilPasses} from './support/waitUntil';

const {getCluster, startBand} = setUpCluster();

async function addSong(phone: Phone, title: string): Promise<string> {
  const songId = randomUUID();
  await phone.dispatch(createSong(songId, {title, key: 'A', tempo: 120}));
  return songId;
}

function sendMessage({client, bandId, channelId}: Phone, text: string) {
  return client.call('sendMessage', {
    bandId,
    channelId,
    sendMessageRequest: {id: randomUUID(), text},
  });
}

const listSongTitles = ({state, bandId}: Phone) =>
  Object.values(state.resources.records[bandId].songs ?? {}).map(song => song.title);
const listMessageTexts = ({state, channelId}: Phone) =>
  state.chat.caches[channelId].messages.map(message => message.text);

/** Returns an offline phone whose cache holds changes that the restore has undone. */
async function createPhoneAheadOfRestore(
  beforeRestore?: (phone: Phone) => Promise<void>,
): Promise<Phone> {
  const [phone] = await startBand(1);
  const songId = await addSong(phone, 'before the backup');
  await sendMessage(phone, 'before the backup');
  await getCluster().createBackup();
  await phone.dispatch(deleteSong(songId));
  await addSong(phone, 'after the backup');
  await sendMessage(phone, 'after the backup');
  await beforeRestore?.(phone);
  await expectConvergence([phone]);
  await getCluster().restoreBackup();
  return phone;
}

async function queueOneOfEachKind(phone: Phone): Promise<void> {
  for (const kind of OUTBOX_KINDS) {
    await phone.queueItem(kind);
  }
}

it('replaces the cache with the restored data, also when the band has passed the cached version', async () => {
  const phone = await createPhoneAheadOfRestore();
  const newTexts = ['1', '2', '3', '4', '5'];
  for (const text of newTexts) {
    await sendMessage(phone, text);
  }

  phone.device.network.setHasNetwork(true);

  await expectConvergence([phone]);
  expect(listSongTitles(phone)).toEqual(['before the backup']);
  expect(listMessageTexts(phone)).toEqual(['before the backup', ...newTexts]);
});

it('sends the outbox after a restore', async () => {
  const phone = await createPhoneAheadOfRestore();
  await queueOneOfEachKind(phone);

  phone.device.network.setHasNetwork(true);

  await expectConvergence([phone]);
  expect((await listStoredTexts(getCluster()))[phone.client.user.id]).toEqual([
    'before the backup',
    ...phone.queuedTexts,
  ]);
});

it('keeps the outbox of a session that the backup lacks, and sends it after the next sign-in', async () => {
  const phone = await createPhoneAheadOfRestore(newSessionPhone => newSessionPhone.signIn());
  await queueOneOfEachKind(phone);
  phone.device.network.setHasNetwork(true);
  await waitUntilPasses(() => expect(selectIsSignedIn(phone.state)).toBe(false));

  await phone.signIn();

  await expectConvergence([phone]);
  expect((await listStoredTexts(getCluster()))[phone.client.user.id]).toEqual([
    'before the backup',
    ...phone.queuedTexts,
  ]);
});

it.each(['chat', 'resources'])(
  'converges when the app is killed before it has stored the replaced %s slice',
  async sliceName => {
    const phone = await createPhoneAheadOfRestore();
    phone.blocksWrite = key => JSON.parse(key)[0] === sliceName;
    phone.device.network.setHasNetwork(true);
    await waitUntilPasses(() => expect(listMessageTexts(phone)).toEqual(['before the backup']));
    await Promise.race([phone.core.flushStorage(), setImmediate()]);

    await phone.restart();

    await expectConvergence([phone]);
  },
);
