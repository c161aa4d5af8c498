import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  test,
} from '../support/test';

const MINUTE_MS = 60_000;

function createPoll(creator: ApiClient, bandId: string, openMs: number) {
  return creator.call('createPoll', {
    bandId,
    createPollRequest: {
      id: randomUUID(),
      question: 'Which night?',
      options: [{text: 'Monday'}, {text: 'Thursday'}],
      multi: false,
      closesAt: new Date(Date.now() + openMs).toISOString(),
    },
  });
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
  const setPollVoteRequest = {optionIds: [poll.options[0].id]};
  await expect(
    member.call('setPollVote', {bandId, pollId: poll.id, setPollVoteRequest}),
  ).rejects.toMatchObject({code: 'poll_closed'});
});

test('a new poll shows live results after voting', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await getButton(page, 'New poll').click();
  await getField(page, 'Question').fill('Which night?');
  await getField(page, 'Option 1').fill('Monday');
  await getField(page, 'Option 2').fill('Thursday');
  await getButton(page, 'Post').click();
  await page.getByRole('radio', {name: 'Monday'}).click();
  await getButton(page, 'Vote').click();
  await expect(getText(page, 'Waiting for Ada')).toBeVisible();

  const [poll] = (await admin.call('listPolls', {bandId})).items;
  await admin.call('setPollVote', {
    bandId,
    pollId: poll.id,
    setPollVoteRequest: {optionIds: [poll.options[1].id]},
  });

  await expect(getText(page, '50%')).toHaveCount(2);
});

test('a changed vote replaces the first', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const poll = await createPoll(member, bandId, 60 * MINUTE_MS);
  await member.call('setPollVote', {
    bandId,
    pollId: poll.id,
    setPollVoteRequest: {optionIds: [poll.options[0].id]},
  });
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
  await createPoll(member, bandId, 60 * MINUTE_MS);
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await getButton(page, /^Which night/).click();

  await getButton(page, 'More options').click();
  await getButton(page, /Close now/).click();
  await expect(getText(page, 'Close this poll now?')).toBeVisible();
  await getButton(page, 'Close now').click();

  await expect(getText(page, /^Closed · /)).toBeVisible();
});
