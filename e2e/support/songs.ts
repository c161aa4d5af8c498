import {randomUUID} from 'node:crypto';
import path from 'node:path';
import type {FileChooser, Page} from '@playwright/test';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {uploadFile} from '../../dev/seed/uploadFile';
import {projectRoot} from '../../dev/scripts/runCommand';
import type {Song, SongFields} from '../../src/services/api';
import {getButton, openTab} from './phone';

export function addSong(client: ApiClient, bandId: string, fields: SongFields): Promise<Song> {
  return client.call('createSong', {bandId, createSongRequest: {...fields, id: randomUUID()}});
}

/** Uploads one text file for each of fileNames, in order. */
export async function addSongFiles(
  client: ApiClient,
  song: Song,
  fileNames: string[],
): Promise<void> {
  for (const name of fileNames) {
    await uploadFile(client, {bandId: song.bandId, songId: song.id}, new File([name], name));
  }
}

export async function openSong(page: Page, title: string): Promise<void> {
  await openTab(page, 'Songs');
  await page.getByRole('searchbox').fill(title);
  await getButton(page, new RegExp(title)).click();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page, new RegExp(`^${label}`)).click();
}

export function getSongFixturePath(fileName: string): string {
  return path.join(projectRoot, 'fixtures/songs', fileName);
}

export function buildTextFile(name: string, text: string) {
  return {name, mimeType: 'text/plain', buffer: Buffer.from(text)};
}

export async function chooseImportFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose|Add) files$/).click();
  await (await fileChooser).setFiles(files);
}
