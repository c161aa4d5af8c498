import 'react-native-get-random-values';
import {Platform} from 'react-native';
import {registerApp} from '../src/registerApp';
import {nativeDevice} from '../src/services/device/nativeDevice';

// The Android emulator reaches its host at 10.0.2.2. On a phone, enter the computer's address at sign-in.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

registerApp({
  device: nativeDevice,
  defaultServerUrl: `http://${host}:8080`,
  allowsInsecureHttp: true,
});
