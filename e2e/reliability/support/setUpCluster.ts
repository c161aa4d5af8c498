import {Cluster} from './Cluster';
import {startBand} from './Phone';
import type {Phone} from './Phone';

/** Runs one cluster for the tests of a file, and kills each test's phones after it. */
export function setUpCluster() {
  let cluster: Cluster;
  const phones: Phone[] = [];
  const killPhones = () => phones.splice(0).forEach(phone => phone.kill());

  beforeAll(async () => {
    cluster = await Cluster.create();
    await cluster.start();
  });
  afterEach(killPhones);
  afterAll(() => cluster.destroy());

  return {
    getCluster: () => cluster,
    killPhones,
    async startBand(memberCount: number): Promise<Phone[]> {
      const startedPhones = await startBand(cluster.serverUrl, memberCount);
      phones.push(...startedPhones);
      return startedPhones;
    },
  };
}
