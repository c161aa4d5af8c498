import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildSetlist, buildSong, buildSongItem} from '../../../dev/testing/setlistFixtures';
import {startOfflineBand} from '../../../dev/testing/testCore';
import {waitForLibraryTimers} from '../../../dev/testing/waitForLibraryTimers';

async function openBuilder() {
  const app = await startOfflineBand({
    songs: [buildSong('Opener'), buildSong('Untimed', {durationSec: undefined})],
    setlists: [buildSetlist(['Opener', 'Untimed', 'deleted'].map(id => buildSongItem(id)))],
  });
  await renderApp(app);
  await userEvent.press(screen.getByRole('tab', {name: 'Setlists'}));
  await userEvent.press(await screen.findByRole('button', {name: /^Friday/}));
  await waitForLibraryTimers();
}

describe('builder', () => {
  it('moves a row through its screen reader action', async () => {
    await openBuilder();

    fireEvent(screen.getByRole('button', {name: /^1. Opener/}), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveDown'},
    });
    await waitForLibraryTimers();

    expect(screen.getByRole('button', {name: /^2. Opener/})).toBeOnTheScreen();
  });

  it('says that the total lacks a duration', async () => {
    await openBuilder();

    expect(screen.getByText(/^1 row has no length/)).toBeOnTheScreen();
  });

  it('shows a deleted song as removed', async () => {
    await openBuilder();

    expect(screen.getByRole('button', {name: '3. Removed song'})).toBeOnTheScreen();
  });
});
