import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundSync} from './notificationTypes';

/** The shortest interval that either system allows. Both may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundSync: BackgroundSync = {
  register(task) {
    const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string) => task().finally(() => finishTask(taskId));
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      finishTask,
    ).catch(() => {
      // It rejects when the user has turned background refresh off. The app then syncs only while it is open.
    });
  },
};
