import {fireEvent, screen} from '@testing-library/react-native';
import {times} from 'lodash';
import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testUser} from '../../../dev/testing/testCore';
import type {Event, Member} from '../../services/api';

const HOUR_MS = 3_600_000;

function buildGig(startOffsetHours: number, overrides: Partial<Event> = {}): Event {
  const startMs = Date.now() + startOffsetHours * HOUR_MS;
  return buildEvent({
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + 3 * HOUR_MS).toISOString(),
    ...overrides,
  });
}

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', {name}));

async function openEventAsMember(
  event: Event,
  otherMembers: Member[] = [buildMember('user-2', {displayName: 'Ben Ortiz'})],
) {
  const members = [buildMember(testUser.id, {displayName: 'Ada Lane'}), ...otherMembers];
  await renderApp(await startOfflineBand({events: [event], members}));
  fireEvent.press(screen.getByRole('tab', {name: 'Calendar'}));
  await pressButton('Show agenda');
  fireEvent.press(await screen.findByText(event.title));
  await screen.findByText('Your reply');
}

it('names the members who have not replied', async () => {
  await openEventAsMember(buildGig(1));

  expect(screen.getByText('Yet to reply: You, Ben')).toBeOnTheScreen();
});

const buildMembers = (count: number) => times(count, index => buildMember(`player-${index}`));

it('counts the members who have not replied when they are many', async () => {
  await openEventAsMember(buildGig(1), buildMembers(19));

  expect(screen.getByText(/^Yet to reply: .* and 17 more$/)).toBeOnTheScreen();
});

it.each([
  [8, 8],
  [200, 5],
])('for %d members mounts %d reply rows', async (memberCount, expectedCount) => {
  await openEventAsMember(buildGig(1), buildMembers(memberCount - 1));

  expect(screen.getAllByText('No reply')).toHaveLength(expectedCount);
});

it.each([
  [1, 0],
  [-1, 2],
])(
  'with a start in %d hours shows %d attendance checkboxes',
  async (startOffsetHours, expectedCount) => {
    await openEventAsMember(buildGig(startOffsetHours));

    expect(screen.queryAllByRole('checkbox')).toHaveLength(expectedCount);
  },
);

it.each([
  [testUser.id, 2],
  ['user-2', 0],
])(
  'for an event created by %s shows %d managing actions to user-1',
  async (createdBy, expectedCount) => {
    await openEventAsMember(buildGig(-1, {createdBy}));

    expect(screen.queryAllByRole('button', {name: /Edit event|Close attendance/})).toHaveLength(
      expectedCount,
    );
  },
);
