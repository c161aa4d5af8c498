import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {posterBytes, uploadFile} from '../../dev/seed/uploadFile';
import {chooseFiles, posterFile, uploadFromFilesScreen} from '../support/files';
import {
  createTestBand,
  expect,
  getButton,
  getDemoBand,
  getText,
  openMoreItem,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';

const UPLOAD_ROUTE = /\/files\?/;

async function expectPosterShown(page: Page): Promise<void> {
  await expect(page.getByRole('img', {name: 'Poster.png'})).toHaveJSProperty('naturalWidth', 960);
}

test('an uploaded image is previewed by another member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const [adminPage, memberPage] = await Promise.all([
    openApp(admin, bandId),
    openApp(member, bandId),
  ]);
  await openMoreItem(adminPage, 'Files');
  await openMoreItem(memberPage, 'Files');

  await uploadFromFilesScreen(memberPage, posterFile);
  await getButton(adminPage, /^Poster\.png/).click();

  await expectPosterShown(adminPage);
});

test('a deleted file leaves the list', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  await uploadFile(member, {bandId}, new File([posterBytes], 'Poster.png'));
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Files');

  await getButton(page, 'Options for Poster.png').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete file').click();

  await expect(getText(page, 'No files yet')).toBeVisible();
});

test('a preview says when another member deletes its file', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const {id: fileId} = await uploadFile(member, {bandId}, new File([posterBytes], 'Poster.png'));
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await getButton(page, /^Poster\.png/).click();
  await expectPosterShown(page);

  await member.call('deleteFile', {fileId});

  await expect(getText(page, 'This file was deleted')).toBeVisible();
});

test('a document reaches the system viewer with its name and content', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await uploadFromFilesScreen(page, {
    name: 'Песня & co+1.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Am F C G'),
  });

  const download = page.waitForEvent('download');
  await getButton(page, /^Песня & co\+1\.txt/).click();

  expect(await fs.readFile(await (await download).path(), 'utf8')).toBe('Am F C G');
});

test('an image that was opened before shows offline after a restart', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await uploadFile(admin, {bandId}, new File([posterBytes], 'Poster.png'));
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await getButton(page, /^Poster\.png/).click();
  await expectPosterShown(page);

  await setOffline(page, true);
  await restartApp(page);
  await openMoreItem(page, 'Files');
  await getButton(page, /^Poster\.png/).click();

  await expectPosterShown(page);
});

test('a failed upload is stored once after Retry', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await page.route(UPLOAD_ROUTE, route => route.abort(), {times: 1});
  await uploadFromFilesScreen(page, posterFile);

  await getButton(page, 'Retry upload of Poster.png').click();

  await expect(getText(page, '1 file')).toBeVisible();
});

test('a cancelled upload stores no file', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await page.route(UPLOAD_ROUTE, () => {});
  await uploadFromFilesScreen(page, posterFile);

  await getButton(page, 'Cancel upload of Poster.png').click();

  await expect(getText(page, 'No files yet')).toBeVisible();
  expect((await admin.call('listFiles', {bandId})).items).toEqual([]);
});

test('a double tap enlarges a previewed image', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Files');
  await getButton(page, /^Copper Room poster/).click();
  const image = page.getByRole('img', {name: 'Copper Room poster.png'});
  await expect(image).toBeVisible();

  await page.mouse.dblclick(195, 450);

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900);
});

test('a file added on a song is listed with that song', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await admin.call('createSong', {
    bandId,
    createSongRequest: {id: randomUUID(), title: 'Slow Tide', key: 'A', tempo: 90},
  });
  const page = await openApp(admin, bandId);
  await openTab(page, 'Songs');
  await getButton(page, /Slow Tide/).click();

  await getButton(page, /^Add a file/).click();
  await chooseFiles(page, /^Choose files/, posterFile);

  await expect(getButton(page, 'Options for Poster.png')).toBeVisible();
});
