import fs from 'node:fs/promises';
import {times} from 'lodash';
import {posterBytes, uploadFile} from '../../dev/seed/uploadFile';
import {chooseFiles, posterFile, uploadFromFilesScreen} from '../support/files';
import {
  captureScreen,
  createTestBand,
  expect,
  getButton,
  getDemoBand,
  getText,
  openMoreItem,
  setOffline,
  test,
} from '../support/test';

test('files', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Files');
  await captureScreen(page, 'files');
  await getButton(page, 'Options for Tech rider.pdf').click();
  await captureScreen(page, 'files-menu');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete file')).toBeVisible();
  await captureScreen(page, 'files-delete');
  await getButton(page, 'Cancel').click();

  await setOffline(page, true);
  await captureScreen(page, 'files-offline');
  await getButton(page, /^Copper Room poster/).click();
  await captureScreen(page, 'files-preview-error');
  await setOffline(page, false);
  await expect(page.getByRole('img', {name: 'Copper Room poster.png'})).toBeVisible();
  await captureScreen(page, 'files-preview');
  await getButton(page, 'Back').click();

  await getButton(page, 'Search files').click();
  await page.getByRole('searchbox').fill('pdf');
  await captureScreen(page, 'files-search');
  await page.getByRole('searchbox').fill('banjo');
  await captureScreen(page, 'files-search-empty');
});

test('uploads', async ({openApp}, testInfo) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await captureScreen(page, 'files-empty');
  await getButton(page, 'Upload a file').click();
  await captureScreen(page, 'files-source');
  await chooseFiles(page, /^Choose a photo/, posterFile);
  await expect(getText(page, '1 file')).toBeVisible();

  const videoPath = testInfo.outputPath('Full gig.mov');
  await fs.writeFile(videoPath, Buffer.alloc(62_000_000));
  await uploadFromFilesScreen(page, videoPath);
  await page.route(/Set%20times/, route => route.abort());
  await uploadFromFilesScreen(page, {...posterFile, name: 'Set times.png'});
  await expect(getButton(page, 'Retry upload of Set times.png')).toBeVisible();
  await page.unrouteAll();

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 300_000,
  });
  await uploadFromFilesScreen(page, {
    name: 'Bridge idea.m4a',
    mimeType: 'audio/mp4',
    buffer: Buffer.alloc(5_000_000),
  });
  await expect(getText(page, /^Uploading · [\d.]+\sMB/)).toBeVisible();
  await captureScreen(page, 'files-uploading');
});

test('many uploads', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Files');
  await page.route(/\/files\?/, () => {});
  await uploadFromFilesScreen(
    page,
    times(30, index => ({...posterFile, name: `Chart ${index + 1}.png`})),
  );
  await expect(getText(page, '25 more files to upload')).toBeVisible();
  await captureScreen(page, 'files-uploading-many');
});

test('another member’s image, as a member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const {id: fileId} = await uploadFile(admin, {bandId}, new File([posterBytes], 'Poster.png'));
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Files');
  await getButton(page, 'Options for Poster.png').click();
  await captureScreen(page, 'files-menu-member');
  await getButton(page, 'Close').click();
  await page.route(`**/files/${fileId}`, () => {});
  await getButton(page, /^Poster\.png/).click();
  await captureScreen(page, 'files-preview-loading');
  await admin.call('deleteFile', {fileId});
  await expect(getText(page, 'This file was deleted')).toBeVisible();
  await captureScreen(page, 'files-preview-deleted');
});

test('a damaged image', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await uploadFile(admin, {bandId}, new File([posterBytes.subarray(0, 20)], 'Poster.png'));
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Files');
  await getButton(page, /^Poster\.png/).click();
  await getText(page, /^The file seems to be damaged/).waitFor();
  await captureScreen(page, 'files-preview-damaged');
});

test('denied access to photos', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await page.evaluate(() => localStorage.setItem('gigbag.photoPermission', 'denied'));
  await openMoreItem(page, 'Files');
  await getButton(page, 'Upload a file').click();
  await getButton(page, /^Choose a photo/).click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'files-photos-denied');
});
