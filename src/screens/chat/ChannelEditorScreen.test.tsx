import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {startOfflineBand} from '../../../dev/testing/testCore';

async function openEditor() {
  await renderApp(await startOfflineBand());
  fireEvent.press(screen.getByRole('tab', {name: 'Chat'}));
  fireEvent.press(await screen.findByRole('button', {name: 'New conversation'}));
  const action = await screen.findByRole('button', {name: /^New channel/});
  fireEvent.press(action);
  // On iOS, a sheet runs its action after the native dismissal.
  fireEvent(action, 'dismiss');
  await screen.findByLabelText('Channel name');
}

const closeEditor = () => fireEvent.press(screen.getAllByRole('button', {name: 'Close'}).at(-1));

it('asks before it discards a typed name', async () => {
  await openEditor();
  await userEvent.type(screen.getByLabelText('Channel name'), 'gear');

  closeEditor();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without asking when nothing is typed', async () => {
  await openEditor();

  closeEditor();

  await waitFor(() => expect(screen.queryByLabelText('Channel name')).toBeNull());
});
