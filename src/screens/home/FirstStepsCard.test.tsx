import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testUser} from '../../../dev/testing/testCore';
import {DAY_MS} from '../../domain/timeUnits';

async function openHomeAfterDays(dayCount: number) {
  const joinedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  await renderApp(await startOfflineBand({members: [buildMember(testUser.id, {joinedAt})]}));
}

it('asks a new member for their instruments', async () => {
  await openHomeAfterDays(29);

  expect(screen.getByRole('button', {name: /Say what you play/})).toBeOnTheScreen();
});

it('hides undone steps after 30 days in the band', async () => {
  await openHomeAfterDays(31);

  expect(screen.queryByText('First steps')).toBeNull();
});
