import {
  addSong,
  addSongFiles,
  buildTextFile,
  chooseImportFiles,
  chooseMenuAction,
  getSongFixturePath,
  openSong,
} from '../support/songs';
import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';

test('song list', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openTab(page, 'Songs');
  await captureScreen(page, 'songs-list');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'songs-menu');
  await getButton(page, /^Sort songs/).click();
  await captureScreen(page, 'songs-sort');
  await getButton(page, 'Tempo').click();
  await page.getByRole('searchbox').fill('zither');
  await captureScreen(page, 'songs-no-match');
  await getButton(page, 'Clear filters').click();
  await setOffline(page, true);
  await captureScreen(page, 'songs-offline');
});

test('song view', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openSong(page, 'Low Tide Radio');
  await getButton(page, 'Increase Key').click({clickCount: 2});
  await captureScreen(page, 'song-transposed');
  await chooseMenuAction(page, 'Reading options');
  await getButton(page, 'Increase Capo').click({clickCount: 2});
  await captureScreen(page, 'song-reading-options');
  await page.getByRole('switch').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'song-lyrics-only');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'song-menu');
  await getButton(page, 'Delete song').click();
  await captureScreen(page, 'song-delete');
});

test("another member's song with files, offline and deleted", async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const song = await addSong(admin, bandId, {
    title: 'Ferry Lights',
    lyrics: '[E]Ferry lights on the [B]water',
    tags: ['Original', 'Ballad'],
  });
  await addSongFiles(admin, song, ['Horn parts.pdf', 'Rehearsal take.m4a']);
  const page = await openApp(member, bandId);
  await openSong(page, song.title);
  await captureScreen(page, 'song-files');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'song-menu-member');
  await getButton(page, 'Close').click();
  await setOffline(page, true);
  await captureScreen(page, 'song-offline');
  await admin.call('deleteSong', {bandId, songId: song.id});
  await setOffline(page, false);
  await getText(page, 'This song is gone').waitFor();
  await captureScreen(page, 'song-deleted');
});

test('song view on a small phone', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.jonas, bandId, {viewport: {width: 320, height: 640}});
  await openSong(page, 'Salt on the Wire');
  await captureScreen(page, 'song-tab');
  await getButton(page, 'Back').click();
  await openSong(page, 'Paper Satellites');
  await chooseMenuAction(page, 'Reading options');
  await getButton(page, 'Increase Text size').click({clickCount: 4});
  await getButton(page, 'Close').click();
  await captureScreen(page, 'song-large-text');
});

test('new song', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');
  await captureScreen(page, 'songs-empty');
  await getButton(page, 'Add your first song').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'song-editor-invalid');
  await getButton(page, /^Key/).click();
  await captureScreen(page, 'song-key-picker');
});

test('song editor', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const fields = {title: 'Low Tide Radio', key: 'G', tempo: 112};
  const song = await addSong(admin, bandId, fields);
  const page = await openApp(admin, bandId);
  await openSong(page, fields.title);
  await captureScreen(page, 'song-no-lyrics');
  await getButton(page, 'Add lyrics').click();
  await getField(page, 'Lyrics and chords').fill(
    '[Verse 1]\nG                       D\nPorch light hums on the harbour wall',
  );
  await captureScreen(page, 'song-editor');
  await page.getByRole('radio', {name: 'Preview'}).click();
  await captureScreen(page, 'song-editor-preview');
  const updateSongRequest = {
    ...fields,
    tempo: 116,
    lyrics: '[G]Porch light hums',
    version: song.version,
  };
  await member.call('updateSong', {bandId, songId: song.id, updateSongRequest});
  await getButton(page, 'Save').click();
  await captureScreen(page, 'song-editor-conflict');
});

test('song editor offline', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await addSong(admin, bandId, {title: 'Tide', key: 'G', tempo: 96});
  const page = await openApp(admin, bandId);
  await openSong(page, 'Tide');
  await getButton(page, 'Edit song').click();
  await setOffline(page, true);
  await getField(page, 'Lyrics and chords').pressSequentially('G      D\nPorch light hums');
  await getField(page, 'Tags').fill('Original');
  await captureScreen(page, 'song-editor-end');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'song-editor-failed');
  await restartApp(page);
  await openSong(page, 'Tide');
  await getButton(page, 'Edit song').click();
  await captureScreen(page, 'song-editor-draft');
});

test('song import', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await addSong(admin, bandId, {title: 'Hallway Disco'});
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');
  await chooseMenuAction(page, 'Import songs');
  await captureScreen(page, 'song-import');
  await chooseImportFiles(page, getSongFixturePath('semicolon-title-row.csv'));
  await chooseImportFiles(page, [
    buildTextFile('Scan.pdf', '%PDF-1.7'),
    buildTextFile('Encores.csv', 'Title,Length\nFerry Lights,3.45'),
  ]);
  await captureScreen(page, 'song-import-preview');
  await page.route('**/song-imports', async route => {
    await captureScreen(page, 'song-import-progress');
    await route.fulfill({status: 502, headers: {'access-control-allow-origin': '*'}});
  });
  await getButton(page, /^Import \d/).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'song-import-failed');
  await setOffline(page, true);
  await captureScreen(page, 'song-import-offline');
});
