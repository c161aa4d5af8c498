import {act, render, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {showToast} from '../../hooks';
import '../../locales/i18n';
import {getTheme, ThemeContext} from '../../theme';
import {BottomSheet} from '../layout/BottomSheet';
import {Toasts} from './Toasts';

const createApp = ({isSheetOpen}: {isSheetOpen: boolean}) => (
  <ThemeContext value={getTheme('backline', 'light')}>
    <BottomSheet title="Options" isOpen={isSheetOpen} onClose={jest.fn()}>
      {null}
    </BottomSheet>
    <Toasts />
  </ThemeContext>
);

beforeEach(() => jest.useFakeTimers());

it('shows a toast inside an open sheet after an earlier toast has expired behind it', () => {
  render(createApp({isSheetOpen: false}));
  act(() => showToast('Copied'));
  screen.rerender(createApp({isSheetOpen: true}));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast('Not saved', 'error'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

it('keeps showing a toast after its sheet closes', () => {
  render(createApp({isSheetOpen: true}));
  act(() => showToast('Saved'));

  screen.rerender(createApp({isSheetOpen: false}));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
