import {connectWithoutSocket} from '../../../dev/testing/connectWithoutSocket';
import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {startOfflineBand, testBand} from '../../../dev/testing/testCore';
import type {PracticeLogFields} from '../../services/api';
import {selectOutboxItems} from '../outbox/outboxSlice';
import {drainOutbox} from '../outbox/outboxThunks';
import {selectPracticeRows} from './practiceSelectors';
import {addPracticeLog, deletePracticeLog, updatePracticeLog} from './practiceThunks';

const log = {id: 'log-1', bandId: testBand.id, date: '2027-01-01', minutes: 30};
const editedFields = {date: log.date, minutes: 45};

async function queueLog() {
  const {store, device} = await startOfflineBand();
  await store.dispatch(addPracticeLog(log));
  function sendOutbox() {
    connectWithoutSocket(device);
    return store.dispatch(drainOutbox());
  }
  return {store, sendOutbox};
}

/** Serves one log as the server does: a repeated create changes nothing. */
function serveLog(storedLog?: PracticeLogFields, onCreate?: () => unknown) {
  const server = {storedLog};
  mockFetch(async (route, body) => {
    if (route.startsWith('POST')) {
      await (server.storedLog ?? onCreate?.());
      server.storedLog ??= body as PracticeLogFields;
    } else if (route.startsWith('PUT') && server.storedLog) {
      server.storedLog = body as PracticeLogFields;
    } else if (route.startsWith('DELETE') && server.storedLog) {
      server.storedLog = undefined;
      return {body: {resourceType: 'practiceLogs', id: log.id, version: 3}};
    } else {
      return buildRefusal(404, 'not_found');
    }
    return {body: {...log, ...server.storedLog, version: 2}};
  });
  return server;
}

describe('editing a queued log', () => {
  it('shows the edit while offline', async () => {
    const {store} = await queueLog();
    serveLog();

    await store.dispatch(updatePracticeLog(log, editedFields));

    expect(selectPracticeRows(store.getState())).toMatchObject([{minutes: 45}]);
  });

  it('replaces the values that an attempt with a lost response stored', async () => {
    const {store, sendOutbox} = await queueLog();
    await store.dispatch(updatePracticeLog(log, editedFields));
    const server = serveLog(log);

    await sendOutbox();

    expect(server.storedLog?.minutes).toBe(45);
  });

  it('sends an edit made during the request', async () => {
    const {store, sendOutbox} = await queueLog();
    const server = serveLog(undefined, () => store.dispatch(updatePracticeLog(log, editedFields)));

    await sendOutbox();

    expect(server.storedLog?.minutes).toBe(45);
  });
});

describe('deleting a queued log', () => {
  it('hides the log while offline', async () => {
    const {store} = await queueLog();
    serveLog();

    await store.dispatch(deletePracticeLog(log));

    expect(selectPracticeRows(store.getState())).toEqual([]);
  });

  it('deletes the log that an attempt with a lost response stored', async () => {
    const {store, sendOutbox} = await queueLog();
    await store.dispatch(deletePracticeLog(log));
    const server = serveLog(log);

    await sendOutbox();

    expect(server.storedLog).toBeUndefined();
  });

  it('empties the outbox when the server never had the log', async () => {
    const {store, sendOutbox} = await queueLog();
    await store.dispatch(deletePracticeLog(log));
    serveLog();

    await sendOutbox();

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });
});
