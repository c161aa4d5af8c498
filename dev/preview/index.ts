import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {bandOpened} from '../../src/core/bands/bandsSlice';
import type {Core} from '../../src/core/createCore';
import {startSession} from '../../src/core/session/sessionThunks';
import {registerApp} from '../../src/registerApp';
import type {AuthResult} from '../../src/services/api';
import type {FakeNotifications} from '../fakes/fakeNotifications';
import {browserDevice} from './browserDevice';
import {browserNotifications} from './browserNotifications';

declare global {
  interface Window {
    /** Lets browser tests skip the sign-in screen, wait for storage and read notifications. */
    gigbag: {
      core: Core;
      notifications: FakeNotifications;
      signIn(auth: AuthResult, bandId?: string): Promise<void>;
    };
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
  notifications: browserNotifications,
  async signIn(auth, bandId = '') {
    await core.ready;
    await core.store.dispatch(startSession(auth));
    core.store.dispatch(bandOpened(bandId));
  },
};

AppRegistry.runApplication(appName, {rootTag});
