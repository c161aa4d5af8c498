import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {keyEvents} from './keyEvents';

jest.mock('react-native-external-keyboard', () => ({KeyboardExtendedBaseView: 'KeyboardView'}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 78, ['PageDown']],
  ['ios', 82, ['ArrowUp']],
  ['ios', 20, []],
  ['android', 93, ['PageDown']],
  ['android', 21, ['ArrowLeft']],
  ['android', 78, []],
] as const)('on %s reports key code %i as %j', (platform, keyCode, expectedKeys) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const keys: string[] = [];
  render(
    <keyEvents.KeyListenerView onKeyPress={key => keys.push(key)}>
      <Text>Chart</Text>
    </keyEvents.KeyListenerView>,
  );

  fireEvent(screen.getByText('Chart'), 'keyDownPress', {nativeEvent: {keyCode}});

  expect(keys).toEqual(expectedKeys);
});
