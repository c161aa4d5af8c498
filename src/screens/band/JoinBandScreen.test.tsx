import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {startOfflineBand, testBand} from '../../../dev/testing/testCore';
import {bandDropped} from '../../core/resources/resourcesSlice';
import {i18n} from '../../locales/i18n';

async function enterInviteCode(text: string) {
  const core = await startOfflineBand();
  core.store.dispatch(bandDropped({bandId: testBand.id}));
  await renderApp(core);
  fireEvent.press(screen.getByRole('button', {name: 'Join by invite code'}));
  const field = await screen.findByLabelText('Invite code');
  await act(async () => fireEvent.changeText(field, text));
}

it('takes the code from a pasted invitation', async () => {
  await enterInviteCode(i18n.t('band.inviteMessage', {name: 'Test Band', code: 'K7MQ 4XTR'}));

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ 4XTR');
});

it('asks before it discards a typed code', async () => {
  await enterInviteCode('K7MQ');

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
