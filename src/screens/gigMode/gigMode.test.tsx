import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {times} from 'lodash';
import {BackHandler} from 'react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildSetlist, buildSong, buildSongItem} from '../../../dev/testing/setlistFixtures';
import {startOfflineBand} from '../../../dev/testing/testCore';
import {waitForLibraryTimers} from '../../../dev/testing/waitForLibraryTimers';
import {openGig} from '../../core/gigMode/gigThunks';

/** Starts the app during a show, so that it opens in gig mode. */
async function openGigMode(songs = [buildSong('Opener'), buildSong('Ballad')]) {
  const app = await startOfflineBand({
    songs,
    setlists: [buildSetlist(songs.map(song => buildSongItem(song.id)))],
  });
  app.store.dispatch(openGig('setlist'));
  await renderApp(app);
  await screen.findByRole('button', {name: 'Leave live gig mode'});
  await waitForLibraryTimers();
  return app;
}

/** Returns a function that presses Android's Back. Call it before the app renders. */
function mockBackButton(): () => void {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return () =>
    act(() => {
      const [, handleBackPress] = addEventListener.mock.calls[0];
      handleBackPress({type: 'hardwareBackPress', timeStamp: Date.now()});
    });
}

afterEach(() => jest.restoreAllMocks());

it('keeps the screen awake until it closes', async () => {
  const {device} = await openGigMode();
  expect(device.keepAwake.isActive()).toBe(true);

  await userEvent.press(screen.getByRole('button', {name: 'Leave live gig mode'}));

  expect(device.keepAwake.isActive()).toBe(false);
});

it('stays open after one press of Back', async () => {
  const pressBack = mockBackButton();
  await openGigMode();

  pressBack();

  expect(screen.getByRole('heading', {name: 'Opener'})).toBeOnTheScreen();
});

it('closes after two presses of Back', async () => {
  const pressBack = mockBackButton();
  await openGigMode();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  times(2, pressBack);

  expect(screen.queryByRole('heading', {name: 'Opener'})).not.toBeOnTheScreen();
});

it('changes song by pedal when the chart fits the screen', async () => {
  const {device} = await openGigMode();

  act(() => device.keyEvents.pressKey('ArrowRight'));

  expect(screen.getByRole('heading', {name: 'Ballad'})).toBeOnTheScreen();
});

it('shows the notes of a song with its chart', async () => {
  await openGigMode([buildSong('Opener', {notes: 'Drums count in'})]);

  expect(screen.getByText('Drums count in')).toBeOnTheScreen();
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
