import 'react-native-get-random-values';
import {serverUrl} from './app.json';
import {registerApp} from './src/registerApp';
import {nativeDevice} from './src/services/device/nativeDevice';

registerApp({device: nativeDevice, defaultServerUrl: serverUrl, allowsInsecureHttp: false});
