import {applyLyricsChange, createSongSchema, toFormValues} from './songForm';

describe('createSongSchema', () => {
  const values = toFormValues({title: 'Tide', key: 'G', tempo: 96});

  it.each([
    {key: ''},
    {tempo: ''},
    {tempo: '301'},
    {duration: '3.45'},
    {tags: 'x'.repeat(31)},
    {lyrics: 'x'.repeat(50001)},
  ])('refuses invalid field %# of a new song', changes => {
    expect(createSongSchema(undefined).isValidSync({...values, ...changes})).toBe(false);
  });

  it('accepts a new song with only title, key and tempo', () => {
    expect(createSongSchema(undefined).isValidSync(values)).toBe(true);
  });

  it('lets an imported song go on without key and tempo', () => {
    const storedValues = toFormValues({title: 'Tide'});

    expect(createSongSchema(storedValues).isValidSync(storedValues)).toBe(true);
  });
});

describe('applyLyricsChange', () => {
  it('leaves typed text alone', () => {
    const values = toFormValues({lyrics: 'A\nda'});

    expect(applyLyricsChange(values, 'A\nday').lyrics).toBe('A\nday');
  });

  it('converts only the pasted lines', () => {
    const values = toFormValues({lyrics: '[Verse]\n\n[Coda]'});

    expect(applyLyricsChange(values, '[Verse]\nG  C\nOh my\n[Coda]').lyrics).toBe(
      '[Verse]\n[G]Oh [C]my\n[Coda]',
    );
  });

  it('keeps the first pasted line when the song has another title', () => {
    expect(
      applyLyricsChange(toFormValues({title: 'Tide'}), 'Spoken line\nG  C\nOh my'),
    ).toMatchObject({
      title: 'Tide',
      lyrics: 'Spoken line\n[G]Oh [C]my',
    });
  });
});
