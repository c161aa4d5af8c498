import {buildSong, buildSongItem, indexSongs} from '../../../dev/testing/setlistFixtures';
import {
  createSnapshot,
  getAdjacentPosition,
  getAutoScrollDistance,
  getAutoScrollStep,
  getFlashIntensity,
  getPageOffset,
  isSameSnapshot,
  remapPosition,
} from '.';

const buildItems = (ids: string) => [...ids].map(id => buildSongItem(id, {id}));

describe('getFlashIntensity', () => {
  it('is brightest on beat 10,000 at a tempo with a fractional beat length', () => {
    const beatTimeMs = (10_000 * 60_000) / 113;

    expect(getFlashIntensity(beatTimeMs + 1, 113)).toBeCloseTo(1, 1);
    expect(getFlashIntensity(beatTimeMs - 1, 113)).toBe(0);
  });
});

describe('getPageOffset', () => {
  it.each([
    [0, 1000, 1, 300],
    [500, 1000, 1, 600],
    [600, 1000, 1, null],
    [600, 1000, -1, 300],
    [0, 1000, -1, null],
    [0, 300, 1, null],
  ] as const)(
    'from offset %i of %i in direction %i returns %p',
    (offset, contentHeight, direction, expected) => {
      expect(getPageOffset({offset, contentHeight, viewportHeight: 400}, direction)).toBe(expected);
    },
  );
});

describe('getAutoScrollDistance', () => {
  const metrics = {offset: 0, viewportHeight: 400, contentHeight: 1400};

  it('holds still while the first lines are sung', () => {
    expect(getAutoScrollDistance(metrics, 100, 0, 10_000)).toBe(0);
  });

  it('reaches the last line shortly before the song ends', () => {
    expect(getAutoScrollDistance(metrics, 100, 0, 88_000)).toBeCloseTo(1000);
  });

  it('moves at once when the chart is already scrolled', () => {
    expect(getAutoScrollDistance({...metrics, offset: 200}, 100, 0, 1000)).toBeGreaterThan(0);
  });
});

describe('getAutoScrollStep', () => {
  it.each([
    ['a quarter of the viewport', 0, 100],
    ['the remaining distance near the end', 970, 30],
  ])('returns %s', (_description, offset, expected) => {
    expect(getAutoScrollStep({offset, viewportHeight: 400, contentHeight: 1400})).toBe(expected);
  });
});

describe('getAdjacentPosition', () => {
  it.each([
    [{itemId: 'a'}, 1, {itemId: 'b'}],
    [{itemId: 'a'}, -1, null],
    [{itemId: 'b'}, 1, null],
    [{itemId: 'a', requestedSongId: 'x'}, 1, {itemId: 'b'}],
    [{itemId: 'a', requestedSongId: 'x'}, -1, {itemId: 'a'}],
  ] as const)('from %j in direction %i returns %j', (position, direction, expected) => {
    expect(getAdjacentPosition(buildItems('ab'), position, direction)).toEqual(expected);
  });
});

describe('remapPosition', () => {
  it.each([
    ['bca', 'b'],
    ['ca', 'c'],
    ['ax', 'x'],
  ])('maps item b of abc into %s as %s', (newIds, expectedId) => {
    expect(remapPosition(buildItems('abc'), buildItems(newIds), {itemId: 'b'})).toEqual({
      itemId: expectedId,
    });
  });
});

describe('isSameSnapshot', () => {
  const content = {name: 'Set', items: buildItems('a')};
  const snapshot = createSnapshot(content, indexSongs(buildSong('a')));

  it.each([
    ['an edited song', indexSongs(buildSong('a', {version: 2})), false],
    ['a deleted song', indexSongs(), false],
    ['a new song outside the setlist', indexSongs(buildSong('a'), buildSong('b')), true],
  ])('after %s returns the expected result', (_description, songsById, expected) => {
    expect(isSameSnapshot(snapshot, createSnapshot(content, songsById))).toBe(expected);
  });
});
