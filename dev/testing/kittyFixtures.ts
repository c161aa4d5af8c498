import type {CreateKittyEntryRequest, KittyEntry} from '../../src/services/api';
import {testBand, testUser} from './testCore';

export const kittyEntryRequest: CreateKittyEntryRequest = {
  id: 'entry-1',
  type: 'income',
  amountMinor: 5000,
  description: 'Door money',
  date: '2026-03-06',
  payerId: testUser.id,
};

export function buildKittyEntry(overrides: Partial<KittyEntry> = {}): KittyEntry {
  return {
    ...kittyEntryRequest,
    bandId: testBand.id,
    status: 'confirmed',
    createdBy: testUser.id,
    createdAt: testBand.createdAt,
    version: 1,
    ...overrides,
  };
}
