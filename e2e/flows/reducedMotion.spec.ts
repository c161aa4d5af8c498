import type {Locator} from '@playwright/test';
import {createTestBand, createUser, expect, getButton, getServices, test} from '../support/test';

const SAMPLE_DURATION_MS = 1500;

/** Returns the distinct opacities that locator's element takes within SAMPLE_DURATION_MS. */
function sampleOpacities(locator: Locator): Promise<string[]> {
  return locator.evaluate(async (element, durationMs) => {
    const opacities = new Set<string>();
    const deadline = performance.now() + durationMs;
    while (performance.now() < deadline) {
      opacities.add(getComputedStyle(element).opacity);
      await new Promise(requestAnimationFrame);
    }
    return [...opacities];
  }, SAMPLE_DURATION_MS);
}

for (const [reducedMotion, expectsMotion] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test.describe(`with reducedMotion ${reducedMotion}`, () => {
    test(`a pressed button ${expectsMotion ? 'shrinks' : 'keeps its size'}`, async ({openApp}) => {
      const page = await openApp(undefined, undefined, {reducedMotion});
      const button = getButton(page, 'Sign in');
      await button.hover();

      await page.mouse.down();

      await expect(button).toHaveCSS('opacity', '0.8');
      const scale = expectsMotion ? 0.97 : 1;
      await expect(button).toHaveCSS('transform', `matrix(${scale}, 0, 0, ${scale}, 0, 0)`);
    });

    test(`a sheet ${expectsMotion ? 'slides' : 'stays in position'}`, async ({openApp}) => {
      const {admin, bandId} = await createTestBand();
      const page = await openApp(admin, bandId, {reducedMotion});

      await getButton(page, /^Switch band/).click();

      const title = page.getByRole('heading', {name: 'Your bands'});
      await expect(title).toBeVisible();
      const translatedViews = page.locator('[style*="translateY"]', {has: title});
      await expect(translatedViews).toHaveCount(expectsMotion ? 1 : 0);
    });

    test(`a skeleton ${expectsMotion ? 'pulses' : 'stays still'}`, async ({openApp}) => {
      const user = await createUser('Nia Farrow');
      const band = await user.call('createBand', {createBandRequest: {name: 'Harbour Moths'}});
      const page = await openApp(undefined, undefined, {reducedMotion});
      await page.route(`${getServices().serverUrl}/bands/*/changes*`, () => {});
      await page.evaluate(auth => window.gigbag.signIn(auth), {token: user.token, user: user.user});
      await getButton(page, new RegExp(`^${band.name}`)).click();
      const skeleton = page.getByRole('progressbar', {name: 'Loading'}).last();
      // The first samples include the fade-in.
      await sampleOpacities(skeleton);

      const opacities = await sampleOpacities(skeleton);

      expect(opacities.length > 1).toBe(expectsMotion);
    });
  });
}
