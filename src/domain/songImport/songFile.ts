import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {MAX_IMPORT_SONG_COUNT, MAX_SONG_FILE_BYTES} from '../songLimits';
import {readChartText} from './chartText';
import {buildSong, collapseSpaces, mergeContents} from './songProperties';
import {findSpreadsheetHeader, readSpreadsheet} from './spreadsheet';
import type {ImportedSong, ImportProblemCode, SongFileContents} from './types';

const SPREADSHEET_NAME_PATTERN = /\.[ct]sv$/i;
/** Text copied from a chat keeps its Markdown code fences. */
const CODE_FENCE_PATTERN = /^```\w*\r?\n(.*\n)```\s*$/s;
/** Binary data, PDF, RTF, HTML and XML. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(?:%PDF-|\{\\rtf|<[?!]|<html)/i;

/** Returns the songs of a ChordPro, OnSong, plain text or CSV file. readSongFile adds its problems. */
export function parseSongFile(fileName: string, bytes: Uint8Array): ImportedSong[] {
  return readSongFile(fileName, bytes).songs;
}

/** Returns the songs of a file, and a problem for each song or value that could not be read. */
export function readSongFile(fileName: string, bytes: Uint8Array): SongFileContents {
  if (bytes.length > MAX_SONG_FILE_BYTES) {
    return rejectFile('file_too_large');
  }
  const text = decodeText(bytes).replace(CODE_FENCE_PATTERN, '$1');
  if (OTHER_FORMAT_PATTERN.test(text)) {
    return rejectFile('not_text');
  }
  const contents = readSongText(fileName, text);
  if (contents.songs.length > MAX_IMPORT_SONG_COUNT) {
    return rejectFile('too_many_songs');
  }
  return contents.songs.length + contents.problems.length > 0 ? contents : rejectFile('no_songs');
}

export function rejectFile(code: ImportProblemCode): SongFileContents {
  return {songs: [], problems: [{code}]};
}

/** ChordPro's rule: a file is Unicode, or else ISO 8859-1. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {fatal: true}).decode(bytes);
  } catch {
    return new TextDecoder('iso-8859-1').decode(bytes);
  }
}

function readSongText(fileName: string, text: string): SongFileContents {
  const header = findSpreadsheetHeader(text);
  if (SPREADSHEET_NAME_PATTERN.test(fileName) && text.trim() !== '') {
    return header ? readSpreadsheet(text, header) : rejectFile('missing_title_column');
  }
  // Excel saves a tab-separated sheet as ".txt".
  if (header?.delimiter === '\t' && header.fieldCount > 1) {
    return readSpreadsheet(text, header);
  }
  const fileTitle = collapseSpaces(
    fileName
      .normalize('NFC')
      .replace(/\.[a-z]+$/i, '')
      .replace(/_/g, ' '),
  );
  return mergeContents(
    readChartText(text).map((rawSong, index) =>
      buildSong(rawSong, index === 0 ? fileTitle : `${fileTitle} ${index + 1}`),
    ),
  );
}
