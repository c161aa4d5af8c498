import {randomUUID} from 'node:crypto';
import type {SetlistItemInput} from '../../src/services/api';
import type {SeedStep} from './types';

export const seedSetlists: SeedStep = async ({bandId, users: {nia, theo}}) => {
  const {items: songs} = await nia.call('listSongs', {bandId});
  const toItem = (title: string, details: Partial<SetlistItemInput> = {}): SetlistItemInput => ({
    type: 'song',
    songId: songs.find(song => song.title === title)?.id,
    ...details,
  });
  const toItems = (startIndex: number, songCount: number) =>
    songs.slice(startIndex, startIndex + songCount).map(song => toItem(song.title));
  const itemsByName: Record<string, SetlistItemInput[]> = {
    'Old Tram Shed': [...toItems(0, 6), {type: 'break', durationSec: 900}, ...toItems(6, 6)],
    'Festival short set': toItems(12, 7),
    'New songs': ['Glasshouse Hours', 'Night Bakery', 'Driftwood Choir'].map(title =>
      toItem(title),
    ),
    'Copper Room set': [
      toItem('Low Tide Radio'),
      toItem('Paper Satellites'),
      toItem('Salt on the Wire'),
      toItem('Last Bus to Anywhere'),
      {type: 'break', durationSec: 600},
      toItem('Kerosene Waltz', {note: 'Theo counts in'}),
      toItem('Borrowed Weather', {key: 'D'}),
      ...['Glasshouse Hours', 'Ferry Lights', 'Moth to the Marquee', 'Copper Room Stomp'].map(
        title => toItem(title),
      ),
    ],
  };
  for (const [name, items] of Object.entries(itemsByName)) {
    await theo.call('createSetlist', {
      bandId,
      createSetlistRequest: {id: randomUUID(), name, items},
    });
  }
};
