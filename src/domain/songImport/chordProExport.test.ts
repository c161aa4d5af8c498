import fc from 'fast-check';
import {formatChordProFiles, type ImportedSong, parseSongFile, toSongFields} from '.';
import {MAJOR_KEYS, MINOR_KEYS} from '../chords';

const joinParts = (parts: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...parts), {minLength: 1, maxLength}).map(items => items.join(''));

/** One line with single spaces, as the server stores a title, an artist or a tag. */
const name = joinParts(['Tide', 'é', '曲', '🎸', ' x', ': ', '}', '{', ',', '-', '\\', '#'], 6).map(
  text => text.replace(/ +/g, ' ').trim(),
);
const lines = joinParts(
  [
    '\n',
    '\n',
    ' ',
    '[G]',
    'la',
    'G  C',
    '{ns}',
    '{title: X}',
    'Key: A',
    '---',
    '# ',
    '\\n',
    '{x_gigbag_line: a}',
    '```',
  ],
  12,
);
const song: fc.Arbitrary<ImportedSong> = fc.record({
  title: name,
  artist: fc.option(name),
  key: fc.option(fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS, 'A#')),
  tempo: fc.option(fc.integer({min: 20, max: 300})),
  durationSec: fc.option(fc.integer({min: 1, max: 7200})),
  lyrics: fc.oneof(fc.constant(''), lines),
  notes: lines.map(text => text.trim()),
  tags: fc.uniqueArray(name, {maxLength: 3}),
});

function exportAndImport(songs: ImportedSong[]): ImportedSong[] {
  return formatChordProFiles(songs.map(toSongFields)).flatMap(text =>
    parseSongFile('export.cho', Buffer.from(text)),
  );
}

it('importing an export gives the same songs', () => {
  const property = fc.property(fc.array(song, {maxLength: 4}), songs => {
    expect(exportAndImport(songs)).toEqual(songs);
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});

it('a repertoire over 5 MB is split into files that import', () => {
  const [template] = fc.sample(song, {seed: 1, numRuns: 1});
  const songs = Array.from({length: 60}, () => ({...template, lyrics: 'я'.repeat(50000)}));

  expect(exportAndImport(songs)).toHaveLength(60);
});
