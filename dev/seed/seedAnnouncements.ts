import {randomUUID} from 'node:crypto';
import type {DemoUserName, SeedStep} from './types';

const demoAnnouncements: {author: DemoUserName; text: string; pinned: boolean}[] = [
  {
    author: 'theo',
    text: 'The rehearsal room has a new door code. Ask me or Nia, and please don’t write it on the door again.',
    pinned: false,
  },
  {
    author: 'nia',
    text: 'The Tram Shed wants us back in the autumn. Well played, everyone! Put your holidays in Availability so that we can give them dates.',
    pinned: false,
  },
  {
    author: 'theo',
    text: 'Load-in at the Copper Room moves to 18:00. Use the side door and bring a spare extension lead.',
    pinned: true,
  },
];

export const seedAnnouncements: SeedStep = async ({bandId, users}) => {
  for (const {author, ...fields} of demoAnnouncements) {
    await users[author].call('createAnnouncement', {
      bandId,
      createAnnouncementRequest: {id: randomUUID(), ...fields},
    });
  }
};
