import {createTestBand, expect, test} from '../support/test';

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
