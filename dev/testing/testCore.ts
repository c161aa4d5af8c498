import {bandOpened} from '../../src/core/bands/bandsSlice';
import {createCore} from '../../src/core/createCore';
import type {Core} from '../../src/core/createCore';
import {bandSynced} from '../../src/core/resources/resourcesSlice';
import {startSession} from '../../src/core/session/sessionThunks';
import type {Band, ChangedResources, Changes, Member, User} from '../../src/services/api';
import {createFakeDevice} from '../fakes/createFakeDevice';
import type {FakeDevice} from '../fakes/createFakeDevice';

const createdAt = '2027-01-01T12:00:00Z';

export const testUser: User = {
  id: 'user-1',
  email: 'ada@example.com',
  displayName: 'Ada Lane',
  instruments: [],
  bio: '',
  themeId: 'backline',
  darkMode: 'system',
  isEmailVerified: true,
  hasPassword: true,
  createdAt,
};

export const testBand: Band = {
  id: 'band-1',
  name: 'Test Band',
  currency: 'GBP',
  createdBy: testUser.id,
  createdAt,
  version: 1,
};

export function buildMember(userId: string, overrides: Partial<Member> = {}): Member {
  return {
    id: userId,
    userId,
    bandId: testBand.id,
    role: 'member',
    status: 'active',
    joinedAt: createdAt,
    displayName: userId,
    instruments: [],
    bio: '',
    version: 1,
    ...overrides,
  };
}

export function buildChanges(overrides: Partial<Changes> = {}): Changes {
  const {version = 1} = overrides;
  return {
    cursor: `epoch.${version}`,
    version,
    hasMore: false,
    resources: {},
    deletions: [],
    channels: [],
    lastNotificationVersion: 0,
    ...overrides,
  };
}

const runningCores: Core[] = [];
afterEach(() => runningCores.splice(0).forEach(core => core.stop()));

/** Starts a core that stops when the test ends. Starting another on the same device is an app restart. */
export async function startCore(device: FakeDevice, serverUrl = 'http://localhost'): Promise<Core> {
  const core = createCore({device, defaultServerUrl: serverUrl, allowsInsecureHttp: true});
  runningCores.push(core);
  await core.ready;
  return core;
}

/** Starts a core without a network, in which testUser is the admin of testBand and resources are synced. */
export async function startOfflineBand(
  resources: ChangedResources = {},
  device = createFakeDevice(),
): Promise<Core & {device: FakeDevice}> {
  device.network.setHasNetwork(false);
  const core = await startCore(device);
  await core.store.dispatch(startSession({token: 'token-1', user: testUser}));
  const members = [buildMember(testUser.id, {role: 'admin', displayName: testUser.displayName})];
  const page = buildChanges({resources: {bands: [testBand], members, ...resources}});
  core.store.dispatch(bandSynced({bandId: testBand.id, pages: [page], isReplacement: true}));
  core.store.dispatch(bandOpened(testBand.id));
  return {...core, device};
}
