import {act} from '@testing-library/react-native';

const TIMER_DELAY_MS = 200;

/** Runs, inside act, the short timers with which navigators and lists update their state after a render. */
export function waitForLibraryTimers(): Promise<void> {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, TIMER_DELAY_MS)));
}
