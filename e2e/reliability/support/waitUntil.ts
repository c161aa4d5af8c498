import {setTimeout as sleep} from 'node:timers/promises';

/** Longer than several of the app's longest backoff delays. */
const TIMEOUT_MS = 180_000;

/** Repeats check until it stops throwing, and throws its last error after timeoutMs. */
export async function waitUntilPasses(check: () => unknown, timeoutMs = TIMEOUT_MS): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await check();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
