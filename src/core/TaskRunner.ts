import {calculateBackoffMs} from '../domain/backoff';

interface TaskState {
  running?: Promise<void>;
  latestTask: Task;
  needsRerun: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Resolves with 'retry' to run again after a backoff delay. */
export type Task = () => Promise<'retry' | void>;

/** Runs background tasks, one at a time per key. */
export class TaskRunner {
  private readonly states = new Map<string, TaskState>();
  private isStopped = false;

  /**
   * Runs task now or, when key is running, once more afterwards. Either way, it resolves after
   * a run that started after this call.
   */
  run(key: string, task: Task): Promise<void> {
    const state = this.states.get(key) ?? {latestTask: task, needsRerun: false, failureCount: 0};
    this.states.set(key, state);
    state.needsRerun = true;
    state.latestTask = task;
    state.running ??= this.runUntilCurrent(key, state);
    return state.running;
  }

  /** Resolves when no task is running. It does not wait for retries. */
  async waitUntilIdle(): Promise<void> {
    const listRunning = () => [...this.states.values()].flatMap(state => state.running ?? []);
    while (listRunning().length > 0) {
      await Promise.allSettled(listRunning());
    }
  }

  /** Cancels the retries, and ignores later calls of run. */
  stop(): void {
    this.isStopped = true;
    this.states.forEach(state => clearTimeout(state.retryTimer));
  }

  private async runUntilCurrent(key: string, state: TaskState): Promise<void> {
    // Yielding first lets run store this promise, and merges the calls of one tick.
    await Promise.resolve();
    try {
      while (state.needsRerun && !this.isStopped) {
        state.needsRerun = false;
        clearTimeout(state.retryTimer);
        if ((await state.latestTask()) !== 'retry') {
          state.failureCount = 0;
        } else if (!this.isStopped) {
          state.retryTimer = setTimeout(
            () => this.run(key, state.latestTask),
            calculateBackoffMs(state.failureCount++),
          );
        }
      }
    } finally {
      state.running = undefined;
    }
  }
}
