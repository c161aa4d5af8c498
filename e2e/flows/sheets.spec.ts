import type {Page} from '@playwright/test';
import {buildPeriod, createGig, createLargeBand, openEvent} from '../support/calendar';
import {createTestBand, expect, getButton, test} from '../support/test';
import type {OpenApp} from '../support/test';

test('a drag on the title of a sheet closes it', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await page.getByRole('button', {name: /^Switch band/}).click();
  const title = page.getByRole('heading', {name: 'Your bands'});
  await title.hover();

  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize()!.height - 5, {steps: 5});
  await page.mouse.up();

  await expect(title).toBeHidden();
});

const ERROR_TEXT = 'Couldn’t reach the server.';

/** Ticks a member's attendance in the sheet of all members, with a request that fails. */
async function failRequestInSheet(openApp: OpenApp): Promise<Page> {
  const {admin, bandId} = await createLargeBand();
  await createGig(admin, bandId, buildPeriod(-2));
  const page = await openApp(admin, bandId);
  await openEvent(page, 'Spring Fair', 'Past');
  await page.route(/attendance/, route => route.abort());
  await getButton(page, 'Show all 14').click();
  await page.getByRole('checkbox', {name: 'Jo Keane attended'}).click();
  return page;
}

test('an error that occurs in a sheet shows above it', async ({openApp}) => {
  const page = await failRequestInSheet(openApp);

  await expect(page.getByRole('dialog').getByText(ERROR_TEXT)).toBeInViewport();
});

test('an error that occurs in a sheet stays when the sheet closes', async ({openApp}) => {
  const page = await failRequestInSheet(openApp);
  await page.getByRole('dialog').getByText(ERROR_TEXT).waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(ERROR_TEXT)).toBeInViewport();
});
