import {appearance} from './appearance';
import {appLifecycle} from './appLifecycle';
import {assets} from './assets';
import {backgroundSync} from './backgroundSync';
import {cacheStorage} from './cacheStorage';
import {calendar} from './calendar';
import {clipboard} from './clipboard';
import {datePicker} from './datePicker';
import {filePicker} from './filePicker';
import {fileTransfer} from './fileTransfer';
import {fileViewer} from './fileViewer';
import {keepAwake} from './keepAwake';
import {keyEvents} from './keyEvents';
import {locale} from './locale';
import {network} from './network';
import {notifications} from './notifications';
import {photoPicker} from './photoPicker';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import type {Device} from './types';

export const nativeDevice: Device = {
  appearance,
  appLifecycle,
  assets,
  backgroundSync,
  cacheStorage,
  calendar,
  clipboard,
  datePicker,
  filePicker,
  fileTransfer,
  fileViewer,
  keepAwake,
  keyEvents,
  locale,
  network,
  notifications,
  photoPicker,
  secureStorage,
  sharing,
};
