import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {bandOpened} from '../../src/core/bands/bandsSlice';
import type {Core} from '../../src/core/createCore';
import {startSession} from '../../src/core/session/sessionThunks';
import {registerApp} from '../../src/registerApp';
import type {AuthResult} from '../../src/services/api';
import type {FakeNotifications} from '../fakes/fakeNotifications';
import {auditScreen} from './auditScreen';
import {browserDevice} from './browserDevice';
import {browserNotifications} from './browserNotifications';
import {setFontScale} from './fontScale';

declare global {
  interface Window {
    /** Lets browser tests skip the sign-in screen, wait for storage, read notifications and audit a screen. */
    gigbag: {
      core: Core;
      notifications: FakeNotifications;
      auditScreen: typeof auditScreen;
      setFontScale: typeof setFontScale;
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
  auditScreen,
  setFontScale,
  async signIn(auth, bandId = '') {
    await core.ready;
    await core.store.dispatch(startSession(auth));
    core.store.dispatch(bandOpened(bandId));
  },
};

AppRegistry.runApplication(appName, {rootTag});
