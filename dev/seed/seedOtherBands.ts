import {addMember} from './ApiClient';
import type {SeedStep} from './types';

export const seedOtherBands: SeedStep = async ({users: {nia, priya, jonas}}) => {
  const band = await priya.call('createBand', {
    createBandRequest: {name: 'Sunday Biscuit Club', genre: 'Soul covers', currency: 'GBP'},
  });
  await addMember(band.id, priya, nia);
  await addMember(band.id, priya, jonas);
};
