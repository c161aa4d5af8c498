import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import {enqueueItem} from '../../core/outbox/outboxThunks';
import type {Role} from '../../services/api';

async function openSettings(role: Role) {
  const otherRole = role === 'admin' ? 'member' : 'admin';
  const members = [buildMember(testUser.id, {role}), buildMember('Ben', {role: otherRole})];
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
