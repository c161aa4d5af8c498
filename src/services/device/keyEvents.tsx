import {Platform} from 'react-native';
import {KeyboardExtendedBaseView} from 'react-native-external-keyboard';
import type {KeyEvents, KeyListenerViewProps, NavigationKey} from './types';

type KeysByCode = Partial<Record<number, NavigationKey>>;

/** The KEYCODE constants of android.view.KeyEvent. */
const ANDROID_KEYS: KeysByCode = {
  19: 'ArrowUp',
  20: 'ArrowDown',
  21: 'ArrowLeft',
  22: 'ArrowRight',
  92: 'PageUp',
  93: 'PageDown',
};

/** UIKey.keyCode is the usage ID on the USB HID keyboard page. */
const IOS_KEYS: KeysByCode = {
  75: 'PageUp',
  78: 'PageDown',
  79: 'ArrowRight',
  80: 'ArrowLeft',
  81: 'ArrowDown',
  82: 'ArrowUp',
};

/** Sets no lockFocus: on Android the library drops a locked arrow key before it reports the press. */
function KeyListenerView({onKeyPress, ...viewProps}: KeyListenerViewProps) {
  return (
    <KeyboardExtendedBaseView
      {...viewProps}
      autoFocus
      haloEffect={false}
      defaultFocusHighlightEnabled={false}
      onKeyDownPress={({nativeEvent}) => {
        const key = (Platform.OS === 'ios' ? IOS_KEYS : ANDROID_KEYS)[nativeEvent.keyCode];
        if (key) {
          onKeyPress(key);
        }
      }}
    />
  );
}

export const keyEvents: KeyEvents = {KeyListenerView};
