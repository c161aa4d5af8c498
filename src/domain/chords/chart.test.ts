import {extractChords, parseChart, splitIntoWords} from '.';

describe('parseChart', () => {
  it('attaches each chord to the syllable after it', () => {
    expect(parseChart('Pour a[G]nother')[0].lines).toEqual([
      {kind: 'lyrics', segments: [{text: 'Pour a'}, {chord: 'G', text: 'nother'}]},
    ]);
  });

  it.each(['[Chorus]', 'Chorus:', '(Chorus)', '{c: Chorus}', '{soc}', '{start_of_verse: Chorus}'])(
    'reads %s as a section label',
    heading => {
      expect(parseChart(`${heading}\nla`)).toEqual([
        {label: 'Chorus', lines: [{kind: 'lyrics', segments: [{text: 'la'}]}]},
      ]);
    },
  );

  it('keeps the rows of a tab literal', () => {
    expect(parseChart('e|--[12]--|\nB|---0----|')[0].lines).toEqual([
      {kind: 'tab', rows: ['e|--[12]--|', 'B|---0----|']},
    ]);
  });

  it('transposes a song without a key from its first chord', () => {
    expect(parseChart('[Am]a [E7]b', {targetKey: 'Bm'})[0].lines[0]).toMatchObject({
      segments: [{chord: 'Bm'}, {chord: 'F#7'}],
    });
  });

  it('leaves only sung text when areChordsHidden is set', () => {
    const sections = parseChart('| [G] | [C] | x2\ne|--0--|\n[G]Sing a[C]long', {
      areChordsHidden: true,
    });

    expect(sections).toEqual([{lines: [{kind: 'lyrics', segments: [{text: 'Sing along'}]}]}]);
  });
});

it('extractChords reads the bare chords of a grid', () => {
  expect(extractChords('{start_of_grid 4x2}\n| Am . | C . |\n{end_of_grid}')).toEqual(['Am', 'C']);
});

describe('splitIntoWords', () => {
  it('keeps a word whole around a chord', () => {
    expect(splitIntoWords([{text: 'Pour a'}, {chord: 'G', text: 'nother one'}])).toEqual([
      [{text: 'Pour '}],
      [{text: 'a'}, {chord: 'G', text: 'nother '}],
      [{text: 'one'}],
    ]);
  });

  it('extends a wide chord over the next word', () => {
    expect(splitIntoWords([{chord: 'F#m', text: 'I kept it'}])).toEqual([
      [{chord: 'F#m', text: 'I kept '}],
      [{text: 'it'}],
    ]);
  });

  it('wraps Japanese after any character', () => {
    expect(splitIntoWords([{text: '大根が'}])).toHaveLength(3);
  });
});
