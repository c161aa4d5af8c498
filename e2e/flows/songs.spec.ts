import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {times} from 'lodash';
import {
  addSong,
  addSongFiles,
  chooseMenuAction,
  getSongFixturePath,
  openSong,
} from '../support/songs';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

const tide = {title: 'Tide', key: 'G', tempo: 96, lyrics: '[G]Porch [Em]light'};

async function openTide(openApp: OpenApp) {
  const band = await createTestBand();
  const song = await addSong(band.admin, band.bandId, tide);
  const page = await openApp(band.admin, band.bandId);
  await openSong(page, 'Tide');
  return {...band, song, page};
}

test('a pasted chart becomes a song that another member sees', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(admin, bandId);
  const memberPage = await openApp(member, bandId);
  await openTab(page, 'Songs');
  await getButton(page, 'Add your first song').click();

  await getField(page, 'Lyrics and chords').fill(
    fs.readFileSync(getSongFixturePath('tab-site-paste.txt'), 'utf8'),
  );
  await getField(page, 'Tempo (BPM)').fill('104');
  await getButton(page, 'Save').click();

  await expect(getText(page, '104 BPM')).toBeVisible();
  await openSong(memberPage, 'Umbrella Arithmetic');
  await expect(getText(memberPage, 'Esus4')).toBeVisible();
});

test('search and the key filter narrow the list', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await addSong(admin, bandId, {title: 'Sharp', key: 'A#', lyrics: 'at the ca[F]fé'});
  await addSong(admin, bandId, {title: 'Flat', key: 'Bb'});
  await addSong(admin, bandId, {title: 'Natural', key: 'C', lyrics: 'the cafe'});
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');

  await page.getByRole('checkbox', {name: 'Bb'}).click();
  await page.getByRole('searchbox').fill('CAFE');

  await expect(getText(page, /^(Sharp|Flat|Natural)$/)).toHaveText(['Sharp']);
});

test('transposition and capo are remembered, and leave the stored song alone', async ({
  openApp,
}) => {
  const {page, admin, bandId, song} = await openTide(openApp);
  await getButton(page, 'Increase Key').click();
  await getButton(page, 'Increase Key').click();
  await chooseMenuAction(page, 'Reading options');
  await getButton(page, 'Increase Capo').click();

  await restartApp(page);
  await openSong(page, 'Tide');

  await expect(getText(page, '+2 from G · only for you')).toBeVisible();
  await expect(getText(page, 'Fm')).toBeVisible();
  expect(await admin.call('getSong', {bandId, songId: song.id})).toEqual(song);
});

test('a singer hides the chords', async ({openApp}) => {
  const {page} = await openTide(openApp);
  await chooseMenuAction(page, 'Reading options');

  await page.getByRole('switch').click();
  await getButton(page, 'Close').click();

  await expect(getText(page, 'Porch light')).toBeVisible();
  await expect(getText(page, 'Em')).toBeHidden();
});

test('a draft survives a failed save and a restart', async ({openApp}) => {
  const {page} = await openTide(openApp);
  await getButton(page, 'Edit song').click();
  await setOffline(page, true);
  await getField(page, 'Notes').fill('Drums out');
  await getButton(page, 'Save').click();
  await expect(getText(page, /Couldn’t reach the server/)).toBeVisible();

  await restartApp(page);
  await openSong(page, 'Tide');
  await getButton(page, 'Edit song').click();

  await expect(getField(page, 'Notes')).toHaveValue('Drums out');
});

test('starting again drops a restored draft after a confirmation', async ({openApp}) => {
  const {page} = await openTide(openApp);
  await getButton(page, 'Edit song').click();
  await getField(page, 'Notes').fill('Drums out');
  await restartApp(page);
  await openSong(page, 'Tide');
  await getButton(page, 'Edit song').click();

  await getButton(page, 'Start again').click();
  await getButton(page, 'Discard').click();

  await expect(getField(page, 'Notes')).toHaveValue('');
});

test('saving again after a lost response keeps the later typing and adds one song', async ({
  openApp,
}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');
  await getButton(page, 'Add your first song').click();
  await getField(page, 'Lyrics and chords').fill('Tide\nKey: G\nTempo: 96\n\n[G]la');
  await page.route('**/songs', route => route.fetch().then(() => route.abort()), {times: 1});
  await getButton(page, 'Save').click();
  await expect(getText(page, /Couldn’t reach the server/)).toBeVisible();

  await getField(page, 'Notes').fill('Drums out');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit song')).toBeVisible();
  expect((await admin.call('listSongs', {bandId})).items).toMatchObject([{notes: 'Drums out'}]);
});

test('a conflicting save offers both versions and keeps each member’s change', async ({
  openApp,
}) => {
  const {page, member, bandId, song} = await openTide(openApp);
  await getButton(page, 'Edit song').click();
  await getField(page, 'Notes').fill('Drums out');
  await member.call('updateSong', {
    bandId,
    songId: song.id,
    updateSongRequest: {...tide, tempo: 120, version: song.version},
  });

  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', {name: 'Your version 96'})).not.toBeChecked();
  await getButton(page, 'Save these choices').click();

  await expect(getButton(page, 'Edit song')).toBeVisible();
  expect(await member.call('getSong', {bandId, songId: song.id})).toMatchObject({
    tempo: 120,
    notes: 'Drums out',
  });
});

test('an edit of a song that was deleted meanwhile can be saved as a new song', async ({
  openApp,
}) => {
  const {page, admin, bandId, song} = await openTide(openApp);
  await getButton(page, 'Edit song').click();
  await getField(page, 'Notes').fill('Drums out');
  await admin.call('deleteSong', {bandId, songId: song.id});

  await getButton(page, 'Save').click();
  await getButton(page, 'Save as new song').click();

  await expect(getButton(page, 'Edit song')).toBeVisible();
  await expect(getText(page, 'Drums out')).toBeVisible();
});

test('deleting a song asks first and names its setlists', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const song = await addSong(admin, bandId, tide);
  const items = [{id: randomUUID(), type: 'song' as const, songId: song.id}];
  await admin.call('createSetlist', {
    bandId,
    createSetlistRequest: {id: randomUUID(), name: 'Pier set', items},
  });
  const page = await openApp(admin, bandId);
  await openSong(page, 'Tide');

  await chooseMenuAction(page, 'Delete song');
  await expect(getText(page, /in the setlist “Pier set”/)).toBeVisible();
  await getButton(page, 'Delete song').click();

  await expect(getText(page, 'No songs yet')).toBeVisible();
});

test('tapping in time fills the tempo', async ({openApp}) => {
  const {page} = await openTide(openApp);
  await getButton(page, 'Edit song').click();
  const startMs = Date.now();

  for (const offsetMs of [0, 500, 1000]) {
    await page.clock.setFixedTime(startMs + offsetMs);
    await getButton(page, 'Tap the tempo').click();
  }

  await expect(getField(page, 'Tempo (BPM)')).toHaveValue('120');
});

test('a song with 60 files mounts only a part of them', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const song = await addSong(admin, bandId, tide);
  await addSongFiles(
    admin,
    song,
    times(60, index => `Take ${index + 1}.txt`),
  );
  const page = await openApp(admin, bandId);

  await openSong(page, 'Tide');

  await getButton(page, 'Options for Take 60.txt').waitFor();
  expect(await getButton(page, /^Options for Take/).count()).toBeLessThan(30);
});
