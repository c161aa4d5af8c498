import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {convertChordLines} from './chordLines';
import {buildSong, findSongField, mergeContents, splitTagList} from './songProperties';
import type {ImportedSong, SongFileContents, SongProperty} from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_INDEX = 30;
const TOTAL_ROW_PATTERN = /^(?:(?:grand )?totals?(?: time| length)?|summe|gesamt):?$/i;
const ROW_NUMBER_COLUMN_PATTERN = /^(?:#|no\.?|nr\.?)$/i;

export interface SpreadsheetHeader {
  delimiter: string;
  rowIndex: number;
  /** The number of columns that are fields of a song. */
  fieldCount: number;
}

function parseRows(text: string, delimiter: string, maxRowCount = 0) {
  return Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
}

/** Returns the row and delimiter that name the most fields, among those that name a title column. */
export function findSpreadsheetHeader(text: string): SpreadsheetHeader | undefined {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(text, delimiter, MAX_HEADER_ROW_INDEX).data.flatMap((cells, rowIndex) => {
      const fields = new Set(cells.flatMap(cell => findSongField(cell) ?? []));
      return fields.has('title') ? {delimiter, rowIndex, fieldCount: fields.size, cells} : [];
    }),
  );
  // With the title column alone, the delimiter that splits the row is the right one.
  return maxBy(candidates, ({fieldCount, cells}) => fieldCount + (cells.length > 1 ? 0.5 : 0));
}

export function readSpreadsheet(text: string, header: SpreadsheetHeader): SongFileContents {
  const {data: rows, errors} = parseRows(text, header.delimiter);
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    return {songs: [], problems: [{code: 'unclosed_quote', rowNumber: (quoteError.row ?? 0) + 1}]};
  }
  const columnNames = rows[header.rowIndex].map(name => name.trim());
  const parts = rows.flatMap((cells, rowIndex) => {
    const isHeader = cells.every((cell, index) => cell.trim() === columnNames[index]);
    if (rowIndex <= header.rowIndex || isHeader || cells.join('').trim() === '') {
      return [];
    }
    const {songs, problems} = readRow(cells, columnNames);
    if (songs.some(isTotalRow)) {
      return [];
    }
    return {songs, problems: problems.map(problem => ({...problem, rowNumber: rowIndex + 1}))};
  });
  return mergeContents(parts);
}

function readRow(cells: string[], columnNames: string[]): SongFileContents {
  // An unquoted delimiter has shifted the cells, so none can be trusted.
  if (columnNames.length > 1 && cells.slice(columnNames.length).join('').trim() !== '') {
    return {songs: [], problems: [{code: 'extra_cells'}]};
  }
  const values = columnNames.length > 1 ? cells : [cells.join(',')];
  const properties = columnNames
    .map((name, index) => ({name, value: (values[index] ?? '').normalize('NFC')}))
    .filter(({name, value}) => !(isRowNumberColumn(name) && /^\d*\.?$/.test(value.trim())));
  const lyrics = properties.find(({name}) => findSongField(name) === 'lyrics');
  return buildSong(
    {
      properties: properties
        .filter(property => property !== lyrics)
        .map(normalizeDuration)
        .flatMap(splitTagList),
      lyrics: convertChordLines(lyrics?.value ?? '').trim(),
    },
    '',
  );
}

function isTotalRow(song: ImportedSong): boolean {
  return TOTAL_ROW_PATTERN.test(song.title) && !song.artist && !song.key;
}

function isRowNumberColumn(columnName: string): boolean {
  return columnName === '' || ROW_NUMBER_COLUMN_PATTERN.test(columnName);
}

/** Applies the unit in a duration column's name, and undoes a spreadsheet's clock formats. */
function normalizeDuration(property: SongProperty): SongProperty {
  const {name} = property;
  if (findSongField(name) !== 'durationSec') {
    return property;
  }
  const value = property.value.trim();
  if (/^\d+$/.test(value) && /\bmin/i.test(name)) {
    return {name, value: `${value}:00`};
  }
  if (/^\d+$/.test(value) && /\bms\b/i.test(name)) {
    return {name, value: String(Math.round(Number(value) / 1000))};
  }
  // A spreadsheet takes a typed "3:45" for hours and saves "3:45:00"; "0:03:45" becomes "12:03:45 AM".
  const clockValue = value
    .replace(/^12(:\d\d:\d\d)\sAM$/i, '0$1')
    .replace(/^(0?[1-9]\d?:\d\d)(?::00)?(?:\sAM)?$/i, '$1');
  return {name, value: clockValue};
}
