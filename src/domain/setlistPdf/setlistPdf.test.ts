/// <reference types="node" />
import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {
  buildBreakItem,
  buildSong,
  buildSongItem,
  indexSongs,
} from '../../../dev/testing/setlistFixtures';
import type {Song} from '../../services/api/api.generated';
import {buildOutline} from '../setlists';
import {createSetlistPdf, type PdfLayout, type SetlistDocument} from '.';
import type {Block, Frame} from './blocks';
import {layOutPages} from './pages';

const frame: Frame = {
  width: 515,
  height: 746,
  measureText: (text, {size}) => text.length * size * 0.6,
};

function buildDocument(
  layout: PdfLayout,
  songs: Song[],
  items = songs.map(song => buildSongItem(song.id)),
): SetlistDocument {
  return {
    layout,
    paperSize: 'A4',
    bandName: 'Harbour Moths',
    setlistName: 'Friday',
    dateText: '13 March 2027',
    outline: buildOutline(items, indexSongs(...songs)),
    labels: {
      removedSong: 'Removed song',
      formatBreak: () => 'Break',
      formatSet: songSet => `Set ${songSet.setNumber}`,
      formatKey: key => `Key ${key}`,
      formatTempo: tempo => `${tempo} BPM`,
      formatContinuedTitle: title => `${title} (continued)`,
    },
  };
}

function listTexts(page: Block): string[] {
  return page.runs.map(run => run.text.trim()).filter(Boolean);
}

function readFont(fileName: string): Uint8Array {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, '../../assets/pdf-fonts', fileName)));
}

describe('layOutPages', () => {
  it('lists the band, the date and each song with its number, key and tempo', () => {
    const items = [
      buildSongItem('A', {key: 'Bb'}),
      buildBreakItem('break'),
      buildSongItem('deleted'),
    ];

    const [page] = layOutPages(frame, buildDocument('stageList', [buildSong('A')], items));

    expect(listTexts(page).join('|')).toBe(
      'Harbour Moths|Friday · 13 March 2027|Set 1|1|A|Bb|120 BPM|Break|Set 2|2|Removed song',
    );
  });

  it('moves a set that does not fit below the previous one to the next page', () => {
    const songs = Array.from({length: 20}, (_, index) => buildSong(`Song ${index + 1}`));
    const items = songs.map(song => buildSongItem(song.id));
    items.splice(10, 0, buildBreakItem('break'));

    const pages = layOutPages(frame, buildDocument('stageList', songs, items));

    expect(
      pages.map(page => listTexts(page).filter(text => text.startsWith('Song')).length),
    ).toEqual([10, 10]);
  });

  it('prints a chart in the key of its row', () => {
    const song = buildSong('A', {key: 'G', lyrics: '[G]One [D/F#]two'});

    const pages = layOutPages(
      frame,
      buildDocument('chordBook', [song], [buildSongItem('A', {key: 'Bb'})]),
    );

    expect(listTexts(pages[1])).toEqual(['1. A', 'Key Bb · 120 BPM', 'Bb', 'F/A', 'One two']);
  });

  it('breaks a long chart between sections', () => {
    const lyrics = `[Verse]\n${'[G]Some words\n'.repeat(7)}\n`.repeat(6);

    const pages = layOutPages(frame, buildDocument('chordBook', [buildSong('A', {lyrics})]));

    expect(listTexts(pages[2]).slice(0, 2)).toEqual(['1. A (continued)', 'VERSE']);
  });

  describe('for any chart', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom(
        '[G]',
        '[Cmaj7/E]',
        ' ',
        ' ',
        '\n',
        '\n\n',
        '\n[Chorus]\n',
        `[${'q'.repeat(120)}]`,
      ),
      fc.constant(`\ne|${'-0-'.repeat(60)}|\n`),
      fc.integer({min: 1, max: 150}).map(length => 'z'.repeat(length)),
    );
    const lyricsArbitrary = fc
      .array(wordArbitrary, {maxLength: 200, size: 'max'})
      .map(words => words.join(''));
    const layOutLyrics = (lyrics: string) =>
      layOutPages(frame, buildDocument('chordBook', [buildSong('A', {lyrics})])).flatMap(
        page => page.runs,
      );
    const options = {seed: 1, numRuns: 40};

    it('keeps every run inside the frame', () => {
      fc.assert(
        fc.property(lyricsArbitrary, lyrics => {
          const overflowingRuns = layOutLyrics(lyrics).filter(
            ({text, style, x, y}) =>
              y > frame.height || x + frame.measureText(text.trimEnd(), style) > frame.width + 0.01,
          );

          expect(overflowingRuns).toEqual([]);
        }),
        options,
      );
    });

    it('prints every lyric character', () => {
      const countLetters = (text: string) => text.split('z').length;
      fc.assert(
        fc.property(lyricsArbitrary, lyrics => {
          const printedText = layOutLyrics(lyrics)
            .map(run => run.text)
            .join('');

          expect(countLetters(printedText)).toBe(countLetters(lyrics));
        }),
        options,
      );
    });
  });
});

describe('createSetlistPdf', () => {
  const fontFiles = {
    regular: readFont('NotoSans-Regular.ttf'),
    bold: readFont('NotoSans-Bold.ttf'),
    monospace: readFont('NotoSansMono-Regular.ttf'),
  };
  const listUnsupportedTexts = async (layout: PdfLayout, songs: Song[]) =>
    (await createSetlistPdf({...buildDocument(layout, songs), fontFiles})).unsupportedTexts;

  it('covers Latin, Cyrillic, Greek, Vietnamese and accidentals', async () => {
    const titles = ['Żółć', 'Ґанок і ёж', 'Θάλασσα', 'Nỗi nhớ'.normalize('NFD'), 'B♭ to F♯'];

    expect(
      await listUnsupportedTexts(
        'chordBook',
        titles.map(title => buildSong(title)),
      ),
    ).toEqual([]);
  });

  it.each([
    ['chordBook', [{sourceName: 'Night', characters: ['夜', '🎸']}]],
    ['stageList', []],
  ] as const)('reports the unsupported characters that a %s prints', async (layout, expected) => {
    const song = buildSong('Night', {lyrics: '[G]夜 夜 🎸'});

    expect(await listUnsupportedTexts(layout, [song])).toEqual(expected);
  });
});
