import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'lodash';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import {DAY_MS} from '../../domain/timeUnits';
import type {Poll} from '../../services/api';

/** Opens a poll in which the user and the members Player1 to Player<otherVoterCount> chose one option. */
async function openResults(otherVoterCount: number) {
  const userIds = [testUser.id, ...range(otherVoterCount).map(index => `Player${index + 1}`)];
  const poll: Poll = {
    id: 'poll-1',
    bandId: testBand.id,
    question: 'Which night?',
    options: ['Monday', 'Thursday'].map(text => ({id: text, text})),
    multi: false,
    closesAt: new Date(Date.now() + DAY_MS).toISOString(),
    status: 'open',
    voterCount: userIds.length,
    votes: userIds.map(userId => ({userId, optionIds: ['Monday']})),
    createdBy: testUser.id,
    createdAt: testBand.createdAt,
    version: 1,
  };
  const members = userIds.map(userId => buildMember(userId));
  await renderApp(await startOfflineBand({polls: [poll], members}));
  fireEvent.press(screen.getByRole('button', {name: /Which night/}));
  await screen.findByText('100%');
}

it('names each of 5 voters', async () => {
  await openResults(4);

  expect(screen.getByText('You, Player1, Player2, Player3, Player4')).toBeOnTheScreen();
});

it('shortens the names of 6 voters', async () => {
  await openResults(5);

  expect(screen.getByText('You, Player1, Player2 and 3 more')).toBeOnTheScreen();
});

it('lists the other voters after a press on the shortened names', async () => {
  await openResults(5);

  fireEvent.press(screen.getByRole('button', {name: /and 3 more/}));

  expect(await screen.findByText('Player5')).toBeOnTheScreen();
});
