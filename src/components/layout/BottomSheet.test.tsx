import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import '../../locales/i18n';
import {getTheme, ThemeContext} from '../../theme';
import {BottomSheet} from './BottomSheet';
import type {BottomSheetProps} from './BottomSheet';

const createSheet = (props: Partial<BottomSheetProps>) => (
  <ThemeContext value={getTheme('backline', 'light')}>
    <BottomSheet title="Options" isOpen onClose={jest.fn()} {...props}>
      {null}
    </BottomSheet>
  </ThemeContext>
);

function closeSheetOn(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  const onClosed = jest.fn();
  const {rerender} = render(createSheet({onClosed}));
  rerender(createSheet({onClosed, isOpen: false}));
  act(() => jest.advanceTimersByTime(1000));
  return onClosed;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it.each([
  [100, 1],
  [20, 0],
])('after a drag of %i points, calls onClose %i times', (distance, expectedCount) => {
  const onClose = jest.fn();
  render(createSheet({onClose}));

  fireEvent(screen.getByText('Options'), 'responderGrant', {nativeEvent: {pageY: 300}});
  fireEvent(screen.getByText('Options'), 'responderRelease', {
    nativeEvent: {pageY: 300 + distance},
  });

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

it("calls onClose on Android's back button", () => {
  const onClose = jest.fn();
  render(createSheet({onClose}));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClosed after the animation on Android', () => {
  expect(closeSheetOn('android')).toHaveBeenCalledTimes(1);
});

it('calls onClosed only after the native dismissal on iOS', () => {
  const onClosed = closeSheetOn('ios');
  expect(onClosed).not.toHaveBeenCalled();

  screen.UNSAFE_getByType(Modal).props.onDismiss();

  expect(onClosed).toHaveBeenCalledTimes(1);
});
