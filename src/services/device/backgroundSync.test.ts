import BackgroundFetch from 'react-native-background-fetch';
import {backgroundSync} from './backgroundSync';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

it('finishes a task that rejects', async () => {
  backgroundSync.register(() => Promise.reject(new Error('failed')));
  const [, runTask] = BackgroundFetch.configure.mock.lastCall;

  await expect(runTask('failing')).rejects.toThrow('failed');

  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('failing');
});

it('finishes a timed-out headless task without running it', async () => {
  const task = jest.fn();
  backgroundSync.register(task);
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await runHeadlessTask({taskId: 'late', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('late');
});
