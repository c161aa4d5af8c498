import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  restartApp,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

/** The phone's clock reads this past day, so that no test can run across midnight. */
const PHONE_TIME = '2026-03-09T12:00:00Z';

const getStreak = (page: Page, dayCount: number) =>
  page.getByRole('img', {name: `${dayCount}-day streak`});

/** Opens Practice for a member who logged on the two days before PHONE_TIME. */
async function openPracticeWithLogs(openApp: OpenApp): Promise<Page> {
  const {bandId, member} = await createTestBand();
  for (const [date, note] of [
    ['2026-03-07', 'Scales'],
    ['2026-03-08', 'Arpeggios'],
  ]) {
    await member.call('createPracticeLog', {
      bandId,
      createPracticeLogRequest: {id: randomUUID(), date, minutes: 20, note},
    });
  }
  const page = await openApp(member, bandId);
  await page.clock.setSystemTime(PHONE_TIME);
  await restartApp(page);
  await openMoreItem(page, 'Practice');
  await expect(getStreak(page, 2)).toBeVisible();
  return page;
}

test('acceptance 7: Practice streak', async ({openApp}) => {
  const page = await openPracticeWithLogs(openApp);

  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('30');
  await getButton(page, 'Save').click();

  await expect(getStreak(page, 3)).toBeVisible();
});

test('editing a log updates the history', async ({openApp}) => {
  const page = await openPracticeWithLogs(openApp);

  await getButton(page, /Scales/).click();
  await getField(page, 'Minutes').fill('55');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Scales/)).toContainText('55 min');
});

test('deleting a log recalculates the streak', async ({openApp}) => {
  const page = await openPracticeWithLogs(openApp);

  await getButton(page, /Arpeggios/).click();
  await getButton(page, 'Delete session').click();
  await getButton(page, 'Delete').click();

  await expect(getStreak(page, 0)).toBeVisible();
  await expect(getText(page, 'Arpeggios')).toHaveCount(0);
});

test('a log that is edited while queued arrives with the edit', async ({openApp}) => {
  const page = await openPracticeWithLogs(openApp);
  await setOffline(page, true);
  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('30');
  await getField(page, 'Note').fill('Timing');
  await getButton(page, 'Save').click();

  await getButton(page, /Timing/).click();
  await getField(page, 'Minutes').fill('55');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Timing/)).toContainText('Pending');
  await setOffline(page, false);

  await expect(getButton(page, /Timing/)).not.toContainText('Pending');
  await expect(getButton(page, /Timing/)).toContainText('55 min');
});
