import {randomUUID} from 'node:crypto';
import type {KittyEntryStatus} from '../../src/services/api';
import {getDateDaysAgo} from './getDateDaysAgo';
import type {DemoUserName, SeedStep} from './types';

/** An expense has a negative amountMinor. The status is confirmed unless set. */
type DemoEntry = [
  daysAgo: number,
  payer: DemoUserName,
  amountMinor: number,
  description: string,
  status?: KittyEntryStatus,
];

const GIG_TITLE = 'Old Tram Shed';

const demoEntries: DemoEntry[] = [
  [190, 'nia', 32000, 'Carried over from the biscuit tin'],
  [150, 'theo', 26000, 'Lock Keeper’s Arms fee'],
  [146, 'theo', -12000, 'Rehearsal room'],
  [121, 'nia', 38000, 'Harvest fair fee'],
  [117, 'jonas', -4850, 'Van fuel'],
  [112, 'theo', -12000, 'Rehearsal room'],
  [92, 'theo', 58000, 'Wedding at Pier Hall'],
  [88, 'marta', -21500, 'T-shirt printing'],
  [62, 'marta', 14000, 'T-shirt sales'],
  [58, 'priya', -9900, 'Keyboard stand'],
  [55, 'theo', -12000, 'Rehearsal room'],
  [33, 'nia', 33000, 'Student union fee'],
  [31, 'jonas', -3200, 'Van fuel'],
  [30, 'jonas', -3200, 'Van fuel (added twice)', 'rejected'],
  [6, 'theo', -6000, 'Rehearsal room'],
  [4, 'jonas', -3600, `Fuel to the ${GIG_TITLE}`],
  [4, 'nia', 35000, `${GIG_TITLE} fee`],
  [1, 'marta', 8500, 'T-shirt sales', 'pending'],
];

export const seedKitty: SeedStep = async ({bandId, users}) => {
  const {items: events} = await users.nia.call('listEvents', {bandId});
  const gigId = events.find(event => event.title === GIG_TITLE)?.id;

  for (const [daysAgo, payer, amountMinor, description, status = 'confirmed'] of demoEntries) {
    const entry = await users[payer].call('createKittyEntry', {
      bandId,
      createKittyEntryRequest: {
        id: randomUUID(),
        type: amountMinor > 0 ? 'income' : 'expense',
        amountMinor: Math.abs(amountMinor),
        description,
        date: getDateDaysAgo(daysAgo),
        payerId: users[payer].user.id,
        eventId: description.includes(GIG_TITLE) ? gigId : undefined,
      },
    });
    if (status !== 'pending' && status !== entry.status) {
      await users.theo.call('updateKittyEntry', {
        bandId,
        entryId: entry.id,
        updateKittyEntryRequest: {status},
      });
    }
  }

  await users.theo.call('splitKittyFee', {
    bandId,
    splitKittyFeeRequest: {
      id: randomUUID(),
      feeMinor: 25000,
      payeeIds: Object.values(users).map(client => client.user.id),
      description: 'Wedding at Pier Hall',
      date: getDateDaysAgo(90),
    },
  });
};
