import {filterSongsByKey, listSongKeys, searchSongs} from './songSearch';

const songs = [
  {title: 'Anchor', tags: [], lyrics: '{c: Chorus}\nA glass of a[G]nother tide, don’t go'},
  {title: 'Café Glasshouse', artist: 'Mötley Herons', tags: ['Ballad'], lyrics: ''},
  {title: '自転車', tags: [], lyrics: '大根が揺れる'},
];

describe('searchSongs', () => {
  it.each([
    ['ignores case and accents', 'CAFE', ['Café Glasshouse']],
    ['matches inside a title word', 'house', ['Café Glasshouse']],
    ['combines artist and tag', 'motley ballad', ['Café Glasshouse']],
    ['matches lyrics across a chord', 'another ti', ['Anchor']],
    ['ignores punctuation', "tide don't", ['Anchor']],
    ['ignores directives', 'chorus', []],
    ['matches Japanese lyrics', '根が', ['自転車']],
    ['lists title matches before lyric matches', 'glass', ['Café Glasshouse', 'Anchor']],
    ['returns every song for a blank query', ' ', ['Anchor', 'Café Glasshouse', '自転車']],
  ])('%s', (_, query, expectedTitles) => {
    const results = searchSongs(songs, query);

    expect(results.map(song => song.title)).toEqual(expectedTitles);
  });

  it('skips the lyrics when includesLyrics is false', () => {
    expect(searchSongs(songs, 'glass', {includesLyrics: false})).toEqual([songs[1]]);
  });

  it('forgets the earlier lyrics of an edited song', () => {
    searchSongs(songs, 'tide');

    expect(searchSongs([{...songs[0], lyrics: 'new words'}], 'tide')).toEqual([]);
  });
});

describe('the key filter', () => {
  const keyedSongs = [{key: 'A#'}, {key: 'Bb'}, {key: 'Bbm'}, {}];

  it('offers A# and Bb as one key', () => {
    expect(listSongKeys(keyedSongs)).toEqual(['Bb', 'Bbm']);
  });

  it('matches both spellings', () => {
    expect(filterSongsByKey(keyedSongs, 'Bb')).toEqual([{key: 'A#'}, {key: 'Bb'}]);
  });
});
