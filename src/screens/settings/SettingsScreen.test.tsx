import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'lodash';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import {enqueueItem} from '../../core/outbox/outboxThunks';
import type {Role} from '../../services/api';

async function openSettings(role: Role, otherMemberCount = 1) {
  const otherRole = role === 'admin' ? 'member' : 'admin';
  const members = [
    buildMember(testUser.id, {role}),
    ...range(otherMemberCount).map(index => buildMember(`Player ${index + 1}`, {role: otherRole})),
  ];
  const core = await startOfflineBand({members});
  const payload = {id: 'log-1', date: '2027-01-01', minutes: 30};
  await core.store.dispatch(enqueueItem({kind: 'practiceLog', bandId: testBand.id, payload}));
  await renderApp(core);
  fireEvent.press(screen.getByRole('button', {name: 'Your account'}));
  await screen.findByRole('heading', {name: 'Settings'});
}

function fillDeletionSheet(confirmation: string) {
  fireEvent.press(screen.getByRole('button', {name: 'Delete account'}));
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  return screen.getByLabelText('Delete account');
}

it('warns about unsent items before signing out', async () => {
  await openSettings('member');

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(await screen.findByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
});

it('hides the band export from a member', async () => {
  await openSettings('member');

  expect(screen.queryByText('Export Test Band')).toBeNull();
});

it('disables account deletion until DELETE is typed', async () => {
  await openSettings('member');

  expect(fillDeletionSheet('DELET')).toBeDisabled();
});

it('disables account deletion until a last admin names a successor', async () => {
  await openSettings('admin');

  expect(fillDeletionSheet('DELETE')).toBeDisabled();
});

it('mounts 5 of 40 possible successors', async () => {
  await openSettings('admin', 40);

  fillDeletionSheet('');

  expect(screen.getAllByRole('radio')).toHaveLength(5);
});

it('finds a successor by name', async () => {
  await openSettings('admin', 40);
  fillDeletionSheet('');

  fireEvent.changeText(screen.getByLabelText('Search 40 members'), '37');

  expect(screen.getByRole('radio', {name: /Player 37/})).toBeOnTheScreen();
});
