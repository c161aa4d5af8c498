import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {times} from 'lodash';
import type {CreateSongRequest, Setlist} from '../../src/services/api';
import {getButton, openTab} from './phone';
import {createTestBand} from './services';
import type {TestBand} from './services';

type TestSong = Omit<CreateSongRequest, 'id'>;

export const testSongs: TestSong[] = [
  {
    title: 'Opener',
    key: 'G',
    tempo: 112,
    durationSec: 200,
    lyrics: 'Words of the opener\n[G]La [D/F#]la',
  },
  {title: 'Ballad', key: 'Em', tempo: 68, durationSec: 240, lyrics: 'Words of the ballad'},
  {title: 'Тёмная ночь', key: 'F#m', tempo: 140, durationSec: 160, lyrics: 'Words of the closer'},
];

/** Returns the songs "Tune 1" to "Tune <songCount>". */
export function buildNumberedSongs(songCount: number): TestSong[] {
  return times(songCount, index => ({...testSongs[0], title: `Tune ${index + 1}`}));
}

export interface SetlistBand extends TestBand {
  setlist: Setlist;
}

/** Creates a test band whose admin made the setlist "Friday" of songs. */
export async function createSetlistBand(songs = testSongs): Promise<SetlistBand> {
  const band = await createTestBand();
  const {bandId, admin} = band;
  const storedSongs = await Promise.all(
    songs.map(song =>
      admin.call('createSong', {bandId, createSongRequest: {id: randomUUID(), ...song}}),
    ),
  );
  const items = storedSongs.map(song => ({type: 'song' as const, songId: song.id}));
  const setlist = await admin.call('createSetlist', {
    bandId,
    createSetlistRequest: {id: randomUUID(), name: 'Friday', items},
  });
  return {...band, setlist};
}

/** Has the admin reverse the items of setlist on another device. */
export async function reverseSetlist({bandId, admin, setlist}: SetlistBand): Promise<void> {
  const items = setlist.items.map(item => ({
    ...item,
    position: setlist.items.length - item.position,
  }));
  await admin.call('updateSetlist', {
    bandId,
    setlistId: setlist.id,
    updateSetlistRequest: {name: setlist.name, items, version: setlist.version},
  });
}

export async function openSetlist(page: Page, name = 'Friday'): Promise<void> {
  await openTab(page, 'Setlists');
  await getButton(page, new RegExp(`^${name} ·`)).click();
}

export async function startGigMode(page: Page, name?: string): Promise<void> {
  await openSetlist(page, name);
  await getButton(page, 'Start live gig mode').click();
  await getButton(page, 'Leave live gig mode').waitFor();
}

/** Opens the menu of the row whose label starts with title, and chooses actionLabel. */
export async function chooseRowAction(
  page: Page,
  title: string,
  actionLabel: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${title}( ·|$)`)).click();
  await getButton(page, new RegExp(`^${actionLabel}`)).click();
}

async function getCenter(locator: Locator): Promise<{x: number; y: number}> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Holds the handle of the row of title, and returns the position of the pointer. */
export async function liftRow(page: Page, title: string): Promise<{x: number; y: number}> {
  const position = await getCenter(page.getByTestId(`drag-handle-${title}`));
  await page.mouse.down();
  await page.getByTestId('drop-placeholder').waitFor();
  return position;
}

/** Lifts the row of title, and holds it over the row of targetTitle. */
export async function dragRow(page: Page, title: string, targetTitle: string): Promise<void> {
  const target = await getCenter(page.getByTestId(`drag-handle-${targetTitle}`));
  await liftRow(page, title);
  await page.mouse.move(target.x, target.y - 15, {steps: 20});
  await expect
    .poll(async () => {
      const box = await page.getByTestId('drop-placeholder').boundingBox();
      return !!box && box.y < target.y && target.y < box.y + box.height;
    })
    .toBe(true);
}

/** Moves the pointer across the chart, and keeps it down. */
export async function startStageSwipe(page: Page, direction: 'left' | 'right'): Promise<void> {
  const {x, y} = await getCenter(page.getByTestId('stage-chart'));
  await page.mouse.down();
  await page.mouse.move(x + (direction === 'left' ? -150 : 150), y, {steps: 10});
}

export async function swipeStage(page: Page, direction: 'left' | 'right'): Promise<void> {
  await startStageSwipe(page, direction);
  await page.mouse.up();
}

/** Presses buttonLabel, and returns the text of the PDF that it shares, with single spaces. */
export async function readSharedPdf(page: Page, buttonLabel = 'Share PDF'): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonLabel).click(),
  ]);
  const text = execFileSync('pdftotext', ['-layout', await download.path(), '-'], {
    encoding: 'utf8',
  });
  return text.replace(/\s+/g, ' ');
}
