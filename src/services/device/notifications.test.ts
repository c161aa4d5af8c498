import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notifications} from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const target = {bandId: 'band', userId: 'user', subjectId: 'event', subjectType: 'event'};
const pressed = {data: {target: JSON.stringify(target)}};

afterEach(() => jest.restoreAllMocks());

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorizationStatus %i to %s', async (authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({authorizationStatus});

  expect(await notifications.requestPermission()).toBe(expected);
});

it.each([
  ['android', '&lt;b&gt;R&amp;B<br>night'],
  ['ios', '<b>R&B\nnight'],
])('keeps markup in a body as text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await notifications.display({
    id: '1',
    title: 'T',
    body: '<b>R&B\nnight',
    category: {id: 'c', name: 'C'},
    target,
  });

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({body: expectedBody}),
  );
});

it.each([
  ['reports a press', EventType.PRESS, [[target]]],
  ['ignores a dismissal', EventType.DISMISSED, []],
])('%s', async (_name, type, expectedCalls) => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  const listener = jest.fn();
  notifications.onPress(listener);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({type, detail: {notification: pressed}});

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('reports the press that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({notification: pressed});

  expect(await new Promise(resolve => notifications.onPress(resolve))).toEqual(target);
});

it('ignores the event that repeats the press that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({notification: pressed});
  const listener = jest.fn();
  notifications.onPress(listener);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await notifee.getInitialNotification.mock.results.at(-1).value;

  await handleEvent({type: EventType.PRESS, detail: {notification: pressed}});

  expect(listener).toHaveBeenCalledTimes(1);
});
