import {hasErrorCode} from '../../src/services/api';
import type {Role} from '../../src/services/api';
import {addMember, signUpUser} from './ApiClient';
import type {ApiClient} from './ApiClient';
import {seedSteps} from './seedSteps';
import type {DemoBand, DemoUserName} from './types';

export const DEMO_PASSWORD = 'harbour-moths';

interface DemoUser {
  email: string;
  displayName: string;
  role: Role;
  instruments: string[];
  bio: string;
}

export const demoUsers: Record<DemoUserName, DemoUser> = {
  nia: {
    email: 'nia@example.com',
    displayName: 'Nia Farrow',
    role: 'admin',
    instruments: ['Vocals', 'Guitar'],
    bio: 'Writes most of the words and loses all of the capos.',
  },
  theo: {
    email: 'theo@example.com',
    displayName: 'Theo Brandt',
    role: 'admin',
    instruments: ['Guitar'],
    bio: 'Books the gigs.',
  },
  priya: {
    email: 'priya@example.com',
    displayName: 'Priya Sandell',
    role: 'member',
    instruments: ['Keys', 'Backing vocals'],
    bio: 'Will add a harmony to anything.',
  },
  marta: {
    email: 'marta@example.com',
    displayName: 'Marta Quill',
    role: 'member',
    instruments: ['Drums'],
    bio: '',
  },
  jonas: {
    email: 'jonas@example.com',
    displayName: 'Jonas Weil',
    role: 'member',
    instruments: ['Bass', 'Double bass', 'Backing vocals'],
    bio: 'Ten years of soul and funk covers. Owns the van, and too many pedals.',
  },
};

async function signUpDemoUser(serverUrl: string, name: DemoUserName): Promise<ApiClient> {
  const {email, displayName, instruments, bio} = demoUsers[name];
  const client = await signUpUser(serverUrl, {email, displayName, password: DEMO_PASSWORD});
  return {...client, user: await client.call('updateMe', {updateMeRequest: {instruments, bio}})};
}

/** Creates the demo band through the public API. Resolves with undefined when the database already has it. */
export async function seedDemoBand(serverUrl: string): Promise<DemoBand | undefined> {
  let nia: ApiClient;
  try {
    nia = await signUpDemoUser(serverUrl, 'nia');
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) {
      return undefined;
    }
    throw error;
  }
  const {id: bandId} = await nia.call('createBand', {
    createBandRequest: {name: 'Harbour Moths', genre: 'Indie rock', currency: 'GBP'},
  });

  async function addDemoMember(name: DemoUserName): Promise<ApiClient> {
    const member = await signUpDemoUser(serverUrl, name);
    await addMember(bandId, nia, member);
    await nia.call('updateMember', {
      bandId,
      userId: member.user.id,
      updateMemberRequest: {role: demoUsers[name].role},
    });
    return member;
  }

  const users = {
    nia,
    theo: await addDemoMember('theo'),
    priya: await addDemoMember('priya'),
    marta: await addDemoMember('marta'),
    jonas: await addDemoMember('jonas'),
  };
  for (const seedStep of seedSteps) {
    await seedStep({bandId, users});
  }
  return {bandId, users};
}
