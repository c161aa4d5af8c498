import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {buildChanges, startOfflineBand} from '../../../dev/testing/testCore';
import {updateEvent} from './eventThunks';

async function renameOverNewerVersion(title: string, storedTitle: string) {
  const event = buildEvent();
  const {store, device} = await startOfflineBand({events: [event]});
  const events = [buildEvent({title: storedTitle, version: 2})];
  mockFetch(route =>
    route.startsWith('PUT')
      ? buildRefusal(409, 'version_conflict')
      : {body: buildChanges({version: 2, resources: {events}})},
  );
  connectWithoutSocket(device);
  return store.dispatch(updateEvent(event, {...event, title}, 'single'));
}

describe('updateEvent after a 409', () => {
  it('rejects when the stored event differs from the request', async () => {
    await expect(renameOverNewerVersion('Mine', 'Theirs')).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('resolves when an earlier attempt stored the request', async () => {
    await expect(renameOverNewerVersion('Mine', 'Mine')).resolves.toBeUndefined();
  });
});
