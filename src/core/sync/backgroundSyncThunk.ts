import {scheduleReminders} from '../notifications/reminderThunks';
import {drainOutbox} from '../outbox/outboxThunks';
import type {AppThunk} from '../types';
import {syncAllBands} from './syncThunks';

/** Resolves when the pulls and all that they trigger are stored, since the system then suspends the app. */
export const syncInBackground =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {tasks, flushStorage}) => {
    await Promise.all([dispatch(syncAllBands()), dispatch(drainOutbox())]);
    await dispatch(scheduleReminders());
    await tasks.waitUntilIdle();
    await flushStorage();
  };
