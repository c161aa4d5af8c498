import type {Page} from '@playwright/test';
import {posterBytes} from '../../dev/seed/uploadFile';
import {getButton} from './phone';

export const posterFile = {
  name: 'Poster.png',
  mimeType: 'image/png',
  buffer: Buffer.from(posterBytes),
};

type ChosenFiles = Parameters<Page['setInputFiles']>[1];

/** Taps the button that opens a picker, and chooses files in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: ChosenFiles,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Starts an upload on the Files screen. */
export async function uploadFromFilesScreen(page: Page, files: ChosenFiles): Promise<void> {
  await getButton(page, 'Upload a file').click();
  await chooseFiles(page, /^Choose files/, files);
}
