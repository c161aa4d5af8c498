import {addSixMembers} from '../support/members';
import {castVote, createPoll} from '../support/polls';
import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openMoreItem,
  setOffline,
  test,
} from '../support/test';

test('polls open, voted and closed', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Polls');
  await captureScreen(page, 'polls');
  await getButton(page, /^New band photo/).click();
  await page.getByRole('checkbox', {name: 'In the van'}).click();
  await captureScreen(page, 'poll-ballot');
  await getButton(page, 'Back').click();
  await getButton(page, /^Which rehearsal night/).click();
  await captureScreen(page, 'poll-closed');
  await getButton(page, 'Back').click();
  await getButton(page, /^Which song is the encore/).click();
  await captureScreen(page, 'poll-results');
  await getButton(page, 'Change my vote').click();
  await captureScreen(page, 'poll-change-vote');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'poll-menu');
  await getButton(page, /Change close time/).click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'poll-close-time');
});

test('polls empty and the editor', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Polls');
  await captureScreen(page, 'polls-empty');
  await getButton(page, 'Ask the band').click();
  await getField(page, 'Question').fill('Which night shall we rehearse?');
  await getField(page, 'Option 1').fill('Monday');
  await getField(page, 'Option 2').fill('monday');
  await getButton(page, 'Add an option').click();
  await getButton(page, 'Post').click();
  await captureScreen(page, 'poll-editor-invalid');
});

test('a poll with many voters, offline and deleted, as a member', async ({openApp}) => {
  const band = await createTestBand();
  const {bandId, admin, member} = band;
  const voters = [member, ...(await addSixMembers(band))];
  const poll = await createPoll(admin, bandId);
  await Promise.all(voters.map(voter => castVote(voter, poll, 0)));
  const page = await openApp(member, bandId);
  await getButton(page, /^Which night/).click();
  await setOffline(page, true);
  await captureScreen(page, 'poll-many-voters-offline');
  await getButton(page, /and 4 more/).click();
  await captureScreen(page, 'poll-voters');
  await getButton(page, 'Close').click();
  await setOffline(page, false);
  await admin.call('deletePoll', {bandId, pollId: poll.id});
  await getText(page, 'This poll was deleted').waitFor({timeout: 60_000});
  await captureScreen(page, 'poll-deleted');
});
