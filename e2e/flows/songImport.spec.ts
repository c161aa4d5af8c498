import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {pick} from 'lodash';
import type {Song} from '../../src/services/api';
import {buildTextFile, chooseImportFiles, chooseMenuAction} from '../support/songs';
import {
  createTestBand,
  expect,
  getButton,
  getDemoBand,
  getText,
  openTab,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

const titles = Array.from({length: 300}, (_, index) => `Song ${index}`);
const spreadsheet = buildTextFile('songs.csv', ['Title', ...titles].join('\n'));

async function openImport(openApp: OpenApp) {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');
  await getButton(page, 'Import songs').click();
  return {bandId, admin, page};
}

async function saveImport(page: Page, songCount: number) {
  await getButton(page, new RegExp(`^Import ${songCount} songs?$`)).click();
  await expect(getText(page, new RegExp(`^${songCount} songs? imported$`))).toBeVisible();
}

test('a bad file is named and does not stop the rest', async ({openApp}) => {
  const {page} = await openImport(openApp);

  await chooseImportFiles(page, [
    buildTextFile('scan.pdf', '%PDF-1.7'),
    buildTextFile('a.cho', '{title: Tide}'),
  ]);

  await expect(getText(page, 'scan.pdf')).toBeVisible();
  await saveImport(page, 1);
});

test('an interrupted import of 300 songs resumes, and is one timeline row', async ({openApp}) => {
  const {page, admin, bandId} = await openImport(openApp);
  await chooseImportFiles(page, [spreadsheet]);
  await page.route(
    '**/song-imports',
    route =>
      route
        .fetch()
        .then(() => route.fulfill({status: 502, headers: {'access-control-allow-origin': '*'}})),
    {times: 1},
  );
  await getButton(page, 'Import 300 songs').click();

  await getButton(page, 'Try again').click();

  await expect(getText(page, '300 songs imported')).toBeVisible();
  const {items} = await admin.call('listTimelineItems', {bandId});
  expect(items.filter(item => item.kind === 'song_added')).toMatchObject([{itemCount: 300}]);
});

test('leaving the preview before the import asks first', async ({openApp}) => {
  const {page} = await openImport(openApp);
  await chooseImportFiles(page, [spreadsheet]);
  await getButton(page, 'Import 300 songs').waitFor();

  await getButton(page, 'Back').click();

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

test('a repeated import finds only duplicates', async ({openApp}) => {
  const {page} = await openImport(openApp);
  await chooseImportFiles(page, [spreadsheet]);
  await saveImport(page, 300);

  await chooseMenuAction(page, 'Import songs');
  await chooseImportFiles(page, [spreadsheet]);

  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});

test('an exported repertoire imports into another band as the same songs', async ({openApp}) => {
  const demoBand = getDemoBand();
  const demoPage = await openApp(demoBand.users.nia, demoBand.bandId);
  const {items: demoSongs} = await demoBand.users.nia.call('listSongs', {bandId: demoBand.bandId});
  await openTab(demoPage, 'Songs');
  const download = demoPage.waitForEvent('download');
  await chooseMenuAction(demoPage, 'Export all songs');
  const exportedText = fs.readFileSync(await (await download).path(), 'utf8');
  const {page, admin, bandId} = await openImport(openApp);

  await chooseImportFiles(page, [buildTextFile('export.cho', exportedText)]);
  await saveImport(page, demoSongs.length);

  const pickFields = (song: Song) =>
    pick(song, 'title', 'artist', 'key', 'tempo', 'durationSec', 'lyrics', 'notes', 'tags');
  const {items} = await admin.call('listSongs', {bandId});
  expect(items.map(pickFields)).toEqual(demoSongs.map(pickFields));
});
