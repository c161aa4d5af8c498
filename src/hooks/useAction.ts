import {useState} from 'react';
import Toast from 'react-native-toast-message';
import {getErrorText} from '../locales/i18n';

export function showToast(text: string): void {
  Toast.show({type: 'info', text1: text, visibilityTime: 2500});
}

export function showErrorToast(error: unknown): void {
  Toast.show({type: 'error', text1: getErrorText(error), visibilityTime: 5000});
}

export interface Action {
  /** Shows a rejection of action as a toast, and resolves with whether action succeeded. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
}

/** Tracks a one-tap write, such as a vote or a deletion. */
export function useAction(): Action {
  const [isRunning, setIsRunning] = useState(false);
  async function runAction(action: () => Promise<unknown>) {
    setIsRunning(true);
    try {
      await action();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      setIsRunning(false);
    }
  }
  return {runAction, isRunning};
}
