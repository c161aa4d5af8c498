import {waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createFakePushService} from '../../../dev/fakes/fakePushService';
import {buildEvent as buildGig} from '../../../dev/testing/calendarFixtures';
import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {mockFetch} from '../../../dev/testing/mockFetch';
import {
  buildChanges,
  startCore,
  startOfflineBand,
  testBand,
  testUser,
} from '../../../dev/testing/testCore';
import {frameReceived} from '../connection/connectionSlice';
import {bandDropped, recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {clearSession} from '../session/sessionThunks';
import {showNotification} from './notificationThunks';
import {reminderLeadChanged} from './notificationsSlice';

const HOUR_MS = 3_600_000;
const bandId = testBand.id;
const announcement = {
  id: 'n1',
  bandId,
  userId: testUser.id,
  kind: 'announcement',
  actorId: 'user-2',
  subjectId: 'a1',
  text: 'Load-in at six',
};
const waitForListeners = () => new Promise(resolve => setTimeout(resolve));
const listBodies = device => device.notifications.displayed.map(({body}) => body);

function serveAnnouncement() {
  mockFetch(route => {
    if (route.includes('/changes')) {
      return {body: buildChanges({version: 2, lastNotificationVersion: 2})};
    }
    return {body: {items: route.includes('/notifications') ? [announcement] : [testBand]}};
  });
}

describe('delivery', () => {
  it('raises a notification from background sync once, also after a restart', async () => {
    const {device, stop} = await startOfflineBand();
    serveAnnouncement();
    connectWithoutSocket(device);
    await device.backgroundSync.runTask();
    stop();
    await startCore(device);

    await device.backgroundSync.runTask();

    expect(listBodies(device)).toEqual(['Load-in at six']);
  });

  it('shows a notification once when it arrives by push and by pull', async () => {
    const pushService = createFakePushService();
    const {device} = await startOfflineBand({}, {...createFakeDevice(), pushService});
    serveAnnouncement();
    connectWithoutSocket(device);

    pushService.emitMessage(announcement);
    await device.backgroundSync.runTask();

    expect(listBodies(device)).toEqual(['Load-in at six']);
  });

  it('drops a push for another user', async () => {
    const {device, store} = await startOfflineBand();

    await store.dispatch(showNotification({...announcement, userId: 'user-2'}));

    expect(listBodies(device)).toEqual([]);
  });

  it.each([
    ['sign-out', clearSession()],
    ['losing the band', bandDropped({bandId})],
  ])('removes displayed notifications after %s', async (_name, action) => {
    const {device, store} = await startOfflineBand();
    await store.dispatch(showNotification(announcement));

    await store.dispatch(action);
    await waitForListeners();

    expect(listBodies(device)).toEqual([]);
  });
});

describe('a notification.new frame', () => {
  /** Resolves once notification is displayed. The server has moved the cached gig to another venue. */
  async function receiveFrame(notification) {
    const gig = buildGig({id: 'e1', venue: 'Old Tram Shed', version: 1});
    const {device, store} = await startOfflineBand({events: [gig]});
    const resources = {events: [{...gig, venue: 'The Copper Room', version: 2}]};
    const routes = [];
    mockFetch(route => {
      routes.push(route);
      return route.includes('/changes')
        ? {body: buildChanges({version: 2, lastNotificationVersion: 2, resources})}
        : {body: {items: [notification]}};
    });
    connectWithoutSocket(device);

    store.dispatch(frameReceived({type: 'notification.new', payload: {bandId, version: 2}}));
    await waitFor(() => expect(listBodies(device)).toHaveLength(1));
    return {routes, body: listBodies(device)[0]};
  }

  it('fetches only the notifications for a mention', async () => {
    const {routes} = await receiveFrame({...announcement, kind: 'mention'});

    expect(routes).toEqual(['GET /bands/band-1/notifications?afterVersion=1']);
  });

  it('describes a changed event with its new values', async () => {
    const {body} = await receiveFrame({...announcement, kind: 'event_changed', subjectId: 'e1'});

    expect(body).toContain('The Copper Room');
  });
});

describe('reminders', () => {
  const startMs = Date.now() + 48 * HOUR_MS;
  const buildEvent = (eventStartMs, overrides) => ({
    id: 'e1',
    bandId,
    title: 'Fair',
    status: 'confirmed',
    start: new Date(eventStartMs).toISOString(),
    end: new Date(eventStartMs + HOUR_MS).toISOString(),
    timeZone: 'UTC',
    version: 1,
    ...overrides,
  });
  const saveRecord = (resourceType, record) =>
    recordsSaved({bandId, resourceType, records: [{...record, version: 2}]});

  it.each([
    [
      'an edit of the time',
      saveRecord('events', buildEvent(startMs + HOUR_MS)),
      [startMs - 2 * HOUR_MS],
    ],
    ['another lead time', reminderLeadChanged(60), [startMs - HOUR_MS]],
    [
      'an answer of going',
      saveRecord('rsvps', {id: 'r1', eventId: 'e1', userId: testUser.id, answer: 'going'}),
      [startMs - 3 * HOUR_MS],
    ],
    [
      'an answer of no',
      saveRecord('rsvps', {id: 'r1', eventId: 'e1', userId: testUser.id, answer: 'no'}),
      [],
    ],
    ['a cancellation', saveRecord('events', buildEvent(startMs, {status: 'cancelled'})), []],
    [
      'a deletion',
      recordsDeleted({bandId, deletions: [{resourceType: 'events', id: 'e1', version: 2}]}),
      [],
    ],
    ['sign-out', clearSession(), []],
  ])('follow %s', async (_name, action, expectedTimes) => {
    const {device, store} = await startOfflineBand({events: [buildEvent(startMs)]});
    await waitForListeners();

    await store.dispatch(action);
    await waitForListeners();

    expect(device.notifications.scheduled.map(({timeMs}) => timeMs)).toEqual(expectedTimes);
  });
});
