import {appLifecycle} from './appLifecycle';
import {cacheStorage} from './cacheStorage';
import {calendar} from './calendar';
import {clipboard} from './clipboard';
import {datePicker} from './datePicker';
import {filePicker} from './filePicker';
import {fileTransfer} from './fileTransfer';
import {fileViewer} from './fileViewer';
import {locale} from './locale';
import {network} from './network';
import {photoPicker} from './photoPicker';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import type {Device} from './types';

export const nativeDevice: Device = {
  appLifecycle,
  cacheStorage,
  calendar,
  clipboard,
  datePicker,
  filePicker,
  fileTransfer,
  fileViewer,
  locale,
  network,
  photoPicker,
  secureStorage,
  sharing,
};
