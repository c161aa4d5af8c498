import {AppState} from 'react-native';
import {appLifecycle} from './appLifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports state %s as isInForeground %s', (state, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('is not in the foreground after a headless start', () => {
  AppState.currentState = 'background';

  expect(appLifecycle.isInForeground()).toBe(false);
});
