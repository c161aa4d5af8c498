import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {bandOpened} from '../../src/core/bands/bandsSlice';
import type {Core} from '../../src/core/createCore';
import {startSession} from '../../src/core/session/sessionThunks';
import {registerApp} from '../../src/registerApp';
import type {AuthResult} from '../../src/services/api';
import {browserDevice} from './browserDevice';

declare global {
  interface Window {
    /** Lets browser tests skip the sign-in screen and wait for storage. */
    gigbag: {core: Core; signIn(auth: AuthResult, bandId?: string): Promise<void>};
  }
}

const rootTag = document.getElementById('root');
const core = registerApp({
  device: browserDevice,
  defaultServerUrl: rootTag?.dataset.serverUrl ?? '',
  allowsInsecureHttp: true,
});

window.gigbag = {
  core,
  async signIn(auth, bandId = '') {
    await core.ready;
    await core.store.dispatch(startSession(auth));
    core.store.dispatch(bandOpened(bandId));
  },
};

AppRegistry.runApplication(appName, {rootTag});
