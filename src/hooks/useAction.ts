import {useState} from 'react';
import {showErrorToast} from './toasts';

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
