import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {locale} from '../../src/services/device/locale';
import type {Device} from '../../src/services/device/types';
import {browserCalendar} from './browserCalendar';
import {createFakeBackgroundSync} from '../fakes/fakeNotifications';
import {createFakePushService} from '../fakes/fakePushService';
import {browserNotifications} from './browserNotifications';
import {browserDatePicker} from './browserDatePicker';
import {browserFilePicker, browserSharing} from './browserFiles';
import {browserFileTransfer, browserFileViewer, browserPhotoPicker} from './browserFileTransfer';
import {browserAssets, browserKeepAwake, browserKeyEvents} from './browserStage';

/** Stand-ins built on browser APIs. The cache is AsyncStorage's own IndexedDB backend. */
export const browserDevice: Device = {
  appearance: {setColorScheme: () => {}},
  appLifecycle: {
    isInForeground: () => true,
    subscribe: () => () => {},
    openSettings: async () => console.info('A phone opens its settings here.'),
  },
  assets: browserAssets,
  backgroundSync: createFakeBackgroundSync(),
  cacheStorage: createAsyncStorage('gigbag'),
  calendar: browserCalendar,
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
  datePicker: browserDatePicker,
  filePicker: browserFilePicker,
  fileTransfer: browserFileTransfer,
  fileViewer: browserFileViewer,
  keepAwake: browserKeepAwake,
  keyEvents: browserKeyEvents,
  locale,
  network: {
    subscribe(listener) {
      const reportStatus = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', reportStatus, {signal: controller.signal});
      window.addEventListener('offline', reportStatus, {signal: controller.signal});
      reportStatus();
      return () => controller.abort();
    },
    sendRequest: request => fetch(request),
    openWebSocket: (url, token) => new WebSocket(url, ['bearer', token]),
  },
  photoPicker: browserPhotoPicker,
  notifications: browserNotifications,
  pushService: createFakePushService(),
  secureStorage: {
    getSecret: async key => localStorage.getItem(key),
    setSecret: async (key, value) => localStorage.setItem(key, value),
    removeSecret: async key => localStorage.removeItem(key),
  },
  sharing: browserSharing,
};
