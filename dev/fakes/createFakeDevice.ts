import type {PhotoPickResult} from '../../src/services/device/fileTypes';
import type {Device} from '../../src/services/device/types';
import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {FakeCalendar} from './FakeCalendar';
import {createFakeFileTransfer} from './fakeFileTransfer';
import {createFakeNetwork} from './fakeNetwork';
import {createFakeKeepAwake, createFakeKeyEvents} from './fakeStage';
import {createFakeBackgroundSync, createFakeNotifications} from './fakeNotifications';
import {createMemoryCacheStorage, createMemorySecureStorage} from './memoryStorage';

/** A Device for Node. Passing the same one to a second core is an app restart. */
export function createFakeDevice() {
  return {
    appearance: {setColorScheme: () => {}},
    appLifecycle: createFakeAppLifecycle(),
    assets: {readFont: async (_asset: number) => new Uint8Array()},
    backgroundSync: createFakeBackgroundSync(),
    cacheStorage: createMemoryCacheStorage(),
    calendar: new FakeCalendar(),
    clipboard: {copyText: () => {}},
    datePicker: {isInline: true, Picker: () => null},
    filePicker: {pickFiles: async () => [], readBytes: async () => new Uint8Array()},
    fileTransfer: createFakeFileTransfer(),
    fileViewer: {openFile: async () => true, saveFile: async () => true, shareFile: async () => {}},
    keepAwake: createFakeKeepAwake(),
    keyEvents: createFakeKeyEvents(),
    locale: {
      getLanguageTag: () => 'en-GB',
      getCurrency: () => 'GBP',
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    network: createFakeNetwork(),
    photoPicker: {pickPhoto: async (): Promise<PhotoPickResult> => ({status: 'cancelled'})},
    notifications: createFakeNotifications(),
    secureStorage: createMemorySecureStorage(),
    sharing: {shareText: async () => {}, shareBytes: async () => {}},
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
