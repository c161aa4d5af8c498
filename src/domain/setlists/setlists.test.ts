import {
  buildBreakItem,
  buildSong,
  buildSongItem,
  indexSongs,
} from '../../../dev/testing/setlistFixtures';
import {buildOutline, findLinkedEvent, isSameContent, moveItem} from '.';

const songsById = indexSongs(
  buildSong('A', {durationSec: 100}),
  buildSong('B', {durationSec: 200}),
  buildSong('Untimed', {durationSec: undefined}),
);

describe('buildOutline', () => {
  const twoSetItems = [
    buildSongItem('A'),
    buildSongItem('B'),
    buildBreakItem('break', 600),
    buildSongItem('A', {id: 'repeat'}),
  ];

  it('numbers songs through all sets and skips breaks', () => {
    const {rows} = buildOutline(twoSetItems, songsById);

    expect(rows.map(row => row.type === 'song' && row.songNumber)).toEqual([1, 2, false, 3]);
  });

  it('counts a break in the total and in no set', () => {
    expect(buildOutline(twoSetItems, songsById)).toMatchObject({
      durationSec: 1000,
      breakDurationSec: 600,
      sets: [{durationSec: 300}, {durationSec: 100}],
    });
  });

  it('opens no empty set for leading, repeated or trailing breaks', () => {
    const items = [
      buildBreakItem('1'),
      buildBreakItem('2'),
      buildSongItem('A'),
      buildBreakItem('3'),
    ];

    expect(buildOutline(items, songsById).sets).toHaveLength(1);
  });

  it('counts rows without a duration', () => {
    const items = [buildSongItem('A'), buildSongItem('Untimed'), buildBreakItem('break')];

    expect(buildOutline(items, songsById)).toMatchObject({
      durationSec: 100,
      unknownDurationCount: 2,
    });
  });

  it('adds neither a duration nor an unknown duration for a deleted song', () => {
    expect(buildOutline([buildSongItem('deleted')], songsById)).toMatchObject({
      durationSec: 0,
      unknownDurationCount: 0,
    });
  });

  it('prefers the key of the item to the key of the song', () => {
    const items = [buildSongItem('A', {key: 'Bb'}), buildSongItem('B')];

    expect(buildOutline(items, songsById).rows).toMatchObject([{key: 'Bb'}, {key: 'G'}]);
  });
});

describe('moveItem', () => {
  it.each([
    [2, 0, 'cab'],
    [0, 1, 'bac'],
    [0, -1, 'abc'],
    [2, 3, 'abc'],
  ])('moves index %i to %i', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
  });
});

describe('isSameContent', () => {
  it('ignores position and empty values', () => {
    const storedItem = {...buildSongItem('A'), position: 0};
    const editedItem = buildSongItem('A', {note: '', key: undefined});

    expect(
      isSameContent({name: 'Set', items: [storedItem]}, {name: 'Set', items: [editedItem]}),
    ).toBe(true);
  });
});

describe('findLinkedEvent', () => {
  const buildEvent = (day: number) => ({
    setlistId: 'setlist',
    status: 'confirmed' as const,
    timeZone: 'UTC',
    start: `2027-03-${day}T20:00:00Z`,
    end: `2027-03-${day}T23:00:00Z`,
  });
  const events = [buildEvent(20), buildEvent(10), buildEvent(15)];

  it.each([
    ['the next event', '2027-03-12T00:00:00Z', 15],
    ['the event in progress', '2027-03-15T22:00:00Z', 15],
    ['the latest event when all have ended', '2027-04-01T00:00:00Z', 20],
  ])('returns %s', (_description, now, expectedDay) => {
    expect(findLinkedEvent('setlist', events, Date.parse(now))).toEqual(buildEvent(expectedDay));
  });

  it('ignores cancelled events and events of other setlists', () => {
    const otherEvents = [
      {...buildEvent(10), status: 'cancelled' as const},
      {...buildEvent(11), setlistId: 'other'},
    ];

    expect(findLinkedEvent('setlist', otherEvents, 0)).toBeUndefined();
  });
});
