import {addMember} from '../../dev/seed/ApiClient';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {createUser} from './services';
import type {TestBand} from './services';

const MEMBER_NAMES = ['Cleo Park', 'Dev Rao', 'Esme Holt', 'Finn Adair', 'Gus Okoro', 'Hana Sato'];

/** Adds six members to band, which is more than any inline list of members shows. */
export async function addSixMembers({bandId, admin}: TestBand): Promise<ApiClient[]> {
  const members = await Promise.all(MEMBER_NAMES.map(createUser));
  for (const member of members) {
    await addMember(bandId, admin, member);
  }
  return members;
}
