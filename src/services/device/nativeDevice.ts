import {appLifecycle} from './appLifecycle';
import {cacheStorage} from './cacheStorage';
import {calendar} from './calendar';
import {clipboard} from './clipboard';
import {datePicker} from './datePicker';
import {filePicker} from './filePicker';
import {locale} from './locale';
import {network} from './network';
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
  locale,
  network,
  secureStorage,
  sharing,
};
