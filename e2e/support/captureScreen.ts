import path from 'node:path';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {projectRoot} from '../../dev/scripts/runCommand';

const SETTLE_DELAY_MS = 400;
const outputDirectory = path.join(projectRoot, 'screenshots');

interface Variant {
  suffix: string;
  colorScheme?: 'dark';
  viewport?: {width: number; height: number};
  fontScale?: number;
}

const variants: Variant[] = [
  {suffix: 'light'},
  {suffix: 'dark', colorScheme: 'dark'},
  {suffix: '430', viewport: {width: 430, height: 932}},
  {suffix: '320', viewport: {width: 320, height: 640}},
  {suffix: 'large-text', fontScale: 2},
];

/** A gesture that is repeated for each variant, because a resize during it would distort the screen. */
interface HeldGesture {
  start(): Promise<void>;
  end(): Promise<void>;
}

async function applyVariant(page: Page, {colorScheme, viewport, fontScale = 1}: Variant) {
  await page.emulateMedia({colorScheme: colorScheme ?? 'light'});
  if (viewport) {
    await page.setViewportSize(viewport);
  }
  await page.evaluate(scale => window.gigbag?.setFontScale(scale), fontScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/**
 * Writes screenshots/<name>-<suffix>.png for each variant of the current screen, and audits each.
 * A finding fails the test at its end. A page of the server has no window.gigbag, and no audit.
 */
export async function captureScreen(
  page: Page,
  name: string,
  gesture?: HeldGesture,
): Promise<void> {
  const viewport = page.viewportSize() ?? undefined;
  const findings = new Map<string, string>();
  for (const variant of variants) {
    await applyVariant(page, {viewport, ...variant});
    await gesture?.start();
    await page.screenshot({path: path.join(outputDirectory, `${name}-${variant.suffix}.png`)});
    for (const defect of await page.evaluate(() => window.gigbag?.auditScreen() ?? [])) {
      findings.set(defect, findings.get(defect) ?? `${name}-${variant.suffix}: ${defect}`);
    }
    await gesture?.end();
  }
  await applyVariant(page, {...variants[0], viewport});
  expect.soft([...findings.values()]).toEqual([]);
}
