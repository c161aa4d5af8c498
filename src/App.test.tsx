import {screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../dev/testing/renderApp';
import {startOfflineBand} from '../dev/testing/testCore';

it('opens the cached band without a network', async () => {
  await renderApp(await startOfflineBand());

  expect(screen.getByRole('button', {name: 'Switch band, Test Band'})).toBeOnTheScreen();
});

it('selects the tab that the user presses', async () => {
  await renderApp(await startOfflineBand());

  await userEvent.press(screen.getByRole('tab', {name: 'More'}));

  expect(screen.getByRole('tab', {name: 'More'})).toBeSelected();
});
