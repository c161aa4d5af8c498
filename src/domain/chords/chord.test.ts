import fc from 'fast-check';
import {Note} from 'tonal';
import transposeCases from '../../../fixtures/transpose.json';
import {
  getCanonicalKey,
  isChord,
  MAJOR_KEYS,
  MINOR_KEYS,
  parseChart,
  parseKey,
  shiftKey,
  transposeChord,
} from '.';

describe('transposeChord', () => {
  it.each(transposeCases)('moves $chord from $sourceKey to $targetKey: $note', testCase => {
    const {chord, sourceKey, targetKey, expected, simplified} = testCase;

    expect(transposeChord(chord, sourceKey, targetKey)).toBe(simplified ?? expected);
  });

  it('spells a pitch of the target scale as that scale does', () => {
    expect(transposeChord('A#', 'F', 'Ab')).toBe('Db');
  });
});

describe('transposing up and back', () => {
  const note = fc
    .tuple(fc.constantFrom(...'ABCDEFG'), fc.constantFrom('', '#', 'b'))
    .map(parts => parts.join(''));
  const chordParts = fc.record({
    root: note,
    suffix: fc.constantFrom('', 'm', 'm7b5', 'maj7', '6/9', 'sus4', '7(b9)', 'add9', 'dim7'),
    bass: fc.option(note),
  });
  const keyPair = fc
    .constantFrom([...MAJOR_KEYS, 'A#', 'Gb', 'C#'], MINOR_KEYS)
    .chain(keys => fc.tuple(fc.constantFrom(...keys), fc.constantFrom(...keys)));

  it('keeps every pitch and the suffix', () => {
    const property = fc.property(chordParts, keyPair, ({root, suffix, bass}, [source, target]) => {
      const chord = root + suffix + (bass ? `/${bass}` : '');

      const result = transposeChord(transposeChord(chord, source, target), target, source);

      const [, resultRoot, resultSuffix, resultBass] =
        /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/.exec(result) ?? [];
      expect([Note.chroma(resultRoot), resultSuffix, Note.chroma(resultBass ?? '')]).toEqual([
        Note.chroma(root),
        suffix,
        Note.chroma(bass ?? ''),
      ]);
    });
    fc.assert(property, {seed: 1, numRuns: 1000});
  });

  it('keeps all other text of a chart', () => {
    const lyrics = fc
      .array(
        fc.constantFrom(
          '[G]',
          '[D/F#]',
          '[Coda]',
          '[*Am]',
          'A ',
          'Bad ',
          '\n',
          '{c: Am}',
          'e|--0--|',
        ),
      )
      .map(parts => parts.join(''));
    const omitChords = (value: unknown) =>
      JSON.stringify(value, (name, item) => (name === 'chord' ? undefined : item));
    const property = fc.property(lyrics, keyPair, (text, [sourceKey, targetKey]) => {
      expect(omitChords(parseChart(text, {sourceKey, targetKey}))).toBe(
        omitChords(parseChart(text)),
      );
    });
    fc.assert(property, {seed: 1});
  });
});

describe('isChord', () => {
  it.each(
    'C7M Bbmaj7#11 Dsus F#m7(b5) A7(b9,#11) E5 G+ C°7 Bø CmM7 Dmi7 A7sus4 G7alt Am* NC'.split(' '),
  )('accepts %s', token => expect(isChord(token)).toBe(true));

  it.each('Chorus Coda Bridge Dad Bad Go Do Emma Ebb B52 A1 x2 am'.split(' '))(
    'rejects %s',
    token => expect(isChord(token)).toBe(false),
  );
});

describe('keys', () => {
  it.each([
    ['f# minor', 'F#m'],
    ['bb', 'Bb'],
    ['Hm', 'Bm'],
    ['E flat major', 'Eb'],
    ['CM', 'C'],
    ['G7', null],
  ])('parseKey reads %s as %s', (keyText, expected) => expect(parseKey(keyText)).toBe(expected));

  it('getCanonicalKey gives A# and Bb one spelling', () => {
    expect(getCanonicalKey('A#')).toBe(getCanonicalKey('Bb'));
  });

  it('shiftKey wraps below C and keeps the mode', () => {
    expect(shiftKey('Cm', -2)).toBe('Bbm');
  });
});
