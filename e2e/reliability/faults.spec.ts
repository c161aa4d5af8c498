import {range, sumBy} from 'lodash';
import type {Cluster} from './support/Cluster';
import {expectConvergence, listStoredTexts} from './support/convergence';
import {OUTBOX_KINDS} from './support/Phone';
import type {Phone} from './support/Phone';
import {setUpCluster} from './support/setUpCluster';
import {waitUntilPasses} from './support/waitUntil';

const BAND_COUNT = 4;
const MEMBERS_PER_BAND = 5;
const WRITES_PER_PHONE = 5;

const faults: ((cluster: Cluster) => Promise<void> | void)[] = [
  cluster => cluster.restartNode(0, 'SIGKILL'),
  cluster => cluster.loadBalancer.cutConnections(),
  cluster => cluster.restartPostgres('SIGQUIT'),
  async cluster => {
    await Promise.all([cluster.restartNode(0, 'SIGKILL'), cluster.restartNode(1, 'SIGKILL')]);
  },
  cluster => cluster.restartPostgres('SIGINT'),
  cluster => cluster.loadBalancer.cutConnectionsAtResponse(),
  cluster => cluster.restartNode(1, 'SIGTERM'),
];

/** Each round is 100 writes and one fault. */
const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? faults.length);

const {getCluster, startBand} = setUpCluster();

const countUnsentItems = (phones: Phone[]) => sumBy(phones, phone => phone.outboxItems.length);

/** Injects fault when about a quarter of the round's writes are acknowledged, so that others are in flight. */
async function runRound(phones: Phone[], roundIndex: number): Promise<void> {
  const queueing = phones.flatMap((phone, phoneIndex) =>
    range(WRITES_PER_PHONE).map(index =>
      phone.queueItem(OUTBOX_KINDS[(roundIndex + phoneIndex + index) % OUTBOX_KINDS.length]),
    ),
  );
  const threshold = countUnsentItems(phones) - queueing.length / 4;
  await Promise.all(queueing);
  await waitUntilPasses(() => expect(countUnsentItems(phones)).toBeLessThanOrEqual(threshold));
  await faults[roundIndex % faults.length](getCluster());
  await waitUntilPasses(() =>
    expect(countUnsentItems(phones)).toBeLessThanOrEqual(queueing.length / 2),
  );
}

it(
  'stores every write once and in order, and converges, while nodes, PostgreSQL and connections fail',
  async () => {
    const phones = (
      await Promise.all(range(BAND_COUNT).map(() => startBand(MEMBERS_PER_BAND)))
    ).flat();

    for (const roundIndex of range(ROUND_COUNT)) {
      await runRound(phones, roundIndex);
    }

    await expectConvergence(phones);
    const storedTexts = await listStoredTexts(getCluster());
    phones.forEach(phone => expect(storedTexts[phone.client.user.id]).toEqual(phone.queuedTexts));
    expect(getCluster().findLogLines('"request failed"')).toEqual([]);
    const replayCount = getCluster()
      .findLogLines('"status":200')
      .filter(line => line.includes('"operation":"create')).length;
    process.stdout.write(
      `${sumBy(phones, phone => phone.queuedTexts.length)} writes, ${ROUND_COUNT} faults, ` +
        `${getCluster().findLogLines('"status":503').length} responses with 503, ${replayCount} REST writes resent after their commit\n`,
    );
  },
  (ROUND_COUNT + 10) * 60_000,
);
