import {crashScreen} from '../support/crash';
import {createTestBand, expect, getButton, getText, test} from '../support/test';

test('a screen that fails to render offers a way back to Home', async ({openApp}) => {
  const band = await createTestBand();
  const page = await openApp(band.admin, band.bandId);
  await crashScreen(page, band);

  await getButton(page, 'Back to Home').click();

  await expect(getText(page, 'Nothing booked yet')).toBeVisible();
});
