import type {ComponentType} from 'react';
import type {ViewProps} from 'react-native';
import type {DeviceCalendar} from './calendarTypes';
import type {FileTransfer, FileViewer, PhotoPicker} from './fileTypes';
import type {BackgroundSync, Notifications, PushService} from './notificationTypes';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/** Android cannot read back a value over about 2 MB. */
export interface CacheStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Network {
  /** Calls listener with the current status, and then with each change. */
  subscribe(listener: (hasNetwork: boolean) => void): Unsubscribe;
  /** Equivalent to fetch for text bodies. The response may lack its headers. */
  sendRequest(request: Request): Promise<Response>;
  openWebSocket(url: string, token: string): WebSocket;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens the system's settings page of the app. */
  openSettings(): Promise<void>;
}

export interface Appearance {
  /** Sets the scheme of the system's own views inside the app, such as dialogs and the share sheet. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}

export interface Locale {
  /** A BCP 47 tag such as en-GB. */
  getLanguageTag(): string;
  /** An ISO 4217 code. */
  getCurrency(): string;
  /** An IANA name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Clipboard {
  copyText(text: string): void;
}

/** Both methods also resolve when the user closes the share sheet without sharing. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareBytes(file: {name: string; mime: string; bytes: Uint8Array}): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** null when the file's provider does not report it. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: {allowsMultiple: boolean}): Promise<PickedFile[]>;
  readBytes(file: PickedFile): Promise<Uint8Array>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, without a time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  isDark: boolean;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** An inline Picker goes into a sheet. Any other opens its own dialog when it mounts. */
  isInline: boolean;
  Picker: ComponentType<DatePickerProps>;
}

export interface Assets {
  /** Reads a TrueType file that the code imports. In a release build this needs no network. */
  readFont(asset: FontAsset): Promise<Uint8Array>;
}

/** Metro's asset ID of an imported font file. */
export type FontAsset = number;

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export type NavigationKey =
  'ArrowUp' | 'ArrowDown' | 'ArrowLeft' | 'ArrowRight' | 'PageUp' | 'PageDown';

export interface KeyListenerViewProps extends Pick<ViewProps, 'children' | 'style'> {
  onKeyPress(key: NavigationKey): void;
}

export interface KeyEvents {
  /** A View that takes the keyboard focus, and reports the keys of a hardware keyboard or pedal. */
  KeyListenerView: ComponentType<KeyListenerViewProps>;
}

/** The only way to native-only libraries. An entry point builds it and passes it in. */
export interface Device {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  assets: Assets;
  backgroundSync: BackgroundSync;
  cacheStorage: CacheStorage;
  calendar: DeviceCalendar;
  clipboard: Clipboard;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  fileViewer: FileViewer;
  keepAwake: KeepAwake;
  keyEvents: KeyEvents;
  locale: Locale;
  network: Network;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  /** Absent in a build without a push provider. */
  pushService?: PushService;
  secureStorage: SecureStorage;
  sharing: Sharing;
}
