import {unzipSync} from 'fflate';
import type {Channel, FileItem, Message, PracticeLog, Song} from '../../services/api/api.generated';
import {parseSongFile} from '../songImport';
import {buildBandArchive, listArchiveFiles} from './bandArchive';

function createSong(title: string): Song {
  return {id: title, title, key: 'Am', tempo: 96, lyrics: '[Am]Привет'} as Song;
}

function createHistory(kind: Channel['kind'], text: string) {
  return {channel: {id: kind, kind, name: 'general'} as Channel, messages: [{text} as Message]};
}

function listSongPaths(titles: string[]): string[] {
  const files = listArchiveFiles({resources: {songs: titles.map(createSong)}, histories: []});
  return Object.keys(files).filter(path => path.endsWith('.cho'));
}

describe('buildBandArchive', () => {
  it('stores each song as a ChordPro file that imports again', async () => {
    const files = unzipSync(
      await buildBandArchive({resources: {songs: [createSong('Café')]}, histories: []}),
    );

    expect(parseSongFile('Café.cho', files['songs/Café.cho'])).toMatchObject([
      {title: 'Café', key: 'Am', tempo: 96, lyrics: '[Am]Привет'},
    ]);
  });
});

describe('listArchiveFiles', () => {
  it('stores the messages of a channel', () => {
    const files = listArchiveFiles({resources: {}, histories: [createHistory('channel', 'hi')]});

    expect(JSON.parse(files['channels/general.json']).messages).toEqual([{text: 'hi'}]);
  });

  it('omits direct messages, their files and practice logs', () => {
    const files = listArchiveFiles({
      resources: {
        files: [{name: 'private', isPrivate: true} as FileItem],
        practiceLogs: [{note: 'private'} as PracticeLog],
      },
      histories: [createHistory('dm', 'private')],
    });

    expect(JSON.stringify(files)).not.toContain('private');
  });

  it('gives songs whose titles differ only in case distinct paths', () => {
    expect(listSongPaths(['Home', 'home'])).toEqual(['songs/Home.cho', 'songs/home (2).cho']);
  });

  it.each([
    ['../AC/DC', 'songs/_._AC_DC.cho'],
    ['Why?', 'songs/Why_.cho'],
    ['Con', 'songs/Con_.cho'],
    ['🎸'.repeat(100), `songs/${'🎸'.repeat(60)}.cho`],
  ])('returns a portable path for the title %j', (title, expectedPath) => {
    expect(listSongPaths([title])).toEqual([expectedPath]);
  });
});
