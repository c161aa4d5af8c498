import fs from 'node:fs';
import path from 'node:path';
import omit from 'lodash/omit';
import {parseSongFile, readSongFile} from '.';
import expectedSongsByFile from '../../../fixtures/songs/expected.json';
import {extractChords} from '../chords';

const fixtureDirectory = path.join(__dirname, '../../../fixtures/songs');
const readText = (fileName: string, text: string) => readSongFile(fileName, Buffer.from(text));

it.each(Object.entries(expectedSongsByFile))(
  'parseSongFile reads %s',
  (fileName, expectedSongs) => {
    const songs = parseSongFile(fileName, fs.readFileSync(path.join(fixtureDirectory, fileName)));

    expect(songs.map(song => ({...song, chords: extractChords(song.lyrics)}))).toMatchObject(
      expectedSongs.map(song => omit(song, 'source')),
    );
  },
);

describe('a chart', () => {
  it.each([
    ['a chord above a space', 'G      C\nSing it loud', {lyrics: '[G]Sing it [C]loud'}],
    ['chords past the end of a line', 'G     C  D\nOh', {lyrics: '[G]Oh [C] [D]'}],
    ['tab characters', 'G\tC\nMorning light', {lyrics: '[G]Morning [C]light'}],
    ['no-break spaces', 'G\u00a0\u00a0C\nOh my', {lyrics: '[G]Oh [C]my'}],
    ['chords after a label', 'Intro: G - C x2', {lyrics: '[Intro]\n[G] - [C] x2'}],
    ['a remark among chords', 'G  (let ring)\nOh my', {lyrics: '[G]Oh [*(let ring)]my'}],
    ['a remark in asterisks', 'G  *riff*\nOh my', {lyrics: '[G]Oh [*(riff)]my'}],
    ['chords after a label without a colon', 'G\nOutro G C', {lyrics: '[G]\n[Outro]\n[G] [C]'}],
    ['a chord fingering', '{t:A}\nC x32010\nOh my', {lyrics: 'C x32010\nOh my'}],
    [
      'a tuning below the title',
      'Tide\nStandard tuning\n\nla',
      {artist: null, notes: 'Standard tuning'},
    ],
    ['a German sharp key', '{t:A}\n{key: fis-Moll}', {key: 'F#m'}],
    ['a German flat key', '{t:A}\n{key: Es-Dur}', {key: 'Eb'}],
    [
      'jazz spellings',
      'Cm/maj7 F^7 G7(b9/b13) DSus4',
      {lyrics: '[Cm/maj7] [F^7] [G7(b9/b13)] [DSus4]'},
    ],
    ['tab site markup', '[tab][ch]G[/ch]  [ch]C[/ch]\nOh my[/tab]', {lyrics: '[G]Oh [C]my'}],
    ['double spacing', 'G\n\nOne\n\nC\n\nTwo\n\nD\n\nSix', {lyrics: '[G]One\n[C]Two\n[D]Six'}],
    ['a code fence', '```\n{t: Fenced}\n[G]la\n```\n', {title: 'Fenced', lyrics: '[G]la'}],
    ['no title', '[G]la', {title: 'My Song', artist: null}],
    ['only lyrics', 'one\ntwo\nthree', {title: 'My Song', lyrics: 'one\ntwo\nthree'}],
    [
      'a title that is a section name',
      'Breakdown\nThe Gulls\nKey: A\n\nla',
      {title: 'Breakdown', artist: 'The Gulls'},
    ],
    [
      'a tab site heading',
      'Tide Chords by The Gulls\n\nG\nla',
      {title: 'Tide', artist: 'The Gulls'},
    ],
    [
      'several properties on a line',
      'Tide\n\nKey: G | Capo 2 | 96 bpm\n\nla',
      {key: 'G', tempo: 96, notes: 'Capo: 2'},
    ],
    [
      'both artist and subtitle',
      '{t:A}\n{st:Live}\n{artist:B}',
      {artist: 'B', notes: 'Subtitle: Live'},
    ],
    ['a space before the colon', '{title : Tide}', {title: 'Tide'}],
    ['a capo beside the key', 'Tide\nKey: A (capo 2)', {key: 'A', notes: 'Capo 2'}],
    ['a spaced heading', 'Tide\n\nGulls\n\nKey: G\n\nla\nla', {artist: 'Gulls', key: 'G'}],
    [
      'a labelled title and artist',
      'Title: Tide\nArtist: Gulls\nla',
      {artist: 'Gulls', lyrics: 'la'},
    ],
    ['keywords', 'Tide\nKeywords: Slow, Cover\n\nla', {tags: ['Slow', 'Cover']}],
  ])('with %s', (_, text, expectedSong) => {
    expect(readText('My_Song.txt', text).songs).toMatchObject([expectedSong]);
  });

  it.each(['{t:One}\n[G]la\n{t:Two}\n[C]la', 'Title: One\n\nla\n\nTitle: Two\n\nla'])(
    'starts a new song at the second title of %j',
    text => {
      const {songs} = readText('book.txt', text);

      expect(songs.map(song => song.title)).toEqual(['One', 'Two']);
    },
  );

  it('gives a directive above the second title to the second song', () => {
    const {songs} = readText('book.cho', '{a:Gulls}\n{t:One}\nla\n\n{a:Terns}\n{t:Two}\nla');

    expect(songs.map(song => song.artist)).toEqual(['Gulls', 'Terns']);
  });

  it('leaves out only the song whose lyrics pass the limit', () => {
    const contents = readText('book.cho', `{t:Long}\n${'la '.repeat(17000)}\n{ns}\n{t:Short}`);

    expect(contents).toMatchObject({
      songs: [{title: 'Short'}],
      problems: [{code: 'lyrics_too_long', title: 'Long'}],
    });
  });
});

describe('a spreadsheet', () => {
  it.each([
    ['a length saved as hours', 'Title,Length\nTide,3:45:00', {durationSec: 225}],
    ['a length saved as a time of day', 'Title,Length\nTide,12:03:45 AM', {durationSec: 225}],
    ['a length in minutes', 'Title,Length (min)\nTide,4', {durationSec: 240}],
    ['a decimal comma', 'Titel;BPM\nTide;119,6', {tempo: 120}],
    ['a separator hint', 'sep=;\nSong;Key\nTide;G', {key: 'G'}],
    ['row numbers and another column', '#,Song,Singer\n1,Tide,Nia', {notes: 'Singer: Nia'}],
    ['a total row', 'Title,Length\nTide,3:00\nTotal,3:00', {title: 'Tide'}],
    ['only titles', 'Title\nSalt, Pepper', {title: 'Salt, Pepper'}],
  ])('with %s', (_, text, expectedSong) => {
    expect(readText('songs.csv', text)).toMatchObject({songs: [expectedSong], problems: []});
  });

  it('keeps an ambiguous value in the notes and names its row', () => {
    expect(readText('songs.csv', 'Title,Length\nTide,3.45')).toMatchObject({
      songs: [{durationSec: null, notes: 'Length: 3.45'}],
      problems: [{code: 'invalid_duration', value: '3.45', rowNumber: 2}],
    });
  });

  it('leaves out a row that an unquoted comma has shifted', () => {
    expect(readText('songs.csv', 'Title,Key\nSalt, Pepper,G\nTide,A')).toMatchObject({
      songs: [{title: 'Tide'}],
      problems: [{code: 'extra_cells', rowNumber: 2}],
    });
  });
});

it.each([
  ['file_too_large', 'big.cho', 'a'.repeat(5 * 1024 * 1024 + 1)],
  ['not_text', 'chart.pdf', '%PDF-1.7'],
  ['no_songs', 'empty.cho', '\n'],
  ['missing_title_column', 'songs.csv', 'Tide,G,120'],
  ['unclosed_quote', 'songs.csv', 'Title,Key\n"Tide,G\nSalt,A'],
  ['too_many_songs', 'songs.csv', `Title\n${'Tide\n'.repeat(2001)}`],
])('readSongFile reports %s', (code, fileName, text) => {
  expect(readText(fileName, text)).toMatchObject({songs: [], problems: [{code}]});
});
