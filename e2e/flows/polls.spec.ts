import type {Page} from '@playwright/test';
import {MINUTE_MS} from '../../src/domain/timeUnits';
import {getDate, pickDateOrTime} from '../support/calendar';
import {castVote, createPoll} from '../support/polls';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  test,
} from '../support/test';

async function openCloseTimeForm(page: Page): Promise<void> {
  await getButton(page, 'Vote on Which night?').click();
  await getButton(page, 'More options').click();
  await getButton(page, /Change close time/).click();
}

test('acceptance 9: Poll closing', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  const poll = await createPoll(admin, bandId, MINUTE_MS);
  await getButton(page, 'Vote on Which night?').click();
  await page.getByRole('radio', {name: 'Monday'}).click();
  await expect(getButton(page, 'Vote')).toBeEnabled();

  await expect(getText(page, /^Closed · /)).toBeVisible({timeout: 1.5 * MINUTE_MS});

  await expect(getButton(page, 'Voting has closed')).toBeDisabled();
  await expect(getButton(page, 'Vote')).toHaveCount(0);
  await expect(castVote(member, poll, 0)).rejects.toMatchObject({code: 'poll_closed'});
});

test('a new poll shows live results after voting', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await getButton(page, 'Ask the band').click();
  await getField(page, 'Question').fill('Which night?');
  await getField(page, 'Option 1').fill('Monday');
  await getField(page, 'Option 2').fill('Thursday');
  await getButton(page, 'Post').click();
  await page.getByRole('radio', {name: 'Monday'}).click();
  await getButton(page, 'Vote').click();
  await expect(getText(page, 'Yet to vote: Ada')).toBeVisible();

  const [poll] = (await admin.call('listPolls', {bandId})).items;
  await castVote(admin, poll, 1);

  await expect(getText(page, '50%')).toHaveCount(2);
});

test('a changed vote replaces the first', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const poll = await createPoll(member, bandId);
  await castVote(member, poll, 0);
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await getButton(page, /^Which night/).click();

  await getButton(page, 'Change my vote').click();
  await page.getByRole('radio', {name: 'Thursday'}).click();
  await getButton(page, 'Save my vote').click();

  await expect(getText(page, '100%').locator('..')).toContainText('Thursday');
});

test('the creator closes a poll early', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  await createPoll(member, bandId);
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await getButton(page, /^Which night/).click();

  await getButton(page, 'More options').click();
  await getButton(page, /Close now/).click();
  await expect(getText(page, 'Close this poll now?')).toBeVisible();
  await getButton(page, 'Close now').click();

  await expect(getText(page, /^Closed · /)).toBeVisible();
});

test('the creator moves the close time', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  await createPoll(member, bandId);
  const page = await openApp(member, bandId);
  await openCloseTimeForm(page);

  await pickDateOrTime(page, 'Closes on', getDate(1));
  await pickDateOrTime(page, 'At', '21:30');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Open · closes tomorrow 21:30')).toBeVisible();
});

test('a deleted poll is gone for a member who has it open', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  await createPoll(admin, bandId);
  const [adminPage, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await getButton(memberPage, 'Vote on Which night?').click();
  await getButton(adminPage, 'Vote on Which night?').click();

  await getButton(adminPage, 'More options').click();
  await getButton(adminPage, /Delete poll/).click();
  await getButton(adminPage, 'Delete').click();

  await expect(getText(memberPage, 'This poll was deleted')).toBeVisible();
});

test('the close time form asks before it discards a change', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  await createPoll(member, bandId);
  const page = await openApp(member, bandId);
  await openCloseTimeForm(page);
  await pickDateOrTime(page, 'Closes on', getDate(5));

  await getButton(page, 'Close').click();

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});
