import {randomUUID} from 'node:crypto';
import {mapValues} from 'lodash';
import {addMember, createApiClient, signUpUser} from '../../dev/seed/ApiClient';
import type {ApiClient} from '../../dev/seed/ApiClient';
import type {DemoBand} from '../../dev/seed/types';

export const TEST_PASSWORD = 'correct horse battery';

interface Services {
  serverUrl: string;
  previewUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  demoBand: DemoBand;
}

/** Returns what globalSetup started. */
export function getServices(): Services {
  return JSON.parse(process.env.E2E_SERVICES ?? '');
}

/** The seeded band. All tests share it, so they only read it. */
export function getDemoBand(): DemoBand {
  const {serverUrl, demoBand} = getServices();
  return {...demoBand, users: mapValues(demoBand.users, auth => createApiClient(serverUrl, auth))};
}

export function createUser(displayName: string): Promise<ApiClient> {
  return signUpUser(getServices().serverUrl, {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName,
  });
}

export interface TestBand {
  bandId: string;
  admin: ApiClient;
  member: ApiClient;
}

/** Creates "Test Band" (GBP) with the admin Ada Lane and the member Ben Ortiz. */
export async function createTestBand(): Promise<TestBand> {
  const [admin, member] = await Promise.all([createUser('Ada Lane'), createUser('Ben Ortiz')]);
  const {id: bandId} = await admin.call('createBand', {
    createBandRequest: {name: 'Test Band', currency: 'GBP'},
  });
  await addMember(bandId, admin, member);
  return {bandId, admin, member};
}
