import {parsePastedSong, planImport, readSongFile} from '.';

const createFile = (fileName: string, text: string) => ({
  fileName,
  ...readSongFile(fileName, Buffer.from(text)),
});

describe('planImport', () => {
  it('treats the same title and artist in another case as a duplicate', () => {
    const file = createFile('a.csv', 'Title,Artist\nTIDE,gulls\nTide,Herons');

    expect(planImport([file], [{title: 'Tide', artist: 'Gulls'}])).toMatchObject({
      newSongs: [{artist: 'Herons'}],
      duplicateSongs: [{artist: 'gulls'}],
    });
  });

  it('completes a spreadsheet row with the chart of the same song', () => {
    const files = [
      createFile('a.csv', 'Title,BPM\nTide,96'),
      createFile('b.cho', '{t:Tide}\n[G]la'),
    ];

    expect(planImport(files, []).newSongs).toMatchObject([{tempo: 96, lyrics: '[G]la'}]);
  });

  it('goes on after a bad file', () => {
    const files = [createFile('a.pdf', '%PDF-1.7'), createFile('b.cho', '{t:Tide}')];

    expect(planImport(files, [])).toMatchObject({
      newSongs: [{title: 'Tide'}],
      problems: [{fileName: 'a.pdf', code: 'not_text'}],
    });
  });

  it('leaves out the file that passes 2,000 songs', () => {
    const titles = Array.from({length: 2000}, (_, index) => `Song ${index}`);
    const files = [
      createFile('a.csv', ['Title', ...titles].join('\n')),
      createFile('b.cho', '{t:Tide}'),
    ];

    expect(planImport(files, []).problems).toEqual([{fileName: 'b.cho', code: 'too_many_songs'}]);
  });
});

describe('parsePastedSong', () => {
  it('reads the header and the chords of a tab site page', () => {
    expect(parsePastedSong('Tide\nGulls\nKey: G\n\nG  C\nOh my')).toMatchObject({
      title: 'Tide',
      key: 'G',
      lyrics: '[G]Oh [C]my',
    });
  });

  it('takes no title from plain lyrics', () => {
    expect(parsePastedSong('First line\nSecond line')).toBeNull();
  });
});
