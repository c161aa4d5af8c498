import Toast from 'react-native-toast-message';
import {getErrorText} from '../locales/i18n';

const DURATIONS_MS = {info: 2500, error: 5000};

let lastToast: {type: keyof typeof DURATIONS_MS; text: string; expiresAt: number} | undefined;

/** Shows the last toast for the rest of its duration, in the topmost mounted Toasts. */
export function showLastToast(): void {
  if (lastToast && lastToast.expiresAt > Date.now()) {
    const {type, text, expiresAt} = lastToast;
    Toast.show({type, text1: text, visibilityTime: expiresAt - Date.now()});
  }
}

export function showToast(text: string, type: keyof typeof DURATIONS_MS = 'info'): void {
  lastToast = {type, text, expiresAt: Date.now() + DURATIONS_MS[type]};
  showLastToast();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}
