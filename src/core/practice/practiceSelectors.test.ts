import {startOfflineBand, testBand, testUser} from '../../../dev/testing/testCore';
import {itemFailed} from '../outbox/outboxSlice';
import {selectPracticeRows, selectStreaks} from './practiceSelectors';
import {addPracticeLog} from './practiceThunks';

const today = '2026-03-09';
const queuedLog = {id: 'log-1', date: today, minutes: 30};

describe('selectStreaks', () => {
  it('counts a queued log', async () => {
    const {store} = await startOfflineBand();

    await store.dispatch(addPracticeLog(queuedLog));

    expect(selectStreaks(store.getState(), today).currentStreakDays).toBe(1);
  });

  it('excludes a log that the server refused', async () => {
    const {store} = await startOfflineBand();
    await store.dispatch(addPracticeLog(queuedLog));

    store.dispatch(itemFailed({id: queuedLog.id, errorCode: 'validation_failed'}));

    expect(selectStreaks(store.getState(), today).currentStreakDays).toBe(0);
  });
});

describe('selectPracticeRows', () => {
  it('lists a log once while it is both stored and queued', async () => {
    const storedLog = {
      ...queuedLog,
      bandId: testBand.id,
      userId: testUser.id,
      createdAt: testBand.createdAt,
      version: 1,
    };
    const {store} = await startOfflineBand({practiceLogs: [storedLog]});

    await store.dispatch(addPracticeLog(queuedLog));

    expect(selectPracticeRows(store.getState())).toEqual([storedLog]);
  });
});
