import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildSetlist, buildSong, buildSongItem} from '../../../dev/testing/setlistFixtures';
import {startOfflineBand} from '../../../dev/testing/testCore';

async function openBuilder() {
  const app = await startOfflineBand({
    songs: [buildSong('Opener'), buildSong('Untimed', {durationSec: undefined})],
    setlists: [buildSetlist(['Opener', 'Untimed', 'deleted'].map(id => buildSongItem(id)))],
  });
  await renderApp(app);
  await userEvent.press(screen.getByRole('tab', {name: 'Setlists'}));
  await userEvent.press(await screen.findByRole('button', {name: /^Friday/}));
  return app;
}

async function openGigMode() {
  const app = await openBuilder();
  await userEvent.press(screen.getByRole('button', {name: 'Start live gig mode'}));
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('builder', () => {
  it('moves a row through its screen reader action', async () => {
    await openBuilder();

    fireEvent(screen.getByRole('button', {name: /^1. Opener/}), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveDown'},
    });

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

describe('live gig mode', () => {
  it('keeps the screen awake until it closes', async () => {
    const {device} = await openGigMode();
    expect(device.keepAwake.isActive()).toBe(true);

    await userEvent.press(screen.getByRole('button', {name: 'Leave live gig mode'}));

    expect(device.keepAwake.isActive()).toBe(false);
  });

  it('changes song by pedal when the chart fits the screen', async () => {
    const {device} = await openGigMode();

    act(() => device.keyEvents.pressKey('ArrowRight'));

    expect(screen.getByRole('heading', {name: 'Untimed'})).toBeOnTheScreen();
  });

  it('applies a tapped tempo to the flash and not to the song', async () => {
    const {store} = await openGigMode();
    const {resources} = store.getState();
    const startMs = Date.now();

    for (const offsetMs of [0, 600, 1200]) {
      jest.spyOn(Date, 'now').mockReturnValue(startMs + offsetMs);
      fireEvent(screen.getByRole('button', {name: /^Tap tempo/}), 'pressIn');
    }

    expect(screen.getByRole('button', {name: 'Tap tempo, 100 BPM'})).toBeOnTheScreen();
    expect(store.getState().resources).toBe(resources);
  });
});
